import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {useShowToast} from 'app/providers/ToastProvider';
import {selectEntryOwnership} from 'app/store/collectionSelectors';
import {selectIsSignedIn, selectUserId} from 'app/store/sessionSlice';
import {selectFirstPullStatus} from 'app/store/syncStatusSlice';
import {pushUserData} from 'app/sync/syncThunks';
import {useRequireSignIn} from 'app/sync/useRequireSignIn';
import {useSaveRecord} from 'app/sync/useSaveRecord';
import {createOwnedItem, getEntryItem} from 'core/collection/items';
import {OWNED_ITEM} from 'core/sync/recordTypes';

/** Returns `markOwned(entry, markedQuantity)`, which resolves with whether it saved the mark. A guest is asked to sign in first. */
export function useMarkOwned() {
    const {t} = useTranslation('collection');
    const store = useStore();
    const showToast = useShowToast();
    const requireSignIn = useRequireSignIn();
    const saveRecord = useSaveRecord();

    /** Resolves with whether the mark is still needed: it is not if the account already owns the item, also through a box set, or has signed out. */
    async function signInForMark(entry) {
        if (!(await requireSignIn({notice: t('signInNotice', {name: entry.name})}))) {
            return false;
        }
        if (selectFirstPullStatus(store.getState()) === 'loading') {
            showToast({tone: 'info', message: t('toast.downloading')});
        }
        const userId = selectUserId(store.getState());
        // A push waits for the sync that sign-in started, and repeats its pull only if that failed.
        await store.dispatch(pushUserData());
        if (selectUserId(store.getState()) !== userId) {
            return false;
        }

        const isAlreadyOwned = selectEntryOwnership(store.getState(), entry).quantity > 0;
        if (isAlreadyOwned) {
            showToast({tone: 'info', message: t('toast.alreadyOwned', {name: entry.name})});
        }
        return !isAlreadyOwned;
    }

    return async function markOwned(entry, markedQuantity) {
        if (!selectIsSignedIn(store.getState()) && !(await signInForMark(entry))) {
            return false;
        }
        return (await saveRecord({recordType: OWNED_ITEM, ...createOwnedItem(getEntryItem(entry), markedQuantity)})) !== null;
    };
}
