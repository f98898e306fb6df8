import {execFile} from 'node:child_process';
import {writeFile} from 'node:fs/promises';
import {promisify} from 'node:util';
import {closeFilterSheet, getSearchField, openSegment, scrollList, searchCatalog, toggleFilters} from './support/catalog';
import {expect, test} from './support/fixtures';

function getEntry(page, name) {
    return page.getByTestId('catalog-entry').filter({hasText: name});
}

/** A virtualized list recycles its rows, so the order on screen is not the order in the document. */
function getTopResultText(page) {
    return page
        .getByTestId('search-result')
        .evaluateAll((rows) => rows.sort((first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top)[0]?.textContent);
}

async function scrollToEntry(page, name) {
    await expect(async () => {
        await scrollList(page, 300);
        await expect(getEntry(page, name)).toBeInViewport({ratio: 1, timeout: 500});
    }).toPass({intervals: [0]});
}

/** The list mounts the rows beyond the viewport in later frames, so this waits until their number is stable. */
async function countMountedRows(page) {
    const rows = page.getByTestId('catalog-entry');
    await expect(async () => {
        const rowCount = await rows.count();
        await page.waitForTimeout(1000);
        expect(await rows.count()).toBe(rowCount);
    }).toPass();
    return rows.count();
}

async function importCatalog({databaseUrl}, catalogFile, filePath) {
    await writeFile(filePath, JSON.stringify(catalogFile));
    await promisify(execFile)(process.execPath, [require.resolve('../server/scripts/importCatalog.js'), filePath], {
        env: {...process.env, DATABASE_URL: databaseUrl},
    });
}

test.beforeEach(async ({device, page}) => {
    await device.launch();
    await expect(getEntry(page, 'Ash-Walker')).toBeVisible();
});

test('acceptance check 2: a search for "storm" finds cards offline', async ({device, page}) => {
    await device.goOffline();
    await device.launch();

    await searchCatalog(page, 'storm');

    await expect(device.getButton(/^Stormcaller Character/)).toBeVisible();
    await expect(device.getButton(/^Weather the Storm/)).toBeVisible();
    await expect(device.getButton(/^Ion Storm Hits the Grid/)).toBeVisible();
});

test('puts the intended card first however its name is typed', async ({page}) => {
    const expectedNamesByQuery = {rook: 'R.O.O.K.', "K'Tharr": 'K’Tharr the Exile', ashwalker: 'Ash-Walker', elan: 'Élan', 'zenith captian': 'Captain Zenith'};

    for (const [queryText, expectedName] of Object.entries(expectedNamesByQuery)) {
        await searchCatalog(page, queryText);
        await expect.poll(() => getTopResultText(page)).toContain(expectedName);
    }
});

test('shows an empty result for symbols, emoji and 5,000 characters', async ({device, page}) => {
    for (const queryText of ['(', '\\', '🔥', 'x'.repeat(5000)]) {
        await searchCatalog(page, queryText);
        await expect(device.getText(`No matches for “${queryText.slice(0, 10)}`)).toBeVisible();
    }
});

test('keeps the query and the filters through a visit to a card', async ({device, page}) => {
    await toggleFilters(page, ['Skywatch']);
    await closeFilterSheet(page);
    await searchCatalog(page, 'storm');

    await device.getButton(/^Stormcaller Character/).click();
    await device.goBack();

    await expect(getSearchField(page)).toHaveValue('storm');
    await expect(device.getButton('Remove Skywatch')).toBeVisible();
});

test('keeps the scroll position through a visit to a card', async ({device, page}) => {
    await scrollToEntry(page, 'Kestrel');
    const expectedBox = await getEntry(page, 'Kestrel').boundingBox();

    await getEntry(page, 'Kestrel').click();
    await device.goBack();

    await expect.poll(() => getEntry(page, 'Kestrel').boundingBox()).toEqual(expectedBox);
});

test('returns to the same rows after a search and another segment', async ({device, page}) => {
    await scrollToEntry(page, 'Kestrel');

    await searchCatalog(page, 'storm');
    await device.getButton('Cancel').click();
    await openSegment(page, 'Tactics');
    await openSegment(page, 'Characters');

    await expect(getEntry(page, 'Kestrel')).toBeInViewport();
});

test('scrolls to the top on a second tap on the tab', async ({device, page}) => {
    await scrollToEntry(page, 'Linden');

    await device.openTab('Catalog');

    await expect(device.getButton(/^Sort/)).toBeInViewport();
});

test('keeps the header of an affiliation in view while its group scrolls', async ({device, page}) => {
    await device.getButton(/^Sort/).click();
    await page.getByRole('checkbox', {name: 'Group by affiliation'}).click();

    await scrollToEntry(page, 'Vitrine');

    await expect(page.getByRole('heading', {name: 'Ember Pact'}).last()).toBeInViewport();
});

test('removes the filter that an empty result names', async ({device, page}) => {
    await toggleFilters(page, ['Threat 3']);
    await closeFilterSheet(page);
    await searchCatalog(page, 'stormcaller');
    await expect(device.getText(/^\d+ match(es)? without “Threat 3”$/)).toBeVisible();

    await device.getText('Remove “Threat 3”').click();

    await expect.poll(() => getTopResultText(page)).toContain('Stormcaller');
});

test('shows recent searches after a restart', async ({device, page}) => {
    await searchCatalog(page, 'old fang');
    await device.getButton(/^Old Fang Character/).click();
    await expect(device.getButton('Back', {exact: true})).toBeVisible();

    await device.launch();
    await getSearchField(page).click();

    await expect(device.getButton('old fang', {exact: true})).toBeVisible();
});

test('mounts no more rows at 10 times the catalog', async ({device, page, server}, testInfo) => {
    const {scaleCatalog} = await import('../bench/support/scaleCatalog.mjs');
    const {loadSampleCatalog} = await import('../server/dev/sampleGame/loadSampleCatalog.js');
    const scaledCatalog = scaleCatalog(loadSampleCatalog(), 10);
    const sampleRowCount = await countMountedRows(page);

    await importCatalog(server, scaledCatalog, testInfo.outputPath('catalog.json'));
    await device.launch();
    await expect(device.getText(`${scaledCatalog.characters.length} characters`)).toBeVisible();

    expect(await countMountedRows(page)).toBeLessThanOrEqual(sampleRowCount);
});
