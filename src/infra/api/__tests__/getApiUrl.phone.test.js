import {NativeModules} from 'react-native';
import {getApiUrl} from '../getApiUrl';

describe('getApiUrl in a debug build', () => {
    it.each([
        ['a simulator', 'localhost'],
        ['an Android emulator', '10.0.2.2'],
        ['a phone on Wi-Fi', '192.168.1.20'],
    ])('returns the Metro host of %s', (_deviceName, host) => {
        NativeModules.SourceCode.getConstants.mockReturnValueOnce({scriptURL: `http://${host}:8081/index.bundle?dev=true`});

        expect(getApiUrl({isDebugBuild: true, releaseHost: 'rollcall.test'})).toBe(`http://${host}:3000`);
    });

    it('returns localhost for the embedded bundle, which an iPhone loads when Metro is unreachable', () => {
        NativeModules.SourceCode.getConstants.mockReturnValueOnce({scriptURL: 'file:///var/Rollcall.app/main.jsbundle'});

        expect(getApiUrl({isDebugBuild: true})).toBe('http://localhost:3000');
    });
});

describe('getApiUrl in a release build', () => {
    it('returns the release host over HTTPS', () => {
        expect(getApiUrl({isDebugBuild: false, releaseHost: 'rollcall.test'})).toBe('https://rollcall.test');
    });
});
