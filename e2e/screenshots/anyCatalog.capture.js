import {closeFilterSheet, openSegment, scrollList, searchCatalog, toggleFilters} from '../support/catalog';
import {openItemType} from '../support/collection';
import {chooseRosterAction, getRosterCard, goBack, reviewRosterText, saveRoster} from '../support/rosters';
import {chooseListAction, readShareUrl} from '../support/sharing';
import {signIn} from '../support/signIn';
import {expect, test} from './fixtures';

// These captures run with any CATALOG_FILE, so they read every name from the loaded catalog.

/** Returns the longest card names of `kind`, which are the likeliest to overflow a layout. */
async function fetchLongestNames(server, kind, nameCount) {
    const {rows} = await server.query('SELECT name FROM cards WHERE kind = $1 GROUP BY name HAVING count(*) = 1 ORDER BY length(name) DESC, name LIMIT $2', [
        kind,
        nameCount,
    ]);
    return rows.map(({name}) => name);
}

test('browsing any catalog', async ({device, page, server, captureScreen}) => {
    await device.launch();
    for (const segment of ['Box Sets', 'Miniatures', 'Crises', 'Tactics', 'Characters']) {
        await openSegment(page, segment);
        await captureScreen(`any-catalog-${segment.toLowerCase().replace(' ', '-')}`);
    }
    await toggleFilters(page, []);
    await captureScreen('any-catalog-filters');
    await closeFilterSheet(page);

    for (const kind of ['stat', 'tactic', 'crisis_secure']) {
        for (const name of await fetchLongestNames(server, kind, 1)) {
            await searchCatalog(page, name);
            await page.getByTestId('search-result').filter({hasText: name}).first().click();
            await captureScreen(`any-catalog-card-${kind}`);
            await goBack(device);
        }
    }
    await captureScreen('any-catalog-search');
    await device.openTab('Rules');
    await captureScreen('any-catalog-rules');
});

test('a collection and a roster from any catalog', async ({device, page, server, captureScreen}) => {
    await device.launch();
    await signIn(device, server);
    await device.openTab('Collection');
    await captureScreen('any-catalog-collection');
    await openItemType(device, 'Cards');
    await captureScreen('any-catalog-collection-cards');

    const nameCounts = {stat: 10, tactic: 10, crisis_secure: 3, crisis_extract: 3};
    const nameLists = await Promise.all(Object.entries(nameCounts).map(([kind, nameCount]) => fetchLongestNames(server, kind, nameCount)));
    await reviewRosterText(device, ['Longest names', ...nameLists.flat()].join('\n'));
    await captureScreen('any-catalog-import');
    await device.getButton(/^Import \d+ cards?$/).click();
    await captureScreen('any-catalog-editor');
    await scrollList(page, 1200);
    await captureScreen('any-catalog-editor-scrolled');
    await saveRoster(device);
    await chooseRosterAction(device, 'Plan a squad');
    await captureScreen('any-catalog-squad');
    await goBack(device);
    await goBack(device);

    await expect(getRosterCard(device, 'Longest names')).toBeVisible();
    await chooseListAction(device, 'Longest names', 'Share link');
    await device.openLink(await readShareUrl(device));
    await expect(device.getButton('Copy to my rosters')).toBeVisible();
    await captureScreen('any-catalog-viewer');
});
