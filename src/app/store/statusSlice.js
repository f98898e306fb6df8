import {createSlice} from '@reduxjs/toolkit';

/** The conditions of the current launch. This slice is not persisted. */
const statusSlice = createSlice({
    name: 'status',
    initialState: {isOnline: true, catalogSyncStatus: 'idle', failedStorageKeys: []},
    reducers: {
        setIsOnline(state, {payload}) {
            state.isOnline = payload;
        },
        /** The payload is `idle`, `syncing` or `failed`. */
        setCatalogSyncStatus(state, {payload}) {
            state.catalogSyncStatus = payload;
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
export const {setIsOnline, setCatalogSyncStatus, addFailedStorageKey, removeFailedStorageKey} = statusSlice.actions;

export const selectIsOnline = (state) => state.status.isOnline;
export const selectCatalogSyncStatus = (state) => state.status.catalogSyncStatus;

/** Returns the keys of the slices whose latest write to storage failed. */
export const selectFailedStorageKeys = (state) => state.status.failedStorageKeys;
