import {createApiClient} from '../createApiClient';

const createClient = (fetch) => createApiClient({baseUrl: 'https://rollcall.test', fetch});

describe('createApiClient', () => {
    afterEach(() => jest.useRealTimers());

    it('resolves with the response body', async () => {
        const api = createClient(async () => Response.json({version: 3}));

        expect(await api.request('GET', '/catalog/version')).toEqual({version: 3});
    });

    it('sends the session token as a bearer token', async () => {
        const fetch = jest.fn(async () => Response.json({}));

        await createClient(fetch).request('GET', '/account', {sessionToken: 'secret'});

        expect(fetch.mock.calls[0][0].headers.get('Authorization')).toBe('Bearer secret');
    });

    it("rejects with the server's error code and status", async () => {
        const api = createClient(async () => Response.json({error: {code: 'unauthorized', message: 'expired'}}, {status: 401}));

        await expect(api.request('GET', '/account')).rejects.toMatchObject({code: 'unauthorized', status: 401});
    });

    it('times out after 15 seconds', async () => {
        jest.useFakeTimers();
        const api = createClient(({signal}) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)));

        const result = api.request('GET', '/catalog').catch((error) => error);
        await jest.advanceTimersByTimeAsync(15000);

        expect(await result).toMatchObject({code: 'timeout', status: null});
    });

    it.each([200, 403])('treats a Wi-Fi login page with status %i as unreachable', async (status) => {
        const api = createClient(async () => new Response('<html>Log in</html>', {status}));

        await expect(api.request('GET', '/catalog')).rejects.toMatchObject({code: 'unreachable', status: null});
    });

    it('escapes each segment of an image path', () => {
        expect(createClient().getImageUrl('cards/élan #2.jpg')).toBe('https://rollcall.test/images/cards/%C3%A9lan%20%232.jpg');
    });
});
