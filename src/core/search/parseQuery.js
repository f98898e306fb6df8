import {splitWords} from './normalizeText';

/** A shorter query word occurs inside almost any text, so it matches only the start of a word there, and only a whole word of a tag. */
export const MIN_INFIX_LENGTH = 3;

/** Bounds the size of the regular expressions that are built from a query. A pasted passage is found by its start. */
const MAX_QUERY_LENGTH = 500;

let cachedQuery = null;

/** Returns the strings that find `word`: as a whole word, at the start of a word, wherever it may match in a text, and in a tag. */
function createTerm(word) {
    const wholeWord = ` ${word} `;
    const prefix = ` ${word}`;
    const isShort = word.length < MIN_INFIX_LENGTH;
    return {wholeWord, prefix, substring: isShort ? prefix : word, tag: isShort ? wholeWord : prefix, isNumber: /^\d+$/.test(word)};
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

/** Returns the parsed query of the normalized `words`, or null if there are none or they are those of `query`. */
export function replaceQueryWords(query, words) {
    const text = words.join(' ');
    return text === '' || text === query.orderedWords.join(' ') ? null : createQuery(text);
}
