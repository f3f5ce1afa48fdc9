import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { createStoredRecord, getUserKey } from './storedRecord';

const userSchema = z.object({ uid: z.string().min(1), email: z.string().nullable(), hasAppleId: z.boolean() });

/**
 * `status` is 'loading', 'signedOut' or 'signedIn', and follows Firebase's auth state. Firebase
 * contacts its server before it reports a restored user, which takes up to a minute on a bad
 * network, so the last known user is also stored here and used until then.
 */
export function createSessionStore({ services }) {
    const { api, auth, crashReporter, socialSignIn, storage } = services;
    const userRecord = createStoredRecord(storage, 'session', { schema: userSchema });
    // Set once a deletion has been requested. If its response is lost, Firebase ends the session by itself.
    let requestedDeletion = null;

    /** Resolves to false only when the user cancels. A failed revocation must not block the deletion. */
    async function revokeAppleToken({ hasAppleId }) {
        if (!hasAppleId || !socialSignIn.providers.includes('apple')) {
            return true;
        }
        return socialSignIn.revokeAppleToken().catch((error) => {
            crashReporter.reportError(error);
            return true;
        });
    }

    async function removeLocalData({ uid, deleteAllPages }) {
        await deleteAllPages();
        const keys = await storage.getAllKeys();
        await storage.multiRemove(keys.filter((key) => key.startsWith(getUserKey(uid, ''))));
    }

    async function endSession() {
        const deletion = requestedDeletion;
        requestedDeletion = null;
        await userRecord.remove();
        if (deletion) {
            await removeLocalData(deletion);
        }
    }

    return createStore((set, get) => ({
        status: 'loading',
        user: null,

        async load() {
            const user = await userRecord.read().catch(crashReporter.reportError);
            if (user && get().status === 'loading') {
                set({ status: 'signedIn', user });
            }
        },

        /** Returns the unsubscribe function. */
        subscribeToAuth() {
            return auth.subscribe((user) => {
                set({ status: user ? 'signedIn' : 'signedOut', user });
                (user ? userRecord.write(user) : endSession()).catch(crashReporter.reportError);
            });
        },

        signOut() {
            requestedDeletion = null;
            return auth.signOut();
        },

        /** Local data is removed only when the session ends, so a failed attempt loses nothing. */
        async deleteAccount({ deleteAllPages }) {
            const { user } = get();
            if (!(await revokeAppleToken(user))) {
                return;
            }
            requestedDeletion = { uid: user.uid, deleteAllPages };
            await api.account.deleteAccount();
            await auth.signOut();
        },
    }));
}
