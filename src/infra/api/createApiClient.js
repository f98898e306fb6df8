import createClient from 'openapi-fetch';
import {ApiError} from 'core/api/ApiError';

/** @typedef {import('./schema').paths} ApiPaths */

export const REQUEST_TIMEOUT_MS = 15000;

export function createApiClient({baseUrl, fetch}) {
    /** @type {import('openapi-fetch').Client<ApiPaths>} */
    const client = createClient({baseUrl, fetch, headers: {Accept: 'application/json'}});

    async function sendRequest(method, path, options) {
        const abortController = new AbortController();
        const timeoutId = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
        try {
            return await client.request(method, path, {...options, signal: abortController.signal});
        } catch (cause) {
            throw abortController.signal.aborted
                ? new ApiError({code: 'timeout', message: `${method} ${path} timed out after ${REQUEST_TIMEOUT_MS} ms`, cause})
                : new ApiError({code: 'unreachable', message: `${method} ${path} received no JSON response`, cause});
        } finally {
            clearTimeout(timeoutId);
        }
    }

    return {
        /**
         * Resolves with the response body, or rejects with an ApiError.
         *
         * @param {'GET'|'POST'|'PUT'|'PATCH'|'DELETE'} method
         * @param {keyof ApiPaths} path
         * @param {{params?: {path?: object, query?: object}, body?: object, sessionToken?: string}} [options]
         */
        async request(method, path, {params, body, sessionToken} = {}) {
            const headers = sessionToken ? {Authorization: `Bearer ${sessionToken}`} : {};
            const {data, error: errorBody, response} = await sendRequest(method, path, {params, body, headers});
            if (response.ok) {
                return data;
            }
            // A Wi-Fi login page or a proxy answers with a status of its own, which must not count as the API refusing the request.
            if (!errorBody?.error?.code) {
                throw new ApiError({code: 'unreachable', message: `${method} ${path} received status ${response.status} without an API error body`});
            }
            throw new ApiError({...errorBody.error, status: response.status});
        },

        getImageUrl: (imagePath) => `${baseUrl}/images/${imagePath.split('/').map(encodeURIComponent).join('/')}`,

        baseUrl,
    };
}
