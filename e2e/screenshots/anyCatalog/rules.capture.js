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

/** Returns `{title, hasTable}` of the longest chapter with a table, else of the longest chapter, else undefined. */
async function fetchLongestChapter(server) {
    const {rows} = await server.query(`
        SELECT title, body_markdown ~ '<th|[|] *:?---' AS "hasTable" FROM rules_docs
        WHERE kind = 'rules' ORDER BY "hasTable" DESC, length(body_markdown) DESC LIMIT 1`);
    return rows[0];
}

test.beforeEach(({device}) => launchRulesTab(device));

test('the rules list, a search and the glossary', async ({device, page, captureScreen}) => {
    await captureScreen('rules-any-list');
    await page.getByRole('searchbox').fill('damage');
    await captureScreen('rules-any-search');
    await device.getButton('Glossary', {exact: true}).click();
    await captureScreen('rules-any-glossary');
});

test('the longest chapter, or the tab without chapters', async ({device, page, server, captureScreen}) => {
    const chapter = await fetchLongestChapter(server);
    if (!chapter) {
        await expect(device.getText(/^(No rules yet|Cheatsheets)$/)).toBeVisible();
        await captureScreen('rules-any-no-chapters');
        return;
    }
    await device.getText(chapter.title, {exact: true}).last().click();
    await captureScreen('rules-any-reader');
    if (chapter.hasTable) {
        await scrollToFirstTable(page);
        await captureScreen('rules-any-table');
    }
    await page.getByRole('searchbox').fill('the');
    await device.getButton('Previous match').click();
    await captureScreen('rules-any-find');
    await device.getButton('Contents').click();
    await captureScreen('rules-any-contents');
});
