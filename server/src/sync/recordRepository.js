import {and, eq, gt, sql} from 'drizzle-orm';
import {users} from '../account/schema.js';
import {createUnauthorizedError} from '../ApiError.js';
import {runTransaction} from '../db/runTransaction.js';
import {createListingStore} from '../sharing/listingStore.js';
import {createModerationStore} from '../sharing/moderationStore.js';
import {createOwnerStore} from './ownerStore.js';
import {RECORD_TABLES} from './recordTables.js';

function prepareChangesQuery(database, recordType) {
    const {table, recordColumns} = RECORD_TABLES[recordType];
    return database
        .select(recordColumns)
        .from(table)
        .where(and(eq(table.ownerId, sql.placeholder('ownerId')), gt(table.revision, sql.placeholder('sinceRevision'))))
        .orderBy(table.revision)
        .limit(sql.placeholder('limit'))
        .prepare(`list_changes_${recordType}`);
}

export function createRecordRepository(database) {
    const changesQueries = new Map(Object.keys(RECORD_TABLES).map((recordType) => [recordType, prepareChangesQuery(database, recordType)]));

    return {
        listChanges: ({ownerId, recordType, sinceRevision, limit}) => changesQueries.get(recordType).execute({ownerId, sinceRevision, limit}),

        /**
         * Calls `callback(store)` in a transaction that holds the user's row lock. A user's writes therefore commit in revision order,
         * and a cursor never skips one. `callback` must query through `store` only: waiting for a second connection can deadlock the pool.
         */
        runOwnerTransaction(ownerId, callback) {
            return runTransaction(database, async (transaction) => {
                const [owner] = await transaction.select({id: users.id}).from(users).where(eq(users.id, ownerId)).for('no key update');
                if (!owner) {
                    throw createUnauthorizedError('user is deleted');
                }
                return callback({
                    ...createOwnerStore(transaction, ownerId),
                    ...createListingStore(transaction, ownerId),
                    ...createModerationStore(transaction, ownerId),
                });
            });
        },
    };
}
