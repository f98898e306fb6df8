import {createHmac} from 'node:crypto';
import {RateLimiterRes} from 'rate-limiter-flexible';
import {ApiError} from '../ApiError.js';
import {createUnknownSlugError, parseShareSlug} from './shareSlug.js';

/** The players at one event can share an IP address. */
export const REPORT_LIMIT_PER_IP_PER_HOUR = 30;

const HOUR_SECONDS = 60 * 60;

function createRateLimitError({msBeforeNext}) {
    const retryAfterSeconds = Math.max(1, Math.ceil(msBeforeNext / 1000));
    return new ApiError(429, 'rate_limited', `too many reports; retry after ${retryAfterSeconds} seconds`, {retryAfterSeconds});
}

/** Accepts reports from anyone, signed in or not. A report holds nothing about its sender. */
export function createReportService({reportRepository, rateLimitRepository, clock, config}) {
    const limiter = rateLimitRepository.createLimiter({keyPrefix: 'report-ip-hour', points: REPORT_LIMIT_PER_IP_PER_HOUR, duration: HOUR_SECONDS});

    async function consumeRateLimit(ipAddress) {
        try {
            await limiter.consume(createHmac('sha256', config.hmacKey).update(ipAddress).digest('hex'));
        } catch (rejection) {
            throw rejection instanceof RateLimiterRes ? createRateLimitError(rejection) : rejection;
        }
    }

    return {
        /** Rejects with a 404 if the slug in `pathSegment` is unknown or revoked. */
        async reportRoster({pathSegment, reason, ipAddress}) {
            await consumeRateLimit(ipAddress);
            const slug = parseShareSlug(pathSegment);
            const isSaved = slug !== null && (await reportRepository.saveReport({slug, reason, reportedAt: clock.getCurrentTime()}));
            if (!isSaved) {
                throw createUnknownSlugError();
            }
        },
    };
}
