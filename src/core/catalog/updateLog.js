import {applyCatalogUpdate} from './snapshot';

/**
 * The `GET /catalog` responses received since the stored snapshot, so that a small update is stored without rewriting it.
 * The two are written separately, so a log is ignored unless `baseVersionToken` is the snapshot's.
 *
 * @typedef {{baseVersionToken: ?string, updates: object[]}} UpdateLog
 */

export const EMPTY_UPDATE_LOG = {baseVersionToken: null, updates: []};

/** These bound the time that start-up spends on the replay. */
export const MAX_LOGGED_UPDATE_COUNT = 20;
export const MAX_LOG_JSON_LENGTH = 100000;

function listApplicableUpdates(baseSnapshot, {baseVersionToken, updates}) {
    return baseVersionToken === baseSnapshot?.versionToken ? updates : [];
}

/** Returns the current snapshot. */
export function replayUpdateLog(baseSnapshot, updateLog) {
    return listApplicableUpdates(baseSnapshot, updateLog).reduce(applyCatalogUpdate, baseSnapshot);
}

/** Returns the log with `update` appended, or null when the snapshot must be rewritten instead. */
export function appendToUpdateLog(baseSnapshot, updateLog, update) {
    const updates = [...listApplicableUpdates(baseSnapshot, updateLog), update];
    const canAppend = !update.isReplacement && updates.length <= MAX_LOGGED_UPDATE_COUNT && JSON.stringify(updates).length <= MAX_LOG_JSON_LENGTH;
    return canAppend ? {baseVersionToken: baseSnapshot.versionToken, updates} : null;
}
