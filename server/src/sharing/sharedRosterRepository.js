import {and, desc, eq, inArray, or, sql} from 'drizzle-orm';
import {users} from '../account/schema.js';
import {customCards, rosters} from '../sync/schema.js';
import {buildTsqueries} from './buildTsqueries.js';
import {NEWEST_IDS, NEWEST_MATCHING_IDS} from './listingSearch.js';
import {rosterListings} from './schema.js';

const SHARED_ROSTER_COLUMNS = {
    slug: rosters.shareSlug,
    ownerId: rosters.ownerId,
    ownerDisplayName: users.displayName,
    content: rosters.content,
    updatedAt: rosters.updatedAt,
};

function prepareListingQuery(database, name, listingIds) {
    return database
        .select({listingId: rosterListings.id, ...SHARED_ROSTER_COLUMNS})
        .from(rosterListings)
        .innerJoin(rosters, and(eq(rosters.ownerId, rosterListings.ownerId), eq(rosters.id, rosterListings.rosterId)))
        .innerJoin(users, eq(users.id, rosterListings.ownerId))
        .where(sql`${rosterListings.id} = any(${listingIds})`)
        .orderBy(desc(rosterListings.id))
        .prepare(name);
}

export function createSharedRosterRepository(database) {
    const newestListingsQuery = prepareListingQuery(database, 'list_listings', NEWEST_IDS);
    const matchingListingsQuery = prepareListingQuery(database, 'search_listings', NEWEST_MATCHING_IDS);
    const slugQuery = database
        .select(SHARED_ROSTER_COLUMNS)
        .from(rosters)
        .innerJoin(users, eq(users.id, rosters.ownerId))
        .where(eq(rosters.shareSlug, sql.placeholder('slug')))
        .prepare('find_roster_by_slug');

    return {
        async findRosterBySlug(slug) {
            const [roster] = await slugQuery.execute({slug});
            return roster;
        },

        /** Resolves with the newest PAGE_SIZE + 1 listings that have an id below `beforeId` and a term from each of `termGroups`. */
        searchListings({termGroups, beforeId}) {
            return termGroups.length === 0 ? newestListingsQuery.execute({beforeId}) : matchingListingsQuery.execute({beforeId, ...buildTsqueries(termGroups)});
        },

        /** `references` is `[{ownerId, ids}]`. */
        async findCustomCards(references) {
            const conditions = references
                .filter(({ids}) => ids.length > 0)
                .map(({ownerId, ids}) => and(eq(customCards.ownerId, ownerId), inArray(customCards.id, ids)));
            if (conditions.length === 0) {
                return [];
            }
            return database
                .select({ownerId: customCards.ownerId, id: customCards.id, content: customCards.content})
                .from(customCards)
                .where(or(...conditions));
        },
    };
}
