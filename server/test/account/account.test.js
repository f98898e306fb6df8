import {describe, expect, it} from 'vitest';
import {buildOwnedItemMutation} from '../support/recordBuilders.js';
import {createCustomCard, createPublishedRoster, createRoster, listRecords, sendMutation} from '../support/recordRequests.js';
import {STORAGE_KINDS, setUpTestServer} from '../support/testServer.js';

describe.each(STORAGE_KINDS)('the account on %s', (storageKind) => {
    const server = setUpTestServer({storageKind});

    it('saves a display name with its whitespace normalized', async () => {
        const {client} = await server.signIn();

        await client.patch('/account').send({displayName: '  Sky \n bound '}).expect(200);

        expect((await client.get('/account')).body.displayName).toBe('Sky bound');
    });

    it.each(['', '   ', 'x'.repeat(31)])('refuses the display name %j', async (displayName) => {
        const {client} = await server.signIn();

        expect((await client.patch('/account').send({displayName})).status).toBe(400);
    });

    it('signs every device out on deletion', async () => {
        const {client, user} = await server.signIn();
        const otherDevice = await server.signIn(user.email);

        await client.delete('/account').expect(204);

        expect((await otherDevice.client.get('/account')).status).toBe(401);
    });

    it("reports the deletion to each refresh of the account's devices", async () => {
        const {client, refreshToken} = await server.signIn();
        await client.delete('/account').expect(204);
        const getRefreshErrorCode = async () => (await server.guest.post('/auth/refresh').send({refreshToken}).expect(401)).body.error.code;

        expect([await getRefreshErrorCode(), await getRefreshErrorCode()]).toEqual(['account_deleted', 'account_deleted']);
    });

    it('does not report a deletion for an unknown refresh token', async () => {
        expect((await server.guest.post('/auth/refresh').send({refreshToken: 'unknown'})).body.error.code).toBe('unauthorized');
    });

    it('revokes share links on deletion', async () => {
        const {client} = await server.signIn();
        const {shareSlug} = await createPublishedRoster(client);

        await client.delete('/account').expect(204);

        expect((await server.guest.get(`/r/${shareSlug}`)).status).toBe(404);
    });

    it('starts empty when the address signs in after deletion', async () => {
        const {client, user} = await server.signIn();
        await createRoster(client);
        await client.delete('/account').expect(204);

        const newAccount = await server.signIn(user.email);

        expect(await listRecords(newAccount.client, '/rosters')).toEqual([]);
    });
});

describe('account deletion in the database', () => {
    const USER_TABLES = ['users', 'rosters', 'roster_listings', 'custom_cards', 'owned_items', 'mutation_results'];
    const server = setUpTestServer();

    async function createFullAccount() {
        const {client} = await server.signIn();
        await createPublishedRoster(client);
        await createCustomCard(client);
        await sendMutation(client, '/owned', buildOwnedItemMutation());
        return client;
    }

    function readUserTables() {
        return Promise.all(USER_TABLES.map(async (table) => (await server.testDatabase.query(`select * from ${table} order by 1, 2`)).rows));
    }

    it('removes all rows of the user and no others', async () => {
        await createFullAccount();
        const expectedRows = await readUserTables();
        const client = await createFullAccount();

        await client.delete('/account').expect(204);

        expect(await readUserTables()).toEqual(expectedRows);
    });

    it('leaves no session that refers to the user', async () => {
        const {client, user} = await server.signIn();

        await client.delete('/account').expect(204);

        expect((await server.testDatabase.query('select from sessions where user_id = $1', [user.id])).rowCount).toBe(0);
    });
});
