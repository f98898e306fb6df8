import {openCustomCards} from './support/collection';
import {expect, test} from './support/fixtures';
import {chooseRosterAction, getRosterCard, getRosterNameField, importRoster} from './support/rosters';
import {chooseListAction, closeSheet, confirmVisibility, fetchPublishedUrl, openPublished, readShareUrl, receiveLink, searchPublished} from './support/sharing';
import {completeSignIn, SAMPLE_EMAIL, signIn, waitUntilSynced} from './support/signIn';

/** Signs the sample player in and shares their private roster. Leaves the share sheet open and returns the link. */
async function shareSampleRoster(device, server) {
    await device.launch();
    await signIn(device, server, SAMPLE_EMAIL);
    await chooseListAction(device, 'Heavy metal', 'Share link');
    return readShareUrl(device);
}

async function expectLinkRevoked(device, url) {
    await device.openLink(url);
    await expect(device.getText('Roster no longer available')).toBeVisible();
}

test('acceptance check 7: a link opens signed out on another device until the owner deletes the roster', async ({device, addDevice, server}) => {
    await shareSampleRoster(device, server);
    await device.getButton('Copy', {exact: true}).click();
    await expect(device.getText('Link copied')).toBeVisible();
    const url = await device.readClipboard();

    const guestDevice = await addDevice();
    await guestDevice.openLink(url);
    await expect(guestDevice.page.getByRole('heading', {name: 'Heavy metal'})).toBeVisible();
    await expect(guestDevice.getText('by Skybound')).toBeVisible();
    await expect(guestDevice.getButton('The Comptroller')).toBeVisible();
    await expect(guestDevice.getButton(/^(Save|Remove)/)).toHaveCount(0);

    await closeSheet(device);
    await chooseListAction(device, 'Heavy metal', 'Delete');
    await device.page.getByRole('dialog', {name: 'Delete “Heavy metal”?'}).getByRole('button', {name: 'Delete'}).click();
    await waitUntilSynced(device);

    await expectLinkRevoked(guestDevice, url);
});

test('acceptance check 8: a second account sees a published roster until it is unpublished', async ({device, addDevice, server}) => {
    await device.launch();
    await signIn(device, server);
    await importRoster(device, 'Sky patrol');
    await chooseRosterAction(device, 'Publish');
    await confirmVisibility(device, 'Publish');

    const secondDevice = await addDevice();
    await secondDevice.launch();
    await signIn(secondDevice, server, SAMPLE_EMAIL);
    await openPublished(secondDevice);
    await expect(getRosterCard(secondDevice, 'Sky patrol')).toBeVisible();

    await chooseRosterAction(device, 'Unpublish');
    await confirmVisibility(device, 'Unpublish');
    await secondDevice.openTab('Catalog');
    await secondDevice.openTab('Rosters');

    await expect(secondDevice.getText(/^by /).first()).toBeVisible();
    await expect(getRosterCard(secondDevice, 'Sky patrol')).toBeHidden();
});

test('acceptance check 12: a share link fails after its owner deletes the account', async ({device, page, server}) => {
    const url = await shareSampleRoster(device, server);
    await closeSheet(device);

    await device.openTab('Account');
    await device.getButton('Delete my account and data').click();
    await page.getByRole('dialog').getByRole('textbox').fill('DELETE');
    await page
        .getByRole('dialog')
        .getByRole('button', {name: /^Delete/})
        .click();
    await expect(device.getButton('Sign in', {exact: true})).toBeVisible();

    await expectLinkRevoked(device, url);
});

test('Stop sharing closes a viewer that is already open when it returns to the foreground', async ({device, addDevice, server}) => {
    const guestDevice = await addDevice();
    await guestDevice.openLink(await shareSampleRoster(device, server));
    await expect(guestDevice.getText('by Skybound')).toBeVisible();

    await device.getButton('Stop sharing', {exact: true}).click();
    await confirmVisibility(device, 'Stop sharing');
    await guestDevice.returnToForeground();

    await expect(getRosterCard(device, 'Heavy metal')).toContainText('Private');
    await expect(guestDevice.getText('Roster no longer available')).toBeVisible();
});

test('a guest’s draft is saved and handed to the system share sheet after sign-in', async ({device, page, server}) => {
    await device.launch();
    await importRoster(device, 'Sky patrol');

    await chooseRosterAction(device, 'Share link');
    await completeSignIn(device, server);
    const url = await readShareUrl(device);
    await device.getButton('Share', {exact: true}).click();

    await expect(page.getByRole('dialog', {name: 'System share sheet'})).toContainText(url);
});

test('a roster with a custom card opens signed out and is copied whole into another account', async ({device, addDevice, server}) => {
    const guestDevice = await addDevice();
    await guestDevice.openLink(await shareSampleRoster(device, server));
    await guestDevice.getButton('Tin Jackal Custom').click();
    await expect(guestDevice.getText('Scrap Bite')).toBeVisible();
    await guestDevice.goBack();

    await guestDevice.getButton('Copy to my rosters').click();
    await completeSignIn(guestDevice, server);
    await guestDevice.getButton('Open my copy').click();

    await expect(getRosterNameField(guestDevice)).toHaveValue('Heavy metal');
    await expect(guestDevice.getButton('Characters: 6 of 10')).toBeVisible();
    await expect(guestDevice.getButton('Tin Jackal Custom')).toBeVisible();
    await guestDevice.launch();
    await waitUntilSynced(guestDevice);
    await openCustomCards(guestDevice);
    await expect(guestDevice.getButton('Tin Jackal Custom')).toBeVisible();
});

test('Back from a viewer that a link launched lands on the tabs', async ({device, page, server}) => {
    await device.openLink(await fetchPublishedUrl(server, 'League night'));
    await expect(device.getText('by Skybound')).toBeVisible();

    await device.goBack();

    await expect(page.getByRole('tab', {name: 'Catalog'})).toBeVisible();
});

test('a link opens above an open menu and keeps the unsaved roster below it', async ({device, page, server}) => {
    await device.launch();
    await importRoster(device, 'Sky patrol');
    await device.getButton('Roster actions').click();

    await receiveLink(device, `${await fetchPublishedUrl(server, 'League night')}?fbclid=IwAR0`);

    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(device.getText('by Skybound')).toBeVisible();
    await device.goBack();
    await expect(getRosterNameField(device)).toHaveValue('Sky patrol');
});

test('a link that launches a fresh install offline opens on reconnect', async ({device, server}) => {
    await device.goOffline();
    await device.openLink(await fetchPublishedUrl(server, 'League night'));
    await expect(device.getText('You’re offline')).toBeVisible();

    await device.goOnline();

    await expect(device.getText('by Skybound')).toBeVisible();
});

test('a guest finds a published roster by a character’s name without accents and exports it', async ({device}) => {
    await device.launch();
    await openPublished(device);

    await searchPublished(device, ' ELAN league');
    await expect(device.getText(/^by /)).toHaveCount(1);
    await getRosterCard(device, 'League night').click();
    await device.getButton('Export').click();
    await device.getButton('Copy', {exact: true}).click();

    await expect.poll(device.readClipboard).toMatch(/^League night\nStormcaller/);
});
