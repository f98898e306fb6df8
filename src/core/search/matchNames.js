import {splitWords} from './normalizeText';

/** How closely a query matches a name. Lower is better. */
export const NameMatch = {EXACT: 0, PREFIX: 1, COMPACT_PREFIX: 2, WHOLE_WORDS: 3, WORD_PREFIXES: 4, INFIX: 5, NONE: 6};

/**
 * Normalizes names into three strings with a "|" before each name, so that one substring search tests all of them.
 * "Ash-Walker" and "Élan" give:
 *
 *     compact   "|ashwalker|elan|"
 *     spaced    "| ash walker | elan "
 *     suffixes  "| walker ashwalker| elan"    the compact name from each of its words on
 */
export function indexNames(texts) {
    const names = {compact: '|', spaced: '', suffixes: ''};
    for (const words of texts.filter(Boolean).map(splitWords)) {
        let suffix = '';
        names.suffixes += '|';
        for (let index = words.length - 1; index >= 0; index -= 1) {
            suffix = words[index] + suffix;
            names.suffixes += ` ${suffix}`;
        }
        names.compact += `${suffix}|`;
        names.spaced += `| ${words.join(' ')} `;
    }
    return names;
}

function matchTerm(spaced, suffixes, term) {
    if (suffixes.includes(term.prefix)) {
        return spaced.includes(term.wholeWord) ? NameMatch.WHOLE_WORDS : NameMatch.WORD_PREFIXES;
    }
    return spaced.includes(term.substring) ? NameMatch.INFIX : NameMatch.NONE;
}

/** Returns the best `NameMatch` of query terms, in any order, that are all in the same name. */
export function matchTerms(names, terms) {
    if (terms.length === 1) {
        return matchTerm(names.spaced, names.suffixes, terms[0]);
    }
    if (terms.some((term) => matchTerm(names.spaced, names.suffixes, term) === NameMatch.NONE)) {
        return NameMatch.NONE;
    }
    const suffixesByName = names.suffixes.split('|');
    const matches = names.spaced.split('|').map((spaced, index) => Math.max(...terms.map((term) => matchTerm(spaced, suffixesByName[index], term))));
    return Math.min(...matches);
}

/** Returns the best `NameMatch` of a parsed query among names from `indexNames`. */
export function matchNames(names, query) {
    const {words, terms} = query;
    if (!names.compact.includes(words[0])) {
        return NameMatch.NONE;
    }
    if (names.compact.includes(query.compactPrefix)) {
        if (names.compact.includes(query.wholeName)) {
            return NameMatch.EXACT;
        }
        return names.spaced.includes(query.spacedPrefix) ? NameMatch.PREFIX : NameMatch.COMPACT_PREFIX;
    }
    return matchTerms(names, terms);
}
