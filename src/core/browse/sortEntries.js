import orderBy from 'lodash/orderBy';
import {splitWords} from 'core/search/normalizeText';
import {NO_AFFILIATION} from './facets';

export const DEFAULT_SORT_ORDER = 'name';

const NUMBER_WIDTH = 8;

/** Ignores case, accents and punctuation, and pads numbers so that "Drone 2" precedes "Drone 10". */
function getNameSortKey({name}) {
    return splitWords(name)
        .join(' ')
        .replace(/\d+/g, (digits) => digits.padStart(NUMBER_WIDTH, '0'));
}

const SORT_ORDERS = {
    name: {keys: [getNameSortKey], directions: ['asc']},
    threatAscending: {keys: ['threat', getNameSortKey], directions: ['asc', 'asc'], entryTypes: ['character', 'crisis']},
    threatDescending: {keys: ['threat', getNameSortKey], directions: ['desc', 'asc'], entryTypes: ['character', 'crisis']},
    updated: {keys: ['updatedAt', getNameSortKey], directions: ['desc', 'asc']},
};

export function listSortOrders(entryType) {
    return Object.keys(SORT_ORDERS).filter((sortOrder) => SORT_ORDERS[sortOrder].entryTypes?.includes(entryType) ?? true);
}

/** Returns `sortOrder` where `entryType` supports it, else the default. */
export function resolveSortOrder(sortOrder, entryType) {
    return listSortOrders(entryType).includes(sortOrder) ? sortOrder : DEFAULT_SORT_ORDER;
}

/** Returns a sorted copy. The default order reads only `name`, so it sorts any named rows. */
export function sortEntries(entries, sortOrder = DEFAULT_SORT_ORDER) {
    const {keys, directions} = SORT_ORDERS[sortOrder];
    return orderBy(entries, keys, directions);
}

/** Sorts by affiliation name, with `NO_AFFILIATION` last. */
export function sortAffiliationIds(affiliationIds, affiliationsById) {
    return orderBy(affiliationIds, (id) => (id === NO_AFFILIATION ? undefined : getNameSortKey(affiliationsById.get(id))));
}
