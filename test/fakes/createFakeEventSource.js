/** A fake of the `network`, `appLifecycle` and `incomingLinks` services. `emit` calls every subscribed listener. */
export function createFakeEventSource() {
    const listeners = new Set();

    return {
        subscribe(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
        emit: (value) => listeners.forEach((listener) => listener(value)),
    };
}
