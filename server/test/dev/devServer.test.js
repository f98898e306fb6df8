import supertest from 'supertest';
import {afterEach, beforeAll, describe, expect, it} from 'vitest';
import {startDevServer} from '../../dev/startDevServer.js';
import {EMPTY_LOGIN_EMAIL, SAMPLE_LOGIN_EMAIL, TEST_LOGIN_CODE} from '../../dev/testLogins.js';
import {listPublishedNames, listRecords} from '../support/recordRequests.js';

let server;
let guest;

beforeAll(async () => {
    server = await startDevServer({logLevel: 'silent'});
    guest = supertest(server.url);
    return server.stop;
});

afterEach(() => server.setFaults({}));

async function signIn(email, getCode = () => TEST_LOGIN_CODE) {
    await guest.post('/auth/request-code').send({email}).expect(200);
    const {body} = await guest
        .post('/auth/verify')
        .send({email, code: getCode(email)})
        .expect(200);
    return supertest.agent(server.url).auth(body.sessionToken, {type: 'bearer'});
}

function countRecords(client) {
    return Promise.all(['/rosters', '/custom-cards', '/owned'].map(async (path) => (await listRecords(client, path)).length));
}

describe('the in-memory server', () => {
    it('serves the sample catalog with its images', async () => {
        const {cards} = (await guest.get('/catalog?since=0')).body;

        expect((await guest.get(`/images/${cards[0].imagePath}`)).type).toBe('image/jpeg');
    });

    it('has a test login with rosters, custom cards and a collection', async () => {
        expect(await countRecords(await signIn(SAMPLE_LOGIN_EMAIL))).toEqual([3, 3, 8]);
    });

    it('has an empty test login', async () => {
        expect(await countRecords(await signIn(EMPTY_LOGIN_EMAIL))).toEqual([0, 0, 0]);
    });

    it('signs any other address in with its logged code', async () => {
        const client = await signIn('other@example.com', server.getLastCode);

        expect((await client.get('/account')).body.email).toBe('other@example.com');
    });

    it("publishes a dozen rosters besides the test login's", async () => {
        expect(await listPublishedNames(guest)).toHaveLength(13);
    });
});

describe('fault switches', () => {
    const setFaults = (faults) => guest.put('/dev/faults').send(faults).expect(200);

    it('delays requests past a client timeout', async () => {
        await setFaults({delayMs: 60_000});

        await expect(guest.get('/health').timeout(200)).rejects.toThrow('Timeout');
    });

    it('fails requests with a response that the browser preview may read', async () => {
        await setFaults({isFailing: true});

        expect((await guest.get('/health').expect(503)).headers['access-control-allow-origin']).toBe('*');
    });

    it('answers 401 to a valid session', async () => {
        const client = await signIn(EMPTY_LOGIN_EMAIL);
        await setFaults({isUnauthorized: true});

        expect((await client.get('/account')).status).toBe(401);
    });

    it('refuses an unknown switch', async () => {
        expect((await guest.put('/dev/faults').send({delay: 100})).status).toBe(400);
    });
});
