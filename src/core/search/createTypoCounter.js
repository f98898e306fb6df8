import {distance} from 'fastest-levenshtein';

const MIN_LENGTH_FOR_ONE_TYPO = 4;
const MIN_LENGTH_FOR_TWO_TYPOS = 9;
/** Ranks a misspelled whole name above a name that only contains the misspelled words. */
const PARTIAL_NAME_PENALTY = 0.5;

function getMaxTypoCount(text) {
    if (text.length < MIN_LENGTH_FOR_ONE_TYPO) {
        return 0;
    }
    return text.length < MIN_LENGTH_FOR_TWO_TYPOS ? 1 : 2;
}

/**
 * Splits `text` into one more fragment than it may have typos, with a one-character gap between fragments. A typo then changes
 * at most one fragment, so a name that contains none of them is rejected without an edit distance.
 */
function createTerm(text) {
    const maxTypoCount = getMaxTypoCount(text);
    const stride = (text.length + 1) / (maxTypoCount + 1);
    const fragments = Array.from({length: maxTypoCount + 1}, (_value, index) => text.slice(Math.round(index * stride), Math.round((index + 1) * stride) - 1));
    return {text, maxTypoCount, fragmentPattern: new RegExp(fragments.join('|'))};
}

function isTransposition(first, second) {
    let index = 0;
    while (first[index] === second[index]) {
        index += 1;
    }
    return first[index] === second[index + 1] && first[index + 1] === second[index] && first.slice(index + 2) === second.slice(index + 2);
}

/** Returns the Levenshtein distance, except that one swap of adjacent letters counts as one edit. */
function countEdits(first, second) {
    const editCount = distance(first, second);
    return editCount === 2 && isTransposition(first, second) ? 1 : editCount;
}

/** Returns the fewest edits that turn `term` into a prefix of `suffix`, or Infinity past the term's limit. */
function countPrefixTypos({text, maxTypoCount, fragmentPattern}, suffix) {
    const longestPrefix = suffix.slice(0, text.length + maxTypoCount);
    if (!fragmentPattern.test(longestPrefix)) {
        return Infinity;
    }
    let typoCount = Infinity;
    let length = text.length - maxTypoCount;
    while (length <= longestPrefix.length) {
        const editCount = countEdits(text, longestPrefix.slice(0, length));
        typoCount = Math.min(typoCount, editCount);
        // One more character removes at most one edit, and a transposition one more.
        length += Math.max(1, editCount - maxTypoCount - 1);
    }
    return typoCount <= maxTypoCount ? typoCount : Infinity;
}

function countTermTypos(term, name) {
    if (!term.fragmentPattern.test(name.compact)) {
        return Infinity;
    }
    return name.suffixes.reduce((typoCount, suffix) => Math.min(typoCount, countPrefixTypos(term, suffix)), Infinity);
}

function countWholeNameTypos({text, maxTypoCount, fragmentPattern}, name) {
    if (Math.abs(name.compact.length - text.length) > maxTypoCount || !fragmentPattern.test(name.compact)) {
        return Infinity;
    }
    const typoCount = countEdits(text, name.compact);
    return typoCount <= maxTypoCount ? typoCount : Infinity;
}

function countWordTypos(wordTerms, name) {
    let typoCount = PARTIAL_NAME_PENALTY;
    for (let index = 0; index < wordTerms.length && typoCount < Infinity; index += 1) {
        typoCount += countTermTypos(wordTerms[index], name);
    }
    return typoCount;
}

/** Returns a function that counts the typos between `query` and the closest of some indexed names: Infinity when none is close. */
export function createTypoCounter(query) {
    const wholeTerm = createTerm(query.compact);
    const wordTerms = query.words.map(createTerm);

    return function countTypos(names) {
        return names.reduce((typoCount, name) => Math.min(typoCount, countWholeNameTypos(wholeTerm, name), countWordTypos(wordTerms, name)), Infinity);
    };
}
