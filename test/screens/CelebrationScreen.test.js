import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../fakes/fakeServices';
import { finishPage, seedAppLock } from '../support/habitSteps';
import { pressControl, renderApp } from '../support/renderApp';
import { seedPage } from '../support/seedPage';

async function openCelebration(services = createFakeServices()) {
    await seedPage(services, { title: 'Square', color: '#FF0000' });
    await renderApp(services);
    await finishPage('Square');
}

test('shows the finished artwork', async () => {
    await openCelebration();

    expect(screen.getByLabelText('Your finished page, Square')).toBeOnTheScreen();
});

test('says that the apps are open when the lock is on', async () => {
    const services = createFakeServices();
    await seedAppLock(services, ['com.example.clips']);

    await openCelebration(services);

    expect(screen.getByText('Your apps are open until midnight.')).toBeOnTheScreen();
});

test('Print opens the print preview in color', async () => {
    await openCelebration();

    await pressControl('Print');

    expect(await screen.findByRole('radio', { name: 'Colored' })).toBeChecked();
});

test('Share offers the card', async () => {
    await openCelebration();

    await pressControl('Share');

    expect(await screen.findByRole('radio', { name: 'Card' })).toBeOnTheScreen();
});

test('Done returns to Home', async () => {
    await openCelebration();

    await pressControl('Done');

    expect(await screen.findByText('My Pages')).toBeOnTheScreen();
});
