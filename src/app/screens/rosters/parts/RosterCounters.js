import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ROSTER_SECTIONS} from 'server/domain/rosterFormats';
import {Meter} from 'app/components/Meter';
import {Span} from 'app/components/Span';
import {Text} from 'app/components/Text';
import {Touchable} from 'app/components/Touchable';
import {createStylesHook} from 'app/theme/createStylesHook';
import {RADIUS} from 'app/theme/tokens';

const MAX_TEXT_SCALE = 1.25;

function getMeterColor(count, limit) {
    if (count > limit) {
        return 'error';
    }
    return count === limit ? 'success' : 'accent';
}

/** Each section's card count against its limit. With `selectedSection`, the counters are tabs. */
export function RosterCounters({roster, selectedSection, onSectionPress}) {
    const {t} = useTranslation('rosters');
    const styles = useStyles();

    function renderCounter(section) {
        const count = roster.sections[section].length;
        const limit = roster.limits[section];
        const isSelected = section === selectedSection;

        return (
            <Touchable
                key={section}
                aria-label={t('sectionCount', {section: t(`sections.${section}`), count, limit})}
                {...(selectedSection && {role: 'tab', 'aria-selected': isSelected})}
                onPress={() => onSectionPress(section)}
                style={[styles.counter, section === 'characters' && styles.wideCounter, isSelected && styles.selected]}>
                <Text variant="rowTitle" color={count > limit ? 'error' : 'text'} maxScale={MAX_TEXT_SCALE}>
                    {count}
                    <Span color="textSecondary">/{limit}</Span>
                </Text>
                <Text variant="caption" color={isSelected ? 'text' : 'textSecondary'} maxScale={MAX_TEXT_SCALE} numberOfLines={1}>
                    {t(`shortSections.${section}`)}
                </Text>
                <Meter value={count} maxValue={limit} color={getMeterColor(count, limit)} style={styles.meter} />
            </Touchable>
        );
    }

    return (
        <View role={selectedSection && 'tablist'} style={styles.counters}>
            {ROSTER_SECTIONS.map(renderCounter)}
        </View>
    );
}

const useStyles = createStylesHook(({colors}) => ({
    counters: {padding: 4, flexDirection: 'row'},
    counter: {flex: 1, paddingHorizontal: 6, paddingTop: 4, paddingBottom: 8, borderRadius: RADIUS.control, borderWidth: 2, borderColor: colors.surface},
    wideCounter: {flex: 1.35},
    selected: {borderColor: colors.link},
    meter: {marginTop: 5},
}));
