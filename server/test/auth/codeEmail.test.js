import {beforeEach, expect, it} from 'vitest';
import {createSmtpMailer} from '../../src/mail/smtpMailer.js';
import {startSmtpServer} from '../support/smtpServer.js';
import {startTestServer} from '../support/testServer.js';

const EMAIL = 'recipient@example.com';

let smtpServer;
let server;

beforeEach(async () => {
    smtpServer = await startSmtpServer();
    server = await startTestServer({mailer: createSmtpMailer({smtpUrl: smtpServer.smtpUrl, mailFrom: 'Rollcall <no-reply@example.com>'})});
    return () => Promise.all([server.stop(), smtpServer.stop()]);
});

const requestCode = () => server.guest.post('/auth/request-code').send({email: EMAIL});
const verifyCode = (code) => server.guest.post('/auth/verify').send({email: EMAIL, code});
const readCode = () => smtpServer.messages[0].text.match(/\d{6}/)[0];

it('delivers a code that signs in', async () => {
    await requestCode().expect(200);

    expect((await verifyCode(readCode())).status).toBe(200);
});

it('sends the recipient the code in the subject, the text and the HTML', async () => {
    await requestCode().expect(200);

    expect(smtpServer.messages).toMatchObject([{to: {text: EMAIL}, subject: expect.stringContaining(readCode()), html: expect.stringContaining(readCode())}]);
});

it('names account deletion as the purpose of a code from the deletion page', async () => {
    await server.guest.post('/delete-account').type('form').send({intent: 'sendCode', email: EMAIL}).expect(200);

    const expectedWarning = expect.stringContaining('permanently deletes your Rollcall account');
    expect(smtpServer.messages).toMatchObject([
        {subject: `${readCode()} is your Rollcall account deletion code`, text: expectedWarning, html: expectedWarning},
    ]);
});

it('answers email_not_sent when the mail server refuses the message', async () => {
    smtpServer.isRejecting = true;

    expect((await requestCode().expect(503)).body.error.code).toBe('email_not_sent');
});

it('keeps the delivered code when a resend fails', async () => {
    await requestCode().expect(200);
    smtpServer.isRejecting = true;
    await requestCode().expect(503);

    expect((await verifyCode(readCode())).status).toBe(200);
});

it('logs a refusal without the address that it quotes', async () => {
    smtpServer.isRejecting = true;
    await requestCode().expect(503);

    expect(server.logLines.join('')).toContain('"responseCode":550');
    expect(server.logLines.join('')).not.toContain(EMAIL);
});
