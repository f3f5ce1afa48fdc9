import { act, screen, waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../../fakes/fakeServices';
import { mockAndroidBack, pressAndroidBack } from '../../support/androidBack';
import { finishPage, seedAppLock, seedStreak, setClock } from '../../support/habitSteps';
import { pressControl, renderApp, TEST_UID } from '../../support/renderApp';
import { loadStoredPages, seedPage } from '../../support/seedPage';

const STREAK_KEY = `users/${TEST_UID}/streak`;

async function renderWithLockAndDraft() {
    const services = createFakeServices();
    await seedPage(services, { title: 'Square', color: '#FF0000' });
    await seedAppLock(services, ['com.example.clips']);
    return renderApp(services);
}

async function finishPageWithStreak(streak) {
    const services = createFakeServices();
    await seedPage(services, { title: 'Square', color: '#FF0000' });
    await seedStreak(services, streak);
    await renderApp(services);
    await finishPage('Square');
}

function rejectWrites({ storage }, keyPattern) {
    const { setItem } = storage;
    storage.setItem = (key, value) =>
        keyPattern.test(key) ? Promise.reject(new Error('Disk full')) : setItem(key, value);
}

beforeEach(() => setClock('2027-03-10T12:00'));
afterEach(() => jest.useRealTimers());

test.each([
    ['reminders', 'cancelToday'],
    ['appLock', 'setConfig'],
])('stores the page and the streak when %s.%s fails', async (serviceName, methodName) => {
    const services = await renderWithLockAndDraft();
    jest.spyOn(services[serviceName], methodName).mockRejectedValue(new Error('Native call failed'));

    await finishPage('Square');

    expect((await loadStoredPages(services)).pages[0].status).toBe('finished');
    expect(JSON.parse(await services.storage.getItem(STREAK_KEY)).current).toBe(1);
});

test('unlocks the apps when the streak and the lock cannot be stored', async () => {
    const services = await renderWithLockAndDraft();
    rejectWrites(services, /streak|appLock/);

    await finishPage('Square');

    expect(services.appLock.config.unlockedDate).toBe('2027-03-10');
});

test('shows an error when the streak cannot be stored', async () => {
    rejectWrites(await renderWithLockAndDraft(), /streak/);

    await finishPage('Square');

    expect(screen.getByText('Your streak isn’t saved yet.')).toBeOnTheScreen();
});

test('records no streak when the page cannot be marked finished', async () => {
    const services = await renderWithLockAndDraft();
    rejectWrites(services, /pages/);

    await pressControl('Square');
    await pressControl('Mark finished');

    await waitFor(() => expect(services.crashReporter.reportError).toHaveBeenCalledWith(new Error('Disk full')));
    expect(await services.storage.getItem(STREAK_KEY)).toBeNull();
});

test.each([
    ['exceeds', 3, 'That’s your best streak yet.'],
    ['ties', 4, 'It’s saved in My Pages.'],
])('a 4-day streak that %s a best of %i shows "%s"', async (description, best, expectedText) => {
    await finishPageWithStreak({ current: 3, best, lastColoredDate: '2027-03-09' });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('continues a streak whose last page was finished with the clock a month ahead', async () => {
    await finishPageWithStreak({ current: 3, lastColoredDate: '2027-04-10' });

    expect(screen.getByText('4-day streak')).toBeOnTheScreen();
});

test('an untouched finished page cannot be finished again on the next day', async () => {
    await renderWithLockAndDraft();
    await finishPage('Square');
    await pressControl('Done');
    setClock('2027-03-11T12:00');

    await pressControl(/^Square/);
    await screen.findByRole('button', { name: 'Undo' });

    expect(screen.queryByRole('button', { name: 'Mark finished' })).toBeNull();
});

test('plays the success haptic', async () => {
    const { haptics } = await renderWithLockAndDraft();

    await finishPage('Square');

    expect(haptics.playSuccess).toHaveBeenCalledTimes(1);
});

test('stays on Home when Android Back is pressed before the streak is stored', async () => {
    mockAndroidBack();
    const { storage } = await renderWithLockAndDraft();
    const { setItem } = storage;
    let resolveStreakWrite;
    storage.setItem = (key, value) =>
        key === STREAK_KEY ? new Promise((resolve) => (resolveStreakWrite = resolve)) : setItem(key, value);
    await pressControl('Square');
    await pressControl('Mark finished');
    await waitFor(() => expect(resolveStreakWrite).toBeDefined());
    await pressAndroidBack();
    await screen.findByText('My Pages');

    await act(async () => resolveStreakWrite());

    expect(screen.getByText('My Pages')).toBeOnTheScreen();
});
