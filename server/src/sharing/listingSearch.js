import {sql} from 'drizzle-orm';
import {rosterListings} from './schema.js';

const RECENT_LISTING_COUNT = 1000;
const MAX_INDEXED_GROUP_SIZE = 8;

export const BEFORE_ID = sql.placeholder('beforeId');
export const LIMIT = sql.placeholder('limit');

// The subqueries hide the terms' frequencies from the planner, so that it always uses the plan written here.
const MATCHES_INDEX_QUERY = sql`search_terms @@ (select ${sql.placeholder('indexQuery')}::tsquery)`;
// `is true` keeps this condition out of the index scan.
const MATCHES_FULL_QUERY = sql`(search_terms @@ (select ${sql.placeholder('fullQuery')}::tsquery)) is true`;

/**
 * The condition for the newest LIMIT matching listings. A frequent term fills the page from the most recent listings. Any other query
 * has few matches, which the GIN index finds. The planner's own choice, for two frequent terms that never occur together, is a full scan.
 */
export const IS_MATCHING_LISTING = sql`${rosterListings.id} = any(array(
    with recent_listings as (
        select id, search_terms from ${rosterListings} where id < ${BEFORE_ID} order by id desc limit ${sql.raw(RECENT_LISTING_COUNT)}
    ), recent_matches as materialized (
        select id from recent_listings where ${MATCHES_FULL_QUERY} order by id desc limit ${LIMIT}
    ), all_matches as materialized (
        select id from ${rosterListings} where (select count(*) from recent_matches) < ${LIMIT} and ${MATCHES_INDEX_QUERY} and ${MATCHES_FULL_QUERY}
    )
    select id from recent_matches
    union all
    (select id from all_matches where id < ${BEFORE_ID} order by id desc limit ${LIMIT})
))`;

function formatTsquery(termGroups) {
    const quoteTerm = (term) => `'${term.replace(/['\\]/g, '$&$&')}'`;
    return termGroups.map((terms) => `(${terms.map(quoteTerm).join('|')})`).join('&');
}

/** A large group, such as every character under "s", is slow in the index and excludes few rows, so it only filters the index's results. */
export function getSearchParameters(termGroups) {
    const maxGroupSize = Math.max(MAX_INDEXED_GROUP_SIZE, Math.min(...termGroups.map((terms) => terms.length)));
    return {fullQuery: formatTsquery(termGroups), indexQuery: formatTsquery(termGroups.filter((terms) => terms.length <= maxGroupSize))};
}
