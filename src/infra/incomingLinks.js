import {Linking} from 'react-native';

export function createIncomingLinks() {
    // Linking keeps returning the initial URL, and a navigator that remounts after a crash must not open it again.
    let isInitialUrlPending = true;

    return {
        subscribe(listener) {
            if (isInitialUrlPending) {
                isInitialUrlPending = false;
                Linking.getInitialURL().then((url) => url && listener(url));
            }
            const subscription = Linking.addEventListener('url', ({url}) => listener(url));
            return () => subscription.remove();
        },
    };
}
