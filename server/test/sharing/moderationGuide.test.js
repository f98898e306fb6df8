import {beforeEach, describe, expect, it} from 'vitest';
import {readGuideSql} from '../support/readGuideSql.js';
import {createCustomCard, createPublishedRoster, createRoster, editRoster, listPublishedNames, reportRoster} from '../support/recordRequests.js';
import {setUpTestServer} from '../support/testServer.js';

const sqlByHeading = await readGuideSql('moderation.md');
const server = setUpTestServer();

let client;
let user;
let roster;
let otherAuthorRoster;

async function runGuideSql(heading, slug = roster.shareSlug) {
    return (await server.testDatabase.query(sqlByHeading.get(heading).replace('SLUG', slug))).rows;
}

const listReportedSlugs = async () => (await runGuideSql('List open reports')).map(({slug}) => slug);

beforeEach(async () => {
    otherAuthorRoster = await createPublishedRoster((await server.signIn()).client, {name: 'Slow burn'});
    ({client, user} = await server.signIn());
    roster = await createPublishedRoster(client, {customCardIds: [(await createCustomCard(client)).id]});
    await reportRoster(server.guest, roster);
});

describe('"List open reports"', () => {
    it("shows the counts and the author's public text", async () => {
        await createCustomCard(client, {name: 'Not referenced'});
        await reportRoster(server.guest, roster, 'offensive');

        expect(await runGuideSql('List open reports')).toEqual([
            {
                slug: roster.shareSlug,
                visibility: 'public',
                first_reported_at: server.clock.getCurrentTime(),
                counts_by_reason: {offensive: 1, spam: 1},
                display_name: user.displayName,
                roster_name: 'League night',
                custom_card_text: 'Tin Jackal\nScrap Bite | The target gains Bleed.',
            },
        ]);
    });

    it('leaves out a roster that is private again', async () => {
        await client.delete(`/rosters/${roster.id}/share`).expect(200);

        expect(await listReportedSlugs()).toEqual([]);
    });

    it('lists a roster that is shared anew under its new slug', async () => {
        await client.delete(`/rosters/${roster.id}/share`).expect(200);

        const {body} = await client.post(`/rosters/${roster.id}/share`).expect(200);

        expect(await listReportedSlugs()).toEqual([body.shareSlug]);
    });
});

describe('"Take a roster down"', () => {
    it('fails for an unknown slug', async () => {
        await expect(runGuideSql('Take a roster down', '0000000000')).rejects.toThrow("slug '0000000000' is unknown or revoked");
    });

    describe('for a published roster', () => {
        let cursor;

        beforeEach(async () => {
            ({revision: cursor} = await createRoster(client));
            await runGuideSql('Take a roster down');
        });

        it('removes it from Published', async () => {
            expect(await listPublishedNames(server.guest)).toEqual(['Slow burn']);
        });

        it('revokes its link', async () => {
            expect((await server.guest.get(`/r/${roster.shareSlug}`)).status).toBe(404);
        });

        it('deletes its reports', async () => {
            expect((await server.testDatabase.query('select from roster_reports')).rowCount).toBe(0);
        });

        it("reaches the owner's next sync", async () => {
            const {body} = await client.get('/rosters').query({since: cursor});

            expect(body.records).toMatchObject([{id: roster.id, visibility: 'private', shareSlug: null, content: roster.content}]);
        });

        it("accepts the owner's pending edit without a conflict, and keeps the roster private", async () => {
            expect(await editRoster(client, roster, {name: 'Renamed'})).toMatchObject({conflictCopy: null, record: {visibility: 'private'}});
        });

        it.each(['share', 'publish'])('refuses to %s it again', async (action) => {
            const {body} = await client.post(`/rosters/${roster.id}/${action}`).expect(403);

            expect(body.error.code).toBe('roster_taken_down');
            expect(await listPublishedNames(server.guest)).toEqual(['Slow burn']);
        });

        it('is reversed by "Undo a takedown"', async () => {
            await runGuideSql('Undo a takedown');

            expect((await client.post(`/rosters/${roster.id}/publish`)).status).toBe(200);
        });
    });
});

it(`"Dismiss a roster's reports" keeps those of other rosters`, async () => {
    await reportRoster(server.guest, otherAuthorRoster);

    await runGuideSql("Dismiss a roster's reports");

    expect(await listReportedSlugs()).toEqual([otherAuthorRoster.shareSlug]);
});

it('"Reset a display name" changes the name on the shared roster', async () => {
    await runGuideSql('Reset a display name');

    expect((await server.guest.get(`/r/${roster.shareSlug}`)).body.ownerDisplayName).toBe('Player');
});

it.each(["Take down all of an author's rosters", "Delete an author's account"])('"%s" leaves only other authors in Published', async (heading) => {
    await createPublishedRoster(client);
    await createRoster(client);

    await runGuideSql(heading);

    expect(await listPublishedNames(server.guest)).toEqual(['Slow burn']);
});
