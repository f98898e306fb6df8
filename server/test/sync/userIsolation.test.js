import {randomUUID} from 'node:crypto';
import {beforeEach, describe, expect, it} from 'vitest';
import {buildCustomCardContent, buildMutation, buildOwnedItemMutation} from '../support/recordBuilders.js';
import {createCustomCard, createSharedRoster, listRecords, sendMutation} from '../support/recordRequests.js';
import {STORAGE_KINDS, setUpTestServer} from '../support/testServer.js';

const RECORD_ROUTES = [
    {path: '/rosters', mutation: buildMutation(), changes: {name: 'Changed'}},
    {path: '/custom-cards', mutation: buildMutation({content: buildCustomCardContent()}), changes: {name: 'Changed'}},
    {path: '/owned', mutation: buildOwnedItemMutation(), changes: {quantity: 9}},
];

const ROSTER_ACTIONS = [
    ['delete', ''],
    ['post', '/share'],
    ['delete', '/share'],
    ['post', '/publish'],
    ['post', '/unpublish'],
];

const AUTHENTICATED_REQUESTS = [
    ['get', '/account'],
    ['patch', '/account', {displayName: 'Skybound'}],
    ['delete', '/account'],
    ...RECORD_ROUTES.map(({path}) => ['get', path]),
    ...RECORD_ROUTES.map(({path, mutation}) => ['put', path, mutation]),
    ...ROSTER_ACTIONS.map(([method, suffix]) => [method, `/rosters/${randomUUID()}${suffix}`]),
];

describe.each(STORAGE_KINDS)('user isolation on %s', (storageKind) => {
    const server = setUpTestServer({storageKind});
    let ownerClient;
    let otherClient;

    beforeEach(async () => {
        ownerClient = (await server.signIn()).client;
        otherClient = (await server.signIn()).client;
    });

    it.each(AUTHENTICATED_REQUESTS)('refuses %s %s without a session', async (method, path, body) => {
        expect((await server.guest[method](path).send(body)).status).toBe(401);
    });

    it.each(RECORD_ROUTES)("lists none of another user's records on $path", async ({path, mutation}) => {
        await sendMutation(ownerClient, path, mutation);

        expect(await listRecords(otherClient, path)).toEqual([]);
    });

    it.each(RECORD_ROUTES)("keeps two users' records with the same id and mutationId apart on $path", async ({path, mutation, changes}) => {
        const {record} = await sendMutation(ownerClient, path, mutation);

        const result = await sendMutation(otherClient, path, {...mutation, baseRevision: record.contentRevision, content: {...mutation.content, ...changes}});

        expect(result).toMatchObject({record: {content: changes}, conflictCopy: null});
        expect(await listRecords(ownerClient, path)).toEqual([record]);
    });

    it.each(ROSTER_ACTIONS)("leaves another user's roster unchanged on %s /rosters/{id}%s", async (method, suffix) => {
        const roster = await createSharedRoster(ownerClient);

        await otherClient[method](`/rosters/${roster.id}${suffix}`).expect(404);

        expect(await listRecords(ownerClient, '/rosters')).toEqual([roster]);
    });

    it("does not embed another user's custom card in a shared roster", async () => {
        const card = await createCustomCard(ownerClient);
        const {shareSlug} = await createSharedRoster(otherClient, {customCardIds: [card.id]});

        expect((await server.guest.get(`/r/${shareSlug}`)).body.customCards).toEqual([]);
    });
});
