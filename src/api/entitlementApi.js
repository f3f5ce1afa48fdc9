export function createEntitlementApi(httpClient) {
    return {
        /** Resolves to `{ isPremium, expiresAt, willRenew, suspension, accountToken }`. */
        async getEntitlement() {
            const { data } = await httpClient.post('getEntitlement', {});
            return data;
        },

        /** Resolves to the entitlement after the purchase, plus `isPending`. */
        async verifyPurchase({ store, receipt }) {
            const { data } = await httpClient.post('verifyPurchase', { store, receipt });
            return data;
        },
    };
}
