import {cleanEnv, makeValidator, str} from 'envalid';
import pickBy from 'lodash/pickBy.js';
import {isValidEmail, normalizeEmail} from '../domain/email.js';

const MIN_SECRET_LENGTH = 32;

// envalid's own `url` validator would print an invalid value, password included.
function createUrlValidator(...schemes) {
    return makeValidator((value) => {
        if (!URL.canParse(value) || !schemes.some((scheme) => value.startsWith(scheme))) {
            throw new Error(`must be a URL that starts with ${schemes.join(' or ')} and has its special characters percent-encoded`);
        }
        return value;
    });
}

function createIntegerValidator(minimum) {
    return makeValidator((value) => {
        if (!/^\d+$/.test(value) || Number(value) < minimum) {
            throw new Error(`must be an integer of at least ${minimum}, received "${value}"`);
        }
        return Number(value);
    });
}

const secret = makeValidator((value) => {
    if (value.length < MIN_SECRET_LENGTH) {
        throw new Error(`must have at least ${MIN_SECRET_LENGTH} characters, received ${value.length}`);
    }
    return value;
});

const sender = makeValidator((value) => {
    if (!value.includes('@')) {
        throw new Error(`must contain an email address, received "${value}"`);
    }
    return value;
});

const emailAddress = makeValidator((value) => {
    if (!isValidEmail(value)) {
        throw new Error(`must be one email address without a display name, received "${value}"`);
    }
    return normalizeEmail(value);
});

const commaSeparatedList = makeValidator((value) => value.split(/[\s,]+/).filter(Boolean));
export const postgresUrl = createUrlValidator('postgres://', 'postgresql://');
const smtpUrl = createUrlValidator('smtps://', 'smtp://');
const httpUrl = createUrlValidator('https://', 'http://');
const nonNegativeInteger = createIntegerValidator(0);
const positiveInteger = createIntegerValidator(1);

const VARIABLES = {
    DATABASE_URL: postgresUrl({desc: 'PostgreSQL address', example: 'postgres://user:password@host:5432/rollcall'}),
    HMAC_KEY: secret({desc: 'key for hashing one-time codes; generate one with `openssl rand -hex 32`'}),
    SMTP_URL: smtpUrl({desc: 'mail server', example: 'smtps://user:password@host:465'}),
    MAIL_FROM: sender({desc: 'sender of one-time codes', example: 'Rollcall <no-reply@example.com>'}),
    CONTACT_EMAIL: emailAddress({desc: 'address of the operator, shown on the privacy and account deletion pages', example: 'privacy@example.com'}),
    TRUSTED_PROXY_COUNT: nonNegativeInteger({desc: 'number of proxies in front of the server', example: '1'}),
    HOST: str({default: '0.0.0.0'}),
    PORT: nonNegativeInteger({default: 3000}),
    DATABASE_POOL_SIZE: positiveInteger({default: 10}),
    LOG_LEVEL: str({default: 'info', choices: ['debug', 'info', 'warn', 'error', 'silent']}),
    IMAGE_DIRECTORY: str({default: undefined}),
    IMAGE_BASE_URL: httpUrl({default: undefined}),
    CODE_RESEND_INTERVAL_SECONDS: nonNegativeInteger({default: 30}),
    CODE_LIMIT_PER_EMAIL_PER_HOUR: positiveInteger({default: 5}),
    CODE_LIMIT_PER_EMAIL_PER_DAY: positiveInteger({default: 10}),
    CODE_LIMIT_PER_IP_PER_HOUR: positiveInteger({default: 100}),
    IOS_APP_ID: str({default: undefined}),
    ANDROID_PACKAGE_NAME: str({default: 'com.rollcall.app'}),
    ANDROID_CERTIFICATE_FINGERPRINTS: commaSeparatedList({default: undefined}),
};

/** Validates the environment, in which an empty variable counts as unset. On a missing or invalid variable, it prints every problem and exits the process. */
export function loadConfig(environment) {
    const variables = cleanEnv(pickBy(environment), VARIABLES);
    return {
        databaseUrl: variables.DATABASE_URL,
        hmacKey: variables.HMAC_KEY,
        smtpUrl: variables.SMTP_URL,
        mailFrom: variables.MAIL_FROM,
        contactEmail: variables.CONTACT_EMAIL,
        host: variables.HOST,
        port: variables.PORT,
        trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
        databasePoolSize: variables.DATABASE_POOL_SIZE,
        logLevel: variables.LOG_LEVEL,
        imageDirectory: variables.IMAGE_DIRECTORY,
        imageBaseUrl: variables.IMAGE_BASE_URL,
        codeRequestLimits: {
            resendIntervalSeconds: variables.CODE_RESEND_INTERVAL_SECONDS,
            perEmailPerHour: variables.CODE_LIMIT_PER_EMAIL_PER_HOUR,
            perEmailPerDay: variables.CODE_LIMIT_PER_EMAIL_PER_DAY,
            perIpPerHour: variables.CODE_LIMIT_PER_IP_PER_HOUR,
        },
        iosAppId: variables.IOS_APP_ID,
        androidPackageName: variables.ANDROID_PACKAGE_NAME,
        androidCertificateFingerprints: variables.ANDROID_CERTIFICATE_FINGERPRINTS,
        isResponseValidationEnabled: false,
    };
}
