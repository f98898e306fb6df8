import {mergeByName} from './nameOrder';
import {replaceMalformedStats} from './replaceMalformedStats';

/**
 * A snapshot is the catalog as the device stores it: the version, one array of rows a table, and the rows that editors deleted.
 */
export const TABLE_NAMES = ['affiliations', 'characters', 'cards', 'errata', 'glossaryTerms', 'miniatures', 'boxSets', 'rulesDocs', 'rosterFormats'];

/** These are stored in name order, so they are sorted once a download instead of once a launch. */
const SORTED_TABLE_NAMES = ['affiliations', 'characters', 'cards', 'miniatures', 'boxSets', 'rosterFormats'];

/**
 * Returns the snapshot that results from a `GET /catalog` response. `snapshot` is null before the first sync.
 * A table that the update leaves alone keeps its identity, so whatever is memoized on it stays valid.
 */
export function applyCatalogUpdate(snapshot, response) {
    const update = {...response, cards: response.cards.map(replaceMalformedStats), deletedRows: response.deletedRows.map(replaceRetiredCardStats)};
    const baseSnapshot = update.isReplacement ? null : snapshot;
    const tables = Object.fromEntries(TABLE_NAMES.map((table) => [table, mergeRows(baseSnapshot?.[table] ?? [], update, table)]));

    return {
        version: update.version,
        versionToken: update.versionToken,
        publishedAt: update.publishedAt,
        firstSyncAt: snapshot?.firstSyncAt ?? getLatestUpdatedAt(update.cards),
        ...tables,
        deletedRows: mergeDeletedRows(snapshot?.deletedRows ?? [], update),
    };
}

/** Returns the latest `updatedAt` of `rows`, or null when there are no rows. */
export function getLatestUpdatedAt(rows) {
    return rows.reduce((latest, {updatedAt}) => (latest === null || updatedAt > latest ? updatedAt : latest), null);
}

function replaceRetiredCardStats(deletedRow) {
    return deletedRow.table === 'cards' ? {...deletedRow, row: replaceMalformedStats(deletedRow.row)} : deletedRow;
}

function getChangedIds(update, table) {
    return new Set([...update[table], ...update.deletedRows.filter((deletedRow) => deletedRow.table === table)].map(({id}) => id));
}

function mergeRows(rows, update, table) {
    const changedIds = getChangedIds(update, table);
    if (changedIds.size === 0) {
        return rows;
    }
    const unchangedRows = rows.filter(({id}) => !changedIds.has(id));
    return SORTED_TABLE_NAMES.includes(table) ? mergeByName(unchangedRows, update[table]) : [...unchangedRows, ...update[table]];
}

function mergeDeletedRows(deletedRows, update) {
    const changedIdsByTable = new Map(TABLE_NAMES.map((table) => [table, getChangedIds(update, table)]));
    return [...deletedRows.filter(({table, id}) => !changedIdsByTable.get(table)?.has(id)), ...update.deletedRows];
}
