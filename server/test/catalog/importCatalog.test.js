import {describe, expect, it} from 'vitest';
import {countRows} from '../../src/catalog/contentTables.js';
import {exportCatalog} from '../../src/catalog/file/exportCatalog.js';
import {importCatalog} from '../../src/catalog/file/importCatalog.js';
import {buildCatalogFile, buildCharacter, buildCompleteCatalogFile, buildMiniature, buildStatCard, buildTacticCard} from '../support/catalogBuilders.js';
import {setUpCatalogDatabase} from './support/catalogDatabase.js';

const catalog = setUpCatalogDatabase(buildCompleteCatalogFile());

function importTables(tables, options) {
    return importCatalog(catalog.database, buildCatalogFile(tables), options);
}

describe('exportCatalog', () => {
    it('returns the file that was imported', async () => {
        expect(await exportCatalog(catalog.database)).toEqual(buildCompleteCatalogFile());
    });
});

describe('importCatalog', () => {
    it('publishes nothing when the same file is imported again', async () => {
        const {version} = await importCatalog(catalog.database, buildCompleteCatalogFile(), {shouldReplace: true});

        expect(version).toBe(1);
    });

    it('publishes only the rows that differ, as one version', async () => {
        await importCatalog(
            catalog.database,
            buildCompleteCatalogFile({miniatures: [buildMiniature({name: 'Resculpt'}), buildMiniature({id: 'miniature-new'})]}),
        );

        const changes = await catalog.findChanges();
        expect(changes).toMatchObject({version: 2, miniatures: [{id: 'miniature-new'}, {name: 'Resculpt'}]});
        expect(countRows(changes)).toBe(2);
    });

    it('keeps the rows and tables that the file omits', async () => {
        await importCatalog(catalog.database, {schemaVersion: 1, cards: []});

        expect(await exportCatalog(catalog.database)).toEqual(buildCompleteCatalogFile());
    });

    it('keeps the stored value of a field that a row omits', async () => {
        await importTables({affiliations: [{id: 'skywatch', name: 'Sky Watch'}]});

        expect((await catalog.findChanges()).affiliations).toMatchObject([{name: 'Sky Watch', color: '#2563d9', leaderIds: ['stormcaller']}]);
    });

    it('clears a field that is null', async () => {
        await importTables({affiliations: [{id: 'skywatch', name: 'Skywatch', color: null, leaderIds: null}]});

        expect((await catalog.findChanges()).affiliations).toMatchObject([{color: null, leaderIds: []}]);
    });

    it('reports the differences of a dry run and writes none', async () => {
        const {diffsByTable} = await importTables({cards: [buildTacticCard({id: 'tactic-new'})]}, {isDryRun: true, shouldReplace: true});

        expect(diffsByTable).toMatchObject({cards: {added: [{id: 'tactic-new'}]}, characters: {removed: [{id: 'stormcaller'}]}});
        expect((await catalog.service.getVersion()).version).toBe(1);
    });

    it('changes nothing when one row has an error', async () => {
        const tables = {cards: [buildTacticCard({id: 'tactic-new'})], miniatures: [buildMiniature({characterIds: ['missing']})]};

        await expect(importTables(tables)).rejects.toMatchObject({problems: [{table: 'miniatures', id: 'miniature-stormcaller', field: 'characterIds'}]});
        expect((await catalog.service.getVersion()).version).toBe(1);
    });

    it('imports a row that has only a warning, and returns the warning', async () => {
        const result = await importTables({cards: [buildTacticCard({text: 'Spend 1 {pwer}.'})]});

        expect(result).toMatchObject({version: 2, warnings: [{id: 'tactic-air-cover', field: 'text'}]});
    });

    it('is not blocked by an error that the database already has', async () => {
        await catalog.query("DELETE FROM cards WHERE id = 'tactic-air-cover'");

        expect((await importTables({miniatures: [buildMiniature({name: 'Resculpt'})]})).version).toBe(3);
    });

    it('rejects an export code that a stored card has', async () => {
        await expect(importTables({cards: [buildTacticCard({exportCode: '90010101'})]})).rejects.toMatchObject({
            problems: [{id: 'tactic-air-cover', field: 'exportCode'}],
        });
    });

    it('publishes once when two imports of one file run at the same time', async () => {
        const tables = {cards: [buildTacticCard({id: 'tactic-new'})]};

        const results = await Promise.all([importTables(tables), importTables(tables)]);

        expect(results.flatMap(({diffsByTable}) => diffsByTable.cards.added)).toHaveLength(1);
    });

    it('imports more values than one statement can take', async () => {
        await importTables({cards: Array.from({length: 7000}, (_value, index) => buildTacticCard({id: `tactic-${index}`}))});

        expect((await catalog.findChanges()).cards).toHaveLength(7000);
    });
});

describe('importCatalog with shouldReplace', () => {
    it('removes the rows and clears the fields that the file omits', async () => {
        await importTables({affiliations: [{id: 'skywatch', name: 'Skywatch'}]}, {shouldReplace: true});

        expect(await exportCatalog(catalog.database)).toEqual(
            buildCatalogFile({affiliations: [{id: 'skywatch', name: 'Skywatch', leaderIds: [], color: null}]}),
        );
    });

    it('keeps a card that moves from a removed character to a new one', async () => {
        const tables = {
            characters: [buildCharacter({id: 'updraft', cardIds: ['stat-stormcaller']})],
            cards: [buildStatCard({id: 'stat-stormcaller', characterId: 'updraft'})],
        };

        await importTables(tables, {shouldReplace: true});

        expect(await exportCatalog(catalog.database)).toEqual(buildCatalogFile(tables));
    });

    it('moves an export code from a removed card to a new one', async () => {
        await importTables({cards: [buildTacticCard({id: 'tactic-new', exportCode: '90010101'})]}, {shouldReplace: true});

        expect((await catalog.findChanges()).cards).toMatchObject([{id: 'tactic-new', exportCode: '90010101'}]);
    });

    it('rejects a reference to a row that it would remove', async () => {
        await expect(importTables({miniatures: [buildMiniature()]}, {shouldReplace: true})).rejects.toMatchObject({problems: [{field: 'characterIds'}]});
    });

    it('rejects a file that omits a table', async () => {
        await expect(importTables({errata: undefined}, {shouldReplace: true})).rejects.toThrow('missing: errata');
    });
});
