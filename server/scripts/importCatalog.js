import {importCatalog} from '../src/catalog/file/importCatalog.js';
import {readJsonFile, resolveArgumentPath} from './support/files.js';
import {formatCount, formatList, printWarnings, runCommand} from './support/runCommand.js';
import {runWithDatabase} from './support/runWithDatabase.js';

const USAGE = `npm run catalog:import -- FILE [--replace] [--dry-run]

Validates a catalog file and applies its differences to the database at DATABASE_URL. An error changes nothing.

  --replace  Also remove the rows and clear the fields that FILE omits
  --dry-run  List every row that would be changed, removed or kept, and write nothing`;

const SUMMARY_COLUMNS = ['added', 'changed', 'removed', 'unchanged'];
const LIST_HEADINGS_BY_COLUMN = {changed: 'Changed', removed: 'Removed', kept: 'Not in the file, and kept without --replace'};
const MAX_LISTED_ROW_COUNT = 10;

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

function describeRow(table, row, changedFields) {
    const description = `${table} "${row.id}": ${row.name ?? row.title ?? row.term ?? row.summary}`;
    return changedFields ? `${description} [${changedFields.join(', ')}]` : description;
}

function describeRows(diffsByTable, column) {
    return Object.entries(diffsByTable).flatMap(([table, diff]) => diff[column].map((row) => describeRow(table, row, diff.changedFieldsById.get(row.id))));
}

function printAffectedRows(diffsByTable, maxRowCount) {
    for (const [column, heading] of Object.entries(LIST_HEADINGS_BY_COLUMN)) {
        const lines = describeRows(diffsByTable, column);
        if (lines.length > 0) {
            console.log(`${heading}:${formatList(lines, maxRowCount)}\n`);
        }
    }
}

function describeOutcome({version, diffsByTable}, isDryRun) {
    const changeCount = ['added', 'changed', 'removed'].flatMap((column) => describeRows(diffsByTable, column)).length;
    if (changeCount === 0) {
        return `Nothing to publish. The catalog stays at version ${version}.`;
    }
    const changes = formatCount(changeCount, 'change');
    return isDryRun ? `Dry run: ${changes} not applied. The catalog stays at version ${version}.` : `Published ${changes} as version ${version}.`;
}

async function runImport({values, positionals}) {
    const {replace: shouldReplace, 'dry-run': isDryRun} = values;
    const catalogFile = await readJsonFile(resolveArgumentPath(positionals[0]));
    const result = await runWithDatabase((database) => importCatalog(database, catalogFile, {shouldReplace, isDryRun}));

    printAffectedRows(result.diffsByTable, isDryRun ? Infinity : MAX_LISTED_ROW_COUNT);
    printSummary(result.diffsByTable);
    printWarnings(result.warnings);
    console.log(describeOutcome(result, isDryRun));
}

await runCommand({usage: USAGE, options: {replace: {type: 'boolean'}, 'dry-run': {type: 'boolean'}}, positionalCount: 1, run: runImport});
