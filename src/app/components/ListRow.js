import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {View} from 'react-native';
import {createStylesHook} from 'app/theme/createStylesHook';
import {useTheme} from 'app/theme/ThemeProvider';
import {GAP} from 'app/theme/tokens';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

/**
 * A row of a Panel. `title` and `subtitle` are strings or Spans. `leading`, `badge` and `trailing` are part of the pressable area.
 * `leadingControl` and `trailingControl` sit beside it, so that screen readers reach them as controls of their own.
 */
export function ListRow({
    title,
    subtitle,
    subtitleLineCount,
    leading,
    badge,
    trailing,
    hasChevron = false,
    leadingControl,
    trailingControl,
    onPress,
    ...touchableProps
}) {
    const styles = useStyles();
    const {isLargeText} = useTheme();
    const mainStyle = [styles.main, leadingControl && styles.afterControl, trailingControl && styles.beforeControl];
    const content = (
        <>
            {leading}
            <View style={styles.texts}>
                <View style={styles.titleLine}>
                    <Text variant="rowTitle" style={styles.title}>
                        {title}
                    </Text>
                    {badge}
                </View>
                {Boolean(subtitle) && (
                    <Text variant="caption" color="textSecondary" numberOfLines={subtitleLineCount ?? (isLargeText ? 4 : 2)}>
                        {subtitle}
                    </Text>
                )}
            </View>
            {trailing}
            {hasChevron && <Icon icon={ChevronRight} color="textSecondary" />}
        </>
    );

    return (
        <View style={styles.row}>
            {leadingControl}
            {onPress ? (
                <Touchable onPress={onPress} style={mainStyle} pressedStyle={styles.pressed} {...touchableProps}>
                    {content}
                </Touchable>
            ) : (
                <View style={mainStyle}>{content}</View>
            )}
            {trailingControl && <View style={styles.trailingControl}>{trailingControl}</View>}
        </View>
    );
}

const useStyles = createStylesHook(({colors}) => ({
    row: {flexDirection: 'row', alignItems: 'center'},
    main: {flex: 1, minHeight: 56, paddingHorizontal: GAP, paddingVertical: 9, flexDirection: 'row', alignItems: 'center', gap: GAP},
    afterControl: {paddingLeft: 0},
    beforeControl: {paddingRight: 4},
    pressed: {backgroundColor: colors.surfaceRaised},
    texts: {flex: 1},
    titleLine: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8},
    title: {maxWidth: '100%'},
    trailingControl: {paddingRight: 4, flexDirection: 'row', alignItems: 'center'},
}));
