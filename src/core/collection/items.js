/**
 * Something that a player can own copies of.
 *
 * @typedef {{itemType: 'box'|'miniature'|'card', itemId: string}} Item
 */

export const ITEM_TYPES = ['box', 'miniature', 'card'];

/**
 * Returns the item that an entry's Owned control marks. For a character it is the entry's stat card.
 *
 * @returns {Item}
 */
export function getEntryItem({type, id, cardId}) {
    switch (type) {
        case 'boxSet':
            return {itemType: 'box', itemId: id};
        case 'miniature':
            return {itemType: 'miniature', itemId: id};
        default:
            return {itemType: 'card', itemId: cardId};
    }
}

/** Returns the `id` and `content` of the synced record that marks `quantity` copies of an item. */
export function createOwnedItem({itemType, itemId}, quantity) {
    return {id: `${itemType}:${itemId}`, content: {itemType, itemId, quantity}};
}

/**
 * Returns one item for each copy in a box set, without dangling ids.
 *
 * @returns {Item[]}
 */
export function listBoxSetItems({miniatureIds, cardIds}, catalog) {
    return [
        ...miniatureIds.filter((itemId) => catalog.miniaturesById.has(itemId)).map((itemId) => ({itemType: 'miniature', itemId})),
        ...cardIds.filter((itemId) => catalog.cardsById.has(itemId)).map((itemId) => ({itemType: 'card', itemId})),
    ];
}

export function getItemRowsById(catalog, itemType) {
    return {box: catalog.boxSetsById, miniature: catalog.miniaturesById, card: catalog.cardsById}[itemType];
}
