import {createSlice} from '@reduxjs/toolkit';

/**
 * Who is signed in. The tokens are not here: they are kept in SecureStore only.
 * `sessionId` is local and changes on every sign-in, so that work begun in one session can detect that it has ended.
 * `codeRequest` outlives a restart, because the system may end the app while the player reads the email.
 */
const initialState = {user: null, sessionId: null, isExpired: false, codeRequest: null, lastSyncedAt: null};

const sessionSlice = createSlice({
    name: 'session',
    initialState,
    reducers: {
        signedIn: (_state, {payload: {user, sessionId}}) => ({...initialState, user, sessionId}),
        /** Every slice that holds a player's data clears it on this action. */
        signedOut: () => initialState,
        sessionExpired(state) {
            state.isExpired = true;
        },
        setUser(state, {payload}) {
            state.user = payload;
        },
        /** The payload is `{email, resendAt, expiresAt}`, with device times in epoch milliseconds, or null. */
        setCodeRequest(state, {payload}) {
            state.codeRequest = payload;
        },
        setLastSyncedAt(state, {payload}) {
            state.lastSyncedAt = payload;
        },
    },
});

export const sessionReducer = sessionSlice.reducer;
export const {signedIn, signedOut, sessionExpired, setUser, setCodeRequest, setLastSyncedAt} = sessionSlice.actions;

export const selectUser = (state) => state.session.user;
export const selectUserId = (state) => state.session.user?.id ?? null;
export const selectIsSignedIn = (state) => state.session.user !== null;
export const selectSessionId = (state) => state.session.sessionId;
export const selectIsSessionExpired = (state) => state.session.isExpired;
export const selectCodeRequest = (state) => state.session.codeRequest;
export const selectLastSyncedAt = (state) => state.session.lastSyncedAt;
