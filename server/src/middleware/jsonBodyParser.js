import express from 'express';

const MAX_BODY_SIZE = '256kb';

/** JSON can carry these characters and PostgreSQL cannot store them. The resulting 500 would be retried forever. */
function rejectUnstorableText(key, value) {
    if (typeof value === 'string' && (value.includes('\0') || !value.isWellFormed())) {
        throw new SyntaxError(`${key} must not contain a NUL character or an unpaired surrogate`);
    }
    return value;
}

export function createJsonBodyParser() {
    return express.json({limit: MAX_BODY_SIZE, reviver: rejectUnstorableText});
}
