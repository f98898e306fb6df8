import {expect, it, onTestFinished} from 'vitest';
import {dropDatabase} from '../../dev/databaseAdmin.js';
import {startDevServer} from '../../dev/startDevServer.js';
import {importCatalog} from '../../src/catalog/file/importCatalog.js';
import {buildCompleteCatalogFile} from '../support/catalogBuilders.js';
import {startDatabaseProxy} from '../support/databaseProxy.js';
import {startNodeProcess} from '../support/nodeProcess.js';
import {createTestDatabase, generateTestDatabaseUrl} from '../support/testDatabase.js';

async function fetchCatalog(url) {
    return (await fetch(`${url}/catalog?since=0`)).json();
}

it('creates a missing database and loads the sample game', async () => {
    const databaseUrl = generateTestDatabaseUrl();
    onTestFinished(() => dropDatabase(databaseUrl));

    const [url] = await startNodeProcess('dev/index.js', {DATABASE_URL: databaseUrl, PORT: '0'}).waitForOutput(/http:\S+/);

    expect((await fetchCatalog(url)).characters).toContainEqual(expect.objectContaining({id: 'stormcaller'}));
});

it('keeps a catalog that the database already has', async () => {
    const {databaseUrl, database, drop} = await createTestDatabase();
    onTestFinished(drop);
    await importCatalog(database, buildCompleteCatalogFile());

    const server = await startDevServer({databaseUrl});
    onTestFinished(server.stop);

    expect((await fetchCatalog(server.url)).characters).toHaveLength(1);
});

it('stops with the cause and the fix when the database is unreachable', async () => {
    const proxy = await startDatabaseProxy(generateTestDatabaseUrl());
    await proxy.stopProxy();

    const result = await startNodeProcess('dev/index.js', {DATABASE_URL: proxy.databaseUrl}).waitForExit();

    expect(result).toEqual({exitCode: 1, output: expect.stringMatching(/^Cannot use PostgreSQL at .*ECONNREFUSED.*\nStart PostgreSQL, and set DATABASE_URL/)});
});
