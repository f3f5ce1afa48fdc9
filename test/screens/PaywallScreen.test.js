import { screen } from '@testing-library/react-native';
import { createSubscription } from '../../src/services/subscription';
import { createFakeApi, NO_ENTITLEMENT, OFFLINE_ERROR } from '../fakes/fakeApi';
import { createFakeServices } from '../fakes/fakeServices';
import { returnToForeground } from '../support/accountSteps';
import { launchApp, pressControl } from '../support/renderApp';

function createFreeServices(storeBehavior) {
    const services = createFakeServices({ api: createFakeApi({ entitlement: NO_ENTITLEMENT }) });
    services.subscription.setBehavior(storeBehavior);
    return services;
}

test('lists each plan with its period and billed price', async () => {
    launchApp(createFreeServices());

    expect(await screen.findByRole('radio', { checked: true })).toHaveTextContent(/Yearly.*Save 50%.*\$29\.99 \/ year/);
    expect(screen.getByRole('radio', { checked: false })).toHaveTextContent(/Monthly\$4\.99 \/ month/);
});

test('gives the yearly plan’s monthly equivalent after its billed price', async () => {
    launchApp(createFreeServices());

    expect(await screen.findByRole('radio', { checked: true })).toHaveTextContent(
        /\$29\.99 \/ year.*2[.,]50.* a month/,
    );
});

test('Subscribe buys the selected plan and leads to Home', async () => {
    const { api } = launchApp(createFreeServices());
    await pressControl(/Monthly/, 'radio');

    await pressControl('Subscribe');
    await screen.findByRole('tab', { name: 'Home' });

    expect(api.entitlement.verifyPurchase.mock.lastCall[0].receipt).toMatch(/^fake:linnet_premium_monthly:/);
});

test('Subscribe is disabled while the plans load', async () => {
    const services = createFreeServices();
    jest.spyOn(services.subscription, 'getPlans').mockReturnValue(new Promise(() => {}));

    launchApp(services);
    await screen.findByLabelText('Loading plans');

    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
});

test('Restore is disabled during a purchase', async () => {
    const { subscription } = launchApp(createFreeServices());
    jest.spyOn(subscription, 'purchase').mockReturnValue(new Promise(() => {}));

    await pressControl('Subscribe');
    await screen.findByRole('button', { name: 'Subscribe', busy: true });

    expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeDisabled();
});

test.each([
    ['pending', /waiting for approval/],
    ['cancelled', /You haven’t been charged/],
    ['failed', /didn’t go through with the App Store/],
])('explains a %s purchase', async (purchaseResult, expectedMessage) => {
    launchApp(createFreeServices({ purchaseResult }));

    await pressControl('Subscribe');

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});

test('Try again buys the plan that was selected after the failure', async () => {
    const { api, subscription } = launchApp(createFreeServices({ purchaseResult: 'failed' }));
    await pressControl('Subscribe');
    await screen.findByText(/didn’t go through/);
    subscription.setBehavior({ purchaseResult: 'purchased' });
    await pressControl(/Monthly/, 'radio');

    await pressControl('Try again');
    await screen.findByRole('tab', { name: 'Home' });

    expect(api.entitlement.verifyPurchase.mock.lastCall[0].receipt).toMatch(/^fake:linnet_premium_monthly:/);
});

test('an approved pending purchase leads to Home on the next return to the app', async () => {
    const services = launchApp(createFreeServices({ purchaseResult: 'pending' }));
    await pressControl('Subscribe');
    await screen.findByText(/waiting for approval/);

    services.subscription.approvePendingPurchases();
    await returnToForeground(services);

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeVisible();
});

test('Restore completes a purchase whose verification failed', async () => {
    const { api } = launchApp(createFreeServices());
    api.entitlement.verifyPurchase.mockRejectedValueOnce(OFFLINE_ERROR);
    await pressControl('Subscribe');
    await screen.findByText(/couldn’t confirm your purchase/);

    await pressControl('Restore purchases');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeVisible();
});

test('says when there is nothing to restore', async () => {
    launchApp(createFreeServices());

    await pressControl('Restore purchases');

    expect(await screen.findByRole('alert')).toHaveTextContent(/no subscription to restore/);
});

test('reloads the plans after the store was unreachable', async () => {
    const { subscription } = launchApp(createFreeServices({ isReachable: false }));
    await screen.findByText(/can’t reach the App Store/);
    subscription.setBehavior({ isReachable: true });

    await pressControl('Reload prices');

    expect(await screen.findAllByRole('radio')).toHaveLength(2);
});

test('offers a retry when the store does not answer', async () => {
    const storeBilling = { getProducts: () => new Promise(() => {}), getPurchases: () => new Promise(() => {}) };
    const entitlementApi = createFakeApi({ entitlement: NO_ENTITLEMENT }).entitlement;
    const subscription = createSubscription({ store: 'google', storeBilling, entitlementApi });

    launchApp(createFakeServices({ subscription }));

    expect(await screen.findByText('Reload prices')).toBeVisible();
});

test('offers no plan until the entitlement has been checked', async () => {
    const services = createFakeServices();
    services.api.entitlement.getEntitlement.mockReturnValue(new Promise(() => {}));

    launchApp(services);
    await screen.findByText('Checking your subscription…');

    expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
});

test('Try again takes a subscriber whose check failed to Home', async () => {
    const services = createFakeServices();
    services.api.entitlement.getEntitlement.mockRejectedValueOnce(OFFLINE_ERROR);
    launchApp(services);
    await screen.findByText(/couldn’t check your subscription/);

    await pressControl('Try again');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeVisible();
});
