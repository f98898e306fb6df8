import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {selectOwnedPredicate} from 'app/store/collectionSelectors';
import {filterEntries, hasFilter, OWNED_FILTER} from 'core/browse/filters';
import {suggestFilterRemoval} from 'core/browse/suggestFilterRemoval';

/** Returns the items that pass `filters`, and the `suggestion` of NoMatches. `filterItems` has the signature of `filterEntries`. */
export function useFilteredItems(items, filters, filterItems = filterEntries) {
    // The predicate changes with every ownership change, which must not re-render a list that is not filtered by it.
    const isEntryOwned = useSelector((state) => (hasFilter(filters, OWNED_FILTER) ? selectOwnedPredicate(state) : null));

    return useMemo(
        () => ({
            filteredItems: filterItems(items, filters, isEntryOwned),
            suggestion: suggestFilterRemoval(filters, (remainingFilters) => filterItems(items, remainingFilters, isEntryOwned).length),
        }),
        [items, filters, filterItems, isEntryOwned],
    );
}
