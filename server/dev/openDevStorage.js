import {importCatalog} from '../src/catalog/file/importCatalog.js';
import {createRepositories} from '../src/createRepositories.js';
import {connectDatabase} from '../src/db/connectDatabase.js';
import {migrateDatabase} from '../src/db/migrateDatabase.js';
import {createDatabaseIfMissing} from './databaseAdmin.js';
import {createInMemoryRepositories} from './inMemory/createInMemoryRepositories.js';

/** Opens the database, creating and migrating it as needed, or in-memory storage without `databaseUrl`. `isNew` means that it had no catalog. */
export async function openDevStorage({databaseUrl, catalogFile, logger}) {
    if (!databaseUrl) {
        return {repositories: createInMemoryRepositories(catalogFile), isNew: true, async close() {}};
    }

    await createDatabaseIfMissing(databaseUrl);
    const {database, close} = connectDatabase(databaseUrl, {logger});
    await migrateDatabase(database);

    const repositories = createRepositories(database);
    const isNew = (await repositories.catalog.getVersion()).version === 0;
    if (isNew) {
        await importCatalog(database, catalogFile);
    }
    return {repositories, isNew, close};
}
