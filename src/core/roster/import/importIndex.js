import once from 'lodash/once';
import {indexName} from 'core/search/matchName';
import {getExportCode} from '../exportRoster';

const indexesByCatalog = new WeakMap();

/** Maps each key of each record to the values of the records with that key. */
function groupRecords(records, getKeys, getValue) {
    const valuesByKey = new Map();
    for (const record of records) {
        for (const key of new Set(getKeys(record).filter(Boolean))) {
            if (!valuesByKey.has(key)) {
                valuesByKey.set(key, []);
            }
            valuesByKey.get(key).push(getValue(record));
        }
    }
    return valuesByKey;
}

function createNameIndex(entries) {
    const records = entries.map((entry) => ({entry, name: indexName(entry.name), alterEgo: indexName(entry.row.alterEgo ?? '')}));
    const getRecordEntry = ({entry}) => entry;
    const listWordInitials = ({name, alterEgo}) => [...name.suffixes, ...alterEgo.suffixes].map((suffix) => suffix[0]);
    return {
        entriesByName: groupRecords(records, ({name, alterEgo}) => [name.compact, name.compact + alterEgo.compact], getRecordEntry),
        entriesByAlterEgo: groupRecords(records, ({alterEgo}) => [alterEgo.compact], getRecordEntry),
        recordsByWordInitial: groupRecords(records, listWordInitials, (record) => record),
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
