import { createDeviceStores } from '../../src/stores/deviceStores';
import { OFFLINE_ERROR } from '../fakes/fakeApi';
import { createReleasedServices } from '../support/releasedDevice';

afterEach(() => jest.restoreAllMocks());

async function launchStore(services) {
    const { accountDeletion, session } = createDeviceStores({ services });
    await accountDeletion.getState().load();
    session.getState().subscribeToAuth();
    return accountDeletion.getState();
}

/** The device has two pages in five files. */
async function failDeletion() {
    const services = createReleasedServices();
    services.api.account.deleteAccount.mockRejectedValue(OFFLINE_ERROR);
    services.api.account.isAccountDeleted.mockRejectedValue(OFFLINE_ERROR);
    const store = await launchStore(services);
    await expect(store.deleteAccount()).rejects.toBe(OFFLINE_ERROR);
    await store.settleRequests();
    return services;
}

async function settleRequestsAfterRestart(services) {
    await (await launchStore(services)).settleRequests();
}

test('keeps the pages when the session ends while the outcome is unknown', async () => {
    const services = await failDeletion();

    services.auth.setUser(null);
    await settleRequestsAfterRestart(services);

    expect(services.mediaStore.files.size).toBe(5);
});

test('removes the pages after a restart when only the response was lost', async () => {
    const services = await failDeletion();
    services.api.account.isAccountDeleted.mockResolvedValue(true);

    await settleRequestsAfterRestart(services);

    expect(services.mediaStore.files.size).toBe(0);
});

test('removes the pages when a slow request deletes the account after the first check', async () => {
    const services = await failDeletion();
    services.api.account.isAccountDeleted.mockResolvedValueOnce(false).mockResolvedValueOnce(true);
    await settleRequestsAfterRestart(services);

    await settleRequestsAfterRestart(services);

    expect(services.mediaStore.files.size).toBe(0);
});

test('removes a request when the account still exists an hour later', async () => {
    const services = await failDeletion();
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 3_600_000);
    services.api.account.isAccountDeleted.mockResolvedValueOnce(false).mockResolvedValueOnce(true);
    await settleRequestsAfterRestart(services);

    await settleRequestsAfterRestart(services);

    expect(services.mediaStore.files.size).toBe(5);
});

test('repeats a failed removal of the files after a restart', async () => {
    const services = createReleasedServices();
    services.api.account.isAccountDeleted.mockResolvedValue(true);
    jest.spyOn(services.mediaStore, 'removeDirectory').mockRejectedValueOnce(new Error('EIO'));
    await expect((await launchStore(services)).deleteAccount()).rejects.toThrow('EIO');

    await settleRequestsAfterRestart(services);

    expect(services.mediaStore.files.size).toBe(0);
});

test('empties the file cache', async () => {
    const services = createReleasedServices();

    await (await launchStore(services)).deleteAccount();

    expect(services.fileCache.removeAllFiles).toHaveBeenCalledTimes(1);
});
