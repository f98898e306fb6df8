import {getTableName} from 'drizzle-orm';
import {RateLimiterPostgres} from 'rate-limiter-flexible';
import {rateLimits} from './schema.js';

export function createRateLimitRepository(database) {
    return {
        createLimiter: (options) =>
            new RateLimiterPostgres({
                ...options,
                storeClient: database.$client,
                tableName: getTableName(rateLimits),
                tableCreated: true,
                clearExpiredByTimeout: false,
            }),
    };
}
