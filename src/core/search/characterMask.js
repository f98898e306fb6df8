/* eslint no-bitwise: off */

/** Returns a bit set of the characters of `text`. Characters whose codes are equal modulo 32 share a bit. */
export function getCharacterMask(text) {
    let mask = 0;
    for (let index = 0; index < text.length; index += 1) {
        mask |= 1 << text.charCodeAt(index);
    }
    return mask;
}

/** Returns false if the text of `characterMask` lacks more characters of the term than it may have typos. It reads no string. */
export function canMaskContainTerm(term, characterMask) {
    let missingBits = term.characterMask & ~characterMask;
    for (let typoCount = 0; typoCount < term.maxTypoCount; typoCount += 1) {
        // Clears the lowest set bit.
        missingBits &= missingBits - 1;
    }
    return missingBits === 0;
}
