import {isDeepStrictEqual} from 'node:util';
import {RECORD_TYPES} from './recordTypes.js';
import {createRecordWriter} from './recordWriter.js';

/** Converts the device's edit time to the server's clock. Both inputs come from the device's clock, so its skew cancels. */
function getEditTime({updatedAt, sentAt}, currentTime) {
    const ageMs = Date.parse(sentAt) - Date.parse(updatedAt);
    return ageMs > 0 ? new Date(Math.max(0, currentTime.getTime() - ageMs)) : currentTime;
}

function createResult(savedRecord, conflictCopy) {
    return {savedId: savedRecord.id, savedRevision: savedRecord.contentRevision, conflictCopyId: conflictCopy?.id ?? null};
}

/** Resolves a mutation whose base is outdated. A deletion wins, or else the later edit; the losing edit becomes the conflict copy. */
async function resolveConflict(writer, stored, incoming) {
    const isIncomingWinner = stored.content !== null && (incoming.content === null || incoming.updatedAt > stored.updatedAt);
    if (!isIncomingWinner) {
        const conflictCopy = await writer.createConflictCopy(incoming);
        return createResult(conflictCopy, conflictCopy);
    }
    const record = await writer.updateRecord(stored, incoming);
    return createResult(record, await writer.createConflictCopy(stored));
}

/**
 * Writes a new mutation to the owner's `store`.
 *
 * @returns {Promise<{savedId: string, savedRevision: number, conflictCopyId: ?string}>} The id and base revision for the device's next edit.
 */
export async function resolveMutation(store, recordType, mutation, currentTime) {
    const writer = createRecordWriter(store, recordType, currentTime);
    const incoming = {content: mutation.content, updatedAt: getEditTime(mutation, currentTime)};
    const [stored] = await store.findRecords(recordType, [mutation.id]);

    if (!stored) {
        return createResult(await writer.createRecord(mutation.id, incoming));
    }
    if (isDeepStrictEqual(stored.content, incoming.content)) {
        return createResult(stored);
    }
    if (stored.content !== null && stored.contentRevision === mutation.baseRevision) {
        return createResult(await writer.updateRecord(stored, incoming));
    }
    if (RECORD_TYPES[recordType].hasConflictCopies) {
        return resolveConflict(writer, stored, incoming);
    }
    if (incoming.updatedAt > stored.updatedAt) {
        return createResult(await writer.updateRecord(stored, incoming));
    }
    // The base stays outdated, so that an edit queued behind this one is also compared by time.
    return {savedId: mutation.id, savedRevision: mutation.baseRevision, conflictCopyId: null};
}
