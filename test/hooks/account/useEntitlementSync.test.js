import { act, screen } from '@testing-library/react-native';
import { createFakeApi, OFFLINE_ERROR, PREMIUM_ENTITLEMENT } from '../../fakes/fakeApi';
import { createFakeServices } from '../../fakes/fakeServices';
import { returnToForeground } from '../../support/accountSteps';
import { setClock } from '../../support/habitSteps';
import { renderApp } from '../../support/renderApp';

/** Checks the entitlement an hour before its period ends, then returns to the app offline at `localTime`. */
async function returnOfflineAt(localTime, { willRenew = true } = {}) {
    setClock('2027-03-10T12:00');
    const entitlement = { ...PREMIUM_ENTITLEMENT, expiresAt: new Date('2027-03-10T13:00').toISOString(), willRenew };
    const services = await renderApp(createFakeServices({ api: createFakeApi({ entitlement }) }));
    services.api.entitlement.getEntitlement.mockRejectedValue(OFFLINE_ERROR);
    await act(async () => services.network.setIsOnline(false));
    setClock(localTime);
    await returnToForeground(services);
    return services;
}

afterEach(() => jest.useRealTimers());

test.each([
    ['across the renewal time', '2027-03-10T15:00'],
    ['with the clock set back two minutes', '2027-03-10T11:58'],
])('keeps premium offline %s', async (description, localTime) => {
    await returnOfflineAt(localTime);

    expect(screen.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('keeps the app lock for 7 days offline across the renewal time', async () => {
    const { appLock } = await returnOfflineAt('2027-03-10T15:00');

    expect(new Date(appLock.config.premiumEndMs).toDateString()).toBe('Wed Mar 17 2027');
});

test('ends premium offline at the end of a cancelled subscription', async () => {
    await returnOfflineAt('2027-03-10T15:00', { willRenew: false });

    expect(await screen.findByText(/couldn’t check your subscription/)).toBeVisible();
});

test('restores premium when the connection returns after 8 days', async () => {
    const { api, network } = await returnOfflineAt('2027-03-18T12:00');
    await screen.findByText(/couldn’t check your subscription/);
    api.entitlement.getEntitlement.mockResolvedValue(PREMIUM_ENTITLEMENT);

    await act(async () => network.setIsOnline(true));

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeVisible();
});
