import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {ConfirmDialog} from 'app/components/ConfirmDialog';
import {useShowToast} from 'app/providers/ToastProvider';
import {discardRosterDraft} from 'app/store/rosterDraftsSlice';
import {selectIsSessionExpired} from 'app/store/sessionSlice';
import {selectIsOnline} from 'app/store/statusSlice';
import {useDeleteRecord} from 'app/sync/useDeleteRecord';
import {ROSTER} from 'core/sync/recordTypes';
import {getRosterTitle} from '../describeRoster';

/** `onBeforeDelete` lets a screen that shows the roster close first. */
export function DeleteRosterDialog({workingCopy, isOpen, onClose, onBeforeDelete}) {
    const {t} = useTranslation('rosters');
    const dispatch = useDispatch();
    const deleteRecord = useDeleteRecord();
    const showToast = useShowToast();
    const isSyncPaused = useSelector((state) => !selectIsOnline(state) || selectIsSessionExpired(state));
    const {id, content, record} = workingCopy;

    async function deleteRoster() {
        onClose();
        onBeforeDelete?.();
        dispatch(discardRosterDraft(id));
        if (!record || (await deleteRecord({recordType: ROSTER, id}))) {
            showToast({message: t(record?.shareSlug && isSyncPaused ? 'menu.deletedUnsynced' : 'menu.deleted')});
        }
    }

    return (
        <ConfirmDialog
            isOpen={isOpen}
            title={t('menu.deleteTitle', {name: getRosterTitle(content, t)})}
            message={t(`menu.deleteMessage.${record?.visibility ?? 'draft'}`)}
            confirmLabel={t('menu.delete')}
            onConfirm={deleteRoster}
            onCancel={onClose}
        />
    );
}
