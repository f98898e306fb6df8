const INITIAL_DELAY_MS = 2000;
const MAX_DELAY_MS = 5 * 60 * 1000;

/** Exponential backoff in milliseconds. Jitter of up to half the delay spreads the retries of devices after a shared outage. */
export function getRetryDelay(failureCount) {
    const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
    return delayMs * (1 - Math.random() / 2);
}
