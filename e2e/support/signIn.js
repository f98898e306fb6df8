import {expect} from '@playwright/test';

export const SAMPLE_EMAIL = 'player@example.com';
export const EMPTY_EMAIL = 'newcomer@example.com';
export const NEW_EMAIL = 'first.time.player@example.com';

export function getSignInScreen({page}) {
    return page.getByRole('dialog', {name: 'Sign in', exact: true});
}

export async function openSignIn(device) {
    await device.openTab('Account');
    await device.getButton('Sign in', {exact: true}).click();
}

export async function submitEmail(device, email) {
    await getSignInScreen(device).getByRole('textbox', {name: 'Email'}).fill(email);
    await device.getButton('Send code').click();
}

export function getCodeField(device) {
    return getSignInScreen(device).getByRole('textbox', {name: '6-digit code'});
}

export async function enterEmailedCode(device, server, email) {
    await expect(getCodeField(device)).toBeVisible();
    await getCodeField(device).fill(server.getLastCode(email));
}

/** Completes the sign-in screen that is already open. A new user keeps the generated display name. */
export async function completeSignIn(device, server, email = EMPTY_EMAIL) {
    await submitEmail(device, email);
    await enterEmailedCode(device, server, email);
    await expect(getCodeField(device)).toBeHidden();
    if (await device.getButton('Skip for now').isVisible()) {
        await device.getButton('Skip for now').click();
    }
    await expect(getSignInScreen(device)).toBeHidden();
}

/** Signs a launched device in from the Account tab, and waits there for the first sync. */
export async function signIn(device, server, email = EMPTY_EMAIL) {
    await openSignIn(device);
    await completeSignIn(device, server, email);
    await waitUntilSynced(device);
}

/** Opens the Account tab and waits until the device has no unsynced change. */
export async function waitUntilSynced(device) {
    await device.openTab('Account');
    await expect(device.getText('Everything is synced')).toBeVisible();
}
