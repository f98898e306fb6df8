import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Banner} from 'app/components/Banner';
import {selectCatalog} from 'app/store/catalogSlice';
import {describeProblem, findRosterItem} from '../describeRoster';
import {ExportSheet} from '../export/ExportSheet';
import {ExpandableBanner} from './ExpandableBanner';

/** A valid roster's shortcut to Export, or else the expandable list of its problems, each with its fix. */
export function ValiditySummary({roster, onOpenPicker, onOpenSetting, onRemoveItem}) {
    const {t} = useTranslation('rosters');
    const catalog = useSelector(selectCatalog);
    const [isExportOpen, setIsExportOpen] = useState(false);

    function getFix({code, reference, references, section}) {
        if (code === 'format_retired') {
            return {actionLabel: t('fixes.choose'), onPress: () => onOpenSetting('formatId')};
        }
        if (code === 'affiliation_retired' || (code === 'affiliation_required' && !roster.affiliation)) {
            return {actionLabel: t('fixes.choose'), onPress: () => onOpenSetting('affiliationId')};
        }
        if (reference) {
            return {actionLabel: t('fixes.remove'), onPress: () => onRemoveItem(findRosterItem(roster, reference))};
        }
        const isMissingCards = code === 'no_characters' || code === 'too_few_crises';
        return {actionLabel: t(isMissingCards ? 'fixes.add' : 'fixes.choose'), onPress: () => onOpenPicker(section ?? references[0].section)};
    }

    const problemRows = roster.problems.map((problem, index) => ({key: index, text: describeProblem(problem, roster, catalog, t), ...getFix(problem)}));

    return (
        <>
            {roster.status === 'valid' ? (
                <Banner
                    tone="success"
                    icon={CircleCheck}
                    message={t('editor.valid', {format: roster.format.name})}
                    actionLabel={t('menu.export')}
                    onPress={() => setIsExportOpen(true)}
                />
            ) : (
                <ExpandableBanner tone="warning" icon={TriangleAlert} message={t('editor.problemCount', {count: problemRows.length})} rows={problemRows} />
            )}
            <ExportSheet roster={roster} isOpen={isExportOpen} onClose={() => setIsExportOpen(false)} />
        </>
    );
}
