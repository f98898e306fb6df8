import {createHmac} from 'node:crypto';
import {ApiError} from '../ApiError.js';
import {createCodeRequestLimiter} from './codeRequestLimiter.js';

export const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

/**
 * Issues and checks one-time codes. Every `email` parameter is already normalized.
 * A code is valid only for its `purpose`, 'signIn' or 'accountDeletion'. Both purposes share an address's one code and its request limits.
 */
export function createCodeService({codeRepository, rateLimitRepository, mailer, generateCode, clock, config, logger}) {
    const requestLimiter = createCodeRequestLimiter(rateLimitRepository, config.codeRequestLimits);

    // An unkeyed hash of six digits, or of an address, can be reversed by enumeration.
    const computeHmac = (...parts) => createHmac('sha256', config.hmacKey).update(JSON.stringify(parts)).digest('hex');

    return {
        async sendCode({purpose, email, ipAddress}) {
            const keys = {emailHash: computeHmac(email), ipHash: computeHmac(ipAddress)};
            await requestLimiter.consumeRequest(keys);

            const code = generateCode(email);
            try {
                await mailer.sendCode({purpose, email, code, lifetimeMinutes: CODE_LIFETIME_MINUTES});
            } catch (error) {
                // An SMTP error's message can quote the recipient's address.
                logger.error({smtpError: {code: error.code, command: error.command, responseCode: error.responseCode}}, 'SMTP delivery failed');
                await requestLimiter.refundEmailLimits(keys.emailHash);
                throw new ApiError(503, 'email_not_sent', 'the mail server did not accept the message; retry the request');
            }

            // Saving resets the attempt count, so it must not happen for a request that was refunded.
            const expiresInSeconds = CODE_LIFETIME_MINUTES * 60;
            const expiresAt = new Date(clock.getCurrentTime().getTime() + expiresInSeconds * 1000);
            await codeRepository.saveCode({emailHash: keys.emailHash, codeHash: computeHmac(purpose, email, code), expiresAt});
            return {expiresInSeconds, resendAfterSeconds: config.codeRequestLimits.resendIntervalSeconds};
        },

        /** Resolves once for the correct code, and rejects with an ApiError otherwise. */
        async consumeCode({purpose, email, code}) {
            const attempt = await codeRepository.recordAttempt({
                emailHash: computeHmac(email),
                codeHash: computeHmac(purpose, email, code),
                maxAttemptCount: MAX_ATTEMPT_COUNT,
                currentTime: clock.getCurrentTime(),
            });
            if (!attempt) {
                throw new ApiError(400, 'code_expired', 'email has no unexpired, unused code; request a new one');
            }
            if (attempt.attemptCount > MAX_ATTEMPT_COUNT) {
                throw new ApiError(400, 'too_many_attempts', `code is locked after ${MAX_ATTEMPT_COUNT} attempts; request a new one`);
            }
            if (!attempt.isAccepted) {
                throw new ApiError(400, 'wrong_code', 'code does not match', {remainingAttemptCount: MAX_ATTEMPT_COUNT - attempt.attemptCount});
            }
        },
    };
}
