import {scrollList} from '../support/catalog';
import {getBoxSetCheckbox, openItemType, searchCollection} from '../support/collection';
import {pauseRequests} from '../support/pauseRequests';
import {getRosterCard} from '../support/rosters';
import {completeSignIn, SAMPLE_EMAIL, signIn} from '../support/signIn';
import {expect, test} from './fixtures';

test('collection of a guest, and its first download', async ({device, page, server, captureScreen}) => {
    await device.launch();
    await device.openTab('Collection');
    await expect(getBoxSetCheckbox(device, 'Big Foundry')).toBeAttached();
    await captureScreen('collection-guest');

    await page.getByRole('radio', {name: 'Owned 0'}).click();
    await device.getButton('Show all').scrollIntoViewIfNeeded();
    await captureScreen('collection-nothing-owned');
    await device.getButton('Show all').click();

    const resumeRequests = await pauseRequests(device, '**/owned?*');
    await device.getButton('Keep track of what you own.').click();
    await completeSignIn(device, server, SAMPLE_EMAIL);
    await captureScreen('collection-loading');

    await device.openTab('Catalog');
    await device.getButton('Owned only').click();
    await captureScreen('collection-loading-owned-only');

    // While the device is online, each automatic retry would bring the loading state back.
    await device.goOffline();
    server.setFaults({isFailing: true});
    resumeRequests();
    await expect(page.getByRole('heading', {name: 'Couldn’t load your collection'})).toBeVisible();
    await captureScreen('collection-download-failed-owned-only');

    await device.openTab('Collection');
    await captureScreen('collection-download-failed');

    await device.getButton('Progress by affiliation').click();
    await captureScreen('collection-download-failed-affiliations');
    await device.goBack();

    await page.getByRole('radio', {name: 'Missing'}).click();
    await device.getButton('Show all').scrollIntoViewIfNeeded();
    await captureScreen('collection-download-failed-missing');
    await device.getButton('Show all').click();

    await openItemType(device, 'Cards');
    await searchCollection(device, 'storm');
    await captureScreen('collection-download-failed-cards');

    await device.getButton(/^Stormcaller/).click();
    await captureScreen('collection-download-failed-owned-control');
});

test('collection of a player', async ({device, page, server, captureScreen}) => {
    await device.launch();
    await signIn(device, server, SAMPLE_EMAIL);
    await device.openTab('Collection');
    await expect(page.getByRole('alert')).toBeHidden();
    await captureScreen('collection-box-sets');

    await device.getButton('Progress by affiliation').click();
    await captureScreen('collection-affiliations');
    await device.goBack();

    await openItemType(device, 'Miniatures');
    await scrollList(page, 420);
    await captureScreen('collection-miniatures');

    await openItemType(device, 'Cards');
    await searchCollection(device, 'storm');
    await device.getButton('Decrease quantity of Stormcaller').click();
    await captureScreen('collection-search');

    await device.getButton(/^Stormcaller/).click();
    await expect(page.getByRole('alert')).toBeHidden();
    await captureScreen('collection-owned-control');
    await device.goBack();

    await searchCollection(device, 'weather the storm');
    await page.getByRole('radio', {name: 'Missing 0'}).click();
    await captureScreen('collection-nothing-missing');
    await searchCollection(device, 'zzzz');
    await captureScreen('collection-no-matches');

    await device.openTab('Rosters');
    await getRosterCard(device, 'Heavy metal').click();
    await device.getButton('Tin Jackal Custom').click();
    await captureScreen('custom-detail');
    await device.goBack();
    await page.getByRole('heading', {name: 'Your collection'}).evaluate((heading) => heading.scrollIntoView());
    await captureScreen('collection-missing-items');
});
