import {and, eq, gt, inArray, isNotNull, isNull, lte, ne, sql} from 'drizzle-orm';
import {users} from '../account/schema.js';
import {USER_COLUMNS} from '../account/userRepository.js';
import {deleteOldestRows} from '../db/deleteOldestRows.js';
import {runTransaction} from '../db/runTransaction.js';
import {sessions, tokenPairs} from './schema.js';

/** For each session. Every repeat of a refresh adds a pair, and a client uses only the last response that it received. */
export const RETAINED_SUCCESSOR_COUNT = 10;

export function createSessionRepository(database) {
    const sessionTokenQuery = database
        .select({user: USER_COLUMNS, expiresAt: tokenPairs.sessionTokenExpiresAt})
        .from(tokenPairs)
        .innerJoin(sessions, eq(sessions.id, tokenPairs.sessionId))
        .innerJoin(users, eq(users.id, sessions.userId))
        .where(eq(tokenPairs.sessionTokenHash, sql.placeholder('sessionTokenHash')))
        .prepare('find_session_token');

    function hasRefreshToken(refreshTokenHash) {
        return inArray(sessions.id, database.select({id: tokenPairs.sessionId}).from(tokenPairs).where(eq(tokenPairs.refreshTokenHash, refreshTokenHash)));
    }

    return {
        async createSession({userId, expiresAt, tokenPair}) {
            await runTransaction(database, async (transaction) => {
                const [session] = await transaction.insert(sessions).values({userId, expiresAt}).returning();
                await transaction.insert(tokenPairs).values({...tokenPair, sessionId: session.id, generation: 0});
            });
        },

        async findSessionToken(sessionTokenHash) {
            const [sessionToken] = await sessionTokenQuery.execute({sessionTokenHash});
            return sessionToken;
        },

        /**
         * Adds `tokenPair` as a successor of the presented pair, and revokes that pair's predecessor and siblings.
         * Resolves with false if `refreshTokenHash` is unknown or expired, or its user is deleted.
         */
        rotateTokens({refreshTokenHash, expiresAt, tokenPair, currentTime}) {
            return runTransaction(database, async (transaction) => {
                // The update locks the session, which serializes its refreshes and its sign-out.
                const [session] = await transaction
                    .update(sessions)
                    .set({expiresAt})
                    .where(and(hasRefreshToken(refreshTokenHash), gt(sessions.expiresAt, currentTime), isNotNull(sessions.userId)))
                    .returning();
                const [presentedPair] = await transaction.select().from(tokenPairs).where(eq(tokenPairs.refreshTokenHash, refreshTokenHash));
                if (!session || !presentedPair) {
                    return false;
                }
                const {sessionId, generation} = presentedPair;
                await transaction
                    .delete(tokenPairs)
                    .where(and(eq(tokenPairs.sessionId, sessionId), lte(tokenPairs.generation, generation), ne(tokenPairs.refreshTokenHash, refreshTokenHash)));
                await transaction.insert(tokenPairs).values({...tokenPair, sessionId, generation: generation + 1});
                await deleteOldestRows(transaction, tokenPairs, {
                    condition: and(eq(tokenPairs.sessionId, sessionId), gt(tokenPairs.generation, generation)),
                    orderColumn: tokenPairs.sessionTokenExpiresAt,
                    retainedCount: RETAINED_SUCCESSOR_COUNT,
                });
                return true;
            });
        },

        async isUserDeleted(refreshTokenHash) {
            return (await database.$count(sessions, and(hasRefreshToken(refreshTokenHash), isNull(sessions.userId)))) > 0;
        },

        async deleteSession(refreshTokenHash) {
            await database.delete(sessions).where(hasRefreshToken(refreshTokenHash));
        },
    };
}
