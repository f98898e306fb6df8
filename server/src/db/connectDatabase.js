import {drizzle} from 'drizzle-orm/node-postgres';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;

/**
 * Opens a connection pool. A broken connection is replaced by the next query that needs one.
 * Both ends enforce the optional `timeoutMs`, because a host that fails does not close its connections.
 */
export function connectDatabase(databaseUrl, {logger, poolSize, timeoutMs} = {}) {
    const pool = new pg.Pool({
        connectionString: databaseUrl,
        connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
        max: poolSize,
        query_timeout: timeoutMs,
        statement_timeout: timeoutMs,
        idle_in_transaction_session_timeout: timeoutMs,
    });

    // An `error` event without a listener ends the process. The pool emits an idle client's error a second time.
    pool.on('connect', (client) => client.on('error', (error) => logger?.warn({error}, 'database connection lost')));
    pool.on('error', () => {});

    return {database: drizzle(pool), pool, close: () => pool.end()};
}
