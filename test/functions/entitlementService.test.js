// Cases in which the store's answer changes over time: the real service and Firestore, with a scripted verifier.
import { randomUUID } from 'node:crypto';
import { createEntitlementRepository } from '../../functions/repository/entitlementRepository';
import { createEntitlementService } from '../../functions/service/entitlementService';
import { firestore } from '../support/admin';

jest.mock('firebase-functions/logger');

const HOUR_MS = 3_600_000;
const PAST_DATE = new Date('2020-01-01T00:00:00Z');
const FUTURE_DATE = new Date('2099-01-01T00:00:00Z');
const ACTIVE_SUBSCRIPTION = {
    productId: 'linnet_premium_yearly',
    expiresAt: FUTURE_DATE,
    willRenew: true,
    suspensionReason: null,
    isPending: false,
};

const entitlementRepository = createEntitlementRepository(firestore);
let uid;
let purchase;
let verifier;
let service;

beforeEach(() => {
    uid = randomUUID();
    purchase = { store: 'google', receipt: randomUUID() };
    verifier = {
        getPurchaseId: async (receipt) => receipt,
        fetchSubscription: jest.fn(),
        acknowledgePurchase: jest.fn(),
    };
    service = createEntitlementService({ entitlementRepository, storeVerifiers: { google: verifier } });
    setStoreSubscription({});
});

function setStoreSubscription(overrides) {
    verifier.fetchSubscription.mockResolvedValue({ ...ACTIVE_SUBSCRIPTION, ...overrides });
}

/** Writes a record with only the fields of version 1.0.0. */
function seedRecord({ expiresAt, ageHours }) {
    const checkedAt = new Date(Date.now() - ageHours * HOUR_MS);
    const record = { uid, store: 'google', purchaseId: purchase.receipt, expiresAt, checkedAt };
    return entitlementRepository.saveRecordIf(record, () => true);
}

describe('getEntitlement', () => {
    test('does not query the store for an active record that is 23 hours old', async () => {
        await seedRecord({ expiresAt: FUTURE_DATE, ageHours: 23 });

        await service.getEntitlement(uid);

        expect(verifier.fetchSubscription).not.toHaveBeenCalled();
    });

    test('queries the store once for a record that is 24 hours old', async () => {
        await seedRecord({ expiresAt: FUTURE_DATE, ageHours: 24 });

        await service.getEntitlement(uid);
        await service.getEntitlement(uid);

        expect(verifier.fetchSubscription).toHaveBeenCalledTimes(1);
    });

    test('reports a record of version 1.0.0 as renewing', async () => {
        await seedRecord({ expiresAt: FUTURE_DATE, ageHours: 1 });

        expect(await service.getEntitlement(uid)).toMatchObject({ isPremium: true, willRenew: true });
    });

    test('reports a subscription that went on hold at its renewal', async () => {
        await seedRecord({ expiresAt: PAST_DATE, ageHours: 1 });
        setStoreSubscription({ expiresAt: null, suspensionReason: 'on-hold' });

        expect((await service.getEntitlement(uid)).suspension).toEqual({ store: 'google', reason: 'on-hold' });
    });

    test('restores premium on the first check after the payment is fixed', async () => {
        setStoreSubscription({ expiresAt: null, suspensionReason: 'on-hold' });
        await service.verifyPurchase(uid, purchase);
        setStoreSubscription({});

        expect(await service.getEntitlement(uid)).toMatchObject({ isPremium: true, suspension: null });
    });

    test('ends premium after a refund', async () => {
        await seedRecord({ expiresAt: FUTURE_DATE, ageHours: 24 });
        setStoreSubscription({ expiresAt: null });

        expect(await service.getEntitlement(uid)).toMatchObject({ isPremium: false });
    });

    test('ends premium when the store no longer knows the purchase', async () => {
        await seedRecord({ expiresAt: FUTURE_DATE, ageHours: 24 });
        verifier.fetchSubscription.mockResolvedValue(null);

        expect(await service.getEntitlement(uid)).toMatchObject({ isPremium: false });
    });

    test('finds the renewal of an expired record', async () => {
        await seedRecord({ expiresAt: PAST_DATE, ageHours: 1 });

        const entitlement = await service.getEntitlement(uid);

        expect(entitlement).toMatchObject({ isPremium: true, expiresAt: '2099-01-01T00:00:00.000Z' });
    });

    test('keeps an unexpired record during a store outage', async () => {
        await seedRecord({ expiresAt: FUTURE_DATE, ageHours: 48 });
        verifier.fetchSubscription.mockRejectedValue(new Error('Timeout'));

        expect(await service.getEntitlement(uid)).toMatchObject({ isPremium: true });
    });

    test('answers 503 for an expired record during a store outage', async () => {
        await seedRecord({ expiresAt: PAST_DATE, ageHours: 1 });
        verifier.fetchSubscription.mockRejectedValue(new Error('Timeout'));

        await expect(service.getEntitlement(uid)).rejects.toMatchObject({ status: 503, code: 'store-unavailable' });
    });

    test('does not recreate a record that was deleted during the store request', async () => {
        await seedRecord({ expiresAt: PAST_DATE, ageHours: 1 });
        verifier.fetchSubscription.mockImplementation(async () => {
            await entitlementRepository.deleteRecords(uid);
            return ACTIVE_SUBSCRIPTION;
        });

        await service.getEntitlement(uid);

        expect(await entitlementRepository.listRecords(uid)).toEqual([]);
    });

    test('acknowledges a pending purchase that has since been paid', async () => {
        await seedRecord({ expiresAt: null, ageHours: 1 });
        setStoreSubscription({ needsAcknowledgement: true });

        await service.getEntitlement(uid);

        expect(verifier.acknowledgePurchase).toHaveBeenCalledWith(purchase.receipt, 'linnet_premium_yearly');
    });
});

describe('verifyPurchase', () => {
    test('acknowledges a new purchase', async () => {
        setStoreSubscription({ needsAcknowledgement: true });

        await service.verifyPurchase(uid, purchase);

        expect(verifier.acknowledgePurchase).toHaveBeenCalledWith(purchase.receipt, 'linnet_premium_yearly');
    });

    test('grants nothing until the acknowledgement succeeds', async () => {
        setStoreSubscription({ needsAcknowledgement: true });
        verifier.acknowledgePurchase.mockRejectedValue(new Error('Timeout'));

        await expect(service.verifyPurchase(uid, purchase)).rejects.toMatchObject({ code: 'store-unavailable' });

        expect(await service.getEntitlement(uid)).toMatchObject({ isPremium: false });
    });

    test('moves a purchase to the account whose accountToken the store reports', async () => {
        await seedRecord({ expiresAt: PAST_DATE, ageHours: 1 });
        const buyerUid = randomUUID();
        const { accountToken } = await service.getEntitlement(buyerUid);
        setStoreSubscription({ accountToken });

        await service.verifyPurchase(buyerUid, purchase);

        expect(await service.getEntitlement(buyerUid)).toMatchObject({ isPremium: true });
        expect(await service.getEntitlement(uid)).toMatchObject({ isPremium: false });
    });
});

test('requirePremium answers 403 for an account without a subscription', async () => {
    await expect(service.requirePremium(uid)).rejects.toMatchObject({ status: 403, code: 'premium-required' });
});
