import {expect, it, vi} from 'vitest';
import {setUpTestServer} from '../support/testServer.js';

const server = setUpTestServer({storageKind: 'memory'});

const postCodeRequest = (type, body) => server.guest.post('/auth/request-code').type(type).send(body);

it.each([
    ['an unknown route', () => server.guest.get('/unknown'), 404, 'not_found'],
    ['a missing image', () => server.guest.get('/images/cards/missing.jpg'), 404, 'not_found'],
    ['an unsupported method', () => server.guest.post('/health'), 405, 'method_not_allowed'],
    ['a malformed path', () => server.guest.get('/r/%E0%A4'), 400, 'invalid_request'],
    ['a malformed query parameter', () => server.guest.get('/rosters/public?cursor=first'), 400, 'invalid_request'],
    ['a repeated query parameter', () => server.guest.get('/rosters/public?q=a&q=b'), 400, 'invalid_request'],
    ['malformed JSON', () => postCodeRequest('json', '{"email":'), 400, 'invalid_request'],
    ['an empty body', () => postCodeRequest('json', ''), 400, 'invalid_request'],
    ['a body that is not JSON', () => postCodeRequest('text', 'email'), 415, 'unsupported_media_type'],
])('answers %s in the error shape', async (_description, sendRequest, status, code) => {
    const response = await sendRequest().expect(status);

    expect(response.body).toMatchObject({error: {code, message: expect.any(String)}});
});

it('names the limit for an oversized body', async () => {
    const response = await postCodeRequest('json', {email: 'x'.repeat(300_000)}).expect(413);

    expect(response.body.error).toEqual({code: 'body_too_large', message: 'request body exceeds the limit of 256 KB'});
});

it('hides the cause of an unexpected error from the client', async () => {
    vi.spyOn(server.repositories.health, 'checkConnection').mockRejectedValueOnce(new Error('internal detail'));

    const response = await server.guest.get('/health').expect(500);

    expect(response.body.error).toEqual({code: 'internal_error', message: 'internal server error'});
});

it('fails a response that differs from openapi.yaml', async () => {
    vi.spyOn(server.repositories.catalog, 'getVersion').mockResolvedValueOnce({version: 'latest'});

    expect((await server.guest.get('/catalog/version')).status).toBe(500);
});
