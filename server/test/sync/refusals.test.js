import {randomUUID} from 'node:crypto';
import {beforeEach, describe, expect, it} from 'vitest';
import {MAX_ROSTER_COUNT} from '../../domain/limits.js';
import {MINUTE_MS} from '../support/fakes.js';
import {buildEdit, buildMutation, buildOwnedItemMutation, buildRosterContent} from '../support/recordBuilders.js';
import {createRoster, editRoster} from '../support/recordRequests.js';
import {setUpTestServer} from '../support/testServer.js';

const server = setUpTestServer();
let client;

beforeEach(async () => {
    ({client} = await server.signIn());
});

describe('invalid mutations', () => {
    it.each([
        ['a blank name', {name: '  '}, /name/],
        ['a name of 61 characters', {name: 'x'.repeat(61)}, /name.*60/],
        ['a NUL character', {name: 'League\0night'}, /name.*NUL/],
        ['an unpaired surrogate', {name: 'League \ud83c'}, /name.*surrogate/],
        ['a visibility', {visibility: 'public'}, /visibility/],
    ])('names the cause for content with %s', async (_description, overrides, expectedMessage) => {
        const response = await client.put('/rosters').send(buildMutation({content: buildRosterContent(overrides)}));

        expect(response).toMatchObject({status: 400, body: {error: {code: 'invalid_request', message: expect.stringMatching(expectedMessage)}}});
    });

    it.each([{mutationId: `urn:uuid:${randomUUID()}`}, {id: 'roster-1'}, {baseRevision: 1e30}, {updatedAt: 'yesterday'}])('refuses %j', async (overrides) => {
        expect((await client.put('/rosters').send(buildMutation(overrides))).status).toBe(400);
    });

    it('refuses an owned item whose id differs from its content', async () => {
        const response = await client.put('/owned').send(buildOwnedItemMutation({id: 'box:other'}));

        expect(response.body.error.message).toBe('id must be "box:box-hc-01", received "box:other"');
    });
});

describe('an account at the roster limit', () => {
    let roster;

    beforeEach(async () => {
        roster = await createRoster(client);
        await server.testDatabase.query(
            `insert into rosters (owner_id, id, revision, content_revision, content, created_at, updated_at, visibility)
             select owner_id, gen_random_uuid(), number, number, content, created_at, updated_at, visibility from rosters, generate_series(2, $1) number`,
            [MAX_ROSTER_COUNT],
        );
    });

    it('refuses a new roster and names the limit', async () => {
        const response = await client.put('/rosters').send(buildMutation()).expect(422);

        expect(response.body.error).toMatchObject({code: 'record_limit_reached', details: {limit: MAX_ROSTER_COUNT}});
    });

    it('accepts an edit', async () => {
        expect((await editRoster(client, roster, {name: 'Edited'})).record.content.name).toBe('Edited');
    });

    it('accepts a new roster after a deletion', async () => {
        await editRoster(client, roster, null);

        expect((await client.put('/rosters').send(buildMutation())).status).toBe(200);
    });

    it('keeps the stored edit when its conflict copy does not fit', async () => {
        server.clock.advanceTime(MINUTE_MS);

        await client
            .put('/rosters')
            .send(buildEdit(roster, {name: 'Incoming'}, {baseRevision: 0}))
            .expect(422);

        expect((await client.get('/rosters').query({since: roster.revision - 1})).body.records).toEqual([roster]);
    });
});
