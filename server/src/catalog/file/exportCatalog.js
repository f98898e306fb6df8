import {createContentRepository} from '../contentRepository.js';
import {SCHEMA_VERSION} from './catalogFileSchema.js';

/** Returns the database's catalog as a catalog file. All tables come from one snapshot, even while an editor commits. */
export async function exportCatalog(database) {
    const tables = await database.transaction((transaction) => createContentRepository(transaction).readTables(), {
        isolationLevel: 'repeatable read',
        accessMode: 'read only',
    });
    return {schemaVersion: SCHEMA_VERSION, ...tables};
}
