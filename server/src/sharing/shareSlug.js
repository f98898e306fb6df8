import {randomInt} from 'node:crypto';
import {ApiError} from '../ApiError.js';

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

export function createUnknownSlugError() {
    return new ApiError(404, 'roster_not_found', 'slug is unknown or revoked');
}
