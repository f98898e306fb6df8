import {selectRoster} from 'app/store/recordSelectors';
import {selectIsSessionExpired} from 'app/store/sessionSlice';
import {buildUser} from 'test/builders/userData';
import {createTestStore, flushStore} from 'test/createTestStore';
import {signInTestUser} from 'test/signInTestUser';
import {createDeferredHandler, createErrorHandler, createSignedInStore, getRequests, saveRosterName} from 'test/syncHelpers';
import {requestWithSession} from '../requestWithSession';
import {signOut} from '../signOut';
import {syncUserData} from '../syncThunks';

const NEW_TOKENS = {sessionToken: 'new-session', refreshToken: 'new-refresh'};
const refuseToken = createErrorHandler('unauthorized', 401);
const getAccount = () => requestWithSession('GET', '/account');

function createStoreWithExpiredToken(handlers) {
    return createSignedInStore({
        handlers: {
            'GET /account': ({sessionToken}) => (sessionToken === NEW_TOKENS.sessionToken ? buildUser() : refuseToken()),
            'POST /auth/refresh': () => NEW_TOKENS,
            ...handlers,
        },
    });
}

describe('requestWithSession', () => {
    it('shares one refresh between concurrent calls', async () => {
        const {store, api} = await createStoreWithExpiredToken();

        await Promise.all([store.dispatch(getAccount()), store.dispatch(getAccount()), store.dispatch(getAccount())]);

        expect(getRequests(api, 'POST /auth/refresh')).toHaveLength(1);
    });

    it('does not refresh again for a 401 that arrives after the refresh', async () => {
        const slowCall = createDeferredHandler(({sessionToken}) => (sessionToken === NEW_TOKENS.sessionToken ? {} : refuseToken()));
        const {store, api} = await createStoreWithExpiredToken({'GET /rosters': slowCall.handleRequest});
        const slowResponse = store.dispatch(requestWithSession('GET', '/rosters'));
        await store.dispatch(getAccount());

        slowCall.release();
        await slowResponse;

        expect(getRequests(api, 'POST /auth/refresh')).toHaveLength(1);
    });

    it('stores the rotated tokens', async () => {
        const {store, services} = await createStoreWithExpiredToken();

        await store.dispatch(getAccount());

        expect(await services.secureStore.getTokens()).toEqual({userId: 'user-1', ...NEW_TOKENS});
    });

    it('expires the session after one refresh when the new token is refused too', async () => {
        const {store, api} = await createStoreWithExpiredToken({'GET /account': refuseToken});

        await expect(store.dispatch(getAccount())).rejects.toMatchObject({status: 401});

        expect(getRequests(api, 'POST /auth/refresh')).toHaveLength(1);
        expect(selectIsSessionExpired(store.getState())).toBe(true);
    });

    it('keeps unsynced edits when the session expires', async () => {
        const {store} = await createStoreWithExpiredToken({'PUT /rosters': refuseToken, 'POST /auth/refresh': refuseToken});
        await saveRosterName(store, 'roster-1', 'Sky patrol');

        await store.dispatch(syncUserData());

        expect(selectIsSessionExpired(store.getState())).toBe(true);
        expect(selectRoster(store.getState(), 'roster-1').syncState).toBe('local');
    });

    it("removes the user's records from storage when the account is deleted", async () => {
        const {store, services} = await createStoreWithExpiredToken({'POST /auth/refresh': createErrorHandler('account_deleted', 401)});
        await saveRosterName(store, 'roster-1', 'Sky patrol');

        await expect(store.dispatch(getAccount())).rejects.toMatchObject({code: 'account_deleted'});

        expect(JSON.stringify(await services.storage.getItem('rosterRecords'))).not.toContain('Sky patrol');
    });

    it('keeps the session when the refresh times out', async () => {
        const {store} = await createStoreWithExpiredToken({'POST /auth/refresh': createErrorHandler('timeout')});

        await expect(store.dispatch(getAccount())).rejects.toMatchObject({code: 'timeout'});

        expect(selectIsSessionExpired(store.getState())).toBe(false);
    });

    it("does not replace the next account's tokens with a late refresh", async () => {
        const refresh = createDeferredHandler(() => NEW_TOKENS);
        const {store, services} = await createStoreWithExpiredToken({'POST /auth/refresh': refresh.handleRequest});
        const response = store.dispatch(getAccount());
        await refresh.received;
        await store.dispatch(signOut());
        await store.dispatch(signInTestUser({user: buildUser({id: 'user-2'})}));

        refresh.release();

        await expect(response).rejects.toMatchObject({code: 'session_ended'});
        expect(await services.secureStore.getTokens()).toMatchObject({userId: 'user-2'});
    });

    it('expires the session when SecureStore is unreadable', async () => {
        const {store, services} = await createSignedInStore();
        await flushStore(store);
        jest.spyOn(services.secureStore, 'getTokens').mockRejectedValue(new Error('decryption failed'));
        const {store: restartedStore} = await createTestStore({services});

        await restartedStore.dispatch(syncUserData());

        expect(selectIsSessionExpired(restartedStore.getState())).toBe(true);
    });

    it("never sends another user's stored token", async () => {
        const {store, services, api} = await createSignedInStore();
        await flushStore(store);
        await services.secureStore.setTokens({userId: 'user-2', ...NEW_TOKENS});
        const {store: restartedStore} = await createTestStore({services});

        await expect(restartedStore.dispatch(getAccount())).rejects.toMatchObject({status: 401});

        expect(api.request).not.toHaveBeenCalled();
    });
});
