import NetInfo from '@react-native-community/netinfo';

// The library's reachability probe calls a third-party host. Whether the API answers is what matters, and each request finds that out.
NetInfo.configure({reachabilityShouldRun: () => false});

export const network = {
    /** An unknown state counts as online, so that requests are attempted. The native modules report it with `isConnected: false`. */
    subscribe: (listener) => NetInfo.addEventListener(({type}) => listener(type !== 'none')),
};
