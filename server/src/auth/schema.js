import {bigint, boolean, index, integer, pgTable, text, uuid, varchar} from 'drizzle-orm/pg-core';
import {users} from '../account/schema.js';
import {createTimestampColumn} from '../db/columns.js';

/** The latest code of each address, for sign-in or for the account deletion page. */
export const signInCodes = pgTable('sign_in_codes', {
    emailHash: text('email_hash').primaryKey(),
    codeHash: text('code_hash').notNull(),
    attemptCount: integer('attempt_count').notNull(),
    isUsed: boolean('is_used').notNull(),
    expiresAt: createTimestampColumn('expires_at').notNull(),
});

/** One row for each sign-in on a device. Deleting the user clears `userId`, so that the device's next refresh can report the deletion. */
export const sessions = pgTable(
    'sessions',
    {
        id: uuid('id').primaryKey().defaultRandom(),
        userId: uuid('user_id').references(() => users.id, {onDelete: 'set null'}),
        expiresAt: createTimestampColumn('expires_at').notNull(),
    },
    (table) => [index().on(table.userId), index().on(table.expiresAt)],
);

/** A session's last presented token pair and the pairs issued in exchange for it. */
export const tokenPairs = pgTable(
    'token_pairs',
    {
        sessionTokenHash: text('session_token_hash').primaryKey(),
        sessionTokenExpiresAt: createTimestampColumn('session_token_expires_at').notNull(),
        refreshTokenHash: text('refresh_token_hash').notNull().unique(),
        sessionId: uuid('session_id')
            .notNull()
            .references(() => sessions.id, {onDelete: 'cascade'}),
        generation: integer('generation').notNull(),
    },
    (table) => [index().on(table.sessionId)],
);

/** rate-limiter-flexible requires these columns in this order. `expire` is in epoch milliseconds. */
export const rateLimits = pgTable('rate_limits', {
    key: varchar('key', {length: 255}).primaryKey(),
    points: integer('points').notNull().default(0),
    expire: bigint('expire', {mode: 'number'}),
});
