import {scrollList} from '../support/catalog';
import {getBoxSetCheckbox, openItemType} from '../support/collection';
import {getRosterCard} from '../support/rosters';
import {completeSignIn, SAMPLE_EMAIL, signIn} from '../support/signIn';
import {expect, test} from './fixtures';

test('collection of a guest, and its first download', async ({device, page, server, captureScreen}) => {
    await device.launch();
    await device.openTab('Collection');
    await expect(getBoxSetCheckbox(device, 'Skywatch Pack')).toBeAttached();
    await captureScreen('collection-guest');

    await page.getByRole('radio', {name: 'Owned 0'}).click();
    await device.getButton('Show all').scrollIntoViewIfNeeded();
    await captureScreen('collection-nothing-owned');
    await device.getButton('Show all').click();

    const pendingRoutes = [];
    await page.route(`${server.url}/owned?*`, (route) => pendingRoutes.push(route));
    await device.getButton('Sign in to track what you own.').click();
    await completeSignIn(device, server, SAMPLE_EMAIL);
    await captureScreen('collection-loading');

    await device.goOffline();
    await Promise.all(pendingRoutes.map((route) => route.abort()));
    await expect(device.getText('Couldn’t download your collection.')).toBeVisible();
    await captureScreen('collection-download-failed');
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
    await page.getByRole('searchbox').fill('storm');
    await device.getButton('Decrease quantity of Stormcaller').click();
    await captureScreen('collection-search');

    await device.getButton(/^Stormcaller/).click();
    await expect(page.getByRole('alert')).toBeHidden();
    await captureScreen('collection-owned-control');
    await device.goBack();

    await page.getByRole('searchbox').fill('zzzz');
    await captureScreen('collection-no-matches');

    await device.openTab('Rosters');
    await getRosterCard(device, 'Heavy metal').click();
    await device.getButton('Tin Jackal Custom').click();
    await captureScreen('custom-detail');
    await device.goBack();
    await page.getByRole('heading', {name: 'Your collection'}).evaluate((heading) => heading.scrollIntoView());
    await captureScreen('collection-missing-items');
});
