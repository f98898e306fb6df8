import {lte} from 'drizzle-orm';
import {rateLimits, sessions, signInCodes} from './schema.js';

/** Several instances may run this at the same time. */
export async function purgeExpiredRows(database, currentTime) {
    await database.delete(signInCodes).where(lte(signInCodes.expiresAt, currentTime));
    await database.delete(sessions).where(lte(sessions.expiresAt, currentTime));
    await database.delete(rateLimits).where(lte(rateLimits.expire, currentTime.getTime()));
}
