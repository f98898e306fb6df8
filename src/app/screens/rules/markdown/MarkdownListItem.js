import {View} from 'react-native';
import {Text} from 'app/components/Text';
import {createStylesHook} from 'app/theme/createStylesHook';
import {useTheme} from 'app/theme/ThemeProvider';
import {RADIUS} from 'app/theme/tokens';
import {getParagraphProps} from './getParagraphProps';
import {MarkdownStack} from './MarkdownStack';

const MAX_MARKER_SCALE = 1.4;

/** `number` is null in a bullet list. */
export function MarkdownListItem({number, ancestors, children}) {
    const styles = useStyles();
    const {lineHeight} = useTheme().getTextStyle(getParagraphProps(ancestors).variant);
    const isNested = ancestors.some(({type}) => type === 'list_item');

    return (
        <View role="listitem" style={styles.item}>
            <View style={[styles.marker, {height: lineHeight}]}>
                {number === null ? (
                    <View style={[styles.bullet, isNested && styles.nestedBullet]} />
                ) : (
                    <View style={styles.numberTile}>
                        <Text variant="captionStrong" maxScale={MAX_MARKER_SCALE}>
                            {number}
                        </Text>
                    </View>
                )}
            </View>
            <MarkdownStack style={styles.content}>{children}</MarkdownStack>
        </View>
    );
}

const useStyles = createStylesHook(({colors, textScale}) => {
    const scale = Math.min(textScale, MAX_MARKER_SCALE);

    return {
        item: {flexDirection: 'row', gap: 10},
        marker: {justifyContent: 'center'},
        bullet: {width: 6 * scale, height: 6 * scale, marginLeft: 4, marginTop: 2, borderRadius: RADIUS.pill, backgroundColor: colors.text},
        nestedBullet: {height: 2 * scale, backgroundColor: colors.textSecondary},
        numberTile: {
            minWidth: 22 * scale,
            height: 22 * scale,
            paddingHorizontal: 3,
            borderRadius: RADIUS.badge,
            alignItems: 'center',
            justifyContent: 'center',
            backgroundColor: colors.border,
        },
        content: {flex: 1},
    };
});
