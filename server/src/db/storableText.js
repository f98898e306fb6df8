export const UNSTORABLE_TEXT_MESSAGE = 'must not contain a NUL character or an unpaired surrogate';

/** JSON can carry characters that PostgreSQL cannot store. */
export function isStorableText(text) {
    return !text.includes('\0') && text.isWellFormed();
}
