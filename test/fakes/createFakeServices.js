import {randomUUID} from 'node:crypto';
import {createChunkedStorage} from 'infra/storage/createChunkedStorage';
import {createFakeApi} from './createFakeApi';
import {createFakeEventSource} from './createFakeEventSource';
import {createFakeKeyValueStore} from './createFakeKeyValueStore';
import {createFakeSecureStore} from './createFakeSecureStore';

/** @returns {import('app/providers/ServicesContext').Services} */
export function createFakeServices(overrides) {
    return {
        api: createFakeApi(),
        appLifecycle: createFakeEventSource(),
        appVersion: '1.0.0',
        clipboard: {getText: jest.fn(async () => ''), setText: jest.fn(async () => {})},
        crashReporter: {reportError: jest.fn(), setUserId: jest.fn()},
        createId: randomUUID,
        images: {Image: 'Image', prefetchImages: jest.fn()},
        incomingLinks: createFakeEventSource(),
        keepAwake: {activate: jest.fn(), deactivate: jest.fn()},
        network: createFakeEventSource(),
        secureStore: createFakeSecureStore(),
        share: {shareText: jest.fn(async () => {})},
        storage: createChunkedStorage(createFakeKeyValueStore()),
        ...overrides,
    };
}
