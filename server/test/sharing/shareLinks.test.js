import {beforeEach, describe, expect, it} from 'vitest';
import {createCustomCard, createPublishedRoster, createRoster, createSharedRoster, editRoster} from '../support/recordRequests.js';
import {STORAGE_KINDS, setUpTestServer} from '../support/testServer.js';

describe.each(STORAGE_KINDS)('share links on %s', (storageKind) => {
    const server = setUpTestServer({storageKind});
    let client;
    let user;

    beforeEach(async () => {
        ({client, user} = await server.signIn());
    });

    const openLink = ({shareSlug}) => server.guest.get(`/r/${shareSlug}`);

    it('gives a private roster a 10-character slug', async () => {
        expect(await createSharedRoster(client)).toMatchObject({visibility: 'link', shareSlug: expect.stringMatching(/^[A-Za-z0-9]{10}$/)});
    });

    it.each([
        ['shared', createSharedRoster],
        ['published', createPublishedRoster],
    ])('leaves a %s roster unchanged when it is shared again', async (_description, createVisibleRoster) => {
        const roster = await createVisibleRoster(client);

        expect((await client.post(`/rosters/${roster.id}/share`)).body).toEqual(roster);
    });

    it('syncs the link to other devices without changing the content revision', async () => {
        const roster = await createRoster(client);
        await client.post(`/rosters/${roster.id}/share`).expect(200);

        const {body} = await client.get('/rosters').query({since: roster.revision});

        expect(body.records).toMatchObject([{visibility: 'link', contentRevision: roster.contentRevision}]);
    });

    it('shows a guest the roster and only the display name of its owner', async () => {
        const roster = await createSharedRoster(client);

        const {body} = await openLink(roster);

        expect(body).toEqual({
            slug: roster.shareSlug,
            ownerDisplayName: user.displayName,
            content: roster.content,
            customCards: [],
            status: 'valid',
            updatedAt: roster.updatedAt,
        });
    });

    it('embeds only the referenced custom cards', async () => {
        const {id, content} = await createCustomCard(client);
        await createCustomCard(client, {name: 'Not referenced'});

        const {body} = await openLink(await createSharedRoster(client, {customCardIds: [id]}));

        expect(body.customCards).toEqual([{id, content}]);
    });

    it('shares an incomplete roster', async () => {
        expect((await openLink(await createSharedRoster(client, {crisisCardIds: []}))).body.status).toBe('incomplete');
    });

    it('answers a HEAD request', async () => {
        const {shareSlug} = await createSharedRoster(client);

        expect((await server.guest.head(`/r/${shareSlug}`)).status).toBe(200);
    });

    it('forbids caching', async () => {
        expect((await openLink(await createSharedRoster(client))).headers['cache-control']).toBe('no-store');
    });

    it.each(['?fbclid=abc', '/', '.', '),', '%20', '%E2%80%9D'])('opens a link with %s appended', async (suffix) => {
        const {shareSlug} = await createSharedRoster(client);

        expect((await openLink({shareSlug: shareSlug + suffix})).status).toBe(200);
    });

    it('answers 404 for a slug with a letter appended', async () => {
        const {shareSlug} = await createSharedRoster(client);

        expect((await openLink({shareSlug: `${shareSlug}x`})).status).toBe(404);
    });

    it.each([
        ['"Stop sharing"', (roster) => client.delete(`/rosters/${roster.id}/share`)],
        ['DELETE', (roster) => client.delete(`/rosters/${roster.id}`)],
        ['a synced deletion', (roster) => editRoster(client, roster, null)],
    ])('revokes the link on %s', async (_description, revokeLink) => {
        const roster = await createSharedRoster(client);

        await revokeLink(roster);

        expect((await openLink(roster).expect(404)).body.error.code).toBe('roster_not_found');
    });

    it('does not restore a revoked link when the roster is shared again', async () => {
        const roster = await createSharedRoster(client);
        await client.delete(`/rosters/${roster.id}/share`).expect(200);

        await client.post(`/rosters/${roster.id}/share`).expect(200);

        expect((await openLink(roster)).status).toBe(404);
    });

    it.each(['short', 'null', '%00'])('answers 404 for the slug %s', async (shareSlug) => {
        expect((await openLink({shareSlug})).status).toBe(404);
    });
});
