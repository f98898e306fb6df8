import groupBy from 'lodash/groupBy';

const NUMBER_WIDTH = 8;

/** Returns a string that sorts as the non-negative integer `number` does. */
export function padNumber(number) {
    return String(number).padStart(NUMBER_WIDTH, '0');
}

/** A stable sort by string keys. Without a comparison function, Hermes compares the keys natively. */
export function sortByKey(items, getSortKey, isDescending = false) {
    const itemsByKey = groupBy(items, getSortKey);
    const keys = Object.keys(itemsByKey).sort();
    return (isDescending ? keys.reverse() : keys).flatMap((key) => itemsByKey[key]);
}
