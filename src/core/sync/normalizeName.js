const WHITESPACE_AND_CONTROL_CHARACTERS = /[\s\p{Cc}]+/gu;

/** Returns a typed or pasted name as it is saved: on one line, with single spaces. */
export function normalizeName(name) {
    return name.replace(WHITESPACE_AND_CONTROL_CHARACTERS, ' ').trim();
}
