import {afterAll, beforeAll, beforeEach, onTestFinished} from 'vitest';
import {createCatalogRepository} from '../../../src/catalog/catalogRepository.js';
import {createCatalogService} from '../../../src/catalog/catalogService.js';
import {importCatalog} from '../../../src/catalog/file/importCatalog.js';
import {createTestDatabase} from '../../support/testDatabase.js';

const RESET_SQL = `
    TRUNCATE affiliations, characters, cards, errata, glossary_terms, miniatures, box_sets, rules_docs, roster_formats;
    DELETE FROM catalog_entries;
    DELETE FROM catalog_versions WHERE version > 0`;

/** Registers hooks that give each test a database that holds only `catalogFile`, as version 1. The hooks fill in the returned object. */
export function setUpCatalogDatabase(catalogFile) {
    const context = {
        /** Returns the response for a client that holds `sinceVersion`. */
        findChanges: (sinceVersion = 1, versionToken) => context.service.findChanges(sinceVersion, versionToken),

        /** Returns a connection of its own, for a test that needs a transaction or a session setting. */
        async openConnection() {
            const client = await context.database.$client.connect();
            onTestFinished(() => client.release(true));
            return client;
        },
    };

    beforeAll(async () => {
        Object.assign(context, await createTestDatabase());
        context.service = createCatalogService(createCatalogRepository(context.database));
    });
    beforeEach(async () => {
        await context.query(RESET_SQL);
        await importCatalog(context.database, catalogFile);
    });
    afterAll(() => context.drop());
    return context;
}
