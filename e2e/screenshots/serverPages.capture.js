import {openDeletionPage, requestDeletionCode, submitDeletion} from '../support/deletionPage';
import {NEW_EMAIL, SAMPLE_EMAIL} from '../support/signIn';
import {expect, test} from './fixtures';

const SLUG = '0123456789';

async function openRosterPage(page, server, rosterName) {
    await server.query('UPDATE rosters SET share_slug = NULL');
    await server.query("UPDATE rosters SET share_slug = $1 WHERE content ->> 'name' = $2", [SLUG, rosterName]);
    await page.goto(`${server.url}/r/${SLUG}`);
    await expect(page.getByRole('heading', {name: rosterName})).toBeVisible();
}

function scrollToText(page, text, block) {
    return page.getByText(text).evaluate((element, options) => element.scrollIntoView(options), {block});
}

test('share page', async ({page, server, captureScreen}) => {
    await openRosterPage(page, server, 'League night');
    await captureScreen('page-roster');

    await openRosterPage(page, server, 'Midnight court');
    await captureScreen('page-invalid');
    await scrollToText(page, 'Requires affiliation', 'center');
    await captureScreen('page-card-problem');

    await openRosterPage(page, server, 'Heavy metal');
    await page.getByText('Stats and abilities').click();
    await scrollToText(page, 'Tin Jackal', 'start');
    await captureScreen('page-custom-card');

    await page.route('**/images/**', (route) => route.abort());
    await openRosterPage(page, server, 'League night');
    await scrollToText(page, 'League night', 'end');
    await captureScreen('page-images-failed');

    await server.query('UPDATE rosters SET content = content || $1', [{characterRefs: [], tacticCardIds: [], crisisCardIds: []}]);
    await page.reload();
    await captureScreen('page-empty');
});

test('share page errors', async ({page, server, captureScreen}) => {
    await server.query('ALTER TABLE rosters RENAME TO unavailable_rosters');
    await page.goto(`${server.url}/r/${SLUG}`);
    await captureScreen('page-outage');

    await server.query('ALTER TABLE unavailable_rosters RENAME TO rosters');
    await page.getByRole('link', {name: 'Retry'}).click();
    await expect(page.getByRole('heading', {name: 'Roster no longer available'})).toBeVisible();
    await captureScreen('page-unavailable');
});

test('privacy page', async ({page, server, captureScreen}) => {
    await openRosterPage(page, server, 'League night');
    await scrollToText(page, 'Privacy policy', 'start');
    await captureScreen('page-roster-footer');

    await page.getByRole('link', {name: 'Privacy policy'}).click();
    await captureScreen('page-privacy');
    await scrollToText(page, 'What others see', 'start');
    await captureScreen('page-privacy-middle');
    await scrollToText(page, 'Contact', 'start');
    await captureScreen('page-privacy-end');
});

test('account deletion page', async ({page, server, captureScreen}) => {
    await openDeletionPage(page, server);
    await captureScreen('page-delete-email');
    await requestDeletionCode(page, 'player.example.com');
    await captureScreen('page-delete-email-invalid');

    await requestDeletionCode(page, SAMPLE_EMAIL);
    await captureScreen('page-delete-code');
    await submitDeletion(page, '000000');
    await captureScreen('page-delete-code-wrong');
    await submitDeletion(page, server.getLastCode(SAMPLE_EMAIL), 'yes');
    await captureScreen('page-delete-unconfirmed');
    await server.query('DELETE FROM sign_in_codes');
    await submitDeletion(page, server.getLastCode(SAMPLE_EMAIL));
    await captureScreen('page-delete-code-expired');
    await page.getByRole('button', {name: 'Send a new code'}).click();
    await captureScreen('page-delete-code-resent');
    await submitDeletion(page, server.getLastCode(SAMPLE_EMAIL));
    await captureScreen('page-delete-done');

    await openDeletionPage(page, server);
    await requestDeletionCode(page, NEW_EMAIL);
    await submitDeletion(page, server.getLastCode(NEW_EMAIL));
    await captureScreen('page-delete-no-account');

    await server.query('UPDATE rate_limits SET points = 1000000');
    await page.getByRole('link', {name: 'Try another email'}).click();
    await requestDeletionCode(page, SAMPLE_EMAIL);
    await captureScreen('page-delete-rate-limited');
});

for (const [purpose, screenName] of Object.entries({signIn: 'email-sign-in-code', accountDeletion: 'email-account-deletion-code'})) {
    test(`${purpose} email`, async ({page, captureScreen}) => {
        const {createSmtpMailer} = await import('../../server/src/mail/smtpMailer.js');
        const {startSmtpServer} = await import('../../server/test/support/smtpServer.js');
        const {smtpUrl, messages, stop} = await startSmtpServer();
        await createSmtpMailer({smtpUrl, mailFrom: 'no-reply@example.com'}).sendCode({purpose, email: SAMPLE_EMAIL, code: '408215', lifetimeMinutes: 10});
        await stop();

        await page.setContent(messages[0].html);
        await captureScreen(screenName);
    });
}
