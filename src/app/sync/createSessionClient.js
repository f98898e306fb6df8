import noop from 'lodash/noop';
import once from 'lodash/once';
import {ApiError} from 'core/api/ApiError';

/**
 * Makes API calls with a user's session token, and refreshes it once on a 401.
 * The stored tokens name their user, so they are never sent on behalf of another one.
 */
export function createSessionClient({api, crashReporter, secureStore}) {
    /** A copy of the SecureStore value, which is slow to read. */
    let currentTokens = null;
    const refreshesByTokens = new WeakMap();

    /** Android can lose the key of a keystore entry. An unreadable entry counts as none, so that a new sign-in replaces it. */
    async function readStoredTokens() {
        try {
            return await secureStore.getTokens();
        } catch (error) {
            crashReporter.reportError(error);
            return null;
        }
    }

    const loadTokens = once(async () => {
        const storedTokens = await readStoredTokens();
        // A sign-in before the end of the read has the newer value.
        currentTokens ??= storedTokens;
    });

    function getTokens(userId) {
        if (currentTokens?.userId !== userId) {
            throw new ApiError({code: 'unauthorized', status: 401, message: `SecureStore has no tokens for user ${userId}`});
        }
        return currentTokens;
    }

    async function setTokens(tokens) {
        currentTokens = tokens;
        await secureStore.setTokens(tokens);
    }

    async function requestNewTokens(expiredTokens) {
        const {sessionToken, refreshToken} = await api.request('POST', '/auth/refresh', {body: {refreshToken: expiredTokens.refreshToken}});
        if (currentTokens === expiredTokens) {
            await setTokens({userId: expiredTokens.userId, sessionToken, refreshToken});
        }
    }

    /** Calls that were refused with the same tokens share one refresh. */
    function refreshTokens(expiredTokens) {
        if (currentTokens === expiredTokens && !refreshesByTokens.has(expiredTokens)) {
            const refresh = requestNewTokens(expiredTokens).finally(() => refreshesByTokens.delete(expiredTokens));
            refreshesByTokens.set(expiredTokens, refresh);
        }
        return refreshesByTokens.get(expiredTokens);
    }

    return {
        /** A rejection with status 401 means that the user must sign in again. */
        async request(userId, method, path, options) {
            const sendRequest = ({sessionToken}) => api.request(method, path, {...options, sessionToken});
            await loadTokens();
            const tokens = getTokens(userId);
            try {
                return await sendRequest(tokens);
            } catch (error) {
                if (error.status !== 401) {
                    throw error;
                }
                await refreshTokens(tokens);
                return sendRequest(getTokens(userId));
            }
        },

        setTokens,

        /** Erases the tokens. The server is asked to revoke them without waiting for it: if it is unreachable, they expire unused. */
        async revokeTokens() {
            await loadTokens();
            if (currentTokens) {
                api.request('POST', '/auth/sign-out', {body: {refreshToken: currentTokens.refreshToken}}).catch(noop);
            }
            currentTokens = null;
            await secureStore.clearTokens();
        },
    };
}
