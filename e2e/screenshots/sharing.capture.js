import {scrollList} from '../support/catalog';
import {pauseRequests} from '../support/pauseRequests';
import {chooseRosterAction, createRoster, getRosterNameField, importRoster} from '../support/rosters';
import {
    chooseListAction,
    closeSheet,
    fetchPublishedUrl,
    getCandidate,
    openPublished,
    pickSquad,
    readShareUrl,
    receiveLink,
    scrollToSquadSummary,
    searchPublished,
} from '../support/sharing';
import {SAMPLE_EMAIL, signIn} from '../support/signIn';
import {expect, test} from './fixtures';

function scrollToText(device, text) {
    return device.getText(text, {exact: true}).evaluate((element) => element.scrollIntoView({block: 'center'}));
}

test('share and publish', async ({device, server, captureScreen}) => {
    await device.launch();
    await signIn(device, server, SAMPLE_EMAIL);
    await device.openTab('Rosters');
    await device.getButton('Actions for Heavy metal').click();
    await captureScreen('sharing-menu');
    await closeSheet(device);

    await device.goOffline();
    await chooseListAction(device, 'Heavy metal', 'Share link');
    await expect(device.getText('Couldn’t create the link')).toBeVisible();
    await captureScreen('sharing-link-offline');
    await device.goOnline();
    const resumeRequests = await pauseRequests(device, '**/share');
    await device.page.getByRole('dialog').getByRole('button', {name: 'Retry'}).click();
    await captureScreen('sharing-link-loading');
    resumeRequests();
    const url = await readShareUrl(device);
    await captureScreen('sharing-link');
    await device.getButton('Stop sharing', {exact: true}).click();
    await captureScreen('sharing-stop');
    await device.getButton('Cancel').click();

    await importRoster(device, 'Sky patrol');
    await chooseRosterAction(device, 'Publish');
    await captureScreen('sharing-publish');
    await device.goOffline();
    await device.getButton('Publish', {exact: true}).click();
    await captureScreen('sharing-publish-offline');
    await device.goOnline();

    await receiveLink(device, url);
    await expect(device.getText('by Skybound', {exact: true})).toBeVisible();
    await captureScreen('viewer-incomplete');
    await device.getButton('Copy to my rosters').click();
    await scrollList(device.page, 9000);
    await captureScreen('viewer-copied');
    await device.page.getByRole('tab', {name: 'Plan a squad'}).click();
    await getCandidate(device, 'Tin Jackal · Custom').click();
    await captureScreen('squad-custom-card');
});

test('published', async ({device, server, captureScreen}) => {
    await device.launch();
    const resumeRequests = await pauseRequests(device, '**/rosters/public*');
    await openPublished(device);
    await captureScreen('published-loading');
    resumeRequests();
    await expect(device.getText(/^by /).first()).toBeVisible();
    await captureScreen('published-list');

    server.setFaults({isFailing: true});
    await device.openTab('Catalog');
    await device.openTab('Rosters');
    await expect(device.getText('Couldn’t refresh this list.')).toBeVisible();
    await captureScreen('published-refresh-failed');
    server.setFaults({});

    await searchPublished(device, 'zeppelin');
    await expect(device.getText('No rosters match')).toBeVisible();
    await captureScreen('published-no-matches');

    server.setFaults({isFailing: true});
    await device.getButton('Show all rosters').click();
    await expect(device.getText('Couldn’t load published rosters')).toBeVisible();
    await captureScreen('published-error');
    await device.goOffline();
    await captureScreen('published-offline');

    server.setFaults({});
    await server.query('DELETE FROM users');
    await device.goOnline();
    await expect(device.getText('Nothing published yet')).toBeVisible();
    await captureScreen('published-empty');
});

test('viewer and squad planner', async ({device, page, server, captureScreen}) => {
    const resumeRequests = await pauseRequests(device, '**/catalog?*');
    await device.openLink(await fetchPublishedUrl(server, 'League night'));
    await expect(device.getText('Downloading the catalog…')).toBeVisible();
    await captureScreen('viewer-first-sync');
    resumeRequests();
    await expect(device.getText('by Skybound')).toBeVisible();
    await captureScreen('viewer-cards');

    await page.getByRole('tab', {name: 'Plan a squad'}).click();
    await captureScreen('squad-start');
    await pickSquad(device, 17, ['Stormcaller', 'Captain Zenith', 'Kestrel', 'Élan']);
    await scrollToSquadSummary(device);
    await captureScreen('squad-planned');
    await getCandidate(device, 'Old Fang').click();
    await scrollToSquadSummary(device);
    await captureScreen('squad-over-limit');
    await scrollToText(device, 'Squad');
    await captureScreen('squad-details');
    await getCandidate(device, 'Kestrel').click();
    await scrollToText(device, 'Unusable tactics');
    await captureScreen('squad-tactics');
});

test('viewer requests', async ({device, server, captureScreen}) => {
    const url = await fetchPublishedUrl(server, 'League night');
    await device.launch();
    await expect(device.getButton(/^Ash-Walker/)).toBeVisible();
    const resumeRequests = await pauseRequests(device, url);
    await receiveLink(device, url);
    await captureScreen('viewer-loading');
    server.setFaults({isFailing: true});
    resumeRequests();
    await expect(device.getText('Couldn’t load this roster')).toBeVisible();
    await captureScreen('viewer-error');

    server.setFaults({});
    await device.getButton('Retry').click();
    await expect(device.getText('by Skybound')).toBeVisible();
    server.setFaults({isFailing: true});
    await device.returnToForeground();
    await expect(device.getText('Couldn’t check this roster for changes.')).toBeVisible();
    await captureScreen('viewer-refresh-failed');

    server.setFaults({});
    await receiveLink(device, 'rollcall://r/0000000000');
    await expect(device.getText('Roster no longer available')).toBeVisible();
    await captureScreen('viewer-unavailable');
    await device.goOffline();
    await receiveLink(device, 'rollcall://r/1111111111');
    await expect(device.getText('You’re offline')).toBeVisible();
    await captureScreen('viewer-offline');
});

test('an empty roster', async ({device, page, server, captureScreen}) => {
    await device.launch();
    await signIn(device, server);
    await createRoster(device, 'Sky patrol');
    await chooseRosterAction(device, 'Plan a squad');
    await expect(page.getByRole('alert')).toBeHidden();
    await captureScreen('squad-no-characters');
    await device.goBack();

    await chooseRosterAction(device, 'Share link');
    const url = await readShareUrl(device);
    await closeSheet(device);
    await getRosterNameField(device).fill('Night patrol');
    await chooseRosterAction(device, 'Share link');
    await expect(page.getByRole('alert')).toBeHidden();
    await captureScreen('sharing-link-unsaved');

    await receiveLink(device, url);
    await expect(device.getText('No cards yet')).toBeVisible();
    await captureScreen('viewer-empty');
});
