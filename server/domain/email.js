import {countCodePoints, MAX_EMAIL_LENGTH} from './limits.js';

const ALPHANUMERIC = 'a-z0-9\\u00c0-\\u1fff\\u3040-\\ud7ff';
const LOCAL_ATOM = `[${ALPHANUMERIC}!#$%&'*+/=?^_\`{|}~-]+`;
const DOMAIN_LABEL = `[${ALPHANUMERIC}-]+`;
const EMAIL_PATTERN = new RegExp(`^${LOCAL_ATOM}(\\.${LOCAL_ATOM})*@${DOMAIN_LABEL}(\\.${DOMAIN_LABEL})+$`);

export function normalizeEmail(email) {
    return email.trim().toLowerCase().normalize('NFC');
}

/** Returns whether `email`, once normalized, is exactly one address without a display name. */
export function isValidEmail(email) {
    const normalizedEmail = normalizeEmail(email);
    return countCodePoints(normalizedEmail) <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(normalizedEmail);
}
