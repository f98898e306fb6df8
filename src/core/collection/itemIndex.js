import {memoizeByIdentity} from 'core/memoizeByIdentity';
import {getItemRowsById, ITEM_TYPES, listBoxSetItems} from './items';

/**
 * The catalog's id arrays, inverted.
 *
 * @typedef {object} ItemIndex
 * @property {Object<string, Map<string, string[]>>} boxSetIds By item type and item id: the box set of each boxed copy. Every catalog item has a key.
 * @property {Map<string, string[]>} miniatureIdsByCharacterId
 */

/** @returns {ItemIndex} */
export const getItemIndex = memoizeByIdentity((catalog) => ({boxSetIds: indexBoxSetIds(catalog), miniatureIdsByCharacterId: indexMiniatureIds(catalog)}));

/** Returns the box set id of each boxed copy of an item, and none for an item that is not in the catalog. */
export function getItemBoxSetIds({boxSetIds}, itemType, itemId) {
    return boxSetIds[itemType].get(itemId) ?? [];
}

/** Returns the ids of a character's miniatures, and none for an entry of another type. */
export function getEntryMiniatureIds({miniatureIdsByCharacterId}, {type, id}) {
    return type === 'character' ? (miniatureIdsByCharacterId.get(id) ?? []) : [];
}

function createEmptyLists(rowsById) {
    return new Map([...rowsById.keys()].map((id) => [id, []]));
}

function indexBoxSetIds(catalog) {
    const boxSetIds = Object.fromEntries(ITEM_TYPES.map((itemType) => [itemType, createEmptyLists(getItemRowsById(catalog, itemType))]));
    for (const boxSet of catalog.boxSets) {
        listBoxSetItems(boxSet, catalog).forEach(({itemType, itemId}) => boxSetIds[itemType].get(itemId).push(boxSet.id));
    }
    return boxSetIds;
}

function indexMiniatureIds(catalog) {
    const miniatureIdsByCharacterId = createEmptyLists(catalog.charactersById);
    for (const {id, characterIds} of catalog.miniatures) {
        characterIds.forEach((characterId) => miniatureIdsByCharacterId.get(characterId)?.push(id));
    }
    return miniatureIdsByCharacterId;
}
