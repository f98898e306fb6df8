import {AppState} from 'react-native';

export const appLifecycle = {
    subscribe(listener) {
        const subscription = AppState.addEventListener('change', (appState) => listener(appState === 'active'));
        return () => subscription.remove();
    },
};
