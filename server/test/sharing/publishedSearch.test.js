import fastCheck from 'fast-check';
import {describe, expect, it} from 'vitest';
import {buildEdit} from '../support/recordBuilders.js';
import {createCustomCard, createPublishedRoster, listPublishedNames, sendMutation} from '../support/recordRequests.js';
import {STORAGE_KINDS, setUpTestServer} from '../support/testServer.js';

describe.each(STORAGE_KINDS)('published search on %s', (storageKind) => {
    const server = setUpTestServer({storageKind});

    async function countMatches(query, contentOverrides) {
        const {client} = await server.signIn();
        await createPublishedRoster(client, contentOverrides);
        return (await listPublishedNames(server.guest, query)).length;
    }

    it.each([
        ['l', {}],
        ['  NIGHT   lea ', {}],
        ['league storm', {}],
        ['sky', {affiliationId: 'skywatch'}],
        ['elan', {characterIds: ['elan']}],
        ['E\u0301LAN', {characterIds: ['elan']}],
        ['rook', {characterIds: ['rook']}],
        ['r.o.o.k.', {characterIds: ['rook']}],
        ["k'tharr", {characterIds: ['ktharr']}],
        ['walker', {characterIds: ['ash-walker']}],
        ['ashwalker', {characterIds: ['ash-walker']}],
        ['equipe', {name: 'L’Équipe'}],
        ['strasse soren', {name: 'Sørens Straße'}],
        ['(4-1)', {name: 'Regionals (4-1)'}],
        ['ОТРЯ', {name: 'Мой отряд'}],
        ['🎲', {name: 'Lucky🎲'}],
        ['🇫🇷', {name: 'Nationals 🇫🇷'}],
    ])('matches %j to %j', async (query, contentOverrides) => {
        expect(await countMatches(query, contentOverrides)).toBe(1);
    });

    it.each(['zzz', 'league elan', 'skywatch', '%', "') | !(", '\\', '\0'])('matches nothing to %j', async (query) => {
        expect(await countMatches(query, {})).toBe(0);
    });

    it('finds a roster by the current name of its custom card', async () => {
        const {client} = await server.signIn();
        const card = await createCustomCard(client);
        await createPublishedRoster(client, {customCardIds: [card.id]});

        await sendMutation(client, '/custom-cards', buildEdit(card, {name: 'Brass Hyena'}));

        expect(await listPublishedNames(server.guest, 'hyena')).toEqual(['League night']);
    });

    it('finds any roster by its exact name', async () => {
        const {client} = await server.signIn();
        const nameArbitrary = fastCheck.oneof(fastCheck.string(), fastCheck.string({unit: 'grapheme'})).map((text) => `Team ${text}`);

        const property = fastCheck.asyncProperty(nameArbitrary, async (name) => {
            await createPublishedRoster(client, {name});
            expect(await listPublishedNames(server.guest, name)).toContain(name);
        });

        await fastCheck.assert(property, {seed: 1, numRuns: 40});
    });
});

describe('published search in the database', () => {
    const server = setUpTestServer();

    it('finds a character by its new name after a catalog edit', async () => {
        await createPublishedRoster((await server.signIn()).client, {characterIds: ['rook']});

        await server.testDatabase.query("update characters set name = 'Castellan' where id = 'rook'");

        expect(await listPublishedNames(server.guest, 'castel')).toEqual(['League night']);
    });

    it('flags a roster that a catalog edit has invalidated', async () => {
        await createPublishedRoster((await server.signIn()).client, {characterIds: ['elan']});

        await server.testDatabase.query("delete from characters where id = 'elan'");

        expect((await server.guest.get('/rosters/public')).body.rosters).toMatchObject([{status: 'invalid', characters: [{name: 'Élan'}]}]);
    });
});
