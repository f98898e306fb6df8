import {beforeEach, describe, expect, it} from 'vitest';
import {loadSampleCatalog} from '../../dev/sampleGame/loadSampleCatalog.js';
import {findCatalogProblems} from '../../src/catalog/check/findCatalogProblems.js';
import {exportCatalog} from '../../src/catalog/file/exportCatalog.js';
import {readGuideSql} from '../support/readGuideSql.js';
import {setUpCatalogDatabase} from './support/catalogDatabase.js';
import {connectAsEditor} from './support/editorRole.js';

const sqlByHeading = await readGuideSql('editing.md');

const EXPECTED_CHANGES_BY_HEADING = {
    'Add a card': {cards: [{id: 'tactic-crosswind'}], boxSets: [{cardIds: expect.arrayContaining(['tactic-crosswind'])}]},
    'Add a character': {characters: [{id: 'updraft'}], cards: [{id: 'stat-updraft'}]},
    'Publish errata': {cards: [{stats: {sides: [{stamina: 7}, {side: 'injured'}]}}], errata: [{cardId: 'stat-stormcaller'}]},
    'Set export codes': {cards: [{exportCode: '00990101'}, {exportCode: '00990201'}]},
    'Retire a card': {deletedRows: expect.arrayContaining([expect.objectContaining({id: 'tactic-air-cover'})])},
    'Edit a rule': {rulesDocs: [{bodyMarkdown: expect.stringContaining('## Point blank')}], glossaryTerms: [{term: 'Point Blank'}]},
    'Change a format': {rosterFormats: [{maxRestrictedCount: 1, bannedCardIds: expect.arrayContaining(['tactic-air-cover'])}]},
};

const catalog = setUpCatalogDatabase(loadSampleCatalog());

describe('the SQL in docs/editing.md', () => {
    let editor;

    beforeEach(async () => {
        editor = await connectAsEditor(catalog);
    });

    it.each(Object.entries(EXPECTED_CHANGES_BY_HEADING))('"%s" publishes one version that has no problems', async (heading, expectedChanges) => {
        await editor.query(sqlByHeading.get(heading));

        expect(await catalog.findChanges()).toMatchObject({version: 2, ...expectedChanges});
        expect(findCatalogProblems(await exportCatalog(editor.database))).toEqual([]);
    });

    it('"Restore a deleted card" brings back the same row', async () => {
        const {cards: expectedCards} = await exportCatalog(editor.database);
        await editor.query(sqlByHeading.get('Retire a card'));

        await editor.query(sqlByHeading.get('Restore a deleted card'));

        expect((await exportCatalog(editor.database)).cards).toEqual(expectedCards);
    });

    it('"Give an editor a login" creates a login that may write cards', async () => {
        const loginName = `${editor.roleName}_login`;
        const sql = sqlByHeading.get('Give an editor a login').replace('catalog_editor', editor.roleName).replace('editor_login', loginName);
        const connection = await catalog.openConnection();

        await connection.query(`BEGIN; ${sql}`);
        const {rows} = await connection.query("SELECT has_table_privilege($1, 'cards', 'UPDATE') AS can_update", [loginName]);
        await connection.query('ROLLBACK');

        expect(rows).toEqual([{can_update: true}]);
    });

    it('has no untested section', () => {
        const testedHeadings = [...Object.keys(EXPECTED_CHANGES_BY_HEADING), 'Restore a deleted card', 'Give an editor a login'];

        expect([...sqlByHeading.keys()].toSorted()).toEqual(testedHeadings.toSorted());
    });
});
