/** The page's path is the link that launched the app. An `incominglink` event on `window` delivers its `detail` to the running app. */
export const incomingLinks = {
    subscribe(listener) {
        const {pathname, search} = window.location;
        if (pathname !== '/') {
            // A reload stands for a restart, which does not open the link again.
            window.history.replaceState(null, '', '/');
            queueMicrotask(() => listener(`${window.previewApiUrl}${pathname}${search}`));
        }

        const reportLink = ({detail}) => listener(detail);
        window.addEventListener('incominglink', reportLink);
        return () => window.removeEventListener('incominglink', reportLink);
    },
};
