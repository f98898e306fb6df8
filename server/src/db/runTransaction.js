import {drizzle} from 'drizzle-orm/node-postgres';

/**
 * Like `database.transaction`, which never releases its connection if BEGIN fails.
 * Each database restart under load would shrink the pool until no request could run.
 */
export async function runTransaction(database, callback) {
    const client = await database.$client.connect();
    try {
        return await drizzle(client).transaction(callback);
    } finally {
        client.release();
    }
}
