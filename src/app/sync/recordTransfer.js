import sortBy from 'lodash/sortBy';
import {applyPulledPage, applyPushResults, selectRecordTable, startMutations} from 'app/store/recordsSlice';
import {selectUser, setUser} from 'app/store/sessionSlice';
import {canStartMutation} from 'core/sync/recordState';
import {CUSTOM_CARD, OWNED_ITEM, ROSTER} from 'core/sync/recordTypes';
import {requestWithSession} from './requestWithSession';

/**
 * @typedef {object} SyncContext
 * @property {string} userId
 * @property {Function} dispatch Throws once the session that began the sync has ended.
 * @property {Function} getState
 * @property {() => Promise<void>} flushStorage
 * @property {() => string} createId
 */

const PATHS = {[ROSTER]: '/rosters', [CUSTOM_CARD]: '/custom-cards', [OWNED_ITEM]: '/owned'};

/**
 * Sends the mutations of one record type until none is left, including edits made meanwhile.
 *
 * @param {SyncContext} context
 */
export async function pushRecords(context, recordType) {
    // The server keeps the later quantity and makes no conflict copy, so such a mark would overwrite the account's.
    if (recordType === OWNED_ITEM && hasMarksBeforeFirstPull(context.getState())) {
        await pullRecords(context, OWNED_ITEM);
    }
    const mutations = startPendingMutations(context, recordType);
    if (mutations.length === 0) {
        return;
    }
    // A mutationId must be on disk before the server sees it, or a restart would resend the edit as a new one.
    await context.flushStorage();

    // The results are stored together, so that pushing n records costs two storage writes and not n.
    const results = [];
    try {
        for (const mutation of mutations) {
            results.push(await sendMutation(context, recordType, mutation));
        }
    } finally {
        context.dispatch(applyPushResults({userId: context.userId, recordType, results}));
    }
    await pushRecords(context, recordType);
}

function hasMarksBeforeFirstPull(state) {
    const {isFirstPullDone, statesById} = selectRecordTable(state, OWNED_ITEM);
    return !isFirstPullDone && Object.values(statesById).some(canStartMutation);
}

/** Returns every in-flight mutation, deletions first: they free room under the per-user limits. */
function startPendingMutations({userId, dispatch, getState, createId}, recordType) {
    const getStateEntries = () => Object.entries(selectRecordTable(getState(), recordType).statesById);

    const startableEntries = getStateEntries().filter(([, recordState]) => canStartMutation(recordState));
    if (startableEntries.length > 0) {
        dispatch(startMutations({userId, recordType, mutationIdsById: Object.fromEntries(startableEntries.map(([id]) => [id, createId()]))}));
    }

    const mutations = getStateEntries().flatMap(([id, {inFlightMutation}]) => (inFlightMutation ? [{id, ...inFlightMutation}] : []));
    return sortBy(mutations, (mutation) => mutation.content !== null);
}

async function sendMutation({dispatch}, recordType, mutation) {
    try {
        const body = {...mutation, sentAt: new Date().toISOString()};
        return {id: mutation.id, response: await dispatch(requestWithSession('PUT', PATHS[recordType], {body}))};
    } catch (error) {
        if (!isRejection(error)) {
            throw error;
        }
        return {id: mutation.id, rejection: {code: error.code, message: error.message}};
    }
}

function isRejection({status}) {
    return status >= 400 && status < 500 && status !== 401 && status !== 429;
}

/** @param {SyncContext} context */
export async function pullRecords({userId, dispatch, getState}, recordType) {
    let page;
    do {
        const {cursor, isFirstPullDone} = selectRecordTable(getState(), recordType);
        page = await dispatch(requestWithSession('GET', PATHS[recordType], {params: {query: {since: cursor}}}));
        // Applying an empty page would copy the table and re-render every list of its records.
        if (page.records.length > 0 || !isFirstPullDone) {
            dispatch(applyPulledPage({userId, recordType, ...page}));
        }
    } while (page.hasMore);
}

/** @param {SyncContext} context */
export async function pullUser({dispatch, getState}) {
    const previousUser = selectUser(getState());
    const user = await dispatch(requestWithSession('GET', '/account'));
    // A display name that was saved during the request is newer than the response.
    if (selectUser(getState()) === previousUser) {
        dispatch(setUser(user));
    }
}
