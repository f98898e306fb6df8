import {lte} from 'drizzle-orm';
import {rateLimits, sessions, signInCodes} from '../auth/schema.js';
import {mutationResults} from '../sync/schema.js';

/** A device that retries a mutation later than this loses nothing, but can get a redundant conflict copy. */
const MUTATION_RESULT_RETENTION_MS = 180 * 24 * 60 * 60 * 1000;

/** Several instances may run this at the same time. */
export async function purgeExpiredRows(database, currentTime) {
    await database.delete(signInCodes).where(lte(signInCodes.expiresAt, currentTime));
    await database.delete(sessions).where(lte(sessions.expiresAt, currentTime));
    await database.delete(rateLimits).where(lte(rateLimits.expire, currentTime.getTime()));
    await database.delete(mutationResults).where(lte(mutationResults.createdAt, new Date(currentTime.getTime() - MUTATION_RESULT_RETENTION_MS)));
}
