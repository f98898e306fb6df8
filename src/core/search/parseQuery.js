import {splitWords} from './normalizeText';
import {rewriteWord} from './rewriteWord';

/** A shorter query word matches only at the start of a word, because it occurs inside almost any text. */
export const MIN_INFIX_LENGTH = 3;

/** Bounds the size of the regular expressions that are built from a query. A pasted passage is found by its start. */
const MAX_QUERY_LENGTH = 500;

let cachedQuery = null;

/** Returns the strings that find `word` in normalized text: as a whole word, at the start of a word, and wherever it may match. */
function createTerm(word) {
    return {wholeWord: ` ${word} `, prefix: ` ${word}`, substring: word.length < MIN_INFIX_LENGTH ? ` ${word}` : word};
}

function createQuery(text) {
    const orderedWords = splitWords(text.trim().slice(0, MAX_QUERY_LENGTH));
    const compact = orderedWords.join('');
    // Longest first: a long word is the likeliest to reject a record.
    const words = [...new Set(orderedWords)].sort((first, second) => second.length - first.length);
    // Words hold only letters and digits, so they need no escaping.
    const phraseSource = orderedWords.join(' *');

    return {
        text,
        orderedWords,
        words,
        terms: words.map(createTerm),
        compact,
        compactWord: ` ${compact}`,
        phrasePattern: new RegExp(`(${phraseSource})`, 'g'),
        wordStartPhrasePattern: new RegExp(` ${phraseSource}`),
        // These three are searched in the strings of `indexNames`.
        wholeName: `|${compact}|`,
        compactPrefix: `|${compact}`,
        spacedPrefix: `| ${orderedWords.join(' ')}`,
    };
}

/** Normalizes the text of a search field. The last result is cached, because every visible row highlights the same query. */
export function parseQuery(queryText) {
    if (cachedQuery?.text !== queryText) {
        cachedQuery = createQuery(queryText);
    }
    return cachedQuery;
}

/** Applies `rewriteWord` to each word of a parsed query. Returns null if that changes no word or leaves none. */
export function rewriteQuery({orderedWords}) {
    const text = orderedWords.map(rewriteWord).join(' ');
    return text.trim() === '' || text === orderedWords.join(' ') ? null : createQuery(text);
}
