import {normalizeEmail} from '../domain/email.js';

/** Logs each sign-in code instead of sending it, and keeps the last one of each address for tests. */
export function createConsoleMailer(logger) {
    const lastCodesByEmail = new Map();

    return {
        async sendSignInCode({email, code}) {
            lastCodesByEmail.set(email, code);
            logger.info(`Sign-in code for ${email}: ${code}`);
        },

        getLastCode: (email) => lastCodesByEmail.get(normalizeEmail(email)),
    };
}
