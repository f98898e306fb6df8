import {ApiError} from '../ApiError.js';
import {updateListingsAfterWrite} from '../sharing/updateListings.js';
import {getLiveRoster} from './getLiveRoster.js';
import {OWNED_ITEM, ROSTER} from './recordTypes.js';
import {createRecordWriter} from './recordWriter.js';
import {resolveMutation} from './resolveMutation.js';

const PAGE_SIZE = 200;

function assertOwnedItemId({id, content}) {
    const expectedId = `${content.itemType}:${content.itemId}`;
    if (id !== expectedId) {
        throw new ApiError(400, 'invalid_request', `id must be "${expectedId}", received "${id}"`);
    }
}

/** Adds the current rows to a mutation's result. */
async function loadResponse(store, recordType, {mutationId, id}, {savedId, savedRevision, conflictCopyId}) {
    const records = await store.findRecords(recordType, conflictCopyId ? [id, conflictCopyId] : [id]);
    const recordsById = new Map(records.map((record) => [record.id, record]));
    if (!recordsById.has(id) || !recordsById.has(savedId)) {
        throw new ApiError(409, 'mutation_id_reused', `mutationId ${mutationId} belongs to a record other than ${id}`);
    }
    return {savedId, savedRevision, record: recordsById.get(id), conflictCopy: recordsById.get(conflictCopyId) ?? null};
}

/** A deleted roster stays as a tombstone, so no foreign key removes the rows that refer to it. */
async function deleteListingAndReports(store, rosterId) {
    await store.deleteListing(rosterId);
    await store.deleteReports(rosterId);
}

export function createSyncService({recordRepository, catalogService, clock}) {
    return {
        async listChanges(ownerId, recordType, sinceRevision = 0) {
            const changes = await recordRepository.listChanges({ownerId, recordType, sinceRevision, limit: PAGE_SIZE + 1});
            const records = changes.slice(0, PAGE_SIZE);
            return {records, cursor: records.at(-1)?.revision ?? sinceRevision, hasMore: changes.length > PAGE_SIZE};
        },

        async applyMutation(ownerId, recordType, mutation) {
            if (recordType === OWNED_ITEM) {
                assertOwnedItemId(mutation);
            }
            const catalog = await catalogService.getCatalogIndex();

            return recordRepository.runOwnerTransaction(ownerId, async (store) => {
                const previousResult = await store.findMutationResult(mutation.mutationId);
                if (previousResult) {
                    return loadResponse(store, recordType, mutation, previousResult);
                }
                const currentTime = clock.getCurrentTime();
                const result = await resolveMutation(store, recordType, mutation, currentTime);
                await store.saveMutationResult({...result, mutationId: mutation.mutationId, createdAt: currentTime});
                const response = await loadResponse(store, recordType, mutation, result);
                if (recordType === ROSTER && response.record.content === null) {
                    await deleteListingAndReports(store, mutation.id);
                } else {
                    await updateListingsAfterWrite(store, recordType, response.record, catalog);
                }
                return response;
            });
        },

        /** Deletes the current revision of a roster and resolves with its tombstone. */
        deleteRoster(ownerId, rosterId) {
            return recordRepository.runOwnerTransaction(ownerId, async (store) => {
                const roster = await getLiveRoster(store, rosterId);
                const currentTime = clock.getCurrentTime();
                const tombstone = await createRecordWriter(store, ROSTER, currentTime).updateRecord(roster, {content: null, updatedAt: currentTime});
                await deleteListingAndReports(store, rosterId);
                return tombstone;
            });
        },
    };
}
