import once from 'lodash/once';
import {indexName} from 'core/search/matchName';
import {getExportCode} from '../exportRoster';

const indexesByCatalog = new WeakMap();

function groupEntries(records, getKeys) {
    const entriesByKey = new Map();
    for (const record of records) {
        for (const key of new Set(getKeys(record).filter(Boolean))) {
            entriesByKey.set(key, [...(entriesByKey.get(key) ?? []), record.entry]);
        }
    }
    return entriesByKey;
}

function createNameIndex(entries) {
    const records = entries.map((entry) => ({entry, name: indexName(entry.name), alterEgo: indexName(entry.row.alterEgo ?? '')}));
    return {
        records,
        entriesByName: groupEntries(records, ({name, alterEgo}) => [name.compact, name.compact + alterEgo.compact]),
        entriesByAlterEgo: groupEntries(records, ({alterEgo}) => [alterEgo.compact]),
    };
}

function createImportIndex({entriesByType}) {
    const entries = [...entriesByType.character, ...entriesByType.tactic, ...entriesByType.crisis];
    return {
        entriesByCode: new Map(entries.map((entry) => [getExportCode(entry), entry])),
        // A roster code needs no names, so they are normalized on first use.
        getNameIndex: once(() => createNameIndex(entries)),
    };
}

/** Returns the lookup tables of `catalog`, which are built once. */
export function getImportIndex(catalog) {
    if (!indexesByCatalog.has(catalog)) {
        indexesByCatalog.set(catalog, createImportIndex(catalog));
    }
    return indexesByCatalog.get(catalog);
}
