import intersection from 'lodash/intersection.js';
import sortBy from 'lodash/sortBy.js';

const MAX_INDEXED_GROUP_SIZE = 8;

function formatTsquery(termGroups) {
    const quoteTerm = (term) => `'${term.replace(/['\\]/g, '$&$&')}'`;
    return termGroups.map((terms) => `(${terms.map(quoteTerm).join('|')})`).join('&');
}

/**
 * Every term makes the index scan slower, so two kinds of group only filter its results, because they exclude few rows: a large one,
 * such as every character under "s", and one that overlaps a smaller one, as "captain" does in "captain zenith".
 */
function selectIndexedGroups([smallestGroup, ...largerGroups]) {
    const indexedGroups = [smallestGroup];
    for (const terms of largerGroups) {
        if (terms.length <= MAX_INDEXED_GROUP_SIZE && intersection(terms, indexedGroups.flat()).length === 0) {
            indexedGroups.push(terms);
        }
    }
    return indexedGroups;
}

/** `fullQuery` requires a term from each of `termGroups`. `indexQuery` is the part of it that is looked up in the index. */
export function buildTsqueries(termGroups) {
    // PostgreSQL stops at the first group that a listing lacks, and the smallest is the fastest to check.
    const sortedGroups = sortBy(termGroups, 'length');
    return {fullQuery: formatTsquery(sortedGroups), indexQuery: formatTsquery(selectIndexedGroups(sortedGroups))};
}
