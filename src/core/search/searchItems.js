import uniqBy from 'lodash/uniqBy';
import {correctSpelling} from './correctSpelling';
import {findLiteralMatches} from './findLiteralMatches';
import {findTypoMatches} from './findTypoMatches';
import {parseQuery, replaceQueryWords} from './parseQuery';
import {Rank, sortResults} from './ranks';
import {removeFillerWords} from './removeFillerWords';
import {rewriteWords} from './rewriteWord';

/**
 * @typedef {object} SearchResult
 * @property {*} item
 * @property {'name'|'alias'|'label'|'tag'|'text'|'typo'} matchType
 * @property {number} rank
 * @property {number} distance Orders the results of one rank.
 */

/**
 * Looser readings of a query, in order. Each is skipped once a result has its `sufficientRank` or a better one.
 * Fragments of a misspelled name often occur scattered through long texts, so such matches do not rule out a typo.
 */
const FALLBACKS = [
    {findMatches: findRewrittenMatches, sufficientRank: Rank.LABEL},
    {findMatches: findTypoMatches, sufficientRank: Rank.TYPO},
    {findMatches: findSubjectMatches, sufficientRank: Rank.TYPO},
    {findMatches: findCorrectedMatches, sufficientRank: Rank.SCATTERED_WORDS},
];

function findRewrittenMatches(index, query) {
    const rewrittenQuery = replaceQueryWords(query, rewriteWords(query.orderedWords));
    return rewrittenQuery ? findLiteralMatches(index, rewrittenQuery) : [];
}

function findSubjectMatches(index, query) {
    const subjectQuery = replaceQueryWords(query, removeFillerWords(query.orderedWords));
    return subjectQuery ? findSortedMatches(index, subjectQuery) : [];
}

/** A snippet cannot locate a misspelled word, so an item that matches only by its text is left out. */
function findCorrectedMatches(index, query) {
    const correctedQuery = replaceQueryWords(query, correctSpelling(index, query.orderedWords));
    return (correctedQuery ? findSortedMatches(index, correctedQuery) : [])
        .filter(({rank}) => rank !== Rank.PHRASE && rank !== Rank.SCATTERED_WORDS)
        .map(({item, rank}) => ({item, matchType: 'typo', rank: Rank.TYPO, distance: rank}));
}

/** An item that is in both lists keeps its better result. */
function mergeResults(sortedResults, otherResults) {
    return otherResults.length === 0 ? sortedResults : uniqBy(sortResults(sortedResults.concat(otherResults)), ({item}) => item);
}

function findSortedMatches(index, query) {
    let results = sortResults(findLiteralMatches(index, query));
    for (const {findMatches, sufficientRank} of FALLBACKS) {
        if (results.length === 0 || results[0].rank > sufficientRank) {
            results = mergeResults(results, findMatches(index, query));
        }
    }
    // Beside the items of threat 3, those that have "threat" and "3" somewhere in their text are noise.
    return results[0]?.rank === Rank.TAGS ? results.filter(({rank}) => rank <= Rank.PHRASE) : results;
}

/**
 * Returns the matches of `queryText` in an index from `createSearchIndex`, best first. A query without a letter or digit has none.
 *
 * @returns {SearchResult[]}
 */
export function searchItems(index, queryText) {
    const query = parseQuery(queryText);
    return query.words.length === 0 ? [] : findSortedMatches(index, query);
}

/** Returns the matching items, best first, or every item in index order while `queryText` is blank. */
export function filterByQuery(index, queryText) {
    return (queryText.trim() === '' ? index : searchItems(index, queryText)).map(({item}) => item);
}
