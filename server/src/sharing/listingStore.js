import {and, eq, sql} from 'drizzle-orm';
import {rosters} from '../sync/schema.js';
import {rosterListings} from './schema.js';

/** Maintains one user's listings inside `transaction`, which holds that user's row lock. */
export function createListingStore(transaction, ownerId) {
    return {
        findPublicRostersWithCustomCard(customCardId) {
            const pattern = JSON.stringify({characterRefs: [{id: customCardId, custom: true}]});
            return transaction
                .select()
                .from(rosters)
                .where(and(eq(rosters.ownerId, ownerId), eq(rosters.visibility, 'public'), sql`${rosters.content} @> ${pattern}`));
        },

        /** An existing listing keeps its id, so that editing a roster does not move it to the top. */
        async saveListing(rosterId, terms) {
            const searchTerms = sql`array_to_tsvector(${sql.param(terms)})`;
            await transaction
                .insert(rosterListings)
                .values({ownerId, rosterId, searchTerms})
                .onConflictDoUpdate({target: [rosterListings.ownerId, rosterListings.rosterId], set: {searchTerms}});
        },

        async deleteListing(rosterId) {
            await transaction.delete(rosterListings).where(and(eq(rosterListings.ownerId, ownerId), eq(rosterListings.rosterId, rosterId)));
        },
    };
}
