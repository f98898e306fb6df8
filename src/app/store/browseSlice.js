import {createSlice} from '@reduxjs/toolkit';
import {DEFAULT_SORT_ORDER} from 'core/browse/sortEntries';
import {insertRecentSearch} from 'core/search/insertRecentSearch';

/** How the player views the Catalog. It belongs to the device, not to an account. */
const browseSlice = createSlice({
    name: 'browse',
    initialState: {layout: 'list', sortOrder: DEFAULT_SORT_ORDER, isGrouped: false, recentSearches: []},
    reducers: {
        /** The payload is `list` or `grid`. */
        setLayout(state, {payload}) {
            state.layout = payload;
        },
        setSortOrder(state, {payload}) {
            state.sortOrder = payload;
        },
        setIsGrouped(state, {payload}) {
            state.isGrouped = payload;
        },
        addRecentSearch(state, {payload: queryText}) {
            state.recentSearches = insertRecentSearch(state.recentSearches, queryText);
        },
        removeRecentSearch(state, {payload: queryText}) {
            state.recentSearches = state.recentSearches.filter((recentSearch) => recentSearch !== queryText);
        },
        setRecentSearches(state, {payload}) {
            state.recentSearches = payload;
        },
    },
});

export const browseReducer = browseSlice.reducer;
export const {setLayout, setSortOrder, setIsGrouped, addRecentSearch, removeRecentSearch, setRecentSearches} = browseSlice.actions;

export const selectLayout = (state) => state.browse.layout;
export const selectSortOrder = (state) => state.browse.sortOrder;
export const selectIsGrouped = (state) => state.browse.isGrouped;
export const selectRecentSearches = (state) => state.browse.recentSearches;
