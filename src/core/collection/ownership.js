import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import {MAX_QUANTITY} from 'server/domain/limits';
import {getEntryMiniatureIds, getItemBoxSetIds, getItemIndex} from './itemIndex';
import {getEntryItem} from './items';

/**
 * A player's explicit marks, which are all that is stored, joined with the catalog. The functions below derive an item's
 * ownership when it is read, so a toggle does not visit the contents of every owned box set.
 *
 * @typedef {object} Ownership
 * @property {Object<string, Map<string, number>>} markedQuantities By item type and item id.
 * @property {import('./itemIndex').ItemIndex} itemIndex
 */

/**
 * @typedef {object} ItemOwnership
 * @property {number} quantity The individually marked copies plus `boxedQuantity`, at most MAX_QUANTITY.
 * @property {number} boxedQuantity The copies in owned box sets.
 * @property {string[]} boxSetIds The owned box sets that hold the item.
 */

/**
 * A mark on an item that left the catalog is ignored.
 *
 * @param {{content: {itemType: string, itemId: string, quantity: number}}[]} ownedItems
 * @returns {Ownership}
 */
export function deriveOwnership(ownedItems, catalog) {
    const itemIndex = getItemIndex(catalog);
    const markedQuantities = {box: new Map(), miniature: new Map(), card: new Map()};

    ownedItems.forEach(({content: {itemType, itemId, quantity}}) => {
        if (quantity > 0 && itemIndex.boxSetIds[itemType].has(itemId)) {
            markedQuantities[itemType].set(itemId, quantity);
        }
    });
    return {markedQuantities, itemIndex};
}

/** @returns {ItemOwnership} */
export function getItemOwnership({markedQuantities, itemIndex}, {itemType, itemId}) {
    const boxSetIds = getItemBoxSetIds(itemIndex, itemType, itemId).filter((boxSetId) => markedQuantities.box.has(boxSetId));
    const boxedQuantity = sumBy(boxSetIds, (boxSetId) => markedQuantities.box.get(boxSetId));
    const quantity = boxedQuantity + (markedQuantities[itemType].get(itemId) ?? 0);

    return {quantity: Math.min(quantity, MAX_QUANTITY), boxedQuantity: Math.min(boxedQuantity, MAX_QUANTITY), boxSetIds: uniq(boxSetIds)};
}

function isBoxedOrMarked(markedQuantities, itemType, itemId, boxSetIds) {
    return boxSetIds.some((boxSetId) => markedQuantities.box.has(boxSetId)) || markedQuantities[itemType].has(itemId);
}

export function isItemOwned({markedQuantities, itemIndex}, {itemType, itemId}) {
    return isBoxedOrMarked(markedQuantities, itemType, itemId, getItemBoxSetIds(itemIndex, itemType, itemId));
}

export function countOwnedItems({markedQuantities, itemIndex}, itemType) {
    let ownedCount = 0;
    itemIndex.boxSetIds[itemType].forEach((boxSetIds, itemId) => {
        if (isBoxedOrMarked(markedQuantities, itemType, itemId, boxSetIds)) {
            ownedCount += 1;
        }
    });
    return ownedCount;
}

/** A character is owned through its card or any miniature of it. A custom card cannot be bought, so it always counts as owned. */
export function isEntryOwned(ownership, entry) {
    if (entry.isCustom || isItemOwned(ownership, getEntryItem(entry))) {
        return true;
    }
    return getEntryMiniatureIds(ownership.itemIndex, entry).some((itemId) => isItemOwned(ownership, {itemType: 'miniature', itemId}));
}
