import { screen, waitFor } from '@testing-library/react-native';
import { OFFLINE_ERROR } from '../fakes/fakeApi';
import { createFakeServices } from '../fakes/fakeServices';
import { returnToForeground } from '../support/accountSteps';
import { addPage, loadProfile } from '../support/backupSteps';
import { damageFiles } from '../support/damageFile';
import { choosePageAction } from '../support/pageSteps';
import { createReleasedServices } from '../support/releasedDevice';
import { launchApp, pressControl, renderApp, TEST_UID } from '../support/renderApp';

const ACTIVE_LOCK = { enabled: true, lockedPackages: ['com.example.clips'] };

/** Returns services whose reads of the record `name` fail until `services.storage.getItem.mockRestore()`. */
function createServicesWithFailingRead(name) {
    const services = createReleasedServices();
    const { getItem } = services.storage;
    jest.spyOn(services.storage, 'getItem').mockImplementation((key) =>
        key.endsWith(name) ? Promise.reject(new Error('EIO')) : getItem(key),
    );
    services.appLock.grantPermission();
    services.appLock.config = ACTIVE_LOCK;
    return services;
}

describe('after a failed read at launch', () => {
    test('the app lock stays on', async () => {
        const { appLock } = await renderApp(createServicesWithFailingRead('appLock'));

        expect(appLock.config).toEqual(ACTIVE_LOCK);
    });

    test('the app lock stays on while the entitlement is unknown', async () => {
        const services = createServicesWithFailingRead('entitlement');
        services.api.entitlement.getEntitlement.mockRejectedValue(OFFLINE_ERROR);

        launchApp(services);
        await screen.findByRole('button', { name: 'Restore purchases' });

        expect(services.appLock.config).toEqual(ACTIVE_LOCK);
    });

    test('the reminders stay scheduled', async () => {
        const { reminders } = await renderApp(createServicesWithFailingRead('reminder'));

        await pressControl('Settings', 'tab');

        expect(reminders.calls).toEqual([]);
    });

    test('returning to the app reads the settings again', async () => {
        const services = await renderApp(createServicesWithFailingRead('reminder'));
        services.storage.getItem.mockRestore();

        await returnToForeground(services);

        await waitFor(() => expect(services.reminders.calls.at(-1)).toMatchObject({ name: 'schedule', time: '07:30' }));
    });

    test('creating a page lists the older pages too', async () => {
        const services = createReleasedServices();
        jest.spyOn(services.storage, 'multiGet').mockRejectedValue(new Error('EIO'));
        const profile = await loadProfile(services);
        services.storage.multiGet.mockRestore();

        await addPage(profile);

        expect(profile.getState('pages').pages).toHaveLength(3);
    });

    test('Home still reports the older pages when a new one exists', async () => {
        const services = createReleasedServices();
        jest.spyOn(services.storage, 'multiGet').mockRejectedValue(new Error('EIO'));
        jest.spyOn(services.mediaStore, 'readText').mockRejectedValue(new Error('EIO'));
        await renderApp(services);
        await pressControl('Library', 'tab');
        await pressControl('Songbird');

        await pressControl('Back');
        await pressControl('Home', 'tab');

        expect(await screen.findByText(/We couldn’t load your earlier pages/)).toBeVisible();
    });
});

test('Settings resets a damaged record after asking', async () => {
    const services = createReleasedServices();
    await services.storage.setItem(`users/${TEST_UID}/reminder`, '{');
    await renderApp(services);
    await pressControl('Settings', 'tab');

    await pressControl('Try again');
    await pressControl('Reset settings');

    await waitFor(() => expect(screen.queryByText(/couldn’t read some of your settings/)).not.toBeOnTheScreen());
});

test('the notice of a damaged page stays dismissed after a restart', async () => {
    const services = createFakeServices();
    await services.storage.setItem(`users/${TEST_UID}/pages/damaged`, '{');
    await renderApp(services);
    await pressControl('Dismiss');

    screen.unmount();
    await renderApp(services);

    expect(screen.queryByText(/couldn’t open 1 page/)).not.toBeOnTheScreen();
});

describe('a color layer with a zeroed block', () => {
    function renderDamagedPage() {
        const services = createReleasedServices();
        damageFiles(services, 'color.png');
        return renderApp(services);
    }

    test('does not open on the canvas', async () => {
        await renderDamagedPage();

        await pressControl(/^Zoë’s square/);

        expect(await screen.findByText('This page won’t open')).toBeVisible();
    });

    test('cannot be shared', async () => {
        await renderDamagedPage();

        await choosePageAction('Zoë’s square', 'Share');

        expect(await screen.findByText('We can’t open this page')).toBeVisible();
        expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
    });
});

test('a launch removes the old cached files', async () => {
    const { fileCache } = await renderApp();

    expect(fileCache.removeOldFiles).toHaveBeenCalledTimes(1);
});
