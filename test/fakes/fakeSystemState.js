import { createStore } from 'zustand/vanilla';

export function createFakeNetwork({ isOnline = true } = {}) {
    const state = createStore(() => isOnline);
    return {
        setIsOnline: state.setState,
        subscribe(listener) {
            listener(state.getState());
            return state.subscribe((value) => listener(value));
        },
    };
}

export function createFakeLifecycle() {
    const state = createStore(() => true);
    return {
        setIsForeground: state.setState,
        subscribe: (listener) => state.subscribe((value) => listener(value)),
    };
}
