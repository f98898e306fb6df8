import {createCatalogRepository} from '../catalogRepository.js';
import {createContentRepository} from '../contentRepository.js';
import {TABLE_NAMES} from '../contentTables.js';
import {planImport} from './planImport.js';

async function applyDiffs(contentRepository, diffsByTable) {
    for (const table of TABLE_NAMES) {
        await contentRepository.upsertRows(table, [...diffsByTable[table].added, ...diffsByTable[table].changed]);
    }
    // Deletions come last, so that they do not cascade to a row that the file moves to another parent.
    for (const table of TABLE_NAMES) {
        const removedIds = diffsByTable[table].removed.map(({id}) => id);
        await contentRepository.deleteRows(table, removedIds);
    }
}

/**
 * Writes the differences between `catalogFile` and the database in one transaction, which publishes at most one version.
 *
 * @param {{shouldReplace?: boolean, isDryRun?: boolean}} options `shouldReplace` also deletes the rows and clears the fields that the file omits.
 * @returns {Promise<{version: number, diffsByTable: object, warnings: object[]}>} The latest version and the result of `planImport`.
 * @throws {import('../CatalogError.js').CatalogError}
 */
export async function importCatalog(database, catalogFile, {shouldReplace = false, isDryRun = false} = {}) {
    return database.transaction(async (transaction) => {
        const contentRepository = createContentRepository(transaction);
        await contentRepository.beginWriting();
        const plan = planImport(await contentRepository.readTables(), catalogFile, shouldReplace);
        if (!isDryRun) {
            await applyDiffs(contentRepository, plan.diffsByTable);
        }
        const {version} = await createCatalogRepository(transaction).getVersion();
        return {version, ...plan};
    });
}
