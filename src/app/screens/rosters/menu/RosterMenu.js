import CopyPlus from 'lucide-react-native/icons/copy-plus';
import FileUp from 'lucide-react-native/icons/file-up';
import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';
import Users from 'lucide-react-native/icons/users';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Panel} from 'app/components/Panel';
import {Sheet} from 'app/components/Sheet';
import {PublishMenuRow} from 'app/screens/sharing/share/PublishMenuRow';
import {ShareMenuRow} from 'app/screens/sharing/share/ShareMenuRow';
import {ShareSheet} from 'app/screens/sharing/share/ShareSheet';
import {VISIBILITY_ACTION_NAMES, VisibilityDialog} from 'app/screens/sharing/share/VisibilityDialog';
import {selectCatalog} from 'app/store/catalogSlice';
import {selectResolvedRoster} from 'app/store/rosterSelectors';
import {describeInvalidity, getRosterTitle} from '../describeRoster';
import {ExportSheet} from '../export/ExportSheet';
import {DeleteRosterDialog} from './DeleteRosterDialog';
import {MenuRow} from './MenuRow';
import {RevertRosterDialog} from './RevertRosterDialog';
import {useDuplicateRoster} from './useDuplicateRoster';

/** The actions on one roster, with the sheets and dialogs that they open. It must stay mounted after it closes. */
export function RosterMenu({workingCopy, isOpen, onClose, onOpenRoster, onPlanSquad, onSave, onBeforeDelete}) {
    const {t} = useTranslation('rosters');
    const catalog = useSelector(selectCatalog);
    const roster = useSelector((state) => selectResolvedRoster(state, workingCopy.content));
    const duplicateRoster = useDuplicateRoster(onOpenRoster);
    const [overlayName, setOverlayName] = useState(null);
    const closeOverlay = () => setOverlayName(null);
    const {draft, record} = workingCopy;
    const invalidityReason = roster.status === 'valid' ? null : describeInvalidity(roster, catalog, t);

    function openOverlay(name) {
        onClose();
        setOverlayName(name);
    }

    async function saveAndOpenOverlay(name) {
        onClose();
        if (!draft || (await onSave())) {
            setOverlayName(name);
        }
    }

    function handlePlanSquadPress() {
        onClose();
        onPlanSquad(workingCopy.id);
    }

    function handleDuplicatePress() {
        onClose();
        duplicateRoster(workingCopy);
    }

    return (
        <>
            <Sheet isOpen={isOpen} onClose={onClose} title={getRosterTitle(roster, t)} label={t('menu.open')}>
                <Panel>
                    <MenuRow icon={Users} label={t('sharing:menu.planSquad')} hint={t('sharing:menu.planSquadHint')} onPress={handlePlanSquadPress} />
                    <MenuRow
                        icon={FileUp}
                        label={t('menu.export')}
                        hint={t('menu.exportHint')}
                        disabledReason={invalidityReason}
                        onPress={() => openOverlay('export')}
                    />
                    <ShareMenuRow workingCopy={workingCopy} onOpenOverlay={openOverlay} onSaveAndOpenOverlay={saveAndOpenOverlay} />
                    <PublishMenuRow
                        workingCopy={workingCopy}
                        invalidityReason={invalidityReason}
                        onOpenOverlay={openOverlay}
                        onSaveAndOpenOverlay={saveAndOpenOverlay}
                    />
                    <MenuRow icon={CopyPlus} label={t('menu.duplicate')} onPress={handleDuplicatePress} />
                    {draft && record && <MenuRow icon={Undo} label={t('menu.revert')} onPress={() => openOverlay('revert')} />}
                    <MenuRow icon={Trash} color="error" label={t('menu.delete')} onPress={() => openOverlay('delete')} />
                </Panel>
            </Sheet>
            <ExportSheet roster={roster} isOpen={overlayName === 'export'} onClose={closeOverlay} />
            {record && (
                <ShareSheet
                    workingCopy={workingCopy}
                    roster={roster}
                    isOpen={overlayName === 'share'}
                    onClose={closeOverlay}
                    onSave={onSave}
                    onStopSharing={() => setOverlayName('stopSharing')}
                />
            )}
            {record && VISIBILITY_ACTION_NAMES.includes(overlayName) && <VisibilityDialog actionName={overlayName} record={record} onClose={closeOverlay} />}
            {record && <RevertRosterDialog record={record} isOpen={overlayName === 'revert'} onClose={closeOverlay} />}
            <DeleteRosterDialog workingCopy={workingCopy} isOpen={overlayName === 'delete'} onClose={closeOverlay} onBeforeDelete={onBeforeDelete} />
        </>
    );
}
