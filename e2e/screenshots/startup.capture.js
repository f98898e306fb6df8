import {expect, test} from './fixtures';

test('launch', async ({device, page, captureScreen}) => {
    // A request that never settles holds the app at its storage read.
    await page.addInitScript(() => Object.assign(indexedDB, {open: () => Object.create(IDBOpenDBRequest.prototype, {addEventListener: {value() {}}})}));
    await device.openLink('https://rollcall.test/');
    await expect(page.getByRole('progressbar')).toBeVisible();
    await captureScreen('startup-loading');
});

test.describe('errors', () => {
    // Each of these is reported to the console, which would fail the test.
    test.beforeEach(({page}) => page.addInitScript(() => Object.assign(console, {error() {}})));

    function failStorageMethod(page, methodName) {
        return page.addInitScript((name) => {
            IDBObjectStore.prototype[name] = () => {
                throw new Error(`simulated failure of IDBObjectStore.${name}`);
            };
        }, methodName);
    }

    test('unreadable storage', async ({device, page, captureScreen}) => {
        await failStorageMethod(page, 'get');
        await device.openLink('https://rollcall.test/');
        await expect(device.getButton('Retry')).toBeVisible();
        await captureScreen('startup-error');
    });

    test('unwritable storage', async ({device, page, captureScreen}) => {
        await failStorageMethod(page, 'put');
        await device.launch();
        await expect(device.getText('Can’t save to this phone')).toBeVisible();
        await expect(page.getByTestId('catalog-entry').first()).toBeVisible();
        await captureScreen('startup-storage-failed');
    });

    test('a render error', async ({device, page, server, captureScreen}) => {
        // Account cannot format this date.
        await page.route(`${server.url}/catalog?*`, async (route) => {
            const response = await route.fetch();
            await route.fulfill({response, json: {...(await response.json()), publishedAt: 'invalid'}});
        });
        await device.launch();
        await device.openTab('Account');
        await expect(device.getText('Something went wrong')).toBeVisible();
        await captureScreen('startup-crash');
    });
});
