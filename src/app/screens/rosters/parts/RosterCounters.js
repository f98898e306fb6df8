import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Meter} from 'app/components/Meter';
import {Span} from 'app/components/Span';
import {Text} from 'app/components/Text';
import {Touchable} from 'app/components/Touchable';
import {useContentWidth} from 'app/hooks/useContentWidth';
import {createStylesHook} from 'app/theme/createStylesHook';
import {RADIUS} from 'app/theme/tokens';
import {ROSTER_SECTIONS} from 'server/domain/rosterFormats';

/** The screen width that fits the four labels at the default text size. */
const MIN_CONTENT_WIDTH = 320;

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
    const maxScale = Math.min(useContentWidth() / MIN_CONTENT_WIDTH, 1.5);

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
                style={[styles.counter, isSelected && styles.selected]}>
                <Text variant="rowTitle" color={count > limit ? 'error' : 'text'} maxScale={maxScale}>
                    {count}
                    <Span color="textSecondary">/{limit}</Span>
                </Text>
                <Text variant="caption" color={isSelected ? 'text' : 'textSecondary'} maxScale={maxScale}>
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
    counter: {flexGrow: 1, paddingHorizontal: 6, paddingTop: 4, paddingBottom: 8, borderRadius: RADIUS.control, borderWidth: 2, borderColor: colors.surface},
    selected: {borderColor: colors.link},
    meter: {marginTop: 5},
}));
