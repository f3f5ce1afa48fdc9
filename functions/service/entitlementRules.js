import { v5 as createNameBasedUuid } from 'uuid';
import { COMPLIMENTARY_STORE } from '../repository/entitlementRepository.js';

export const PLAN_IDS = ['linnet_premium_yearly', 'linnet_premium_monthly'];

const MAX_RECORD_AGE_MS = 24 * 60 * 60 * 1000;
// The stores keep account tokens derived from this namespace, so it must never change.
const ACCOUNT_TOKEN_NAMESPACE = '6f1d3c0a-52b7-4e19-9a64-c8e07b5d21f3';
const ENDED_STATUS = { expiresAt: null, willRenew: false, suspensionReason: null };

// StoreKit's appAccountToken must be a UUID, which a Firebase uid is not.
export function getAccountToken(uid) {
    return createNameBasedUuid(uid, ACCOUNT_TOKEN_NAMESPACE);
}

export function isPremiumPlan(subscription) {
    return PLAN_IDS.includes(subscription?.productId);
}

/** Returns the fields of a record that come from the store's `subscription`, which may be null. */
export function getRecordStatus(subscription) {
    const { expiresAt, willRenew, suspensionReason } = isPremiumPlan(subscription) ? subscription : ENDED_STATUS;
    return { expiresAt, willRenew, suspensionReason, checkedAt: new Date() };
}

function isComplimentary({ store }) {
    return store === COMPLIMENTARY_STORE;
}

function isPaid({ expiresAt }) {
    return expiresAt !== null && expiresAt > new Date();
}

export function needsStoreCheck(record) {
    const isOld = Date.now() - record.checkedAt.getTime() >= MAX_RECORD_AGE_MS;
    return !isComplimentary(record) && (isOld || !isPaid(record));
}

/** Returns the entitlement that `records` grant together. `suspension` is set only without premium. */
export function summarizeRecords(records) {
    if (records.some(isComplimentary)) {
        return { isPremium: true, expiresAt: null, willRenew: false, suspension: null };
    }
    const paidRecords = records.filter(isPaid);
    if (paidRecords.length > 0) {
        return {
            isPremium: true,
            expiresAt: new Date(Math.max(...paidRecords.map(({ expiresAt }) => expiresAt.getTime()))).toISOString(),
            willRenew: paidRecords.some(({ willRenew }) => willRenew),
            suspension: null,
        };
    }
    const suspendedRecord = records.find(({ suspensionReason }) => suspensionReason !== null);
    return {
        isPremium: false,
        expiresAt: null,
        willRenew: false,
        suspension: suspendedRecord ? { store: suspendedRecord.store, reason: suspendedRecord.suspensionReason } : null,
    };
}
