import { PLAN_IDS } from '../utilities/account/plans';

const STORES = {
    apple: { storeName: 'the App Store', manageUrl: 'https://apps.apple.com/account/subscriptions' },
    google: { storeName: 'Google Play', manageUrl: 'https://play.google.com/store/account/subscriptions' },
};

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
            await storeBilling.finishPurchase(transactionId);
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
        ...STORES[store],

        /** Resolves to `[{ id, period, displayPrice, price }]`. */
        async getPlans() {
            const products = await storeBilling.getProducts(PLAN_IDS);
            if (products.length === 0) {
                throw new Error(`The ${store} store has none of the products ${PLAN_IDS.join(', ')}`);
            }
            return PLAN_IDS.flatMap((planId) => products.filter((product) => product.id === planId));
        },

        /** Resolves to `{ status: 'purchased', entitlement }` or `{ status: 'pending' | 'cancelled' }`. */
        async purchase(planId) {
            const currentEntitlement = await entitlementApi.getEntitlement();
            // The account may have subscribed on another device, whose store this one cannot see.
            if (currentEntitlement.isPremium) {
                return { status: 'purchased', entitlement: currentEntitlement };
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

        /** Resolves to `{ status: 'restored', entitlement }` or `{ status: 'nothing-to-restore' }`. */
        async restore() {
            const entitlement =
                (await findPremiumEntitlement(await storeBilling.restorePurchases())) ??
                (await entitlementApi.getEntitlement());
            return entitlement.isPremium ? { status: 'restored', entitlement } : { status: 'nothing-to-restore' };
        },

        /** Resolves to `{ isPremium, expiresAt }`. */
        async getEntitlement() {
            const entitlement = await entitlementApi.getEntitlement();
            if (entitlement.isPremium) {
                return entitlement;
            }
            // The store may hold a purchase that was approved later or whose verification was interrupted.
            // If that lookup fails, the server's answer stands, and restore() shows the user the reason.
            const recoveredEntitlement = await storeBilling
                .getPurchases()
                .then(findPremiumEntitlement)
                .catch(() => null);
            return recoveredEntitlement ?? entitlement;
        },
    };
}
