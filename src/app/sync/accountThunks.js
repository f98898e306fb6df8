import {saveGuestCustomCardDrafts} from 'app/store/customCardThunks';
import {saveGuestRosterDrafts} from 'app/store/rosterThunks';
import {selectCodeRequest, selectUserId, setCodeRequest, setUser, signedIn, signedOut} from 'app/store/sessionSlice';
import {ApiError} from 'core/api/ApiError';
import {requestWithSession} from './requestWithSession';
import {retryAfterSignIn} from './signInPromptThunks';
import {signOut} from './signOut';
import {syncUserData} from './syncThunks';

/** An email needs time to arrive, and a new code would invalidate the one on its way. */
const MIN_RESEND_DELAY_SECONDS = 30;

export const requestSignInCode =
    (email) =>
    async (dispatch, _getState, {services}) => {
        const requestedAt = Date.now();
        const {expiresInSeconds, resendAfterSeconds} = await services.api.request('POST', '/auth/request-code', {body: {email}});
        const resendDelaySeconds = Math.max(resendAfterSeconds, MIN_RESEND_DELAY_SECONDS);
        const codeRequest = {email, resendAt: Date.now() + resendDelaySeconds * 1000, expiresAt: requestedAt + expiresInSeconds * 1000};
        dispatch(setCodeRequest(codeRequest));
        return codeRequest;
    };

/** The server reports a used code as expired. Before `codeRequest.expiresAt` it can only be used, as by an attempt whose response was lost. */
async function exchangeCode(api, body, codeRequest) {
    try {
        return await api.request('POST', '/auth/verify', {body});
    } catch (error) {
        if (error.code === 'code_expired' && codeRequest?.expiresAt > Date.now()) {
            throw new ApiError({code: 'code_used', message: 'code was consumed by an earlier request', status: error.status, cause: error});
        }
        throw error;
    }
}

/** Signs in with the code that `requestSignInCode` sent, and resolves with `{isNewUser}`. */
export const verifySignInCode =
    ({email, code}) =>
    async (dispatch, getState, {services, sessionClient}) => {
        const {sessionToken, refreshToken, user, isNewUser} = await exchangeCode(services.api, {email, code}, selectCodeRequest(getState()));
        await sessionClient.setTokens({userId: user.id, sessionToken, refreshToken});

        const previousUserId = selectUserId(getState());
        if (previousUserId !== null && previousUserId !== user.id) {
            dispatch(signedOut());
        }
        dispatch(signedIn({user, sessionId: services.createId()}));
        if (previousUserId === null) {
            await dispatch(saveGuestCustomCardDrafts());
            await dispatch(saveGuestRosterDrafts());
        }
        return {isNewUser};
    };

export const updateDisplayName = (displayName) => async (dispatch) => {
    const user = await dispatch(retryAfterSignIn(requestWithSession('PATCH', '/account', {body: {displayName}})));
    dispatch(setUser(user));
};

/** Clears local data only after the server has confirmed the deletion. */
export const deleteAccount = () => async (dispatch) => {
    try {
        await dispatch(retryAfterSignIn(requestWithSession('DELETE', '/account')));
    } catch (error) {
        if (error.status === null) {
            // No response arrived, so the account may be deleted. Sync retries until the server answers, and detects that.
            dispatch(syncUserData());
        }
        throw error;
    }
    await dispatch(signOut());
};
