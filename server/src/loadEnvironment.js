import dotenv from 'dotenv';

/** Returns the environment variables, with `server/.env` supplying those that are not set. */
export function loadEnvironment() {
    dotenv.config({path: new URL('../.env', import.meta.url), quiet: true});
    return process.env;
}
