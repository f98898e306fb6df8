import {createSlice} from '@reduxjs/toolkit';
import {sessionExpired, signedOut} from './sessionSlice';

/** `isOpen` shows the sign-in screen, whose `notice` tells a guest what happens to the action that opened it. */
const signInPromptSlice = createSlice({
    name: 'signInPrompt',
    initialState: {isOpen: false, notice: null, hasExpiryNotice: false},
    reducers: {
        openSignInPrompt: (_state, {payload: notice = null}) => ({isOpen: true, notice, hasExpiryNotice: false}),
        closeSignInPrompt(state) {
            state.isOpen = false;
        },
        dismissExpiryNotice(state) {
            state.hasExpiryNotice = false;
        },
    },
    extraReducers: (builder) =>
        builder
            .addCase(sessionExpired, (state) => {
                state.hasExpiryNotice = !state.isOpen;
            })
            .addCase(signedOut, (state) => {
                state.hasExpiryNotice = false;
            }),
});

export const signInPromptReducer = signInPromptSlice.reducer;
export const {openSignInPrompt, closeSignInPrompt, dismissExpiryNotice} = signInPromptSlice.actions;

export const selectSignInPrompt = (state) => state.signInPrompt;
