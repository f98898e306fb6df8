import sortBy from 'lodash/sortBy';
import {getNameSortKey} from 'core/catalog/nameOrder';
import {padNumber, sortByKey} from 'core/sortByKey';
import {NO_AFFILIATION} from './facets';

export const DEFAULT_SORT_ORDER = 'name';

const THREAT_ENTRY_TYPES = ['character', 'crisis'];

const getThreatSortKey = ({threat}) => padNumber(threat);

const SORT_ORDERS = {
    name: {},
    threatAscending: {getSortKey: getThreatSortKey, entryTypes: THREAT_ENTRY_TYPES},
    threatDescending: {getSortKey: getThreatSortKey, isDescending: true, entryTypes: THREAT_ENTRY_TYPES},
    updated: {getSortKey: ({updatedAt}) => updatedAt, isDescending: true},
};

export function listSortOrders(entryType) {
    return Object.keys(SORT_ORDERS).filter((sortOrder) => SORT_ORDERS[sortOrder].entryTypes?.includes(entryType) ?? true);
}

/** Returns `sortOrder` where `entryType` supports it, else the default. */
export function resolveSortOrder(sortOrder, entryType) {
    return listSortOrders(entryType).includes(sortOrder) ? sortOrder : DEFAULT_SORT_ORDER;
}

/** Entries that `sortOrder` ranks equally stay in name order. */
export function applySortOrder(entriesInNameOrder, sortOrder) {
    const {getSortKey, isDescending} = SORT_ORDERS[sortOrder];
    return getSortKey ? sortByKey(entriesInNameOrder, getSortKey, isDescending) : entriesInNameOrder;
}

/** Sorts by affiliation name, with `NO_AFFILIATION` last. */
export function sortAffiliationIds(affiliationIds, affiliationsById) {
    return sortBy(affiliationIds, (id) => (id === NO_AFFILIATION ? undefined : getNameSortKey(affiliationsById.get(id))));
}
