import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ColorDot} from 'app/components/ColorDot';
import {Icon} from 'app/components/Icon';
import {Panel} from 'app/components/Panel';
import {Text} from 'app/components/Text';
import {Touchable} from 'app/components/Touchable';
import {createStylesHook} from 'app/theme/createStylesHook';
import {getAffiliationColor} from 'server/domain/artColors';
import {describeRoster, getRosterTitle} from '../describeRoster';
import {PortraitStrip} from './PortraitStrip';

/**
 * The summary of a resolved roster. `footnote` is `{icon, text, color, trailing}`.
 * `cornerControl` lies over the bottom right corner, outside the pressable area.
 */
export function RosterCard({roster, badges, footnote, cornerControl, onPress, onLongPress}) {
    const {t} = useTranslation();
    const styles = useStyles();
    const {icon, text, color = 'textSecondary', trailing} = footnote;
    const content = (
        <>
            <View style={styles.titleLine}>
                <Text variant="heading" style={styles.title}>
                    {getRosterTitle(roster, t)}
                </Text>
                <View style={styles.badges}>{badges}</View>
            </View>
            <View style={[styles.line, styles.description]}>
                <ColorDot color={getAffiliationColor(roster.affiliation)} />
                <Text variant="caption" color="textSecondary" style={styles.lineText}>
                    {describeRoster(roster, t)}
                </Text>
            </View>
            <PortraitStrip roster={roster} />
            <View style={[styles.line, styles.footnote, cornerControl && styles.beforeControl]}>
                <Icon icon={icon} size={16} color={color} />
                <Text variant="caption" color={color} style={styles.lineText}>
                    {text}
                </Text>
                {trailing}
            </View>
        </>
    );

    return (
        <Panel>
            {onPress ? (
                <Touchable onPress={onPress} onLongPress={onLongPress} style={styles.card} pressedStyle={styles.pressed}>
                    {content}
                </Touchable>
            ) : (
                <View style={styles.card}>{content}</View>
            )}
            {cornerControl && <View style={styles.cornerControl}>{cornerControl}</View>}
        </Panel>
    );
}

const useStyles = createStylesHook(({colors}) => ({
    card: {paddingHorizontal: 14, paddingVertical: 13},
    pressed: {backgroundColor: colors.surfaceRaised},
    titleLine: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', columnGap: 8},
    title: {maxWidth: '100%'},
    badges: {maxWidth: '100%', paddingVertical: 4, flexDirection: 'row', flexWrap: 'wrap', gap: 6},
    line: {flexDirection: 'row', alignItems: 'center', gap: 7},
    lineText: {flexShrink: 1},
    description: {marginTop: 1, marginBottom: 10},
    footnote: {marginTop: 12},
    beforeControl: {paddingRight: 32},
    cornerControl: {position: 'absolute', right: 2, bottom: 0},
}));
