import { screen } from '@testing-library/react-native';
import { signInByMail } from '../support/accountSteps';
import { createEmail, createUser } from '../support/backend';
import { createBackendServices, createSignedInServices } from '../support/backendServices';
import { launchApp, pressControl } from '../support/renderApp';

test('check 1: a fresh install shows the Tour, then Sign-in, then the Paywall, then an empty Home', async () => {
    launchApp(createBackendServices());
    expect(await screen.findByRole('heading', { name: 'Turn a photo into a page' })).toBeVisible();

    await pressControl('Skip');
    await signInByMail(createEmail());
    await pressControl('Subscribe');

    expect(await screen.findByText('Make your first page')).toBeVisible();
});

test('check 11: an account without premium sees the Paywall, and Restore leads to Home', async () => {
    const services = await createSignedInServices(await createUser());
    services.subscription.setBehavior({ hasEarlierPurchase: true });
    launchApp(services);
    expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeVisible();

    await pressControl('Restore purchases');

    expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});
