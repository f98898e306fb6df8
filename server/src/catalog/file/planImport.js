import {isDeepStrictEqual} from 'node:util';
import {CatalogError, formatProblem} from '../CatalogError.js';
import {findCatalogProblems} from '../check/findCatalogProblems.js';
import {mapTables, TABLE_NAMES} from '../contentTables.js';
import {parseCatalogFile} from './parseCatalogFile.js';

const OPTIONAL_TABLE_NAME = 'rosterFormats';

// Replacing the catalog with a file that was written as a partial update would empty every table that it omits.
function assertHasEveryTable(catalogFile) {
    const missingTables = TABLE_NAMES.filter((table) => table !== OPTIONAL_TABLE_NAME && !catalogFile[table]);
    if (missingTables.length > 0) {
        throw new CatalogError(`a file that replaces the catalog must have every table, even if empty; missing: ${missingTables.join(', ')}`);
    }
}

function listChangedFields(row, storedRow) {
    return Object.keys(row).filter((field) => !isDeepStrictEqual(row[field], storedRow[field]));
}

function diffTable(storedRows, fileRows, shouldReplace) {
    const storedRowsById = new Map(storedRows.map((row) => [row.id, row]));
    const fileIds = new Set(fileRows.map(({id}) => id));
    const absentRows = storedRows.filter(({id}) => !fileIds.has(id));
    const diff = {added: [], changed: [], unchanged: [], removed: shouldReplace ? absentRows : [], kept: shouldReplace ? [] : absentRows};
    const changedFieldsById = new Map();
    for (const row of fileRows) {
        const storedRow = storedRowsById.get(row.id);
        if (!storedRow) {
            diff.added.push(row);
        } else if (isDeepStrictEqual(row, storedRow)) {
            diff.unchanged.push(row);
        } else {
            diff.changed.push(row);
            changedFieldsById.set(row.id, listChangedFields(row, storedRow));
        }
    }
    return {...diff, changedFieldsById};
}

// A mistake that an editor left in the database must not block an unrelated import.
function findNewProblems(storedTables, resultingTables) {
    const problems = findCatalogProblems(resultingTables);
    const existingProblems = new Set(problems.length === 0 ? [] : findCatalogProblems(storedTables).map(formatProblem));
    return problems.filter((problem) => !existingProblems.has(formatProblem(problem)));
}

/**
 * Sorts each table's rows into `added`, `changed`, `unchanged`, `removed` and `kept` (stored, absent from the file and not removed).
 * `changedFieldsById` names the fields that differ in each changed row.
 *
 * @throws {CatalogError} If the file is invalid, or the resulting catalog would have an error that the stored one does not have.
 */
export function planImport(storedTables, catalogFile, shouldReplace) {
    const fileTables = parseCatalogFile(catalogFile, shouldReplace ? {} : storedTables);
    if (shouldReplace) {
        assertHasEveryTable(catalogFile);
    }
    const diffsByTable = mapTables((table) => diffTable(storedTables[table], fileTables[table], shouldReplace));
    const resultingTables = mapTables((table) => [...fileTables[table], ...diffsByTable[table].kept]);
    const problems = findNewProblems(storedTables, resultingTables);
    const errors = problems.filter(({isWarning}) => !isWarning);
    if (errors.length > 0) {
        throw new CatalogError('the catalog file is invalid', errors);
    }
    return {diffsByTable, warnings: problems};
}
