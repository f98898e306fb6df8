import {randomBytes} from 'node:crypto';
import {createFakeNetworking} from './createFakeNetworking';

function createEventModule(members) {
    return {addListener: jest.fn(), removeListeners: jest.fn(), ...members};
}

function createFakeAsyncStorage() {
    const valuesByKey = new Map();

    return {
        getValues: async (_databaseName, keys) => keys.map((key) => ({key, value: valuesByKey.get(key) ?? null})),
        setValues: async (_databaseName, entries) => entries.forEach(({key, value}) => valuesByKey.set(key, value)),
        removeValues: async (_databaseName, keys) => keys.forEach((key) => valuesByKey.delete(key)),
        clearStorage: async () => valuesByKey.clear(),
    };
}

function createFakeKeychain() {
    const credentialsByService = new Map();

    return {
        getGenericPasswordForOptions: async ({service}) => credentialsByService.get(service) ?? false,
        setGenericPasswordForOptions: jest.fn(async ({service}, username, password) => credentialsByService.set(service, {username, password})),
        resetGenericPasswordForOptions: async ({service}) => credentialsByService.delete(service),
    };
}

/** Returns the native modules, by their registered names, of a fresh, online debug build without a Firebase configuration. */
export function createFakeNativeModules() {
    return {
        ...createFakeNetworking(),
        FastImageViewModule: {preload: jest.fn()},
        NativeRNFBTurboApp: createEventModule({getConstants: jest.fn(() => ({NATIVE_FIREBASE_APPS: []}))}),
        NativeRNFBTurboCrashlytics: {getConstants: jest.fn(), recordErrorPromise: jest.fn(async () => {}), setUserId: jest.fn(async () => null)},
        ReactNativeKCKeepAwake: {activate: jest.fn(), deactivate: jest.fn()},
        RNAsyncStorage: createFakeAsyncStorage(),
        RNCClipboard: createEventModule({getString: jest.fn(async () => ''), setString: jest.fn()}),
        RNCNetInfo: createEventModule({configure: jest.fn(), getCurrentState: async () => ({type: 'wifi', isConnected: true})}),
        RNDeviceInfo: createEventModule({appVersion: '1.2.3'}),
        RNGetRandomValues: {getRandomBase64: (byteCount) => randomBytes(byteCount).toString('base64')},
        RNKeychainManager: createFakeKeychain(),
        RNShare: {getConstants: () => ({}), open: jest.fn(async () => ({success: true}))},
        SourceCode: {getConstants: jest.fn(() => ({scriptURL: 'http://localhost:8081/index.bundle'}))},
    };
}
