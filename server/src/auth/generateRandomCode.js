import {randomInt} from 'node:crypto';
import {SIGN_IN_CODE_LENGTH} from '../../domain/limits.js';

export function generateRandomCode() {
    return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}
