import {saveRecord} from 'app/sync/recordThunks';
import {ApiError} from 'core/api/ApiError';
import {ROSTER} from 'core/sync/recordTypes';
import {createTestStore} from './createTestStore';
import {createFakeServices} from './fakes/createFakeServices';
import {createFakeSyncApi} from './fakes/createFakeSyncApi';
import {signInTestUser} from './signInTestUser';

/** `handlers` are those of `createFakeSyncApi`, and the other options are those of `signInTestUser`. */
export async function createSignedInStore({handlers, ...account} = {}) {
    const {store, services} = await createTestStore({services: createFakeServices({api: createFakeSyncApi(handlers)})});
    await store.dispatch(signInTestUser(account));
    return {store, services, api: services.api};
}

export function saveRosterName(store, id, name) {
    return store.dispatch(saveRecord({recordType: ROSTER, id, content: {name}}));
}

/** Returns the options of each call that a fake API received on `route`, such as `PUT /rosters`. */
export function getRequests(api, route) {
    return api.request.mock.calls.filter(([method, path]) => `${method} ${path}` === route).map(([, , options]) => options);
}

export function createErrorHandler(code, status = null, details = null) {
    return () => {
        throw new ApiError({code, status, details, message: `Failed with ${code}.`});
    };
}

/** Returns a fake API handler that does not answer until `release` is called. `received` resolves when the first request arrives. */
export function createDeferredHandler(handleRequest) {
    const deferredHandler = {};
    const released = new Promise((resolve) => (deferredHandler.release = resolve));
    deferredHandler.received = new Promise((resolve) => {
        deferredHandler.handleRequest = async (options) => {
            resolve();
            await released;
            return handleRequest(options);
        };
    });
    return deferredHandler;
}
