import {DrizzleQueryError} from 'drizzle-orm';
import pino from 'pino';

const BUFFER_BYTE_COUNT = 8192;
const FLUSH_INTERVAL_MS = 200;

/** Omits query parameters and PostgreSQL's `detail` field, which can contain email addresses and roster content. */
function serializeError(error) {
    const {name, code, message, stack} = error instanceof DrizzleQueryError ? error.cause : error;
    return {name, code, message, stack};
}

/** Standard output without one system call for each request. pino flushes it when the process exits. */
export function createBufferedDestination() {
    return pino.destination({sync: false, minLength: BUFFER_BYTE_COUNT, periodicFlush: FLUSH_INTERVAL_MS});
}

export function createLogger(level, destination) {
    return pino({level, serializers: {error: serializeError}}, destination);
}
