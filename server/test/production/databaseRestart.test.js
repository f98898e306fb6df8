import {beforeEach, expect, it, onTestFinished} from 'vitest';
import {connectDatabase} from '../../src/db/connectDatabase.js';
import {runTransaction} from '../../src/db/runTransaction.js';
import {startDatabaseProxy} from '../support/databaseProxy.js';
import {buildMutation} from '../support/recordBuilders.js';
import {listRecords, sendMutation} from '../support/recordRequests.js';
import {lockTable} from '../support/tableLock.js';
import {createTestDatabase} from '../support/testDatabase.js';
import {startTestServer} from '../support/testServer.js';

let testDatabase;
let proxy;
let server;
let client;

beforeEach(async () => {
    testDatabase = await createTestDatabase();
    onTestFinished(testDatabase.drop);
    proxy = await startDatabaseProxy(testDatabase.databaseUrl);
    server = await startTestServer({databaseUrl: proxy.databaseUrl});
    onTestFinished(server.stop);
    ({client} = await server.signIn());
});

it('answers 503 on every kind of route while the database is down', async () => {
    await proxy.stopProxy();

    const responses = await Promise.all([
        ...['/health', '/catalog?since=0', '/rosters', '/rosters/public', '/r/0123456789'].map((path) => client.get(path)),
        client.post('/auth/request-code').send({email: 'first@example.com'}),
        client.post('/auth/refresh').send({refreshToken: 'token'}),
    ]);

    expect(new Set(responses.map(({status, body}) => `${status} ${body.error.code}`))).toEqual(new Set(['503 service_unavailable']));
});

it('shows a browser a page for a share link while the database is down', async () => {
    await proxy.stopProxy();

    const response = await server.guest.get('/r/0123456789').accept('html').expect(503);

    expect(response.text).toContain('<h1>Couldn’t load this roster</h1>');
});

it('saves the retry of a write whose transaction the restart interrupted', async () => {
    const mutation = buildMutation();
    const lock = await lockTable(testDatabase, 'rosters');
    const statusPromise = client
        .put('/rosters')
        .send(mutation)
        .then(({status}) => status);
    await lock.waitForBlockedQuery();
    await proxy.stopProxy();
    await lock.releaseLock();
    await proxy.restartProxy();

    await sendMutation(client, '/rosters', mutation);

    expect(await statusPromise).toBe(503);
    expect(await listRecords(client, '/rosters')).toMatchObject([{id: mutation.id}]);
});

it('frees the pool slot of a connection that fails on BEGIN', async () => {
    const {database, pool, close} = connectDatabase(proxy.databaseUrl);
    onTestFinished(close);
    pool.once('acquire', proxy.stopProxy);

    await expect(runTransaction(database, () => {})).rejects.toThrow('begin');

    expect(pool.totalCount).toBe(0);
});
