import {describe, expect, it} from 'vitest';
import {DAY_MS, HOUR_MS} from '../support/fakes.js';
import {STORAGE_KINDS, setUpTestServer} from '../support/testServer.js';

describe.each(STORAGE_KINDS)('sessions on %s', (storageKind) => {
    const server = setUpTestServer({storageKind});

    const sendRefresh = ({refreshToken}) => server.guest.post('/auth/refresh').send({refreshToken});
    const refreshTokens = async (tokens) => (await sendRefresh(tokens).expect(200)).body;
    const getRefreshStatus = async (tokens) => (await sendRefresh(tokens)).status;
    const getAccountStatus = async ({sessionToken}) => (await server.createClient(sessionToken).get('/account')).status;
    const signOut = ({refreshToken}) => server.guest.post('/auth/sign-out').send({refreshToken}).expect(204);

    it('refuses a session token after an hour', async () => {
        const tokens = await server.signIn();
        server.clock.advanceTime(HOUR_MS);

        expect(await getAccountStatus(tokens)).toBe(401);
    });

    it('refuses a refresh token as a session token', async () => {
        const {refreshToken} = await server.signIn();

        expect(await getAccountStatus({sessionToken: refreshToken})).toBe(401);
    });

    it('issues a working session token on refresh', async () => {
        const tokens = await server.signIn();
        server.clock.advanceTime(HOUR_MS);

        expect(await getAccountStatus(await refreshTokens(tokens))).toBe(200);
    });

    it('accepts a refresh token again when its response was lost', async () => {
        const tokens = await server.signIn();
        await refreshTokens(tokens);

        expect(await getRefreshStatus(tokens)).toBe(200);
    });

    it('keeps the tokens of a retry when the original request arrives after it', async () => {
        const tokens = await server.signIn();
        const retryTokens = await refreshTokens(tokens);
        await refreshTokens(tokens);

        expect(await getRefreshStatus(retryTokens)).toBe(200);
    });

    it('revokes a refresh token once its successor is used', async () => {
        const tokens = await server.signIn();
        await refreshTokens(await refreshTokens(tokens));

        expect(await getRefreshStatus(tokens)).toBe(401);
    });

    it('revokes the tokens of a lost response once their sibling is used', async () => {
        const tokens = await server.signIn();
        const lostTokens = await refreshTokens(tokens);
        await refreshTokens(await refreshTokens(tokens));

        expect(await getRefreshStatus(lostTokens)).toBe(401);
    });

    it('refuses a refresh token after 90 days without use', async () => {
        const tokens = await server.signIn();
        server.clock.advanceTime(90 * DAY_MS);

        expect(await getRefreshStatus(tokens)).toBe(401);
    });

    it('extends the 90 days on each refresh', async () => {
        const tokens = await server.signIn();
        server.clock.advanceTime(89 * DAY_MS);
        const newTokens = await refreshTokens(tokens);
        server.clock.advanceTime(89 * DAY_MS);

        expect(await getRefreshStatus(newTokens)).toBe(200);
    });

    it('revokes every token of the session on sign-out', async () => {
        const oldTokens = await server.signIn();
        const tokens = await refreshTokens(oldTokens);

        await signOut(tokens);

        expect([await getAccountStatus(tokens), await getRefreshStatus(tokens), await getRefreshStatus(oldTokens)]).toEqual([401, 401, 401]);
    });

    it('keeps the other devices signed in on sign-out', async () => {
        const firstDevice = await server.signIn();
        const secondDevice = await server.signIn(firstDevice.user.email);

        await signOut(firstDevice);

        expect(await getAccountStatus(secondDevice)).toBe(200);
    });
});
