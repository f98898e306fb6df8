import {findLiteralMatches} from './findLiteralMatches';
import {findTypoMatches} from './findTypoMatches';
import {parseQuery} from './parseQuery';
import {Rank, sortResults} from './ranks';

/**
 * @typedef {object} SearchResult
 * @property {*} item
 * @property {'name'|'alias'|'label'|'text'|'typo'} matchType
 * @property {number} rank
 * @property {number} distance Orders the results of one rank.
 */

/** Fragments of a misspelled name often occur scattered through long texts, so such matches do not rule out a typo. */
function addTypoMatches(literalResults, index, query) {
    if (literalResults.some(({rank}) => rank < Rank.TYPO)) {
        return literalResults;
    }
    const typoResults = findTypoMatches(index, query);
    const typoItems = new Set(typoResults.map(({item}) => item));
    return [...typoResults, ...literalResults.filter(({item}) => !typoItems.has(item))];
}

/**
 * Returns the matches of `queryText` in an index from `createSearchIndex`, best first. A query without a letter or digit has none.
 *
 * @returns {SearchResult[]}
 */
export function searchItems(index, queryText) {
    const query = parseQuery(queryText);
    return query.words.length === 0 ? [] : sortResults(addTypoMatches(findLiteralMatches(index, query), index, query));
}

/** Returns the matching items, best first, or every item in index order while `queryText` is blank. */
export function filterByQuery(index, queryText) {
    return (queryText.trim() === '' ? index : searchItems(index, queryText)).map(({item}) => item);
}
