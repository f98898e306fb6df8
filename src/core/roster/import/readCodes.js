import {createMatchedItem, createSkippedItem} from './importItems';

export const CODE_LENGTH = 8;
/** Shorter numbers occur in card names and as threat values. */
const CODE_DIGITS = /\d{5}/;
/** Up to 8 digits, with the hyphen that attaches an item to a character. A run of digits therefore splits every 8. */
const CODE_TOKENS = /-?\d{5,8}|(?<=\d{8})\d{1,4}|(?<=\d{8},\d{8},)\d{1,4}/g;
/** A spreadsheet stores a code as a number, without leading zeros, unless a hyphen attaches an item to it. */
const NUMBER_WITH_LEADING_ZERO = /(?<![\d-])0\d{7}(?!-)/;
/** A link that has passed through a redirect is percent-encoded twice. */
const PERCENT_ESCAPES = /%(?:25)?([0-9a-f]{2})/gi;

export function hasCode(text) {
    return CODE_DIGITS.test(text);
}

/** @param {boolean} hasLeadingZeros Whether other codes of the line kept theirs. A short code may then be truncated, so its match is uncertain. */
function readCode(token, entriesByCode, hasLeadingZeros) {
    const isAttached = token[0] === '-';
    const code = isAttached ? token.slice(1) : token;
    const isShort = code.length < CODE_LENGTH;
    const entry = entriesByCode.get(isShort && code[0] !== '0' ? code.padStart(CODE_LENGTH, '0') : code);
    if (entry) {
        return createMatchedItem(code, [entry], !(isShort && hasLeadingZeros));
    }
    if (isShort) {
        return createSkippedItem(code, 'partial_code');
    }
    return createSkippedItem(code, isAttached ? 'item_code' : 'unknown_code');
}

/** Returns one item for each export code in `line`, which may be a link. */
export function readCodes(line, entriesByCode) {
    if (!hasCode(line)) {
        return [];
    }
    // `decodeURIComponent` would throw on a stray percent sign.
    const decodedLine = line.replace(PERCENT_ESCAPES, (_escape, hexDigits) => String.fromCharCode(parseInt(hexDigits, 16)));
    const hasLeadingZeros = NUMBER_WITH_LEADING_ZERO.test(decodedLine);
    return (decodedLine.match(CODE_TOKENS) ?? []).map((token) => readCode(token, entriesByCode, hasLeadingZeros));
}
