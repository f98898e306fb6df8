import {randomInt} from 'node:crypto';

const SLUG_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';
const SLUG_LENGTH = 10;
const SLUG_PATTERN = new RegExp(`^[${SLUG_ALPHABET}]{${SLUG_LENGTH}}(?![${SLUG_ALPHABET}])`);

export function generateShareSlug() {
    return Array.from({length: SLUG_LENGTH}, () => SLUG_ALPHABET[randomInt(SLUG_ALPHABET.length)]).join('');
}

/** Returns the slug at the start of `pathSegment`, or null. A link copied from a sentence can end with that sentence's punctuation. */
export function parseShareSlug(pathSegment) {
    return pathSegment.match(SLUG_PATTERN)?.[0] ?? null;
}
