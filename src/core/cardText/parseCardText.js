/**
 * @typedef {object} CardTextToken
 * @property {'text'|'symbol'|'term'} type
 * @property {string} text The visible text. For a symbol, the word between the braces.
 * @property {boolean} isBold
 * @property {string} [symbol] The lowercase name of a symbol token. It may be one that the app has no icon for.
 * @property {string} [termId] The glossary term of a term token.
 */

const BOLD_PATTERN = /\*\*([^]+?)\*\*/g;
const SYMBOL_PATTERN = /\{ *([^\s{}][^{}\n]*?) *\}/g;
const UNSPACED_SYMBOL_PATTERN = /[\w}](?=\{)|\}(?=\w)/g;
/** A symbol beside its own word, as in `{hit} Hit` or `Hit {hit}`. */
const CAPTIONED_SYMBOL_PATTERN = /\{(\w+)\} (?=\1\b)| \{(\w+)\}(?<=\b\2 \{\w+\})/gi;
/** The symbols that start a line, before a sentence or a bold name. */
const TRIGGER_SYMBOLS_PATTERN = /^\{\w+\}(?: ?\{\w+\})*(?= [A-Z*])/gm;

/** `String.split` puts the text of a pattern's one capture group at the odd indexes. */
function isCaptureIndex(index) {
    return index % 2 === 1;
}

/**
 * Splits text at its `{symbol}` markup and leaves every other character as it is.
 * @returns {CardTextToken[]}
 */
export function parseSymbols(text, isBold = false) {
    return text
        .split(SYMBOL_PATTERN)
        .map((part, index) => (isCaptureIndex(index) ? {type: 'symbol', text: part, symbol: part.toLowerCase(), isBold} : {type: 'text', text: part, isBold}))
        .filter((token) => token.text !== '');
}

/**
 * Parses `**bold**` and `{symbol}` markup. An unpaired delimiter stays in the text.
 * @returns {CardTextToken[]}
 */
export function parseCardText(text) {
    return (text ?? '').split(BOLD_PATTERN).flatMap((part, index) => parseSymbols(part, isCaptureIndex(index)));
}

/** Converts `{wild} The target` to `({wild}) The target`, so that in plain text the symbol's word is not read as part of the sentence. */
export function parenthesizeTriggerSymbols(text) {
    return text.replace(TRIGGER_SYMBOLS_PATTERN, '($&)');
}

/** Removes the markup. Each symbol becomes a separate word, so `2{wild}{hit}` gives `2 wild hit`, unless that word already stands beside it. */
export function convertToPlainText(text) {
    const markup = text ?? '';
    const textWithSymbols = markup.includes('**') ? markup.replace(BOLD_PATTERN, '$1') : markup;

    if (!textWithSymbols.includes('{')) {
        return textWithSymbols;
    }
    return textWithSymbols.replace(UNSPACED_SYMBOL_PATTERN, '$& ').replace(CAPTIONED_SYMBOL_PATTERN, '').replace(SYMBOL_PATTERN, '$1');
}
