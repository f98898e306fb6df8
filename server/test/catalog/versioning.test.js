import {describe, expect, it} from 'vitest';
import {CONTENT_TABLES, countRows} from '../../src/catalog/contentTables.js';
import {buildCompleteCatalogFile} from '../support/catalogBuilders.js';
import {setUpCatalogDatabase} from './support/catalogDatabase.js';

const catalog = setUpCatalogDatabase(buildCompleteCatalogFile());

const RENAME_TACTIC_SQL = "UPDATE cards SET name = 'Top Cover' WHERE id = 'tactic-air-cover'";
const RENAME_BOX_SQL = "UPDATE box_sets SET name = 'Starter Set'";

describe('a commit', () => {
    it('publishes only the changed row', async () => {
        await catalog.query(RENAME_TACTIC_SQL);

        const changes = await catalog.findChanges();
        expect(changes).toMatchObject({version: 2, isReplacement: false, cards: [{id: 'tactic-air-cover', name: 'Top Cover'}], deletedRows: []});
        expect(countRows(changes)).toBe(1);
    });

    it('publishes all of its statements as one version', async () => {
        await catalog.query(`BEGIN; ${RENAME_TACTIC_SQL}; ${RENAME_BOX_SQL}; COMMIT`);

        expect(await catalog.findChanges()).toMatchObject({version: 2, cards: [{name: 'Top Cover'}], boxSets: [{name: 'Starter Set'}]});
    });

    it('gets a new version when its connection has published before', async () => {
        const connection = await catalog.openConnection();
        await connection.query(RENAME_TACTIC_SQL);
        await connection.query(RENAME_BOX_SQL);

        expect(await catalog.findChanges(2)).toMatchObject({version: 3, cards: [], boxSets: [{name: 'Starter Set'}]});
    });

    it('publishes what follows a rollback to a savepoint', async () => {
        await catalog.query(`BEGIN; SAVEPOINT first; ${RENAME_TACTIC_SQL}; ROLLBACK TO first; ${RENAME_BOX_SQL}; COMMIT`);

        expect(await catalog.findChanges()).toMatchObject({version: 2, cards: [], boxSets: [{name: 'Starter Set'}]});
    });

    it.each([
        ['writes the same values', 'UPDATE cards SET name = name'],
        ['matches no row', "DELETE FROM cards WHERE id = 'missing'"],
        ['sets only updated_at', "UPDATE cards SET updated_at = '2099-01-01'"],
        ['is rolled back', `BEGIN; ${RENAME_TACTIC_SQL}; ROLLBACK`],
    ])('publishes nothing when it %s', async (_description, statement) => {
        await catalog.query(statement);

        expect(await catalog.findChanges()).toMatchObject({version: 1, cards: []});
    });
});

describe('deleted rows', () => {
    it.each(Object.keys(CONTENT_TABLES))('are published for %s', async (table) => {
        await catalog.database.delete(CONTENT_TABLES[table]);

        expect((await catalog.findChanges()).deletedRows).toContainEqual(expect.objectContaining({table}));
    });

    it('include the old id of a renamed row, with its last values', async () => {
        await catalog.query("UPDATE cards SET id = 'tactic-top-cover', name = 'Top Cover' WHERE id = 'tactic-air-cover'");

        expect(await catalog.findChanges()).toMatchObject({
            cards: [{id: 'tactic-top-cover'}],
            deletedRows: [{table: 'cards', id: 'tactic-air-cover', row: {id: 'tactic-air-cover', name: 'Air Cover'}}],
        });
    });

    it('include the cards and errata of a deleted character', async () => {
        await catalog.query('DELETE FROM characters');

        expect((await catalog.findChanges()).deletedRows.map(({id}) => id)).toEqual(['stat-stormcaller', 'stormcaller', 'errata-1']);
    });

    it('include every row of a truncated table', async () => {
        await catalog.query('TRUNCATE cards CASCADE');

        const {version, deletedRows} = await catalog.findChanges();
        expect(version).toBe(2);
        expect(deletedRows.map(({id}) => id)).toEqual(['crisis-ion-storm', 'stat-stormcaller', 'tactic-air-cover', 'errata-1']);
    });

    it('exclude a row that was inserted again', async () => {
        await catalog.query('DELETE FROM miniatures');
        await catalog.query("INSERT INTO miniatures (id, name) VALUES ('miniature-stormcaller', 'Resculpt')");

        expect(await catalog.findChanges()).toMatchObject({miniatures: [{name: 'Resculpt'}], deletedRows: []});
    });
});

describe('updatedAt', () => {
    it('is the time of the version that changed the row', async () => {
        await catalog.query(RENAME_TACTIC_SQL);

        const {publishedAt, cards} = await catalog.findChanges();
        expect(cards[0].updatedAt).toBe(publishedAt);
    });

    it('does not depend on the time zone of the editor', async () => {
        await catalog.query(`BEGIN; SET LOCAL TIME ZONE 'Asia/Kathmandu'; ${RENAME_TACTIC_SQL}; COMMIT`);

        const {publishedAt, cards} = await catalog.findChanges();
        expect(cards[0].updatedAt).toBe(publishedAt);
    });

    it('increases when the database clock has moved back', async () => {
        await catalog.query("UPDATE catalog_versions SET published_at = '2199-01-01T00:00:00Z' WHERE version = 1");
        await catalog.query(RENAME_TACTIC_SQL);

        expect((await catalog.findChanges()).cards[0].updatedAt).toBe('2199-01-01T00:00:00.001Z');
    });

    it('is kept when a table is reloaded with the same row', async () => {
        const {publishedAt} = await catalog.service.getVersion();
        await catalog.query("TRUNCATE miniatures; INSERT INTO miniatures VALUES ('miniature-stormcaller', 'Stormcaller', '{stormcaller}')");

        expect((await catalog.findChanges()).miniatures[0].updatedAt).toBe(publishedAt);
    });

    it.each([
        ['added', "INSERT INTO errata (id, card_id, summary) VALUES ('errata-2', 'stat-stormcaller', 'Cost lowered')"],
        ['changed', "UPDATE errata SET summary = 'Cost lowered'"],
    ])('changes on a card when its errata is %s', async (_description, statement) => {
        await catalog.query(statement);

        const changes = await catalog.findChanges();
        expect(changes).toMatchObject({cards: [{id: 'stat-stormcaller', updatedAt: changes.publishedAt}], errata: [{summary: 'Cost lowered', version: 2}]});
    });
});

describe('concurrent editors', () => {
    async function countWaitingEditors() {
        const {rowCount} = await catalog.query("SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'advisory'");
        return rowCount;
    }

    it('do not block a client that syncs during an open transaction', async () => {
        const editor = await catalog.openConnection();
        await editor.query(`BEGIN; ${RENAME_TACTIC_SQL}; TRUNCATE miniatures`);

        expect(await catalog.findChanges()).toMatchObject({version: 1, cards: [], deletedRows: []});
    });

    it('get versions in commit order', async () => {
        const firstEditor = await catalog.openConnection();
        await firstEditor.query(`BEGIN; ${RENAME_TACTIC_SQL}`);
        const secondCommit = catalog.query(RENAME_BOX_SQL);
        await expect.poll(countWaitingEditors, {timeout: 20_000}).toBe(1);

        await firstEditor.query('COMMIT');
        await secondCommit;

        expect(await catalog.findChanges(2)).toMatchObject({version: 3, cards: [], boxSets: [{name: 'Starter Set'}]});
    });

    it('cannot add a change to a published version from an older snapshot', async () => {
        const staleEditor = await catalog.openConnection();
        await staleEditor.query('BEGIN ISOLATION LEVEL REPEATABLE READ; SELECT FROM cards');
        await catalog.query(RENAME_BOX_SQL);

        await expect(staleEditor.query(RENAME_TACTIC_SQL)).rejects.toMatchObject({constraint: 'catalog_versions_pkey'});
    });

    it('all reach a client that syncs while they commit', async () => {
        const expectedIds = Array.from({length: 40}, (_value, index) => `miniature-${index}`);
        const editors = await Promise.all([1, 2, 3, 4].map(() => catalog.openConnection()));
        const commits = editors.map(async (editor, editorIndex) => {
            for (const id of expectedIds.filter((_id, index) => index % editors.length === editorIndex)) {
                await editor.query(`BEGIN; INSERT INTO miniatures (id, name) VALUES ('${id}', 'Extra'); SELECT pg_sleep(${editorIndex} / 500.0); COMMIT`);
            }
        });

        const receivedIds = [];
        for (let clientVersion = 1; clientVersion <= expectedIds.length;) {
            const changes = await catalog.findChanges(clientVersion);
            receivedIds.push(...changes.miniatures.map(({id}) => id));
            clientVersion = changes.version;
        }
        await Promise.all(commits);

        expect(receivedIds.toSorted()).toEqual(expectedIds.toSorted());
    });
});
