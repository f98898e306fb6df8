import {sql} from 'drizzle-orm';
import intersection from 'lodash/intersection.js';
import sortBy from 'lodash/sortBy.js';
import {rosterListings} from './schema.js';

const SAMPLE_LISTING_COUNT = sql.raw(1000);
const MIN_SAMPLE_MATCH_COUNT = sql.raw(3);
const RECENT_LISTING_COUNT = sql.raw(10000);
const MAX_INDEXED_GROUP_SIZE = 8;

export const BEFORE_ID = sql.placeholder('beforeId');
export const LIMIT = sql.placeholder('limit');

// The subqueries hide the terms' frequencies from the planner, so that it always uses the plan written here.
const MATCHES_INDEX_QUERY = sql`search_terms @@ (select ${sql.placeholder('indexQuery')}::tsquery)`;
// `is true` keeps this condition out of the index scan.
const MATCHES_FULL_QUERY = sql`(search_terms @@ (select ${sql.placeholder('fullQuery')}::tsquery)) is true`;

/**
 * The condition for the newest LIMIT matching listings. A query that is frequent in a sample of the newest listings fills the page by
 * scanning recent ones. Any other query has few matches, which the GIN index finds. The planner's own choice, for two frequent terms
 * that never occur together, is a full scan.
 */
export const IS_MATCHING_LISTING = sql`${rosterListings.id} = any(array(
    with recent_listings as not materialized (
        select id, search_terms from ${rosterListings} where id < ${BEFORE_ID} order by id desc limit ${RECENT_LISTING_COUNT}
    ), sample_listings as (
        select search_terms from recent_listings limit ${SAMPLE_LISTING_COUNT}
    ), sample_matches as (
        select from sample_listings where ${MATCHES_FULL_QUERY} limit ${MIN_SAMPLE_MATCH_COUNT}
    ), recent_matches as materialized (
        select id from recent_listings where (select count(*) from sample_matches) = ${MIN_SAMPLE_MATCH_COUNT} and ${MATCHES_FULL_QUERY}
        order by id desc limit ${LIMIT}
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

/**
 * Every term makes the index scan slower, so two kinds of group only filter its results, because they exclude few rows: a large one,
 * such as every character under "s", and one that overlaps a smaller one, as "captain" does in "captain zenith".
 */
function selectIndexedGroups(termGroups) {
    const [smallestGroup, ...otherGroups] = sortBy(termGroups, 'length');
    const indexedGroups = [smallestGroup];
    for (const terms of otherGroups) {
        if (terms.length <= MAX_INDEXED_GROUP_SIZE && intersection(terms, indexedGroups.flat()).length === 0) {
            indexedGroups.push(terms);
        }
    }
    return indexedGroups;
}

export function getSearchParameters(termGroups) {
    return {fullQuery: formatTsquery(termGroups), indexQuery: formatTsquery(selectIndexedGroups(termGroups))};
}
