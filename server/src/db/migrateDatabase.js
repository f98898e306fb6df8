import {fileURLToPath} from 'node:url';
import {migrate} from 'drizzle-orm/node-postgres/migrator';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

export function migrateDatabase(database) {
    return migrate(database, {migrationsFolder: MIGRATIONS_DIRECTORY});
}
