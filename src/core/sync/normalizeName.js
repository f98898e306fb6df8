const WHITESPACE_AND_CONTROL_CHARACTERS = /[\s\p{Cc}]+/gu;

/** Soft hyphens, zero-width spaces and direction controls, which text copied from a web page or a chat carries. */
const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069]/g;

/** Returns a typed or pasted name as it is saved: in NFC, on one line, with single spaces. */
export function normalizeName(name) {
    return name.replace(INVISIBLE_CHARACTERS, '').replace(WHITESPACE_AND_CONTROL_CHARACTERS, ' ').trim().normalize('NFC');
}
