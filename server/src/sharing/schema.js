import {sql} from 'drizzle-orm';
import {bigint, customType, foreignKey, index, integer, pgEnum, pgTable, primaryKey, text, unique, uuid} from 'drizzle-orm/pg-core';
import {REPORT_REASONS} from '../../domain/reportReasons.js';
import {createTimestampColumn} from '../db/columns.js';
import {rosters} from '../sync/schema.js';

const tsvector = customType({dataType: () => 'tsvector'});

export const BUCKET_SIZE = sql.raw(8192);

/** Consecutive listings share a bucket. It is an array because GIN cannot index an integer without an extension. */
export const LISTING_BUCKET = sql`(array[id / ${BUCKET_SIZE}])`;

function createRosterKeyColumns() {
    return {ownerId: uuid('owner_id').notNull(), rosterId: text('roster_id').notNull()};
}

function createRosterForeignKey(table) {
    return foreignKey({columns: [table.ownerId, table.rosterId], foreignColumns: [rosters.ownerId, rosters.id]}).onDelete('cascade');
}

/** One row for each roster in Published: a public roster that was valid at its owner's last write. `id` gives the listing order. */
export const rosterListings = pgTable(
    'roster_listings',
    {
        id: bigint('id', {mode: 'number'}).primaryKey().generatedAlwaysAsIdentity(),
        ...createRosterKeyColumns(),
        searchTerms: tsvector('search_terms').notNull(),
    },
    (table) => [
        unique().on(table.ownerId, table.rosterId),
        createRosterForeignKey(table),
        // With fastupdate, every search would scan the index's pending list.
        index('roster_listings_search_index').using('gin', table.searchTerms, LISTING_BUCKET).with({fastupdate: 'off'}),
    ],
);

export const reportReason = pgEnum('report_reason', REPORT_REASONS);

/** One counter for each roster and reason, so the number of reports does not affect the table's size. */
export const rosterReports = pgTable(
    'roster_reports',
    {
        ...createRosterKeyColumns(),
        reason: reportReason('reason').notNull(),
        reportCount: integer('report_count').notNull(),
        firstReportedAt: createTimestampColumn('first_reported_at').notNull(),
    },
    (table) => [primaryKey({columns: [table.ownerId, table.rosterId, table.reason]}), createRosterForeignKey(table)],
);

/** The rosters that cannot be shared again. The SQL function `take_down_roster` inserts the rows. */
export const rosterTakedowns = pgTable(
    'roster_takedowns',
    {
        ...createRosterKeyColumns(),
        revokedSlug: text('revoked_slug').notNull(),
        createdAt: createTimestampColumn('created_at').notNull().defaultNow(),
    },
    (table) => [primaryKey({columns: [table.ownerId, table.rosterId]}), createRosterForeignKey(table)],
);
