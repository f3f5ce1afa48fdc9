import { applyTimeout } from '../scheduling/timeout';
import { APP_STORES } from '../utilities/account/appStores';
import { PLAN_IDS } from '../utilities/account/plans';

const QUERY_TIMEOUT_MS = 10_000;
// A restore can wait for the user to sign in to the store. A purchase has no timeout, because its sheet stays open.
const RESTORE_TIMEOUT_MS = 120_000;

function createSubscriptionError(code, message, cause) {
    return Object.assign(new Error(message, { cause }), { code });
}

/**
 * The SubscriptionService. `storeBilling` is the client of `store` ('apple' or 'google'). Only the
 * server decides the entitlement, after it has verified a receipt with the store.
 */
export function createSubscription({ store, storeBilling, entitlementApi }) {
    // A purchase is finished only after the server has recorded it, so an interrupted one is not lost.
    async function verifyPurchase({ receipt, transactionId }) {
        const entitlement = await entitlementApi.verifyPurchase({ store, receipt });
        if (!entitlement.isPending) {
            // Premium does not wait for this: StoreKit delivers an unfinished transaction again at the next launch.
            storeBilling.finishPurchase(transactionId).catch(() => {});
        }
        return entitlement;
    }

    /** Resolves to the first premium entitlement that `purchases` grant, or to null. */
    async function findPremiumEntitlement(purchases) {
        for (const purchase of purchases) {
            const entitlement = await verifyPurchase(purchase);
            if (entitlement.isPremium) {
                return entitlement;
            }
        }
        return null;
    }

    return {
        ...APP_STORES[store],

        /** Resolves to `[{ id, period, displayPrice, price, currencyCode }]`. */
        async getPlans() {
            const products = await applyTimeout(storeBilling.getProducts(PLAN_IDS), QUERY_TIMEOUT_MS);
            if (products.length === 0) {
                throw new Error(`The ${store} store has none of the products ${PLAN_IDS.join(', ')}`);
            }
            return PLAN_IDS.flatMap((planId) => products.filter((product) => product.id === planId));
        },

        /** Resolves to `{ status: 'purchased' | 'suspended', entitlement }` or `{ status: 'pending' | 'cancelled' }`. */
        async purchase(planId) {
            const currentEntitlement = await entitlementApi.getEntitlement();
            // The account may have subscribed on another device, whose store this one cannot see.
            if (currentEntitlement.isPremium) {
                return { status: 'purchased', entitlement: currentEntitlement };
            }
            // Play's purchase query omits a suspended subscription, and Play would bill a second one beside it.
            if (currentEntitlement.suspension) {
                return { status: 'suspended', entitlement: currentEntitlement };
            }

            const purchase = await storeBilling.purchase(planId, currentEntitlement.accountToken);
            if (purchase.status !== 'purchased') {
                return { status: purchase.status };
            }

            const entitlement = await verifyPurchase(purchase).catch((error) => {
                throw error.code === 'purchase-in-use'
                    ? error
                    : createSubscriptionError('purchase-unconfirmed', `Verification of ${planId} failed`, error);
            });
            if (entitlement.isPending) {
                return { status: 'pending' };
            }
            if (!entitlement.isPremium) {
                throw createSubscriptionError('purchase-unconfirmed', `The receipt of ${planId} grants no premium`);
            }
            return { status: 'purchased', entitlement };
        },

        /** Resolves to `{ status: 'restored' | 'suspended' | 'nothing-to-restore', entitlement }`. */
        async restore() {
            const purchases = await applyTimeout(storeBilling.restorePurchases(), RESTORE_TIMEOUT_MS);
            const entitlement = (await findPremiumEntitlement(purchases)) ?? (await entitlementApi.getEntitlement());
            if (entitlement.isPremium) {
                return { status: 'restored', entitlement };
            }
            return { status: entitlement.suspension ? 'suspended' : 'nothing-to-restore', entitlement };
        },

        /** Resolves to `{ isPremium, expiresAt, willRenew, suspension }`. */
        async getEntitlement() {
            const entitlement = await entitlementApi.getEntitlement();
            if (entitlement.isPremium) {
                return entitlement;
            }
            // The store may hold a purchase that was approved later or whose verification was interrupted.
            // If that lookup fails, the server's answer stands, and restore() shows the user the reason.
            const recoveredEntitlement = await applyTimeout(storeBilling.getPurchases(), QUERY_TIMEOUT_MS)
                .then(findPremiumEntitlement)
                .catch(() => null);
            return recoveredEntitlement ?? entitlement;
        },
    };
}
