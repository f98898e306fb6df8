import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {useShowToast} from 'app/providers/ToastProvider';
import {selectIsSessionExpired} from 'app/store/sessionSlice';
import {openSignInPrompt} from 'app/store/signInPromptSlice';
import {selectIsOnline} from 'app/store/statusSlice';
import {selectIsSyncing} from 'app/store/syncStatusSlice';
import {syncCatalog} from 'app/sync/syncCatalog';
import {syncUserData} from 'app/sync/syncThunks';
import {describeRequestError} from '../describeRequestError';

/** These need no toast: a dialog reports them, or the player has signed out. */
const SESSION_END_CODES = ['unauthorized', 'account_deleted', 'session_ended'];

/** Returns the props of the button that syncs now, or that opens sign-in while the session is expired. */
export function useSyncAction() {
    const {t} = useTranslation('account');
    const dispatch = useDispatch();
    const showToast = useShowToast();
    const isSessionExpired = useSelector(selectIsSessionExpired);
    const isOnline = useSelector(selectIsOnline);
    const isSyncing = useSelector(selectIsSyncing);

    async function handleSyncPress() {
        dispatch(syncCatalog());
        const {error} = await dispatch(syncUserData());
        if (!error) {
            showToast({message: t('sync.done')});
        } else if (!SESSION_END_CODES.includes(error.code)) {
            showToast({tone: 'error', message: describeRequestError(isOnline ? error : {code: 'offline'}, t)});
        }
    }

    if (isSessionExpired) {
        return {label: t('signIn.open'), onPress: () => dispatch(openSignInPrompt())};
    }
    return {label: t('sync.syncNow'), isDisabled: isSyncing, onPress: handleSyncPress};
}
