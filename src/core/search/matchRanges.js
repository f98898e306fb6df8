import once from 'lodash/once';
import {indexInitials} from './indexInitials';
import {getSourceOffsets, normalizeText, separateWords, splitWords} from './normalizeText';
import {parseQuery} from './parseQuery';
import {removeFillerWords} from './removeFillerWords';
import {rewriteWord} from './rewriteWord';

/** @typedef {{start: number, end: number}} Range Offsets in the original text. `end` is exclusive. */

const COMBINING_MARK = /[\u0300-\u036f]/;

/** Normalizes `text` once, so that `findPhraseRanges` can run on each keystroke. */
export function indexText(text) {
    return {text, normalizedText: normalizeText(text), getOffsets: once(() => getSourceOffsets(text))};
}

function convertToSourceRange({text, getOffsets}, normalizedStart, normalizedEnd) {
    const offsets = getOffsets();
    let end = offsets[normalizedEnd - 1] + 1;
    while (COMBINING_MARK.test(text.charAt(end))) {
        end += 1;
    }
    return {start: offsets[normalizedStart], end};
}

/** Returns the range of the first capture group, which must end the global `pattern`, in each match. `matchAll` would compile it again for each text. */
function findPatternRanges(indexedText, pattern) {
    const ranges = [];
    for (let match = pattern.exec(indexedText.normalizedText); match !== null; match = pattern.exec(indexedText.normalizedText)) {
        ranges.push(convertToSourceRange(indexedText, pattern.lastIndex - match[1].length, pattern.lastIndex));
    }
    return ranges;
}

/**
 * Returns each occurrence of the query's words, adjacent and in order, in a text from `indexText`.
 *
 * @returns {Range[]}
 */
export function findPhraseRanges(indexedText, queryText) {
    const {words, phrasePattern} = parseQuery(queryText);
    return words.length > 0 && indexedText.normalizedText.includes(words[0]) ? findPatternRanges(indexedText, phrasePattern) : [];
}

function findWordRanges(indexedText, word, minInfixLength) {
    if (word.length >= minInfixLength && indexedText.normalizedText.includes(word)) {
        return findPatternRanges(indexedText, new RegExp(`(${word})`, 'g'));
    }
    // "ashwalker" also matches "Ash Walker".
    return findPatternRanges(indexedText, new RegExp(`(?:^| )(${[...word].join(' ?')})`, 'g'));
}

function findTypedOrRewrittenRanges(indexedText, word, minInfixLength) {
    const ranges = findWordRanges(indexedText, word, minInfixLength);
    const rewrittenWord = rewriteWord(word);
    return ranges.length > 0 || rewrittenWord === word || rewrittenWord === '' ? ranges : findWordRanges(indexedText, rewrittenWord, minInfixLength);
}

function mergeRanges(ranges) {
    const mergedRanges = [];
    for (const range of ranges.sort((first, second) => first.start - second.start)) {
        const previousRange = mergedRanges[mergedRanges.length - 1];
        if (previousRange && range.start <= previousRange.end) {
            previousRange.end = Math.max(previousRange.end, range.end);
        } else {
            mergedRanges.push(range);
        }
    }
    return mergedRanges;
}

/**
 * Returns the ranges to highlight in a search result: the whole query where it occurs as a phrase, else each word of its subject.
 *
 * @returns {Range[]} Sorted and disjoint.
 */
export function findMatchRanges(text, queryText) {
    const {words, minInfixLength} = parseQuery(queryText);
    const indexedText = indexText(text);
    const phraseRanges = words.length > 1 ? findPhraseRanges(indexedText, queryText) : [];
    return mergeRanges(
        phraseRanges.length > 0 ? phraseRanges : removeFillerWords(words).flatMap((word) => findTypedOrRewrittenRanges(indexedText, word, minInfixLength)),
    );
}

function findInitialsRanges(name, queryText) {
    const initials = indexInitials(splitWords(name));
    const word = parseQuery(queryText).words.find((candidate) => initials.includes(` ${candidate} `));
    return word ? findPatternRanges(indexText(separateWords(name)), new RegExp(`(?:^| )([${word}])`, 'g')) : [];
}

/** Returns the `findMatchRanges` of a name or, if it has none, the initials that the query spells. */
export function findNameRanges(name, queryText) {
    const ranges = findMatchRanges(name, queryText);
    return ranges.length > 0 ? ranges : findInitialsRanges(name, queryText);
}

/** Splits `text` at sorted, disjoint `ranges` into `{text, start, isMatch}` segments. */
export function splitByRanges(text, ranges) {
    const boundaries = [0, ...ranges.flatMap(({start, end}) => [start, end])];
    return boundaries
        .map((start, index) => ({text: text.slice(start, boundaries[index + 1]), start, isMatch: index % 2 === 1}))
        .filter((segment) => segment.text !== '');
}
