import {and, eq} from 'drizzle-orm';
import {rosterReports, rosterTakedowns} from './schema.js';

/** Accesses the reports and takedowns of one user's rosters inside `transaction`, which holds that user's row lock. */
export function createModerationStore(transaction, ownerId) {
    const matchRoster = (table, rosterId) => and(eq(table.ownerId, ownerId), eq(table.rosterId, rosterId));

    return {
        async deleteReports(rosterId) {
            await transaction.delete(rosterReports).where(matchRoster(rosterReports, rosterId));
        },

        async isTakenDown(rosterId) {
            return (await transaction.$count(rosterTakedowns, matchRoster(rosterTakedowns, rosterId))) > 0;
        },
    };
}
