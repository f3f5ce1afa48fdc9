import NetInfo from '@react-native-community/netinfo';

export function createNetwork() {
    // The reachability probe would contact a third-party host.
    NetInfo.configure({ reachabilityShouldRun: () => false });

    return {
        /** Calls `listener(isOnline)` with the current state and on each change. Returns an unsubscribe function. */
        subscribe: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
    };
}
