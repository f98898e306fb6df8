import {beforeAll, beforeEach, describe, expect, it} from 'vitest';
import {REPORT_LIMIT_PER_IP_PER_HOUR} from '../../src/sharing/reportService.js';
import {HOUR_MS} from '../support/fakes.js';
import {createPublishedRoster, createSharedRoster, editRoster, listPublishedNames, reportRoster} from '../support/recordRequests.js';
import {STORAGE_KINDS, setUpTestServer} from '../support/testServer.js';

const sendReport = ({guest}, slug, body = {reason: 'spam'}) => guest.post(`/r/${slug}/report`).send(body);

describe.each(STORAGE_KINDS)('reporting a roster on %s', (storageKind) => {
    const server = setUpTestServer({storageKind});
    let client;

    beforeEach(async () => {
        ({client} = await server.signIn());
    });

    it("accepts a guest's report of a roster that is shared by link", async () => {
        const {shareSlug} = await createSharedRoster(client);

        expect((await sendReport(server, shareSlug)).status).toBe(204);
    });

    it('leaves the roster in Published', async () => {
        await reportRoster(server.guest, await createPublishedRoster(client));

        expect(await listPublishedNames(server.guest)).toEqual(['League night']);
    });

    it.each([{}, {reason: 'boring'}, {reason: 'spam', comment: 'Free text'}])('refuses the body %j', async (body) => {
        const {shareSlug} = await createSharedRoster(client);

        expect((await sendReport(server, shareSlug, body).expect(400)).body.error.code).toBe('invalid_request');
    });

    it('answers 404 once a reported roster is deleted', async () => {
        const roster = await createSharedRoster(client);
        await reportRoster(server.guest, roster);
        await client.delete(`/rosters/${roster.id}`).expect(200);

        expect((await sendReport(server, roster.shareSlug).expect(404)).body.error.code).toBe('roster_not_found');
    });

    it.each(['0000000000', 'short', '%00'])('answers 404 for the slug %s', async (slug) => {
        expect((await sendReport(server, slug)).status).toBe(404);
    });

    it('keeps the slug out of the log', async () => {
        const roster = await createSharedRoster(client);

        await reportRoster(server.guest, roster);

        expect(server.logLines.join('')).not.toContain(roster.shareSlug);
    });
});

describe('stored reports', () => {
    const server = setUpTestServer();
    let client;
    let user;
    let roster;

    const readReports = async () => (await server.testDatabase.query('select * from roster_reports order by reason')).rows;

    beforeEach(async () => {
        ({client, user} = await server.signIn());
        roster = await createPublishedRoster(client);
    });

    it('hold nothing about a signed-in sender', async () => {
        const sender = await server.signIn();

        await reportRoster(sender.client, roster);

        expect(await readReports()).toEqual([
            {owner_id: user.id, roster_id: roster.id, reason: 'spam', report_count: 1, first_reported_at: server.clock.getCurrentTime()},
        ]);
    });

    it('count concurrent reports in one row for each reason', async () => {
        await Promise.all(['spam', 'offensive', 'spam', 'spam'].map((reason) => reportRoster(server.guest, roster, reason)));

        expect(await readReports()).toMatchObject([
            {reason: 'offensive', report_count: 1},
            {reason: 'spam', report_count: 3},
        ]);
    });

    it('keep the time of the first report', async () => {
        const expectedTime = server.clock.getCurrentTime();
        await reportRoster(server.guest, roster);
        server.clock.advanceTime(HOUR_MS);

        await reportRoster(server.guest, roster);

        expect(await readReports()).toMatchObject([{first_reported_at: expectedTime}]);
    });

    it.each([
        ['DELETE', () => client.delete(`/rosters/${roster.id}`).expect(200)],
        ['a synced deletion', () => editRoster(client, roster, null)],
    ])('of only the deleted roster are removed on %s', async (_description, deleteRoster) => {
        const otherRoster = await createSharedRoster(client);
        await reportRoster(server.guest, otherRoster);
        await reportRoster(server.guest, roster);

        await deleteRoster();

        expect(await readReports()).toMatchObject([{roster_id: otherRoster.id}]);
    });

    it('are removed with the account', async () => {
        await reportRoster(server.guest, roster);

        await client.delete('/account').expect(204);

        expect(await readReports()).toEqual([]);
    });
});

describe.each(STORAGE_KINDS)('an IP address at the report limit on %s', (storageKind) => {
    const LIMITED_ADDRESS = '192.0.2.1';
    const server = setUpTestServer({storageKind, config: {trustedProxyCount: 1}});

    async function reportNewRoster(ipAddress) {
        const {shareSlug} = await createSharedRoster((await server.signIn()).client);
        return sendReport(server, shareSlug).set('X-Forwarded-For', ipAddress);
    }

    beforeAll(async () => {
        for (let requestCount = 0; requestCount < REPORT_LIMIT_PER_IP_PER_HOUR; requestCount++) {
            await sendReport(server, '0000000000').set('X-Forwarded-For', LIMITED_ADDRESS).expect(404);
        }
    });

    it('is refused, with the time until it may retry', async () => {
        expect(await reportNewRoster(LIMITED_ADDRESS)).toMatchObject({
            status: 429,
            body: {error: {code: 'rate_limited', details: {retryAfterSeconds: expect.any(Number)}}},
        });
    });

    it('does not limit another address', async () => {
        expect((await reportNewRoster('192.0.2.2')).status).toBe(204);
    });
});

describe('the report limiter', () => {
    const server = setUpTestServer();

    it('stores a truncated hash in place of the IP address', async () => {
        await sendReport(server, '0000000000');

        expect((await server.testDatabase.query('select key from rate_limits')).rows).toEqual([{key: expect.stringMatching(/^report-ip-hour:[\da-f]{5}$/)}]);
    });
});
