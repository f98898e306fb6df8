import {NativeModules} from 'react-native';
import {secureStore} from '../secureStore';

const TOKENS = {userId: 'user-1', sessionToken: 'session', refreshToken: 'refresh'};

afterEach(() => secureStore.clearTokens());

describe('secureStore', () => {
    it('returns null for an empty keychain', async () => {
        expect(await secureStore.getTokens()).toBeNull();
    });

    it('reads the tokens that it wrote', async () => {
        await secureStore.setTokens(TOKENS);

        expect(await secureStore.getTokens()).toEqual(TOKENS);
    });

    it('does not let a backup carry the tokens to another device', async () => {
        await secureStore.setTokens(TOKENS);

        const [{accessible}] = NativeModules.RNKeychainManager.setGenericPasswordForOptions.mock.lastCall;
        expect(accessible).toMatch(/ThisDeviceOnly$/);
    });

    it('clears the tokens that it wrote', async () => {
        await secureStore.setTokens(TOKENS);

        await secureStore.clearTokens();

        expect(await secureStore.getTokens()).toBeNull();
    });
});
