import {chooseRosterAction, importRoster, saveRoster} from '../../support/rosters';
import {readShareUrl} from '../../support/sharing';
import {signIn} from '../../support/signIn';
import {expect, test} from '../fixtures';
import {fetchLongestRosterNames} from './fetchLongestNames';

test('planning and sharing a roster of the longest names', async ({device, server, captureScreen}) => {
    await device.launch();
    await signIn(device, server);
    await importRoster(device, 'Longest names', await fetchLongestRosterNames(server));
    await saveRoster(device);
    await chooseRosterAction(device, 'Plan a squad');
    await captureScreen('squad-any-planner');
    await device.goBack();

    await chooseRosterAction(device, 'Share link');
    await device.openLink(await readShareUrl(device));
    await expect(device.getButton('Copy to my rosters')).toBeVisible();
    await captureScreen('viewer-any-roster');
});
