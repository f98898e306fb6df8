import {parseArgs} from 'node:util';
import {cleanEnv, host, num, str} from 'envalid';
import {getDatabaseUrl} from '../src/db/getDatabaseUrl.js';
import {waitForShutdownSignal} from '../src/httpServer.js';
import {loadEnvironment} from '../src/loadEnvironment.js';
import {DatabaseSetupError} from './databaseAdmin.js';
import {startDevServer} from './startDevServer.js';
import {EMPTY_LOGIN_EMAIL, SAMPLE_LOGIN_EMAIL, TEST_LOGIN_CODE} from './testLogins.js';

function exitWithSetupError(error) {
    if (error instanceof DatabaseSetupError) {
        console.error(`${error.message}\nTo run without a database, use \`npm run dev:in-memory\`.`);
    } else if (error.code === 'EADDRINUSE') {
        console.error(`Port ${error.port} is in use. Stop the process that listens on it, or set PORT.`);
    } else {
        throw error;
    }
    process.exit(1);
}

const isInMemory = parseArgs({options: {'in-memory': {type: 'boolean'}}}).values['in-memory'];
const variables = cleanEnv(loadEnvironment(), {
    HOST: host({default: '127.0.0.1'}),
    PORT: num({default: 3000}),
    LOG_LEVEL: str({default: 'warn', choices: ['debug', 'info', 'warn', 'error']}),
});

const server = await startDevServer({
    databaseUrl: isInMemory ? undefined : getDatabaseUrl(),
    host: variables.HOST,
    port: variables.PORT,
    logLevel: variables.LOG_LEVEL,
}).catch(exitWithSetupError);

console.log(`API: ${server.url}${isInMemory ? ' (in memory)' : ''}`);
console.log(`Test logins, with code ${TEST_LOGIN_CODE}: ${SAMPLE_LOGIN_EMAIL} (sample data), ${EMPTY_LOGIN_EMAIL} (empty)`);
console.log('Any other address works too: its code is printed here.');

await waitForShutdownSignal();
await server.stop();
