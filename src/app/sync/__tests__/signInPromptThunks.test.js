import {setImmediate as waitForMicrotasks} from 'node:timers/promises';
import {sessionExpired} from 'app/store/sessionSlice';
import {closeSignInPrompt} from 'app/store/signInPromptSlice';
import {createTestStore} from 'test/createTestStore';
import {signInTestUser} from 'test/signInTestUser';
import {createErrorHandler, createSignedInStore} from 'test/syncHelpers';
import {requireSignIn, retryAfterSignIn} from '../signInPromptThunks';

describe('requireSignIn', () => {
    it('continues only the first of two calls, as from a double tap', async () => {
        const {store} = await createTestStore();
        const results = Promise.all([store.dispatch(requireSignIn()), store.dispatch(requireSignIn())]);
        await waitForMicrotasks();

        await store.dispatch(signInTestUser());
        store.dispatch(closeSignInPrompt());

        expect(await results).toEqual([true, false]);
    });
});

describe('retryAfterSignIn', () => {
    async function sendRequestWithExpiredSession() {
        const {store} = await createSignedInStore();
        store.dispatch(sessionExpired());
        const sendRequest = jest.fn(() => 'response').mockImplementationOnce(createErrorHandler('unauthorized', 401));
        const result = store.dispatch(retryAfterSignIn(sendRequest));
        await waitForMicrotasks();
        return {store, result};
    }

    it('repeats the request after sign-in', async () => {
        const {store, result} = await sendRequestWithExpiredSession();

        await store.dispatch(signInTestUser());
        store.dispatch(closeSignInPrompt());

        expect(await result).toBe('response');
    });

    it('rejects with the 401 when sign-in is cancelled', async () => {
        const {store, result} = await sendRequestWithExpiredSession();

        store.dispatch(closeSignInPrompt());

        await expect(result).rejects.toMatchObject({code: 'unauthorized'});
    });
});
