import {bool, cleanEnv, num, port, str, url} from 'envalid';

const VARIABLES = {
    DATABASE_URL: url({desc: 'PostgreSQL address, such as postgres://user:password@host:5432/rollcall'}),
    DATABASE_POOL_SIZE: num({default: 10}),
    HOST: str({default: '0.0.0.0'}),
    PORT: port({default: 3000}),
    TRUSTED_PROXY_COUNT: num({default: 0}),
    LOG_LEVEL: str({default: 'info', choices: ['debug', 'info', 'warn', 'error', 'silent']}),
    IMAGE_DIRECTORY: str({default: undefined}),
    IMAGE_BASE_URL: url({default: undefined}),
    VALIDATE_RESPONSES: bool({default: false}),
};

/** Validates the environment. On a missing or invalid variable, it prints every problem and exits the process. */
export function loadConfig(environment) {
    const variables = cleanEnv(environment, VARIABLES);
    return {
        databaseUrl: variables.DATABASE_URL,
        databasePoolSize: variables.DATABASE_POOL_SIZE,
        host: variables.HOST,
        port: variables.PORT,
        trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
        logLevel: variables.LOG_LEVEL,
        imageDirectory: variables.IMAGE_DIRECTORY,
        imageBaseUrl: variables.IMAGE_BASE_URL,
        isResponseValidationEnabled: variables.VALIDATE_RESPONSES,
    };
}
