export const network = {
    subscribe(listener) {
        const abortController = new AbortController();
        const reportState = () => listener(navigator.onLine);

        window.addEventListener('online', reportState, {signal: abortController.signal});
        window.addEventListener('offline', reportState, {signal: abortController.signal});
        reportState();
        return () => abortController.abort();
    },
};
