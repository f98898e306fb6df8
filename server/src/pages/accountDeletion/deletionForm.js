import {SIGN_IN_CODE_LENGTH} from '../../../domain/limits.js';
import {parseCodeInput} from '../../../domain/parseCodeInput.js';
import {ApiError} from '../../ApiError.js';

export const CONFIRMATION_KEYWORD = 'DELETE';

/** `intent` is the value of the button that submitted the form. */
const FIELD_NAMES = ['intent', 'email', 'code', 'confirmation'];

/** Returns each field as typed, or as '' if `request` has no single value for it. */
export function readForm({body = {}}) {
    return Object.fromEntries(FIELD_NAMES.map((name) => [name, typeof body[name] === 'string' ? body[name] : '']));
}

export function parseCode(text) {
    const code = parseCodeInput(text);
    if (code.length !== SIGN_IN_CODE_LENGTH) {
        throw new ApiError(400, 'incomplete_code', `code must have ${SIGN_IN_CODE_LENGTH} digits, received ${code.length}`);
    }
    return code;
}

export function assertConfirmed(confirmation) {
    if (confirmation.normalize('NFKC').trim().toUpperCase() !== CONFIRMATION_KEYWORD) {
        throw new ApiError(400, 'not_confirmed', `confirmation must be "${CONFIRMATION_KEYWORD}"`);
    }
}
