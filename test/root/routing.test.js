import { screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import { createFakeApi, NO_ENTITLEMENT, PREMIUM_ENTITLEMENT } from '../fakes/fakeApi';
import { createFakeAuth } from '../fakes/fakeAuth';
import { createFakeServices } from '../fakes/fakeServices';
import { openLink, returnToForeground, setLaunchUrl } from '../support/accountSteps';
import { launchApp, pressControl, renderApp } from '../support/renderApp';

jest.mock('expo-splash-screen');

const PREMIUM_LINKS = ['linnet://library', 'linnet://canvas/page-1'];

function createFreeServices() {
    return createFakeServices({ api: createFakeApi({ entitlement: NO_ENTITLEMENT }) });
}

/** Returns services whose storage holds the session and the entitlement of an earlier launch. */
async function createReturningServices() {
    const services = await renderApp();
    screen.unmount();
    return services;
}

function findPaywall() {
    return screen.findByRole('button', { name: 'Subscribe' });
}

test.each(PREMIUM_LINKS)('without premium, launching with %s shows the Paywall', async (url) => {
    setLaunchUrl(url);

    launchApp(createFreeServices());

    expect(await findPaywall()).toBeVisible();
});

test.each(PREMIUM_LINKS)('without premium, opening %s stays on the Paywall', async (url) => {
    launchApp(createFreeServices());
    await findPaywall();
    const logError = jest.spyOn(console, 'error').mockImplementationOnce(() => {});

    await openLink(url);

    expect(logError).toHaveBeenCalledWith(expect.stringContaining('was not handled by any navigator'));
    expect(await findPaywall()).toBeVisible();
    logError.mockRestore();
});

test('without premium, Settings leads to the support chat', async () => {
    launchApp(createFreeServices());

    await pressControl('Settings');
    await pressControl('Chat with support');

    expect(await screen.findByRole('heading', { name: 'Support' })).toBeVisible();
});

test('launching with linnet://library takes a subscriber to the Library', async () => {
    const services = await createReturningServices();
    setLaunchUrl('linnet://library');

    launchApp(services);

    expect(await screen.findByRole('tab', { name: 'Library' })).toBeSelected();
});

test('follows a launch link that the system delivers late', async () => {
    const services = await createReturningServices();
    setLaunchUrl(new Promise((resolve) => setTimeout(resolve, 1000, 'linnet://library')));

    launchApp(services);

    expect(await screen.findByRole('tab', { name: 'Library' })).toBeSelected();
});

test('launching with an old sign-in link takes a subscriber to Home', async () => {
    const services = await createReturningServices();
    setLaunchUrl('linnet://sign-in?code=K7QM-2XWP');

    launchApp(services);

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});

test('a lapsed subscription shows the Paywall on the next return to the app', async () => {
    const services = await renderApp();
    services.api.entitlement.getEntitlement.mockResolvedValue(NO_ENTITLEMENT);

    await returnToForeground(services);

    expect(await findPaywall()).toBeVisible();
});

test('premium that starts while the support chat is open leads to Home', async () => {
    const services = launchApp(createFreeServices());
    await pressControl('Settings');
    await pressControl('Chat with support');
    services.api.entitlement.getEntitlement.mockResolvedValue(PREMIUM_ENTITLEMENT);

    await returnToForeground(services);

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});

test('hides the splash screen once the Tour has rendered', async () => {
    SplashScreen.hide.mockClear();

    launchApp(createFakeServices({ auth: createFakeAuth(null) }));
    await screen.findByRole('button', { name: 'Skip' });

    expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});

test('hides the splash screen once Home has rendered', async () => {
    const services = await createReturningServices();
    SplashScreen.hide.mockClear();

    await renderApp(services);

    expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});
