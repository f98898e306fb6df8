import {selectCodeRequest, selectUserId, setCodeRequest, setUser, signedIn, signedOut} from 'app/store/sessionSlice';
import {requestWithSession} from './requestWithSession';

export const requestSignInCode =
    (email) =>
    async (dispatch, _getState, {services}) => {
        const {expiresInSeconds, resendAfterSeconds} = await services.api.request('POST', '/auth/request-code', {body: {email}});
        dispatch(setCodeRequest({email, resendAt: Date.now() + resendAfterSeconds * 1000, expiresAt: Date.now() + expiresInSeconds * 1000}));
    };

/** Signs in with the code that `requestSignInCode` sent, and resolves with `{isNewUser}`. */
export const verifySignInCode =
    (code) =>
    async (dispatch, getState, {services, sessionClient}) => {
        const {email} = selectCodeRequest(getState());
        const {sessionToken, refreshToken, user, isNewUser} = await services.api.request('POST', '/auth/verify', {body: {email, code}});
        await sessionClient.setTokens({userId: user.id, sessionToken, refreshToken});

        const previousUserId = selectUserId(getState());
        if (previousUserId !== null && previousUserId !== user.id) {
            dispatch(signedOut());
        }
        dispatch(signedIn({user, sessionId: services.createId()}));
        return {isNewUser};
    };

export const updateDisplayName = (displayName) => async (dispatch) => {
    dispatch(setUser(await dispatch(requestWithSession('PATCH', '/account', {body: {displayName}}))));
};

/** Removes the user's data and tokens from the device. It works offline and never rejects: the user is signed out either way. */
export const signOut =
    () =>
    async (dispatch, _getState, {services, sessionClient, flushStorage}) => {
        dispatch(signedOut());
        await Promise.all([flushStorage(), sessionClient.revokeTokens()]).catch(services.crashReporter.reportError);
    };

/** Clears local data only after the server has confirmed the deletion. */
export const deleteAccount = () => async (dispatch) => {
    await dispatch(requestWithSession('DELETE', '/account'));
    await dispatch(signOut());
};
