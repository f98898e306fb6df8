import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {useShowToast} from 'app/providers/ToastProvider';
import {selectCatalogSyncStatus} from 'app/store/statusSlice';
import {syncCatalog} from 'app/sync/syncCatalog';

const TOASTS_BY_SYNC_STATUS = {
    syncing: {messageKey: 'updateCheck.checking', tone: 'info'},
    idle: {messageKey: 'updateCheck.upToDate', tone: 'success'},
    failed: {messageKey: 'updateCheck.failed', tone: 'error'},
};

/** Returns the "Check for updates" action of an EmptyState. It syncs the catalog, and reports the start and the outcome in toasts. */
export function useUpdateCheckAction() {
    const {t} = useTranslation();
    const store = useStore();
    const showToast = useShowToast();

    function showSyncStatus() {
        const {messageKey, tone} = TOASTS_BY_SYNC_STATUS[selectCatalogSyncStatus(store.getState())];
        showToast({message: t(messageKey), tone});
    }

    async function checkForUpdates() {
        const sync = store.dispatch(syncCatalog());
        showSyncStatus();
        await sync;
        showSyncStatus();
    }

    return {label: t('updateCheck.label'), onPress: checkForUpdates};
}
