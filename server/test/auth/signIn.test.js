import {describe, expect, it} from 'vitest';
import {MINUTE_MS} from '../support/fakes.js';
import {generateEmail, STORAGE_KINDS, setUpTestServer} from '../support/testServer.js';

function getWrongCode(code) {
    return code === '000000' ? '000001' : '000000';
}

describe.each(STORAGE_KINDS)('sign-in on %s', (storageKind) => {
    const server = setUpTestServer({storageKind});

    const verifyCode = (email, code) => server.guest.post('/auth/verify').send({email, code});
    const verifyInParallel = (count, email, code) => Promise.all(Array.from({length: count}, () => verifyCode(email, code)));

    async function requestNewCode() {
        const email = generateEmail();
        return {email, code: await server.requestCode(email)};
    }

    it('gives a first-time user a generated display name', async () => {
        const {user, isNewUser} = await server.signIn('first@example.com');

        expect(isNewUser).toBe(true);
        expect(user).toMatchObject({email: 'first@example.com', displayName: expect.stringMatching(/^\w+ \w+ \d\d$/)});
    });

    it('finds the same user whatever the case and padding of the address', async () => {
        const {user} = await server.signIn('same@example.com');

        expect(await server.signIn('  Same@Example.COM\n')).toMatchObject({user, isNewUser: false});
    });

    it('answers a code request identically for a known and an unknown address', async () => {
        const {user} = await server.signIn();

        const knownResponse = await server.guest.post('/auth/request-code').send({email: user.email});
        const unknownResponse = await server.guest.post('/auth/request-code').send({email: generateEmail()});

        expect(knownResponse.text).toBe(unknownResponse.text);
    });

    it('refuses text that is not an address', async () => {
        const response = await server.guest.post('/auth/request-code').send({email: 'player at example.com'}).expect(400);

        expect(response.body.error.code).toBe('invalid_email');
    });

    it('reports the remaining attempts after a wrong code', async () => {
        const {email, code} = await requestNewCode();

        const response = await verifyCode(email, getWrongCode(code)).expect(400);

        expect(response.body.error).toMatchObject({code: 'wrong_code', details: {remainingAttemptCount: 4}});
    });

    it('accepts the correct code on the fifth attempt', async () => {
        const {email, code} = await requestNewCode();
        await verifyInParallel(4, email, getWrongCode(code));

        expect((await verifyCode(email, code)).status).toBe(200);
    });

    it('refuses the correct code after five wrong ones', async () => {
        const {email, code} = await requestNewCode();
        await verifyInParallel(5, email, getWrongCode(code));

        expect((await verifyCode(email, code)).body.error.code).toBe('too_many_attempts');
    });

    it('gives 100 parallel guesses 5 attempts', async () => {
        const {email, code} = await requestNewCode();

        const responses = await verifyInParallel(100, email, getWrongCode(code));

        expect(responses.filter(({body}) => body.error.code !== 'too_many_attempts')).toHaveLength(5);
    });

    it('accepts a code once among parallel requests', async () => {
        const {email, code} = await requestNewCode();

        const responses = await verifyInParallel(5, email, code);

        expect(responses.filter(({ok}) => ok)).toHaveLength(1);
    });

    it('refuses a code after 10 minutes', async () => {
        const {email, code} = await requestNewCode();
        server.clock.advanceTime(10 * MINUTE_MS);

        expect((await verifyCode(email, code)).body.error.code).toBe('code_expired');
    });

    it('accepts a new code after the previous one is locked', async () => {
        const {email, code} = await requestNewCode();
        await verifyInParallel(6, email, getWrongCode(code));

        expect((await verifyCode(email, await server.requestCode(email))).status).toBe(200);
    });
});
