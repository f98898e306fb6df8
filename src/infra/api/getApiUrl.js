import {TurboModuleRegistry} from 'react-native';

const DEVELOPMENT_API_PORT = 3000;

/**
 * A debug build calls the machine that served its JavaScript, whose address differs between an emulator, a simulator and a phone.
 * A release build calls the host that Babel inlined from the build's environment.
 */
export function getApiUrl() {
    if (!__DEV__) {
        return `https://${process.env.ROLLCALL_API_HOST}`;
    }
    const {scriptURL} = TurboModuleRegistry.getEnforcing('SourceCode').getConstants();
    return `http://${new URL(scriptURL).hostname}:${DEVELOPMENT_API_PORT}`;
}
