import {mapContentColumns, mapTables} from '../contentTables.js';
import {validateCatalogFile} from './validateCatalogFile.js';

/**
 * Validates a catalog file and returns an array of complete rows for every table.
 * A field that a row omits takes its value from the row with the same id in `storedTables`, or else the column's default.
 *
 * @throws {import('../CatalogError.js').CatalogError}
 */
export function parseCatalogFile(catalogFile, storedTables = {}) {
    validateCatalogFile(catalogFile);
    return mapTables((table) => {
        const storedRowsById = new Map(storedTables[table]?.map((row) => [row.id, row]));
        return (catalogFile[table] ?? []).map((fileRow) => {
            const row = {...storedRowsById.get(fileRow.id), ...fileRow};
            return mapContentColumns(table, (field, column) => row[field] ?? column.default ?? null);
        });
    });
}
