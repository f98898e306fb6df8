import maxBy from 'lodash/maxBy';
import {findMatchRanges} from './matchRanges';
import {normalizeText} from './normalizeText';
import {MIN_INFIX_LENGTH, parseQuery} from './parseQuery';
import {removeFillerWords} from './removeFillerWords';

const ELLIPSIS = '…';
const TRAILING_PUNCTUATION = /[.,:;]?$/;
/** Short enough that the match is on the first line of a narrow row. */
const MAX_LEADING_LENGTH = 20;
const MAX_TRAILING_LENGTH = 120;
const EMPTY_RANGE = {start: 0, end: 0};

const getLength = ({start, end}) => end - start;

function hasQuerySubject(title, queryText) {
    const normalizedTitle = normalizeText(title);
    return removeFillerWords(parseQuery(queryText).words).every((word) => normalizedTitle.includes(word));
}

function findExcerptStart(text, matchStart) {
    if (matchStart <= MAX_LEADING_LENGTH) {
        return 0;
    }
    const spaceIndex = text.indexOf(' ', matchStart - MAX_LEADING_LENGTH - 1);
    return spaceIndex !== -1 && spaceIndex < matchStart ? spaceIndex + 1 : matchStart;
}

function findExcerptEnd(text, matchEnd) {
    const maxEnd = matchEnd + MAX_TRAILING_LENGTH;
    if (text.length <= maxEnd) {
        return text.length;
    }
    const spaceIndex = text.lastIndexOf(' ', maxEnd);
    return spaceIndex > matchEnd ? spaceIndex : maxEnd;
}

/**
 * Cuts plain text, at word boundaries, to a one-paragraph excerpt around its longest match.
 * Without a match, or when the text's `title` has the query's subject, the excerpt is its start.
 *
 * @returns {{text: string, ranges: import('./matchRanges').Range[]}}
 */
export function createSnippet(plainText, queryText, title = '') {
    const paragraph = plainText.replace(/\s+/g, ' ').trim();
    const longestRange = maxBy(findMatchRanges(paragraph, queryText), getLength) ?? EMPTY_RANGE;
    const anchorRange = hasQuerySubject(title, queryText) ? EMPTY_RANGE : longestRange;
    const start = findExcerptStart(paragraph, anchorRange.start);
    const end = findExcerptEnd(paragraph, anchorRange.end);
    const excerpt = `${start > 0 ? ELLIPSIS : ''}${paragraph.slice(start, end)}`;
    const text = end < paragraph.length ? excerpt.replace(TRAILING_PUNCTUATION, ELLIPSIS) : excerpt;
    // Beside a longer match, every "of" and "a" of the query would only be noise.
    const minLength = Math.min(getLength(longestRange), MIN_INFIX_LENGTH);
    return {text, ranges: findMatchRanges(text, queryText).filter((range) => getLength(range) >= minLength)};
}
