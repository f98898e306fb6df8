import {expect, test} from './support/fixtures';
import {chooseViewerAction, sendReport} from './support/moderation';
import {getRosterCard} from './support/rosters';
import {chooseListAction, openPublished, searchPublished} from './support/sharing';
import {SAMPLE_EMAIL} from './support/signIn';
import {addSignedInDevice} from './support/sync';

test("a guest's report hides the roster and reaches the operator", async ({device, server}) => {
    await device.launch();
    await openPublished(device);
    await getRosterCard(device, 'Slow burn').click();

    await sendReport(device);
    await device.getButton('Done').click();
    await device.goBack();

    await expect(getRosterCard(device, 'Park rangers')).toBeVisible();
    await expect(getRosterCard(device, 'Slow burn')).toBeHidden();
    expect((await server.query('SELECT * FROM open_reports')).rows).toMatchObject([{roster_name: 'Slow burn', counts_by_reason: {spam: 1}}]);
});

test('an author stays hidden after a restart, until the player unhides them', async ({device}) => {
    await device.launch();
    await openPublished(device);
    await getRosterCard(device, 'Slow burn').click();
    await chooseViewerAction(device, 'Hide author');

    await device.launch();
    await openPublished(device);
    await searchPublished(device, 'slow burn');
    await expect(device.getText('Nothing left to show')).toBeVisible();

    await device.getButton(/^1 hidden author/).click();
    await device.getButton('Unhide Brûlée').click();
    await expect(getRosterCard(device, 'Slow burn')).toBeVisible();
});

test("a takedown makes the roster private on its owner's phone, which cannot share it again", async ({addDevice, server}) => {
    const device = await addSignedInDevice(addDevice, server, SAMPLE_EMAIL);
    await device.openTab('Rosters');
    await expect(getRosterCard(device, 'League night')).toContainText('Published');

    await server.query("SELECT take_down_roster(share_slug) FROM rosters WHERE content ->> 'name' = 'League night'");
    await device.returnToForeground();

    await expect(getRosterCard(device, 'League night')).toContainText('Private');
    await chooseListAction(device, 'League night', 'Share link');
    await expect(device.getText(/^A moderator took this roster down/)).toBeVisible();
});
