import orderBy from 'lodash/orderBy';
import {sortEntries} from 'core/browse/sortEntries';
import {getItemRowsById, ITEM_TYPES, listBoxSetItems} from './items';
import {isEntryOwned, isItemOwned} from './ownership';

/** @typedef {{ownedCount: number, totalCount: number}} Progress */

function measureProgress(candidates, isOwned) {
    return {ownedCount: candidates.filter(isOwned).length, totalCount: candidates.length};
}

/** Returns the Progress of each item type. Further copies of an item do not count. */
export function summarizeCollection(ownership, catalog) {
    return ITEM_TYPES.map((itemType) => ({itemType, ownedCount: ownership[itemType].size, totalCount: getItemRowsById(catalog, itemType).size}));
}

/** Returns how much of a box set's contents the player owns, from any source. */
export function getBoxSetProgress(ownership, catalog, boxSet) {
    return measureProgress(listBoxSetItems(boxSet, catalog), (item) => isItemOwned(ownership, item));
}

/** Returns the Progress of the characters and of the tactics of each affiliation that has characters, the most complete first. */
export function listAffiliationProgress(ownership, catalog) {
    const measureEntries = (entryType, affiliation) =>
        measureProgress(
            catalog.entriesByType[entryType].filter(({affiliationIds}) => affiliationIds.includes(affiliation.id)),
            (entry) => isEntryOwned(ownership, entry),
        );
    const rows = sortEntries(catalog.affiliations)
        .map((affiliation) => ({affiliation, characters: measureEntries('character', affiliation), tactics: measureEntries('tactic', affiliation)}))
        .filter(({characters}) => characters.totalCount > 0);

    return orderBy(rows, ({characters}) => characters.ownedCount / characters.totalCount, 'desc');
}
