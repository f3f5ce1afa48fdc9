import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { createTaskQueue } from '../scheduling/taskQueue';
import { RequestError } from '../utilities/requestError';
import { getUserDirectory } from './pageRepository';
import { createPersistedSlice } from './persistedSlice';
import { getUserKey } from './storedRecord';

// After this time, a request that has not deleted the account is no longer running on the server.
const REQUEST_LIFETIME_MS = 5 * 60 * 1000;

const persistence = {
    key: 'accountDeletions',
    schema: z.object({ requests: z.array(z.object({ uid: z.string().min(1), sentAt: z.iso.datetime() })) }),
    defaults: { requests: [] },
};

const getOtherRequests = ({ requests }, uid) => requests.filter((request) => request.uid !== uid);

/**
 * Deletes an account, and its data on this device once the server has confirmed the deletion. `requests` holds those
 * whose outcome is unknown: a failed request may have reached the server, and a session can end for other reasons.
 */
export function createAccountDeletionStore({ services }, sessionStore) {
    const { api, auth, crashReporter, fileCache, mediaStore, socialSignIn, storage } = services;
    const enqueue = createTaskQueue();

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

    async function removeLocalData(uid) {
        const keys = await storage.getAllKeys();
        await storage.multiRemove(keys.filter((key) => key.startsWith(getUserKey(uid, ''))));
        await mediaStore.removeDirectory(getUserDirectory(uid));
        await fileCache.removeAllFiles();
    }

    function reportUnexpectedError(error) {
        if (!(error instanceof RequestError)) {
            crashReporter.reportError(error);
        }
    }

    return createStore((set, get) => {
        const slice = createPersistedSlice({ services, ...persistence }, set, get);
        const removeRequest = (uid) => slice.save((state) => ({ requests: getOtherRequests(state, uid) }));

        async function completeDeletion(uid) {
            if (sessionStore.getState().user?.uid === uid) {
                await auth.signOut();
            }
            await removeLocalData(uid);
            await removeRequest(uid);
        }

        async function settleRequest({ uid, sentAt }) {
            if (await api.account.isAccountDeleted(uid)) {
                await completeDeletion(uid);
            } else if (Date.now() - Date.parse(sentAt) > REQUEST_LIFETIME_MS) {
                // A newer request for `uid` may have been sent in the meantime.
                await slice.save(({ requests }) => ({ requests: requests.filter((other) => other.sentAt !== sentAt) }));
            }
        }

        return {
            ...slice,

            async deleteAccount() {
                const { user } = sessionStore.getState();
                if (!(await revokeAppleToken(user))) {
                    return;
                }
                const request = { uid: user.uid, sentAt: new Date().toISOString() };
                await slice.save((state) => ({ requests: [...getOtherRequests(state, user.uid), request] }));
                try {
                    await api.account.deleteAccount();
                } catch (error) {
                    // Not awaited: without a connection it would only delay the error message.
                    get().settleRequests();
                    throw error;
                }
                await completeDeletion(user.uid);
            },

            /** Asks the server for the outcome of each of `requests`. Never rejects. */
            settleRequests: () =>
                enqueue(async () => {
                    for (const request of get().requests) {
                        await settleRequest(request).catch(reportUnexpectedError);
                    }
                }),
        };
    });
}
