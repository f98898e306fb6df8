import {createSlice, isAnyOf} from '@reduxjs/toolkit';
import {RECORD_TYPES} from 'core/sync/recordTypes';
import {applyPushResults, selectRecordTable} from './recordsSlice';
import {selectIsSignedIn, signedIn, signedOut} from './sessionSlice';

/** The progress of user data sync in the current launch. `conflicts` holds those that the player has not been told about. */
const initialState = {isSyncing: false, failureCount: 0, conflicts: []};

const syncStatusSlice = createSlice({
    name: 'syncStatus',
    initialState,
    reducers: {
        syncStarted(state) {
            state.isSyncing = true;
        },
        syncSucceeded: (state) => ({...initialState, conflicts: state.conflicts}),
        syncFailed(state) {
            state.isSyncing = false;
            state.failureCount += 1;
        },
        clearConflicts(state) {
            state.conflicts = [];
        },
    },
    extraReducers: (builder) =>
        builder
            .addCase(applyPushResults, (state, {payload: {recordType, results}}) => {
                for (const {response} of results.filter((result) => result.response?.conflictCopy?.content)) {
                    state.conflicts.push({recordType, copyName: response.conflictCopy.content.name, isOriginalDeleted: response.record.content === null});
                }
            })
            .addMatcher(isAnyOf(signedIn, signedOut), () => initialState),
});

export const syncStatusReducer = syncStatusSlice.reducer;
export const {syncStarted, syncSucceeded, syncFailed, clearConflicts} = syncStatusSlice.actions;

export const selectIsSyncing = (state) => state.syncStatus.isSyncing;
export const selectHasSyncFailed = (state) => state.syncStatus.failureCount > 0;
export const selectSyncFailureCount = (state) => state.syncStatus.failureCount;
export const selectConflicts = (state) => state.syncStatus.conflicts;

/** Returns true for a guest and once this device has pulled the user's records. */
export function selectIsFirstPullDone(state) {
    return !selectIsSignedIn(state) || RECORD_TYPES.every((recordType) => selectRecordTable(state, recordType).isFirstPullDone);
}

/** @returns {'done'|'loading'|'failed'} */
export function selectFirstPullStatus(state) {
    if (selectIsFirstPullDone(state)) {
        return 'done';
    }
    return selectIsSyncing(state) ? 'loading' : 'failed';
}
