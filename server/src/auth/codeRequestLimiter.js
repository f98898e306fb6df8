import {RateLimiterRes} from 'rate-limiter-flexible';
import {createRateLimitError} from '../ApiError.js';

const HOUR_SECONDS = 60 * 60;
const DAY_SECONDS = 24 * HOUR_SECONDS;

/** Limits code requests by IP address and by email address. `keys` is `{ipHash, emailHash}`. */
export function createCodeRequestLimiter(rateLimitRepository, {resendIntervalSeconds, perEmailPerHour, perEmailPerDay, perIpPerHour}) {
    // The shortest email window comes first, so that requests refused by it do not use up the longer ones.
    const limits = [
        {keyName: 'ipHash', keyPrefix: 'ip-hour', points: perIpPerHour, duration: HOUR_SECONDS},
        {keyName: 'emailHash', keyPrefix: 'email-resend', points: 1, duration: resendIntervalSeconds},
        {keyName: 'emailHash', keyPrefix: 'email-hour', points: perEmailPerHour, duration: HOUR_SECONDS},
        {keyName: 'emailHash', keyPrefix: 'email-day', points: perEmailPerDay, duration: DAY_SECONDS},
    ]
        .filter(({duration}) => duration > 0)
        .map(({keyName, ...options}) => ({keyName, limiter: rateLimitRepository.createLimiter(options)}));

    async function getRetryDelayMs(keys) {
        const states = await Promise.all(limits.map(({keyName, limiter}) => limiter.get(keys[keyName])));
        const delaysMs = states.filter((state) => state?.remainingPoints === 0).map((state) => state.msBeforeNext);
        return Math.max(0, ...delaysMs);
    }

    return {
        async consumeRequest(keys) {
            try {
                for (const {keyName, limiter} of limits) {
                    await limiter.consume(keys[keyName]);
                }
            } catch (rejection) {
                throw rejection instanceof RateLimiterRes ? createRateLimitError('too many code requests', await getRetryDelayMs(keys)) : rejection;
            }
        },

        /** The IP address keeps its count, or requests for undeliverable addresses would have no limit. */
        async refundEmailLimits(emailHash) {
            await Promise.all(limits.filter(({keyName}) => keyName === 'emailHash').map(({limiter}) => limiter.reward(emailHash)));
        },
    };
}
