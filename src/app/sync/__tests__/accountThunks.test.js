import {setImmediate as waitForMicrotasks} from 'node:timers/promises';
import {selectRosters} from 'app/store/recordSelectors';
import {selectIsSignedIn, sessionExpired} from 'app/store/sessionSlice';
import {selectSessionEndReason} from 'app/store/signInPromptSlice';
import {buildUser} from 'test/builders/userData';
import {createTestStore} from 'test/createTestStore';
import {createErrorHandler, createSignedInStore, getRequests, saveRosterName} from 'test/syncHelpers';
import {deleteAccount, requestSignInCode, verifySignInCode} from '../accountThunks';
import {signOut} from '../signOut';

async function signInWithCode({store, services}, user) {
    services.api.handlers['POST /auth/request-code'] = () => ({expiresInSeconds: 600, resendAfterSeconds: 30});
    services.api.handlers['POST /auth/verify'] = () => ({sessionToken: 'secret-session', refreshToken: 'secret-refresh', user, isNewUser: false});
    await store.dispatch(requestSignInCode(user.email));
    await store.dispatch(verifySignInCode({email: user.email, code: '123456'}));
}

async function createExpiredStoreWithEdit() {
    const app = await createSignedInStore();
    await saveRosterName(app.store, 'roster-1', 'Sky patrol');
    app.store.dispatch(sessionExpired());
    return app;
}

describe('verifySignInCode', () => {
    it('keeps the tokens in SecureStore and out of the Redux state', async () => {
        const app = await createTestStore();

        await signInWithCode(app, buildUser());

        expect(await app.services.secureStore.getTokens()).toMatchObject({sessionToken: 'secret-session', refreshToken: 'secret-refresh'});
        expect(JSON.stringify(app.store.getState())).not.toContain('secret');
    });

    it('keeps unsynced edits when the same user signs in again', async () => {
        const app = await createExpiredStoreWithEdit();

        await signInWithCode(app, buildUser());

        expect(selectRosters(app.store.getState())).toMatchObject([{id: 'roster-1', syncState: 'local'}]);
    });

    it("shows another user none of the previous user's records", async () => {
        const app = await createExpiredStoreWithEdit();

        await signInWithCode(app, buildUser({id: 'user-2'}));

        expect(selectRosters(app.store.getState())).toEqual([]);
    });
});

describe('signOut', () => {
    it("removes the user's records from storage", async () => {
        const {store, services} = await createSignedInStore();
        await saveRosterName(store, 'roster-1', 'Sky patrol');

        await store.dispatch(signOut());

        expect(JSON.stringify(await services.storage.getItem('rosterRecords'))).not.toContain('Sky patrol');
    });

    it('erases the tokens although the server is unreachable', async () => {
        const {store, services} = await createSignedInStore();

        await store.dispatch(signOut());

        expect(await services.secureStore.getTokens()).toBeNull();
    });

    it('asks the server to revoke the refresh token', async () => {
        const {store, api} = await createSignedInStore();

        await store.dispatch(signOut());

        expect(getRequests(api, 'POST /auth/sign-out')).toEqual([{body: {refreshToken: 'refresh-user-1'}}]);
    });
});

describe('deleteAccount', () => {
    it('signs out after the server confirms', async () => {
        const {store} = await createSignedInStore({handlers: {'DELETE /account': () => undefined}});

        await store.dispatch(deleteAccount());

        expect(selectIsSignedIn(store.getState())).toBe(false);
    });

    it('leaves no sign-in prompt when a concurrent sync was refused meanwhile', async () => {
        const {store} = await createSignedInStore({handlers: {'DELETE /account': () => store.dispatch(sessionExpired())}});

        await store.dispatch(deleteAccount());

        expect(selectSessionEndReason(store.getState())).toBeNull();
    });

    it('keeps local data when the server is unreachable', async () => {
        const {store} = await createSignedInStore({rosters: [{id: 'roster-1'}]});

        await expect(store.dispatch(deleteAccount())).rejects.toMatchObject({code: 'unreachable'});

        expect(selectRosters(store.getState())).toHaveLength(1);
    });

    it('signs out without a retry when the account was deleted but the response was lost', async () => {
        const {store} = await createSignedInStore({
            handlers: {
                'DELETE /account': createErrorHandler('timeout'),
                'GET /custom-cards': createErrorHandler('unauthorized', 401),
                'POST /auth/refresh': createErrorHandler('account_deleted', 401),
            },
        });

        await expect(store.dispatch(deleteAccount())).rejects.toMatchObject({code: 'timeout'});
        await waitForMicrotasks();

        expect(selectIsSignedIn(store.getState())).toBe(false);
    });
});
