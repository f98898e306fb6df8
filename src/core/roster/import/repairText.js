const FULL_WIDTH_CHARACTERS = /[\uff01-\uff5e]+/g;

/** What a mail client inserts where it wraps a line: the "=" of quoted-printable, white space, and the quote marks of a reply. */
const WRAP = '=?\\s[\\s>]*';
const WRAPS = new RegExp(WRAP, 'g');
const OPTIONAL_WRAP = `(?:${WRAP})?`;
const CODE = `\\d(?:${OPTIONAL_WRAP}\\d){7}`;
const COMMA = `(?:,|%${OPTIONAL_WRAP}2${OPTIONAL_WRAP}[Cc])`;
const SEPARATOR = `(?:${OPTIONAL_WRAP}(?:${COMMA}|-))+${OPTIONAL_WRAP}`;
/** Two or more whole codes, the first two separated by a comma, wrapped at any offset. White space alone between two codes ends the match. */
const ROSTER_CODES = new RegExp(`(?<!\\d)${CODE}${OPTIONAL_WRAP}${COMMA}(?:${SEPARATOR}|${WRAP})?${CODE}(?:(?:${SEPARATOR})?${CODE})*(?!\\d)`, 'g');

/** Replaces full-width characters with ASCII, and puts a roster code that was wrapped back on one line. */
export function repairText(text) {
    return text
        .replace(FULL_WIDTH_CHARACTERS, (characters) => characters.normalize('NFKC'))
        .replace(ROSTER_CODES, (rosterCode) => rosterCode.replace(WRAPS, ''));
}
