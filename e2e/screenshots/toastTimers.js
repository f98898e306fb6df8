/**
 * Runs in the page before the app. A toast's timeout stands still while the page is stalled and during a capture, and expires after that capture.
 * Playwright's clock cannot do this: pausing it would also stop the animations that a capture waits for.
 */
export function installToastTimers() {
    // The two durations of ToastProvider.
    const TOAST_DURATIONS_MS = [3000, 7000];
    const TICK_MS = 100;
    const setNativeTimeout = window.setTimeout;

    // A stalled page drops an interval's ticks, and `clearTimeout` accepts an interval's id.
    function setToastTimeout(callback, durationMs) {
        const startTime = performance.now();
        let remainingMs = durationMs;
        const intervalId = setInterval(() => {
            remainingMs -= window.isCapturing ? 0 : TICK_MS;
            if (remainingMs <= 0 || window.captureEndTime > startTime) {
                clearInterval(intervalId);
                callback();
            }
        }, TICK_MS);
        return intervalId;
    }

    window.setTimeout = (callback, delayMs, ...parameters) =>
        TOAST_DURATIONS_MS.includes(delayMs) ? setToastTimeout(callback, delayMs) : setNativeTimeout(callback, delayMs, ...parameters);
}

/** Keeps the page's toast on screen for as long as `capture` takes, and out of the next capture. */
export async function runWithToastPaused(page, capture) {
    await page.evaluate(() => {
        window.isCapturing = true;
    });
    await capture();
    await page.evaluate(() => {
        window.isCapturing = false;
        window.captureEndTime = performance.now();
    });
}
