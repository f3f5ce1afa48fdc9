import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../fakes/fakeServices';
import { createFakeNetwork } from '../fakes/fakeSystemState';
import { returnToForeground } from '../support/accountSteps';
import { seedAppLock } from '../support/habitSteps';
import { pressControl, renderApp } from '../support/renderApp';

const DISCLOSURE = 'It never reads your screen or your typing.';
const REVOCATION_MESSAGE = /App lock is off because/;

async function openSetup(services = createFakeServices()) {
    await renderApp(services);
    await pressControl('Settings', 'tab');
    await pressControl(/App lock/);
    return services;
}

async function openSetupWithClipsLocked(services = createFakeServices()) {
    await seedAppLock(services, ['com.example.clips']);
    return openSetup(services);
}

async function revokePermissionOnHome() {
    const services = createFakeServices();
    await seedAppLock(services, ['com.example.clips']);
    await renderApp(services);
    services.appLock.revokePermission();
    await returnToForeground(services);
    return services;
}

describe('consent', () => {
    test('declining requests no permission', async () => {
        const { appLock } = await openSetup();

        await pressControl('No thanks');

        expect(await appLock.hasPermission()).toBe(false);
    });

    test('is required even when the permission is already granted', async () => {
        const services = createFakeServices();
        services.appLock.grantPermission();

        await openSetup(services);

        expect(await screen.findByText(DISCLOSURE)).toBeOnTheScreen();
    });

    test('returning from the system settings with the permission turns the lock on', async () => {
        const services = await openSetup();
        const openSettings = jest.spyOn(services.appLock, 'openPermissionSettings').mockResolvedValue();
        await pressControl('Agree and open settings');
        await waitFor(() => expect(openSettings).toHaveBeenCalled());
        services.appLock.grantPermission();

        await returnToForeground(services);

        expect(await screen.findByRole('switch', { name: 'App lock' })).toBeChecked();
    });

    test('a restart while the permission is being granted turns the lock on', async () => {
        const services = await openSetup();
        jest.spyOn(services.appLock, 'openPermissionSettings').mockResolvedValue();
        await pressControl('Agree and open settings');
        screen.unmount();
        services.appLock.grantPermission();

        await renderApp(services);

        await waitFor(() => expect(services.appLock.config.enabled).toBe(true));
    });

    test('returning without the permission leaves the lock off', async () => {
        const services = await openSetup();
        jest.spyOn(services.appLock, 'openPermissionSettings').mockResolvedValue();
        await pressControl('Agree and open settings');

        await returnToForeground(services);

        expect(services.appLock.config.enabled).toBe(false);
    });
});

describe('settings', () => {
    test('the master switch turns the native lock off', async () => {
        const { appLock } = await openSetupWithClipsLocked();

        await pressControl('App lock', 'switch');

        await waitFor(() => expect(appLock.config.enabled).toBe(false));
    });

    test('turning an app off removes it from the native lock', async () => {
        const { appLock } = await openSetupWithClipsLocked();

        await pressControl('Lock Clips', 'switch');

        await waitFor(() => expect(appLock.config.lockedPackages).toEqual([]));
    });

    test('a change that the native module rejects can be retried', async () => {
        const { appLock } = await openSetupWithClipsLocked();
        jest.spyOn(appLock, 'setConfig').mockRejectedValueOnce(new Error('Commit failed'));
        await pressControl('Lock Chatter', 'switch');

        await pressControl('Try again');

        await waitFor(() => expect(appLock.config.lockedPackages).toContain('com.example.chatter'));
    });

    test('search filters the apps', async () => {
        await openSetupWithClipsLocked();
        await screen.findByText('Chatter');

        fireEvent.changeText(screen.getByLabelText('Search apps'), 'clip');

        expect(screen.getByRole('switch', { name: /^Lock / })).toHaveAccessibleName('Lock Clips');
    });

    test('the apps load offline', async () => {
        await openSetupWithClipsLocked(createFakeServices({ network: createFakeNetwork({ isOnline: false }) }));

        expect(await screen.findByText('Chatter')).toBeOnTheScreen();
    });

    test('a failed app list can be retried', async () => {
        const services = createFakeServices();
        jest.spyOn(services.appLock, 'listApps').mockRejectedValueOnce(new Error('Query failed'));
        await openSetupWithClipsLocked(services);

        await pressControl('Try again');

        expect(await screen.findByText('Chatter')).toBeOnTheScreen();
    });
});

describe('a revoked permission', () => {
    test('turns the lock off', async () => {
        const { appLock } = await revokePermissionOnHome();

        expect(appLock.config.enabled).toBe(false);
    });

    test('shows a banner that leads to the disclosure', async () => {
        await revokePermissionOnHome();

        await pressControl('Turn it back on');

        expect(await screen.findByText(DISCLOSURE)).toBeOnTheScreen();
    });

    test('shows a banner until it is dismissed', async () => {
        await revokePermissionOnHome();
        expect(screen.getByText(REVOCATION_MESSAGE)).toBeOnTheScreen();

        await pressControl('Dismiss');

        await waitFor(() => expect(screen.queryByText(REVOCATION_MESSAGE)).toBeNull());
    });
});

test('Settings says that the lock needs Android when the native module is absent', async () => {
    await renderApp(createFakeServices({ appLock: { isSupported: false } }));

    await pressControl('Settings', 'tab');

    expect(await screen.findByText('Only available on Android')).toBeOnTheScreen();
});
