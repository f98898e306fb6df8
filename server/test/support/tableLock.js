import {vi} from 'vitest';

const BLOCKED_QUERY_TIMEOUT_MS = 20_000;

/** Blocks every query on `tableName` until `releaseLock`, which keeps a request in progress for as long as a test needs. */
export async function lockTable(testDatabase, tableName) {
    const client = await testDatabase.database.$client.connect();
    await client.query(`begin; lock table ${tableName}`);

    async function hasBlockedQuery() {
        const {rowCount} = await testDatabase.query("select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'");
        return rowCount > 0;
    }

    return {
        waitForBlockedQuery: () => vi.waitUntil(hasBlockedQuery, BLOCKED_QUERY_TIMEOUT_MS),
        async releaseLock() {
            await client.query('commit');
            client.release();
        },
    };
}
