import {openDeletionPage, requestDeletionCode, submitDeletion} from './support/deletionPage';
import {test as baseTest, expect} from './support/fixtures';
import {SAMPLE_EMAIL} from './support/signIn';
import {addSignedInDevice} from './support/sync';

const test = baseTest.extend({
    /** A browser without the app and without JavaScript. */
    async page({browser}, provide) {
        const page = await browser.newPage({javaScriptEnabled: false});
        await provide(page);
        await page.close();
    },
});

test("a deletion on the page clears the user's phone at its next sync", async ({page, server, addDevice}) => {
    const phone = await addSignedInDevice(addDevice, server, SAMPLE_EMAIL);
    await page.goto(`${server.url}/privacy`);
    await page.getByRole('link', {name: 'Delete your account'}).click();

    await requestDeletionCode(page, SAMPLE_EMAIL);
    await submitDeletion(page, server.getLastCode(SAMPLE_EMAIL));
    await expect(page.getByRole('heading', {name: 'Account deleted'})).toBeVisible();
    await phone.returnToForeground();

    await expect(phone.getText('Your account was deleted')).toBeVisible();
});

test('a wrong code is corrected in its focused field, and Enter submits it', async ({page, server}) => {
    const codeField = page.getByLabel('6-digit code');
    await openDeletionPage(page, server);
    await requestDeletionCode(page, SAMPLE_EMAIL);
    await submitDeletion(page, '000000');
    await expect(codeField).toBeFocused();
    await expect(codeField).toHaveAccessibleDescription('That code isn’t right. You have 4 tries left.');

    await codeField.fill(server.getLastCode(SAMPLE_EMAIL));
    await codeField.press('Enter');

    await expect(page.getByRole('heading', {name: 'Account deleted'})).toBeVisible();
});

test('a code that was sent before a refused request still works', async ({page, server}) => {
    await openDeletionPage(page, server);
    await requestDeletionCode(page, SAMPLE_EMAIL);
    await server.query('UPDATE rate_limits SET points = 1000000');
    await page.getByRole('button', {name: 'Change email'}).click();
    await page.getByRole('button', {name: 'Send code'}).click();

    await page.getByRole('button', {name: 'I already have a code'}).click();
    await submitDeletion(page, server.getLastCode(SAMPLE_EMAIL));

    await expect(page.getByRole('heading', {name: 'Account deleted'})).toBeVisible();
});
