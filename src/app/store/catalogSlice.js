import {createSelector, createSlice} from '@reduxjs/toolkit';
import {indexCatalog} from 'core/catalog/indexCatalog';
import {applyCatalogUpdate} from 'core/catalog/snapshot';
import {appendToUpdateLog, EMPTY_UPDATE_LOG, replayUpdateLog} from 'core/catalog/updateLog';

const catalogSlice = createSlice({
    name: 'catalog',
    initialState: {snapshot: null},
    reducers: {
        // Immer does not traverse a frozen object, which spares it a deep freeze of every row.
        setCatalogSnapshot: (_state, {payload}) => ({snapshot: Object.freeze(payload)}),
    },
});

export const {setCatalogSnapshot} = catalogSlice.actions;

const updateLogSlice = createSlice({
    name: 'catalogUpdateLog',
    initialState: EMPTY_UPDATE_LOG,
    reducers: {setUpdateLog: (_state, {payload}) => payload},
    extraReducers: (builder) => builder.addCase(setCatalogSnapshot, () => EMPTY_UPDATE_LOG),
});

const {setUpdateLog} = updateLogSlice.actions;

export const catalogReducers = {catalog: catalogSlice.reducer, catalogUpdateLog: updateLogSlice.reducer};

const selectBaseSnapshot = (state) => state.catalog.snapshot;
const selectUpdateLog = (state) => state.catalogUpdateLog;

/** Returns the current snapshot, or null before the first sync. */
export const selectCatalogSnapshot = createSelector([selectBaseSnapshot, selectUpdateLog], replayUpdateLog);

export const selectHasCatalog = (state) => selectBaseSnapshot(state) !== null;

/** Returns the indexed catalog, which is empty before the first sync. */
export const selectCatalog = createSelector([selectCatalogSnapshot], (snapshot) => indexCatalog(snapshot ?? {}));

/** Applies a `GET /catalog` response in one action. */
export const receiveCatalogUpdate = (update) => (dispatch, getState) => {
    const state = getState();
    // This throws on a malformed response, which would otherwise enter the log and fail every replay.
    const snapshot = applyCatalogUpdate(selectCatalogSnapshot(state), update);
    const updateLog = appendToUpdateLog(selectBaseSnapshot(state), selectUpdateLog(state), update);
    dispatch(updateLog ? setUpdateLog(updateLog) : setCatalogSnapshot(snapshot));
};
