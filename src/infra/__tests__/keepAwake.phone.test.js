import {NativeModules} from 'react-native';
import {keepAwake} from '../keepAwake';

describe('keepAwake', () => {
    it.each(['activate', 'deactivate'])('forwards %s to the native module', (methodName) => {
        keepAwake[methodName]();

        expect(NativeModules.ReactNativeKCKeepAwake[methodName]).toHaveBeenCalledTimes(1);
    });
});
