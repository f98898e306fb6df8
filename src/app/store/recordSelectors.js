import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import orderBy from 'lodash/orderBy';
import {createRecord} from 'core/sync/createRecord';
import {canStartMutation} from 'core/sync/recordState';
import {CUSTOM_CARD, OWNED_ITEM, RECORD_TYPES, ROSTER} from 'core/sync/recordTypes';
import {selectRecordTable} from './recordsSlice';

/** A record keeps its identity until its own state changes, so a list re-renders only the changed row. */
const getRecord = weakMapMemoize((recordState, id) => createRecord(id, recordState));

function createRecordSelectors(recordType) {
    const selectStatesById = (state) => selectRecordTable(state, recordType).statesById;
    const selectWithDeleted = createSelector([selectStatesById], (statesById) =>
        Object.entries(statesById).map(([id, recordState]) => getRecord(recordState, id)),
    );
    const selectAll = createSelector([selectWithDeleted], (records) => orderBy(records.filter(isLiveRecord), 'updatedAt', 'desc'));
    const selectUnsynced = createSelector([selectWithDeleted, selectStatesById], (records, statesById) =>
        records
            .filter((record) => record.syncState !== 'synced')
            .map(({id, content, rejection}) => ({recordType, id, rejection, content: content ?? statesById[id].serverRecord?.content ?? null})),
    );
    return {selectAll, selectUnsynced};
}

function isLiveRecord(record) {
    return record.content !== null;
}

const selectorsByType = Object.fromEntries(RECORD_TYPES.map((recordType) => [recordType, createRecordSelectors(recordType)]));

/** Returns the signed-in user's records, most recently updated first. */
export const selectRecords = (state, recordType) => selectorsByType[recordType].selectAll(state);

/** Returns undefined for an unknown or deleted id. */
export function selectRecord(state, recordType, id) {
    const recordState = selectRecordTable(state, recordType).statesById[id];
    const record = recordState && getRecord(recordState, id);
    return record && isLiveRecord(record) ? record : undefined;
}

export const selectRosters = (state) => selectRecords(state, ROSTER);
export const selectCustomCards = (state) => selectRecords(state, CUSTOM_CARD);
export const selectOwnedItems = (state) => selectRecords(state, OWNED_ITEM);

export const selectRostersById = createSelector([selectRosters], (rosters) => new Map(rosters.map((roster) => [roster.id, roster])));

export const selectRoster = (state, id) => selectRecord(state, ROSTER, id);
export const selectCustomCard = (state, id) => selectRecord(state, CUSTOM_CARD, id);

/** Returns `{recordType, id, content, rejection}` for each edit or deletion that the server lacks. A deletion carries the last synced content. */
export const selectUnsyncedChanges = createSelector(
    RECORD_TYPES.map((recordType) => selectorsByType[recordType].selectUnsynced),
    (...changesByType) => changesByType.flat(),
);

/** Returns whether a push would send a request. */
export function selectHasSendableChanges(state) {
    const isSendable = (recordState) => recordState.inFlightMutation !== null || canStartMutation(recordState);
    return RECORD_TYPES.some((recordType) => Object.values(selectRecordTable(state, recordType).statesById).some(isSendable));
}
