import {randomUUID} from 'node:crypto';
import {afterAll, beforeAll, describe, expect, it} from 'vitest';
import {countRows} from '../../src/catalog/contentTables.js';
import {importCatalog} from '../../src/catalog/file/importCatalog.js';
import {buildCatalogFile, buildCompleteCatalogFile} from '../support/catalogBuilders.js';
import {startTestServer, STORAGE_KINDS} from '../support/testServer.js';
import {setUpCatalogDatabase} from './support/catalogDatabase.js';

const catalog = setUpCatalogDatabase(buildCompleteCatalogFile());
let server;

function setUpServer(storageKind) {
    beforeAll(async () => {
        server = await startTestServer({catalogFile: buildCompleteCatalogFile(), databaseUrl: storageKind === 'PostgreSQL' ? catalog.databaseUrl : undefined});
    });
    afterAll(() => server.stop());
}

async function fetchVersion() {
    return (await server.guest.get('/catalog/version').expect(200)).body;
}

async function fetchCatalog(query = {}) {
    return (await server.guest.get('/catalog').query(query).expect(200)).body;
}

describe.each(STORAGE_KINDS)('GET /catalog on %s', (storageKind) => {
    setUpServer(storageKind);

    it('returns every row with the version of GET /catalog/version', async () => {
        const {schemaVersion, ...expectedTables} = buildCompleteCatalogFile();

        expect(await fetchCatalog({since: 0})).toMatchObject({...(await fetchVersion()), ...expectedTables, isReplacement: true, deletedRows: []});
    });

    it('returns no rows to a client that is up to date', async () => {
        const {version, versionToken} = await fetchVersion();

        const changes = await fetchCatalog({since: version, versionToken});

        expect(changes).toMatchObject({version, isReplacement: false});
        expect(countRows(changes)).toBe(0);
    });

    it.each([
        ['no version', {}],
        ['an unknown version', {since: 99}],
        ['the token of another database', {since: 1, versionToken: randomUUID()}],
    ])('returns a replacement for %s', async (_description, query) => {
        expect(await fetchCatalog(query)).toMatchObject({isReplacement: true, characters: [{id: 'stormcaller'}]});
    });
});

describe('GET /catalog', () => {
    setUpServer('PostgreSQL');

    it.each(['since=-1', 'since=1.5', 'since=first', 'since=2147483648', `since=1&versionToken=urn:uuid:${randomUUID()}`])('rejects %s', async (query) => {
        expect(await server.guest.get(`/catalog?${query}`)).toMatchObject({status: 400, body: {error: {code: 'invalid_request'}}});
    });

    it.each([
        ['gzip, deflate, br', 'br'],
        ['gzip', 'gzip'],
        ['identity', undefined],
    ])('encodes the full catalog for Accept-Encoding: %s', async (acceptedEncodings, expectedEncoding) => {
        const {headers, body} = await server.guest.get('/catalog').set('Accept-Encoding', acceptedEncodings);

        expect(headers['content-encoding']).toBe(expectedEncoding);
        expect(body.cards).toHaveLength(3);
    });

    it('answers 304 to a request that has the ETag of the full catalog', async () => {
        const {headers} = await server.guest.get('/catalog');

        expect((await server.guest.get('/catalog').set('If-None-Match', headers.etag)).status).toBe(304);
    });

    it('replaces the cached catalog after an edit, and lists deleted rows in it', async () => {
        await fetchCatalog();
        await catalog.query("DELETE FROM cards WHERE id = 'tactic-air-cover'");

        expect((await fetchCatalog()).deletedRows).toMatchObject([{table: 'cards', row: {name: 'Air Cover'}}]);
    });

    // The OpenAPI validator checks an incremental response, but skips the full one because it is a Buffer.
    it('has the same rows in the full response as in an incremental one', async () => {
        await importCatalog(catalog.database, buildCatalogFile(), {shouldReplace: true});
        await importCatalog(catalog.database, buildCompleteCatalogFile());

        expect(await fetchCatalog()).toEqual({...(await fetchCatalog({since: 2})), isReplacement: true});
    });

    it('serves a card with malformed stats', async () => {
        await catalog.query(`UPDATE cards SET stats = '{"sides": "none"}' WHERE kind = 'stat'`);

        expect((await fetchCatalog({since: 1})).cards).toMatchObject([{stats: {sides: 'none'}}]);
    });

    it('returns a replacement when a restored backup has reused the version number', async () => {
        await catalog.query("UPDATE box_sets SET name = 'Lost edit'");
        const {version, versionToken} = await fetchVersion();
        await catalog.query('DELETE FROM catalog_versions WHERE version = $1', [version]);
        await catalog.query("UPDATE box_sets SET name = 'Edit after the restore'");

        expect(await fetchCatalog({since: version, versionToken})).toMatchObject({version, isReplacement: true, boxSets: [{name: 'Edit after the restore'}]});
    });
});
