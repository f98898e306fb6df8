import chunk from 'lodash/chunk.js';
import {beforeEach, describe, expect, it} from 'vitest';
import {buildMutation, buildOwnedItemMutation, buildRosterContent} from '../support/recordBuilders.js';
import {createCustomCard, createRoster, editRoster, listRecords, sendMutation} from '../support/recordRequests.js';
import {STORAGE_KINDS, setUpTestServer} from '../support/testServer.js';

describe.each(STORAGE_KINDS)('mutations on %s', (storageKind) => {
    const server = setUpTestServer({storageKind});
    let client;

    beforeEach(async () => {
        ({client} = await server.signIn());
    });

    it('returns a roster unchanged even if the catalog lacks its cards', async () => {
        const content = buildRosterContent({name: ' Équipe 🎲 ', characterIds: ['not-released'], tacticCardIds: ['tactic-not-released']});

        await createRoster(client, content);

        expect(await listRecords(client, '/rosters')).toMatchObject([{content, visibility: 'private', shareSlug: null, deletedAt: null}]);
    });

    it('returns null and absent ability fields as they were sent', async () => {
        const abilities = [
            {name: 'Surge', type: 'active', text: '', cost: 'X'},
            {name: 'Plating', type: 'innate', text: '', cost: null, side: null, damageType: null, range: null, strength: null},
        ];

        expect((await createCustomCard(client, {abilities})).content.abilities).toEqual(abilities);
    });

    it('makes no conflict copy when two devices edit in turn', async () => {
        const roster = await createRoster(client);
        await editRoster(client, roster, {name: 'First device'});
        const [pulledRoster] = await listRecords(client, '/rosters');

        await editRoster(client, pulledRoster, {name: 'Second device'});

        expect(await listRecords(client, '/rosters')).toMatchObject([{content: {name: 'Second device'}}]);
    });

    it('keeps the revision when the content is identical', async () => {
        const roster = await createRoster(client);

        const result = await sendMutation(client, '/rosters', buildMutation({id: roster.id}));

        expect(result).toEqual({savedId: roster.id, savedRevision: roster.contentRevision, record: roster, conflictCopy: null});
    });

    it('answers a retry with its first result and the current record', async () => {
        const mutation = buildMutation();
        const firstResult = await sendMutation(client, '/rosters', mutation);
        const {record} = await editRoster(client, firstResult.record, {name: 'Edited since'});

        expect(await sendMutation(client, '/rosters', mutation)).toEqual({...firstResult, record});
    });

    it('refuses a mutationId that was used for another record', async () => {
        const mutation = buildMutation();
        await sendMutation(client, '/rosters', mutation);

        const response = await client.put('/rosters').send(buildMutation({mutationId: mutation.mutationId}));

        expect(response.body.error.code).toBe('mutation_id_reused');
    });

    it('leaves a tombstone for null content', async () => {
        const roster = await createRoster(client);

        await editRoster(client, roster, null);

        expect(await listRecords(client, '/rosters')).toMatchObject([{id: roster.id, content: null, deletedAt: expect.any(String)}]);
    });

    it('leaves a tombstone for DELETE /rosters/{id}', async () => {
        const roster = await createRoster(client);

        await client.delete(`/rosters/${roster.id}`).expect(200);

        expect(await listRecords(client, '/rosters')).toMatchObject([{id: roster.id, content: null, deletedAt: expect.any(String)}]);
    });

    it('lists only the changes after the cursor', async () => {
        await createRoster(client);
        const {cursor} = (await client.get('/rosters')).body;
        const newRoster = await createRoster(client);

        const {body} = await client.get('/rosters').query({since: cursor});

        expect(body).toEqual({records: [newRoster], cursor: newRoster.revision, hasMore: false});
    });

    it('keeps the cursor when nothing changed', async () => {
        expect((await client.get('/rosters').query({since: 42})).body).toEqual({records: [], cursor: 42, hasMore: false});
    });

    it('pages through records that were written in parallel', async () => {
        const mutations = Array.from({length: 210}, (_value, index) => buildOwnedItemMutation({itemId: `box-${index}`}));
        for (const batch of chunk(mutations, 15)) {
            await Promise.all(batch.map((mutation) => sendMutation(client, '/owned', mutation)));
        }

        const firstPage = (await client.get('/owned')).body;
        const secondPage = (await client.get('/owned').query({since: firstPage.cursor})).body;

        expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
        expect([...firstPage.records, ...secondPage.records].map(({id}) => id).sort()).toEqual(mutations.map(({id}) => id).sort());
    });
});
