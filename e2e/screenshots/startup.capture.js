import {expect, test} from './fixtures';

test('launch', async ({device, page, captureScreen}) => {
    // A request that never settles holds the app at its storage read.
    await page.addInitScript(() => Object.assign(indexedDB, {open: () => Object.create(IDBOpenDBRequest.prototype, {addEventListener: {value() {}}})}));
    await device.openLink('https://rollcall.test/');
    await expect(page.getByRole('progressbar')).toBeVisible();
    await captureScreen('startup-loading');
});

test('unreadable storage', async ({device, page, captureScreen}) => {
    await page.addInitScript(() => {
        console.error = () => {};
        IDBObjectStore.prototype.get = () => {
            throw new Error('simulated read failure');
        };
    });
    await device.openLink('https://rollcall.test/');
    await expect(device.getButton('Retry')).toBeVisible();
    await captureScreen('startup-error');
});
