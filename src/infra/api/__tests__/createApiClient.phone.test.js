import {NativeModules} from 'react-native';
import {createApiClient, REQUEST_TIMEOUT_MS} from '../createApiClient';

const {Networking} = NativeModules;
const api = createApiClient({baseUrl: 'https://rollcall.test', fetch});

afterEach(() => jest.useRealTimers());

describe("createApiClient on React Native's fetch", () => {
    it('resolves with the JSON body', async () => {
        Networking.getResponseBody.mockReturnValueOnce({version: 3});

        expect(await api.request('GET', '/catalog/version')).toEqual({version: 3});
    });

    it('sends the JSON body and the session token', async () => {
        Networking.getResponseBody.mockReturnValueOnce({});

        await api.request('PATCH', '/account', {body: {displayName: 'Élan'}, sessionToken: 'token'});

        expect(Networking.getResponseBody).toHaveBeenCalledWith({
            method: 'PATCH',
            url: 'https://rollcall.test/account',
            headers: {accept: 'application/json', authorization: 'Bearer token', 'content-type': 'application/json'},
            body: '{"displayName":"Élan"}',
        });
    });

    it('rejects with unreachable when the connection fails', async () => {
        await expect(api.request('GET', '/catalog/version')).rejects.toMatchObject({code: 'unreachable'});
    });

    it('aborts the native request at the timeout', async () => {
        jest.useFakeTimers();
        Networking.getResponseBody.mockReturnValueOnce(new Promise(() => {}));
        const errorPromise = api.request('GET', '/catalog/version').catch((error) => error);

        await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS + 1);

        expect(await errorPromise).toMatchObject({code: 'timeout'});
        expect(Networking.abortRequest).toHaveBeenCalledTimes(1);
    });
});
