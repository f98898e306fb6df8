import express from 'express';
import {isStorableText, UNSTORABLE_TEXT_MESSAGE} from '../db/storableText.js';

const MAX_BODY_SIZE = '256kb';

/** The query would fail with a 500, which the app retries forever. */
function rejectUnstorableText(key, value) {
    if (typeof value === 'string' && !isStorableText(value)) {
        throw new SyntaxError(`${key} ${UNSTORABLE_TEXT_MESSAGE}`);
    }
    return value;
}

export function createJsonBodyParser() {
    return express.json({limit: MAX_BODY_SIZE, reviver: rejectUnstorableText});
}
