import {expect, it} from 'vitest';
import {purgeExpiredRows} from '../../src/maintenance/purgeExpiredRows.js';
import {DAY_MS} from '../support/fakes.js';
import {createRoster} from '../support/recordRequests.js';
import {setUpTestServer} from '../support/testServer.js';

const TABLES = ['sign_in_codes', 'rate_limits', 'sessions', 'token_pairs', 'mutation_results', 'rosters'];

const server = setUpTestServer();

async function listNonEmptyTables() {
    const results = await Promise.all(TABLES.map((table) => server.testDatabase.query(`select from ${table}`)));
    return TABLES.filter((_table, index) => results[index].rowCount > 0);
}

it.each([
    [0, TABLES],
    [2, ['sessions', 'token_pairs', 'mutation_results', 'rosters']],
    [90, ['mutation_results', 'rosters']],
    [180, ['rosters']],
])('after %i days, keeps the rows of %j', async (dayCount, expectedTables) => {
    await createRoster((await server.signIn()).client);

    await purgeExpiredRows(server.testDatabase.database, new Date(server.clock.getCurrentTime().getTime() + dayCount * DAY_MS));

    expect(await listNonEmptyTables()).toEqual(expectedTables);
});
