import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { createTaskQueue } from '../scheduling/taskQueue';
import { entitlementSchema, isPremiumAt } from '../utilities/account/entitlement';
import { createPersistedSlice } from './persistedSlice';
import { getUserKey } from './storedRecord';

const persistence = {
    schema: z.object({ entitlement: entitlementSchema.nullable() }),
    migrations: [(entitlement) => ({ entitlement: { ...entitlement, willRenew: true, suspension: null } })],
    defaults: { entitlement: null },
};

/**
 * `entitlement` is the cached answer of the server, and `hasPremium` decides the routing.
 * `hasRefreshed` turns true when the first refresh has succeeded or failed.
 */
export function createEntitlementStore({ services, uid }) {
    const { crashReporter, subscription } = services;
    // Closing the store's sheet starts a refresh, whose older answer must not overwrite the purchase.
    const enqueue = createTaskQueue();

    return createStore((set, get) => {
        const slice = createPersistedSlice({ services, key: getUserKey(uid, 'entitlement'), ...persistence }, set, get);

        function applyEntitlement(entitlement) {
            set({ entitlement, hasPremium: isPremiumAt(entitlement, Date.now()) });
        }

        async function saveEntitlement({ isPremium, expiresAt, willRenew, suspension }) {
            const entitlement = { isPremium, expiresAt, willRenew, suspension, checkedAt: new Date().toISOString() };
            applyEntitlement(entitlement);
            await slice.replace({ entitlement }).catch(crashReporter.reportError);
        }

        async function saveResult({ status, entitlement }) {
            if (entitlement) {
                await saveEntitlement(entitlement);
            }
            return status;
        }

        async function refreshEntitlement() {
            try {
                await saveEntitlement(await subscription.getEntitlement());
            } catch {
                // The server is unreachable, so the cache decides for as long as it is valid.
                applyEntitlement(get().entitlement);
            }
            set({ hasRefreshed: true });
        }

        return {
            ...slice,
            hasPremium: false,
            hasRefreshed: false,

            async load() {
                await slice.load();
                applyEntitlement(get().entitlement);
            },

            /** Never rejects. */
            refresh: () => enqueue(refreshEntitlement),

            /** Resolves to 'purchased', 'suspended', 'pending' or 'cancelled'. */
            purchase: (planId) => enqueue(() => subscription.purchase(planId).then(saveResult)),

            /** Resolves to 'restored', 'suspended' or 'nothing-to-restore'. */
            restore: () => enqueue(() => subscription.restore().then(saveResult)),
        };
    });
}
