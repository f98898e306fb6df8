import {scrollList} from '../support/catalog';
import {chooseViewerAction, sendReport} from '../support/moderation';
import {pauseRequests} from '../support/pauseRequests';
import {chooseListAction, closeSheet, fetchPublishedUrl, openPublished, receiveLink, searchPublished} from '../support/sharing';
import {SAMPLE_EMAIL, signIn} from '../support/signIn';
import {expect, test} from './fixtures';

const LONGEST_DISPLAY_NAME = 'Wednesday Wargames Club Warden';

test('report a roster', async ({device, page, server, captureScreen}) => {
    await device.openLink(await fetchPublishedUrl(server, 'Slow burn'));
    await expect(device.getText('by Brûlée')).toBeVisible();
    await device.getButton('Report or hide').click();
    await captureScreen('moderation-menu');
    await device.getButton(/^Report roster/).click();
    await captureScreen('report-reasons');

    await page.getByRole('radio', {name: /^Offensive/}).click();
    await device.goOffline();
    await device.getButton('Send report').click();
    await expect(device.getText(/^You’re offline/)).toBeVisible();
    await captureScreen('report-offline');

    await device.goOnline();
    const resumeRequests = await pauseRequests(device, '**/report');
    await device.getButton('Retry', {exact: true}).click();
    await captureScreen('report-sending');
    resumeRequests();
    await expect(device.getText('Report sent')).toBeVisible();
    await captureScreen('report-sent');
    await device.getButton('Done').click();
    await expect(page.getByRole('dialog')).toBeHidden();
    await scrollList(page, 400);
    await device.getButton('Report or hide').click();
    await captureScreen('moderation-menu-reported');
    await closeSheet(device);

    await server.query("UPDATE rate_limits SET points = 1000 WHERE key LIKE 'report-%'");
    await device.openLink(await fetchPublishedUrl(server, 'Park rangers'));
    await sendReport(device);
    await expect(device.getText(/^Too many requests/)).toBeVisible();
    await captureScreen('report-rate-limited');

    await server.query('DELETE FROM rate_limits; DELETE FROM users');
    await device.getButton('Retry', {exact: true}).click();
    await expect(device.getText('Roster no longer available')).toBeVisible();
    await captureScreen('report-roster-gone');
});

test('hide authors', async ({device, page, server, captureScreen}) => {
    await server.query("UPDATE users SET display_name = $1 WHERE display_name = 'Nimble Otter'", [LONGEST_DISPLAY_NAME]);
    await device.openLink(await fetchPublishedUrl(server, 'Slow burn'));
    await chooseViewerAction(device, 'Hide author');
    await expect(page.getByRole('dialog')).toBeHidden();
    await receiveLink(device, await fetchPublishedUrl(server, 'Park rangers'));
    await expect(device.getText(`by ${LONGEST_DISPLAY_NAME}`)).toBeVisible();
    await chooseViewerAction(device, 'Hide author');
    await captureScreen('hidden-author-toast');

    await device.launch();
    await openPublished(device);
    await expect(device.getText('2 hidden authors')).toBeVisible();
    await captureScreen('hidden-authors-banner');
    await device.getButton(/^2 hidden authors/).click();
    await captureScreen('hidden-authors-sheet');
    await device.getButton('Done').click();

    await searchPublished(device, 'slow burn');
    await expect(device.getText('Nothing left to show')).toBeVisible();
    await captureScreen('hidden-matches');
});

test('a roster that was taken down', async ({device, server, captureScreen}) => {
    await server.query("SELECT take_down_roster(share_slug) FROM rosters WHERE content ->> 'name' = 'League night'");
    await device.launch();
    await signIn(device, server, SAMPLE_EMAIL);
    await chooseListAction(device, 'League night', 'Share link');
    await expect(device.getText('Roster taken down')).toBeVisible();
    await captureScreen('moderation-taken-down');
});
