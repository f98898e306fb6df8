import {scrollList} from '../../support/catalog';
import {reviewRosterText} from '../../support/rosters';
import {test} from '../fixtures';
import {fetchLongestRosterNames} from './fetchLongestNames';

test('importing and editing a roster of the longest names', async ({device, page, server, captureScreen}) => {
    await device.launch();
    await reviewRosterText(device, ['Longest names', ...(await fetchLongestRosterNames(server))].join('\n'));
    await captureScreen('rosters-any-import');
    await device.getButton(/^Import \d+ cards?$/).click();
    await captureScreen('rosters-any-editor');
    await scrollList(page, 1200);
    await captureScreen('rosters-any-editor-scrolled');
});
