import pg from 'pg';

const MAINTENANCE_DATABASE_NAME = 'postgres';
const CONNECTION_TIMEOUT_MS = 10_000;
const UNKNOWN_DATABASE_SQLSTATE = '3D000';

/** Its message names the cause and the fix, so entry points print it without a stack trace. */
export class DatabaseSetupError extends Error {
    constructor(databaseUrl, cause) {
        const {host, username} = new URL(databaseUrl);
        super(
            `Cannot use PostgreSQL at ${host} as ${username ? `role "${username}"` : 'the default role'}: ${cause.message || cause.code}.\n` +
                'Start PostgreSQL, and set DATABASE_URL (in the environment or in server/.env) to a role that may create databases:\n' +
                '  DATABASE_URL=postgres://ROLE:PASSWORD@localhost:5432/rollcall_dev',
            {cause},
        );
    }
}

function getDatabaseName(databaseUrl) {
    return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl, databaseName) {
    const url = new URL(databaseUrl);
    url.pathname = `/${databaseName}`;
    return url.href;
}

async function runStatement(databaseUrl, statement) {
    const client = new pg.Client({connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS});
    try {
        await client.connect();
        return await client.query(statement);
    } catch (error) {
        throw new DatabaseSetupError(databaseUrl, error);
    } finally {
        await client.end();
    }
}

function runMaintenanceStatement(databaseUrl, statement) {
    return runStatement(replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME), statement);
}

export async function assertCanCreateDatabases(databaseUrl) {
    const {rowCount} = await runMaintenanceStatement(databaseUrl, 'select from pg_roles where rolname = current_user and (rolcreatedb or rolsuper)');
    if (rowCount === 0) {
        throw new DatabaseSetupError(databaseUrl, new Error('the role lacks the CREATEDB privilege'));
    }
}

export async function createDatabase(databaseUrl) {
    const identifier = pg.escapeIdentifier(getDatabaseName(databaseUrl));
    await runMaintenanceStatement(databaseUrl, `create database ${identifier} template template0 encoding 'UTF8'`);
}

export async function createDatabaseIfMissing(databaseUrl) {
    try {
        await runStatement(databaseUrl, 'select 1');
    } catch (error) {
        if (error.cause.code !== UNKNOWN_DATABASE_SQLSTATE) {
            throw error;
        }
        await createDatabase(databaseUrl);
    }
}

export async function dropDatabase(databaseUrl) {
    await runMaintenanceStatement(databaseUrl, `drop database ${pg.escapeIdentifier(getDatabaseName(databaseUrl))} with (force)`);
}
