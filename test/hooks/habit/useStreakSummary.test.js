import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../fakes/fakeServices';
import { returnToForeground } from '../../support/accountSteps';
import { finishPage, seedStreak, setClock } from '../../support/habitSteps';
import { pressControl, renderApp, TEST_UID } from '../../support/renderApp';
import { seedPage } from '../../support/seedPage';

async function renderHome(streak, services = createFakeServices()) {
    await seedStreak(services, streak);
    return renderApp(services);
}

beforeEach(() => setClock('2027-03-10T12:00'));
afterEach(() => jest.useRealTimers());

test('Home shows the badge after coloring today', async () => {
    await renderHome({ current: 4, lastColoredDate: '2027-03-10' });

    expect(screen.getByText('Colored today')).toBeOnTheScreen();
});

test('the celebration labels a colored day of the week strip', async () => {
    const services = createFakeServices();
    await seedPage(services, { title: 'Square', color: 'red' });
    await renderHome({ current: 1, lastColoredDate: '2027-03-09' }, services);

    await finishPage('Square');

    expect(screen.getByLabelText('Tuesday, colored')).toBeOnTheScreen();
});

test('Home shows the best count of a broken streak on returning to the foreground', async () => {
    const services = await renderHome({ current: 4, lastColoredDate: '2027-03-10' });
    setClock('2027-03-12T08:00');

    await returnToForeground(services);

    expect(screen.getByText('Your best is 4 days')).toBeOnTheScreen();
});

test('Home replaces a damaged streak after confirmation', async () => {
    const services = createFakeServices();
    await services.storage.setItem(`users/${TEST_UID}/streak`, '{damaged');
    await renderApp(services);

    await pressControl('Try again');
    await pressControl('Start a new streak');

    expect(await screen.findByText('Start a streak')).toBeOnTheScreen();
});
