import {openItemType} from '../../support/collection';
import {signIn} from '../../support/signIn';
import {test} from '../fixtures';

test('box sets and cards', async ({device, server, captureScreen}) => {
    await device.launch();
    await signIn(device, server);
    await device.openTab('Collection');
    await captureScreen('collection-any-box-sets');
    await openItemType(device, 'Cards');
    await captureScreen('collection-any-cards');
});
