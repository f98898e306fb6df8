import {countCodePoints, MAX_EMAIL_LENGTH} from './limits.js';

const ALPHANUMERIC = 'a-z0-9\\u00c0-\\u1fff\\u3040-\\ud7ff';
const LOCAL_ATOM = `[${ALPHANUMERIC}!#$%&'*+/=?^_\`{|}~-]+`;
const DOMAIN_LABEL = `[${ALPHANUMERIC}-]+`;
const EMAIL_PATTERN = new RegExp(`^${LOCAL_ATOM}(\\.${LOCAL_ATOM})*@${DOMAIN_LABEL}(\\.${DOMAIN_LABEL})+$`);
/** Zero-width spaces and text direction marks, which an address copied from a contact or a web page can carry. */
const INVISIBLE_CHARACTERS = /[\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069]/g;

/** NFKC converts the full-width characters of East Asian keyboards to ASCII. */
export function normalizeEmail(email) {
    return email.normalize('NFKC').replace(INVISIBLE_CHARACTERS, '').replace(/[‘’]/g, "'").trim().toLowerCase();
}

/** Returns whether `email`, once normalized, is exactly one address without a display name. */
export function isValidEmail(email) {
    const normalizedEmail = normalizeEmail(email);
    return countCodePoints(normalizedEmail) <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(normalizedEmail);
}
