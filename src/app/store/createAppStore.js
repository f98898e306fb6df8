import {configureStore} from '@reduxjs/toolkit';
import zipObject from 'lodash/zipObject';
import {persistReducer, persistStore} from 'redux-persist';
import {createPersistConfig} from './createPersistConfig';
import {createRootReducer, PERSISTED_KEYS} from './rootReducer';
import {addFailedStorageKey, removeFailedStorageKey, selectFailedStorageKeys} from './statusSlice';

/**
 * Resolves with the rehydrated store. Thunks receive `{services, flushStorage}` as their third argument.
 *
 * Storage is read before the store exists, and a failed read rejects. Left to itself, redux-persist would
 * start from empty state after a read error and then overwrite the stored data.
 */
export async function createAppStore(services) {
    const {storage, crashReporter} = services;
    const storedStates = zipObject(PERSISTED_KEYS, await Promise.all(PERSISTED_KEYS.map((key) => storage.getItem(key))));

    function persistSlice(reducer, key) {
        const config = createPersistConfig({
            key,
            storage,
            storedState: storedStates[key],
            onWriteSuccess() {
                if (selectFailedStorageKeys(store.getState()).includes(key)) {
                    store.dispatch(removeFailedStorageKey(key));
                }
            },
            onWriteFailure(error) {
                crashReporter.reportError(error);
                store.dispatch(addFailedStorageKey(key));
            },
        });
        return persistReducer(config, reducer);
    }

    /** Resolves once the player's data is on disk, and rejects if a write failed. The catalog can be downloaded again, so it is exempt. */
    async function flushStorage() {
        await persistor.flush();
        const failedKeys = selectFailedStorageKeys(store.getState()).filter((key) => key !== 'catalog');
        if (failedKeys.length > 0) {
            throw new Error(`storage write failed for keys: ${failedKeys.join(', ')}`);
        }
    }

    const store = configureStore({
        reducer: createRootReducer(persistSlice),
        middleware: (getDefaultMiddleware) =>
            // Both development checks would traverse the whole catalog on every action.
            getDefaultMiddleware({thunk: {extraArgument: {services, flushStorage}}, immutableCheck: false, serializableCheck: false}),
    });
    const persistor = await rehydrateStore(store);
    return store;
}

function rehydrateStore(store) {
    return new Promise((resolve) => {
        const persistor = persistStore(store, null, () => resolve(persistor));
    });
}
