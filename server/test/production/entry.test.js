import supertest from 'supertest';
import {afterAll, beforeAll, expect, it, onTestFinished} from 'vitest';
import {startNodeProcess} from '../support/nodeProcess.js';
import {startSmtpServer} from '../support/smtpServer.js';
import {lockTable} from '../support/tableLock.js';
import {createTestDatabase} from '../support/testDatabase.js';

let testDatabase;

beforeAll(async () => {
    testDatabase = await createTestDatabase();
});

afterAll(() => testDatabase.drop());

async function startProductionProcess(overrides) {
    const smtpServer = await startSmtpServer();
    onTestFinished(smtpServer.stop);
    const serverProcess = startNodeProcess('src/index.js', {
        DATABASE_URL: testDatabase.databaseUrl,
        HMAC_KEY: 'k'.repeat(32),
        SMTP_URL: smtpServer.smtpUrl,
        MAIL_FROM: 'no-reply@example.com',
        CONTACT_EMAIL: 'privacy@example.com',
        TRUSTED_PROXY_COUNT: '0',
        HOST: '127.0.0.1',
        PORT: '0',
        LOG_LEVEL: 'info',
        ...overrides,
    });
    return {...serverProcess, smtpServer};
}

async function connectClient(serverProcess) {
    const [, port] = await serverProcess.waitForOutput(/"port":(\d+)/);
    return supertest(`http://127.0.0.1:${port}`);
}

it.each(['DATABASE_URL', 'HMAC_KEY', 'SMTP_URL', 'MAIL_FROM', 'CONTACT_EMAIL', 'TRUSTED_PROXY_COUNT'])('refuses to start with an empty %s', async (name) => {
    const serverProcess = await startProductionProcess({[name]: ''});

    expect(await serverProcess.waitForExit()).toEqual({exitCode: 1, output: expect.stringContaining(name)});
});

it('does not print a malformed secret', async () => {
    const serverProcess = await startProductionProcess({SMTP_URL: 'user:secret-password@localhost'});

    expect(await serverProcess.waitForExit()).toEqual({exitCode: 1, output: expect.not.stringContaining('secret-password')});
});

it('signs in with a code that it sends by SMTP', async () => {
    const serverProcess = await startProductionProcess();
    const client = await connectClient(serverProcess);
    await client.post('/auth/request-code').send({email: 'first@example.com'}).expect(200);
    const [code] = serverProcess.smtpServer.messages[0].subject.match(/\d{6}/);

    const response = await client.post('/auth/verify').send({email: 'first@example.com', code});

    expect(response.body.user.email).toBe('first@example.com');
});

it('shows CONTACT_EMAIL on the privacy page', async () => {
    const client = await connectClient(await startProductionProcess({CONTACT_EMAIL: 'operator@example.org'}));

    expect((await client.get('/privacy')).text).toContain('href="mailto:operator@example.org"');
});

it('finishes a request in progress before it exits on SIGTERM', async () => {
    const serverProcess = await startProductionProcess();
    const client = await connectClient(serverProcess);
    const lock = await lockTable(testDatabase, 'catalog_versions');
    const statusPromise = client.get('/catalog/version').then(({status}) => status);
    await lock.waitForBlockedQuery();

    const exitPromise = serverProcess.stopProcess();
    await serverProcess.waitForOutput(/shutting down/);
    await lock.releaseLock();

    expect(await statusPromise).toBe(200);
    expect((await exitPromise).exitCode).toBe(0);
});
