import {expect, test} from './support/fixtures';
import {createRoster, getRosterCard, getRosterNameField} from './support/rosters';
import {EMPTY_EMAIL, enterEmailedCode, getSignInScreen, signIn, waitUntilSynced} from './support/signIn';
import {addSignedInDevice, createSavedRoster, LOCAL_FOOTNOTE, renameRoster, SYNCED_FOOTNOTE} from './support/sync';

test.beforeEach(({device}) => device.launch());

test('acceptance check 11: an offline edit syncs on reconnect and reaches a second device', async ({device, server, addDevice}) => {
    await signIn(device, server);
    await createSavedRoster(device, 'Sky patrol');
    await waitUntilSynced(device);
    const tablet = await addSignedInDevice(addDevice, server);

    await device.goOffline();
    await renameRoster(device, 'Sky patrol', 'Night watch');
    await expect(getRosterCard(device, 'Night watch')).toContainText(LOCAL_FOOTNOTE);
    await device.goOnline();
    await expect(getRosterCard(device, 'Night watch')).toContainText(SYNCED_FOOTNOTE);

    await tablet.returnToForeground();
    await tablet.openTab('Rosters');
    await expect(getRosterCard(tablet, 'Night watch')).toBeVisible();
});

test('a conflict keeps both versions and says so', async ({device, server, addDevice}) => {
    await signIn(device, server);
    await createSavedRoster(device, 'Sky patrol');
    await waitUntilSynced(device);
    const tablet = await addSignedInDevice(addDevice, server);
    await device.goOffline();
    await renameRoster(device, 'Sky patrol', 'Earlier');
    await renameRoster(tablet, 'Sky patrol', 'Later');
    await waitUntilSynced(tablet);

    await device.goOnline();

    await expect(device.getText('Both versions were kept')).toBeVisible();
    await device.getButton('Got it').click();
    await expect(getRosterCard(device, 'Later')).toBeVisible();
    await expect(getRosterCard(device, 'Earlier (conflict copy)')).toBeVisible();
});

test('a roster saved during a server failure survives a kill and syncs by itself', async ({device, server}) => {
    await signIn(device, server);
    server.setFaults({isFailing: true});
    await createSavedRoster(device, 'Sky patrol');
    await device.launch();
    await device.openTab('Rosters');
    await expect(getRosterCard(device, 'Sky patrol')).toContainText(LOCAL_FOOTNOTE);

    server.setFaults({});

    await expect(getRosterCard(device, 'Sky patrol')).toContainText(SYNCED_FOOTNOTE, {timeout: 60000});
});

test('a second save during a slow request makes no conflict', async ({device, server}) => {
    await signIn(device, server);
    server.setFaults({delayMs: 6000});
    await createSavedRoster(device, 'Sky patrol');
    await renameRoster(device, 'Sky patrol', 'Night watch');
    server.setFaults({});

    await expect(getRosterCard(device, 'Night watch')).toContainText(SYNCED_FOOTNOTE);
    await expect(device.getText('conflict copy')).toBeHidden();
});

test('a 401 prompts for sign-in and keeps the unsynced roster', async ({device, server}) => {
    await signIn(device, server);
    await device.goOffline();
    await createSavedRoster(device, 'Sky patrol');
    server.setFaults({isUnauthorized: true});
    await device.goOnline();
    await expect(device.getText('Sign in to keep syncing')).toBeVisible();
    server.setFaults({});

    await device.getButton('Sign in', {exact: true}).click();
    await device.getButton('Send code').click();
    await enterEmailedCode(device, server, EMPTY_EMAIL);

    await expect(getRosterCard(device, 'Sky patrol')).toContainText(SYNCED_FOOTNOTE);
});

test("a guest's draft survives a cancelled sign-in and a restart, and joins the account", async ({device, server}) => {
    await createRoster(device, 'Sky patrol');
    await device.getButton('Save', {exact: true}).click();
    await getSignInScreen(device).getByRole('button', {name: 'Close'}).click();
    await expect(getRosterNameField(device)).toHaveValue('Sky patrol');
    await device.launch();

    await signIn(device, server);

    await device.openTab('Rosters');
    await expect(getRosterCard(device, 'Sky patrol')).toContainText(SYNCED_FOOTNOTE);
});
