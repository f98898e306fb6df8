import uniqueId from 'lodash/uniqueId';
import {DeviceEventEmitter, Platform} from 'react-native';

/**
 * Returns the native modules under React Native's `fetch`. `Networking.getResponseBody({method, url, headers, body})` supplies the JSON
 * body of a 200 response. When it returns undefined, the connection fails.
 */
export function createFakeNetworking() {
    const getResponseBody = jest.fn();
    const textsByBlobId = new Map();

    async function answerRequest(requestId, request) {
        const body = await getResponseBody(request);
        if (body === undefined) {
            DeviceEventEmitter.emit('didCompleteNetworkResponse', [requestId, 'connection refused', false]);
            return;
        }
        const blobId = uniqueId('blob-');
        const text = JSON.stringify(body);
        textsByBlobId.set(blobId, text);

        DeviceEventEmitter.emit('didReceiveNetworkResponse', [requestId, 200, {'Content-Type': 'application/json; charset=utf-8'}, request.url]);
        DeviceEventEmitter.emit('didReceiveNetworkData', [requestId, {blobId, offset: 0, size: Buffer.byteLength(text)}]);
        DeviceEventEmitter.emit('didCompleteNetworkResponse', [requestId, null, false]);
    }

    function sendAndroidRequest(method, url, requestId, headerEntries, data) {
        answerRequest(requestId, {method, url, headers: Object.fromEntries(headerEntries), body: data.string});
    }

    function sendIosRequest({method, url, headers, data}, setRequestId) {
        const requestId = Number(uniqueId());
        setRequestId(requestId);
        answerRequest(requestId, {method, url, headers, body: data.string});
    }

    return {
        Networking: {getResponseBody, sendRequest: Platform.select({android: sendAndroidRequest, ios: sendIosRequest}), abortRequest: jest.fn()},
        FileReaderModule: {readAsText: async ({blobId}) => textsByBlobId.get(blobId)},
    };
}
