import {createSelector, createSlice} from '@reduxjs/toolkit';
import {indexCatalog} from 'core/catalog/indexCatalog';

const catalogSlice = createSlice({
    name: 'catalog',
    initialState: {snapshot: null},
    reducers: {
        // Immer does not traverse a frozen object, which spares it a deep freeze of every row.
        setCatalogSnapshot: (_state, {payload}) => ({snapshot: Object.freeze(payload)}),
    },
});

export const catalogReducer = catalogSlice.reducer;
export const {setCatalogSnapshot} = catalogSlice.actions;

/** Returns the stored snapshot, or null before the first sync. */
export const selectCatalogSnapshot = (state) => state.catalog.snapshot;

export const selectHasCatalog = (state) => selectCatalogSnapshot(state) !== null;

/** Returns the indexed catalog, which is empty before the first sync. */
export const selectCatalog = createSelector([selectCatalogSnapshot], (snapshot) => indexCatalog(snapshot ?? {}));
