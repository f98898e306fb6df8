const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 50;

/** Stops accepting connections and resolves when the requests in progress have finished, or after `timeoutMs`. */
export async function closeServer(server, timeoutMs = SHUTDOWN_TIMEOUT_MS) {
    // `close` ends only the connections that are idle at that moment, not those that become idle afterwards.
    const idleInterval = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    const timeout = setTimeout(() => server.closeAllConnections(), timeoutMs);
    await new Promise((resolve) => server.close(resolve));
    clearInterval(idleInterval);
    clearTimeout(timeout);
}

/** Resolves with the name of the first SIGINT or SIGTERM. */
export function waitForShutdownSignal() {
    return new Promise((resolve) => {
        process.once('SIGINT', resolve);
        process.once('SIGTERM', resolve);
    });
}
