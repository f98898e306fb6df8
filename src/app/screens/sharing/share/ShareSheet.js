import CloudOff from 'lucide-react-native/icons/cloud-off';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {Banner} from 'app/components/Banner';
import {TextButton} from 'app/components/TextButton';
import {syncUserData} from 'app/sync/syncThunks';
import {LinkRequest} from './LinkRequest';
import {LinkSheet} from './LinkSheet';
import {useRosterRequest} from './useRosterRequest';

/** The owner's LinkSheet for a saved roster. Opening it creates the link of a private roster. An existing link shows offline too. */
export function ShareSheet({workingCopy: {id, draft, record}, roster, isOpen, onClose, onSave, onStopSharing}) {
    const {t} = useTranslation('sharing');
    const dispatch = useDispatch();
    const {isPending, error, sendRosterRequest} = useRosterRequest(id);
    const createLink = () => sendRosterRequest({method: 'POST', path: '/rosters/{id}/share'});

    // The sync reveals a link that another device has revoked.
    const handleOpen = useEffectEvent(() => (record.shareSlug ? dispatch(syncUserData()) : createLink()));

    useEffect(() => {
        if (isOpen) {
            handleOpen();
        }
    }, [isOpen]);

    async function handleSavePress() {
        if (!(await onSave())) {
            onClose();
        }
    }

    function renderNotice() {
        if (draft) {
            return <Banner tone="warning" icon={PencilLine} message={t('link.unsaved')} actionLabel={t('link.save')} onPress={handleSavePress} />;
        }
        return record.syncState !== 'synced' && <Banner icon={CloudOff} message={t('link.unsynced')} />;
    }

    const stopButton = record.shareSlug && <TextButton color="error" label={t('stopSharing.confirm')} onPress={onStopSharing} />;

    return (
        <LinkSheet roster={roster} slug={record.shareSlug} isOpen={isOpen} onClose={onClose} headerAction={stopButton}>
            {record.shareSlug ? renderNotice() : <LinkRequest isPending={isPending} error={error} onCreateLink={createLink} onClose={onClose} />}
        </LinkSheet>
    );
}
