import {randomUUID} from 'node:crypto';
import {TABLE_NAMES} from '../../src/catalog/contentTables.js';
import {parseCatalogFile} from '../../src/catalog/file/parseCatalogFile.js';

const VERSION = 1;

/** Serves `catalogFile` as the only version. Each instance has a new token, so clients replace their copy after a restart. */
export function createInMemoryCatalogRepository(catalogFile) {
    const latestVersion = {version: VERSION, versionToken: randomUUID(), publishedAt: new Date().toISOString()};
    const tables = parseCatalogFile(catalogFile);
    const entries = TABLE_NAMES.flatMap((table) =>
        tables[table].map((row) => ({table, version: VERSION, isDeleted: false, row: {...row, updatedAt: latestVersion.publishedAt}})),
    );

    return {
        async getVersion() {
            return latestVersion;
        },

        async findChanges(sinceVersion, versionToken = latestVersion.versionToken) {
            if (sinceVersion === 0) {
                return {...latestVersion, entries};
            }
            return sinceVersion === VERSION && versionToken === latestVersion.versionToken ? {...latestVersion, entries: []} : null;
        },
    };
}
