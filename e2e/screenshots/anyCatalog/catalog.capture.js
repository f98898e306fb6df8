import {closeFilterSheet, openSegment, searchCatalog, toggleFilters} from '../../support/catalog';
import {test} from '../fixtures';
import {fetchLongestNames} from './fetchLongestNames';

test('segments, filters and search', async ({device, page, server, captureScreen}) => {
    await device.launch();
    for (const segment of ['Box Sets', 'Miniatures', 'Crises', 'Tactics', 'Characters']) {
        await openSegment(page, segment);
        await captureScreen(`catalog-any-${segment.toLowerCase().replace(' ', '-')}`);
    }
    await toggleFilters(page, []);
    await captureScreen('catalog-any-filters');
    await closeFilterSheet(page);

    const [name] = await fetchLongestNames(server, 'stat', 1);
    await searchCatalog(page, name);
    await captureScreen('catalog-any-search');
});
