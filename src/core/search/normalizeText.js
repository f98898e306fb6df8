import deburr from 'lodash/deburr';

const FOLDABLE_CHARACTERS = /[^a-z A-Z0-9]/g;
/** A slash or an em dash stands between two words. Braces delimit a game symbol, which is searched as a separate word. */
const SPACING_CHARACTER = /[\s/\u2014{}]/;
const IGNORED_CHARACTERS = /[^\p{Ll}\p{Lo}\p{N}]/gu;
const WORD_SEPARATORS = /[-\u2010-\u2015_,;:&+()[\]]/g;

const foldedCharacters = new Map();

/** Returns the normalized form of one UTF-16 code unit: zero or more lowercase letters, digits or spaces. */
function foldCharacter(character) {
    let folded = foldedCharacters.get(character);
    if (folded === undefined) {
        folded = SPACING_CHARACTER.test(character) ? ' ' : deburr(character.normalize('NFKD')).toLowerCase().replace(IGNORED_CHARACTERS, '');
        foldedCharacters.set(character, folded);
    }
    return folded;
}

/** Lowercases `text` and removes its accents and punctuation: "K’Tharr, Ash-Walker" becomes "ktharr ashwalker". */
export function normalizeText(text) {
    return text.replace(FOLDABLE_CHARACTERS, foldCharacter).toLowerCase();
}

/** Returns, for each character of `normalizeText(text)`, the offset in `text` of the character that it comes from. */
export function getSourceOffsets(text) {
    const sourceOffsets = [];
    for (let offset = 0; offset < text.length; offset += 1) {
        for (let count = foldCharacter(text[offset]).length; count > 0; count -= 1) {
            sourceOffsets.push(offset);
        }
    }
    return sourceOffsets;
}

/** Replaces the punctuation between words with spaces. A hyphen separates words; an apostrophe or a dot does not. */
export function separateWords(text) {
    return text.replace(WORD_SEPARATORS, ' ');
}

/** Returns the normalized words of `text`. */
export function splitWords(text) {
    return normalizeText(separateWords(text)).split(' ').filter(Boolean);
}
