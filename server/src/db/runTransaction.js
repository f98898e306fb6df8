import {drizzle} from 'drizzle-orm/node-postgres';
import {isDatabaseUnavailableError} from './databaseErrors.js';

/**
 * Like `database.transaction`, which never releases its connection if BEGIN fails.
 * Each database restart under load would shrink the pool until no request could run.
 */
export async function runTransaction(database, callback) {
    const client = await database.$client.connect();
    let isConnectionBroken = false;
    try {
        return await drizzle(client).transaction(callback);
    } catch (error) {
        // After a ROLLBACK that timed out, the transaction can still be open, so the pool must not reuse the connection.
        isConnectionBroken = isDatabaseUnavailableError(error);
        throw error;
    } finally {
        client.release(isConnectionBroken);
    }
}
