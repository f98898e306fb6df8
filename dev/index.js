import './preview/applyBrowserWorkarounds';
import {AppRegistry} from 'react-native';
import {App} from 'app/App';
import {createApiClient} from 'infra/api/createApiClient';
import {appLifecycle} from 'infra/appLifecycle';
import {createDeviceStorage} from 'infra/storage/createDeviceStorage';
import {name as appName} from '../app.json';
import {version as appVersion} from '../package.json';
import {clipboard} from './standIns/clipboard';
import {crashReporter} from './standIns/crashReporter';
import {images} from './standIns/images';
import {incomingLinks} from './standIns/incomingLinks';
import {keepAwake} from './standIns/keepAwake';
import {network} from './standIns/network';
import {secureStore} from './standIns/secureStore';
import {share} from './standIns/share';

/** @type {import('app/providers/ServicesContext').Services} */
const services = {
    api: createApiClient({baseUrl: window.previewApiUrl, fetch: (request) => fetch(request)}),
    appLifecycle,
    appVersion,
    clipboard,
    crashReporter,
    createId: () => crypto.randomUUID(),
    images,
    incomingLinks,
    keepAwake,
    network,
    secureStore,
    share,
    storage: createDeviceStorage(),
};

async function startPreview() {
    // A phone has its fonts before the first layout, and text measured in a fallback font would move afterwards.
    await Promise.all([...document.fonts].map((font) => font.load()));
    AppRegistry.registerComponent(appName, () => App);
    AppRegistry.runApplication(appName, {rootTag: document.getElementById('root'), initialProps: {services}});
}

startPreview();
