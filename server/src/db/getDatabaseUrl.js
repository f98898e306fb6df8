import {cleanEnv} from 'envalid';
import {postgresUrl} from '../config.js';
import {loadEnvironment} from '../loadEnvironment.js';

const LOCAL_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/rollcall_dev';

/** Returns DATABASE_URL for command-line tools. It defaults to the local database unless NODE_ENV is `production`. */
export function getDatabaseUrl() {
    const environment = {NODE_ENV: 'development', ...loadEnvironment()};
    return cleanEnv(environment, {DATABASE_URL: postgresUrl({devDefault: LOCAL_DATABASE_URL, desc: 'PostgreSQL address'})}).DATABASE_URL;
}
