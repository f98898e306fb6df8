const MINOR_WORDS = new Set(['a', 'an', 'and', 'as', 'at', 'but', 'by', 'de', 'for', 'from', 'in', 'into', 'of', 'on', 'or', 'the', 'to', 'with']);
const WORD_PATTERN = /[\p{L}\d]+(?:(?:\.?['’]|[.&])[\p{L}\d]+)*/gu;
const CONTRACTION_PATTERN = /^.['’](s|t|d|m|ll|re|ve|all)$/;

/** Dotted initials, `R&D`, a model number, two consonants other than a title, a Roman numeral, or a common acronym. */
const ACRONYM_PATTERN = /[.&\d]|^(?!MR|MS|DR|ST|JR|SR)[B-DF-HJ-NP-TV-XZ]{2}$|^(II|III|IV|VI|VII|VIII|IX|AI|DNA|EMP|ESP|UFO|UV)$/u;

function capitalizeWord(word) {
    const lowercaseWord = word.toLowerCase();
    // One letter and an apostrophe start a name, as in O'Hara, unless the word is a contraction.
    const prefixPattern = CONTRACTION_PATTERN.test(lowercaseWord) ? /^./u : /^.(['’].)?/u;
    return lowercaseWord.replace(prefixPattern, (prefix) => prefix.toUpperCase());
}

function isInsidePhrase(title, word, offset) {
    return /[\p{L}\d,;&][ -]$/u.test(title.slice(0, offset)) && /^[ -]["'‘“]?[\p{L}\d]/u.test(title.slice(offset + word.length));
}

function isMinorWord(title, word, offset) {
    // At either end of a compound the word is not minor: compare "the A-Frame" and "Built-In Radar" with "Man-at-Arms".
    const isCompoundEdge = (title[offset - 1] === '-') !== (title[offset + word.length] === '-');
    return MINOR_WORDS.has(word.toLowerCase()) && isInsidePhrase(title, word, offset) && !isCompoundEdge;
}

/** Converts the uppercase words of `title`: "KEY TO THE CITY" becomes "Key to the City". A word that has a lowercase letter is kept. */
export function convertToTitleCase(title) {
    return title.replace(WORD_PATTERN, (word, offset) => {
        if (word !== word.toUpperCase()) {
            return word;
        }
        if (ACRONYM_PATTERN.test(word)) {
            return word.replace(/(['’])S$/, '$1s');
        }
        return isMinorWord(title, word, offset) ? word.toLowerCase() : capitalizeWord(word);
    });
}
