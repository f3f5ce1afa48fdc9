import { createStreakStore } from '../../src/stores/streakStore';
import { createFakeServices } from '../fakes/fakeServices';

async function loadStore(services, uid = 'ada') {
    const store = createStreakStore({ services, uid });
    await store.getState().load();
    return store;
}

async function recordDayInNewStore(services, date) {
    const store = await loadStore(services);
    await store.getState().recordColoredDay(date);
    return store;
}

test('continues the stored streak after a restart', async () => {
    const services = createFakeServices();
    await recordDayInNewStore(services, '2027-03-09');

    const store = await recordDayInNewStore(services, '2027-03-10');

    expect(store.getState().current).toBe(2);
});

test('keeps a separate streak for each uid', async () => {
    const services = createFakeServices();
    await recordDayInNewStore(services, '2027-03-09');

    const otherStore = await loadStore(services, 'grace');

    expect(otherStore.getState().current).toBe(0);
});

test('repeats a failed read before it records a day', async () => {
    const services = createFakeServices();
    await recordDayInNewStore(services, '2027-03-09');
    jest.spyOn(services.storage, 'getItem').mockRejectedValueOnce(new Error('Read failed'));

    const store = await recordDayInNewStore(services, '2027-03-10');

    expect(store.getState().current).toBe(2);
});

test('does not overwrite a record that it cannot read', async () => {
    const services = createFakeServices();
    await services.storage.setItem('users/ada/streak', '{damaged');

    await recordDayInNewStore(services, '2027-03-10');

    expect(await services.storage.getItem('users/ada/streak')).toBe('{damaged');
});

test('save stores a day whose write failed', async () => {
    const services = createFakeServices();
    jest.spyOn(services.storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));
    const store = await recordDayInNewStore(services, '2027-03-10');

    await store.getState().save();

    expect((await loadStore(services)).getState().lastColoredDate).toBe('2027-03-10');
});
