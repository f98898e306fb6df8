import {normalizeEmail} from '../domain/email.js';

const CODE_NAMES_BY_PURPOSE = {signIn: 'Sign-in code', accountDeletion: 'Account deletion code'};

/** Logs each code instead of sending it, and keeps the last one of each address for tests. */
export function createConsoleMailer(logger) {
    const lastCodesByEmail = new Map();

    return {
        async sendCode({purpose, email, code}) {
            lastCodesByEmail.set(email, code);
            logger.info(`${CODE_NAMES_BY_PURPOSE[purpose]} for ${email}: ${code}`);
        },

        getLastCode: (email) => lastCodesByEmail.get(normalizeEmail(email)),
    };
}
