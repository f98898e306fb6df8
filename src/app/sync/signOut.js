import {signedOut} from 'app/store/sessionSlice';

/** Removes the user's data and tokens from the device. It works offline and never rejects: the user is signed out either way. */
export const signOut =
    () =>
    async (dispatch, _getState, {services, sessionClient, flushStorage}) => {
        dispatch(signedOut());
        await Promise.all([flushStorage(), sessionClient.revokeTokens()]).catch(services.crashReporter.reportError);
    };
