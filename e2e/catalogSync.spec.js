import {openSearchResult} from './support/cards';
import {expect, test} from './support/fixtures';

const FIRST_SYNC_PROMPT = 'Connect once to download the catalog';
const CATALOG_COUNT = '48 characters';

test('a first launch offline asks to connect, and downloads the catalog on reconnect', async ({device}) => {
    await device.goOffline();
    await device.launch();
    await expect(device.getText(FIRST_SYNC_PROMPT)).toBeVisible();

    await device.goOnline();

    await expect(device.getText(CATALOG_COUNT)).toBeVisible();
});

test('Retry downloads the catalog after a failed first sync', async ({device, server}) => {
    server.setFaults({isFailing: true});
    await device.launch();
    await expect(device.getText(FIRST_SYNC_PROMPT)).toBeVisible();

    server.setFaults({});
    await device.getButton('Retry').click();

    await expect(device.getText(CATALOG_COUNT)).toBeVisible();
});

test('a failed sync keeps the catalog and shows a banner', async ({device, server}) => {
    await device.launch();
    await expect(device.getText(CATALOG_COUNT)).toBeVisible();

    server.setFaults({isFailing: true});
    await device.returnToForeground();

    await expect(device.getText('Couldn’t update the catalog')).toBeVisible();
    await expect(device.getText(CATALOG_COUNT)).toBeVisible();
});

test('a card edited with SQL arrives as a one-row update', async ({device, page, server}) => {
    await device.launch();
    await openSearchResult(page, 'Air Cover');

    await server.query("UPDATE cards SET text = 'Reworded at the console.' WHERE id = 'tactic-air-cover'");
    const responsePromise = page.waitForResponse(/\/catalog\?since=/);
    await device.returnToForeground();

    const update = await (await responsePromise).json();
    expect(Object.values(update).filter(Array.isArray).flat()).toMatchObject([{id: 'tactic-air-cover'}]);
    await expect(device.getText('Reworded at the console.')).toBeVisible();
});

test('an update is still there after a restart offline', async ({device, server}) => {
    await device.launch();
    await expect(device.getText(CATALOG_COUNT)).toBeVisible();
    await server.query("UPDATE characters SET name = 'Aphelion' WHERE name = 'Apogee'");
    await device.returnToForeground();
    await expect(device.getText('Aphelion')).toBeVisible();

    await device.goOffline();
    await device.launch();

    await expect(device.getText('Aphelion')).toBeVisible();
});

test('the image of a card that was never opened shows offline', async ({device, page}) => {
    // Box set images are prefetched after every card's.
    const imageRequest = page.waitForEvent('requestfinished', {predicate: (request) => request.url().includes('/images/box-'), timeout: 0});
    await device.launch();
    await imageRequest;

    await device.goOffline();
    await device.launch();
    await openSearchResult(page, 'Weather the Storm');

    await expect(page.locator('img').filter({visible: true}).first()).toHaveJSProperty('naturalWidth', 768);
});
