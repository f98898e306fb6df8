import {fileURLToPath} from 'node:url';
import {Eta} from 'eta';
import nodemailer from 'nodemailer';

/** Shorter than the app's 15-second request timeout, so that the player gets the specific error. */
const SMTP_TIMEOUT_MS = 10_000;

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
        async sendSignInCode({email, code, lifetimeMinutes}) {
            await transport.sendMail({
                from: mailFrom,
                to: {address: email},
                subject: `${code} is your Rollcall sign-in code`,
                text: templates.render('signInCode.txt.eta', {code, lifetimeMinutes}),
                html: templates.render('signInCode.html.eta', {code, lifetimeMinutes}),
            });
        },
    };
}
