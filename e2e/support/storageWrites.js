/** A test restarts the app within milliseconds of a change, which no player can do, so a restart first waits for the change to be stored. */

const QUIET_PERIOD_MS = 150;

/** Counts the page's open IndexedDB transactions, which back AsyncStorage in the browser. */
export function trackStorageWrites(page) {
    return page.addInitScript(() => {
        const createTransaction = IDBDatabase.prototype.transaction;
        window.openTransactionCount = 0;

        IDBDatabase.prototype.transaction = function createTrackedTransaction(...parameters) {
            const transaction = createTransaction.apply(this, parameters);
            window.openTransactionCount += 1;
            for (const eventType of ['complete', 'abort']) {
                transaction.addEventListener(eventType, () => {
                    window.openTransactionCount -= 1;
                });
            }
            return transaction;
        };
    });
}

export function waitForStorageWrites(page) {
    return page.evaluate(async (quietPeriodMs) => {
        do {
            await new Promise((resolve) => requestIdleCallback(resolve, {timeout: 2000}));
            await new Promise((resolve) => setTimeout(resolve, quietPeriodMs));
        } while (window.openTransactionCount > 0);
    }, QUIET_PERIOD_MS);
}
