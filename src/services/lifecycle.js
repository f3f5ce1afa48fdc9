import { AppState } from 'react-native';

export function createLifecycle() {
    return {
        /** Calls `listener(isForeground)` on each change. Returns an unsubscribe function. */
        subscribe(listener) {
            const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
            return () => subscription.remove();
        },
    };
}
