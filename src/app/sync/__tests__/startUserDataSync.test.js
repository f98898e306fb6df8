import {selectRoster} from 'app/store/recordSelectors';
import {sessionExpired} from 'app/store/sessionSlice';
import {selectSessionEndReason} from 'app/store/signInPromptSlice';
import {setIsOnline} from 'app/store/statusSlice';
import {OWNED_ITEM} from 'core/sync/recordTypes';
import {createTestStore, flushStore} from 'test/createTestStore';
import {signInTestUser} from 'test/signInTestUser';
import {createErrorHandler, createSignedInStore, getRequests, saveRosterName} from 'test/syncHelpers';
import {saveRecord} from '../recordThunks';
import {signOut} from '../signOut';
import {PUSH_DELAY_MS, startUserDataSync} from '../startUserDataSync';

/** Resolves after the launch sync, whose requests are cleared from the fake API. */
async function createSyncingStore(options) {
    const app = await createSignedInStore(options);
    const stopSync = app.store.dispatch(startUserDataSync());
    await jest.advanceTimersByTimeAsync(0);
    app.api.request.mockClear();
    return {...app, stopSync};
}

describe('startUserDataSync', () => {
    beforeEach(() => jest.useFakeTimers());
    afterEach(() => {
        jest.clearAllTimers();
        jest.restoreAllMocks();
    });

    it('syncs on launch', async () => {
        const {store, api} = await createSignedInStore();

        store.dispatch(startUserDataSync());
        await jest.advanceTimersByTimeAsync(0);

        expect(getRequests(api, 'GET /rosters')).toHaveLength(1);
    });

    it('syncs after a sign-in', async () => {
        const {store, api} = await createSyncingStore();

        await store.dispatch(signInTestUser());
        await jest.advanceTimersByTimeAsync(0);

        expect(getRequests(api, 'GET /rosters')).toHaveLength(1);
    });

    it('syncs on a return to the foreground', async () => {
        const {services, api} = await createSyncingStore();

        services.appLifecycle.emit(true);
        await jest.advanceTimersByTimeAsync(0);

        expect(getRequests(api, 'GET /rosters')).toHaveLength(1);
    });

    it('pushes without the delay when the app leaves the foreground', async () => {
        const {store, services, api} = await createSyncingStore();
        await saveRosterName(store, 'roster-1', 'Sky patrol');

        services.appLifecycle.emit(false);
        await jest.advanceTimersByTimeAsync(0);

        expect(getRequests(api, 'PUT /rosters')).toHaveLength(1);
    });

    it('syncs an offline edit on reconnect', async () => {
        const {store} = await createSyncingStore();
        store.dispatch(setIsOnline(false));
        await saveRosterName(store, 'roster-1', 'Sky patrol');
        await jest.advanceTimersByTimeAsync(PUSH_DELAY_MS);

        store.dispatch(setIsOnline(true));
        await jest.advanceTimersByTimeAsync(0);

        expect(selectRoster(store.getState(), 'roster-1').syncState).toBe('synced');
    });

    it('sends fast stepper taps as one request', async () => {
        const {store, api} = await createSyncingStore();

        for (const quantity of [1, 2, 3, 4]) {
            store.dispatch(saveRecord({recordType: OWNED_ITEM, id: 'card:air-cover', content: {itemType: 'card', itemId: 'air-cover', quantity}}));
            await jest.advanceTimersByTimeAsync(PUSH_DELAY_MS / 2);
        }
        await jest.advanceTimersByTimeAsync(PUSH_DELAY_MS);

        expect(api.request.mock.calls).toMatchObject([['PUT', '/owned', {body: {content: {quantity: 4}}}]]);
    });

    it('retries a failed push with a growing delay and the same mutation id', async () => {
        const {store, api} = await createSyncingStore({handlers: {'PUT /rosters': createErrorHandler('internal_error', 500)}});
        jest.spyOn(Math, 'random').mockReturnValue(0);
        await saveRosterName(store, 'roster-1', 'Sky patrol');

        await jest.advanceTimersByTimeAsync(20000);

        const bodies = getRequests(api, 'PUT /rosters').map((request) => request.body);
        expect(bodies.map((body) => Date.parse(body.sentAt) - Date.parse(bodies[0].sentAt))).toEqual([0, 2000, 6000, 14000]);
        expect(new Set(bodies.map((body) => body.mutationId)).size).toBe(1);
    });

    it('prompts again on launch while the session is expired', async () => {
        const {store, services} = await createSignedInStore();
        store.dispatch(sessionExpired());
        await flushStore(store);
        const {store: restartedStore} = await createTestStore({services});

        restartedStore.dispatch(startUserDataSync());

        expect(selectSessionEndReason(restartedStore.getState())).toBe('expired');
    });

    it('gives the crash reporter the user id alone, until sign-out', async () => {
        const {store, services} = await createSyncingStore();

        await store.dispatch(signOut());

        expect(services.crashReporter.setUserId.mock.calls).toEqual([['user-1'], [null]]);
    });

    it('sends nothing after it is stopped', async () => {
        const {store, api, stopSync} = await createSyncingStore();
        await saveRosterName(store, 'roster-1', 'Sky patrol');

        stopSync();
        await jest.advanceTimersByTimeAsync(PUSH_DELAY_MS);

        expect(api.request).not.toHaveBeenCalled();
    });
});
