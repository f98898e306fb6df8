import {createHash, randomBytes} from 'node:crypto';
import {ApiError, createUnauthorizedError} from '../ApiError.js';

const TOKEN_BYTE_COUNT = 32;
const SESSION_TOKEN_LIFETIME_MS = 60 * 60 * 1000;
export const REFRESH_TOKEN_LIFETIME_DAYS = 90;
const REFRESH_TOKEN_LIFETIME_MS = REFRESH_TOKEN_LIFETIME_DAYS * 24 * 60 * 60 * 1000;

function generateToken() {
    return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

function hashToken(token) {
    return createHash('sha256').update(token).digest('hex');
}

/** Returns `tokens` for the client, and `tokenPair` and the session's `expiresAt` for the repository. */
function issueTokens(currentTime) {
    const tokens = {sessionToken: generateToken(), refreshToken: generateToken()};
    return {
        tokens,
        tokenPair: {
            sessionTokenHash: hashToken(tokens.sessionToken),
            sessionTokenExpiresAt: new Date(currentTime.getTime() + SESSION_TOKEN_LIFETIME_MS),
            refreshTokenHash: hashToken(tokens.refreshToken),
        },
        expiresAt: new Date(currentTime.getTime() + REFRESH_TOKEN_LIFETIME_MS),
    };
}

export function createSessionService({sessionRepository, clock}) {
    return {
        async startSession(userId) {
            const {tokens, tokenPair, expiresAt} = issueTokens(clock.getCurrentTime());
            await sessionRepository.createSession({userId, expiresAt, tokenPair});
            return tokens;
        },

        async refreshSession(refreshToken) {
            const currentTime = clock.getCurrentTime();
            const {tokens, tokenPair, expiresAt} = issueTokens(currentTime);
            const refreshTokenHash = hashToken(refreshToken);
            if (await sessionRepository.rotateTokens({refreshTokenHash, expiresAt, tokenPair, currentTime})) {
                return tokens;
            }
            if (await sessionRepository.isUserDeleted(refreshTokenHash)) {
                throw new ApiError(401, 'account_deleted', 'refreshToken belongs to a deleted account');
            }
            throw createUnauthorizedError('refreshToken is unknown, revoked or expired');
        },

        async endSession(refreshToken) {
            await sessionRepository.deleteSession(hashToken(refreshToken));
        },

        async authenticateUser(sessionToken) {
            const storedToken = await sessionRepository.findSessionToken(hashToken(sessionToken));
            if (!storedToken || storedToken.expiresAt <= clock.getCurrentTime()) {
                throw createUnauthorizedError('session token is unknown, revoked or expired');
            }
            return storedToken.user;
        },
    };
}
