import {distance} from 'fastest-levenshtein';
import times from 'lodash/times';
import uniq from 'lodash/uniq';
import {getCharacterMask} from './characterMask';

const MIN_LENGTH_FOR_ONE_TYPO = 4;
const MIN_LENGTH_FOR_TWO_TYPOS = 9;

function getMaxTypoCount(text) {
    if (text.length < MIN_LENGTH_FOR_ONE_TYPO) {
        return 0;
    }
    return text.length < MIN_LENGTH_FOR_TWO_TYPOS ? 1 : 2;
}

/**
 * Splits normalized `text` into one more fragment than it may have typos, with a one-character gap between fragments.
 * A typo then changes at most one fragment, so a name that contains none of them is rejected without an edit distance.
 */
export function createTypoTerm(text) {
    const maxTypoCount = getMaxTypoCount(text);
    const stride = (text.length + 1) / (maxTypoCount + 1);
    const fragments = times(maxTypoCount + 1, (index) => text.slice(Math.round(index * stride), Math.round((index + 1) * stride) - 1));
    return {text, maxTypoCount, fragments, characters: uniq([...text]), characterMask: getCharacterMask(text)};
}

function hasFragment(fragments, candidate) {
    for (let index = 0; index < fragments.length; index += 1) {
        if (candidate.includes(fragments[index])) {
            return true;
        }
    }
    return false;
}

/** Each character of the term that `candidate` lacks takes a typo. */
function hasEnoughCharacters({characters, maxTypoCount}, candidate) {
    let missingCount = 0;
    for (let index = 0; index < characters.length && missingCount <= maxTypoCount; index += 1) {
        missingCount += candidate.includes(characters[index]) ? 0 : 1;
    }
    return missingCount <= maxTypoCount;
}

/** Returns false only if no part of `candidate` is within the typo limit of `term`. It costs far less than an edit distance. */
export function canContainTerm(term, candidate) {
    return hasFragment(term.fragments, candidate) && hasEnoughCharacters(term, candidate);
}

/** `first` and `second` must differ. */
function isTransposition(first, second) {
    let index = 0;
    while (first[index] === second[index]) {
        index += 1;
    }
    return first[index] === second[index + 1] && first[index + 1] === second[index] && first.slice(index + 2) === second.slice(index + 2);
}

/** Returns the Levenshtein distance, except that a single swap of adjacent letters counts as one edit. */
function countEdits(first, second) {
    const editCount = distance(first, second);
    return editCount === 2 && isTransposition(first, second) ? 1 : editCount;
}

/** Returns the number of edits that turn `term` into `candidate`, or Infinity past the term's limit. */
export function countTypos({text, maxTypoCount}, candidate) {
    if (Math.abs(candidate.length - text.length) > maxTypoCount) {
        return Infinity;
    }
    const editCount = countEdits(text, candidate);
    return editCount <= maxTypoCount ? editCount : Infinity;
}

/** Returns the fewest edits that turn `term` into a prefix of `candidate`, or Infinity past the term's limit. */
export function countPrefixTypos(term, candidate) {
    const {text, maxTypoCount} = term;
    const minLength = text.length - maxTypoCount;
    const longestPrefix = candidate.slice(0, text.length + maxTypoCount);
    if (longestPrefix.length < minLength || !canContainTerm(term, longestPrefix)) {
        return Infinity;
    }

    let typoCount = Infinity;
    let length = minLength;
    while (length <= longestPrefix.length) {
        const editCount = countEdits(text, longestPrefix.slice(0, length));
        typoCount = Math.min(typoCount, editCount);
        // Each further character removes at most one edit, and a transposition one more, so shorter steps cannot reach the limit.
        length += Math.max(1, editCount - maxTypoCount - 1);
    }
    return typoCount <= maxTypoCount ? typoCount : Infinity;
}
