import {
    dragAcrossScreen,
    getGlossarySheet,
    getHeading,
    INSERT_CHARACTER_WITHOUT_CARDS,
    INSERT_STORMCALLER_ERRATA,
    openSearchResult,
    publishCatalogEdit,
} from './support/cards';
import {expect, test} from './support/fixtures';

function getSectionRow(page, sectionTitle, name) {
    return page.getByRole('group', {name: sectionTitle}).getByRole('button', {name}).first();
}

async function openShockDefinition(page) {
    await openSearchResult(page, 'Stormcaller');
    await page.getByRole('link', {name: 'Shock'}).first().click();
}

test.beforeEach(({device}) => device.launch());

test('acceptance check 3: tapping an underlined term shows its definition', async ({page, server}) => {
    const {rows} = await server.query("SELECT body FROM glossary_terms WHERE id = 'term-shock'");
    await openSearchResult(page, 'Stormcaller');
    const term = page.getByRole('link', {name: 'Shock'}).first();
    await expect(term).toHaveCSS('text-decoration-line', 'underline');

    await term.click();

    await expect(getGlossarySheet(page)).toContainText(rows[0].body);
});

test('the glossary sheet leads to the rule of the term', async ({device, page}) => {
    await openShockDefinition(page);

    await device.getButton('Read the rule').click();

    await expect(getGlossarySheet(page)).toBeHidden();
    await expect(page.getByRole('heading', {name: /Shock$/})).toBeInViewport();
});

test('the glossary sheet leads to another card that mentions the term', async ({device, page}) => {
    await openShockDefinition(page);

    await device.getButton(/cards mention Shock/).click();
    await device.getButton(/^Downlink/).click();

    await expect(getHeading(page, 'Downlink')).toBeVisible();
});

test('links lead from a card through its box set and miniature to its affiliation', async ({device, page}) => {
    await openSearchResult(page, 'Stormcaller');

    await getSectionRow(page, 'Comes in', 'Halcyon City Core Set').click();
    await getSectionRow(page, 'Miniatures', 'Kestrel').click();
    await device.getButton('Skywatch', {exact: true}).click();

    await expect(getSectionRow(page, 'Leaders', 'Stormcaller')).toBeVisible();
});

test('swiping pages through the list that the card came from and stops at its start', async ({page}) => {
    await page.getByTestId('catalog-entry').filter({hasText: 'Apogee'}).click();

    await dragAcrossScreen(page, {x: -240});
    await expect(getHeading(page, 'Ash-Walker')).toBeInViewport({ratio: 1});
    await dragAcrossScreen(page, {x: 240});
    await expect(getHeading(page, 'Apogee')).toBeInViewport({ratio: 1});
    await dragAcrossScreen(page, {x: 240});

    await expect(getHeading(page, 'Apogee')).toBeInViewport({ratio: 1});
});

test('a character without a stat card opens from its row', async ({device, page, server}) => {
    await publishCatalogEdit(device, server, INSERT_CHARACTER_WITHOUT_CARDS);

    await openSearchResult(page, 'Night Porter');

    await expect(device.getText('stat card isn’t in the catalog yet')).toBeVisible();
});

test('a line does not break between a symbol and its number or punctuation', async ({device, page, server}) => {
    await publishCatalogEdit(device, server, "UPDATE cards SET text = '(2 {power}).' WHERE name = 'Air Cover'");
    await openSearchResult(page, 'Air Cover');
    const paragraph = page.getByLabel('(2 power).');
    const {height: singleLineHeight} = await paragraph.boundingBox();

    await paragraph.evaluate(({style}) => style.setProperty('max-width', 'min-content'));

    expect((await paragraph.boundingBox()).height).toBe(singleLineHeight);
});

test('new errata is marked until the player has opened the card', async ({device, server}) => {
    await publishCatalogEdit(device, server, INSERT_STORMCALLER_ERRATA);
    await device.getButton('What changed').click();

    await device.getButton(/Stormcaller Updated/).click();
    await device.getButton('Updated since you last looked').click();
    await expect(device.getText('New', {exact: true})).toBeInViewport();
    await device.goBack();

    await expect(device.getText('You’re all caught up')).toBeVisible();
});

test.describe('the full-screen image', () => {
    const getImage = (page) => page.getByRole('img', {name: 'Image of Stormcaller'});
    const getScale = async (page) => (await getImage(page).boundingBox()).width / page.viewportSize().width;

    test.beforeEach(async ({device, page}) => {
        await openSearchResult(page, 'Stormcaller');
        await device.getButton('View full image').click();
    });

    async function zoomWithDoubleTap(page) {
        await getImage(page).dblclick();
        await expect.poll(() => getScale(page)).toBeCloseTo(2.5, 3);
    }

    test('pans once a double tap has zoomed it', async ({page}) => {
        await zoomWithDoubleTap(page);
        const zoomedBox = await getImage(page).boundingBox();

        await dragAcrossScreen(page, {x: 200});

        await expect.poll(async () => (await getImage(page).boundingBox()).x).toBeGreaterThan(zoomedBox.x + 100);
    });

    test('closes with a drag once it is zoomed out again', async ({device, page}) => {
        await zoomWithDoubleTap(page);
        await device.getButton('Zoom out').click();
        await expect(device.getButton('Zoom in')).toBeVisible();

        await dragAcrossScreen(page, {y: 300});

        await expect(getImage(page)).toBeHidden();
    });

    test('zooms with a pinch', async ({page}) => {
        const session = await page.context().newCDPSession(page);
        const getTouchPoints = (distance) => [-distance, distance].map((offset, id) => ({id, x: 195 + offset, y: 420}));
        await expect(getImage(page)).toBeVisible();

        await session.send('Input.dispatchTouchEvent', {type: 'touchStart', touchPoints: getTouchPoints(30)});
        for (let distance = 40; distance <= 180; distance += 10) {
            await session.send('Input.dispatchTouchEvent', {type: 'touchMove', touchPoints: getTouchPoints(distance)});
        }
        await session.send('Input.dispatchTouchEvent', {type: 'touchEnd', touchPoints: []});

        await expect.poll(() => getScale(page)).toBeGreaterThan(2);
    });
});
