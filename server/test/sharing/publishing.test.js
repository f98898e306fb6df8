import {beforeEach, describe, expect, it} from 'vitest';
import {buildEdit} from '../support/recordBuilders.js';
import {
    createCustomCard,
    createPublishedRoster,
    createRoster,
    createSharedRoster,
    editRoster,
    listPublishedNames,
    sendMutation,
} from '../support/recordRequests.js';
import {STORAGE_KINDS, setUpTestServer} from '../support/testServer.js';

describe.each(STORAGE_KINDS)('publishing on %s', (storageKind) => {
    const server = setUpTestServer({storageKind});
    let client;
    let user;

    beforeEach(async () => {
        ({client, user} = await server.signIn());
    });

    it('shows a guest a summary with only the display name of the owner', async () => {
        const card = await createCustomCard(client);
        const roster = await createPublishedRoster(client, {customCardIds: [card.id]});

        const {body} = await server.guest.get('/rosters/public');

        expect(body.rosters).toEqual([
            {
                slug: roster.shareSlug,
                ownerDisplayName: user.displayName,
                name: 'League night',
                affiliationId: null,
                formatId: null,
                characters: [
                    {id: 'stormcaller', custom: false, name: 'Stormcaller'},
                    {id: card.id, custom: true, name: 'Tin Jackal'},
                ],
                status: 'valid',
                updatedAt: roster.updatedAt,
            },
        ]);
    });

    it('does not list a roster that is only shared by link', async () => {
        await createSharedRoster(client);

        expect(await listPublishedNames(server.guest)).toEqual([]);
    });

    it('refuses an invalid roster with its problems', async () => {
        const roster = await createRoster(client, {characterIds: []});

        const response = await client.post(`/rosters/${roster.id}/publish`).expect(422);

        expect(response.body.error).toMatchObject({code: 'roster_invalid', details: {problems: [{code: 'no_characters'}]}});
    });

    it('keeps the link through publishing and unpublishing', async () => {
        const {id, shareSlug} = await createSharedRoster(client);
        await client.post(`/rosters/${id}/publish`).expect(200);

        expect((await client.post(`/rosters/${id}/unpublish`)).body).toMatchObject({visibility: 'link', shareSlug});
    });

    it('leaves a private roster private on unpublish', async () => {
        const roster = await createRoster(client);

        expect((await client.post(`/rosters/${roster.id}/unpublish`)).body).toEqual(roster);
    });

    it.each([
        ['Unpublish', (roster) => client.post(`/rosters/${roster.id}/unpublish`)],
        ['"Stop sharing"', (roster) => client.delete(`/rosters/${roster.id}/share`)],
        ['DELETE', (roster) => client.delete(`/rosters/${roster.id}`)],
        ['a synced deletion', (roster) => editRoster(client, roster, null)],
        ['an edit that invalidates it', (roster) => editRoster(client, roster, {crisisCardIds: []})],
    ])('removes a roster from the list after %s', async (_description, changeRoster) => {
        await changeRoster(await createPublishedRoster(client));

        expect(await listPublishedNames(server.guest)).toEqual([]);
    });

    it('lists a hidden roster again once its owner fixes it', async () => {
        const roster = await createPublishedRoster(client);
        const {record} = await editRoster(client, roster, {crisisCardIds: []});

        await editRoster(client, record, roster.content);

        expect(await listPublishedNames(server.guest)).toEqual(['League night']);
    });

    it('hides a roster whose custom card is deleted', async () => {
        const card = await createCustomCard(client);
        await createPublishedRoster(client, {customCardIds: [card.id]});

        await sendMutation(client, '/custom-cards', buildEdit(card, null));

        expect(await listPublishedNames(server.guest)).toEqual([]);
    });

    it('does not move an edited roster to the top', async () => {
        const olderRoster = await createPublishedRoster(client, {name: 'Older'});
        await createPublishedRoster(client, {name: 'Newer'});

        await editRoster(client, olderRoster, {name: 'Older, edited'});

        expect(await listPublishedNames(server.guest)).toEqual(['Newer', 'Older, edited']);
    });

    it.each(['', 'roster'])('pages the query %j without repeats while rosters are added', async (query) => {
        for (let number = 1; number <= 22; number++) {
            await createPublishedRoster(client, {name: `Roster ${number}`});
        }
        const firstPage = (await server.guest.get('/rosters/public').query({q: query})).body;
        await createPublishedRoster(client, {name: 'Roster 23'});

        const secondPage = (await server.guest.get('/rosters/public').query({q: query, cursor: firstPage.nextCursor})).body;

        expect(secondPage).toMatchObject({rosters: [{name: 'Roster 2'}, {name: 'Roster 1'}], nextCursor: null});
    });
});
