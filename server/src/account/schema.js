import {bigint, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {createTimestampColumn} from '../db/columns.js';

export const users = pgTable('users', {
    id: uuid('id').primaryKey().defaultRandom(),
    email: text('email').notNull().unique(),
    displayName: text('display_name').notNull(),
    lastRevision: bigint('last_revision', {mode: 'number'}).notNull().default(0),
    createdAt: createTimestampColumn('created_at').notNull(),
});
