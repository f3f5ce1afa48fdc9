import * as logger from 'firebase-functions/logger';
import { v5 as createNameBasedUuid } from 'uuid';
import { ApiError } from '../apiError.js';

const PLAN_IDS = ['linnet_premium_yearly', 'linnet_premium_monthly'];
const MAX_RECORD_AGE_MS = 24 * 60 * 60 * 1000;
// The stores keep account tokens derived from this namespace, so it must never change.
const ACCOUNT_TOKEN_NAMESPACE = '6f1d3c0a-52b7-4e19-9a64-c8e07b5d21f3';

/**
 * `storeVerifiers` maps 'apple' and 'google' to an object with these async methods:
 * - `getPurchaseId(receipt)`: the store's stable id of the subscription, or null if `receipt` is invalid.
 * - `fetchSubscription(purchaseId)`: `{ productId, expiresAt, isPending, accountToken, needsAcknowledgement }`, or null
 *   if the store does not know it. `expiresAt` is the Date on which access ends, or null if it grants no access.
 * - `acknowledgePurchase(purchaseId, productId)`: called only when `needsAcknowledgement` is true.
 */
export function createEntitlementService({ entitlementRepository, storeVerifiers }) {
    async function callStore(store, operation) {
        try {
            return await operation(storeVerifiers[store]);
        } catch (error) {
            logger.error(`Request to store "${store}" failed: ${error.stack}`);
            throw new ApiError(503, 'store-unavailable', `Request to store "${store}" failed`);
        }
    }

    async function acknowledgeIfNeeded({ store, purchaseId }, subscription) {
        if (subscription?.needsAcknowledgement) {
            await callStore(store, (verifier) => verifier.acknowledgePurchase(purchaseId, subscription.productId));
        }
    }

    async function refreshRecord(record) {
        const subscription = await callStore(record.store, (verifier) => verifier.fetchSubscription(record.purchaseId));
        // A purchase that was pending may have been paid since.
        await acknowledgeIfNeeded(record, subscription);
        const expiresAt = isPremiumPlan(subscription) ? subscription.expiresAt : null;
        // The account may have been deleted, or the purchase moved, during the store request.
        await entitlementRepository.saveRecordIf(
            { ...record, expiresAt, checkedAt: new Date() },
            (ownerUid) => ownerUid === record.uid,
        );
    }

    async function readEntitlement(uid) {
        return summarizeRecords(uid, await entitlementRepository.listRecords(uid));
    }

    /** During a store outage an unexpired record stays valid. Without one the answer is unknown, which is a 503. */
    async function getEntitlement(uid) {
        const records = await entitlementRepository.listRecords(uid);
        const staleRecords = records.filter(isStale);
        if (staleRecords.length === 0) {
            return summarizeRecords(uid, records);
        }

        const refreshes = await Promise.allSettled(staleRecords.map(refreshRecord));
        const failedRefresh = refreshes.find(({ status }) => status === 'rejected');
        const entitlement = await readEntitlement(uid);
        if (failedRefresh && !entitlement.isPremium) {
            throw failedRefresh.reason;
        }
        return entitlement;
    }

    async function requirePremium(uid) {
        const { isPremium } = await getEntitlement(uid);
        if (!isPremium) {
            throw new ApiError(403, 'premium-required', 'The account has no active subscription');
        }
    }

    async function verifyPurchase(uid, { store, receipt }) {
        const purchaseId = await callStore(store, (verifier) => verifier.getPurchaseId(receipt));
        const subscription =
            purchaseId && (await callStore(store, (verifier) => verifier.fetchSubscription(purchaseId)));
        if (!isPremiumPlan(subscription)) {
            throw new ApiError(400, 'invalid-receipt', `receipt is not a Linnet subscription in store "${store}"`);
        }

        // Before the write: a client that already has premium would not retry a failed acknowledgement.
        await acknowledgeIfNeeded({ store, purchaseId }, subscription);

        const { expiresAt, isPending, accountToken } = subscription;
        // Apple reuses the purchase id when a lapsed subscriber pays again from another Linnet account.
        const isBuyer = accountToken === getAccountToken(uid);
        const isSaved = await entitlementRepository.saveRecordIf(
            { uid, store, purchaseId, expiresAt, checkedAt: new Date() },
            (ownerUid) => ownerUid === undefined || ownerUid === uid || isBuyer,
        );
        if (!isSaved) {
            throw new ApiError(409, 'purchase-in-use', 'receipt belongs to another account');
        }
        return { ...(await readEntitlement(uid)), isPending };
    }

    return { getEntitlement, requirePremium, verifyPurchase };
}

function isPremiumPlan(subscription) {
    return PLAN_IDS.includes(subscription?.productId);
}

function isActive({ expiresAt }) {
    return expiresAt !== null && expiresAt > new Date();
}

function isStale(record) {
    return !isActive(record) || Date.now() - record.checkedAt.getTime() >= MAX_RECORD_AGE_MS;
}

// StoreKit's appAccountToken must be a UUID, which a Firebase uid is not.
function getAccountToken(uid) {
    return createNameBasedUuid(uid, ACCOUNT_TOKEN_NAMESPACE);
}

function summarizeRecords(uid, records) {
    const expiryTimes = records.filter(isActive).map(({ expiresAt }) => expiresAt.getTime());
    const isPremium = expiryTimes.length > 0;
    return {
        isPremium,
        expiresAt: isPremium ? new Date(Math.max(...expiryTimes)).toISOString() : null,
        accountToken: getAccountToken(uid),
    };
}
