const MINOR_WORDS = new Set(['a', 'an', 'and', 'of', 'the']);
const PUNCTUATION = /[!-/:-@[-`{-~‘’“”…«»¡¿]/g;

const removePunctuation = (word) => word.replace(PUNCTUATION, '');
const splitAtDashes = (word) => word.split(/[-–—]/).map(removePunctuation).filter(Boolean);

/** Returns up to two capital letters that stand for `name` on art without an image. */
export function getInitials(name) {
    const words = name.normalize('NFC').split(/\s+/);
    // Minor words are removed before the split at dashes, because the "A" of "A-Frame" is not an article.
    const majorParts = words.filter((word) => !MINOR_WORDS.has(removePunctuation(word).toLowerCase())).flatMap(splitAtDashes);

    return (majorParts.length > 0 ? majorParts : words.flatMap(splitAtDashes))
        .slice(0, 2)
        .map((part) => String.fromCodePoint(part.codePointAt(0)).toUpperCase())
        .join('');
}
