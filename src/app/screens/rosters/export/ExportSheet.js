import truncate from 'lodash/truncate';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Banner} from 'app/components/Banner';
import {SegmentedControl} from 'app/components/SegmentedControl';
import {Sheet} from 'app/components/Sheet';
import {TextButton} from 'app/components/TextButton';
import {useServices} from 'app/providers/ServicesContext';
import {useShowToast} from 'app/providers/ToastProvider';
import {selectCatalog} from 'app/store/catalogSlice';
import {exportForTabletop, exportForTournament} from 'core/roster/exportRoster';
import {describeInvalidity, getRosterTitle} from '../describeRoster';
import {ExportActions} from './ExportActions';
import {ExportPreview} from './ExportPreview';

const EXPORTERS = {tabletop: exportForTabletop, tournament: exportForTournament};
/** The preview starts with the whole name. */
const MAX_TITLE_NAME_LENGTH = 24;

function describeOmission(exportFormat, names, t) {
    return t(`export.omitted.${exportFormat}`, {count: names.length, name: names[0], otherCount: names.length - 1, names: names.join(', ')});
}

/** `roster` is a resolved roster. A sync can invalidate it while the sheet is open, and the sheet then shows the reason. */
export function ExportSheet({roster, isOpen, onClose}) {
    const {t} = useTranslation('rosters');
    const {clipboard} = useServices();
    const showToast = useShowToast();
    const catalog = useSelector(selectCatalog);
    const [exportFormat, setExportFormat] = useState('tabletop');
    const name = getRosterTitle(roster, t);
    const sheetProps = {isOpen, onClose, title: t('export.title', {name: truncate(name, {length: MAX_TITLE_NAME_LENGTH, separator: ' ', omission: '…'})})};

    if (!isOpen) {
        return <Sheet {...sheetProps} />;
    }
    if (roster.status !== 'valid') {
        return (
            <Sheet {...sheetProps}>
                <Banner tone="warning" icon={TriangleAlert} message={describeInvalidity(roster, catalog, t)} />
            </Sheet>
        );
    }

    const {text, rosterCode, omittedNames} = EXPORTERS[exportFormat]({...roster, name}, catalog);
    const formatOptions = Object.keys(EXPORTERS).map((value) => ({value, label: t(`export.${value}`)}));

    async function copyRosterCode() {
        await clipboard.setText(rosterCode);
        showToast({message: t('export.codeCopied')});
    }

    return (
        <Sheet
            {...sheetProps}
            headerAction={rosterCode && <TextButton label={t('export.copyCode')} onPress={copyRosterCode} />}
            footer={<ExportActions title={name} text={text} />}>
            <SegmentedControl label={t('export.format')} options={formatOptions} value={exportFormat} onChange={setExportFormat} />
            <ExportPreview key={exportFormat} text={text} notice={omittedNames.length > 0 && describeOmission(exportFormat, omittedNames, t)} />
        </Sheet>
    );
}
