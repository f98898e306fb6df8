import {openSegment, scrollList, searchCatalog} from './support/catalog';
import {getBoxSetCheckbox, getCollectionSearchField, getQuantityStepper, markBoxSet, openItemType, searchCollection} from './support/collection';
import {expect, test} from './support/fixtures';
import {createRoster, importRoster} from './support/rosters';
import {completeSignIn, SAMPLE_EMAIL, signIn, waitUntilSynced} from './support/signIn';

async function launchSignedIn(device, server) {
    await device.launch();
    await signIn(device, server);
}

test('acceptance check 9: Owned only shows the miniatures and cards of the one owned box set', async ({device, page, server}) => {
    await launchSignedIn(device, server);
    await markBoxSet(device, 'Big Foundry');

    await device.openTab('Catalog');
    await device.getButton('Owned only').click();

    const rows = page.getByTestId('catalog-entry').filter({visible: true});
    await expect(rows).toHaveText([/Big Foundry/]);
    await openSegment(page, 'Tactics');
    await expect(rows).toHaveCount(2);
    await expect(rows.filter({hasText: /Tap the Furnace|Condemned Building/})).toHaveCount(2);
    await openSegment(page, 'Crises');
    await expect(rows).toHaveCount(0);
    await openSegment(page, 'Miniatures');
    await expect(rows).toHaveText([/Big Foundry/]);
    await openSegment(page, 'Box Sets');
    await expect(rows).toHaveText([/HC-03/]);
});

test('Owned only narrows a search', async ({device, page, server}) => {
    await launchSignedIn(device, server);
    await markBoxSet(device, 'Big Foundry');
    await device.openTab('Catalog');
    await device.getButton('Owned only').click();

    await searchCatalog(page, 'stormcaller');

    await expect(device.getText(/without “?Owned only/)).toBeVisible();
    await expect(page.getByTestId('search-result')).toHaveCount(0);
});

test('Owned only narrows the character picker', async ({device, page, server}) => {
    await launchSignedIn(device, server);
    await markBoxSet(device, 'Big Foundry');
    await createRoster(device, 'Heavy metal');
    await device.getButton('Add characters').click();

    await device.getButton('Owned only').click();

    await expect(page.getByRole('checkbox')).toHaveText([/Big Foundry/]);
});

test('unchecking a box set keeps the copies from another box set and the marked ones', async ({device, server}) => {
    await launchSignedIn(device, server);
    await markBoxSet(device, 'Halcyon City Core Set');
    await markBoxSet(device, 'Skywatch Pack');
    await openItemType(device, 'Cards');
    await device.getButton('Increase quantity of Air Cover').click();
    await expect(getQuantityStepper(device, 'Air Cover')).toHaveText('3');

    await openItemType(device, 'Box sets');
    await searchCollection(device, 'core set');
    await getBoxSetCheckbox(device, 'Halcyon City Core Set').click();

    await openItemType(device, 'Cards');
    await searchCollection(device, 'air cover');
    await expect(getQuantityStepper(device, 'Air Cover')).toHaveText('2');
    await expect(device.getText('1 extra, 1 from Skywatch Pack')).toBeVisible();
});

test('fast taps on a stepper all reach the server', async ({device, page, server}) => {
    await launchSignedIn(device, server);
    await device.openTab('Collection');
    await openItemType(device, 'Cards');
    await searchCollection(device, 'air cover');
    const sentQuantities = [];
    page.on('request', (request) => request.method() === 'PUT' && sentQuantities.push(request.postDataJSON().content.quantity));

    await device.getButton('Increase quantity of Air Cover').click({clickCount: 8});

    await expect(getQuantityStepper(device, 'Air Cover')).toHaveText('8');
    await waitUntilSynced(device);
    expect(sentQuantities.at(-1)).toBe(8);
});

test('the search field stays in view when a search hides the overview of a scrolled list', async ({device, page}) => {
    await device.launch();
    await device.openTab('Collection');
    // A phone has no scroll anchoring.
    await page.addStyleTag({content: '* {overflow-anchor: none}'});
    await scrollList(page, 250);
    await expect(page.getByRole('img', {name: /^Box sets:/})).not.toBeInViewport();

    await getCollectionSearchField(device).click();

    await expect(device.getButton('Cancel')).toBeInViewport();
});

test('a guest marks a card as owned on Card Detail and signs in', async ({device, page, server}) => {
    await device.launch();
    await device.getButton(/^Ash-Walker/).click();

    await page.getByRole('checkbox', {name: 'Owned'}).click();
    await completeSignIn(device, server);

    await expect(page.getByRole('checkbox', {name: 'Owned'})).toBeChecked();
});

test("a guest's mark keeps the account's higher quantity when the first download fails", async ({device, page, server}) => {
    await device.launch();
    await page.route('**/owned?*', (route) => route.abort());
    await device.openTab('Collection');
    await openItemType(device, 'Cards');
    await searchCollection(device, 'rolling blackout');
    await device.getButton('Increase quantity of Rolling Blackout').click();
    await completeSignIn(device, server, SAMPLE_EMAIL);
    await expect(getQuantityStepper(device, 'Rolling Blackout')).toHaveText('1');

    await page.unroute('**/owned?*');
    await device.returnToForeground();

    await expect(getQuantityStepper(device, 'Rolling Blackout')).toHaveText('2');
});

test('a collection marked offline survives a restart and reaches a second device', async ({device, addDevice, server}) => {
    await launchSignedIn(device, server);
    await device.goOffline();
    await markBoxSet(device, 'Skywatch Pack');
    await expect(device.getText('Added Skywatch Pack and everything in it')).toBeVisible();
    await device.launch();
    await device.goOnline();
    await waitUntilSynced(device);

    const secondDevice = await addDevice();
    await launchSignedIn(secondDevice, server);
    await secondDevice.openTab('Collection');
    await searchCollection(secondDevice, 'skywatch');

    await expect(getBoxSetCheckbox(secondDevice, 'Skywatch Pack')).toBeChecked();
});

test('owning the suggested box set completes a roster', async ({device, page, server}) => {
    await launchSignedIn(device, server);
    await markBoxSet(device, 'Halcyon City Core Set');
    await importRoster(device, 'Heavy metal', ['Ash-Walker', 'Big Foundry']);
    await expect(device.getText('You lack 1 card')).toBeVisible();

    await device.getButton(/Adds Big Foundry/).click();
    await page.getByRole('checkbox', {name: 'Owned', exact: true}).click();
    await device.goBack();

    await expect(device.getText('You own everything here')).toBeVisible();
});

test('Owned only narrows an affiliation opened from its progress', async ({device, server}) => {
    await launchSignedIn(device, server);
    await markBoxSet(device, 'Big Foundry');
    await device.getButton('Progress by affiliation').click();
    await device.getButton(/^Iron Syndicate.*1 of \d+ characters/).click();
    await expect(device.getButton('Lodestone Lil')).toBeVisible();

    await device.getText('Owned only').click();

    await expect(device.getButton(/Threat \d/)).toHaveText([/Big Foundry/]);
});
