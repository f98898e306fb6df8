import {getTableColumns} from 'drizzle-orm';
import {affiliations, boxSets, cards, characters, errata, glossaryTerms, miniatures, rosterFormats, rulesDocs} from './schema.js';

/** The tables that editors write, by their array name in a catalog file. A table follows the tables that its foreign keys reference. */
export const CONTENT_TABLES = {affiliations, characters, cards, errata, glossaryTerms, miniatures, boxSets, rulesDocs, rosterFormats};

export const TABLE_NAMES = Object.keys(CONTENT_TABLES);

/** Returns an object that holds `getValue(tableName)` under each table name. */
export function mapTables(getValue) {
    return Object.fromEntries(TABLE_NAMES.map((tableName) => [tableName, getValue(tableName)]));
}

/** Returns a table's Drizzle columns by field name, without `updatedAt`, which the database sets. */
export function getContentColumns(tableName) {
    const {updatedAt, ...contentColumns} = getTableColumns(CONTENT_TABLES[tableName]);
    return contentColumns;
}

/** Returns a row that holds `getValue(field, column)` under each content field of the table. */
export function mapContentColumns(tableName, getValue) {
    return Object.fromEntries(Object.entries(getContentColumns(tableName)).map(([field, column]) => [field, getValue(field, column)]));
}

export function countRows(tables) {
    return TABLE_NAMES.reduce((rowCount, tableName) => rowCount + tables[tableName].length, 0);
}
