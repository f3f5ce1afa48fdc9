const DAY_MS = 24 * 60 * 60 * 1000;

/**
 * Stands in for both stores. It accepts receipts of the form fake:PLAN_ID:UNIQUE_ID and renews them on every query.
 * A UNIQUE_ID that starts with "pending", "expired" or "unreachable" simulates that state.
 */
const fakeStoreVerifier = {
    async getPurchaseId(receipt) {
        return /^fake:\w+:.+$/.test(receipt) ? receipt : null;
    },

    async fetchSubscription(purchaseId) {
        const [, productId, uniqueId] = purchaseId.split(':');
        if (uniqueId.startsWith('unreachable')) {
            throw new Error(`Simulated store outage for purchaseId ${purchaseId}`);
        }
        const isPending = uniqueId.startsWith('pending');
        const isActive = !isPending && !uniqueId.startsWith('expired');
        const periodDays = productId.endsWith('yearly') ? 365 : 30;
        return { productId, isPending, expiresAt: isActive ? new Date(Date.now() + periodDays * DAY_MS) : null };
    },
};

module.exports = { fakeStoreVerifier };
