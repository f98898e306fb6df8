import {jumpToHeading, launchRulesTab} from '../support/rules';
import {test} from './fixtures';

test('reader', async ({device, page, captureScreen}) => {
    await launchRulesTab(device);
    await device.getButton(/^5 Attacks/).click();
    await captureScreen('rules-reader');
    await jumpToHeading(device, 'Rolling');
    await captureScreen('rules-reader-steps');
    await jumpToHeading(device, 'Free attacks');
    await captureScreen('rules-reader-end');
    await jumpToHeading(device, 'Cover');
    await page.getByRole('searchbox').fill('cover');
    await device.getButton('Next match').click();
    await captureScreen('rules-reader-find');
    await page.getByRole('searchbox').fill('zeppelin');
    await device.getButton('Bookmark this section').click();
    await captureScreen('rules-reader-no-matches');
    await device.getButton('Clear search').click();
    await device.getButton('Contents').click();
    await captureScreen('rules-reader-contents');
    await device.getButton('Close', {exact: true}).last().click();
    await device.getButton('Text size').click();
    await device.getButton('Decrease text size').click();
    await captureScreen('rules-reader-text-size');
    await device.getButton('Done').click();
    await device.goBack();
    await device.getButton('Continue reading').scrollIntoViewIfNeeded();
    await captureScreen('rules-home');
    await device.getButton('Bookmarks').click();
    await captureScreen('rules-bookmarks');
});

test('a diagram', async ({device, captureScreen}) => {
    await launchRulesTab(device);
    await device.getButton(/^5 Attacks/).click();
    await jumpToHeading(device, 'Special attacks');
    await device.getButton('Enlarge diagram').scrollIntoViewIfNeeded();
    await captureScreen('rules-reader-image');
    await device.getButton('Enlarge diagram').click();
    await captureScreen('rules-reader-image-viewer');
    await device.getButton('Zoom in').click();
    await captureScreen('rules-reader-image-zoomed');
});

test('home, search, glossary and cheatsheets', async ({device, page, captureScreen}) => {
    await launchRulesTab(device);
    await captureScreen('rules-home-first-visit');
    await page.getByRole('searchbox').fill('cover');
    await captureScreen('rules-search');
    await page.getByRole('searchbox').fill('zeppelin');
    await captureScreen('rules-search-empty');
    await page.getByRole('searchbox').clear();
    await device.getButton('Bookmarks').click();
    await captureScreen('rules-bookmarks-empty');
    await device.getButton('Back to the rules').click();
    await device.getButton('Glossary', {exact: true}).click();
    await captureScreen('rules-glossary');
    await page.getByRole('searchbox').fill('reroll');
    await captureScreen('rules-glossary-search');
    await device.goBack();
    await device.getButton('See all 6').click();
    await captureScreen('rules-cheatsheets');
    await device.getButton('Symbols').click();
    await captureScreen('rules-cheatsheet-symbols');
    await device.goBack();
    await device.getButton('Attack steps').click();
    await page.getByRole('switch').click();
    await captureScreen('rules-cheatsheet');
});

test('catalog without rules', async ({device, server, captureScreen}) => {
    await server.query('DELETE FROM rules_docs');
    await launchRulesTab(device);
    await device.getText('No rules yet').waitFor();
    await captureScreen('rules-home-empty');
});

test('pasted, blank and removed chapters', async ({device, server, captureScreen}) => {
    const pastedMarkdown = [
        '##Ranges',
        '• Immunity <condition> is <span style="color: red">*always*</span> on. ~~Once a round.~~ See [a missing chapter](missing).',
        '<table><tr><th>Tool<th>Reach<th>Used for<th>Note<tr><td>Medium<td>5 inches<td>Most advances and throws<td>Bends once, at its hinge</table>',
        '---',
        '![A diagram that failed to load](missing.jpg)',
    ].join('\n\n');
    await server.query("UPDATE rules_docs SET body_markdown = $1 WHERE id = 'attacks'", [pastedMarkdown]);
    await launchRulesTab(device);
    await device.getButton(/^5 Attacks/).click();
    await captureScreen('rules-reader-pasted');

    await server.query("UPDATE rules_docs SET body_markdown = '' WHERE id = 'attacks'");
    await device.returnToForeground();
    await device.getText('Nothing here yet').waitFor();
    await captureScreen('rules-reader-blank');

    await server.query("DELETE FROM rules_docs WHERE id = 'attacks'");
    await device.returnToForeground();
    await device.getButton('Go back').waitFor();
    await captureScreen('rules-reader-removed');
});

test('before the first download, and offline', async ({device, server, captureScreen}) => {
    server.setFaults({isFailing: true});
    await device.launch();
    await device.openTab('Rules');
    await device.getButton('Retry').waitFor();
    await captureScreen('rules-home-no-catalog');

    server.setFaults({delayMs: 6000});
    await device.getButton('Retry').click();
    await captureScreen('rules-home-loading');

    server.setFaults({});
    await device.getText('Rulebook').waitFor();
    await device.goOffline();
    await captureScreen('rules-home-offline');
});
