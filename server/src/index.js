import {once} from 'node:events';
import {createApp} from './app.js';
import {generateRandomCode} from './auth/generateRandomCode.js';
import {purgeExpiredRows} from './auth/purgeExpiredRows.js';
import {systemClock} from './clock.js';
import {loadConfig} from './config.js';
import {createRepositories} from './createRepositories.js';
import {connectDatabase} from './db/connectDatabase.js';
import {closeServer, waitForShutdownSignal} from './httpServer.js';
import {loadEnvironment} from './loadEnvironment.js';
import {createBufferedDestination, createLogger} from './logger.js';
import {createSmtpMailer} from './mail/smtpMailer.js';

const DATABASE_TIMEOUT_MS = 10_000;
const PURGE_INTERVAL_MS = 10 * 60 * 1000;

const config = loadConfig(loadEnvironment());
const logger = createLogger(config.logLevel, createBufferedDestination());
const connection = connectDatabase(config.databaseUrl, {logger, poolSize: config.databasePoolSize, timeoutMs: DATABASE_TIMEOUT_MS});
const app = createApp({
    repositories: createRepositories(connection.database),
    mailer: createSmtpMailer(config),
    generateCode: generateRandomCode,
    clock: systemClock,
    config,
    logger,
});

const server = app.listen(config.port, config.host);
await once(server, 'listening');
logger.info({port: server.address().port}, 'listening');

const purgeInterval = setInterval(() => {
    purgeExpiredRows(connection.database, systemClock.getCurrentTime()).catch((error) => logger.error({error}, 'purge failed'));
}, PURGE_INTERVAL_MS);

const signal = await waitForShutdownSignal();
logger.info({signal}, 'shutting down');
clearInterval(purgeInterval);
await closeServer(server);
await connection.close();
