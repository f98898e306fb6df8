import {expect, it} from 'vitest';
import {setUpTestServer} from '../support/testServer.js';

const server = setUpTestServer({storageKind: 'memory'});

it.each([
    ['/catalog/version', 200],
    ['/catalog?since=1', 200],
    ['/rosters/public', 200],
    ['/rosters/public?cursor=first', 400],
    ['/account', 401],
    ['/images/missing.jpg', 404],
    ['/auth/verify', 405],
])('answers HEAD %s with %i, as it answers GET', async (path, expectedStatus) => {
    expect((await server.guest.head(path)).status).toBe(expectedStatus);
});
