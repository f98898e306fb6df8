import {createSlice} from '@reduxjs/toolkit';

/** The conditions of the current launch. This slice is not persisted. */
const statusSlice = createSlice({
    name: 'status',
    initialState: {isOnline: true, catalogSyncStatus: 'idle', prefetchedVersionToken: null, failedStorageKeys: []},
    reducers: {
        setIsOnline(state, {payload}) {
            state.isOnline = payload;
        },
        /** The payload is `idle`, `syncing` or `failed`. */
        setCatalogSyncStatus(state, {payload}) {
            state.catalogSyncStatus = payload;
        },
        setPrefetchedVersionToken(state, {payload}) {
            state.prefetchedVersionToken = payload;
        },
        addFailedStorageKey(state, {payload}) {
            if (!state.failedStorageKeys.includes(payload)) {
                state.failedStorageKeys.push(payload);
            }
        },
        removeFailedStorageKey(state, {payload}) {
            state.failedStorageKeys = state.failedStorageKeys.filter((key) => key !== payload);
        },
    },
});

export const statusReducer = statusSlice.reducer;
export const {setIsOnline, setCatalogSyncStatus, setPrefetchedVersionToken, addFailedStorageKey, removeFailedStorageKey} = statusSlice.actions;

export const selectIsOnline = (state) => state.status.isOnline;
export const selectCatalogSyncStatus = (state) => state.status.catalogSyncStatus;
export const selectPrefetchedVersionToken = (state) => state.status.prefetchedVersionToken;

/** Returns the keys of the slices whose latest write to storage failed. */
export const selectFailedStorageKeys = (state) => state.status.failedStorageKeys;
