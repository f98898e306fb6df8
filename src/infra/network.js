import NetInfo from '@react-native-community/netinfo';

// The library's reachability probe calls a third-party host. Whether the API answers is what matters, and each request finds that out.
NetInfo.configure({reachabilityShouldRun: () => false});

export const network = {
    /** An unknown state counts as online, so that requests are attempted. */
    subscribe: (listener) => NetInfo.addEventListener(({isConnected}) => listener(isConnected !== false)),
};
