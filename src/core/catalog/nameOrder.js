import memoize from 'lodash/memoize';
import sortedLastIndexBy from 'lodash/sortedLastIndexBy';
import {splitWords} from 'core/search/normalizeText';
import {padNumber, sortByKey} from 'core/sortByKey';

/** Ignores case, accents and punctuation, and pads numbers so that "Drone 2" precedes "Drone 10". */
export function getNameSortKey({name}) {
    return splitWords(name).join(' ').replace(/\d+/g, padNumber);
}

/** Returns a sorted copy of rows or entries. The catalog's own arrays are in this order already. */
export function sortByName(rows) {
    return sortByKey(rows, getNameSortKey);
}

/** Equals `sortByName([...sortedRows, ...newRows])`, but reads only the names that a binary search visits. */
export function mergeByName(sortedRows, newRows) {
    const getSortKey = memoize(getNameSortKey);
    const rows = [];
    let copiedCount = 0;

    for (const newRow of sortByName(newRows)) {
        const precedingCount = sortedLastIndexBy(sortedRows, newRow, getSortKey);
        for (; copiedCount < precedingCount; copiedCount += 1) {
            rows.push(sortedRows[copiedCount]);
        }
        rows.push(newRow);
    }
    return rows.concat(sortedRows.slice(copiedCount));
}
