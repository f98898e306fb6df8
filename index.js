import {useState} from 'react';
import {AppRegistry, LogBox} from 'react-native';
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

// The bottom sheet and the draggable list cause these warnings, and a debug build's notice of a warning covers the tab bar.
LogBox.ignoreLogs(['Dependencies should only be used on the web', 'InteractionManager has been deprecated']);

// Babel inlines ROLLCALL_API_HOST from the build's environment.
const baseUrl = getApiUrl({isDebugBuild: __DEV__, releaseHost: process.env.ROLLCALL_API_HOST});
const crashReporter = createCrashReporter();

/** @returns {import('app/providers/ServicesContext').Services} */
function createServices() {
    return {
        api: createApiClient({baseUrl, fetch}),
        appLifecycle,
        appVersion,
        clipboard,
        crashReporter,
        createId,
        images,
        incomingLinks: createIncomingLinks(),
        keepAwake,
        network,
        secureStore,
        share,
        storage: createDeviceStorage(),
    };
}

/** Android can destroy the activity and keep the JavaScript runtime. The next activity mounts Root again, with its own initial URL. */
function Root() {
    const [services] = useState(createServices);
    return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
