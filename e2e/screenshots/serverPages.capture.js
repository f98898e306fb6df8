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

test('sign-in email', async ({page, captureScreen}) => {
    const {createSmtpMailer} = await import('../../server/src/mail/smtpMailer.js');
    const {startSmtpServer} = await import('../../server/test/support/smtpServer.js');
    const {smtpUrl, messages, stop} = await startSmtpServer();
    await createSmtpMailer({smtpUrl, mailFrom: 'no-reply@example.com'}).sendSignInCode({email: 'player@example.com', code: '408215', lifetimeMinutes: 10});
    await stop();

    await page.setContent(messages[0].html);
    await captureScreen('email-sign-in-code');
});
