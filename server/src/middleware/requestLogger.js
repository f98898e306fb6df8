import {randomUUID} from 'node:crypto';
import {pinoHttp} from 'pino-http';

/** A share slug grants access to a roster, and a query string holds what the player typed. */
function redactUrl(url) {
    return url.split('?')[0].replace(/^\/r\/.+/i, '/r/{slug}');
}

/** Logs one line for each request. Headers and bodies hold tokens, codes and email addresses, so they are never logged. */
export function createRequestLogger(logger) {
    return pinoHttp({
        logger,
        genReqId: () => randomUUID(),
        wrapSerializers: false,
        serializers: {
            req: (request) => ({id: request.id, method: request.method, path: redactUrl(request.originalUrl)}),
            res: (response) => ({status: response.statusCode}),
            err: () => undefined,
        },
    });
}
