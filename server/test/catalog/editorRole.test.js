import {beforeEach, describe, expect, it} from 'vitest';
import {importCatalog} from '../../src/catalog/file/importCatalog.js';
import {buildCatalogFile, buildCompleteCatalogFile, buildTacticCard} from '../support/catalogBuilders.js';
import {setUpCatalogDatabase} from './support/catalogDatabase.js';
import {connectAsEditor} from './support/editorRole.js';

const INSUFFICIENT_PRIVILEGE_SQLSTATE = '42501';

const catalog = setUpCatalogDatabase(buildCompleteCatalogFile());

describe('the catalog_editor role', () => {
    let editor;

    beforeEach(async () => {
        editor = await connectAsEditor(catalog);
    });

    it('can import a catalog', async () => {
        await importCatalog(editor.database, buildCatalogFile({cards: [buildTacticCard({id: 'tactic-new'})]}), {shouldReplace: true});

        expect(await catalog.findChanges()).toMatchObject({version: 2, cards: [{id: 'tactic-new'}]});
    });

    it('can read the catalog tables and no other', async () => {
        const {rows} = await editor.query(`
            SELECT relname FROM pg_class
            WHERE relnamespace = 'public'::regnamespace AND relkind IN ('r', 'v', 'm') AND has_any_column_privilege(oid, 'SELECT')
            ORDER BY relname`);

        expect(rows.map(({relname}) => relname).join(' ')).toBe(
            'affiliations box_sets cards catalog_entries catalog_versions characters errata glossary_terms miniatures roster_formats rules_docs',
        );
    });

    it.each([
        'SELECT FROM users',
        'DELETE FROM catalog_entries',
        'INSERT INTO catalog_versions (version) VALUES (9)',
        'TRUNCATE miniatures',
        'ALTER TABLE cards DISABLE TRIGGER record_catalog_entry',
    ])('may not run %s', async (statement) => {
        await expect(editor.query(statement)).rejects.toMatchObject({code: INSUFFICIENT_PRIVILEGE_SQLSTATE});
    });

    it('cannot execute the trigger functions once its SQL file has run on a restored database', async () => {
        await catalog.query('GRANT EXECUTE ON ALL FUNCTIONS IN SCHEMA public TO PUBLIC');

        await catalog.query(editor.roleSql);

        expect((await editor.query("SELECT proname FROM pg_proc WHERE prosecdef AND has_function_privilege(oid, 'EXECUTE')")).rows).toEqual([]);
    });

    it('still works after its SQL file runs again', async () => {
        await catalog.query(editor.roleSql);

        expect((await editor.query("UPDATE box_sets SET name = 'Starter Set'")).rowCount).toBe(1);
    });
});
