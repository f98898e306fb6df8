import {sql} from 'drizzle-orm';
import {BUCKET_SIZE, LISTING_BUCKET, rosterListings} from './schema.js';

export const PAGE_SIZE = 20;

/** The extra row tells whether another page follows. As a parameter, the limit would make PostgreSQL plan every call anew. */
const LIMIT = sql.raw(PAGE_SIZE + 1);
const SAMPLE_LISTING_COUNT = sql.raw(300);
const MIN_SAMPLE_MATCH_COUNT = sql.raw(3);
const MAX_SCANNED_LISTING_COUNT = sql.raw(3000);
const RECENT_BUCKET_COUNT = sql.raw(3);

const IS_BEFORE_CURSOR = sql`id < ${sql.placeholder('beforeId')}`;
// The subqueries hide the terms' frequencies from the planner, which would scan the whole table for frequent terms that never occur together.
const MATCHES_INDEX_QUERY = sql`search_terms @@ (select ${sql.placeholder('indexQuery')}::tsquery)`;
// `is true` keeps this condition out of the index scan.
const MATCHES_FULL_QUERY = sql`(search_terms @@ (select ${sql.placeholder('fullQuery')}::tsquery)) is true`;

function selectNewest(source, limit) {
    return sql`(select * from ${source} where ${IS_BEFORE_CURSOR} order by id desc limit ${limit}) as newest`;
}

function scanListings(listingCount, matchCount) {
    return sql`(select id from ${selectNewest(rosterListings, listingCount)} where ${MATCHES_FULL_QUERY} order by id desc limit ${matchCount}) as scanned`;
}

/** Selects the newest LIMIT ids of `matches` as an array, or null if they are fewer than `minCount`. */
function selectPage(matches, minCount) {
    return sql`(with matches as materialized (${matches}) select array_agg(id) from ${selectNewest(sql`matches`, LIMIT)} having count(*) >= ${minCount})`;
}

const IS_FREQUENT = sql`(select count(*) from ${scanListings(SAMPLE_LISTING_COUNT, MIN_SAMPLE_MATCH_COUNT)}) = ${MIN_SAMPLE_MATCH_COUNT}`;
const RECENT_BUCKETS = sql`array(select id / ${BUCKET_SIZE} - generate_series(0, ${RECENT_BUCKET_COUNT} - 1) from ${selectNewest(rosterListings, sql`1`)})`;

const SCANNED_MATCHES = sql`select id from ${scanListings(MAX_SCANNED_LISTING_COUNT, LIMIT)} where ${IS_FREQUENT}`;
const ALL_MATCHES = sql`select id from ${rosterListings} where ${MATCHES_INDEX_QUERY} and ${MATCHES_FULL_QUERY}`;
const RECENT_MATCHES = sql`${ALL_MATCHES} and ${LISTING_BUCKET} && ${RECENT_BUCKETS}`;

/** An array of the newest LIMIT listing ids below `beforeId`. */
export const NEWEST_IDS = sql`array(select id from ${selectNewest(rosterListings, LIMIT)})`;

/**
 * The same for the listings that match. A GIN index returns every match in no order, so the first of three steps that fills the page is
 * used: a scan of the newest listings for a frequent query, the index within the recent buckets, and the whole index for a rare query.
 */
export const NEWEST_MATCHING_IDS = sql`coalesce(${selectPage(SCANNED_MATCHES, LIMIT)}, ${selectPage(RECENT_MATCHES, LIMIT)}, ${selectPage(ALL_MATCHES, sql`1`)})`;
