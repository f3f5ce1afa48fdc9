import { screen, waitFor } from '@testing-library/react-native';
import { NO_ENTITLEMENT, PREMIUM_ENTITLEMENT } from '../../fakes/fakeApi';
import { createFakeServices } from '../../fakes/fakeServices';
import { deleteAccount, signOut, returnToForeground } from '../../support/accountSteps';
import { seedAppLock, seedReminder, seedStreak, setClock } from '../../support/habitSteps';
import { renderApp } from '../../support/renderApp';
import { seedPage } from '../../support/seedPage';

async function renderWithReminderAndLock(services = createFakeServices()) {
    await seedReminder(services, '19:00');
    await seedAppLock(services, ['com.example.clips']);
    await renderApp(services);
    await waitFor(() => expect(services.reminders.pendingReminders).toHaveLength(60));
    return services;
}

beforeEach(() => setClock('2027-03-10T12:00'));
afterEach(() => jest.useRealTimers());

test('does not cancel the pending reminders at launch', async () => {
    const { reminders } = await renderWithReminderAndLock();

    expect(reminders.calls).toEqual([{ name: 'schedule', time: '19:00', skipToday: false }]);
});

test('refills the reminders on returning to the foreground', async () => {
    const services = await renderWithReminderAndLock();
    setClock('2027-03-13T12:00');

    await returnToForeground(services);

    expect(services.reminders.pendingReminders.at(-1).date).toBe('2027-05-11');
});

test('gives the overlay the draft to open', async () => {
    const services = createFakeServices();
    const draft = await seedPage(services);

    await renderWithReminderAndLock(services);

    expect(services.appLock.config.draftPageId).toBe(draft.id);
});

test('ends the lock when the subscription lapses', async () => {
    const services = await renderWithReminderAndLock();
    services.api.entitlement.getEntitlement.mockResolvedValue(NO_ENTITLEMENT);

    await returnToForeground(services);

    await waitFor(() => expect(services.appLock.config.premiumEndMs).toBe(0));
});

test('cancels the reminders when the subscription lapses', async () => {
    const services = await renderWithReminderAndLock();
    services.api.entitlement.getEntitlement.mockResolvedValue(NO_ENTITLEMENT);

    await returnToForeground(services);

    await waitFor(() => expect(services.reminders.pendingReminders).toEqual([]));
});

test('schedules no reminder after the end of a cancelled subscription', async () => {
    const services = await renderWithReminderAndLock();
    const expiresAt = new Date('2027-03-30T12:00').toISOString();
    services.api.entitlement.getEntitlement.mockResolvedValue({ ...PREMIUM_ENTITLEMENT, expiresAt, willRenew: false });

    await returnToForeground(services);

    await waitFor(() => expect(services.reminders.pendingReminders.at(-1).date).toBe('2027-03-29'));
});

test('reminds today after a page was finished with the clock a month ahead', async () => {
    const services = createFakeServices();
    await seedStreak(services, { current: 1, lastColoredDate: '2027-04-10' });

    await renderWithReminderAndLock(services);

    expect(services.reminders.pendingReminders[0].date).toBe('2027-03-10');
});

test('keeps the reminders and the lock when the app unmounts', async () => {
    const { appLock, reminders } = await renderWithReminderAndLock();

    screen.unmount();

    expect(reminders.pendingReminders).toHaveLength(60);
    expect(appLock.config.enabled).toBe(true);
});

test.each([
    ['sign-out', signOut],
    ['account deletion', deleteAccount],
])('stops the reminders and the lock on %s', async (description, endSession) => {
    const { appLock, reminders } = await renderWithReminderAndLock();

    await endSession();

    await waitFor(() => expect(appLock.config).toBeNull());
    expect(reminders.pendingReminders).toEqual([]);
});
