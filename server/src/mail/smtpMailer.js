import {fileURLToPath} from 'node:url';
import {Eta} from 'eta';
import nodemailer from 'nodemailer';

/** Shorter than the app's 15-second request timeout, so that the player gets the specific error. */
const SMTP_TIMEOUT_MS = 10_000;

const WORDING_BY_PURPOSE = {
    signIn: {codeName: 'sign-in code', instruction: 'Enter it in the app.', reassurance: 'Nobody can sign in without it.'},
    accountDeletion: {
        codeName: 'account deletion code',
        instruction: 'Entering it on the deletion page permanently deletes your Rollcall account, rosters, collection and custom cards.',
        reassurance: 'Nothing is deleted without it.',
    },
};

const templates = new Eta({views: fileURLToPath(new URL('templates', import.meta.url)), autoTrim: false, cache: true});

export function createSmtpMailer({smtpUrl, mailFrom}) {
    const transport = nodemailer.createTransport({
        url: smtpUrl,
        dnsTimeout: SMTP_TIMEOUT_MS,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
    });

    return {
        async sendCode({purpose, email, code, lifetimeMinutes}) {
            const view = {...WORDING_BY_PURPOSE[purpose], code, lifetimeMinutes};
            await transport.sendMail({
                from: mailFrom,
                to: {address: email},
                subject: `${code} is your Rollcall ${view.codeName}`,
                text: templates.render('code.txt.eta', view),
                html: templates.render('code.html.eta', view),
            });
        },
    };
}
