import {CatalogError} from '../src/catalog/CatalogError.js';
import {findCatalogProblems} from '../src/catalog/check/findCatalogProblems.js';
import {countRows} from '../src/catalog/contentTables.js';
import {exportCatalog} from '../src/catalog/file/exportCatalog.js';
import {formatCount, runCommand} from './support/runCommand.js';
import {runWithDatabase} from './support/runWithDatabase.js';

const USAGE = `npm run catalog:check

Reports dangling ids, malformed stats, unknown symbols, broken rules links and characters that disagree with their cards
in the database at DATABASE_URL. Exits with status 1 if it finds any.`;

async function runCheck() {
    const tables = await runWithDatabase(exportCatalog);
    const problems = findCatalogProblems(tables);
    if (problems.length > 0) {
        throw new CatalogError(`the catalog has ${formatCount(problems.length, 'problem')}`, problems);
    }
    console.log(`No problems in ${formatCount(countRows(tables), 'row')}.`);
}

await runCommand({usage: USAGE, run: runCheck});
