import {and, eq, gt, lt, not, sql} from 'drizzle-orm';
import {signInCodes} from './schema.js';

export function createCodeRepository(database) {
    return {
        /** Replaces the address's previous code. */
        async saveCode(code) {
            const row = {...code, attemptCount: 0, isUsed: false};
            await database.insert(signInCodes).values(row).onConflictDoUpdate({target: signInCodes.emailHash, set: row});
        },

        /**
         * Counts and checks an attempt in one statement, so that parallel requests cannot exceed `maxAttemptCount`.
         * Resolves with undefined if the address has no unused, unexpired code.
         */
        async recordAttempt({emailHash, codeHash, maxAttemptCount, currentTime}) {
            const [attempt] = await database
                .update(signInCodes)
                .set({
                    attemptCount: sql`${signInCodes.attemptCount} + 1`,
                    isUsed: and(lt(signInCodes.attemptCount, maxAttemptCount), eq(signInCodes.codeHash, codeHash)),
                })
                .where(and(eq(signInCodes.emailHash, emailHash), not(signInCodes.isUsed), gt(signInCodes.expiresAt, currentTime)))
                .returning({attemptCount: signInCodes.attemptCount, isAccepted: signInCodes.isUsed});
            return attempt;
        },
    };
}
