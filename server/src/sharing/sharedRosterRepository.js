import {and, desc, eq, inArray, lt, or, sql} from 'drizzle-orm';
import {users} from '../account/schema.js';
import {customCards, rosters} from '../sync/schema.js';
import {rosterListings} from './schema.js';

const RECENT_LISTING_COUNT = 1000;

const SHARED_ROSTER_COLUMNS = {
    slug: rosters.shareSlug,
    ownerId: rosters.ownerId,
    ownerDisplayName: users.displayName,
    content: rosters.content,
    updatedAt: rosters.updatedAt,
};

const BEFORE_ID = sql.placeholder('beforeId');
const LIMIT = sql.placeholder('limit');
const TSQUERY = sql`(select ${sql.placeholder('tsquery')}::tsquery)`;

/**
 * The ids of the newest matching listings. A frequent term fills the page from the most recent listings; any other query has few
 * matches, which the GIN index finds. The planner cannot make this choice: for two frequent terms that never occur together,
 * it scans the whole table in id order. The subquery in TSQUERY hides the terms' frequencies from it.
 */
const MATCHING_LISTING_IDS = sql`array(
    with recent_matches as materialized (
        select id from (select id, search_terms from ${rosterListings} where id < ${BEFORE_ID} order by id desc limit ${sql.raw(RECENT_LISTING_COUNT)}) recent
        where search_terms @@ ${TSQUERY} order by id desc limit ${LIMIT}
    ), all_matches as materialized (
        select id from ${rosterListings} where search_terms @@ ${TSQUERY} and (select count(*) from recent_matches) < ${LIMIT}
    )
    select id from recent_matches
    union all
    (select id from all_matches where id < ${BEFORE_ID} order by id desc limit ${LIMIT})
)`;

function formatTsquery(termGroups) {
    const quoteTerm = (term) => `'${term.replace(/['\\]/g, '$&$&')}'`;
    return termGroups.map((terms) => `(${terms.map(quoteTerm).join('|')})`).join('&');
}

function prepareListingQuery(database, name, condition) {
    return database
        .select({listingId: rosterListings.id, ...SHARED_ROSTER_COLUMNS})
        .from(rosterListings)
        .innerJoin(rosters, and(eq(rosters.ownerId, rosterListings.ownerId), eq(rosters.id, rosterListings.rosterId)))
        .innerJoin(users, eq(users.id, rosterListings.ownerId))
        .where(condition)
        .orderBy(desc(rosterListings.id))
        .limit(LIMIT)
        .prepare(name);
}

export function createSharedRosterRepository(database) {
    const newestListingsQuery = prepareListingQuery(database, 'list_listings', lt(rosterListings.id, BEFORE_ID));
    const matchingListingsQuery = prepareListingQuery(database, 'search_listings', sql`${rosterListings.id} = any(${MATCHING_LISTING_IDS})`);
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

        /** Resolves with the newest listings that have an id below `beforeId` and a term from each of `termGroups`. */
        searchListings({termGroups, beforeId, limit}) {
            return termGroups.length === 0
                ? newestListingsQuery.execute({beforeId, limit})
                : matchingListingsQuery.execute({beforeId, limit, tsquery: formatTsquery(termGroups)});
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
