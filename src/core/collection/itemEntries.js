import {getCardEntry} from 'core/catalog/cardEntries';
import {getEntryItem} from './items';
import {isItemOwned} from './ownership';

export const OWNERSHIP_FILTERS = ['all', 'owned', 'missing'];

/** Returns one entry for each item of `itemType`, sorted by name. Each form of a character is a card of its own. */
export function listItemEntries(catalog, itemType) {
    switch (itemType) {
        case 'box':
            return catalog.entriesByType.boxSet;
        case 'miniature':
            return catalog.entriesByType.miniature;
        default:
            return catalog.cards.map((card) => getCardEntry(catalog, card));
    }
}

export function matchesOwnershipFilter(entry, ownershipFilter, ownership) {
    return ownershipFilter === 'all' || isItemOwned(ownership, getEntryItem(entry)) === (ownershipFilter === 'owned');
}
