import {openSearchResult} from '../../support/cards';
import {test} from '../fixtures';
import {fetchLongestNames} from './fetchLongestNames';

test('the cards with the longest names', async ({device, page, server, captureScreen}) => {
    await device.launch();
    for (const kind of ['stat', 'tactic', 'crisis_secure']) {
        const [name] = await fetchLongestNames(server, kind, 1);
        await openSearchResult(page, name);
        await captureScreen(`cards-any-${kind}`);
        await device.goBack();
    }
});
