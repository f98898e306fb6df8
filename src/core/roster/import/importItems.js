/**
 * One code or name of the pasted text.
 *
 * @typedef {object} ImportItem
 * @property {string} sourceText
 * @property {import('core/catalog/entries').Entry[]} candidates Empty when `skipReason` is set.
 * @property {boolean} isCertain False when the player must choose among `candidates` or confirm the only one.
 * @property {?('item_code'|'unknown_code'|'partial_code'|'unknown_name'|'unknown_custom_card'|'not_in_code')} skipReason
 */

/** @returns {ImportItem} */
export function createMatchedItem(sourceText, candidates, isExact) {
    return {sourceText, candidates, isCertain: isExact && candidates.length === 1, skipReason: null};
}

/** @returns {ImportItem} */
export function createSkippedItem(sourceText, skipReason) {
    return {sourceText, candidates: [], isCertain: true, skipReason};
}

export function isCertainMatch({isCertain, skipReason}) {
    return isCertain && skipReason === null;
}
