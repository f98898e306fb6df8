import {randomInt} from 'node:crypto';

const SLUG_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';
const SLUG_LENGTH = 10;
const SLUG_PATTERN = new RegExp(`^[${SLUG_ALPHABET}]{${SLUG_LENGTH}}$`);

export function generateShareSlug() {
    return Array.from({length: SLUG_LENGTH}, () => SLUG_ALPHABET[randomInt(SLUG_ALPHABET.length)]).join('');
}

export function isShareSlug(text) {
    return SLUG_PATTERN.test(text);
}
