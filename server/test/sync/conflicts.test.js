import {beforeEach, describe, expect, it} from 'vitest';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../support/fakes.js';
import {buildEdit, buildOwnedItemMutation} from '../support/recordBuilders.js';
import {createCustomCard, createSharedRoster, editRoster, listRecords, sendMutation} from '../support/recordRequests.js';
import {STORAGE_KINDS, setUpTestServer} from '../support/testServer.js';

describe.each(STORAGE_KINDS)('conflicts on %s', (storageKind) => {
    const server = setUpTestServer({storageKind});
    let client;

    beforeEach(async () => {
        ({client} = await server.signIn());
    });

    /** Resolves with a shared roster as it was before another device applied `changes` a minute ago. */
    async function createOutdatedRoster(changes = {name: 'Stored'}) {
        const roster = await createSharedRoster(client);
        await editRoster(client, roster, changes);
        server.clock.advanceTime(MINUTE_MS);
        return roster;
    }

    it('applies a later edit and copies the stored one', async () => {
        const roster = await createOutdatedRoster();

        const result = await editRoster(client, roster, {name: 'Incoming'});

        expect(result).toMatchObject({savedId: roster.id, record: {content: {name: 'Incoming'}}, conflictCopy: {content: {name: 'Stored (conflict copy)'}}});
    });

    it('saves an earlier edit as the copy', async () => {
        const result = await editRoster(client, await createOutdatedRoster(), {name: 'Incoming'}, {ageMs: HOUR_MS});

        expect(result).toMatchObject({record: {content: {name: 'Stored'}}, conflictCopy: {id: result.savedId, content: {name: 'Incoming (conflict copy)'}}});
    });

    it('keeps the stored edit on a tie', async () => {
        const {record} = await editRoster(client, await createOutdatedRoster(), {name: 'Incoming'}, {ageMs: MINUTE_MS});

        expect(record.content.name).toBe('Stored');
    });

    it.each([
        {clockSkewMs: DAY_MS, ageMs: HOUR_MS, expectedName: 'Stored'},
        {clockSkewMs: -DAY_MS, ageMs: 0, expectedName: 'Incoming'},
    ])('ignores a clock skew of $clockSkewMs ms', async ({expectedName, ...timing}) => {
        const {record} = await editRoster(client, await createOutdatedRoster(), {name: 'Incoming'}, timing);

        expect(record.content.name).toBe(expectedName);
    });

    it('never dates an edit in the future', async () => {
        const {record} = await editRoster(client, await createOutdatedRoster(), {name: 'Incoming'}, {ageMs: -DAY_MS});

        expect(record.updatedAt).toBe(server.clock.getCurrentTime().toISOString());
    });

    it('keeps the link on the original and makes the copy private', async () => {
        const roster = await createOutdatedRoster();

        const result = await editRoster(client, roster, {name: 'Incoming'});

        expect(result).toMatchObject({record: {shareSlug: roster.shareSlug}, conflictCopy: {visibility: 'private', shareSlug: null}});
    });

    it('keeps a deleted roster deleted and copies a later edit', async () => {
        const result = await editRoster(client, await createOutdatedRoster(null), {name: 'Incoming'});

        expect(result).toMatchObject({record: {content: null}, conflictCopy: {id: result.savedId, content: {name: 'Incoming (conflict copy)'}}});
    });

    it('applies an outdated deletion and copies the stored edit', async () => {
        const result = await editRoster(client, await createOutdatedRoster(), null, {ageMs: HOUR_MS});

        expect(result).toMatchObject({record: {content: null, shareSlug: null}, conflictCopy: {content: {name: 'Stored (conflict copy)'}}});
    });

    it('makes no copy when both devices delete', async () => {
        expect((await editRoster(client, await createOutdatedRoster(null), null)).conflictCopy).toBeNull();
    });

    it('makes one copy for parallel retries of a mutation', async () => {
        const mutation = buildEdit(await createOutdatedRoster(), {name: 'Incoming'}, {ageMs: HOUR_MS});

        await Promise.all([1, 2, 3].map(() => sendMutation(client, '/rosters', mutation)));

        expect(await listRecords(client, '/rosters')).toHaveLength(2);
    });

    it('shortens the name of a roster copy by code points', async () => {
        const {conflictCopy} = await editRoster(client, await createOutdatedRoster({name: '🎲'.repeat(60)}), {name: 'Incoming'});

        expect(conflictCopy.content.name).toBe(`${'🎲'.repeat(44)} (conflict copy)`);
    });

    it('fits the name of a custom card copy into 40 characters', async () => {
        const card = await createCustomCard(client);

        const {conflictCopy} = await sendMutation(client, '/custom-cards', buildEdit(card, {name: 'x'.repeat(40)}, {baseRevision: 0}));

        expect(conflictCopy.content.name).toBe(`${'x'.repeat(24)} (conflict copy)`);
    });

    it('applies the later quantity of an owned item without a copy', async () => {
        await sendMutation(client, '/owned', buildOwnedItemMutation({quantity: 1, ageMs: HOUR_MS}));

        const result = await sendMutation(client, '/owned', buildOwnedItemMutation({quantity: 2}));

        expect(result).toMatchObject({record: {content: {quantity: 2}}, conflictCopy: null});
    });

    it('returns its own base revision to a losing quantity', async () => {
        await sendMutation(client, '/owned', buildOwnedItemMutation({quantity: 1}));

        const result = await sendMutation(client, '/owned', buildOwnedItemMutation({quantity: 2, ageMs: HOUR_MS}));

        expect(result).toMatchObject({savedRevision: 0, record: {content: {quantity: 1}}, conflictCopy: null});
    });
});
