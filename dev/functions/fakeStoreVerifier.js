const DAY_MS = 24 * 60 * 60 * 1000;

// How each simulated state differs from an active subscription.
const STATES = {
    cancelled: { willRenew: false },
    expired: { expiresAt: null, willRenew: false },
    'on-hold': { expiresAt: null, suspensionReason: 'on-hold' },
    paused: { expiresAt: null, suspensionReason: 'paused' },
    pending: { expiresAt: null, isPending: true },
};

/**
 * Stands in for both stores. It accepts receipts of the form fake:PLAN_ID:UNIQUE_ID[:ACCOUNT_TOKEN] and renews them on
 * every query. A UNIQUE_ID that starts with a key of STATES or with "unreachable" simulates that state.
 */
const fakeStoreVerifier = {
    async getPurchaseId(receipt) {
        return /^fake:\w+:.+$/.test(receipt) ? receipt : null;
    },

    async fetchSubscription(purchaseId) {
        const [, productId, uniqueId, accountToken] = purchaseId.split(':');
        if (uniqueId.startsWith('unreachable')) {
            throw new Error(`Simulated store outage for purchaseId ${purchaseId}`);
        }
        const stateName = Object.keys(STATES).find((name) => uniqueId.startsWith(name));
        const periodDays = productId.endsWith('yearly') ? 365 : 30;
        return {
            productId,
            accountToken,
            expiresAt: new Date(Date.now() + periodDays * DAY_MS),
            willRenew: true,
            suspensionReason: null,
            isPending: false,
            ...STATES[stateName],
        };
    },
};

module.exports = { fakeStoreVerifier };
