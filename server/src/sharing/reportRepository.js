import {eq, sql} from 'drizzle-orm';
import {runTransaction} from '../db/runTransaction.js';
import {rosters} from '../sync/schema.js';
import {rosterReports} from './schema.js';

export function createReportRepository(database) {
    return {
        /** Resolves with false if no roster has `slug`. */
        saveReport({slug, reason, reportedAt}) {
            return runTransaction(database, async (transaction) => {
                // The row lock orders the report with a concurrent deletion or takedown, which would otherwise miss it.
                const [rosterKey] = await transaction
                    .select({ownerId: rosters.ownerId, rosterId: rosters.id})
                    .from(rosters)
                    .where(eq(rosters.shareSlug, slug))
                    .for('share');
                if (!rosterKey) {
                    return false;
                }
                await transaction
                    .insert(rosterReports)
                    .values({...rosterKey, reason, reportCount: 1, firstReportedAt: reportedAt})
                    .onConflictDoUpdate({
                        target: [rosterReports.ownerId, rosterReports.rosterId, rosterReports.reason],
                        set: {reportCount: sql`${rosterReports.reportCount} + 1`},
                    });
                return true;
            });
        },
    };
}
