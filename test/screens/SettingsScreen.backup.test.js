import { act, screen } from '@testing-library/react-native';
import { createFakeApi, NO_ENTITLEMENT } from '../fakes/fakeApi';
import { createPickedArchive } from '../fakes/fakeArchives';
import { createFakeServices } from '../fakes/fakeServices';
import { exportArchive, loadProfile } from '../support/backupSteps';
import { leaveCanvas } from '../support/canvasSteps';
import { openAdjust, saveAndColor } from '../support/createSteps';
import { damageFiles, truncateFile } from '../support/damageFile';
import { createReleasedServices } from '../support/releasedDevice';
import { launchApp, pressControl, renderApp } from '../support/renderApp';
import { seedPage } from '../support/seedPage';

const createArchive = async () => exportArchive(await loadProfile(createReleasedServices()));

async function startBackup(services) {
    await renderApp(services);
    await pressControl('Settings', 'tab');
    await pressControl(/Back up my pages/);
}

async function startRestore(archive, services = createFakeServices()) {
    services.archivePicker.pickArchive.mockResolvedValue(createPickedArchive(archive));
    await renderApp(services);
    await pressControl('Settings', 'tab');
    await pressControl(/Restore from a backup/);
}

describe('Back up my pages', () => {
    test('shares one dated ZIP file', async () => {
        const services = createReleasedServices();
        await startBackup(services);

        await pressControl('Save backup');
        await screen.findByRole('button', { name: 'Done' });

        expect(services.sharing.shareFile.mock.lastCall[0]).toMatch(/^Linnet backup \d{4}-\d\d-\d\d\.zip$/);
    });

    test('works after the subscription has lapsed', async () => {
        const services = createFakeServices({ api: createFakeApi({ entitlement: NO_ENTITLEMENT }) });
        await seedPage(services);
        launchApp(services);
        await pressControl('Settings');

        await pressControl(/Back up my pages/);

        expect(await screen.findByText('Your backup is ready')).toBeOnTheScreen();
    });

    test('includes a page that Adjust has made from a photo', async () => {
        await renderApp();
        await openAdjust();
        await saveAndColor();
        await leaveCanvas();

        await pressControl('Settings', 'tab');
        await pressControl(/Back up my pages/);

        expect(await screen.findByText(/^1 page, /)).toBeOnTheScreen();
    });

    test('names a page that it could not read', async () => {
        const services = createReleasedServices();
        damageFiles(services, 'color.png');

        await startBackup(services);

        expect(await screen.findByText('We left out 1 page that we couldn’t read: “Zoë’s square”.')).toBeOnTheScreen();
    });

    test('can be tried again after a failure', async () => {
        const services = createReleasedServices();
        jest.spyOn(services.mediaStore, 'computeChecksum').mockRejectedValueOnce(new Error('Out of memory'));
        await startBackup(services);
        await screen.findByText('We couldn’t make the backup');

        await pressControl('Try again');

        expect(await screen.findByText(/^2 pages, 0.1 MB/)).toBeOnTheScreen();
    });
});

describe('Restore from a backup', () => {
    test('adds the pages to Home', async () => {
        await startRestore(await createArchive());
        await screen.findByText('2 pages restored');

        await pressControl('OK');
        await pressControl('Home', 'tab');

        expect(await screen.findByText('Zoë’s square')).toBeVisible();
    });

    test('explains a truncated file', async () => {
        await startRestore(truncateFile(await createArchive()));

        expect(await screen.findByText('This backup is incomplete or damaged')).toBeOnTheScreen();
    });

    test('says what was restored before Cancel', async () => {
        const services = createFakeServices();
        let finishSave;
        const slowSave = new Promise((resolve) => (finishSave = resolve));
        const saveStart = new Promise((resolve) => {
            jest.spyOn(services.mediaStore, 'save').mockImplementationOnce(() => {
                resolve();
                return slowSave;
            });
        });
        await startRestore(await createArchive(), services);
        await act(() => saveStart);
        await screen.findByRole('progressbar', { name: 'Restoring page 1 of 2' });

        await pressControl('Cancel');
        finishSave();

        expect(await screen.findByText('1 page restored. Restore again to get the rest.')).toBeOnTheScreen();
    });
});
