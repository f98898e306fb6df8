import {getGenericPassword, resetGenericPassword, setGenericPassword} from 'react-native-keychain';
import {secureStore} from '../secureStore';

jest.mock('react-native-keychain', () => ({
    ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly'},
    getGenericPassword: jest.fn(),
    resetGenericPassword: jest.fn(),
    setGenericPassword: jest.fn(),
}));

const TOKENS = {userId: 'user-1', sessionToken: 'session', refreshToken: 'refresh'};

async function writeTokens() {
    await secureStore.setTokens(TOKENS);
    const [username, password, options] = setGenericPassword.mock.lastCall;
    return {username, password, ...options};
}

describe('secureStore', () => {
    it('returns null for an empty keychain', async () => {
        getGenericPassword.mockResolvedValue(false);

        expect(await secureStore.getTokens()).toBeNull();
    });

    it('reads the tokens that it wrote', async () => {
        const entry = await writeTokens();
        getGenericPassword.mockImplementation(async ({service}) => service === entry.service && entry);

        expect(await secureStore.getTokens()).toEqual(TOKENS);
    });

    it('does not let a backup carry the tokens to another device', async () => {
        const {accessible} = await writeTokens();

        expect(accessible).toMatch(/ThisDeviceOnly$/);
    });

    it('clears the entry that it wrote', async () => {
        const {service} = await writeTokens();

        await secureStore.clearTokens();

        expect(resetGenericPassword).toHaveBeenCalledWith({service});
    });
});
