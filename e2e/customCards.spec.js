import {searchCatalog} from './support/catalog';
import {createCustomCard, getCardNameField, openCustomCards} from './support/collection';
import {expect, test} from './support/fixtures';
import {createRoster, getPickerRow, getRosterCard, pickCard} from './support/rosters';
import {completeSignIn, getSignInScreen, SAMPLE_EMAIL, signIn, waitUntilSynced} from './support/signIn';

const pressSave = (device) => device.getButton('Save', {exact: true}).click();

async function openNewCard(device) {
    await openCustomCards(device);
    await device.getButton('New', {exact: true}).click();
}

async function openSampleCard(device, server) {
    await signIn(device, server, SAMPLE_EMAIL);
    await openCustomCards(device);
    await device.getButton('Tin Jackal').click();
}

async function editSampleCard(device, server) {
    await openSampleCard(device, server);
    await device.getButton('Edit', {exact: true}).click();
}

test.beforeEach(({device}) => device.launch());

test('acceptance check 10: a custom card needs a name, is listed, and joins a roster as Custom', async ({device, server}) => {
    await signIn(device, server);
    await openNewCard(device);

    await pressSave(device);
    await expect(device.getText('Name required')).toBeVisible();

    await getCardNameField(device).fill('Tin Jackal');
    await pressSave(device);
    await expect(device.getButton('Tin Jackal Custom')).toBeVisible();

    await device.goBack();
    await createRoster(device, 'Heavy metal');
    await device.getButton('Add characters').click();
    await pickCard(device, 'Tin Jackal');
    await expect(getPickerRow(device, 'Tin Jackal')).toContainText('Custom');
    await device.getButton('Done').click();
    await expect(device.getButton('Tin Jackal Custom')).toBeVisible();
});

test('the draft of a guest survives a cancelled sign-in and a restart', async ({device, server}) => {
    await openNewCard(device);
    await getCardNameField(device).fill('Paper Moth');
    await device.getButton('Increase Threat').click();
    await pressSave(device);
    await getSignInScreen(device).getByRole('button', {name: 'Close'}).click();
    await expect(getCardNameField(device)).toHaveValue('Paper Moth');

    await device.launch();
    await openCustomCards(device);
    await device.getButton(/Paper Moth.*Draft/).click();
    await pressSave(device);
    await completeSignIn(device, server);

    await expect(device.getButton('Paper Moth Custom Unaffiliated Threat 4')).toBeVisible();
});

test('the unnamed draft of a guest is saved to the account on sign-in', async ({device, server}) => {
    await openNewCard(device);
    await device.getButton('Increase Threat').click();
    await device.launch();

    await signIn(device, server);

    await openCustomCards(device);
    await expect(device.getButton('Unnamed card Custom Unaffiliated Threat 4')).toBeVisible();
});

test('a custom card made offline is found by search on a second device', async ({device, addDevice, server}) => {
    await signIn(device, server);
    await device.goOffline();
    await createCustomCard(device, 'Tin Jackal');
    await expect(device.getText('Saved on this phone · will sync')).toBeVisible();
    await device.goOnline();
    await device.goBack();
    await waitUntilSynced(device);

    const secondDevice = await addDevice();
    await secondDevice.launch();
    await signIn(secondDevice, server);
    await secondDevice.openTab('Catalog');
    await searchCatalog(secondDevice.page, 'jackal');

    await expect(secondDevice.getButton('Tin Jackal Custom')).toBeVisible();
});

test('a catalog character is the starting point of a custom card', async ({device, page, server}) => {
    await signIn(device, server);
    await device.openTab('Catalog');
    await searchCatalog(page, 'stormcaller');
    await page.getByTestId('search-result').first().click();

    await device.getButton('Use as a starting point').click();

    await expect(getCardNameField(device)).toHaveValue('Stormcaller');
    await expect(device.getButton('Edit Arc Lash')).toBeVisible();
    const savedResponse = page.waitForResponse((response) => response.request().method() === 'PUT');
    await pressSave(device);
    expect((await savedResponse).status()).toBe(200);
});

test('symbol buttons insert at the caret and typing continues after them', async ({device, page}) => {
    await openNewCard(device);
    await device.getButton('Add ability').click();
    const textField = page.getByRole('textbox', {name: 'Ability text'});
    await textField.pressSequentially('Gain 1.');
    await page.keyboard.press('ArrowLeft');

    await device.getButton('Insert the power symbol').click();
    await page.keyboard.type(' on ');
    await device.getButton('Insert the wild symbol').click();
    await device.getButton('Insert the hit symbol').click();

    await expect(textField).toHaveValue('Gain 1{power} on {wild}{hit}.');
});

test('a saved card joins a roster from the list of custom cards', async ({device, server}) => {
    await openSampleCard(device, server);

    await device.getButton('Add to roster').click();
    await device.getButton('New Roster').click();

    await expect(device.getButton('Remove Tin Jackal')).toBeVisible();
});

test('a glossary term in the preview opens its definition', async ({device, page, server}) => {
    await editSampleCard(device, server);

    await page.getByRole('group', {name: 'Preview'}).getByText('Bleed', {exact: true}).click();

    await expect(page.getByRole('dialog').getByRole('heading', {name: 'Bleed'})).toBeVisible();
});

test('leaving the editor asks before it discards changes', async ({device, server}) => {
    await editSampleCard(device, server);
    await getCardNameField(device).fill('Brass Jackal');

    await device.goBack();
    await device.getButton('Discard changes').click();
    await expect(getCardNameField(device)).toBeHidden();
    await device.goBack();

    await expect(device.getButton('Tin Jackal Custom Iron Syndicate')).toBeVisible();
});

test('deleting a custom card names its roster, which keeps a flagged slot', async ({device, page, server}) => {
    await editSampleCard(device, server);

    await device.getButton('Delete', {exact: true}).click();
    await expect(page.getByRole('dialog')).toContainText('“Heavy metal”');
    await device.getButton('Delete card').click();

    await expect(device.getButton('Paper Moth')).toBeVisible();
    await expect(device.getButton('Tin Jackal')).toBeHidden();
    await device.goBack();
    await device.openTab('Rosters');
    await getRosterCard(device, 'Heavy metal').click();
    await expect(device.getText('Deleted', {exact: true})).toBeVisible();
});
