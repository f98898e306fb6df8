import {countRows} from '../src/catalog/contentTables.js';
import {exportCatalog} from '../src/catalog/file/exportCatalog.js';
import {resolveArgumentPath, writeJsonFile} from './support/files.js';
import {formatCount, runCommand} from './support/runCommand.js';
import {runWithDatabase} from './support/runWithDatabase.js';

const USAGE = `npm run catalog:export -- FILE

Writes the catalog in the database at DATABASE_URL to FILE, in the format that catalog:import reads.`;

async function runExport({positionals}) {
    const outputPath = resolveArgumentPath(positionals[0]);
    const catalogFile = await runWithDatabase(exportCatalog);
    await writeJsonFile(outputPath, catalogFile);
    console.log(`Wrote ${formatCount(countRows(catalogFile), 'row')} to ${outputPath}`);
}

await runCommand({usage: USAGE, positionalCount: 1, run: runExport});
