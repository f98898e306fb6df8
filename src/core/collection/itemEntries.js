import {sortEntries} from 'core/browse/sortEntries';
import {getCardEntry} from 'core/catalog/cardEntries';
import {getEntryItem} from './items';
import {isItemOwned} from './ownership';

export const OWNERSHIP_FILTERS = ['all', 'owned', 'missing'];

/** Returns one entry for each item of `itemType`, so each form of a character has its own. Box sets are in SKU order and the rest by name. */
export function listItemEntries(catalog, itemType) {
    switch (itemType) {
        case 'box':
            return sortBySku(catalog.entriesByType.boxSet);
        case 'miniature':
            return sortEntries(catalog.entriesByType.miniature);
        default:
            return sortEntries(catalog.cards.map((card) => getCardEntry(catalog, card)));
    }
}

function sortBySku(boxSetEntries) {
    const namedRows = boxSetEntries.map((entry) => ({name: [entry.row.sku, entry.name].join(' '), entry}));
    return sortEntries(namedRows).map(({entry}) => entry);
}

export function matchesOwnershipFilter(entry, ownershipFilter, ownership) {
    return ownershipFilter === 'all' || isItemOwned(ownership, getEntryItem(entry)) === (ownershipFilter === 'owned');
}
