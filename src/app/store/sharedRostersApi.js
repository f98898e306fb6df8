import {createApi, setupListeners} from '@reduxjs/toolkit/query/react';

/** An opponent's roster reopens without a connection for the length of a game. */
const SHARED_ROSTER_CACHE_SECONDS = 3 * 60 * 60;

async function fetchResource({path, params}, {extra: {services}}) {
    try {
        return {data: await services.api.request('GET', path, {params})};
    } catch (error) {
        return {error: {code: error.code}};
    }
}

/** The in-memory cache of other players' rosters. Its routes need no session. */
export const sharedRostersApi = createApi({
    reducerPath: 'sharedRosters',
    baseQuery: fetchResource,
    refetchOnFocus: true,
    refetchOnMountOrArgChange: true,
    refetchOnReconnect: true,
    endpoints: (builder) => ({
        /** The data is null for an unknown or revoked slug. As an error, that response would leave the roster in the cache. */
        getSharedRoster: builder.query({
            async queryFn(slug, queryApi) {
                const result = await fetchResource({path: '/r/{slug}', params: {path: {slug}}}, queryApi);
                return result.error?.code === 'roster_not_found' ? {data: null} : result;
            },
            keepUnusedDataFor: SHARED_ROSTER_CACHE_SECONDS,
        }),
        searchPublishedRosters: builder.infiniteQuery({
            query: ({queryArg, pageParam}) => ({path: '/rosters/public', params: {query: {q: queryArg, ...pageParam}}}),
            infiniteQueryOptions: {
                initialPageParam: {},
                getNextPageParam: ({nextCursor}) => (nextCursor === null ? undefined : {cursor: nextCursor}),
            },
            keepUnusedDataFor: 0,
        }),
    }),
});

export const {useGetSharedRosterQuery, useSearchPublishedRostersInfiniteQuery} = sharedRostersApi;

/** Refetches the queries that are on screen on foreground and on reconnect. Returns the function that stops it. */
export const startSharedRosterRefresh =
    () =>
    (dispatch, _getState, {services}) =>
        setupListeners(dispatch, (_dispatch, {onFocus, onFocusLost, onOnline, onOffline}) => {
            const unsubscribeFromNetwork = services.network.subscribe((isOnline) => dispatch(isOnline ? onOnline() : onOffline()));
            const unsubscribeFromLifecycle = services.appLifecycle.subscribe((isActive) => dispatch(isActive ? onFocus() : onFocusLost()));
            return () => {
                unsubscribeFromNetwork();
                unsubscribeFromLifecycle();
            };
        });
