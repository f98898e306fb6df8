import range from 'lodash/range';
import {expect, test} from './support/fixtures';
import {expectHeadingAtTop, getDistanceFromTop, jumpToHeading, launchRulesTab} from './support/rules';

/** Longer than the reader waits before it saves a position. */
const SAVE_DELAY_MS = 1000;

async function restartOffline(device) {
    await device.page.waitForTimeout(SAVE_DELAY_MS);
    await device.goOffline();
    await launchRulesTab(device);
}

function openAttacks(device) {
    return device.getButton(/^5 Attacks/).click();
}

test.describe('offline after a restart', () => {
    test.beforeEach(async ({device}) => {
        await launchRulesTab(device);
        await restartOffline(device);
    });

    test('a rules search opens the reader at the match', async ({device, page}) => {
        await page.getByRole('searchbox').fill('newsstand');
        await device.getButton(/Attacks › Cover/).click();

        await expect(page.getByTestId('current-match')).toHaveText('newsstand');
        await expect(page.getByTestId('current-match')).toBeInViewport();
    });

    test('search in page scrolls to each match', async ({device, page}) => {
        await openAttacks(device);
        await page.getByRole('searchbox').fill('COVER');

        for (const position of range(1, 8)) {
            await expect(device.getText(`${position} of 7`)).toBeVisible();
            await expect(page.getByTestId('current-match')).toBeInViewport();
            await device.getButton('Next match').click();
        }
    });

    test('a term inside a definition opens in the same sheet', async ({device, page}) => {
        const sheet = page.getByRole('dialog');
        await device.getButton('Attack steps').click();

        await page.getByRole('link', {name: 'Cover'}).click();
        await sheet.getByRole('link', {name: 'Terrain'}).click();

        await expect(sheet.getByRole('heading', {name: 'Terrain'})).toBeVisible();
    });

    test('a bookmark opens at its heading', async ({device, page}) => {
        await openAttacks(device);
        await jumpToHeading(device, 'Beams');
        await device.getButton('Bookmark Beams').click();
        await jumpToHeading(device, 'Targets');
        await restartOffline(device);

        await device.getButton('Bookmarks').click();
        await device.getButton(/Attacks › Beams/).click();

        await expectHeadingAtTop(page, 'Beams');
    });

    test('a cheatsheet keeps the screen on until it is closed', async ({device, page}) => {
        await device.getButton('Attack steps').click();
        await expect(device.getText('Deal damage')).toBeVisible();

        await page.getByRole('switch', {name: 'Keep screen on'}).click();
        await expect(page.locator('body')).toHaveAttribute('data-keep-awake');

        await device.goBack();
        await expect(page.locator('body')).not.toHaveAttribute('data-keep-awake');
    });
});

test('Back from a link returns to the same position', async ({device, page}) => {
    await launchRulesTab(device);
    await openAttacks(device);
    await jumpToHeading(device, 'When it does not apply');

    await page.getByRole('link', {name: 'collision'}).click();
    await expectHeadingAtTop(page, 'Collisions');
    await device.goBack();

    await expectHeadingAtTop(page, 'When it does not apply');
});

test.describe('a long chapter', () => {
    const sections = range(1, 101).map((number) => `## Rule ${number}\n\n${'Measure from base to base. '.repeat(1 + ((number * 7) % 45))}`);
    const wideTable = ['Distance |'.repeat(9), '---|'.repeat(9), `${'Rooftop |'.repeat(8)} Zeppelin |`].join('\n');

    test.beforeEach(async ({device, server}) => {
        const bodyMarkdown = [...sections.slice(0, 70), wideTable, ...sections.slice(70)].join('\n\n');
        await server.query("UPDATE rules_docs SET body_markdown = $1 WHERE id = 'attacks'", [bodyMarkdown]);
        await launchRulesTab(device);
        await openAttacks(device);
    });

    test('a jump to the last heading lands on it, and the contents reopen there', async ({device, page}) => {
        await jumpToHeading(device, 'Rule 100');
        await expectHeadingAtTop(page, 'Rule 100');

        await device.getButton('Contents').click();

        await expect(device.getButton('Rule 100, Reading')).toBeInViewport();
    });

    test('search in page reaches the last column of a distant table', async ({page}) => {
        await page.getByRole('searchbox').pressSequentially('zeppelin');

        await expect(page.getByTestId('current-match')).toBeInViewport({ratio: 1});
    });

    test('reading continues at the same line after a restart', async ({device, page}) => {
        const heading = page.getByRole('heading', {name: 'Rule 60'});
        await jumpToHeading(device, 'Rule 60');
        await page.waitForTimeout(SAVE_DELAY_MS);
        await heading.hover();
        const expectedDistance = (await getDistanceFromTop(page, heading)) + 70;
        await page.mouse.wheel(0, -70);
        await restartOffline(device);

        await device.getButton(/Continue reading Attacks › Rule 59/).click();

        await expect.poll(() => getDistanceFromTop(page, heading)).toBe(expectedDistance);
    });
});
