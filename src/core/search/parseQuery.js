import {splitWords} from './normalizeText';

/** A shorter query word matches only at the start of a word, because it occurs inside almost any text. */
export const MIN_INFIX_LENGTH = 3;

/** Bounds the size of the regular expressions that are built from a query. A pasted passage is found by its start. */
const MAX_QUERY_LENGTH = 500;

let cachedQuery = null;

/**
 * Normalizes the text of a search field. The last result is cached, because every visible row highlights the same query.
 * `words` holds only letters and digits, so it needs no escaping in a regular expression.
 */
export function parseQuery(queryText) {
    if (cachedQuery?.text !== queryText) {
        const words = splitWords(queryText.trim().slice(0, MAX_QUERY_LENGTH));
        cachedQuery = {
            text: queryText,
            // Longest first: a long word is the likeliest to reject a record.
            words: [...new Set(words)].sort((first, second) => second.length - first.length),
            compact: words.join(''),
            spaced: ` ${words.join(' ')}`,
            phrasePattern: words.join(' *'),
        };
    }
    return cachedQuery;
}
