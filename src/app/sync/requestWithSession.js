import {selectSessionId, selectUserId, sessionExpired} from 'app/store/sessionSlice';
import {closeSignInPrompt, setSessionEndReason} from 'app/store/signInPromptSlice';
import {ApiError} from 'core/api/ApiError';
import {signOut} from './signOut';

/**
 * Calls the API as the signed-in user. A 401 that a refresh cannot resolve marks the session as expired and clears nothing,
 * unless the server reports that the account is deleted.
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
            if (error.code === 'account_deleted') {
                await dispatch(clearDeletedAccount());
            } else if (error.status === 401 && sessionId !== null) {
                dispatch(sessionExpired());
            }
            throw error;
        }
    };

const clearDeletedAccount = () => async (dispatch) => {
    // The prompt's welcome step cannot render without a user.
    dispatch(closeSignInPrompt());
    await dispatch(signOut());
    dispatch(setSessionEndReason('deleted'));
};

export function assertSameSession(state, sessionId) {
    if (selectSessionId(state) !== sessionId) {
        throw new ApiError({code: 'session_ended', message: `session ${sessionId} has ended`});
    }
}
