import {MAX_QUANTITY} from 'server/domain/limits';
import {getEntryItem, getItemRowsById, listBoxSetItems} from './items';

/**
 * @typedef {object} ItemOwnership
 * @property {number} quantity The individually marked copies plus `boxedQuantity`, at most MAX_QUANTITY.
 * @property {number} boxedQuantity The copies in owned box sets.
 * @property {string[]} boxSetIds The owned box sets that hold the item.
 */

/**
 * Each Map holds the owned items of one item type, by id.
 *
 * @typedef {object} Ownership
 * @property {Map<string, ItemOwnership>} box
 * @property {Map<string, ItemOwnership>} miniature
 * @property {Map<string, ItemOwnership>} card
 * @property {Set<string>} miniatureCharacterIds The characters of the owned miniatures.
 */

const NOT_OWNED = {quantity: 0, boxedQuantity: 0, boxSetIds: []};

/**
 * Derives what a player owns from the explicit marks, which are all that is stored. A mark on an item that left the catalog is ignored.
 *
 * @param {{content: {itemType: string, itemId: string, quantity: number}}[]} ownedItems
 * @returns {Ownership}
 */
export function deriveOwnership(ownedItems, catalog) {
    const ownership = {box: new Map(), miniature: new Map(), card: new Map()};

    for (const {content} of ownedItems) {
        if (content.quantity > 0 && getItemRowsById(catalog, content.itemType).has(content.itemId)) {
            ownership[content.itemType].set(content.itemId, {...NOT_OWNED, quantity: content.quantity});
        }
    }
    for (const [boxSetId, {quantity}] of ownership.box) {
        for (const item of listBoxSetItems(catalog.boxSetsById.get(boxSetId), catalog)) {
            ownership[item.itemType].set(item.itemId, addBoxedCopies(getItemOwnership(ownership, item), boxSetId, quantity));
        }
    }

    const miniatures = [...ownership.miniature.keys()].map((id) => catalog.miniaturesById.get(id));
    return {...ownership, miniatureCharacterIds: new Set(miniatures.flatMap(({characterIds}) => characterIds))};
}

function addBoxedCopies({quantity, boxedQuantity, boxSetIds}, boxSetId, copyCount) {
    return {
        quantity: Math.min(quantity + copyCount, MAX_QUANTITY),
        boxedQuantity: Math.min(boxedQuantity + copyCount, MAX_QUANTITY),
        boxSetIds: boxSetIds.includes(boxSetId) ? boxSetIds : [...boxSetIds, boxSetId],
    };
}

/** @returns {ItemOwnership} */
export function getItemOwnership(ownership, {itemType, itemId}) {
    return ownership[itemType].get(itemId) ?? NOT_OWNED;
}

export function isItemOwned(ownership, {itemType, itemId}) {
    return ownership[itemType].has(itemId);
}

/** A character is owned through its card or any miniature of it. A custom card cannot be bought, so it always counts as owned. */
export function isEntryOwned(ownership, entry) {
    return (
        Boolean(entry.isCustom) || isItemOwned(ownership, getEntryItem(entry)) || (entry.type === 'character' && ownership.miniatureCharacterIds.has(entry.id))
    );
}
