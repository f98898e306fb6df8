import {importCatalog} from '../src/catalog/file/importCatalog.js';
import {readJsonFile, resolveArgumentPath} from './support/files.js';
import {formatCount, printWarnings, runCommand} from './support/runCommand.js';
import {runWithDatabase} from './support/runWithDatabase.js';

const USAGE = `npm run catalog:import -- FILE [--replace] [--dry-run]

Validates a catalog file and applies its differences to the database at DATABASE_URL. An error changes nothing.

  --replace  Also remove the rows that are not in FILE
  --dry-run  Print the summary and change nothing`;

const SUMMARY_COLUMNS = ['added', 'changed', 'removed', 'unchanged'];
const MAX_LISTED_ID_COUNT = 20;

function formatSummaryLine(label, cells) {
    return label.padEnd(14) + cells.map((cell) => String(cell).padStart(11)).join('');
}

function printSummary(diffsByTable) {
    console.log(formatSummaryLine('', SUMMARY_COLUMNS));
    for (const [table, diff] of Object.entries(diffsByTable)) {
        const rowCounts = SUMMARY_COLUMNS.map((column) => diff[column].length);
        console.log(formatSummaryLine(table, rowCounts));
    }
    console.log();
}

function listIds(diffsByTable, column) {
    return Object.values(diffsByTable).flatMap((diff) => diff[column].map(({id}) => id));
}

function printIds(label, ids) {
    if (ids.length > 0) {
        const remainder = ids.length > MAX_LISTED_ID_COUNT ? ` and ${ids.length - MAX_LISTED_ID_COUNT} more` : '';
        console.log(`${label}: ${ids.slice(0, MAX_LISTED_ID_COUNT).join(', ')}${remainder}\n`);
    }
}

function describeOutcome({version, diffsByTable}, isDryRun) {
    const changeCount = ['added', 'changed', 'removed'].flatMap((column) => listIds(diffsByTable, column)).length;
    if (changeCount === 0) {
        return `Nothing to publish. The catalog stays at version ${version}.`;
    }
    const changes = formatCount(changeCount, 'change');
    return isDryRun ? `Dry run: ${changes} not applied. The catalog stays at version ${version}.` : `Published ${changes} as version ${version}.`;
}

async function runImport({values, positionals}) {
    // Without the `--` separator, npm consumes --dry-run itself and reports it only through this variable.
    const isDryRun = values['dry-run'] || process.env.npm_config_dry_run === 'true';
    const catalogFile = await readJsonFile(resolveArgumentPath(positionals[0]));
    const result = await runWithDatabase((database) => importCatalog(database, catalogFile, {shouldReplace: values.replace, isDryRun}));

    printSummary(result.diffsByTable);
    printIds('Changed', listIds(result.diffsByTable, 'changed'));
    printIds('Removed', listIds(result.diffsByTable, 'removed'));
    printIds('Not in the file, and kept without --replace', listIds(result.diffsByTable, 'kept'));
    printWarnings(result.warnings);
    console.log(describeOutcome(result, isDryRun));
}

await runCommand({usage: USAGE, options: {replace: {type: 'boolean'}, 'dry-run': {type: 'boolean'}}, positionalCount: 1, run: runImport});
