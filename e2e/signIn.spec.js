import {dropNextResponse} from './support/dropNextResponse';
import {expect, test} from './support/fixtures';
import {EMPTY_EMAIL, enterEmailedCode, getCodeField, getSignInScreen, NEW_EMAIL, openSignIn, submitEmail} from './support/signIn';
import {addSignedInDevice} from './support/sync';

const LONGER_THAN_TIMEOUT_MS = 60000;
const CODE_LIFETIME_MS = 10 * 60000;
const RESEND_DELAY_MS = 30000;

test.beforeEach(({device}) => device.launch());

test('a new player picks a display name, which a second device shows', async ({device, page, server, addDevice}) => {
    await openSignIn(device);
    await submitEmail(device, ' First.Time.Player@Example.com ');
    await enterEmailedCode(device, server, NEW_EMAIL);
    await page.getByRole('textbox', {name: 'Display name'}).fill('Night Owl');
    await device.getButton('Save name').click();
    await expect(getSignInScreen(device)).toBeHidden();

    const tablet = await addSignedInDevice(addDevice, server, NEW_EMAIL);

    await expect(tablet.getText('Night Owl')).toBeVisible();
});

test('sign-in resumes at the code after the app is killed', async ({device, page, server}) => {
    await openSignIn(device);
    await submitEmail(device, EMPTY_EMAIL);
    await expect(device.getText('Send a new code in 0:')).toBeVisible();

    await device.launch();
    await openSignIn(device);
    await expect(getCodeField(device)).toBeFocused();
    await page.keyboard.type(server.getLastCode(EMPTY_EMAIL));

    await expect(device.getText('Everything is synced')).toBeVisible();
});

test('wrong, locked and expired codes each have their own message', async ({device, page, server}) => {
    await openSignIn(device);
    await submitEmail(device, EMPTY_EMAIL);

    for (const expectedText of ['4 tries left', '3 tries left', '2 tries left', '1 try left', 'it was your last try', 'Too many wrong tries']) {
        await getCodeField(device).fill('000000');
        await expect(device.getText(expectedText)).toBeVisible();
    }

    await server.query("UPDATE sign_in_codes SET expires_at = now() - interval '1 second'");
    await page.clock.setSystemTime(Date.now() + CODE_LIFETIME_MS);
    await enterEmailedCode(device, server, EMPTY_EMAIL);
    await expect(device.getText('That code has expired')).toBeVisible();
});

test('a new code signs in after a lost response has used the first', async ({device, page, server}) => {
    await openSignIn(device);
    await submitEmail(device, EMPTY_EMAIL);
    await dropNextResponse(device, `${server.url}/auth/verify`);
    await enterEmailedCode(device, server, EMPTY_EMAIL);
    await device.getButton('Retry').click();
    await expect(device.getText('That code is already used')).toBeVisible();

    await page.clock.setSystemTime(Date.now() + RESEND_DELAY_MS);
    await device.getButton('Send a new code').click();
    await expect(device.getText('New code sent')).toBeVisible();
    await enterEmailedCode(device, server, EMPTY_EMAIL);

    await expect(device.getText('Everything is synced')).toBeVisible();
});

test('the inline retry recovers from being offline, a server failure and a timeout', async ({device, server}) => {
    await openSignIn(device);
    await device.goOffline();
    await submitEmail(device, EMPTY_EMAIL);
    await expect(device.getButton(/You’re offline.*Retry/)).toBeVisible();

    server.setFaults({isFailing: true});
    await device.goOnline();
    await device.getButton('Retry').click();
    await expect(device.getButton(/The server is having trouble.*Retry/)).toBeVisible();

    server.setFaults({delayMs: LONGER_THAN_TIMEOUT_MS});
    await device.getButton('Retry').click();
    await expect(device.getButton(/The server took too long.*Retry/)).toBeVisible({timeout: LONGER_THAN_TIMEOUT_MS});

    server.setFaults({});
    await device.getButton('Retry').click();
    await expect(getCodeField(device)).toBeVisible();
});
