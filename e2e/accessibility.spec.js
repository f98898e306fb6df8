import {openSearchResult} from './support/cards';
import {findAccessibilityProblems} from './support/findAccessibilityProblems';
import {expect, test} from './support/fixtures';
import {importRoster} from './support/rosters';
import {SAMPLE_EMAIL, signIn} from './support/signIn';

// `npm run screenshots:capture` runs the same check on every screen and state.

test('every control of the five tabs has a role, a label and a 44-point target', async ({device, page, server}) => {
    await device.launch();
    await signIn(device, server, SAMPLE_EMAIL);

    for (const tabName of ['Catalog', 'Rosters', 'Collection', 'Rules', 'Account']) {
        await device.openTab(tabName);
        await expect(page.getByRole('heading', {name: tabName}).first()).toBeVisible();

        expect(await page.evaluate(findAccessibilityProblems), tabName).toEqual([]);
    }
});

test('every control of Card Detail has a role, a label and a 44-point target', async ({device, page}) => {
    await device.launch();

    await openSearchResult(page, 'Stormcaller');

    expect(await page.evaluate(findAccessibilityProblems)).toEqual([]);
});

test('every control of the Roster Editor has a role, a label and a 44-point target', async ({device, page}) => {
    await device.launch();

    await importRoster(device, 'League night');

    expect(await page.evaluate(findAccessibilityProblems)).toEqual([]);
});

test('findAccessibilityProblems reports each kind of problem', async ({page}) => {
    await page.setContent(`
        <div id="root">
            <div tabindex="0" style="height: 44px">Save</div>
            <button role="button" style="width: 44px; height: 44px"></button>
            <button role="button" style="width: 44px; height: 43px">Undo</button>
        </div>`);

    expect(await page.evaluate(findAccessibilityProblems)).toEqual(['no role: Save', expect.stringMatching(/^no label: <button/), '44 x 43 target: Undo']);
});
