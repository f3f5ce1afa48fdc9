import { createAppLockStore } from '../../src/stores/appLockStore';
import { createFakeServices } from '../fakes/fakeServices';

async function loadStore(services) {
    const store = createAppLockStore({ services, uid: 'ada' });
    await store.getState().load();
    await store.getState().refreshPermission();
    return store;
}

test('keeps the chosen apps when the permission is revoked between launches', async () => {
    const services = createFakeServices();
    const { acceptDisclosure, setPackageLocked } = (await loadStore(services)).getState();
    await acceptDisclosure();
    await setPackageLocked('com.example.clips', true);
    services.appLock.revokePermission();

    const store = await loadStore(services);

    expect(store.getState()).toMatchObject({ enabled: false, lockedPackages: ['com.example.clips'] });
});

test('does not report a revocation when the lock was already off', async () => {
    const store = await loadStore(createFakeServices());

    expect(store.getState().wasRevoked).toBe(false);
});

test('does not open the system settings when the permission is already granted', async () => {
    const services = createFakeServices();
    services.appLock.grantPermission();
    jest.spyOn(services.appLock, 'openPermissionSettings');
    const store = await loadStore(services);

    await store.getState().acceptDisclosure();

    expect(services.appLock.openPermissionSettings).not.toHaveBeenCalled();
});

test('unlockApps does not overwrite a record that it cannot read', async () => {
    const services = createFakeServices();
    await services.storage.setItem('users/ada/appLock', '{damaged');
    const store = await loadStore(services);

    await store.getState().unlockApps('2027-03-10');

    expect(await services.storage.getItem('users/ada/appLock')).toBe('{damaged');
});
