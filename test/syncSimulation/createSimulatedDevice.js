import {setImmediate as waitForMicrotasks} from 'node:timers/promises';
import {createAppStore} from 'app/store/createAppStore';
import {selectRecords} from 'app/store/recordSelectors';
import {syncUserData} from 'app/sync/syncThunks';
import {createChunkedStorage} from 'infra/storage/createChunkedStorage';
import {flushStore} from '../createTestStore';
import {createFakeKeyValueStore} from '../fakes/createFakeKeyValueStore';
import {createFakeServices} from '../fakes/createFakeServices';
import {signInTestUser} from '../signInTestUser';
import {createErrorHandler} from '../syncHelpers';

export const NETWORK_OUTCOMES = ['deliver', 'loseRequest', 'loseResponse', 'delayResponse'];

const throwTimeout = createErrorHandler('timeout');

/** Runs the app's store and sync code against `server`, over a network whose faults the caller chooses. */
export async function createSimulatedDevice(server) {
    let valuesByKey = new Map();
    let remainingOutcomes = [];
    let resolveDelay;

    async function request(method, path, options) {
        const outcome = remainingOutcomes.shift();
        if (outcome === 'loseRequest') {
            throwTimeout();
        }
        const response = await server.handlers[`${method} ${path}`](options);
        if (outcome === 'loseResponse') {
            throwTimeout();
        }
        if (outcome === 'delayResponse') {
            await new Promise((resolve) => (resolveDelay = resolve));
        }
        return response;
    }

    const services = createFakeServices({api: {request}});
    const launchApp = () => createAppStore({...services, storage: createChunkedStorage(createFakeKeyValueStore(valuesByKey))});
    let store = await launchApp();
    await store.dispatch(signInTestUser({user: server.user, isFirstPullDone: false}));
    await flushStore(store);

    return {
        dispatch: (action) => store.dispatch(action),
        getRecords: (recordType) => selectRecords(store.getState(), recordType),

        /** Releases a delayed response and syncs. The next requests meet `outcomes` in order, and later ones are delivered. */
        async syncRecords(outcomes = []) {
            remainingOutcomes = [...outcomes];
            resolveDelay?.();
            store.dispatch(syncUserData());
            await waitForMicrotasks();
        },

        async releaseResponse() {
            resolveDelay?.();
            await waitForMicrotasks();
        },

        /** Kills the app, so that only what is on disk remains. */
        async restartApp() {
            resolveDelay = undefined;
            valuesByKey = new Map(valuesByKey);
            store = await launchApp();
        },
    };
}
