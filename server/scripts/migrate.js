import {migrateDatabase} from '../src/db/migrateDatabase.js';
import {runCommand} from './support/runCommand.js';
import {runWithDatabase} from './support/runWithDatabase.js';

await runCommand({
    usage: 'npm run db:migrate',
    async run() {
        await runWithDatabase(migrateDatabase);
        console.log('The database schema is up to date.');
    },
});
