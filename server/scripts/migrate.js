import {connectDatabase} from '../src/db/connectDatabase.js';
import {getDatabaseUrl} from '../src/db/getDatabaseUrl.js';
import {migrateDatabase} from '../src/db/migrateDatabase.js';

const {database, close} = connectDatabase(getDatabaseUrl());
try {
    await migrateDatabase(database);
    console.log('The database schema is up to date.');
} catch (error) {
    const {message, code} = error.cause ?? error;
    console.error(`Migration failed: ${message || code}`);
    process.exitCode = 1;
} finally {
    await close();
}
