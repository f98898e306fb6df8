import {addListener} from '@reduxjs/toolkit';
import {selectIsSessionExpired, selectIsSignedIn} from 'app/store/sessionSlice';
import {closeSignInPrompt, openSignInPrompt, selectSignInPrompt} from 'app/store/signInPromptSlice';

/** Asks a guest to sign in, and resolves with whether a user is signed in afterwards. A repeated call, as from a double tap, resolves with false. */
export const requireSignIn =
    ({notice} = {}) =>
    async (dispatch, getState) => {
        if (!selectIsSignedIn(getState())) {
            await dispatch(showSignInPrompt(notice));
        }
        return selectIsSignedIn(getState());
    };

/** Dispatches `thunk`, a request that the player waits for. If the session has expired, it asks them to sign in and then dispatches it again. */
export const retryAfterSignIn = (thunk) => async (dispatch, getState) => {
    try {
        return await dispatch(thunk);
    } catch (error) {
        if (error.code !== 'unauthorized') {
            throw error;
        }
        await dispatch(showSignInPrompt());
        if (selectIsSessionExpired(getState())) {
            throw error;
        }
        return dispatch(thunk);
    }
};

/** Resolves when the prompt closes, or at once if it is already open. */
const showSignInPrompt = (notice) => async (dispatch, getState) => {
    if (!selectSignInPrompt(getState()).isOpen) {
        dispatch(openSignInPrompt(notice));
        await dispatch(waitForAction(closeSignInPrompt));
    }
};

const waitForAction = (actionCreator) => (dispatch) =>
    new Promise((resolve) => {
        function handleAction(_action, {unsubscribe}) {
            unsubscribe();
            resolve();
        }
        dispatch(addListener({actionCreator, effect: handleAction}));
    });
