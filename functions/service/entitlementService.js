import * as logger from 'firebase-functions/logger';
import { ApiError } from '../apiError.js';
import {
    getAccountToken,
    getRecordStatus,
    isPremiumPlan,
    needsStoreCheck,
    summarizeRecords,
} from './entitlementRules.js';

/**
 * `storeVerifiers` maps 'apple' and 'google' to an object with these async methods:
 * - `getPurchaseId(receipt)`: the store's stable id of the subscription, or null if `receipt` is invalid.
 * - `fetchSubscription(purchaseId)`: `{ productId, expiresAt, willRenew, suspensionReason, isPending, accountToken,
 *   needsAcknowledgement }`, or null if the store does not know it. `expiresAt` is the Date on which access ends, or
 *   null if it grants no access. `suspensionReason` is 'on-hold' or 'paused' while billing can resume, otherwise null.
 * - `acknowledgePurchase(purchaseId, productId)`: called only when `needsAcknowledgement` is true.
 */
export function createEntitlementService({ accountRepository, entitlementRepository, storeVerifiers }) {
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
        // The account may have been deleted, or the purchase moved, during the store request.
        await entitlementRepository.saveRecordIf(
            { ...record, ...getRecordStatus(subscription) },
            (ownerUid) => ownerUid === record.uid,
        );
    }

    async function readEntitlement(uid) {
        return summarizeRecords(await entitlementRepository.listRecords(uid));
    }

    /** During a store outage an unexpired record stays valid. Without one the answer is unknown, which is a 503. */
    async function checkEntitlement(uid) {
        const records = await entitlementRepository.listRecords(uid);
        const staleRecords = records.filter(needsStoreCheck);
        if (staleRecords.length === 0) {
            return summarizeRecords(records);
        }

        const refreshes = await Promise.allSettled(staleRecords.map(refreshRecord));
        const failedRefresh = refreshes.find(({ status }) => status === 'rejected');
        const entitlement = await readEntitlement(uid);
        if (failedRefresh && !entitlement.isPremium) {
            throw failedRefresh.reason;
        }
        return entitlement;
    }

    async function getEntitlement(uid) {
        const entitlement = await checkEntitlement(uid);
        const accountToken = getAccountToken(uid);
        // The app asks before each purchase. The token is a one-way hash, so findBuyerUid needs this index.
        if (!entitlement.isPremium) {
            await entitlementRepository.saveAccountToken(accountToken, uid);
        }
        return { ...entitlement, accountToken };
    }

    async function requirePremium(uid) {
        const { isPremium } = await checkEntitlement(uid);
        if (!isPremium) {
            throw new ApiError(403, 'premium-required', 'The account has no active subscription');
        }
    }

    /** Returns the uid of the existing account that paid for `subscription`, or null. */
    async function findBuyerUid({ accountToken }, callerUid) {
        if (accountToken === getAccountToken(callerUid)) {
            return callerUid;
        }
        const uid = accountToken && (await entitlementRepository.findUidByAccountToken(accountToken));
        return uid && (await accountRepository.hasUser(uid)) ? uid : null;
    }

    /** Records the purchase for its buyer, whoever sends it. Without a buyer, it belongs to the first sender. */
    async function verifyPurchase(uid, { store, receipt }) {
        const purchaseId = await callStore(store, (verifier) => verifier.getPurchaseId(receipt));
        const subscription =
            purchaseId && (await callStore(store, (verifier) => verifier.fetchSubscription(purchaseId)));
        if (!isPremiumPlan(subscription)) {
            throw new ApiError(400, 'invalid-receipt', `receipt is not a Linnet subscription in store "${store}"`);
        }

        // Before the write: a client that already has premium would not retry a failed acknowledgement.
        await acknowledgeIfNeeded({ store, purchaseId }, subscription);

        const buyerUid = await findBuyerUid(subscription, uid);
        const record = { uid: buyerUid ?? uid, store, purchaseId, ...getRecordStatus(subscription) };
        // A buyer replaces the owner: Apple reuses the purchase id when a lapsed subscriber pays from another account.
        const isSaved = await entitlementRepository.saveRecordIf(
            record,
            (ownerUid) => buyerUid !== null || ownerUid === undefined || ownerUid === uid,
        );
        if (!isSaved || record.uid !== uid) {
            throw new ApiError(409, 'purchase-in-use', 'receipt belongs to another account');
        }
        const entitlement = await readEntitlement(uid);
        return { ...entitlement, accountToken: getAccountToken(uid), isPending: subscription.isPending };
    }

    return { getEntitlement, requirePremium, verifyPurchase };
}
