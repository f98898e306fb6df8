import {confirmAccountDeletion} from './support/account';
import {dropNextResponse} from './support/dropNextResponse';
import {expect, test} from './support/fixtures';
import {getRosterCard} from './support/rosters';
import {SAMPLE_EMAIL, signIn} from './support/signIn';
import {addSignedInDevice, createSavedRoster} from './support/sync';

async function expectNoRosters(device) {
    await device.openTab('Rosters');
    await expect(device.getText('No rosters yet')).toBeVisible();
}

test.beforeEach(async ({device, server}) => {
    await device.launch();
    await signIn(device, server, SAMPLE_EMAIL);
});

test('acceptance check 12: deleting the account signs out and removes its rosters', async ({device, server}) => {
    await confirmAccountDeletion(device);

    await expect(device.getButton('Sign in', {exact: true})).toBeVisible();
    await expectNoRosters(device);
    await signIn(device, server, SAMPLE_EMAIL);
    await expectNoRosters(device);
});

test('a deletion whose response is lost still clears the phone', async ({device, server}) => {
    await dropNextResponse(device, `${server.url}/account`);

    await confirmAccountDeletion(device);

    await expect(device.getText('Your account was deleted')).toBeVisible();
    await device.getButton('Got it').click();
    await expectNoRosters(device);
});

test("a deletion clears the user's other device at its next sync", async ({device, server, addDevice}) => {
    const tablet = await addSignedInDevice(addDevice, server, SAMPLE_EMAIL);
    await confirmAccountDeletion(device);
    await expect(device.getButton('Sign in', {exact: true})).toBeVisible();

    await tablet.returnToForeground();

    await tablet.getButton('Got it').click();
    await expectNoRosters(tablet);
});

test('deleting the account offline says so and keeps the data', async ({device}) => {
    await device.goOffline();
    await createSavedRoster(device, 'Night watch');

    await confirmAccountDeletion(device);

    await expect(device.getText('You’re offline. Connect and try again.')).toBeVisible();
    await device.getButton('Cancel').click();
    await device.openTab('Rosters');
    await expect(getRosterCard(device, 'Night watch')).toBeVisible();
});

test("after a sign-out with an unsynced roster, the next account has none of the first one's", async ({device, server}) => {
    await device.goOffline();
    await createSavedRoster(device, 'Night watch');
    await device.openTab('Account');
    await device.getButton('Sign out').click();
    await expect(device.getText('1 change isn’t synced')).toBeVisible();
    await device.getButton('Sign out anyway').click();
    await device.goOnline();

    await signIn(device, server);

    await expectNoRosters(device);
});
