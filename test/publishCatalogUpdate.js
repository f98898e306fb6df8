import {act} from '@testing-library/react-native';
import {receiveCatalogUpdate, selectCatalogSnapshot} from 'app/store/catalogSlice';
import {buildCatalogUpdate} from './builders/catalog';

/** An `updatedAt` that is later than the first sync. */
export const EDITED_AT = '2026-06-01T00:00:00.000Z';

/** Applies the changed rows in `tables` to the store of a rendered screen, as a later catalog sync does. */
export function publishCatalogUpdate(store, tables) {
    const snapshot = selectCatalogSnapshot(store.getState());
    const update = buildCatalogUpdate({version: snapshot.version + 1, isReplacement: false, ...tables});

    return act(async () => store.dispatch(receiveCatalogUpdate(update)));
}
