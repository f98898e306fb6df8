import {splitWords} from 'core/search/normalizeText';

const LINE_BREAKS = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
/** A horizontal rule or a code fence. */
const PUNCTUATION_LINE = /^[\s!-/:-@[-`{-~–—•]*$/;
const BULLET = /^[-*+•–—>]\s+/;

/** "1.", "2)", "1x", "a)" or "[x]". Other symbols need no pattern, because names are compared without punctuation. */
const LIST_MARKER = /^\W{0,4}(?:\d{1,2}(?: ?x)?[.):\s]|[a-z][.)\]]\s)/i;
/** A threat value, a quantity, a label, or capital letters such as the "R" of a restricted card. */
const TRAILING_ANNOTATION =
    /[\s,:;|"([–—-]{1,4}(?:[Tt]?(\d{1,2})(?:pts?)?|x\d|[A-Z]{1,2}|[Tt]hreat|[Pp]ts|[Pp]oints|[Ll]eader|[Rr]estricted)[\s)\]|*_.,;"]{0,4}$/;
const PARENTHESIZED_THREAT = /\(\d{1,2}\)$/;

const MAX_NAME_TEXT_LENGTH = 160;
const MAX_HEADING_LENGTH = 40;
const HEADINGS = [
    {pattern: /^(characters?|heroes|models)( cards?)?$/, sections: ['characters']},
    {pattern: /^((team )?tactics?|ttcs?)( cards?)?$/, sections: ['tactics']},
    {pattern: /^secures?( cris[ie]s)?( cards?)?$/, sections: ['secure']},
    {pattern: /^extract(ion)?s?( cris[ie]s)?( cards?)?$/, sections: ['extract']},
    {pattern: /^cris[ie]s( cards?)?$/, sections: ['secure', 'extract']},
];

export function hasLetter(text) {
    return /[a-z]/i.test(text);
}

/** @returns {{text: string, isParagraphStart: boolean}[]} The lines with content. A paragraph starts below a line without any. */
export function splitLines(text) {
    const lineTexts = text.split(LINE_BREAKS).map((line) => (PUNCTUATION_LINE.test(line) ? '' : line.trim().replace(BULLET, '')));
    return lineTexts.map((lineText, index) => ({text: lineText, isParagraphStart: lineTexts[index - 1] === ''})).filter((line) => line.text !== '');
}

/** Returns the roster sections that a heading such as "Team Tactics (10)" introduces, or null if `text` is not a heading. */
export function parseHeading(text) {
    if (text.length > MAX_HEADING_LENGTH) {
        return null;
    }
    const label = splitWords(text.replace(/\d+/g, '')).join(' ');
    return HEADINGS.find(({pattern}) => pattern.test(label))?.sections ?? null;
}

/**
 * @typedef {object} NameReading
 * @property {string} nameText
 * @property {string[]} words The normalized words of `nameText`.
 * @property {string} compactName `words` without spaces.
 * @property {?number} threat
 */
function createReading(nameText, threat) {
    const words = splitWords(nameText);
    return {nameText, words, compactName: words.join(''), threat};
}

/**
 * Removes the list marker and the trailing annotations of `text` one at a time, because each may be part of the name.
 * @returns {NameReading[]} The last is the shortest. Text longer than MAX_NAME_TEXT_LENGTH has none.
 */
export function listNameReadings(text) {
    if (text.length > MAX_NAME_TEXT_LENGTH) {
        return [];
    }
    // "Drone (2)" is Drone with threat 2, not the character "Drone 2".
    const readings = PARENTHESIZED_THREAT.test(text) ? [] : [createReading(text, null)];
    let threat = null;
    for (let match = TRAILING_ANNOTATION.exec(text); match; match = TRAILING_ANNOTATION.exec(text.slice(0, match.index))) {
        threat = match[1] ? Number(match[1]) : threat;
        readings.push(createReading(text.slice(0, match.index), threat));
    }
    return LIST_MARKER.test(text)
        ? readings.flatMap((reading) => [reading, createReading(reading.nameText.replace(LIST_MARKER, ''), reading.threat)])
        : readings;
}
