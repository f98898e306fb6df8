import {scrollList} from '../../support/catalog';
import {launchRulesTab} from '../../support/rules';
import {expect, test} from '../fixtures';

/** The reader mounts only the blocks near its viewport, so this scrolls until a table is among them. */
async function scrollToFirstTable(page) {
    const headerCell = page.getByRole('columnheader').first();
    await expect(async () => {
        await scrollList(page, page.viewportSize().height);
        await expect(headerCell).toBeAttached({timeout: 300});
    }).toPass({intervals: [0]});
    await headerCell.evaluate((cell) => cell.scrollIntoView({block: 'center'}));
}

test.beforeEach(({device}) => launchRulesTab(device));

test('the rules list, a search and the glossary', async ({device, page, captureScreen}) => {
    await captureScreen('rules-any-list');
    await page.getByRole('searchbox').fill('damage');
    await captureScreen('rules-any-search');
    await device.getButton('Glossary', {exact: true}).click();
    await captureScreen('rules-any-glossary');
});

test('the longest chapter with a table', async ({device, page, server, captureScreen}) => {
    const {rows: chapters} = await server.query(
        "SELECT title FROM rules_docs WHERE kind = 'rules' AND body_markdown ~ '<th|[|] *:?---' ORDER BY length(body_markdown) DESC",
    );
    test.skip(chapters.length === 0, 'The catalog has no chapter with a table');

    await device.getText(chapters[0].title, {exact: true}).last().click();
    await captureScreen('rules-any-reader');
    await scrollToFirstTable(page);
    await captureScreen('rules-any-table');
    await page.getByRole('searchbox').fill('the');
    await device.getButton('Previous match').click();
    await captureScreen('rules-any-find');
    await device.getButton('Contents').click();
    await captureScreen('rules-any-contents');
});
