import {EMPTY_RECORD_STATE, getLatestMutation, mergeServerRecord} from './recordState';

/**
 * A record table holds one user's records of one type. The functions here update it in place, but never mutate a record's state.
 *
 * @typedef {object} RecordTable
 * @property {number} cursor The revision up to which records have been pulled.
 * @property {boolean} isFirstPullDone Whether a pull has reached the last page. Until then, the server may hold records that the table lacks.
 * @property {Object<string, import('./recordState').RecordState>} statesById
 */

export const EMPTY_RECORD_TABLE = {cursor: 0, isFirstPullDone: false, statesById: {}};

export function copyRecordTable(table) {
    return {...table, statesById: {...table.statesById}};
}

/** Replaces a record's state with `update(state)`, and removes the entry if nothing is left in it. */
export function updateRecordState(table, id, update) {
    const recordState = update(table.statesById[id] ?? EMPTY_RECORD_STATE);
    if (recordState.serverRecord || getLatestMutation(recordState)) {
        table.statesById[id] = recordState;
    } else {
        delete table.statesById[id];
    }
}

export function mergeServerRecords(table, serverRecords) {
    for (const serverRecord of serverRecords) {
        updateRecordState(table, serverRecord.id, (recordState) => mergeServerRecord(recordState, serverRecord));
    }
}

/**
 * Applies the response to the in-flight mutation of `id`. A pending edit continues the content that was sent, so it
 * follows that content to `savedId`, which is the conflict copy if the write lost. A pending deletion applies to both.
 */
export function applyPushResponse(table, id, {savedId, savedRevision, record, conflictCopy}) {
    const {inFlightMutation, pendingMutation} = table.statesById[id];
    // The saved revision holds the sent content. Reusing that object spares a deep comparison.
    const hasSentContent = savedId === id && savedRevision === record.contentRevision;
    mergeServerRecords(table, [hasSentContent ? {...record, content: inFlightMutation.content} : record, conflictCopy].filter(Boolean));

    const pendingDeletion = pendingMutation?.content === null ? pendingMutation : null;
    updateRecordState(table, id, (recordState) => ({...recordState, inFlightMutation: null, pendingMutation: pendingDeletion}));
    if (pendingMutation) {
        const content = savedId === id ? pendingMutation.content : keepCopyName(pendingMutation.content, inFlightMutation.content, conflictCopy.content);
        updateRecordState(table, savedId, (recordState) => ({...recordState, pendingMutation: {...pendingMutation, content, baseRevision: savedRevision}}));
    }
}

/** An edit that moves to a conflict copy keeps the copy's name, unless the edit is itself a rename. */
function keepCopyName(pendingContent, sentContent, copyContent) {
    const isNameUnchanged = pendingContent && copyContent && pendingContent.name === sentContent.name;
    return isNameUnchanged ? {...pendingContent, name: copyContent.name} : pendingContent;
}
