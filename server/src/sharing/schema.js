import {sql} from 'drizzle-orm';
import {bigint, customType, foreignKey, index, pgTable, text, unique, uuid} from 'drizzle-orm/pg-core';
import {rosters} from '../sync/schema.js';

const tsvector = customType({dataType: () => 'tsvector'});

export const BUCKET_SIZE = sql.raw(8192);

/** Consecutive listings share a bucket. It is an array because GIN cannot index an integer without an extension. */
export const LISTING_BUCKET = sql`(array[id / ${BUCKET_SIZE}])`;

/** One row for each roster in Published: a public roster that was valid at its owner's last write. `id` gives the listing order. */
export const rosterListings = pgTable(
    'roster_listings',
    {
        id: bigint('id', {mode: 'number'}).primaryKey().generatedAlwaysAsIdentity(),
        ownerId: uuid('owner_id').notNull(),
        rosterId: text('roster_id').notNull(),
        searchTerms: tsvector('search_terms').notNull(),
    },
    (table) => [
        unique().on(table.ownerId, table.rosterId),
        foreignKey({columns: [table.ownerId, table.rosterId], foreignColumns: [rosters.ownerId, rosters.id]}).onDelete('cascade'),
        // With fastupdate, every search would scan the index's pending list.
        index('roster_listings_search_index').using('gin', table.searchTerms, LISTING_BUCKET).with({fastupdate: 'off'}),
    ],
);
