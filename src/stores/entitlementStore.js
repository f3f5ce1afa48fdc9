import { createStore } from 'zustand/vanilla';
import { entitlementSchema, isPremiumAt } from '../utilities/account/entitlement';
import { createTaskQueue } from '../utilities/taskQueue';
import { createStoredRecord, getUserKey } from './storedRecord';

/**
 * `entitlement` is the cached answer of the server, and `hasPremium` decides the routing.
 * `hasRefreshed` turns true when the first refresh has succeeded or failed.
 */
export function createEntitlementStore({ services, uid }) {
    const { crashReporter, storage, subscription } = services;
    const entitlementRecord = createStoredRecord(storage, getUserKey(uid, 'entitlement'), entitlementSchema);
    // Closing the store's sheet starts a refresh, whose older answer must not overwrite the purchase.
    const enqueue = createTaskQueue();

    return createStore((set, get) => {
        function applyEntitlement(entitlement) {
            set({ entitlement, hasPremium: isPremiumAt(entitlement, Date.now()) });
        }

        async function saveEntitlement({ isPremium, expiresAt }) {
            const entitlement = { isPremium, expiresAt, checkedAt: new Date().toISOString() };
            applyEntitlement(entitlement);
            await entitlementRecord.write(entitlement).catch(crashReporter.reportError);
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
            entitlement: null,
            hasPremium: false,
            hasRefreshed: false,

            async load() {
                applyEntitlement((await entitlementRecord.read().catch(crashReporter.reportError)) ?? null);
            },

            /** Never rejects. */
            refresh: () => enqueue(refreshEntitlement),

            /** Resolves to 'purchased', 'pending' or 'cancelled'. */
            purchase: (planId) => enqueue(() => subscription.purchase(planId).then(saveResult)),

            /** Resolves to 'restored' or 'nothing-to-restore'. */
            restore: () => enqueue(() => subscription.restore().then(saveResult)),
        };
    });
}
