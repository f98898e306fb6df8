import {selectHasSendableChanges} from 'app/store/recordSelectors';
import {selectIsSessionExpired, selectSessionId, selectUserId, sessionExpired, setLastSyncedAt} from 'app/store/sessionSlice';
import {selectIsOnline} from 'app/store/statusSlice';
import {selectHasSyncFailed, syncFailed, syncStarted, syncSucceeded} from 'app/store/syncStatusSlice';
import {ApiError} from 'core/api/ApiError';
import {RECORD_TYPES} from 'core/sync/recordTypes';
import {pullRecords, pullUser, pushRecords} from './recordTransfer';
import {assertSameSession} from './requestWithSession';

/** Pushes local edits, then pulls those of other devices. It never rejects: it resolves with `{error}`, which is null on success. */
export const syncUserData =
    () =>
    (dispatch, _getState, {syncQueue}) =>
        syncQueue.enqueue('sync', () => dispatch(runSync({isPullRequested: true})));

/** Like `syncUserData`, but it pulls only if the previous sync failed. */
export const pushUserData =
    () =>
    (dispatch, _getState, {syncQueue}) =>
        syncQueue.enqueue('push', () => dispatch(runSync({isPullRequested: false})));

/** A sync that the player asked for. An expired session cannot sync, so it repeats that session's sign-in dialog instead. */
export const refreshUserData = () => (dispatch, getState) => dispatch(selectIsSessionExpired(getState()) ? sessionExpired() : syncUserData());

const runSync =
    ({isPullRequested}) =>
    async (dispatch, getState, {services}) => {
        const sessionId = selectSessionId(getState());
        const isPullNeeded = isPullRequested || selectHasSyncFailed(getState());
        if (sessionId === null || !(isPullNeeded || selectHasSendableChanges(getState()))) {
            return {error: null};
        }

        dispatch(syncStarted());
        try {
            assertCanSync(getState());
            await dispatch(transferRecords({sessionId, isPullNeeded}));
            return {error: null};
        } catch (error) {
            if (!(error instanceof ApiError)) {
                services.crashReporter.reportError(error);
            }
            if (selectSessionId(getState()) === sessionId) {
                dispatch(syncFailed());
            }
            return {error};
        }
    };

/** While the device is offline, edits stay pending, so that successive edits of one record remain one mutation. */
function assertCanSync(state) {
    if (selectIsSessionExpired(state)) {
        throw new ApiError({code: 'unauthorized', status: 401, message: 'sync skipped: the session has expired'});
    }
    if (!selectIsOnline(state)) {
        throw new ApiError({code: 'unreachable', message: 'sync skipped: the device is offline'});
    }
}

const transferRecords =
    ({sessionId, isPullNeeded}) =>
    async (dispatch, getState, {services, flushStorage}) => {
        function dispatchInSession(action) {
            assertSameSession(getState(), sessionId);
            return dispatch(action);
        }
        const context = {userId: selectUserId(getState()), dispatch: dispatchInSession, getState, flushStorage, createId: services.createId};

        for (const recordType of RECORD_TYPES) {
            await pushRecords(context, recordType);
        }
        if (isPullNeeded) {
            for (const recordType of RECORD_TYPES) {
                await pullRecords(context, recordType);
            }
            await pullUser(context);
        }
        dispatchInSession(setLastSyncedAt(Date.now()));
        await flushStorage();
        dispatchInSession(syncSucceeded());
    };
