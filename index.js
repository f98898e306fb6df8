import {AppRegistry} from 'react-native';
import {App} from 'app/App';
import {createApiClient} from 'infra/api/createApiClient';
import {getApiUrl} from 'infra/api/getApiUrl';
import {appLifecycle} from 'infra/appLifecycle';
import {appVersion} from 'infra/appVersion';
import {clipboard} from 'infra/clipboard';
import {createCrashReporter} from 'infra/crashReporter';
import {createId} from 'infra/createId';
import {images} from 'infra/images';
import {createIncomingLinks} from 'infra/incomingLinks';
import {keepAwake} from 'infra/keepAwake';
import {network} from 'infra/network';
import {secureStore} from 'infra/secureStore';
import {share} from 'infra/share';
import {createDeviceStorage} from 'infra/storage/createDeviceStorage';
import {name as appName} from './app.json';

// Babel inlines ROLLCALL_API_HOST from the build's environment.
const baseUrl = getApiUrl({isDebugBuild: __DEV__, releaseHost: process.env.ROLLCALL_API_HOST});

/** @type {import('app/providers/ServicesContext').Services} */
const services = {
    api: createApiClient({baseUrl, fetch}),
    appLifecycle,
    appVersion,
    clipboard,
    crashReporter: createCrashReporter(),
    createId,
    images,
    incomingLinks: createIncomingLinks(),
    keepAwake,
    network,
    secureStore,
    share,
    storage: createDeviceStorage(),
};

function Root() {
    return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
