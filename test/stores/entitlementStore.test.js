import { createEntitlementStore } from '../../src/stores/entitlementStore';
import { NO_ENTITLEMENT, OFFLINE_ERROR } from '../fakes/fakeApi';
import { createFakeServices } from '../fakes/fakeServices';

beforeEach(() => {
    jest.useFakeTimers({ now: new Date('2027-03-01T12:00:00Z') });
});

afterEach(() => {
    jest.useRealTimers();
});

async function loadStore(services) {
    const store = createEntitlementStore({ services, uid: 'uid-1' });
    await store.getState().load();
    return store;
}

async function createPremiumStore() {
    const services = createFakeServices();
    const store = await loadStore(services);
    await store.getState().refresh();
    return { services, store };
}

test('restores premium from the cache after a restart', async () => {
    const { services } = await createPremiumStore();

    const restartedStore = await loadStore(services);

    expect(restartedStore.getState().hasPremium).toBe(true);
});

test.each([
    ['keeps premium offline on day 6', '2027-03-07T12:00:00Z', true],
    ['ends premium offline on day 8', '2027-03-09T12:00:00Z', false],
    ['ends premium offline when the clock is set back', '2027-02-01T12:00:00Z', false],
])('%s', async (description, now, expected) => {
    const { services, store } = await createPremiumStore();
    services.api.entitlement.getEntitlement.mockRejectedValue(OFFLINE_ERROR);
    jest.setSystemTime(new Date(now));

    await store.getState().refresh();

    expect(store.getState().hasPremium).toBe(expected);
});

test('prefers the server to a valid cache', async () => {
    const { services, store } = await createPremiumStore();
    services.api.entitlement.getEntitlement.mockResolvedValue(NO_ENTITLEMENT);

    await store.getState().refresh();

    expect(store.getState().hasPremium).toBe(false);
});

test('a slow refresh does not undo a later purchase', async () => {
    const services = createFakeServices();
    services.api.entitlement.getEntitlement
        .mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 5000, NO_ENTITLEMENT)))
        .mockResolvedValue(NO_ENTITLEMENT);
    const store = await loadStore(services);

    await Promise.all([
        store.getState().refresh(),
        store.getState().purchase('linnet_premium_yearly'),
        jest.advanceTimersByTimeAsync(5000),
    ]);

    expect(store.getState().hasPremium).toBe(true);
});

test('treats a damaged cache as no premium', async () => {
    const services = createFakeServices();
    await services.storage.setItem('users/uid-1/entitlement', '{"isPremium":tr');

    const store = await loadStore(services);

    expect(store.getState().hasPremium).toBe(false);
});

test('grants premium when the cache cannot be written', async () => {
    const services = createFakeServices();
    jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('Disk full'));
    const store = await loadStore(services);

    await store.getState().refresh();

    expect(store.getState().hasPremium).toBe(true);
});
