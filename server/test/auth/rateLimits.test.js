import {describe, expect, it, vi} from 'vitest';
import {generateEmail, setUpTestServer} from '../support/testServer.js';

const LOOSE_LIMITS = {resendIntervalSeconds: 0, perEmailPerHour: 100, perEmailPerDay: 100, perIpPerHour: 100};

function setUpLimitedServer(limits, config) {
    const server = setUpTestServer({config: {codeRequestLimits: {...LOOSE_LIMITS, ...limits}, ...config}});
    return {server, sendRequest: (email) => server.guest.post('/auth/request-code').send({email})};
}

describe.each([
    {limits: {resendIntervalSeconds: 30}, windowSeconds: 30},
    {limits: {perEmailPerHour: 1}, windowSeconds: 3600},
    {limits: {resendIntervalSeconds: 30, perEmailPerDay: 1}, windowSeconds: 86_400},
])('email limits $limits', ({limits, windowSeconds}) => {
    const {server, sendRequest} = setUpLimitedServer(limits);

    it('reports the time until every limit allows a request', async () => {
        const email = generateEmail();
        await sendRequest(email).expect(200);

        const response = await sendRequest(email.toUpperCase()).expect(429);

        expect(response.body.error.details.retryAfterSeconds / windowSeconds).toBeCloseTo(1, 0);
    });

    it('allows an immediate retry after a delivery failure', async () => {
        const email = generateEmail();
        vi.spyOn(server.mailer, 'sendCode').mockRejectedValueOnce(new Error('connection refused'));
        await sendRequest(email).expect(503);

        expect((await sendRequest(email)).status).toBe(200);
    });
});

describe('the IP address limit without a proxy', () => {
    const {sendRequest} = setUpLimitedServer({perIpPerHour: 1});

    it('ignores X-Forwarded-For', async () => {
        await sendRequest(generateEmail()).set('X-Forwarded-For', '192.0.2.1').expect(200);

        expect((await sendRequest(generateEmail()).set('X-Forwarded-For', '192.0.2.2')).status).toBe(429);
    });
});

describe('the IP address limit behind a proxy', () => {
    const {server, sendRequest} = setUpLimitedServer({perIpPerHour: 1}, {trustedProxyCount: 1});

    it('counts a request whose delivery failed', async () => {
        vi.spyOn(server.mailer, 'sendCode').mockRejectedValueOnce(new Error('mailbox is unavailable'));
        await sendRequest(generateEmail()).set('X-Forwarded-For', '192.0.2.3').expect(503);

        expect((await sendRequest(generateEmail()).set('X-Forwarded-For', '192.0.2.3')).status).toBe(429);
    });

    it('counts each forwarded address separately', async () => {
        await sendRequest(generateEmail()).set('X-Forwarded-For', '192.0.2.1').expect(200);

        expect((await sendRequest(generateEmail()).set('X-Forwarded-For', '192.0.2.2')).status).toBe(200);
    });
});
