import {CatalogError} from '../CatalogError.js';
import {createCatalogRepository} from '../catalogRepository.js';
import {createContentRepository} from '../contentRepository.js';
import {TABLE_NAMES} from '../contentTables.js';
import {parseCatalogFile} from './parseCatalogFile.js';
import {planImport} from './planImport.js';

const OPTIONAL_TABLE_NAME = 'rosterFormats';

// Replacing the catalog with a file that was written as a partial update would empty every table that it omits.
function assertHasEveryTable(catalogFile) {
    const missingTables = TABLE_NAMES.filter((table) => table !== OPTIONAL_TABLE_NAME && !catalogFile[table]);
    if (missingTables.length > 0) {
        throw new CatalogError(`a file that replaces the catalog must have every table, even if empty; missing: ${missingTables.join(', ')}`);
    }
}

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
 * @param {{shouldReplace?: boolean, isDryRun?: boolean}} options `shouldReplace` also deletes the rows that the file does not have.
 * @returns {Promise<{version: number, diffsByTable: object, warnings: object[]}>} The latest version and the result of `planImport`.
 * @throws {CatalogError}
 */
export async function importCatalog(database, catalogFile, {shouldReplace = false, isDryRun = false} = {}) {
    const fileTables = parseCatalogFile(catalogFile);
    if (shouldReplace) {
        assertHasEveryTable(catalogFile);
    }
    return database.transaction(async (transaction) => {
        const contentRepository = createContentRepository(transaction);
        await contentRepository.beginWriting();
        const plan = planImport(await contentRepository.readTables(), fileTables, shouldReplace);
        if (!isDryRun) {
            await applyDiffs(contentRepository, plan.diffsByTable);
        }
        const {version} = await createCatalogRepository(transaction).getVersion();
        return {version, ...plan};
    });
}
