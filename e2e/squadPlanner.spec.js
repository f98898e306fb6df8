import {expect, test} from './support/fixtures';
import {chooseRosterAction, importRoster} from './support/rosters';
import {chooseListAction, fetchPublishedUrl, getCandidate, pickSquad} from './support/sharing';

test('a guest plans a squad from a draft offline, and finds it again after a restart', async ({device, page}) => {
    await device.launch();
    await importRoster(device, 'Sky patrol');
    await device.goOffline();

    await chooseRosterAction(device, 'Plan a squad');
    await pickSquad(device, 17, ['Stormcaller', 'Captain Zenith', 'Kestrel', 'Élan']);

    await expect(device.getText('14 of 17 threat')).toBeVisible();
    await expect(device.getText('Skywatch 3 of 4', {exact: true})).toBeVisible();
    await expect(device.getText('Ash-Walker or Thornhart fills the last 3 exactly.')).toBeVisible();
    await expect(getCandidate(device, 'Old Fang')).toHaveAccessibleName(/No longer fits/);
    await expect(page.getByRole('group', {name: 'Usable tactics'})).toContainText('Air Cover');

    await device.launch();
    await chooseListAction(device, 'Sky patrol', 'Plan a squad');
    await expect(device.getText('14 of 17 threat')).toBeVisible();
});

test('a player plans the opponent’s squad from a link and opens a member’s card', async ({device, page, server}) => {
    await device.openLink(await fetchPublishedUrl(server, 'League night'));
    await page.getByRole('tab', {name: 'Plan a squad'}).click();

    await pickSquad(device, 15, ['Stormcaller', 'Kestrel']);
    await expect(device.getText('Leader: Stormcaller')).toBeVisible();
    await page.getByRole('group', {name: 'Squad', exact: true}).getByRole('button', {name: 'Kestrel'}).click();

    await expect(page.getByRole('heading', {name: 'Kestrel'})).toBeVisible();
});
