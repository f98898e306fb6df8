import {and, desc, lt} from 'drizzle-orm';

/** Of the rows that match `condition`, keeps the `retainedCount` with the highest `orderColumn`, and any that tie with them. */
export async function deleteOldestRows(database, table, {condition, orderColumn, retainedCount}) {
    const oldestRetainedValue = database
        .select({value: orderColumn})
        .from(table)
        .where(condition)
        .orderBy(desc(orderColumn))
        .offset(retainedCount - 1)
        .limit(1);
    await database.delete(table).where(and(condition, lt(orderColumn, oldestRetainedValue)));
}
