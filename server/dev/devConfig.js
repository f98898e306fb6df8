import {fileURLToPath} from 'node:url';

export const DEV_CONFIG = {
    hmacKey: 'development-only-hmac-key',
    contactEmail: 'privacy@example.com',
    trustedProxyCount: 0,
    imageDirectory: fileURLToPath(new URL('.images', import.meta.url)),
    codeRequestLimits: {resendIntervalSeconds: 0, perEmailPerHour: 1000, perEmailPerDay: 10_000, perIpPerHour: 10_000},
    isResponseValidationEnabled: true,
};
