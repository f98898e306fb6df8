import {getBoxSetCheckbox} from '../../support/collection';
import {enterEmailedCode, getCodeField, submitEmail, waitUntilSynced} from '../../support/signIn';
import {expect, test} from '../fixtures';

const LONG_EMAIL = 'tournament.organizer.and.judge@north-side-game-store.example.com';
const LONG_DISPLAY_NAME = 'Wednesday Tournament Organizer';

test('signing in with a long address to mark the box set with the longest name', async ({device, page, server, captureScreen}) => {
    const {rows} = await server.query('SELECT name FROM box_sets ORDER BY length(name) DESC LIMIT 1');
    const [{name}] = rows;
    await device.launch();
    await device.openTab('Collection');
    await page.getByRole('searchbox').fill(name);
    await getBoxSetCheckbox(device, name).first().click();
    await submitEmail(device, LONG_EMAIL);
    await expect(getCodeField(device)).toBeVisible();
    await captureScreen('sign-in-any-code');

    await enterEmailedCode(device, server, LONG_EMAIL);
    await page.getByRole('textbox', {name: 'Display name'}).fill(LONG_DISPLAY_NAME);
    await device.getButton('Save name').click();
    await waitUntilSynced(device);
    await captureScreen('account-any-signed-in');
});
