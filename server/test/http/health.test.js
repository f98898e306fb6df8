import {expect, it} from 'vitest';
import {setUpTestServer} from '../support/testServer.js';

const server = setUpTestServer();

it.each(['get', 'head'])('answers %s /health with 200', async (method) => {
    expect((await server.guest[method]('/health')).status).toBe(200);
});
