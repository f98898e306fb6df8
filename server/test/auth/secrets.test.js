import {expect, it, onTestFinished} from 'vitest';
import {createSharedRoster} from '../support/recordRequests.js';
import {generateEmail, setUpTestServer} from '../support/testServer.js';

const server = setUpTestServer();

/** Returns the `secrets` that occur in `text` as whole words. A six-digit code can occur inside a hash or a timestamp by chance. */
function findSecrets(text, secrets) {
    return secrets.filter((secret) => new RegExp(`(?<!\\w)${secret}(?!\\w)`).test(text));
}

it('stores no code, token or address in the sign-in tables', async () => {
    const {user, sessionToken, refreshToken} = await server.signIn();

    const {rows} = await server.testDatabase.query('select * from sign_in_codes, sessions, token_pairs, rate_limits');

    expect(rows).not.toEqual([]);
    expect(findSecrets(JSON.stringify(rows), [user.email, server.mailer.getLastCode(user.email), sessionToken, refreshToken, '127.0.0.1'])).toEqual([]);
});

it('logs no code, token, address or share slug', async () => {
    const {client, user, sessionToken, refreshToken} = await server.signIn();
    const {shareSlug} = await createSharedRoster(client);
    await server.guest.get(`/r/${shareSlug}`).expect(200);
    await server.guest.post('/auth/refresh').send({refreshToken}).expect(200);

    const log = server.logLines.join('');

    expect(log).toContain('"path":"/r/{slug}"');
    expect(findSecrets(log, [user.email, server.mailer.getLastCode(user.email), sessionToken, refreshToken, shareSlug])).toEqual([]);
});

it('logs a failed query without its parameters', async () => {
    await server.testDatabase.query('alter table users add constraint reject_users check (false)');
    onTestFinished(() => server.testDatabase.query('alter table users drop constraint reject_users'));
    const email = generateEmail();
    const code = await server.requestCode(email);

    await server.guest.post('/auth/verify').send({email, code}).expect(500);

    expect(server.logLines.join('')).toContain('reject_users');
    expect(server.logLines.join('')).not.toContain(email);
});
