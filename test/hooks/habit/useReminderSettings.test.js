import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../../fakes/fakeServices';
import { returnToForeground } from '../../support/accountSteps';
import { getNextReminderTime, seedStreak, setClock } from '../../support/habitSteps';
import { pressControl, renderApp } from '../../support/renderApp';

async function turnReminderOn(services = createFakeServices()) {
    await renderApp(services);
    await pressControl('Settings', 'tab');
    await pressControl('Daily reminder', 'switch');
    await screen.findByRole('button', { name: /Reminder time/ });
    return services;
}

function turnReminderOnWithoutPermission() {
    const services = createFakeServices();
    services.reminders.isPermissionGranted = false;
    return turnReminderOn(services);
}

async function pickTime(time) {
    await pressControl(/Reminder time/);
    const timestamp = new Date(`2027-03-10T${time}`).getTime();
    await fireEventAsync(screen.getByTestId('time-picker'), 'change', { nativeEvent: { timestamp } });
}

function expectNextReminder(services, localTime) {
    return waitFor(() => expect(getNextReminderTime(services)).toEqual(new Date(localTime)));
}

beforeEach(() => setClock('2027-03-10T12:00'));
afterEach(() => jest.useRealTimers());

test('turning the switch on schedules the reminder for 19:00', async () => {
    const services = await turnReminderOn();

    await expectNextReminder(services, '2027-03-10T19:00');
});

test('turning the switch off cancels every reminder', async () => {
    const services = await turnReminderOn();
    await expectNextReminder(services, '2027-03-10T19:00');

    await pressControl('Daily reminder', 'switch');

    await waitFor(() => expect(services.reminders.pendingReminders).toEqual([]));
});

test('picking a time moves the reminder', async () => {
    const services = await turnReminderOn();

    await pickTime('20:30');

    await expectNextReminder(services, '2027-03-10T20:30');
});

test('picking a time after coloring does not restore the reminder for today', async () => {
    const services = createFakeServices();
    await seedStreak(services, { current: 1, lastColoredDate: '2027-03-10' });
    await turnReminderOn(services);

    await pickTime('20:30');

    await expectNextReminder(services, '2027-03-11T20:30');
});

test('a denied permission offers the system settings', async () => {
    const { device } = await turnReminderOnWithoutPermission();

    await pressControl('Open settings');

    expect(device.openSettings).toHaveBeenCalledTimes(1);
});

test('granting the permission in the system settings starts the reminders', async () => {
    const services = await turnReminderOnWithoutPermission();
    services.reminders.isPermissionGranted = true;

    await returnToForeground(services);

    await expectNextReminder(services, '2027-03-10T19:00');
});

test('a failed schedule can be retried', async () => {
    const services = createFakeServices();
    jest.spyOn(services.reminders, 'schedule').mockRejectedValueOnce(new Error('Scheduling failed'));
    await turnReminderOn(services);

    await pressControl('Try again');

    await expectNextReminder(services, '2027-03-10T19:00');
});
