import {closeFilterSheet, getSearchField, openSegment, scrollList, searchCatalog, toggleFilters} from '../support/catalog';
import {SAMPLE_EMAIL, signIn} from '../support/signIn';
import {expect, test} from './fixtures';

test('catalog segments and layouts', async ({device, page, captureScreen}) => {
    await device.launch();
    for (const segment of ['Miniatures', 'Characters', 'Tactics', 'Crises', 'Box Sets']) {
        await openSegment(page, segment);
        await captureScreen(`catalog-${segment.toLowerCase().replace(' ', '-')}`);
    }

    await device.getButton('Show as grid').click();
    await captureScreen('catalog-grid-box-sets');
    await openSegment(page, 'Tactics');
    await captureScreen('catalog-grid-tactics');
    await openSegment(page, 'Characters');
    await captureScreen('catalog-grid-characters');
    await device.getButton('Show as list').click();

    await device.getButton(/^Sort/).click();
    await captureScreen('catalog-sort');
    await page.getByRole('checkbox', {name: 'Group by affiliation'}).click();
    await captureScreen('catalog-groups');
    await scrollList(page, 650);
    await captureScreen('catalog-groups-scrolled');
});

test('catalog filters', async ({device, page, captureScreen}) => {
    await device.launch();
    await device.getButton('Owned only').click();
    await captureScreen('catalog-filters-nothing-owned');
    await device.getButton('Turn off “Owned only”').click();

    await device.getButton('Affiliation', {exact: true}).click();
    await page.getByRole('dialog').getByRole('checkbox').nth(1).click();
    await captureScreen('catalog-filters-affiliation');
    await closeFilterSheet(page);

    await toggleFilters(page, ['Threat 3', 'Threat 4']);
    await captureScreen('catalog-filters');
    await closeFilterSheet(page);
    await captureScreen('catalog-filters-active');
});

test('catalog search', async ({device, page, captureScreen}) => {
    await device.launch();
    await getSearchField(page).click();
    await captureScreen('catalog-search-start');

    await searchCatalog(page, 'storm');
    await page.keyboard.press('Enter');
    await captureScreen('catalog-search');
    await scrollList(page, 650);
    await captureScreen('catalog-search-scrolled');

    await searchCatalog(page, 'line of sight');
    await captureScreen('catalog-search-rules');
    await searchCatalog(page, 'captian');
    await captureScreen('catalog-search-typo');
    await searchCatalog(page, 'stelth wildkin');
    await captureScreen('catalog-search-corrected');
    await searchCatalog(page, 'how does cover work');
    await captureScreen('catalog-search-question');
    await searchCatalog(page, 'stamina');
    await page.keyboard.press('Enter');
    await page.getByRole('radio', {name: /^Errata/}).click();
    await captureScreen('catalog-search-errata');
    await searchCatalog(page, 'xylophone');
    await captureScreen('catalog-search-empty');
    await device.getButton('New search').click();
    await captureScreen('catalog-search-recent');

    await searchCatalog(page, 'storm');
    await toggleFilters(page, ['Leaders only']);
    await captureScreen('catalog-search-filters');
    await closeFilterSheet(page);
    await captureScreen('catalog-search-filtered');
    await toggleFilters(page, ['Threat 2']);
    await closeFilterSheet(page);
    await captureScreen('catalog-search-filtered-empty');
});

test('catalog sync states', async ({device, page, server, captureScreen}) => {
    server.setFaults({isFailing: true});
    await device.launch();
    await expect(device.getButton('Retry')).toBeVisible();
    await captureScreen('catalog-first-sync-failed');

    server.setFaults({delayMs: 6000});
    await device.getButton('Retry').click();
    await captureScreen('catalog-first-sync');
    server.setFaults();
    await expect(getSearchField(page)).toBeVisible();

    await server.query(`UPDATE cards SET text = text || ' ' WHERE id IN (SELECT id FROM cards WHERE kind = 'stat' ORDER BY name OFFSET 1 LIMIT 1)`);
    await device.returnToForeground();
    await expect(device.getButton('What changed, 1 card')).toBeVisible();
    server.setFaults({isFailing: true});
    await device.returnToForeground();
    await expect(device.getText('Couldn’t update the catalog.')).toBeVisible();
    await captureScreen('catalog-sync-failed');

    await device.goOffline();
    await device.getButton('Show as grid').click();
    await captureScreen('catalog-offline');
});

test('a segment without entries', async ({device, page, server, captureScreen}) => {
    await server.query('DELETE FROM box_sets');
    await device.launch();
    await openSegment(page, 'Box Sets');
    await captureScreen('catalog-empty-segment');
});

test('catalog of a player with a collection', async ({device, server, captureScreen}) => {
    await device.launch();
    await signIn(device, server, SAMPLE_EMAIL);
    await device.openTab('Catalog');
    await captureScreen('catalog-owned');

    await device.getButton('Owned only').click();
    await device.getButton('Show as grid').click();
    await captureScreen('catalog-owned-grid');
});
