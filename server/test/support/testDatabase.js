import {randomBytes} from 'node:crypto';
import {createDatabase, dropDatabase, replaceDatabaseName} from '../../dev/databaseAdmin.js';
import {connectDatabase} from '../../src/db/connectDatabase.js';
import {getDatabaseUrl} from '../../src/db/getDatabaseUrl.js';
import {migrateDatabase} from '../../src/db/migrateDatabase.js';

export function generateTestDatabaseUrl() {
    return replaceDatabaseName(getDatabaseUrl(), `rollcall_test_${randomBytes(6).toString('hex')}`);
}

/** Creates an empty, migrated database with a random name. `query(text, values)` resolves with a `pg` result. */
export async function createTestDatabase() {
    const databaseUrl = generateTestDatabaseUrl();
    await createDatabase(databaseUrl);
    const {database, pool, close} = connectDatabase(databaseUrl);
    await migrateDatabase(database);

    return {
        databaseUrl,
        database,
        query: (text, values) => pool.query(text, values),
        async drop() {
            await close();
            await dropDatabase(databaseUrl);
        },
    };
}
