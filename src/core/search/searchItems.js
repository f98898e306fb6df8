import {createTypoCounter} from './createTypoCounter';
import {matchName, NameMatch} from './matchName';
import {MIN_INFIX_LENGTH, parseQuery} from './parseQuery';

/**
 * @typedef {object} SearchResult
 * @property {*} item
 * @property {'name'|'alias'|'label'|'text'|'typo'} matchType
 * @property {number} rank Lower is better.
 * @property {number} distance Orders results of one rank: the length of a matching name, or the typo count.
 */

/** The `matchType` of each element of a record's `namesByField`. */
const NAME_MATCH_TYPES = ['name', 'alias', 'label'];

// The lowest ranks are the word matches of `NameMatch`: first in the name, then in an alias, then in a label.
const INFIX_RANK = NAME_MATCH_TYPES.length * NameMatch.INFIX;
const PHRASE_RANK = INFIX_RANK + NAME_MATCH_TYPES.length;
const TYPO_RANK = PHRASE_RANK + 1;
const NAME_AND_TEXT_RANK = TYPO_RANK + 1;
const SCATTERED_WORDS_RANK = NAME_AND_TEXT_RANK + 1;

/** Ranks a typo in a name above the same typo in an alias. */
const ALIAS_TYPO_PENALTY = 0.75;

function matchNameFields({item, namesByField, compactNames}, query) {
    let infixResult = null;
    for (let fieldIndex = 0; fieldIndex < NAME_MATCH_TYPES.length; fieldIndex += 1) {
        if (compactNames[fieldIndex].includes(query.words[0])) {
            const match = namesByField[fieldIndex].reduce((bestMatch, name) => Math.min(bestMatch, matchName(name, query)), NameMatch.NONE);
            const matchType = NAME_MATCH_TYPES[fieldIndex];
            const distance = matchType === 'name' ? namesByField[0][0].compact.length : 0;
            if (match < NameMatch.INFIX) {
                return {item, matchType, rank: fieldIndex * NameMatch.INFIX + match, distance};
            }
            if (match === NameMatch.INFIX) {
                infixResult ??= {item, matchType, rank: INFIX_RANK + fieldIndex, distance};
            }
        }
    }
    return infixResult;
}

function createTextMatcher(query) {
    const phrasePattern = new RegExp(` ${query.phrasePattern}`);
    const requiredSubstrings = query.words.map((word) => (word.length < MIN_INFIX_LENGTH ? ` ${word}` : word));

    return function matchText({item, content, spacedOffset, compactNames}) {
        if (phrasePattern.test(content)) {
            return {item, matchType: 'text', rank: PHRASE_RANK, distance: 0};
        }
        if (!requiredSubstrings.every((substring) => content.includes(substring, spacedOffset))) {
            return null;
        }
        const hasWordInName = query.words.some((word) => compactNames[0].includes(word));
        return {item, matchType: 'text', rank: hasWordInName ? NAME_AND_TEXT_RANK : SCATTERED_WORDS_RANK, distance: 0};
    };
}

function findLiteralMatches(index, query) {
    const candidates = query.words.reduce((records, word) => records.filter(({content}) => content.includes(word)), index);
    const matchText = createTextMatcher(query);
    return candidates.map((record) => matchNameFields(record, query) ?? matchText(record)).filter(Boolean);
}

function findTypoMatches(index, query) {
    const countTypos = createTypoCounter(query);
    const results = [];
    for (const {item, namesByField} of index) {
        const distance = Math.min(countTypos(namesByField[0]), countTypos(namesByField[1]) + ALIAS_TYPO_PENALTY);
        if (distance < Infinity) {
            results.push({item, matchType: 'typo', rank: TYPO_RANK, distance});
        }
    }
    return results;
}

/** Fragments of a misspelled name often occur scattered through long texts, so such matches do not rule out a typo. */
function addTypoMatches(literalResults, index, query) {
    if (literalResults.some(({rank}) => rank < TYPO_RANK)) {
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
    if (query.words.length === 0) {
        return [];
    }
    const results = addTypoMatches(findLiteralMatches(index, query), index, query);
    return results.sort((first, second) => first.rank - second.rank || first.distance - second.distance);
}

/** Returns the matching items, best first, or every item in index order while `queryText` is blank. */
export function filterByQuery(index, queryText) {
    return (queryText.trim() === '' ? index : searchItems(index, queryText)).map(({item}) => item);
}
