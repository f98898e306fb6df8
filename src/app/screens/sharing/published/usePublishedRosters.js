import uniqBy from 'lodash/uniqBy';
import {useEffect, useEffectEvent, useMemo} from 'react';
import {useSelector} from 'react-redux';
import {useDebouncedValue} from 'app/hooks/useDebouncedValue';
import {selectHidingCriteria} from 'app/store/moderationSelectors';
import {useSearchPublishedRostersInfiniteQuery} from 'app/store/sharedRostersApi';
import {isRosterHidden} from 'core/sharing/isRosterHidden';
import {normalizeName} from 'core/sync/normalizeName';
import {MAX_SEARCH_QUERY_LENGTH, truncateCodePoints} from 'server/domain/limits';

const SEARCH_DEBOUNCE_MS = 250;

function joinPages(pages, hidingCriteria) {
    const isHidden = (roster) => isRosterHidden(roster, hidingCriteria);
    const loadedRosters = pages.flatMap((page) => page.rosters);
    return {
        rosters: uniqBy(loadedRosters, 'slug').filter((roster) => !isHidden(roster)),
        hasHiddenRosters: loadedRosters.some(isHidden),
        isLastPageHidden: pages.length > 0 && pages.at(-1).rosters.every(isHidden),
    };
}

/**
 * Returns the query result for `queryText`, with the loaded pages joined as `rosters`. It refetches whenever `isFocused` becomes true.
 * While a new search loads, `rosters` are those of the previous one, so typing does not flash the skeleton.
 * Hidden rosters are omitted, and a page that has no others loads the next one.
 */
export function usePublishedRosters(queryText, isFocused) {
    const query = useDebouncedValue(truncateCodePoints(normalizeName(queryText), MAX_SEARCH_QUERY_LENGTH), SEARCH_DEBOUNCE_MS);
    const result = useSearchPublishedRostersInfiniteQuery(query);
    const {data, currentData, isFetching, isError, hasNextPage, fetchNextPage, refetch} = result;
    const hidingCriteria = useSelector(selectHidingCriteria);
    const pages = (isFetching ? data : currentData)?.pages;
    const {rosters, hasHiddenRosters, isLastPageHidden} = useMemo(() => joinPages(pages ?? [], hidingCriteria), [pages, hidingCriteria]);
    const shouldSkipPage = isLastPageHidden && hasNextPage && !isFetching && !isError;

    const refetchIfIdle = useEffectEvent(() => !isFetching && refetch());

    useEffect(() => {
        if (isFocused) {
            refetchIfIdle();
        }
    }, [isFocused]);

    // `pages` is a dependency because React can batch away the render in which a fast request is pending.
    useEffect(() => {
        if (shouldSkipPage) {
            fetchNextPage();
        }
    }, [shouldSkipPage, pages, fetchNextPage]);

    return {...result, rosters, hasHiddenRosters, query, isFetching: isFetching || shouldSkipPage, isSearching: isFetching && !currentData};
}
