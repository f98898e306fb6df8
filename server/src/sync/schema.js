import {bigint, index, jsonb, pgEnum, pgTable, primaryKey, text, uuid} from 'drizzle-orm/pg-core';
import {users} from '../account/schema.js';
import {createTimestampColumn} from '../db/columns.js';

/** Every table that holds a user's data has this foreign key, so deleting the user deletes all of it in one statement. */
function createOwnerIdColumn() {
    return uuid('owner_id')
        .notNull()
        .references(() => users.id, {onDelete: 'cascade'});
}

/** A deleted record stays as a tombstone with null `content`, so that other devices learn of the deletion. */
function createRecordTable(name, extraColumns) {
    return pgTable(
        name,
        {
            ownerId: createOwnerIdColumn(),
            id: text('id').notNull(),
            revision: bigint('revision', {mode: 'number'}).notNull(),
            contentRevision: bigint('content_revision', {mode: 'number'}).notNull(),
            content: jsonb('content'),
            createdAt: createTimestampColumn('created_at').notNull(),
            updatedAt: createTimestampColumn('updated_at').notNull(),
            deletedAt: createTimestampColumn('deleted_at'),
            ...extraColumns,
        },
        (table) => [primaryKey({columns: [table.ownerId, table.id]}), index().on(table.ownerId, table.revision)],
    );
}

export const rosterVisibility = pgEnum('roster_visibility', ['private', 'link', 'public']);

export const rosters = createRecordTable('rosters', {
    visibility: rosterVisibility('visibility').notNull(),
    shareSlug: text('share_slug').unique(),
});

export const customCards = createRecordTable('custom_cards');

export const ownedItems = createRecordTable('owned_items');

/** The result of each mutation, which is returned again when a device retries it. */
export const mutationResults = pgTable(
    'mutation_results',
    {
        ownerId: createOwnerIdColumn(),
        mutationId: uuid('mutation_id').notNull(),
        savedId: text('saved_id').notNull(),
        savedRevision: bigint('saved_revision', {mode: 'number'}).notNull(),
        conflictCopyId: text('conflict_copy_id'),
        createdAt: createTimestampColumn('created_at').notNull(),
    },
    (table) => [primaryKey({columns: [table.ownerId, table.mutationId]}), index().on(table.ownerId, table.createdAt)],
);
