import {selectSessionId, selectUserId, sessionExpired} from 'app/store/sessionSlice';
import {ApiError} from 'core/api/ApiError';

/**
 * Calls the API as the signed-in user. A 401 that a refresh cannot resolve marks the session as expired and clears nothing.
 * A response that arrives after its session has ended is discarded, so that no caller can store it in another account.
 */
export const requestWithSession =
    (method, path, options) =>
    async (dispatch, getState, {sessionClient}) => {
        const sessionId = selectSessionId(getState());
        try {
            const response = await sessionClient.request(selectUserId(getState()), method, path, options);
            assertSameSession(getState(), sessionId);
            return response;
        } catch (error) {
            assertSameSession(getState(), sessionId);
            if (error.status === 401 && sessionId !== null) {
                dispatch(sessionExpired());
            }
            throw error;
        }
    };

export function assertSameSession(state, sessionId) {
    if (selectSessionId(state) !== sessionId) {
        throw new ApiError({code: 'session_ended', message: `session ${sessionId} has ended`});
    }
}
