import {beforeAll, expect, it} from 'vitest';
import {buildMutation} from '../support/recordBuilders.js';
import {listRecords, sendMutation} from '../support/recordRequests.js';
import {createTestDatabase} from '../support/testDatabase.js';
import {generateEmail, startTestServer} from '../support/testServer.js';

let firstInstance;
let secondInstance;

beforeAll(async () => {
    const {databaseUrl, drop} = await createTestDatabase();
    const config = {codeRequestLimits: {resendIntervalSeconds: 30, perEmailPerHour: 5, perEmailPerDay: 10, perIpPerHour: 100}};
    firstInstance = await startTestServer({databaseUrl, config});
    secondInstance = await startTestServer({databaseUrl, config});
    return () => Promise.all([firstInstance.stop(), secondInstance.stop()]).then(drop);
});

it("accepts the other instance's code", async () => {
    const email = generateEmail();
    const code = await firstInstance.requestCode(email);

    expect((await secondInstance.guest.post('/auth/verify').send({email, code})).status).toBe(200);
});

it('shares rate limits', async () => {
    const email = generateEmail();
    await firstInstance.requestCode(email);

    expect((await secondInstance.guest.post('/auth/request-code').send({email})).status).toBe(429);
});

it('refuses a session that was signed out on the other instance', async () => {
    const {client, refreshToken} = await firstInstance.signIn();
    await client.get('/account').expect(200);

    await secondInstance.guest.post('/auth/sign-out').send({refreshToken}).expect(204);

    expect((await client.get('/account')).status).toBe(401);
});

it("gives a user's parallel writes distinct revisions", async () => {
    const {client, sessionToken} = await firstInstance.signIn();
    const clients = [client, secondInstance.createClient(sessionToken)];

    await Promise.all(Array.from({length: 30}, (_value, index) => sendMutation(clients[index % 2], '/rosters', buildMutation())));

    expect(new Set((await listRecords(client, '/rosters')).map(({revision}) => revision)).size).toBe(30);
});
