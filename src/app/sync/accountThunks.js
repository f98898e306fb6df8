import {addListener} from '@reduxjs/toolkit';
import {saveGuestCustomCardDrafts} from 'app/store/customCardThunks';
import {saveGuestRosterDrafts} from 'app/store/rosterThunks';
import {selectIsSignedIn, selectUserId, setCodeRequest, setUser, signedIn, signedOut} from 'app/store/sessionSlice';
import {closeSignInPrompt, openSignInPrompt, selectSignInPrompt} from 'app/store/signInPromptSlice';
import {requestWithSession} from './requestWithSession';

/** An email needs time to arrive, and a new code would invalidate the one on its way. */
const MIN_RESEND_DELAY_SECONDS = 30;

/** Asks a guest to sign in, and resolves with whether a user is signed in afterwards. A repeated call, as from a double tap, resolves with false. */
export const requireSignIn =
    ({notice} = {}) =>
    async (dispatch, getState) => {
        if (selectIsSignedIn(getState())) {
            return true;
        }
        if (selectSignInPrompt(getState()).isOpen) {
            return false;
        }
        dispatch(openSignInPrompt(notice));
        await dispatch(waitForAction(closeSignInPrompt));
        return selectIsSignedIn(getState());
    };

const waitForAction = (actionCreator) => (dispatch) =>
    new Promise((resolve) => {
        function handleAction(_action, {unsubscribe}) {
            unsubscribe();
            resolve();
        }
        dispatch(addListener({actionCreator, effect: handleAction}));
    });

export const requestSignInCode =
    (email) =>
    async (dispatch, _getState, {services}) => {
        const {expiresInSeconds, resendAfterSeconds} = await services.api.request('POST', '/auth/request-code', {body: {email}});
        const resendDelaySeconds = Math.max(resendAfterSeconds, MIN_RESEND_DELAY_SECONDS);
        const codeRequest = {email, resendAt: Date.now() + resendDelaySeconds * 1000, expiresAt: Date.now() + expiresInSeconds * 1000};
        dispatch(setCodeRequest(codeRequest));
        return codeRequest;
    };

/** Signs in with the code that `requestSignInCode` sent, and resolves with `{isNewUser}`. */
export const verifySignInCode =
    ({email, code}) =>
    async (dispatch, getState, {services, sessionClient}) => {
        const {sessionToken, refreshToken, user, isNewUser} = await services.api.request('POST', '/auth/verify', {body: {email, code}});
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
