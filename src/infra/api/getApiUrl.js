import {TurboModuleRegistry} from 'react-native';

const DEVELOPMENT_API_PORT = 3000;

/** A debug build calls the machine that served its JavaScript, whose address differs between an emulator, a simulator and a phone. */
export function getApiUrl({isDebugBuild, releaseHost}) {
    if (!isDebugBuild) {
        return `https://${releaseHost}`;
    }
    const {scriptURL} = TurboModuleRegistry.getEnforcing('SourceCode').getConstants();
    return `http://${new URL(scriptURL).hostname || 'localhost'}:${DEVELOPMENT_API_PORT}`;
}
