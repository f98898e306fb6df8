import maxBy from 'lodash/maxBy';
import {memoizeByIdentity} from 'core/memoizeByIdentity';
import {findMatchRanges, findPhraseRanges, indexText} from 'core/search/matchRanges';
import {getSectionTextNodes} from './sections';

/** @typedef {{blockIndex: number, nodeKey: string, start: number, end: number}} PageMatch A range in the text of one text node. */

/** Normalizes a document on its first search, so that opening it does not pay for that. */
const getPageIndex = memoizeByIdentity(({blocks}) =>
    blocks.flatMap((block) => block.textNodes.map((node) => ({blockIndex: block.index, nodeKey: node.key, indexedText: indexText(node.text)}))),
);

/** @returns {PageMatch[]} Every occurrence of `queryText`, in reading order. */
export function findPageMatches(parsedDocument, queryText) {
    if (queryText.trim() === '') {
        return [];
    }
    return getPageIndex(parsedDocument).flatMap(({blockIndex, nodeKey, indexedText}) =>
        findPhraseRanges(indexedText, queryText).map(({start, end}) => ({blockIndex, nodeKey, start, end})),
    );
}

/** Returns the index of the first match in or after the block at `blockIndex`, wrapping around to 0. */
export function findNearestMatchIndex(matches, blockIndex) {
    const matchIndex = matches.findIndex((match) => match.blockIndex >= blockIndex);
    return Math.max(0, matchIndex);
}

/**
 * Returns the text to find in the page when a search result opens `section`. Rules search also matches scattered words and typos, which search
 * in page does not, so this is `queryText` where the section has it as a phrase, else its longest word that the section has, else empty.
 */
export function getPageQuery(section, queryText) {
    const texts = getSectionTextNodes(section).map((node) => node.text);
    if (texts.some((text) => findPhraseRanges(indexText(text), queryText).length > 0)) {
        return queryText.trim();
    }
    const matchedWords = texts.flatMap((text) => findMatchRanges(text, queryText).map(({start, end}) => text.slice(start, end)));
    return maxBy(matchedWords, (word) => word.length) ?? '';
}
