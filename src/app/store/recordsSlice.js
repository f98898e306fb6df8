import {createSlice, original} from '@reduxjs/toolkit';
import pick from 'lodash/pick';
import {applyEdit, clearRejection, discardPendingMutation, keepHigherQuantity, rejectMutation, startMutation} from 'core/sync/recordState';
import {applyPushResponse, copyRecordTable, EMPTY_RECORD_TABLE, mergeServerRecords, updateRecordState} from 'core/sync/recordTable';
import {CUSTOM_CARD, OWNED_ITEM, ROSTER} from 'core/sync/recordTypes';
import {selectUserId, signedIn, signedOut} from './sessionSlice';

const STATE_KEYS = {[ROSTER]: 'rosterRecords', [CUSTOM_CARD]: 'customCardRecords', [OWNED_ITEM]: 'ownedItemRecords'};

/** Tables are keyed by user id because slices are stored separately: a kill between two writes must not show one user's records to another. */
const initialState = {tablesByUserId: {}};

/** Every action's payload names a `userId` and a `recordType`. */
function createTableReducer(updateTable) {
    return (state, {payload}) => {
        // A plain copy is several times faster than an Immer draft when hundreds of records change.
        const table = copyRecordTable(original(state).tablesByUserId[payload.userId] ?? EMPTY_RECORD_TABLE);
        updateTable(table, payload);
        state.tablesByUserId[payload.userId] = table;
    };
}

const recordsSlice = createSlice({
    name: 'records',
    initialState,
    reducers: {
        editRecord: createTableReducer((table, {id, edit}) => updateRecordState(table, id, (recordState) => applyEdit(recordState, edit))),
        retryRejectedEdit: createTableReducer((table, {id}) => updateRecordState(table, id, clearRejection)),
        discardRejectedEdit: createTableReducer((table, {id}) => updateRecordState(table, id, discardPendingMutation)),
        startMutations: createTableReducer((table, {mutationIdsById}) => {
            for (const [id, mutationId] of Object.entries(mutationIdsById)) {
                updateRecordState(table, id, (recordState) => startMutation(recordState, mutationId));
            }
        }),
        applyPushResults: createTableReducer((table, {results}) => {
            for (const {id, response, rejection} of results) {
                if (rejection) {
                    updateRecordState(table, id, (recordState) => rejectMutation(recordState, rejection));
                } else {
                    applyPushResponse(table, id, response);
                }
            }
        }),
        applyPulledPage: createTableReducer((table, {recordType, records, cursor, hasMore}) => {
            mergeServerRecords(table, records);
            if (recordType === OWNED_ITEM && !table.isFirstPullDone) {
                records.forEach(({id}) => updateRecordState(table, id, keepHigherQuantity));
            }
            table.cursor = cursor;
            table.isFirstPullDone ||= !hasMore;
        }),
        storeServerRecord: createTableReducer((table, {serverRecord}) => mergeServerRecords(table, [serverRecord])),
    },
    extraReducers: (builder) =>
        builder
            .addCase(signedIn, (state, {payload}) => {
                state.tablesByUserId = pick(state.tablesByUserId, [payload.user.id]);
            })
            .addCase(signedOut, () => initialState),
});

/** The reducer is mounted once for each record type, so that a change to one type does not rewrite the others in storage. */
function createRecordsReducer(recordType) {
    return (state = initialState, action) => {
        const isForOtherType = action.type.startsWith(`${recordsSlice.name}/`) && action.payload.recordType !== recordType;
        return isForOtherType ? state : recordsSlice.reducer(state, action);
    };
}

export const recordsReducers = Object.fromEntries(Object.entries(STATE_KEYS).map(([recordType, key]) => [key, createRecordsReducer(recordType)]));
export const {editRecord, retryRejectedEdit, discardRejectedEdit, startMutations, applyPushResults, applyPulledPage, storeServerRecord} = recordsSlice.actions;

export const selectRecordTable = (state, recordType) => state[STATE_KEYS[recordType]].tablesByUserId[selectUserId(state)] ?? EMPTY_RECORD_TABLE;
