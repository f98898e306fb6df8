import {addListener, isAnyOf} from '@reduxjs/toolkit';
import {editRecord, retryRejectedEdit} from 'app/store/recordsSlice';
import {selectIsSessionExpired, selectUserId, sessionExpired, signedIn} from 'app/store/sessionSlice';
import {selectIsOnline} from 'app/store/statusSlice';
import {selectSyncFailureCount, syncFailed, syncStarted} from 'app/store/syncStatusSlice';
import {getRetryDelay} from 'core/sync/getRetryDelay';
import {pushUserData, syncUserData} from './syncThunks';

/** Edits closer together than this, such as taps on a stepper, become one request. */
export const PUSH_DELAY_MS = 600;

const LISTENERS = [
    {
        matcher: isAnyOf(editRecord, retryRejectedEdit),
        effect: (_action, listenerApi) => pushAfterDelay(listenerApi, PUSH_DELAY_MS),
    },
    {
        // Reconnecting and signing in start a sync themselves, so those two failures need no timer.
        predicate: (action, state) => syncFailed.match(action) && selectIsOnline(state) && !selectIsSessionExpired(state),
        effect: (_action, listenerApi) => pushAfterDelay(listenerApi, getRetryDelay(selectSyncFailureCount(listenerApi.getState()))),
    },
    {
        predicate: (action, state, previousState) => signedIn.match(action) || (selectIsOnline(state) && !selectIsOnline(previousState)),
        effect: (_action, {dispatch}) => dispatch(syncUserData()),
    },
    {
        predicate: (_action, state, previousState) => selectUserId(state) !== selectUserId(previousState),
        effect: (_action, {dispatch}) => dispatch(setCrashReportUser()),
    },
];

/** Syncs now, and again after an edit, a failure, a sign-in, a reconnect and a return to the foreground. Returns a function that stops it. */
export const startUserDataSync =
    () =>
    (dispatch, getState, {services}) => {
        const removeListeners = LISTENERS.map((listener) => dispatch(addListener(listener)));
        // Timers do not run in the background, so leaving the foreground pushes without the delay.
        const unsubscribe = services.appLifecycle.subscribe((isActive) => dispatch(isActive ? syncUserData() : pushUserData()));
        dispatch(setCrashReportUser());
        dispatch(syncUserData());
        if (selectIsSessionExpired(getState())) {
            // A player who postponed signing in again is prompted once on each launch.
            dispatch(sessionExpired());
        }

        return () => {
            unsubscribe();
            removeListeners.forEach((removeListener) => removeListener({cancelActive: true}));
        };
    };

const setCrashReportUser =
    () =>
    (_dispatch, getState, {services}) =>
        services.crashReporter.setUserId(selectUserId(getState()));

/** Restarts this listener's timer. A sync that starts before the timer fires makes the push unnecessary. */
async function pushAfterDelay({cancelActiveListeners, condition, dispatch}, delayMs) {
    cancelActiveListeners();
    const hasSyncStarted = await condition(syncStarted.match, delayMs);
    if (!hasSyncStarted) {
        dispatch(pushUserData());
    }
}
