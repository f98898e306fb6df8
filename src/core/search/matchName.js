import {splitWords} from './normalizeText';
import {MIN_INFIX_LENGTH} from './parseQuery';

/** How closely a query matches a name. Lower is better. */
export const NameMatch = {EXACT: 0, PREFIX: 1, COMPACT_PREFIX: 2, WHOLE_WORDS: 3, WORD_PREFIXES: 4, INFIX: 5, NONE: 6};

/**
 * Returns the normalized forms of a name. For "The Ash-Walker": `compact` is "theashwalker", `spaced` is " the ash walker ",
 * and `suffixes`, the compact name from each word on, is ["theashwalker", "ashwalker", "walker"].
 */
export function indexName(text) {
    const words = splitWords(text);
    const compact = words.join('');
    const suffixes = [];
    let offset = 0;
    for (const word of words) {
        suffixes.push(compact.slice(offset));
        offset += word.length;
    }
    return {compact, spaced: ` ${words.join(' ')} `, suffixes};
}

function matchWord(name, word) {
    if (!name.compact.includes(word)) {
        return NameMatch.NONE;
    }
    if (name.spaced.includes(` ${word} `)) {
        return NameMatch.WHOLE_WORDS;
    }
    if (name.suffixes.some((suffix) => suffix.startsWith(word))) {
        return NameMatch.WORD_PREFIXES;
    }
    return word.length >= MIN_INFIX_LENGTH && name.spaced.includes(word) ? NameMatch.INFIX : NameMatch.NONE;
}

/** Returns the `NameMatch` of a parsed query against an indexed name. */
export function matchName(name, query) {
    if (!name.compact.includes(query.words[0])) {
        return NameMatch.NONE;
    }
    if (name.compact === query.compact) {
        return NameMatch.EXACT;
    }
    if (name.compact.startsWith(query.compact)) {
        return name.spaced.startsWith(query.spaced) ? NameMatch.PREFIX : NameMatch.COMPACT_PREFIX;
    }
    return query.words.reduce((worstMatch, word) => Math.max(worstMatch, matchWord(name, word)), NameMatch.WHOLE_WORDS);
}
