import {
    AppStoreServerAPIClient,
    AutoRenewStatus,
    Environment,
    SignedDataVerifier,
    Status,
    VerificationException,
} from '@apple/app-store-server-library';

// App Review and TestFlight buy in Sandbox. The library's other two environments skip signature verification.
const TRUSTED_ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX];
const REQUEST_TIMEOUT_MS = 8000;

/** The store verifier for the App Store. A receipt is a signed StoreKit 2 transaction (JWS). */
export function createAppleVerifier({ getSettings }) {
    function createSignatureVerifier(environment) {
        const { appleRootCertificate, bundleId, appleAppId } = getSettings();
        const rootCertificates = [Buffer.from(appleRootCertificate, 'base64')];
        // No OCSP request: a receipt only identifies the purchase, and its status always comes from Apple's API.
        const enableOnlineChecks = false;
        return new SignedDataVerifier(rootCertificates, enableOnlineChecks, environment, bundleId, Number(appleAppId));
    }

    return {
        async getPurchaseId(receipt) {
            for (const environment of TRUSTED_ENVIRONMENTS) {
                const transaction = await decodeReceipt(createSignatureVerifier(environment), receipt);
                if (transaction) {
                    return `${environment}:${transaction.originalTransactionId}`;
                }
            }
            return null;
        },

        async fetchSubscription(purchaseId) {
            const [environment, originalTransactionId] = purchaseId.split(':');
            const statusItem = await fetchStatusItem(
                new AppleApiClient(getSettings(), environment),
                originalTransactionId,
            );
            if (!statusItem) {
                return null;
            }
            const signatureVerifier = createSignatureVerifier(environment);
            const transaction = await signatureVerifier.verifyAndDecodeTransaction(statusItem.signedTransactionInfo);
            const renewalInfo = await signatureVerifier.verifyAndDecodeRenewalInfo(statusItem.signedRenewalInfo);
            const willRenew = renewalInfo.autoRenewStatus === AutoRenewStatus.ON;
            return {
                productId: transaction.productId,
                expiresAt: getExpiryDate(statusItem.status, transaction, renewalInfo),
                willRenew,
                suspensionReason: willRenew && statusItem.status === Status.BILLING_RETRY ? 'on-hold' : null,
                accountToken: transaction.appAccountToken?.toLowerCase(),
                // StoreKit creates no transaction until a pending purchase is approved.
                isPending: false,
                needsAcknowledgement: false,
            };
        },
    };
}

/** Apple's client with a request timeout and a configurable base URL, neither of which the base class has. */
class AppleApiClient extends AppStoreServerAPIClient {
    constructor({ applePrivateKey, appleKeyId, appleIssuerId, bundleId, appleApiUrls }, environment) {
        super(applePrivateKey, appleKeyId, appleIssuerId, bundleId, environment);
        this.apiUrl = appleApiUrls[environment];
    }

    makeFetchRequest(path, queryParameters, method, body, headers) {
        const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
        return fetch(`${this.apiUrl}${path}?${queryParameters}`, { method, body, headers, signal });
    }
}

async function decodeReceipt(signatureVerifier, receipt) {
    try {
        return await signatureVerifier.verifyAndDecodeTransaction(receipt);
    } catch (error) {
        if (error instanceof VerificationException) {
            return null;
        }
        throw error;
    }
}

async function fetchStatusItem(apiClient, originalTransactionId) {
    try {
        const { data: subscriptionGroups = [] } = await apiClient.getAllSubscriptionStatuses(originalTransactionId);
        return subscriptionGroups
            .flatMap((group) => group.lastTransactions)
            .find((statusItem) => statusItem.originalTransactionId === originalTransactionId);
    } catch (error) {
        if (error.httpStatusCode === 404) {
            return null;
        }
        throw new Error(`App Store Server API request failed: ${error.httpStatusCode ?? error.message}`, {
            cause: error,
        });
    }
}

function getExpiryDate(status, transaction, renewalInfo) {
    switch (status) {
        case Status.ACTIVE:
            return new Date(transaction.expiresDate);
        case Status.BILLING_GRACE_PERIOD:
            return new Date(renewalInfo.gracePeriodExpiresDate);
        default:
            return null;
    }
}
