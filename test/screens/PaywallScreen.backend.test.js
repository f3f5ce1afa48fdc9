import { screen } from '@testing-library/react-native';
import { signInByMail } from '../support/accountSteps';
import { callFunction, createEmail, createReceipt, createUser, getEntitlement } from '../support/backend';
import { createSignedInServices } from '../support/backendServices';
import { launchApp, pressControl } from '../support/renderApp';

function addPlaySubscription(user, state) {
    return callFunction('verifyPurchase', { store: 'google', receipt: createReceipt({ state }) }, user);
}

async function launchWithPlaySubscription(state) {
    const user = await createUser();
    await addPlaySubscription(user, state);
    return launchApp(await createSignedInServices(user));
}

test('a purchase approved after its buyer signed out is not given to the next account', async () => {
    const { subscription } = launchApp(await createSignedInServices(await createUser()));
    subscription.setBehavior({ purchaseResult: 'pending' });
    await pressControl('Subscribe');
    await screen.findByText(/waiting for approval/);
    await pressControl('Settings');
    await pressControl('Sign out');
    await pressControl('Yes, sign out');
    await pressControl('Skip');
    subscription.approvePendingPurchases();

    await signInByMail(createEmail());
    await pressControl('Restore purchases');

    expect(await screen.findByRole('alert')).toHaveTextContent(/belongs to another Linnet account/);
});

test.each([
    ['on-hold', 'Fix payment'],
    ['paused', 'Resume subscription'],
])('a subscription in state %s leads to its store instead of the plans', async (state, buttonLabel) => {
    const { device } = await launchWithPlaySubscription(state);

    await pressControl(buttonLabel);

    expect(device.openUrl).toHaveBeenCalledWith('https://play.google.com/store/account/subscriptions');
    expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
});

test('Subscribe buys nothing when a subscription went on hold after the Paywall opened', async () => {
    const user = await createUser();
    launchApp(await createSignedInServices(user));
    await screen.findByRole('button', { name: 'Subscribe' });
    await addPlaySubscription(user, 'on-hold');

    await pressControl('Subscribe');
    await screen.findByText('Your subscription is on hold');

    expect((await getEntitlement(user)).isPremium).toBe(false);
});

test('Settings names a subscription on hold', async () => {
    await launchWithPlaySubscription('on-hold');

    await pressControl('Settings');

    expect(await screen.findByText('Premium on hold')).toBeVisible();
});
