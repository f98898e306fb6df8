import {DrizzleQueryError} from 'drizzle-orm';
import pino from 'pino';

/** Omits query parameters and PostgreSQL's `detail` field, which can contain email addresses and roster content. */
function serializeError(error) {
    const {name, code, message, stack} = error instanceof DrizzleQueryError ? error.cause : error;
    return {name, code, message, stack};
}

/** Creates a JSON logger that writes to `destination`, or to standard output. */
export function createLogger(level, destination) {
    return pino({level, serializers: {error: serializeError}}, destination);
}
