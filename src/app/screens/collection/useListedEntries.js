import {useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import {selectItemEntries, selectOwnership} from 'app/store/collectionSelectors';
import {selectUserId} from 'app/store/sessionSlice';
import {selectIsFirstPullDone} from 'app/store/syncStatusSlice';
import {matchesOwnershipFilter} from 'core/collection/itemEntries';
import {searchEntries} from 'core/search/searchEntries';

/**
 * Returns the `entries` to list, and in `countsByFilter` how many search results each ownership filter has.
 * No entry is listed as missing until the first pull is done.
 *
 * An entry that stops matching `ownershipFilter` stays listed until an argument changes or an account's collection arrives.
 * Otherwise the next row would move under the finger and take the second tap on a stepper.
 */
export function useListedEntries({itemType, queryText, ownershipFilter}) {
    const userId = useSelector(selectUserId);
    const isFirstPullDone = useSelector(selectIsFirstPullDone);
    const itemEntries = useSelector((state) => selectItemEntries(state, itemType));
    const ownership = useSelector(selectOwnership);
    const initialOwnership = useInitialValue(ownership, [userId, isFirstPullDone, itemType, ownershipFilter, queryText].join());

    const searchResults = useMemo(() => searchEntries(itemEntries, queryText), [itemEntries, queryText]);
    const ownedCount = searchResults.filter((entry) => matchesOwnershipFilter(entry, 'owned', ownership)).length;

    function isListed(entry) {
        if (ownershipFilter === 'missing' && !isFirstPullDone) {
            return false;
        }
        return matchesOwnershipFilter(entry, ownershipFilter, ownership) || matchesOwnershipFilter(entry, ownershipFilter, initialOwnership);
    }

    return {
        entries: ownershipFilter === 'all' ? searchResults : searchResults.filter(isListed),
        countsByFilter: {all: searchResults.length, owned: ownedCount, missing: searchResults.length - ownedCount},
    };
}

/** Returns `value` as it was when `resetKey` last changed. */
function useInitialValue(value, resetKey) {
    const [initial, setInitial] = useState({value, resetKey});

    if (initial.resetKey !== resetKey) {
        setInitial({value, resetKey});
    }
    return initial.value;
}
