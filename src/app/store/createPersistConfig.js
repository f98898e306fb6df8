import isEqual from 'lodash/isEqual';

/** The version of the stored slices. A release that changes a slice's shape raises it and adds a `migrate` step below. */
const STORAGE_VERSION = 1;

/** Returns the redux-persist configuration of one slice. `storedState` is the value that `storage` holds under `key`. */
export function createPersistConfig({key, storage, storedState, onWriteSuccess, onWriteFailure}) {
    let latestState = storedState;
    let latestWrite = Promise.resolve();

    // redux-persist writes a slice back right after it rehydrates. Skipping an unchanged value spares each launch a catalog write.
    function writeChangedState(_storageKey, stagedState) {
        if (!isEqual(stagedState, latestState)) {
            latestState = {...stagedState};
            latestWrite = storage.setItem(key, latestState).then(onWriteSuccess);
        }
        return latestWrite;
    }

    function handleWriteFailure(error) {
        latestState = undefined;
        onWriteFailure(error);
    }

    return {
        key,
        version: STORAGE_VERSION,
        storage: {setItem: writeChangedState},
        getStoredState: async () => storedState,
        serialize: false,
        timeout: 0,
        writeFailHandler: handleWriteFailure,
    };
}
