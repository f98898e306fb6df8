import {beforeEach, describe, expect, it} from 'vitest';
import {purgeExpiredRows} from '../../src/auth/purgeExpiredRows.js';
import {RETAINED_SUCCESSOR_COUNT} from '../../src/auth/sessionRepository.js';
import {RETAINED_MUTATION_RESULT_COUNT, RETAINED_TOMBSTONE_COUNT} from '../../src/sync/ownerStore.js';
import {DAY_MS, MINUTE_MS} from '../support/fakes.js';
import {createRoster, editRoster} from '../support/recordRequests.js';
import {setUpTestServer} from '../support/testServer.js';

const server = setUpTestServer();

async function countRows(table, condition = 'true', values = []) {
    return (await server.testDatabase.query(`select from ${table} where ${condition}`, values)).rowCount;
}

describe('purgeExpiredRows', () => {
    const TABLES = ['sign_in_codes', 'rate_limits', 'sessions', 'token_pairs', 'rosters'];

    it.each([
        [0, TABLES],
        [2, ['sessions', 'token_pairs', 'rosters']],
        [90, ['rosters']],
    ])('after %i days, keeps the rows of %j', async (dayCount, expectedTables) => {
        await createRoster((await server.signIn()).client);

        await purgeExpiredRows(server.testDatabase.database, new Date(server.clock.getCurrentTime().getTime() + dayCount * DAY_MS));

        const rowCounts = await Promise.all(TABLES.map((table) => countRows(table)));
        expect(TABLES.filter((_table, index) => rowCounts[index] > 0)).toEqual(expectedTables);
    });
});

describe('a deletion past the tombstone limit', () => {
    let userId;
    let otherUserId;

    /** The account has a live roster at revision 0, and a tombstone at each revision from 1 to the limit. */
    async function createFullAccount() {
        const {client, user} = await server.signIn();
        await server.testDatabase.query(
            `insert into rosters (owner_id, id, revision, content_revision, created_at, updated_at, deleted_at, visibility)
             select $1, gen_random_uuid(), revision, revision, now(), now(), case when revision > 0 then now() end, 'private' from generate_series(0, $2) revision`,
            [user.id, RETAINED_TOMBSTONE_COUNT],
        );
        return {client, user};
    }

    beforeEach(async () => {
        otherUserId = (await createFullAccount()).user.id;
        const {client, user} = await createFullAccount();
        userId = user.id;

        await editRoster(client, await createRoster(client), null);
    });

    it('removes only the oldest tombstone', async () => {
        const {rows} = await server.testDatabase.query('select revision from rosters where owner_id = $1 order by revision limit 2', [userId]);

        expect(rows).toEqual([{revision: '0'}, {revision: '2'}]);
    });

    it("keeps another user's tombstones", async () => {
        expect(await countRows('rosters', 'owner_id = $1 and deleted_at is not null', [otherUserId])).toBe(RETAINED_TOMBSTONE_COUNT);
    });
});

it('limits the mutation results of a user', async () => {
    const {client, user} = await server.signIn();
    await server.testDatabase.query(
        `insert into mutation_results (owner_id, mutation_id, saved_id, saved_revision, created_at)
         select $1, gen_random_uuid(), gen_random_uuid(), revision, to_timestamp(revision) from generate_series(1, $2) revision`,
        [user.id, RETAINED_MUTATION_RESULT_COUNT],
    );

    await createRoster(client);

    expect(await countRows('mutation_results')).toBe(RETAINED_MUTATION_RESULT_COUNT);
});

it('limits the successors of a repeated refresh token', async () => {
    const {refreshToken} = await server.signIn();

    for (let refreshCount = 0; refreshCount <= RETAINED_SUCCESSOR_COUNT; refreshCount++) {
        server.clock.advanceTime(MINUTE_MS);
        await server.guest.post('/auth/refresh').send({refreshToken}).expect(200);
    }

    expect(await countRows('token_pairs', 'generation > 0')).toBe(RETAINED_SUCCESSOR_COUNT);
});
