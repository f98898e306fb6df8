import {assertCanCreateDatabases} from '../../dev/databaseAdmin.js';
import {getDatabaseUrl} from '../../src/db/getDatabaseUrl.js';

/** Ends the run with one message, instead of one connection failure for each test file. */
export default async function checkDatabaseServer() {
    try {
        await assertCanCreateDatabases(getDatabaseUrl());
    } catch (error) {
        console.error(error.message);
        process.exit(1);
    }
}
