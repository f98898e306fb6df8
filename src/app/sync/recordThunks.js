import {selectHasSendableChanges, selectRecord, selectRecords, selectRoster} from 'app/store/recordSelectors';
import {editRecord, storeServerRecord} from 'app/store/recordsSlice';
import {selectUserId} from 'app/store/sessionSlice';
import {ApiError} from 'core/api/ApiError';
import {RecordLimitError} from 'core/sync/RecordLimitError';
import {RECORD_LIMITS, ROSTER} from 'core/sync/recordTypes';
import {requestWithSession} from './requestWithSession';
import {retryAfterSignIn} from './signInPromptThunks';
import {pushUserData} from './syncThunks';

/**
 * Saves on the device first, and resolves with the record once it is on disk. A form passes the record that it loaded
 * as `baseRecord`, so that an edit which arrived from another device meanwhile causes a conflict and is not overwritten.
 */
export const saveRecord =
    ({recordType, id, content, baseRecord}) =>
    async (dispatch, getState, {flushStorage}) => {
        assertCapacity(getState(), recordType, selectRecord(getState(), recordType, id) ? 0 : 1);
        // The JSON round trip drops undefined values, so that the content equals the server's copy of it.
        dispatch(storeEdit({recordType, id, content: JSON.parse(JSON.stringify(content)), baseRecord}));
        const record = selectRecord(getState(), recordType, id);
        await flushStorage();
        return record;
    };

export const deleteRecord =
    ({recordType, id}) =>
    async (dispatch, _getState, {flushStorage}) => {
        dispatch(storeEdit({recordType, id, content: null}));
        await flushStorage();
    };

/** Calls a share or publish route once the server has the roster's latest content, and resolves with the updated record. */
export const requestRosterAction = (method, path, rosterId) => retryAfterSignIn(sendRosterAction(method, path, rosterId));

const sendRosterAction = (method, path, rosterId) => async (dispatch, getState) => {
    const userId = selectUserId(getState());
    // A push waits for a running sync, which takes several round trips.
    if (selectHasSendableChanges(getState())) {
        const {error} = await dispatch(pushUserData());
        if (error) {
            throw error;
        }
    }
    const rejection = selectRoster(getState(), rosterId)?.rejection;
    if (rejection) {
        throw new ApiError(rejection);
    }
    const serverRecord = await dispatch(requestWithSession(method, path, {params: {path: {id: rosterId}}}));
    dispatch(storeServerRecord({userId, recordType: ROSTER, serverRecord}));
    return selectRoster(getState(), rosterId);
};

const storeEdit =
    ({recordType, id, content, baseRecord}) =>
    (dispatch, getState) => {
        const userId = selectUserId(getState());
        if (userId === null) {
            throw new Error(`editing a record of type ${recordType} requires a signed-in user`);
        }
        dispatch(editRecord({userId, recordType, id, edit: {content, baseRecord, updatedAt: new Date().toISOString()}}));
    };

/** Throws a RecordLimitError unless the account has room for `addedCount` more records. */
export function assertCapacity(state, recordType, addedCount) {
    const limit = RECORD_LIMITS[recordType];
    if (addedCount > 0 && selectRecords(state, recordType).length + addedCount > limit) {
        throw new RecordLimitError(recordType, limit);
    }
}
