import { createSubscription } from '../../src/services/subscription';
import { createPremiumUser, createReceipt, createUser, grantPremium } from '../support/backend';
import { createSignedInServices } from '../support/backendServices';

/** The real service and Functions, over a native module that has only `storeMethods`. */
async function connectSubscription(storeMethods, user) {
    const { api } = await createSignedInServices(user ?? (await createUser()));
    const storeBilling = { finishPurchase: jest.fn(async () => {}), ...storeMethods };
    return {
        storeBilling,
        subscription: createSubscription({ store: 'apple', storeBilling, entitlementApi: api.entitlement }),
    };
}

function createPurchase(state) {
    return { status: 'purchased', receipt: createReceipt({ state }), transactionId: 'transaction-1' };
}

describe('getPlans', () => {
    test('lists the yearly plan first', async () => {
        const { subscription } = await connectSubscription({
            getProducts: async () => [{ id: 'linnet_premium_monthly' }, { id: 'linnet_premium_yearly' }],
        });

        expect(await subscription.getPlans()).toEqual([
            { id: 'linnet_premium_yearly' },
            { id: 'linnet_premium_monthly' },
        ]);
    });

    test('rejects when the store has no products', async () => {
        const { subscription } = await connectSubscription({ getProducts: async () => [] });

        await expect(subscription.getPlans()).rejects.toThrow('has none of the products');
    });
});

describe('purchase', () => {
    test('passes the plan id and the account token to the store', async () => {
        const { subscription, storeBilling } = await connectSubscription({
            purchase: jest.fn(async () => ({ status: 'cancelled' })),
        });

        await subscription.purchase('linnet_premium_monthly');

        expect(storeBilling.purchase).toHaveBeenCalledWith(
            'linnet_premium_monthly',
            expect.stringMatching(/^[\da-f-]{36}$/),
        );
    });

    test('finishes a purchase that the server has verified', async () => {
        const { subscription, storeBilling } = await connectSubscription({
            purchase: async () => createPurchase('active'),
        });

        const result = await subscription.purchase('linnet_premium_yearly');

        expect(result).toMatchObject({ status: 'purchased', entitlement: { isPremium: true } });
        expect(storeBilling.finishPurchase).toHaveBeenCalledWith('transaction-1');
    });

    test('grants premium when the store never finishes the transaction', async () => {
        const { subscription } = await connectSubscription({
            purchase: async () => createPurchase('active'),
            finishPurchase: () => new Promise(() => {}),
        });

        expect(await subscription.purchase('linnet_premium_yearly')).toMatchObject({ status: 'purchased' });
    });

    test('leaves a purchase unfinished when its verification fails', async () => {
        const { subscription, storeBilling } = await connectSubscription({
            purchase: async () => createPurchase('unreachable'),
        });

        await expect(subscription.purchase('linnet_premium_yearly')).rejects.toMatchObject({
            code: 'purchase-unconfirmed',
        });
        expect(storeBilling.finishPurchase).not.toHaveBeenCalled();
    });

    test('leaves a purchase unfinished when the server finds it pending', async () => {
        const { subscription, storeBilling } = await connectSubscription({
            purchase: async () => createPurchase('pending'),
        });

        expect(await subscription.purchase('linnet_premium_yearly')).toEqual({ status: 'pending' });
        expect(storeBilling.finishPurchase).not.toHaveBeenCalled();
    });

    test('rejects when the store returns an expired purchase', async () => {
        const { subscription } = await connectSubscription({ purchase: async () => createPurchase('expired') });

        await expect(subscription.purchase('linnet_premium_yearly')).rejects.toMatchObject({
            code: 'purchase-unconfirmed',
        });
    });

    test('does not charge an account that already has premium', async () => {
        const { subscription, storeBilling } = await connectSubscription(
            { purchase: jest.fn() },
            await createPremiumUser(),
        );

        await subscription.purchase('linnet_premium_yearly');

        expect(storeBilling.purchase).not.toHaveBeenCalled();
    });
});

describe('restore', () => {
    test('finds an active purchase after an expired one', async () => {
        const { subscription } = await connectSubscription({
            restorePurchases: async () => [createPurchase('expired'), createPurchase('active')],
        });

        expect(await subscription.restore()).toMatchObject({ status: 'restored', entitlement: { isPremium: true } });
    });

    test('finds a subscription that was bought on another device', async () => {
        const { subscription } = await connectSubscription(
            { restorePurchases: async () => [] },
            await createPremiumUser(),
        );

        expect(await subscription.restore()).toMatchObject({ status: 'restored' });
    });

    test('finds nothing when every purchase has expired', async () => {
        const { subscription } = await connectSubscription({
            restorePurchases: async () => [createPurchase('expired')],
        });

        expect(await subscription.restore()).toMatchObject({
            status: 'nothing-to-restore',
            entitlement: { isPremium: false },
        });
    });
});

describe('getEntitlement', () => {
    test('recovers a purchase that the server has never seen', async () => {
        const { subscription } = await connectSubscription({ getPurchases: async () => [createPurchase('active')] });

        expect(await subscription.getEntitlement()).toMatchObject({ isPremium: true });
    });

    test('ignores a purchase that belongs to another account', async () => {
        const receipt = await grantPremium(await createUser());
        const { subscription } = await connectSubscription({ getPurchases: async () => [{ receipt }] });

        expect(await subscription.getEntitlement()).toMatchObject({ isPremium: false });
    });
});
