import isEqual from 'lodash/isEqual';

/**
 * @typedef {object} Mutation
 * @property {?object} content Null for a deletion.
 * @property {number} baseRevision The content revision that the edit started from, or 0 for a new record.
 * @property {string} updatedAt Device time of the edit.
 * @property {string} [mutationId] Idempotency key, assigned when the mutation goes in flight.
 * @property {{code: string, message: string}} [rejection] The server's reason for refusing the mutation.
 *
 * @typedef {object} RecordState The persisted sync state of one roster, custom card or owned item.
 * @property {?object} serverRecord The highest revision received from the server.
 * @property {?Mutation} inFlightMutation Possibly received by the server, so it is resent unchanged until a response arrives.
 * @property {?Mutation} pendingMutation The latest edit that is not in flight.
 */

export const EMPTY_RECORD_STATE = {serverRecord: null, inFlightMutation: null, pendingMutation: null};

export function getLatestMutation({pendingMutation, inFlightMutation}) {
    return pendingMutation ?? inFlightMutation;
}

/** Returns the content with unsynced edits applied, or null for a deleted record. */
export function getContent(recordState) {
    return (getLatestMutation(recordState) ?? recordState.serverRecord)?.content ?? null;
}

export function getBaseRevision(recordState) {
    return getLatestMutation(recordState)?.baseRevision ?? recordState.serverRecord?.contentRevision ?? 0;
}

/**
 * Stores an edit as the pending mutation. `baseRecord` is the record that a form loaded. Its revision applies only if
 * the content has changed since, because the response to this device's own write also advances the revision.
 */
export function applyEdit(recordState, {content, updatedAt, baseRecord}) {
    const currentContent = getContent(recordState);
    if (isEqual(content, currentContent)) {
        return clearRejection(recordState);
    }
    if (content === null && !recordState.serverRecord && !recordState.inFlightMutation) {
        return EMPTY_RECORD_STATE;
    }
    const isBaseStale = baseRecord && !isEqual(baseRecord.content, currentContent);
    // An unedited form has the later timestamp, so it would win the conflict and revert the other device's edit.
    if (isBaseStale && currentContent !== null && isEqual(content, baseRecord.content)) {
        return recordState;
    }
    const baseRevision = isBaseStale ? baseRecord.baseRevision : getBaseRevision(recordState);
    return {...recordState, pendingMutation: {content, baseRevision, updatedAt}};
}

/** Moves the pending mutation in flight, unless another one is in flight or the server has rejected it. */
export function startMutation(recordState, mutationId) {
    if (!canStartMutation(recordState)) {
        return recordState;
    }
    return {...recordState, inFlightMutation: {...recordState.pendingMutation, mutationId}, pendingMutation: null};
}

export function canStartMutation({inFlightMutation, pendingMutation}) {
    return inFlightMutation === null && pendingMutation !== null && !pendingMutation.rejection;
}

/** Ends the retries of the in-flight mutation and keeps its content. A later edit supersedes it and gets its own attempt. */
export function rejectMutation(recordState, rejection) {
    const {mutationId, ...mutation} = recordState.inFlightMutation;
    return {...recordState, inFlightMutation: null, pendingMutation: recordState.pendingMutation ?? {...mutation, rejection}};
}

export function clearRejection(recordState) {
    if (!recordState.pendingMutation?.rejection) {
        return recordState;
    }
    const {rejection, ...pendingMutation} = recordState.pendingMutation;
    return {...recordState, pendingMutation};
}

export function discardPendingMutation(recordState) {
    return {...recordState, pendingMutation: null};
}

/** For an owned item's pending mutation that was made without the server's record: rebases a higher quantity, so that it wins, and discards any other. */
export function keepHigherQuantity(recordState) {
    const {pendingMutation, serverRecord} = recordState;
    if (pendingMutation?.baseRevision !== 0) {
        return recordState;
    }
    return pendingMutation.content.quantity > serverRecord.content.quantity
        ? {...recordState, pendingMutation: {...pendingMutation, baseRevision: serverRecord.contentRevision}}
        : discardPendingMutation(recordState);
}

/** Keeps the higher revision. Equal content keeps its object identity, so that memoized selectors do not recompute. */
export function mergeServerRecord(recordState, serverRecord) {
    if (recordState.serverRecord && recordState.serverRecord.revision >= serverRecord.revision) {
        return recordState;
    }
    const currentContent = getContent(recordState);
    const content = isEqual(serverRecord.content, currentContent) ? currentContent : serverRecord.content;
    return {...recordState, serverRecord: {...serverRecord, content}};
}
