import {describe, expect, it, vi} from 'vitest';
import {DEV_CONFIG} from '../../dev/devConfig.js';
import {MINUTE_MS} from '../support/fakes.js';
import {generateEmail, STORAGE_KINDS, setUpTestServer} from '../support/testServer.js';

const getHeading = ({text}) => text.match(/<h1>(.*)<\/h1>/)[1];
const getFieldValue = ({text}, name) => text.match(new RegExp(`name="${name}" value="([^"]*)"`))[1];
const getFieldError = ({text}, name) => text.match(new RegExp(`id="${name}-error">([^<]*)`))[1];
const getFormError = ({text}) => text.match(/role="alert">([^<]*)/)[1];
const getWrongCode = (code) => (code === '000000' ? '111111' : '000000');

function setUpDeletionPage(options) {
    const server = setUpTestServer(options);
    const submitForm = (fields) => server.guest.post('/delete-account').type('form').send(fields);
    const submitEmail = (email) => submitForm({intent: 'sendCode', email});
    const submitCode = (fields) => submitForm({intent: 'deleteAccount', confirmation: 'DELETE', ...fields});

    /** Resolves with the `email` and `code` fields of the code step. */
    async function requestCode(email = generateEmail()) {
        await submitEmail(email).expect(200);
        return {email, code: server.mailer.getLastCode(email)};
    }

    return {server, submitForm, submitEmail, submitCode, requestCode};
}

describe.each(STORAGE_KINDS)('the deletion page on %s', (storageKind) => {
    const {server, submitCode, requestCode} = setUpDeletionPage({storageKind});

    it("reports the deletion to the account's devices", async () => {
        const {user, refreshToken} = await server.signIn();

        await submitCode(await requestCode(user.email)).expect(200);

        expect((await server.guest.post('/auth/refresh').send({refreshToken})).body.error.code).toBe('account_deleted');
    });

    it('keeps other accounts', async () => {
        const {client} = await server.signIn();
        const {user} = await server.signIn();

        await submitCode(await requestCode(user.email)).expect(200);

        expect((await client.get('/account')).status).toBe(200);
    });

    it('says that a verified address has no account', async () => {
        expect(getHeading(await submitCode(await requestCode()))).toBe('No account to delete');
    });

    it('creates no account', async () => {
        const fields = await requestCode();

        await submitCode(fields).expect(200);

        expect((await server.signIn(fields.email)).isNewUser).toBe(true);
    });
});

describe('the email step', () => {
    const {server, submitForm, submitEmail} = setUpDeletionPage({storageKind: 'memory'});

    it('answers the same with and without an account', async () => {
        const email = generateEmail();
        const {text: expectedHtml} = await submitEmail(email).expect(200);
        await server.signIn(email);

        expect((await submitEmail(email).expect(200)).text).toBe(expectedHtml);
    });

    it.each([[''], ['player.example.com'], [['a@example.com', 'b@example.com']]])('explains the malformed address %j', async (email) => {
        expect(getFieldError(await submitEmail(email).expect(400), 'email')).toBe('Enter an email address like name@example.com.');
    });

    it('keeps a malformed address as escaped text', async () => {
        expect(getFieldValue(await submitEmail('"Sky" <sky@example.com>'), 'email')).toBe('&quot;Sky&quot; &lt;sky@example.com&gt;');
    });

    it('explains a delivery failure', async () => {
        vi.spyOn(server.mailer, 'sendCode').mockRejectedValueOnce(new Error('connection refused'));

        expect(getFormError(await submitEmail(generateEmail()).expect(503))).toContain('We couldn’t send the email.');
    });

    it('explains an oversized form', async () => {
        expect(getFormError(await submitEmail('a'.repeat(200_000)).expect(413))).toContain('too much text');
    });

    it('keeps the address on Change email', async () => {
        expect(getFieldValue(await submitForm({intent: 'changeEmail', email: 'sky@example.com'}), 'email')).toBe('sky@example.com');
    });
});

describe('the code step', () => {
    const {server, submitForm, submitCode, requestCode} = setUpDeletionPage({storageKind: 'memory'});

    it('accepts spaces and any case in each field', async () => {
        const {user} = await server.signIn();
        const {email, code} = await requestCode(` ${user.email.toUpperCase()} `);

        const response = await submitCode({email, code: ` ${code.slice(0, 3)} ${code.slice(3)}`, confirmation: 'Delete '});

        expect(getHeading(response)).toBe('Account deleted');
    });

    it.each([
        ['code', '123', 'Enter all 6 digits from the email.'],
        ['confirmation', '', 'Type the word DELETE and nothing else.'],
    ])('explains the %s %j', async (name, value, expectedMessage) => {
        const response = await submitCode({...(await requestCode()), [name]: value}).expect(400);

        expect(getFieldError(response, name)).toBe(expectedMessage);
    });

    it('keeps the typed text after an error', async () => {
        const response = await submitCode({email: generateEmail(), code: '123 456', confirmation: 'delte'});

        expect([getFieldValue(response, 'code'), getFieldValue(response, 'confirmation')]).toEqual(['123 456', 'delte']);
    });

    it('keeps the account and the code after a wrong confirmation', async () => {
        const {user} = await server.signIn();
        const fields = await requestCode(user.email);
        await submitCode({...fields, confirmation: 'yes'}).expect(400);

        expect(getHeading(await submitCode(fields))).toBe('Account deleted');
    });

    it('counts wrong codes down, then refuses the correct one', async () => {
        const {email, code} = await requestCode();
        const messages = [];

        for (const typedCode of [...Array(5).fill(getWrongCode(code)), code]) {
            messages.push(getFieldError(await submitCode({email, code: typedCode}), 'code'));
        }

        const expectedPhrases = ['4 tries left', '3 tries left', '2 tries left', '1 try left', 'your last try', 'Too many wrong tries'];
        expect(messages).toEqual(expectedPhrases.map((phrase) => expect.stringContaining(phrase)));
    });

    it('explains an expired code', async () => {
        const fields = await requestCode();
        server.clock.advanceTime(10 * MINUTE_MS);

        expect(getFieldError(await submitCode(fields), 'code')).toContain('That code has expired');
    });

    it('accepts a resent code', async () => {
        const {email} = (await server.signIn()).user;
        await submitForm({intent: 'resendCode', email}).expect(200, /New code sent/);

        expect(getHeading(await submitCode({email, code: server.mailer.getLastCode(email)}))).toBe('Account deleted');
    });

    it('refuses a sign-in code', async () => {
        const {email} = (await server.signIn()).user;

        expect(getFieldError(await submitCode({email, code: await server.requestCode(email)}), 'code')).toContain('That code isn’t right');
    });

    it('issues a code that does not sign in', async () => {
        const fields = await requestCode();

        expect((await server.guest.post('/auth/verify').send(fields)).body.error.code).toBe('wrong_code');
    });

    it('shows an error when the deletion fails', async () => {
        const {user} = await server.signIn();
        vi.spyOn(server.repositories.users, 'deleteUser').mockRejectedValueOnce(new Error('Query read timeout'));

        const response = await submitCode(await requestCode(user.email)).expect(503);

        expect(getFormError(response)).toBe('Something went wrong. Try again in a moment.');
    });
});

describe.each([
    [{resendIntervalSeconds: 50}, /in \d+ seconds?\./],
    [{resendIntervalSeconds: 1800}, /in \d+ minutes\./],
    [{perEmailPerDay: 1}, /in 24 hours\./],
])('the request limits %j', (limits, expectedDelay) => {
    const {server, submitEmail} = setUpDeletionPage({storageKind: 'memory', config: {codeRequestLimits: {...DEV_CONFIG.codeRequestLimits, ...limits}}});

    it('are shared with sign-in', async () => {
        const email = generateEmail();
        await server.requestCode(email);

        expect((await submitEmail(email)).status).toBe(429);
    });

    it('name the delay', async () => {
        const email = generateEmail();
        await submitEmail(email);

        expect(getFormError(await submitEmail(email).expect(429))).toMatch(expectedDelay);
    });
});
