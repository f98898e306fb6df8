import {memoizeByIdentity} from 'core/memoizeByIdentity';
import {createSearchRecord} from './createSearchIndex';
import {getEntrySearchFields} from './entryPassages';
import {filterByQuery} from './searchItems';

/** Every list and picker that shows an entry shares its record. A catalog update replaces the entries, which frees their records. */
const getEntryRecord = memoizeByIdentity((entry) => createSearchRecord(entry, getEntrySearchFields(entry)));

export const indexEntries = memoizeByIdentity((entries) => entries.map(getEntryRecord));

/** Returns the matching entries, best first, or `entries` itself while `queryText` is blank. */
export function searchEntries(entries, queryText) {
    return queryText.trim() === '' ? entries : filterByQuery(indexEntries(entries), queryText);
}
