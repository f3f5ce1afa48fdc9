import { createSubscription } from '../src/services/subscription';

const PRODUCTS = [
    { id: 'linnet_premium_monthly', period: 'P1M', displayPrice: '$4.99', price: 4.99, currencyCode: 'USD' },
    { id: 'linnet_premium_yearly', period: 'P1Y', displayPrice: '$29.99', price: 29.99, currencyCode: 'USD' },
];
const DEFAULT_BEHAVIOR = {
    purchaseResult: 'purchased',
    isReachable: true,
    delayMs: 0,
    hasEarlierPurchase: false,
    earlierPurchaseState: 'active',
};

function createTransactionId() {
    return `${Date.now()}-${Math.random().toString(36).slice(2)}`;
}

/** Only the verifier in dev/functions accepts these receipts. */
function createPurchase(productId, { transactionId, accountToken = '' }) {
    return { transactionId, receipt: `fake:${productId}:${transactionId}:${accountToken}` };
}

/**
 * The real SubscriptionService over a simulated store. `setBehavior` overrides DEFAULT_BEHAVIOR:
 * - `purchaseResult`: 'purchased', 'pending', 'cancelled' or 'failed'
 * - `isReachable`: false makes every store call reject
 * - `delayMs`: the duration of every store call
 * - `hasEarlierPurchase`: true gives Restore a purchase made on another device
 * - `earlierPurchaseState`: the state of that purchase, such as 'on-hold', 'paused' or 'cancelled'
 */
export function createFakeSubscription({ entitlementApi }) {
    let behavior = DEFAULT_BEHAVIOR;
    const earlierTransactionId = createTransactionId();
    const purchases = [];
    const pendingPurchases = [];

    async function connectToStore() {
        if (behavior.delayMs > 0) {
            await new Promise((resolve) => setTimeout(resolve, behavior.delayMs));
        }
        if (!behavior.isReachable) {
            throw new Error('Simulated store outage');
        }
    }

    const storeBilling = {
        async getProducts() {
            await connectToStore();
            return PRODUCTS;
        },
        async purchase(productId, accountToken) {
            await connectToStore();
            const status = behavior.purchaseResult;
            if (status === 'failed') {
                throw new Error(`Simulated payment failure for productId ${productId}`);
            }
            if (status === 'cancelled') {
                return { status };
            }
            const purchase = createPurchase(productId, { transactionId: createTransactionId(), accountToken });
            (status === 'pending' ? pendingPurchases : purchases).push(purchase);
            return { status, ...purchase };
        },
        async getPurchases() {
            await connectToStore();
            return purchases;
        },
        async restorePurchases() {
            await connectToStore();
            const transactionId = `${behavior.earlierPurchaseState}-${earlierTransactionId}`;
            const earlierPurchase = createPurchase('linnet_premium_yearly', { transactionId });
            return behavior.hasEarlierPurchase ? [...purchases, earlierPurchase] : purchases;
        },
        async finishPurchase() {},
    };

    return {
        ...createSubscription({ store: 'apple', storeBilling, entitlementApi }),
        setBehavior(overrides) {
            behavior = { ...DEFAULT_BEHAVIOR, ...overrides };
        },
        approvePendingPurchases: () => purchases.push(...pendingPurchases.splice(0)),
    };
}
