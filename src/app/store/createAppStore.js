import {configureStore, createListenerMiddleware} from '@reduxjs/toolkit';
import zipObject from 'lodash/zipObject';
import {FLUSH, persistReducer, persistStore} from 'redux-persist';
import {createSessionClient} from 'app/sync/createSessionClient';
import {createTaskQueue} from 'app/sync/createTaskQueue';
import {catalogReducers} from './catalogSlice';
import {createPersistConfig} from './createPersistConfig';
import {createRootReducer, PERSISTED_KEYS} from './rootReducer';
import {sharedRostersApi} from './sharedRostersApi';
import {addFailedStorageKey, removeFailedStorageKey, selectFailedStorageKeys} from './statusSlice';

/**
 * Resolves with the rehydrated store. Thunks receive `{services, flushStorage, sessionClient, syncQueue}` as their third argument.
 *
 * Storage is read before the store exists, and a failed read rejects. Left to itself, redux-persist would
 * start from empty state after a read error and then overwrite the stored data.
 */
export async function createAppStore(services) {
    const {storage, crashReporter} = services;
    const storedStates = zipObject(PERSISTED_KEYS, await Promise.all(PERSISTED_KEYS.map((key) => storage.getItem(key))));
    const persistConfigs = {};

    function persistSlice(reducer, key) {
        persistConfigs[key] = createPersistConfig({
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
        return keepStateOnFlush(persistReducer(persistConfigs[key], reducer));
    }

    /** redux-persist writes a slice only when it changes, so it never repeats a failed write itself. */
    function retryWrite(key) {
        const config = persistConfigs[key];
        return config.storage.setItem(key, store.getState()[key]).catch(config.writeFailHandler);
    }

    /** Resolves once the player's data is on disk, and rejects if a write failed. The catalog can be downloaded again, so it is exempt. */
    async function flushStorage() {
        await persistor.flush();
        await Promise.all(selectFailedStorageKeys(store.getState()).map(retryWrite));
        const failedKeys = selectFailedStorageKeys(store.getState()).filter((key) => !(key in catalogReducers));
        if (failedKeys.length > 0) {
            throw new Error(`storage write failed for keys: ${failedKeys.join(', ')}`);
        }
    }

    const extraArgument = {services, flushStorage, sessionClient: createSessionClient(services), syncQueue: createTaskQueue()};
    const listenerMiddleware = createListenerMiddleware({onError: (error) => crashReporter.reportError(error)});
    const store = configureStore({
        reducer: createRootReducer(persistSlice),
        middleware: (getDefaultMiddleware) =>
            // Both development checks would traverse the whole catalog on every action.
            getDefaultMiddleware({thunk: {extraArgument}, immutableCheck: false, serializableCheck: false})
                .prepend(listenerMiddleware.middleware)
                .concat(sharedRostersApi.middleware),
    });
    const persistor = await rehydrateStore(store);
    return store;
}

/** redux-persist answers a flush with a copy of the slice, which would invalidate whatever is memoized on it at every save. */
function keepStateOnFlush(persistedReducer) {
    return (state, action) => {
        const nextState = persistedReducer(state, action);
        return action.type === FLUSH ? state : nextState;
    };
}

function rehydrateStore(store) {
    return new Promise((resolve) => {
        const persistor = persistStore(store, null, () => resolve(persistor));
    });
}
