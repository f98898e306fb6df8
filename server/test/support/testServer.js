import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import supertest from 'supertest';
import {afterAll, afterEach, beforeAll} from 'vitest';
import {DEV_CONFIG} from '../../dev/devConfig.js';
import {openDevStorage} from '../../dev/openDevStorage.js';
import {createApp} from '../../src/app.js';
import {generateRandomCode} from '../../src/auth/generateRandomCode.js';
import {closeServer} from '../../src/httpServer.js';
import {createLogger} from '../../src/logger.js';
import {createFakeClock, createFakeMailer} from './fakes.js';
import {buildRosterCatalogFile} from './recordBuilders.js';
import {createTestDatabase} from './testDatabase.js';

export const STORAGE_KINDS = ['PostgreSQL', 'memory'];

/** Starts the app on a free loopback port, with a fake clock and mailer. Without `databaseUrl`, it keeps its data in memory. */
export async function startTestServer({databaseUrl, catalogFile = buildRosterCatalogFile(), mailer = createFakeMailer(), config} = {}) {
    const logLines = [];
    const logger = createLogger('info', {write: (line) => logLines.push(line)});
    const clock = createFakeClock();
    const {repositories, close} = await openDevStorage({databaseUrl, catalogFile, logger});
    const app = createApp({repositories, mailer, generateCode: generateRandomCode, clock, config: {...DEV_CONFIG, ...config}, logger});
    const httpServer = app.listen(0, '127.0.0.1');
    await once(httpServer, 'listening');

    const guest = supertest(httpServer);
    const createClient = (sessionToken) => supertest.agent(httpServer).auth(sessionToken, {type: 'bearer'});
    const userIds = [];

    async function requestCode(email) {
        await guest.post('/auth/request-code').send({email}).expect(200);
        return mailer.getLastCode(email);
    }

    /** Resolves with the sign-in result and a `client` that sends its session token. */
    async function signIn(email = generateEmail()) {
        const code = await requestCode(email);
        const {body} = await guest.post('/auth/verify').send({email, code}).expect(200);
        userIds.push(body.user.id);
        return {...body, client: createClient(body.sessionToken)};
    }

    return {
        guest,
        clock,
        mailer,
        logLines,
        repositories,
        createClient,
        requestCode,
        signIn,
        deleteUsers: () => Promise.all(userIds.splice(0).map(repositories.users.deleteUser)),
        async stop() {
            await closeServer(httpServer, 0);
            await close();
        },
    };
}

/** Runs one server for the enclosing suite, and deletes its users after each test. The result is filled before the first test. */
export function setUpTestServer({storageKind = 'PostgreSQL', ...options} = {}) {
    const server = {};

    beforeAll(async () => {
        server.testDatabase = storageKind === 'PostgreSQL' ? await createTestDatabase() : undefined;
        Object.assign(server, await startTestServer({...options, databaseUrl: server.testDatabase?.databaseUrl}));
    });

    afterEach(() => server.deleteUsers());

    afterAll(async () => {
        await server.stop();
        await server.testDatabase?.drop();
    });

    return server;
}

export function generateEmail() {
    return `${randomUUID()}@example.com`;
}
