import {once} from 'node:events';
import cors from 'cors';
import express from 'express';
import createPrettyStream from 'pino-pretty';
import {createApp} from '../src/app.js';
import {systemClock} from '../src/clock.js';
import {closeServer} from '../src/httpServer.js';
import {createLogger} from '../src/logger.js';
import {createErrorHandler} from '../src/middleware/errorHandler.js';
import {createConsoleMailer} from './consoleMailer.js';
import {DEV_CONFIG} from './devConfig.js';
import {createFaultSwitches} from './faultSwitches.js';
import {openDevStorage} from './openDevStorage.js';
import {seedSampleAccounts} from './sampleAccounts/seedSampleAccounts.js';
import {loadSampleCatalog} from './sampleGame/loadSampleCatalog.js';
import {renderSampleImages} from './sampleGame/renderSampleImages.js';
import {generateDevCode} from './testLogins.js';

// One stream serves every server in the process, because each stream adds listeners to stdout.
const logStream = createPrettyStream({ignore: 'pid,hostname', singleLine: true, destination: process.stdout});

/**
 * Starts the API with the development stand-ins. Without `databaseUrl`, it keeps its data in memory.
 * Storage without a catalog gets `catalogFile`, or else the sample game and its accounts. `config` overrides fields of DEV_CONFIG.
 */
export async function startDevServer({
    databaseUrl,
    host = '127.0.0.1',
    port = 0,
    logLevel = 'warn',
    catalogFile,
    hasSampleAccounts = !catalogFile,
    config,
} = {}) {
    const logger = createLogger(logLevel, logStream);
    const mailer = createConsoleMailer(logger.child({}, {level: logLevel === 'silent' ? 'silent' : 'info'}));
    const faultSwitches = createFaultSwitches();

    const {repositories, isNew, close} = await openDevStorage({databaseUrl, catalogFile: catalogFile ?? loadSampleCatalog(), logger});
    if (isNew && hasSampleAccounts) {
        await seedSampleAccounts(repositories);
    }
    await renderSampleImages(DEV_CONFIG.imageDirectory);

    const app = express();
    app.use(cors());
    app.use(faultSwitches.router);
    app.use(createApp({repositories, mailer, generateCode: generateDevCode, clock: systemClock, config: {...DEV_CONFIG, ...config}, logger}));
    app.use(createErrorHandler(logger));

    const server = app.listen(port, host);
    await once(server, 'listening');

    return {
        url: `http://${host}:${server.address().port}`,
        getLastCode: mailer.getLastCode,
        setFaults: faultSwitches.setFaults,
        async stop() {
            await closeServer(server, 0);
            await close();
        },
    };
}
