import { screen, waitFor } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { createFakeApi, PREMIUM_ENTITLEMENT } from '../fakes/fakeApi';
import { createFakeServices } from '../fakes/fakeServices';
import { finishPage, getNextReminderTime, seedReminder, seedStreak, setClock } from '../support/habitSteps';
import { pressControl, renderApp } from '../support/renderApp';
import { seedPage } from '../support/seedPage';

/** Reads a configuration on which `npm run test:native` checks the Kotlin lock decision. */
function readLockFixture(name) {
    const properties = parseEnv(readFileSync(`test/modules/app-lock/fixtures/${name}.properties`, 'utf8'));
    return {
        enabled: properties.enabled === 'true',
        lockedPackages: properties.lockedPackages.split(','),
        unlockedDate: properties.unlockedDate ?? null,
        premiumEndMs: Number(properties.premiumEndMs),
    };
}

beforeEach(() => setClock('2027-03-10T12:00'));
afterEach(() => jest.useRealTimers());

test('check 8: finishing a page extends a 3-day streak to 4 and cancels the reminder for tonight', async () => {
    const services = createFakeServices();
    await seedPage(services, { title: 'Square', color: '#FF0000' });
    await seedStreak(services, { current: 3, lastColoredDate: '2027-03-09' });
    await seedReminder(services, '19:00');
    await renderApp(services);
    await waitFor(() => expect(getNextReminderTime(services)).toEqual(new Date('2027-03-10T19:00')));

    await finishPage('Square');

    expect(screen.getByText('4-day streak')).toBeOnTheScreen();
    expect(getNextReminderTime(services)).toEqual(new Date('2027-03-11T19:00'));
});

test('check 9: the native module is told to lock the chosen app until a page is finished', async () => {
    const entitlement = { ...PREMIUM_ENTITLEMENT, expiresAt: '2027-03-15T00:00:00.000Z', willRenew: false };
    const services = createFakeServices({ api: createFakeApi({ entitlement }) });
    await seedPage(services, { title: 'Square', color: '#FF0000' });
    await renderApp(services);
    await pressControl('Settings', 'tab');
    await pressControl(/App lock/);
    await pressControl('Agree and open settings');
    await pressControl('Lock Clips', 'switch');
    await pressControl('Back');
    await pressControl('Home', 'tab');
    expect(services.appLock.config).toMatchObject(readLockFixture('before-finish'));

    await finishPage('Square');

    expect(services.appLock.config).toMatchObject(readLockFixture('after-finish'));
});
