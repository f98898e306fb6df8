import {inArray, sql} from 'drizzle-orm';
import chunk from 'lodash/chunk.js';
import {CONTENT_TABLES, getContentColumns, mapContentColumns, TABLE_NAMES} from './contentTables.js';

// A PostgreSQL statement takes at most 65,535 parameters.
const BATCH_SIZE = 1000;

/** Reads and writes the tables that editors write, inside one Drizzle `transaction`. */
export function createContentRepository(transaction) {
    return {
        /** Blocks other catalog writers, and postpones the check for unique export codes, until the transaction ends. */
        async beginWriting() {
            await transaction.execute(sql`SELECT lock_catalog()`);
            await transaction.execute(sql`SET CONSTRAINTS cards_export_code_is_unique DEFERRED`);
        },

        async readTables() {
            const tables = {};
            for (const tableName of TABLE_NAMES) {
                const table = CONTENT_TABLES[tableName];
                // The "C" collation gives the same order on every server, so that exports can be compared.
                tables[tableName] = await transaction
                    .select(getContentColumns(tableName))
                    .from(table)
                    .orderBy(sql`${table.id} COLLATE "C"`);
            }
            return tables;
        },

        async upsertRows(tableName, rows) {
            const table = CONTENT_TABLES[tableName];
            const set = mapContentColumns(tableName, (_field, column) => sql`excluded.${sql.identifier(column.name)}`);
            for (const batch of chunk(rows, BATCH_SIZE)) {
                await transaction.insert(table).values(batch).onConflictDoUpdate({target: table.id, set});
            }
        },

        async deleteRows(tableName, ids) {
            const table = CONTENT_TABLES[tableName];
            for (const batch of chunk(ids, BATCH_SIZE)) {
                await transaction.delete(table).where(inArray(table.id, batch));
            }
        },
    };
}
