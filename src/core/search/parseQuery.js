import {splitWords} from './normalizeText';
import {MINOR_WORDS} from './rewriteWord';

/** A shorter word occurs inside almost any text, so it matches only the start of a word there, and only a whole word of a tag. */
export const MIN_INFIX_LENGTH = 3;
/** The same in a query of several words, where "tin cat" must not find "Tin Syndicate". */
const MIN_MULTI_WORD_INFIX_LENGTH = 5;

/** Bounds the size of the regular expressions that are built from a query. A pasted passage is found by its start. */
const MAX_QUERY_LENGTH = 500;

let cachedQuery = null;

/** Returns the strings that find `word`: as a whole word, at the start of a word, wherever it may match in a text, and in a tag. */
function createTerm(word, previousWord, minInfixLength) {
    const wholeWord = ` ${word} `;
    const prefix = ` ${word}`;
    return {
        word,
        wholeWord,
        prefix,
        substring: word.length < minInfixLength ? prefix : word,
        // Normalized text has no hyphens, so "zero day" must also find "zeroday".
        compound: ` ${previousWord}${word}`,
        tag: word.length < MIN_INFIX_LENGTH ? wholeWord : prefix,
        isNumber: /^\d+$/.test(word),
    };
}

function createQuery(text) {
    const orderedWords = splitWords(text.trim().slice(0, MAX_QUERY_LENGTH));
    const compact = orderedWords.join('');
    // Longest first: a long word is the likeliest to reject a record.
    const words = [...new Set(orderedWords)].sort((first, second) => second.length - first.length);
    const minInfixLength = words.length > 1 ? MIN_MULTI_WORD_INFIX_LENGTH : MIN_INFIX_LENGTH;
    const terms = words.map((word) => createTerm(word, orderedWords[orderedWords.indexOf(word) - 1] ?? '', minInfixLength));
    // Words hold only letters and digits, so they need no escaping.
    const phraseSource = orderedWords.join(' *');

    return {
        text,
        orderedWords,
        words,
        minInfixLength,
        terms,
        majorTerms: terms.filter(({word}) => !MINOR_WORDS.has(word)),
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
