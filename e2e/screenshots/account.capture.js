import {confirmAccountDeletion} from '../support/account';
import {dropNextResponse} from '../support/dropNextResponse';
import {pauseRequests} from '../support/pauseRequests';
import {createRoster} from '../support/rosters';
import {enterEmailedCode, getCodeField, NEW_EMAIL, openSignIn, SAMPLE_EMAIL, signIn, submitEmail, waitUntilSynced} from '../support/signIn';
import {createSavedRoster, renameRoster} from '../support/sync';
import {expect, test} from './fixtures';

/** Runs `showState` while the API's requests are pending, and lets them through afterwards. */
async function runWithPendingRequests(device, server, showState) {
    const resumeRequests = await pauseRequests(device, `${server.url}/**`);
    await showState();
    resumeRequests();
}

test('guest and sign-in', async ({device, server, page, captureScreen}) => {
    await device.launch();
    await device.openTab('Account');
    await expect(device.getText('Catalog is up to date')).toBeVisible();
    await captureScreen('account-guest');

    for (const name of ['Privacy', 'Credits']) {
        await page.getByRole('link', {name}).click();
        await captureScreen(`account-${name.toLowerCase()}`);
        await device.getButton('Back').click();
    }

    await createRoster(device, 'Sky patrol');
    await device.getButton('Save', {exact: true}).click();
    await captureScreen('sign-in-email');
    await submitEmail(device, 'player.example.com');
    await captureScreen('sign-in-email-invalid');
    await device.goOffline();
    await submitEmail(device, NEW_EMAIL);
    await captureScreen('sign-in-offline');
    await device.goOnline();

    await submitEmail(device, NEW_EMAIL);
    await getCodeField(device).fill('407');
    await captureScreen('sign-in-code');
    await getCodeField(device).fill('407000');
    await expect(device.getText('That code isn’t right')).toBeVisible();
    await captureScreen('sign-in-code-wrong');

    await enterEmailedCode(device, server, NEW_EMAIL);
    await expect(device.getButton('Skip for now')).toBeVisible();
    await captureScreen('sign-in-welcome');
});

test('lost sign-in response', async ({device, server, captureScreen}) => {
    await device.launch();
    await openSignIn(device);
    await submitEmail(device, SAMPLE_EMAIL);
    await dropNextResponse(device, `${server.url}/auth/verify`);
    await enterEmailedCode(device, server, SAMPLE_EMAIL);
    await device.getButton('Retry').click();
    await expect(device.getText('That code is already used')).toBeVisible();
    await captureScreen('sign-in-code-used');
});

test('signed in', async ({device, server, page, captureScreen}) => {
    await device.launch();
    await signIn(device, server, SAMPLE_EMAIL);
    await captureScreen('account-signed-in');

    for (const [buttonName, screenName] of [
        ['Edit display name', 'display-name'],
        ['Sign out', 'sign-out'],
        ['Delete my account and data', 'delete'],
    ]) {
        await device.getButton(buttonName).click();
        await captureScreen(`account-${screenName}`);
        await device.getButton('Cancel').click();
    }
    await page.getByRole('link', {name: 'Credits'}).scrollIntoViewIfNeeded();
    await captureScreen('account-signed-in-end');

    server.setFaults({isFailing: true});
    await device.getButton('Sync now').click();
    await expect(device.getText('Couldn’t sync')).toBeVisible();
    await captureScreen('account-sync-failed');
    await expect(device.getText('The server is having trouble')).toBeHidden();

    server.setFaults({isUnauthorized: true});
    await device.returnToForeground();
    await expect(device.getText('Sign in to keep syncing')).toBeVisible();
    await captureScreen('account-expired-prompt');
    await device.getButton('Later').click();
    await captureScreen('account-expired');
    await openSignIn(device);
    await captureScreen('sign-in-again');
});

test('sync problems', async ({device, server, page, captureScreen}) => {
    await device.launch();
    await signIn(device, server, NEW_EMAIL);
    await createSavedRoster(device, 'Sky patrol');
    await waitUntilSynced(device);

    await device.goOffline();
    await renameRoster(device, 'Sky patrol', 'Night watch');
    await device.openTab('Account');
    await expect(device.getText('Roster saved')).toBeHidden();
    await captureScreen('account-offline');
    await device.getButton('Sign out').click();
    await captureScreen('account-sign-out-unsynced');
    await device.getButton('Cancel').click();

    await server.query('UPDATE rosters SET content_revision = content_revision + 1');
    await device.goOnline();
    await expect(device.getText('Both versions were kept')).toBeVisible();
    await captureScreen('account-conflict');
    await device.getButton('Got it').click();

    const refusal = {status: 422, json: {error: {code: 'record_limit_reached', message: ''}}};
    await page.route(`${server.url}/rosters`, (route) => route.fulfill(refusal));
    await createSavedRoster(device, 'One too many');
    await device.openTab('Account');
    await expect(device.getText('Roster saved')).toBeHidden();
    await device.getText('Needs your attention').scrollIntoViewIfNeeded();
    await captureScreen('account-rejected');
    await device.getButton('One too many').click();
    await captureScreen('account-rejected-details');
    await device.getButton('Discard change').click();
    await captureScreen('account-rejected-discard');
});

test('no catalog', async ({device, server, captureScreen}) => {
    await device.goOffline();
    await device.launch();
    await device.openTab('Account');
    await device.getButton('Retry').scrollIntoViewIfNeeded();
    await captureScreen('account-no-catalog');

    server.setFaults({delayMs: 60000});
    await device.goOnline();
    await captureScreen('account-downloading-catalog');
});

test('requests in progress', async ({device, server, captureScreen}) => {
    const captureProgress = (name, startRequest) => runWithPendingRequests(device, server, () => startRequest().then(() => captureScreen(name)));
    await device.launch();
    await openSignIn(device);

    await captureProgress('sign-in-sending-code', () => submitEmail(device, SAMPLE_EMAIL));
    await expect(getCodeField(device)).toBeVisible();
    await captureProgress('sign-in-checking-code', () => enterEmailedCode(device, server, SAMPLE_EMAIL));
    await waitUntilSynced(device);
    await captureProgress('account-syncing', () => device.getButton('Sync now').click());
    await waitUntilSynced(device);

    server.setFaults({isFailing: true});
    await createSavedRoster(device, 'Sky patrol');
    await device.openTab('Account');
    await expect(device.getText('Roster saved')).toBeHidden();
    await captureProgress('account-signing-out', () => device.getButton('Sign out').click());
    await device.getButton('Cancel').click();
    await captureProgress('account-deleting', () => confirmAccountDeletion(device));
    await expect(device.getButton('Cancel')).toBeEnabled();
    await captureScreen('account-delete-failed');

    await server.query('DELETE FROM users');
    server.setFaults({});
    await device.returnToForeground();
    await expect(device.getText('Your account was deleted')).toBeVisible();
    await captureScreen('account-deleted');
});
