import {isValidEmail, normalizeEmail} from '../../domain/email.js';
import {MAX_EMAIL_LENGTH} from '../../domain/limits.js';
import {ApiError} from '../ApiError.js';

export function parseEmail(email) {
    if (!isValidEmail(email)) {
        throw new ApiError(400, 'invalid_email', `email must be one address of at most ${MAX_EMAIL_LENGTH} characters`);
    }
    return normalizeEmail(email);
}
