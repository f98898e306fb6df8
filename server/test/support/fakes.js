import {createConsoleMailer} from '../../dev/consoleMailer.js';
import {createLogger} from '../../src/logger.js';

export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A clock that moves only through `advanceTime`. */
export function createFakeClock() {
    let timeMs = Date.now();
    return {
        getCurrentTime: () => new Date(timeMs),
        advanceTime(durationMs) {
            timeMs += durationMs;
        },
    };
}

export function createFakeMailer() {
    return createConsoleMailer(createLogger('silent'));
}
