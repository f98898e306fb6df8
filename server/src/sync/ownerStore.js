import {and, eq, inArray, isNotNull, isNull, sql} from 'drizzle-orm';
import {users} from '../account/schema.js';
import {deleteOldestRows} from '../db/deleteOldestRows.js';
import {RECORD_TABLES} from './recordTables.js';
import {mutationResults} from './schema.js';

/** For each user and record type. A device that misses more deletions than this keeps its copy of the earliest ones. */
export const RETAINED_TOMBSTONE_COUNT = 5000;

/** For each user. A retry that arrives after more writes than this loses nothing, but can make a redundant conflict copy. */
export const RETAINED_MUTATION_RESULT_COUNT = 1000;

/** Reads and writes one user's records inside `transaction`, which holds that user's row lock. */
export function createOwnerStore(transaction, ownerId) {
    return {
        /** Revisions follow the clock, so that writes after a backup is restored still exceed every device's cursor. */
        async allocateRevision(currentTime) {
            const [{revision}] = await transaction
                .update(users)
                .set({lastRevision: sql`greatest(${users.lastRevision} + 1, ${currentTime.getTime()})`})
                .where(eq(users.id, ownerId))
                .returning({revision: users.lastRevision});
            return revision;
        },

        /** Resolves with the records and tombstones that have one of `ids`. */
        findRecords(recordType, ids) {
            const {table, recordColumns} = RECORD_TABLES[recordType];
            return transaction
                .select(recordColumns)
                .from(table)
                .where(and(eq(table.ownerId, ownerId), inArray(table.id, ids)));
        },

        countLiveRecords(recordType) {
            const {table} = RECORD_TABLES[recordType];
            return transaction.$count(table, and(eq(table.ownerId, ownerId), isNull(table.deletedAt)));
        },

        async saveRecord(recordType, record) {
            const {table} = RECORD_TABLES[recordType];
            await transaction
                .insert(table)
                .values({...record, ownerId})
                .onConflictDoUpdate({target: [table.ownerId, table.id], set: record});
            if (record.deletedAt) {
                await deleteOldestRows(transaction, table, {
                    condition: and(eq(table.ownerId, ownerId), isNotNull(table.deletedAt)),
                    orderColumn: table.revision,
                    retainedCount: RETAINED_TOMBSTONE_COUNT,
                });
            }
        },

        async findMutationResult(mutationId) {
            const [result] = await transaction
                .select()
                .from(mutationResults)
                .where(and(eq(mutationResults.ownerId, ownerId), eq(mutationResults.mutationId, mutationId)));
            return result;
        },

        async saveMutationResult(result) {
            await transaction.insert(mutationResults).values({...result, ownerId});
            await deleteOldestRows(transaction, mutationResults, {
                condition: eq(mutationResults.ownerId, ownerId),
                orderColumn: mutationResults.createdAt,
                retainedCount: RETAINED_MUTATION_RESULT_COUNT,
            });
        },
    };
}
