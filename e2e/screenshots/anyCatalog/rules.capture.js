import {test} from '../fixtures';

test('the rules list', async ({device, captureScreen}) => {
    await device.launch();
    await device.openTab('Rules');
    await captureScreen('rules-any-list');
});
