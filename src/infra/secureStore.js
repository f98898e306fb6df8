import {ACCESSIBLE, getGenericPassword, resetGenericPassword, setGenericPassword} from 'react-native-keychain';

const service = 'com.rollcall.app.session';

export const secureStore = {
    async getTokens() {
        const credentials = await getGenericPassword({service});
        return credentials ? JSON.parse(credentials.password) : null;
    },
    async setTokens(tokens) {
        await setGenericPassword('tokens', JSON.stringify(tokens), {service, accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY});
    },
    async clearTokens() {
        await resetGenericPassword({service});
    },
};
