import {and, eq, inArray, isNull, sql} from 'drizzle-orm';
import {users} from '../account/schema.js';
import {RECORD_TABLES} from './recordTables.js';
import {mutationResults} from './schema.js';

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
        },
    };
}
