import {getRowsByIds} from 'core/catalog/getRowsByIds';
import {MAX_QUANTITY} from 'server/domain/limits';
import {getEntryItem, getItemRowsById} from './items';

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

const NOT_OWNED = createItemOwnership(0);

/**
 * Derives what a player owns from the explicit marks, which are all that is stored. A mark on an item that left the catalog is ignored.
 *
 * @param {{content: {itemType: string, itemId: string, quantity: number}}[]} ownedItems
 * @returns {Ownership}
 */
export function deriveOwnership(ownedItems, catalog) {
    const ownership = {box: new Map(), miniature: new Map(), card: new Map(), miniatureCharacterIds: new Set()};

    for (const {content} of ownedItems) {
        if (content.quantity > 0 && getItemRowsById(catalog, content.itemType).has(content.itemId)) {
            ownership[content.itemType].set(content.itemId, createItemOwnership(content.quantity));
        }
    }
    ownership.box.forEach(({quantity}, boxSetId) => {
        const {miniatureIds, cardIds} = catalog.boxSetsById.get(boxSetId);
        addBoxedCopies(ownership.miniature, getRowsByIds(catalog.miniaturesById, miniatureIds), boxSetId, quantity);
        addBoxedCopies(ownership.card, getRowsByIds(catalog.cardsById, cardIds), boxSetId, quantity);
    });
    for (const miniatureId of ownership.miniature.keys()) {
        catalog.miniaturesById.get(miniatureId).characterIds.forEach((characterId) => ownership.miniatureCharacterIds.add(characterId));
    }
    return ownership;
}

function createItemOwnership(quantity) {
    return {quantity, boxedQuantity: 0, boxSetIds: []};
}

/** Updates `itemOwnershipsById` in place. */
function addBoxedCopies(itemOwnershipsById, rows, boxSetId, copyCount) {
    rows.forEach(({id}) => {
        const itemOwnership = itemOwnershipsById.get(id) ?? createItemOwnership(0);
        itemOwnership.quantity = Math.min(itemOwnership.quantity + copyCount, MAX_QUANTITY);
        itemOwnership.boxedQuantity = Math.min(itemOwnership.boxedQuantity + copyCount, MAX_QUANTITY);
        if (!itemOwnership.boxSetIds.includes(boxSetId)) {
            itemOwnership.boxSetIds.push(boxSetId);
        }
        itemOwnershipsById.set(id, itemOwnership);
    });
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
