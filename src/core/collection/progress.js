import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';
import {getItemRowsById, ITEM_TYPES, listBoxSetItems} from './items';
import {countOwnedItems, isEntryOwned, isItemOwned} from './ownership';

/** @typedef {{ownedCount: number, totalCount: number}} Progress */

function measureProgress(candidates, isOwned) {
    return {ownedCount: candidates.filter(isOwned).length, totalCount: candidates.length};
}

/** Returns the Progress of each item type. Further copies of an item do not count. */
export function summarizeCollection(ownership, catalog) {
    return ITEM_TYPES.map((itemType) => ({itemType, ownedCount: countOwnedItems(ownership, itemType), totalCount: getItemRowsById(catalog, itemType).size}));
}

/** Returns how much of a box set's contents the player owns, from any source. */
export function getBoxSetProgress(ownership, catalog, boxSet) {
    return measureProgress(listBoxSetItems(boxSet, catalog), (item) => isItemOwned(ownership, item));
}

/** Returns the Progress of each affiliation's `characters` and `tactics`, and their combined `percentage`, highest first. */
export function listAffiliationProgress(ownership, catalog) {
    const rows = catalog.affiliations.map((affiliation) => {
        const [characters, tactics] = ['character', 'tactic'].map((entryType) => {
            const entries = catalog.entriesByType[entryType].filter(({affiliationIds}) => affiliationIds.includes(affiliation.id));
            return measureProgress(entries, (entry) => isEntryOwned(ownership, entry));
        });
        return {affiliation, characters, tactics, percentage: getPercentage([characters, tactics])};
    });

    return orderBy(rows, 'percentage', 'desc');
}

/** Rounds down, so that only a complete collection reaches 100. */
function getPercentage(progresses) {
    const totalCount = sumBy(progresses, 'totalCount');
    return totalCount === 0 ? 0 : Math.floor((100 * sumBy(progresses, 'ownedCount')) / totalCount);
}
