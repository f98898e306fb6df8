import {SIGN_IN_CODE_LENGTH} from './limits.js';

const DIGIT_GROUP_PATTERN = /\d+(?:[ -]\d+)*/g;

/** Returns the digits of the code field after its text changed. A pasted code replaces `previousCode`, even from within a sentence. */
export function parseCodeInput(text, previousCode = '') {
    const normalizedText = text.normalize('NFKC');
    const insertedText = normalizedText.startsWith(previousCode) ? normalizedText.slice(previousCode.length) : normalizedText;
    const pastedCode = (insertedText.match(DIGIT_GROUP_PATTERN) ?? []).map(removeNonDigits).find((digits) => digits.length === SIGN_IN_CODE_LENGTH);
    return pastedCode ?? removeNonDigits(normalizedText).slice(0, SIGN_IN_CODE_LENGTH);
}

function removeNonDigits(text) {
    return text.replace(/\D/g, '');
}
