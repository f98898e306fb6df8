import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Equal from 'lucide-react-native/icons/equal';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {Artwork} from 'app/components/art/Artwork';
import {EntryBadge} from 'app/components/EntryBadge';
import {Icon} from 'app/components/Icon';
import {Span} from 'app/components/Span';
import {Text} from 'app/components/Text';
import {ThreatBadge} from 'app/components/ThreatBadge';
import {Touchable} from 'app/components/Touchable';
import {joinDetails} from 'app/i18n/describeEntry';
import {selectCatalog} from 'app/store/catalogSlice';
import {createStylesHook} from 'app/theme/createStylesHook';
import {useTheme} from 'app/theme/ThemeProvider';
import {FONTS, RADIUS} from 'app/theme/tokens';
import {getDistinguishingAlterEgo} from 'core/catalog/getDistinguishingAlterEgo';

const BORDER_WIDTH = 2;

/** Large text needs wide tiles. Artwork of that width would push the last rows too far from the summary. */
const LARGE_TEXT_ARTWORK_SIZE = 84;

const APPEARANCES = {
    selected: {icon: Check, iconColor: 'onAccent'},
    fits: {},
    fillsExactly: {icon: Equal, iconColor: 'background', labelKey: 'squad.statuses.fillsExactly'},
    overLimit: {isDimmed: true, labelKey: 'squad.statuses.overLimit'},
    sameAlterEgo: {icon: Ban, iconColor: 'background', isDimmed: true, labelKey: 'squad.statuses.sameAlterEgo'},
};

/** A character that can join the squad. One that does not fit is dimmed but selectable, because card text can override the squad rules. */
export function CandidateTile({entry, status, width, maxTextScale, onToggle, onOpen}) {
    const {t} = useTranslation('sharing');
    const {isLargeText} = useTheme();
    const styles = useStyles();
    const alterEgo = useSelector((state) => getDistinguishingAlterEgo(entry, selectCatalog(state)));
    const {name, color, imagePath, threat} = entry;
    const {icon, iconColor, isDimmed, labelKey} = APPEARANCES[status];
    const artworkSize = isLargeText ? LARGE_TEXT_ARTWORK_SIZE : width - 2 * BORDER_WIDTH;

    return (
        <Touchable
            role="checkbox"
            aria-checked={status === 'selected'}
            aria-label={joinDetails([name, alterEgo, entry.isCustom && t('common:entry.custom'), t('common:threat', {threat}), labelKey && t(labelKey)])}
            accessibilityActions={[{name: 'openCard', label: t('squad.openCard')}]}
            onAccessibilityAction={onOpen}
            onPress={onToggle}
            onLongPress={onOpen}
            style={{width}}>
            <View style={styles.portrait}>
                <View style={[styles.frame, status === 'selected' && styles.selectedFrame, isDimmed && styles.dimmed]}>
                    <Artwork name={name} color={color} imagePath={imagePath} height={artworkSize} initialsSize={artworkSize * 0.38} />
                    <View style={styles.threat}>
                        <ThreatBadge threat={threat} variant="onArt" size={26} />
                    </View>
                </View>
                {icon && (
                    <View style={[styles.mark, styles[status]]}>
                        <Icon icon={icon} size={13} color={iconColor} strokeWidth={3.5} />
                    </View>
                )}
            </View>
            <Text variant="caption" color={isDimmed ? 'textSecondary' : 'text'} maxScale={maxTextScale} style={styles.name}>
                {name}
                {alterEgo && <Span color="textSecondary">{`\n${alterEgo}`}</Span>}
            </Text>
            {entry.isCustom && (
                <View style={styles.badge}>
                    <EntryBadge entry={entry} />
                </View>
            )}
        </Touchable>
    );
}

const useStyles = createStylesHook(({colors}) => ({
    portrait: {alignSelf: 'center'},
    frame: {padding: BORDER_WIDTH, borderRadius: RADIUS.thumbnail + BORDER_WIDTH},
    selectedFrame: {backgroundColor: colors.accent},
    dimmed: {opacity: 0.35},
    threat: {position: 'absolute', right: 4, bottom: 4},
    mark: {position: 'absolute', top: -3, left: -3, padding: 3, borderRadius: RADIUS.pill, borderWidth: 2, borderColor: colors.background},
    selected: {backgroundColor: colors.accent},
    fillsExactly: {backgroundColor: colors.success},
    sameAlterEgo: {backgroundColor: colors.textSecondary},
    badge: {marginTop: 2, alignItems: 'center'},
    name: {marginTop: 2, fontFamily: FONTS.condensed, textAlign: 'center'},
}));
