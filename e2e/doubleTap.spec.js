import {getCardNameField, openCustomCards} from './support/collection';
import {expect, test} from './support/fixtures';

test.beforeEach(async ({device}) => {
    await device.launch();
    await openCustomCards(device);
});

test('a double tap on New does not press Save, which appears under the finger', async ({device}) => {
    await device.getButton('New', {exact: true}).dblclick();
    await getCardNameField(device).click();

    await expect(device.getText('Name required')).toBeHidden();
});

test('a double tap on Back closes one screen', async ({device}) => {
    await device.getButton('New', {exact: true}).click();

    await device.getButton('Back', {exact: true}).dblclick();

    await expect(device.getText('No custom cards yet')).toBeVisible();
});
