// CANCELED means that the subscription will not renew; it grants access until its expiryTime.
const ENTITLED_STATES = [
    'SUBSCRIPTION_STATE_ACTIVE',
    'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
    'SUBSCRIPTION_STATE_CANCELED',
];
const SUSPENSION_REASONS = { SUBSCRIPTION_STATE_ON_HOLD: 'on-hold', SUBSCRIPTION_STATE_PAUSED: 'paused' };
// 410 is the answer for a subscription that expired more than 60 days ago.
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];
// The token becomes one segment of a URL path.
const PURCHASE_TOKEN_PATTERN = /^[\w-][\w.-]*$/;
const REQUEST_TIMEOUT_MS = 8000;

/** The store verifier for Google Play. A receipt is a purchase token; `authClient` is from google-auth-library. */
export function createGoogleVerifier({ getSettings, authClient }) {
    async function requestPurchases(method, path) {
        const { playApiUrl, bundleId } = getSettings();
        const url = `${playApiUrl}/androidpublisher/v3/applications/${bundleId}/purchases/${path}`;
        const response = await authClient.request({ method, url, timeout: REQUEST_TIMEOUT_MS });
        return response.data;
    }

    return {
        async getPurchaseId(receipt) {
            return PURCHASE_TOKEN_PATTERN.test(receipt) ? receipt : null;
        },

        async fetchSubscription(purchaseToken) {
            try {
                return parseSubscription(await requestPurchases('GET', `subscriptionsv2/tokens/${purchaseToken}`));
            } catch (error) {
                if (UNKNOWN_TOKEN_STATUSES.includes(error.status)) {
                    return null;
                }
                throw error;
            }
        },

        /** Play refunds a purchase that is not acknowledged within three days. */
        async acknowledgePurchase(purchaseToken, productId) {
            await requestPurchases('POST', `subscriptions/${productId}/tokens/${purchaseToken}:acknowledge`);
        },
    };
}

function parseSubscription({ subscriptionState, acknowledgementState, externalAccountIdentifiers, lineItems }) {
    const [{ productId, expiryTime, autoRenewingPlan }] = lineItems;
    const isEntitled = ENTITLED_STATES.includes(subscriptionState);
    return {
        productId,
        expiresAt: isEntitled ? new Date(expiryTime) : null,
        willRenew: autoRenewingPlan?.autoRenewEnabled === true,
        suspensionReason: SUSPENSION_REASONS[subscriptionState] ?? null,
        accountToken: externalAccountIdentifiers?.obfuscatedExternalAccountId,
        isPending: subscriptionState === 'SUBSCRIPTION_STATE_PENDING',
        needsAcknowledgement: isEntitled && acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
    };
}
