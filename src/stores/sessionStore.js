import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { createPersistedSlice } from './persistedSlice';

const userSchema = z.object({ uid: z.string().min(1), email: z.string().nullable(), hasAppleId: z.boolean() });

const persistence = {
    key: 'session',
    schema: z.object({ lastUser: userSchema.nullable() }),
    migrations: [(user) => ({ lastUser: user })],
    defaults: { lastUser: null },
};

/**
 * `status` is 'loading', 'signedOut' or 'signedIn', and follows Firebase's auth state. Firebase
 * contacts its server before it reports a restored user, which takes up to a minute on a bad
 * network, so `lastUser` is also stored here and used until then.
 */
export function createSessionStore({ services }) {
    const { auth, crashReporter } = services;

    return createStore((set, get) => {
        const slice = createPersistedSlice({ services, ...persistence }, set, get);

        return {
            ...slice,
            status: 'loading',
            user: null,

            async load() {
                await slice.load();
                const { lastUser, status } = get();
                if (lastUser && status === 'loading') {
                    set({ status: 'signedIn', user: lastUser });
                }
            },

            /** Returns the unsubscribe function. */
            subscribeToAuth() {
                return auth.subscribe((user) => {
                    set({ status: user ? 'signedIn' : 'signedOut', user });
                    (user ? slice.replace({ lastUser: user }) : slice.reset()).catch(crashReporter.reportError);
                });
            },

            signOut: () => auth.signOut(),
        };
    });
}
