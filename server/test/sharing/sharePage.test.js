import {beforeEach, expect, it, vi} from 'vitest';
import {buildEdit} from '../support/recordBuilders.js';
import {createCustomCard, createSharedRoster, sendMutation} from '../support/recordRequests.js';
import {setUpTestServer} from '../support/testServer.js';

const BROWSER_ACCEPT_HEADER = 'text/html,application/xhtml+xml,*/*;q=0.8';

const server = setUpTestServer();
let client;

beforeEach(async () => {
    ({client} = await server.signIn());
});

const openPage = (slug) =>
    server.guest
        .get(`/r/${slug}`)
        .set('Accept', BROWSER_ACCEPT_HEADER)
        .expect('Content-Type', /text\/html/);

async function renderPage(contentOverrides) {
    const {shareSlug} = await createSharedRoster(client, contentOverrides);
    return (await openPage(shareSlug).expect(200)).text;
}

it('lists the cards in roster order', async () => {
    const html = await renderPage({characterIds: ['elan', 'stormcaller'], tacticCardIds: ['tactic-air-cover'], crisisCardIds: ['crisis-secure-1']});

    expect(html.match(/(?<=<h3><bdi>)[^<]+/g)).toEqual(['Élan', 'Stormcaller', 'Air Cover', 'Ion Storm']);
});

it('links to the app', async () => {
    const {shareSlug} = await createSharedRoster(client);

    expect((await openPage(shareSlug)).text).toContain(`href="rollcall://r/${shareSlug}">Open in Rollcall`);
});

it('links to the privacy page', async () => {
    expect(await renderPage()).toContain('href="/privacy"');
});

it('has link preview tags', async () => {
    const html = await renderPage();

    expect(html).toContain('<meta property="og:title" content="League night">');
    expect(html).toMatch(/<meta property="og:image" content="http:\/\/127\.0\.0\.1:\d+\/images\/stormcaller\.jpg">/);
});

it('percent-encodes the URL of the preview image', async () => {
    await server.testDatabase.query("update cards set image_path = 'cards/new rook.jpg' where character_id = 'rook'");

    expect(await renderPage({characterIds: ['rook']})).toMatch(/property="og:image" content="[^"]+\/images\/cards\/new%20rook\.jpg"/);
});

it('keeps a quote in an image path inside its CSS URL', async () => {
    await server.testDatabase.query(`update cards set image_path = 'exile").jpg' where character_id = 'ktharr'`);

    expect(await renderPage({characterIds: ['ktharr']})).toContain('url(&quot;/images/exile%22).jpg&quot;)');
});

it('is sent to a link preview crawler that accepts any type', async () => {
    const {shareSlug} = await createSharedRoster(client);

    const response = await server.guest.get(`/r/${shareSlug}`).set({Accept: '*/*', 'User-Agent': 'Mozilla/5.0 (compatible; Discordbot/2.0)'});

    expect(response.type).toBe('text/html');
});

it('escapes all text that a player wrote', async () => {
    const markup = '"><marquee>';
    await client.patch('/account').send({displayName: markup}).expect(200);
    const card = await createCustomCard(client, {name: markup, abilities: [{name: markup, type: 'attack', range: '<u>', text: markup}]});

    const html = await renderPage({name: markup, customCardIds: [card.id]});

    expect(html).toContain('&quot;&gt;&lt;marquee&gt;');
    expect(html).not.toMatch(/<marquee>|<u>/);
});

it('marks a custom card', async () => {
    const card = await createCustomCard(client);

    expect(await renderPage({customCardIds: [card.id]})).toContain('Tin Jackal</bdi> <span class="badge">Custom</span>');
});

it("writes the symbols of a custom card's ability as words", async () => {
    const card = await createCustomCard(client, {abilities: [{name: 'Bite', type: 'attack', text: '{wild}{hit} **Gain** 2{power}.'}]});

    expect(await renderPage({customCardIds: [card.id]})).toContain('wild hit Gain 2 power.');
});

it('flags a deleted custom card', async () => {
    const card = await createCustomCard(client);
    await sendMutation(client, '/custom-cards', buildEdit(card, null));

    expect(await renderPage({customCardIds: [card.id]})).toContain('Deleted by its owner');
});

it('names a retired card', async () => {
    await server.testDatabase.query("delete from characters where id = 'ash-walker'");

    expect(await renderPage({characterIds: ['ash-walker']})).toMatch(/<bdi>Ash-Walker.*Card retired/s);
});

it('shows ids that the catalog never had as unknown cards', async () => {
    const html = await renderPage({affiliationId: 'unknown', formatId: 'unknown', characterIds: ['unknown'], tacticCardIds: ['unknown']});

    expect(html.match(/<bdi>Unknown card/g)).toHaveLength(2);
});

it('says that an empty roster has no cards', async () => {
    expect(await renderPage({characterIds: [], crisisCardIds: []})).toContain('No cards yet');
});

it('serves every asset that it links to', async () => {
    const assetPaths = (await renderPage()).match(/\/assets\/[^"]+/g);

    const responses = await Promise.all(assetPaths.map((assetPath) => server.guest.get(assetPath)));

    expect(new Set(responses.map(({status}) => status))).toEqual(new Set([200]));
});

it('says that a revoked roster is no longer available', async () => {
    const {id, shareSlug} = await createSharedRoster(client);
    await client.delete(`/rosters/${id}`).expect(200);

    expect((await openPage(shareSlug).expect(404)).text).toContain('<h1>Roster no longer available</h1>');
});

it.each(['', '%E2%80', '0123456789/more'])('answers the malformed link /r/%s with a page', async (slug) => {
    expect((await openPage(slug)).text).toContain('<h1>Roster no longer available</h1>');
});

function openFailingPage(errorMessage) {
    vi.spyOn(server.repositories.sharedRosters, 'findRosterBySlug').mockRejectedValueOnce(new Error(errorMessage));
    return openPage('0123456789');
}

it('offers a retry after an unexpected error', async () => {
    expect((await openFailingPage('internal detail').expect(500)).text).toContain('href="">Retry');
});

it('logs the cause of an outage', async () => {
    await openFailingPage('Query read timeout').expect(503);

    expect(server.logLines.join('')).toContain('Query read timeout');
});
