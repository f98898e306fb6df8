import {sql} from 'drizzle-orm';
import {beforeAll, beforeEach, expect, it, onTestFinished} from 'vitest';
import {connectDatabase} from '../../src/db/connectDatabase.js';
import {isDatabaseUnavailableError} from '../../src/db/databaseErrors.js';
import {runTransaction} from '../../src/db/runTransaction.js';
import {startDatabaseProxy} from '../support/databaseProxy.js';
import {createTestDatabase} from '../support/testDatabase.js';

const TIMEOUT_MS = 1000;

let testDatabase;
let proxy;
let connection;

beforeAll(async () => {
    testDatabase = await createTestDatabase();
    return testDatabase.drop;
});

beforeEach(async () => {
    proxy = await startDatabaseProxy(testDatabase.databaseUrl);
    connection = connectDatabase(proxy.databaseUrl, {timeoutMs: TIMEOUT_MS});
    onTestFinished(connection.close);
});

function runSuspendedTransaction() {
    return runTransaction(connection.database, async (transaction) => {
        await transaction.execute(sql`lock table users`);
        proxy.suspendConnections();
    });
}

it('treats a query that gets no answer as an unavailable database', async () => {
    await connection.pool.query('select 1');

    proxy.suspendConnections();

    await expect(connection.pool.query('select 1')).rejects.toSatisfy(isDatabaseUnavailableError);
});

it('discards the connection of a transaction that gets no answer', async () => {
    await expect(runSuspendedTransaction()).rejects.toThrow();

    expect(connection.pool.totalCount).toBe(0);
});

it('releases the locks of a transaction whose client is unreachable', async () => {
    await expect(runSuspendedTransaction()).rejects.toThrow();

    await expect(testDatabase.query('select from users')).resolves.toMatchObject({rowCount: 0});
});
