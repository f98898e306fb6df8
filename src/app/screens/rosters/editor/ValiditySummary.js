import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {Banner} from 'app/components/Banner';
import {Text} from 'app/components/Text';
import {TextButton} from 'app/components/TextButton';
import {selectCatalog} from 'app/store/catalogSlice';
import {createStylesHook} from 'app/theme/createStylesHook';
import {GAP, RADIUS, TOUCH_TARGET_SIZE} from 'app/theme/tokens';
import {describeProblem, findRosterItem} from '../describeRoster';
import {ExportSheet} from '../export/ExportSheet';

const SETTING_BY_PROBLEM_CODE = {affiliation_required: 'affiliationId', affiliation_retired: 'affiliationId', format_retired: 'formatId'};

/** A valid roster's shortcut to Export, or else the expandable list of its problems, each with its fix. */
export function ValiditySummary({roster, onOpenPicker, onOpenSetting, onRemoveItem}) {
    const {t} = useTranslation('rosters');
    const styles = useStyles();
    const catalog = useSelector(selectCatalog);
    const [isExpanded, setIsExpanded] = useState(false);
    const [isExportOpen, setIsExportOpen] = useState(false);

    function getFix({code, reference, references, section}) {
        if (SETTING_BY_PROBLEM_CODE[code]) {
            return {label: t('summary.fixes.change'), onPress: () => onOpenSetting(SETTING_BY_PROBLEM_CODE[code])};
        }
        if (reference) {
            return {label: t('summary.fixes.remove'), onPress: () => onRemoveItem(findRosterItem(roster, reference))};
        }
        const isMissingCards = code === 'no_characters' || code === 'too_few_crises';
        return {label: t(isMissingCards ? 'summary.fixes.add' : 'summary.fixes.change'), onPress: () => onOpenPicker(section ?? references[0].section)};
    }

    function renderProblem(problem, index) {
        return (
            <View key={index} style={styles.problem}>
                <Text variant="caption" style={styles.problemText}>
                    {describeProblem(problem, roster, catalog, t)}
                </Text>
                <TextButton variant="captionStrong" {...getFix(problem)} />
            </View>
        );
    }

    return (
        <>
            {roster.status === 'valid' ? (
                <Banner
                    tone="success"
                    icon={CircleCheck}
                    message={t('summary.valid', {format: roster.format.name})}
                    actionLabel={t('menu.export')}
                    onPress={() => setIsExportOpen(true)}
                />
            ) : (
                <View style={styles.summary}>
                    <Banner
                        tone="warning"
                        icon={TriangleAlert}
                        message={t('summary.problemCount', {count: roster.problems.length})}
                        trailingIcon={isExpanded ? ChevronUp : ChevronDown}
                        aria-expanded={isExpanded}
                        onPress={() => setIsExpanded(!isExpanded)}
                        style={styles.banner}
                    />
                    {isExpanded && roster.problems.map(renderProblem)}
                </View>
            )}
            <ExportSheet roster={roster} isOpen={isExportOpen} onClose={() => setIsExportOpen(false)} />
        </>
    );
}

const useStyles = createStylesHook(({getTintColor}) => ({
    summary: {borderRadius: RADIUS.control, backgroundColor: getTintColor('warning')},
    banner: {backgroundColor: 'transparent'},
    problem: {
        minHeight: TOUCH_TARGET_SIZE,
        marginHorizontal: GAP,
        borderTopWidth: 1,
        borderColor: getTintColor('warning'),
        flexDirection: 'row',
        alignItems: 'center',
        gap: GAP,
    },
    problemText: {flex: 1, paddingVertical: 8},
}));
