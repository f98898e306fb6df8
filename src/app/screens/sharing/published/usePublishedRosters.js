import uniqBy from 'lodash/uniqBy';
import {useEffect, useEffectEvent, useMemo} from 'react';
import {useDebouncedValue} from 'app/hooks/useDebouncedValue';
import {useSearchPublishedRostersInfiniteQuery} from 'app/store/sharedRostersApi';
import {normalizeName} from 'core/sync/normalizeName';
import {MAX_SEARCH_QUERY_LENGTH, truncateCodePoints} from 'server/domain/limits';

const SEARCH_DEBOUNCE_MS = 250;

/**
 * Returns the query result for `queryText`, with the loaded pages joined as `rosters`. It refetches whenever `isFocused` becomes true.
 * While a new search loads, `rosters` are those of the previous one, so typing does not flash the skeleton.
 */
export function usePublishedRosters(queryText, isFocused) {
    const query = useDebouncedValue(truncateCodePoints(normalizeName(queryText), MAX_SEARCH_QUERY_LENGTH), SEARCH_DEBOUNCE_MS);
    const result = useSearchPublishedRostersInfiniteQuery(query);
    const {data, currentData, isFetching, refetch} = result;
    const pages = (isFetching ? data : currentData)?.pages;
    const rosters = useMemo(
        () =>
            uniqBy(
                pages?.flatMap((page) => page.rosters),
                'slug',
            ),
        [pages],
    );

    const refetchIfIdle = useEffectEvent(() => !isFetching && refetch());

    useEffect(() => {
        if (isFocused) {
            refetchIfIdle();
        }
    }, [isFocused]);

    return {...result, rosters, query, isSearching: isFetching && !currentData};
}
