import uniqBy from 'lodash/uniqBy';
import {findLiteralMatches} from './findLiteralMatches';
import {findTypoMatches} from './findTypoMatches';
import {parseQuery, rewriteQuery} from './parseQuery';
import {Rank, sortResults} from './ranks';

/**
 * @typedef {object} SearchResult
 * @property {*} item
 * @property {'name'|'alias'|'label'|'text'|'typo'} matchType
 * @property {number} rank
 * @property {number} distance Orders the results of one rank.
 */

function getBestRank(sortedResults) {
    return sortedResults[0]?.rank ?? Infinity;
}

/** An item that is in both lists keeps its better result. */
function mergeResults(sortedResults, otherResults) {
    return otherResults.length === 0 ? sortedResults : uniqBy(sortResults(sortedResults.concat(otherResults)), ({item}) => item);
}

/** A query that matches a name, an alias or a whole label is taken as it was typed. */
function addRewrittenMatches(results, index, query) {
    const rewrittenQuery = getBestRank(results) > Rank.LABEL ? rewriteQuery(query) : null;
    return rewrittenQuery ? mergeResults(results, findLiteralMatches(index, rewrittenQuery)) : results;
}

/** Fragments of a misspelled name often occur scattered through long texts, so such matches do not rule out a typo. */
function addTypoMatches(results, index, query) {
    return getBestRank(results) > Rank.TYPO ? mergeResults(results, findTypoMatches(index, query)) : results;
}

/**
 * Returns the matches of `queryText` in an index from `createSearchIndex`, best first. A query without a letter or digit has none.
 *
 * @returns {SearchResult[]}
 */
export function searchItems(index, queryText) {
    const query = parseQuery(queryText);
    if (query.words.length === 0) {
        return [];
    }
    const literalResults = sortResults(findLiteralMatches(index, query));
    return addTypoMatches(addRewrittenMatches(literalResults, index, query), index, query);
}

/** Returns the matching items, best first, or every item in index order while `queryText` is blank. */
export function filterByQuery(index, queryText) {
    return (queryText.trim() === '' ? index : searchItems(index, queryText)).map(({item}) => item);
}
