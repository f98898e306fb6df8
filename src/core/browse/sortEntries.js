import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import {memoizeByIdentity} from 'core/memoizeByIdentity';
import {splitWords} from 'core/search/normalizeText';
import {NO_AFFILIATION} from './facets';

export const DEFAULT_SORT_ORDER = 'name';

const NUMBER_WIDTH = 8;
const THREAT_ENTRY_TYPES = ['character', 'crisis'];

function padNumber(number) {
    return String(number).padStart(NUMBER_WIDTH, '0');
}

/** Ignores case, accents and punctuation, and pads numbers so that "Drone 2" precedes "Drone 10". */
const getNameSortKey = memoizeByIdentity(({name}) => splitWords(name).join(' ').replace(/\d+/g, padNumber));

const getThreatSortKey = ({threat}) => padNumber(threat);

/** Entries with equal keys, and those of an order without a key, are in name order. */
const SORT_ORDERS = {
    name: {},
    threatAscending: {getSortKey: getThreatSortKey, entryTypes: THREAT_ENTRY_TYPES},
    threatDescending: {getSortKey: getThreatSortKey, isDescending: true, entryTypes: THREAT_ENTRY_TYPES},
    updated: {getSortKey: ({updatedAt}) => updatedAt, isDescending: true},
};

/** A stable sort by string keys. Without a comparison function, Hermes compares the keys natively. */
function sortByKey(entries, getSortKey, isDescending = false) {
    const entriesByKey = groupBy(entries, getSortKey);
    const keys = Object.keys(entriesByKey).sort();
    return (isDescending ? keys.reverse() : keys).flatMap((key) => entriesByKey[key]);
}

/** A segment's entries are sorted again each time that it opens. */
const sortByName = memoizeByIdentity((entries) => sortByKey(entries, getNameSortKey));

export function listSortOrders(entryType) {
    return Object.keys(SORT_ORDERS).filter((sortOrder) => SORT_ORDERS[sortOrder].entryTypes?.includes(entryType) ?? true);
}

/** Returns `sortOrder` where `entryType` supports it, else the default. */
export function resolveSortOrder(sortOrder, entryType) {
    return listSortOrders(entryType).includes(sortOrder) ? sortOrder : DEFAULT_SORT_ORDER;
}

/** Returns a sorted copy, which may be cached: mutate neither array. The default order reads only `name`, so it sorts any named rows. */
export function sortEntries(entries, sortOrder = DEFAULT_SORT_ORDER) {
    const {getSortKey, isDescending} = SORT_ORDERS[sortOrder];
    const entriesInNameOrder = sortByName(entries);
    return getSortKey ? sortByKey(entriesInNameOrder, getSortKey, isDescending) : entriesInNameOrder;
}

/** Sorts by affiliation name, with `NO_AFFILIATION` last. */
export function sortAffiliationIds(affiliationIds, affiliationsById) {
    return sortBy(affiliationIds, (id) => (id === NO_AFFILIATION ? undefined : getNameSortKey(affiliationsById.get(id))));
}
