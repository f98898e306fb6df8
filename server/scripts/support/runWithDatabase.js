import pg from 'pg';
import {CatalogError} from '../../src/catalog/CatalogError.js';
import {connectDatabase} from '../../src/db/connectDatabase.js';
import {isDatabaseUnavailableError} from '../../src/db/databaseErrors.js';
import {getDatabaseUrl} from '../../src/db/getDatabaseUrl.js';

const MISSING_SCHEMA_SQLSTATES = ['42P01', '42883']; // undefined_table, undefined_function

function describeDatabaseError({code, message}, databaseUrl) {
    const {host, pathname} = new URL(databaseUrl);
    if (MISSING_SCHEMA_SQLSTATES.includes(code)) {
        return `the database at ${host}${pathname} has no catalog tables. Run "npm run db:migrate" in the server directory first.`;
    }
    return `cannot use the database at ${host}${pathname} (set by DATABASE_URL): ${message || code}`;
}

/** Calls `run(database)` on the database at DATABASE_URL and closes the connection afterwards. */
export async function runWithDatabase(run) {
    const databaseUrl = getDatabaseUrl();
    const {database, close} = connectDatabase(databaseUrl);
    try {
        return await run(database);
    } catch (error) {
        // Drizzle wraps the driver's error in one whose message holds the whole statement and its parameters.
        const driverError = error.cause ?? error;
        const isDatabaseError = driverError instanceof pg.DatabaseError || isDatabaseUnavailableError(error);
        throw isDatabaseError ? new CatalogError(describeDatabaseError(driverError, databaseUrl)) : error;
    } finally {
        await close();
    }
}
