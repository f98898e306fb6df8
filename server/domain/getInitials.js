const MINOR_WORDS = new Set(['a', 'an', 'and', 'of', 'the']);
const PUNCTUATION = /[!-/:-@[-`{-~‘’“”…«»¡¿]/g;

/** Returns up to two capital letters that stand for `name` on art without an image. */
export function getInitials(name) {
    const words = name
        .normalize('NFC')
        .split(/[\s\-–—]+/)
        .map((word) => word.replace(PUNCTUATION, ''))
        .filter(Boolean);
    const majorWords = words.filter((word) => !MINOR_WORDS.has(word.toLowerCase()));

    return (majorWords.length > 0 ? majorWords : words)
        .slice(0, 2)
        .map((word) => String.fromCodePoint(word.codePointAt(0)).toUpperCase())
        .join('');
}
