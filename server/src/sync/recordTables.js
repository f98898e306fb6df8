import {getTableColumns} from 'drizzle-orm';
import {CUSTOM_CARD, OWNED_ITEM, ROSTER} from './recordTypes.js';
import {customCards, ownedItems, rosters} from './schema.js';

function describeTable(table) {
    const {ownerId, ...recordColumns} = getTableColumns(table);
    return {table, recordColumns};
}

/** Each record type's table, and the columns that make up a record in the API. */
export const RECORD_TABLES = {
    [ROSTER]: describeTable(rosters),
    [CUSTOM_CARD]: describeTable(customCards),
    [OWNED_ITEM]: describeTable(ownedItems),
};
