import { createStore } from 'zustand/vanilla';

export const TEST_USER = { uid: 'test-uid', email: 'tester@example.com', hasAppleId: false };

/** Starts signed in as `user`, or signed out when `user` is null. Every sign-in gives TEST_USER. */
export function createFakeAuth(user = TEST_USER) {
    const state = createStore(() => ({ user }));
    const setUser = (nextUser) => state.setState({ user: nextUser });

    return {
        setUser,
        subscribe(listener) {
            listener(state.getState().user);
            return state.subscribe((nextState) => listener(nextState.user));
        },
        signInWithCustomToken: jest.fn(async () => setUser(TEST_USER)),
        signInWithProviderToken: jest.fn(async () => setUser(TEST_USER)),
        signOut: async () => setUser(null),
    };
}
