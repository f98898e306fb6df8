import {setImmediate as flushPromises} from 'node:timers/promises';
import {NativeModules} from 'react-native';

const {NativeRNFBTurboApp, NativeRNFBTurboCrashlytics} = NativeModules;
const DEFAULT_FIREBASE_APP = {appConfig: {name: '[DEFAULT]'}, options: {}};

const enablePromiseRejectionTracker = jest.fn();
global.HermesInternal = {enablePromiseRejectionTracker};

/** React Native Firebase reads the native apps once, so each test loads its own copy. */
function loadCrashReporter(firebaseApps, {isCrashlyticsCollectionEnabled = true} = {}) {
    NativeRNFBTurboApp.getConstants.mockReturnValue({NATIVE_FIREBASE_APPS: firebaseApps});
    NativeRNFBTurboCrashlytics.getConstants.mockReturnValue({isCrashlyticsCollectionEnabled});
    jest.resetModules();
    Object.assign(require('react-native').NativeModules, {NativeRNFBTurboApp, NativeRNFBTurboCrashlytics});
    return require('../crashReporter').createCrashReporter();
}

describe('createCrashReporter without a Firebase app', () => {
    it('logs an error', () => {
        const logError = jest.spyOn(console, 'error').mockImplementationOnce(() => {});
        const error = new Error('disk error');

        loadCrashReporter([]).reportError(error);

        expect(logError).toHaveBeenCalledWith(error);
    });

    it('does not call Crashlytics, whose native module would throw', () => {
        loadCrashReporter([]).setUserId('user-1');

        expect(NativeRNFBTurboCrashlytics.setUserId).not.toHaveBeenCalled();
    });
});

describe('createCrashReporter with a Firebase app', () => {
    it('records an error', async () => {
        loadCrashReporter([DEFAULT_FIREBASE_APP]).reportError(new Error('disk error'));
        await flushPromises();

        expect(NativeRNFBTurboCrashlytics.recordErrorPromise).toHaveBeenCalledWith(expect.objectContaining({message: 'disk error'}));
    });

    it('records an unhandled promise rejection', async () => {
        loadCrashReporter([DEFAULT_FIREBASE_APP]);
        const [{onUnhandled}] = enablePromiseRejectionTracker.mock.lastCall;

        onUnhandled(0, new Error('disk error'));
        await flushPromises();

        expect(NativeRNFBTurboCrashlytics.recordErrorPromise).toHaveBeenCalledWith(expect.objectContaining({message: 'disk error'}));
    });

    it("keeps LogBox's rejection tracker while collection is disabled", () => {
        loadCrashReporter([DEFAULT_FIREBASE_APP], {isCrashlyticsCollectionEnabled: false});

        expect(enablePromiseRejectionTracker).not.toHaveBeenCalled();
    });

    it('sets the user id', () => {
        loadCrashReporter([DEFAULT_FIREBASE_APP]).setUserId('user-1');

        expect(NativeRNFBTurboCrashlytics.setUserId).toHaveBeenCalledWith('user-1');
    });

    it('clears the user id with an empty string, because Crashlytics rejects null', () => {
        loadCrashReporter([DEFAULT_FIREBASE_APP]).setUserId(null);

        expect(NativeRNFBTurboCrashlytics.setUserId).toHaveBeenCalledWith('');
    });
});
