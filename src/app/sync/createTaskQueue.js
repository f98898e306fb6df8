/** Runs asynchronous tasks one at a time. Callers that enqueue a key which is already waiting share that task's result. */
export function createTaskQueue() {
    const waitingResultsByKey = new Map();
    let lastResult = Promise.resolve();

    return {
        enqueue(key, runTask) {
            if (!waitingResultsByKey.has(key)) {
                lastResult = Promise.allSettled([lastResult]).then(() => {
                    waitingResultsByKey.delete(key);
                    return runTask();
                });
                waitingResultsByKey.set(key, lastResult);
            }
            return waitingResultsByKey.get(key);
        },
    };
}
