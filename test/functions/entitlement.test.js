import { auth } from '../support/admin';
import {
    callFunction,
    createPremiumUser,
    createReceipt,
    createUser,
    getEntitlement,
    grantPremium,
} from '../support/backend';
import { getError } from './support/getError';

function verifyPurchase(user, receipt) {
    return callFunction('verifyPurchase', { store: 'apple', receipt }, user);
}

describe('getEntitlement', () => {
    test('reports no premium and a UUID accountToken for a new account', async () => {
        expect(await getEntitlement(await createUser())).toEqual({
            isPremium: false,
            expiresAt: null,
            willRenew: false,
            suspension: null,
            accountToken: expect.stringMatching(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/),
        });
    });

    test('reports premium with an ISO expiry date after a purchase', async () => {
        expect(await getEntitlement(await createPremiumUser())).toMatchObject({
            isPremium: true,
            expiresAt: expect.stringMatching(/^\d{4}-\d\d-\d\dT[\d:.]+Z$/),
        });
    });

    test.each([
        ['active', { isPremium: true, willRenew: true, suspension: null }],
        ['cancelled', { isPremium: true, willRenew: false, suspension: null }],
        ['on-hold', { isPremium: false, suspension: { store: 'apple', reason: 'on-hold' } }],
        ['paused', { isPremium: false, suspension: { store: 'apple', reason: 'paused' } }],
        ['expired', { isPremium: false, suspension: null }],
    ])('describes a subscription that is %s', async (state, expected) => {
        const user = await createUser();
        await verifyPurchase(user, createReceipt({ state }));

        expect(await getEntitlement(user)).toMatchObject(expected);
    });

    test('gives each account its own accountToken', async () => {
        const firstEntitlement = await getEntitlement(await createUser());
        const secondEntitlement = await getEntitlement(await createUser());

        expect(firstEntitlement.accountToken).not.toBe(secondEntitlement.accountToken);
    });

    test('ignores the uid of another user in the body', async () => {
        const subscriber = await createPremiumUser();

        const entitlement = await getEntitlement(await createUser(), { uid: subscriber.uid });

        expect(entitlement.isPremium).toBe(false);
    });
});

describe('verifyPurchase', () => {
    test.each(['linnet_premium_yearly', 'linnet_premium_monthly'])('grants premium for %s', async (planId) => {
        const response = await verifyPurchase(await createUser(), createReceipt({ planId }));

        expect(response.data).toMatchObject({ isPremium: true, isPending: false });
    });

    test('accepts the same receipt again from its owner', async () => {
        const user = await createUser();
        const receipt = await grantPremium(user);

        expect((await verifyPurchase(user, receipt)).data.isPremium).toBe(true);
    });

    test('grants nothing for a pending purchase', async () => {
        const response = await verifyPurchase(await createUser(), createReceipt({ state: 'pending' }));

        expect(response.data).toMatchObject({ isPremium: false, isPending: true });
    });

    test('grants nothing for an expired purchase', async () => {
        const response = await verifyPurchase(await createUser(), createReceipt({ state: 'expired' }));

        expect(response.data).toMatchObject({ isPremium: false, isPending: false });
    });

    test('keeps an active subscription when an expired one is restored', async () => {
        const response = await verifyPurchase(await createPremiumUser(), createReceipt({ state: 'expired' }));

        expect(response.data.isPremium).toBe(true);
    });

    test('refuses a receipt that the store does not recognize', async () => {
        expect(getError(await verifyPurchase(await createUser(), 'unknown'))).toBe('400 invalid-receipt');
    });

    test('refuses a receipt for another product', async () => {
        const response = await verifyPurchase(await createUser(), createReceipt({ planId: 'other_product' }));

        expect(getError(response)).toBe('400 invalid-receipt');
    });

    test('refuses the receipt of another account', async () => {
        const receipt = await grantPremium(await createUser());

        expect(getError(await verifyPurchase(await createUser(), receipt))).toBe('409 purchase-in-use');
    });

    test('binds a receipt to one of two accounts that send it simultaneously', async () => {
        const receipt = createReceipt();
        const users = [await createUser(), await createUser()];

        const responses = await Promise.all(users.map((user) => verifyPurchase(user, receipt)));

        expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
    });

    test('answers 503 when the store is unreachable', async () => {
        const response = await verifyPurchase(await createUser(), createReceipt({ state: 'unreachable' }));

        expect(getError(response)).toBe('503 store-unavailable');
    });
});

describe('a purchase that its buyer has not verified', () => {
    let buyer;
    let receipt;

    beforeEach(async () => {
        buyer = await createUser();
        receipt = createReceipt({ accountToken: (await getEntitlement(buyer)).accountToken });
    });

    test('grants nothing to another account', async () => {
        const otherUser = await createUser();

        expect(getError(await verifyPurchase(otherUser, receipt))).toBe('409 purchase-in-use');
        expect((await getEntitlement(otherUser)).isPremium).toBe(false);
    });

    test('goes to the buyer when another account sends it', async () => {
        await verifyPurchase(await createUser(), receipt);

        expect((await getEntitlement(buyer)).isPremium).toBe(true);
    });

    test.each([
        ['in the app', () => callFunction('deleteAccount', {}, buyer)],
        ['in the Firebase console', () => auth.deleteUser(buyer.uid)],
    ])('goes to a new account after the buyer was deleted %s', async (description, deleteBuyer) => {
        await deleteBuyer();

        expect((await verifyPurchase(await createUser(), receipt)).data.isPremium).toBe(true);
    });
});
