import differenceWith from 'lodash/differenceWith';
import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';
import {ENTRY_TYPE_BY_CARD_TYPE, FACETS} from './facets';

/**
 * One selected value of a facet, such as `{facet: 'threat', value: 3}`. The value of a toggle facet is `true`.
 *
 * @typedef {{facet: string, value: *}} Filter
 */

export const OWNED_FILTER = {facet: 'owned', value: true};

export function hasFilter(filters, filter) {
    return filters.some((candidate) => isEqual(candidate, filter));
}

export function removeFilters(filters, removedFilters) {
    return differenceWith(filters, removedFilters, isEqual);
}

export function toggleFilter(filters, filter) {
    return hasFilter(filters, filter) ? removeFilters(filters, [filter]) : [...filters, filter];
}

/** Returns the filters that have a meaning for `entryType`. A segment ignores the others, which stay selected for their own segments. */
export function getApplicableFilters(filters, entryType) {
    return filters.filter(({facet, value}) =>
        facet === 'cardType' ? ENTRY_TYPE_BY_CARD_TYPE[value] === entryType : FACETS[facet].entryTypes.includes(entryType),
    );
}

/** Returns a predicate that accepts an entry with at least one selected value of every filtered facet. */
export function createEntryPredicate(filters, isEntryOwned) {
    const conditions = Object.entries(groupBy(filters, 'facet')).map(([facet, facetFilters]) => ({
        ...FACETS[facet],
        selectedValues: new Set(facetFilters.map(({value}) => value)),
    }));

    return (entry) =>
        conditions.every(
            ({entryTypes, getValues, selectedValues}) =>
                entryTypes.includes(entry.type) && getValues(entry, isEntryOwned).some((value) => selectedValues.has(value)),
        );
}

export function filterEntries(entries, filters, isEntryOwned) {
    return filters.length === 0 ? entries : entries.filter(createEntryPredicate(filters, isEntryOwned));
}
