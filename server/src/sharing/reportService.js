import {createHash} from 'node:crypto';
import {RateLimiterRes} from 'rate-limiter-flexible';
import {createRateLimitError} from '../ApiError.js';
import {createUnknownSlugError, parseShareSlug} from './shareSlug.js';

/** The players at one event can share an IP address. */
export const REPORT_LIMIT_PER_IP_PER_HOUR = 30;

const HOUR_SECONDS = 60 * 60;
const KEY_HEX_DIGIT_COUNT = 5;

/** The hash is truncated so that about 4,000 IPv4 addresses share each key. A full one could be reversed by enumeration. */
function getRateLimitKey(ipAddress) {
    return createHash('sha256').update(ipAddress).digest('hex').slice(0, KEY_HEX_DIGIT_COUNT);
}

/** Accepts reports from anyone, signed in or not. A report holds nothing about its sender. */
export function createReportService({reportRepository, rateLimitRepository, clock}) {
    const limiter = rateLimitRepository.createLimiter({keyPrefix: 'report-ip-hour', points: REPORT_LIMIT_PER_IP_PER_HOUR, duration: HOUR_SECONDS});

    async function consumeRateLimit(ipAddress) {
        try {
            await limiter.consume(getRateLimitKey(ipAddress));
        } catch (rejection) {
            throw rejection instanceof RateLimiterRes ? createRateLimitError('too many reports', rejection.msBeforeNext) : rejection;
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
