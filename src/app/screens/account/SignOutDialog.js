import size from 'lodash/size';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from 'app/components/Button';
import {Dialog} from 'app/components/Dialog';
import {useShowToast} from 'app/providers/ToastProvider';
import {selectCustomCardDraftsById} from 'app/store/customCardDraftsSlice';
import {selectUnsyncedChanges} from 'app/store/recordSelectors';
import {selectRosterDraftsById} from 'app/store/rosterDraftsSlice';
import {selectIsSyncing} from 'app/store/syncStatusSlice';
import {signOut} from 'app/sync/signOut';
import {useSyncAction} from './sync/useSyncAction';

const selectDraftCount = (state) => size(selectRosterDraftsById(state)) + size(selectCustomCardDraftsById(state));

export function SignOutDialog({onClose}) {
    const {t} = useTranslation('account');
    const dispatch = useDispatch();
    const showToast = useShowToast();
    const unsyncedCount = useSelector(selectUnsyncedChanges).length;
    const draftCount = useSelector(selectDraftCount);
    const isSyncing = useSelector(selectIsSyncing);
    const syncAction = useSyncAction();
    const hasUnsyncedChanges = unsyncedCount > 0;
    const sentences = [t('signOut.message', {count: unsyncedCount}), draftCount > 0 && t('signOut.drafts', {count: draftCount})];

    async function handleConfirm() {
        await dispatch(signOut());
        showToast({message: t('signOut.done')});
    }

    return (
        <Dialog isOpen title={t('signOut.title', {count: unsyncedCount})} message={sentences.filter(Boolean).join(' ')} onClose={onClose}>
            {hasUnsyncedChanges && (
                <Button label={isSyncing ? t('sync.summary.syncing') : syncAction.label} isLoading={isSyncing} onPress={syncAction.onPress} />
            )}
            <Button
                variant={hasUnsyncedChanges || draftCount > 0 ? 'destructive' : 'primary'}
                label={t(hasUnsyncedChanges ? 'signOut.confirmLoss' : 'signOut.open')}
                onPress={handleConfirm}
            />
            <Button variant="secondary" label={t('common:cancel')} onPress={onClose} />
        </Dialog>
    );
}
