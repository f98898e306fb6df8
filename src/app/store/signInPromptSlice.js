import {createSlice, isAnyOf} from '@reduxjs/toolkit';
import {sessionExpired, signedIn, signedOut} from './sessionSlice';

/**
 * `isOpen` shows the sign-in screen, whose `notice` tells a guest what happens to the action that opened it.
 * `sessionEndReason` is `expired` or `deleted` until the player has been told that the server ended the session.
 */
const signInPromptSlice = createSlice({
    name: 'signInPrompt',
    initialState: {isOpen: false, notice: null, sessionEndReason: null},
    reducers: {
        openSignInPrompt: (_state, {payload: notice = null}) => ({isOpen: true, notice, sessionEndReason: null}),
        closeSignInPrompt(state) {
            state.isOpen = false;
        },
        setSessionEndReason(state, {payload}) {
            state.sessionEndReason = payload;
        },
    },
    extraReducers: (builder) =>
        builder
            .addCase(sessionExpired, (state) => {
                state.sessionEndReason = 'expired';
            })
            .addMatcher(isAnyOf(signedIn, signedOut), (state) => {
                state.sessionEndReason = null;
            }),
});

export const signInPromptReducer = signInPromptSlice.reducer;
export const {openSignInPrompt, closeSignInPrompt, setSessionEndReason} = signInPromptSlice.actions;

export const selectSignInPrompt = (state) => state.signInPrompt;
export const selectSessionEndReason = (state) => state.signInPrompt.sessionEndReason;
