import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import orderBy from 'lodash/orderBy';
import {createRecord} from 'core/sync/createRecord';
import {canStartMutation} from 'core/sync/recordState';
import {CUSTOM_CARD, OWNED_ITEM, RECORD_TYPES, ROSTER} from 'core/sync/recordTypes';
import {createListSelector} from './createListSelector';
import {selectRecordTable} from './recordsSlice';

/** A record keeps its identity until its own state changes, so a list re-renders only the changed row. */
const getRecord = weakMapMemoize((recordState, id) => createRecord(id, recordState));

const getIdAndContent = weakMapMemoize((content, id) => ({id, content}));

function createRecordSelectors(recordType) {
    const selectStatesById = (state) => selectRecordTable(state, recordType).statesById;
    const selectWithDeleted = createSelector([selectStatesById], (statesById) =>
        Object.entries(statesById).map(([id, recordState]) => getRecord(recordState, id)),
    );
    const selectAll = createSelector([selectWithDeleted], (records) => orderBy(records.filter(isLiveRecord), 'updatedAt', 'desc'));
    const selectContents = createListSelector([selectWithDeleted], (records) =>
        records.filter(isLiveRecord).map(({id, content}) => getIdAndContent(content, id)),
    );
    const selectUnsynced = createSelector([selectWithDeleted, selectStatesById], (records, statesById) =>
        records
            .filter((record) => record.syncState !== 'synced')
            .map(({id, content, rejection}) => ({recordType, id, rejection, content: content ?? statesById[id].serverRecord?.content ?? null})),
    );
    return {selectAll, selectContents, selectUnsynced};
}

function isLiveRecord(record) {
    return record.content !== null;
}

const selectorsByType = Object.fromEntries(RECORD_TYPES.map((recordType) => [recordType, createRecordSelectors(recordType)]));

/** Returns the signed-in user's records, most recently updated first. */
export const selectRecords = (state, recordType) => selectorsByType[recordType].selectAll(state);

/** Returns `{id, content}` for each record. A save changes a record at each step of its sync, but changes this list only once. */
const selectRecordContents = (state, recordType) => selectorsByType[recordType].selectContents(state);

/** Returns undefined for an unknown or deleted id. */
export function selectRecord(state, recordType, id) {
    const recordState = selectRecordTable(state, recordType).statesById[id];
    const record = recordState && getRecord(recordState, id);
    return record && isLiveRecord(record) ? record : undefined;
}

export const selectRosters = (state) => selectRecords(state, ROSTER);
export const selectCustomCards = (state) => selectRecords(state, CUSTOM_CARD);

export const selectCustomCardContents = (state) => selectRecordContents(state, CUSTOM_CARD);
export const selectOwnedItemContents = (state) => selectRecordContents(state, OWNED_ITEM);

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
