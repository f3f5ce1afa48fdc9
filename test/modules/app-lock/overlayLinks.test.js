// The links that the buttons of LockOverlayActivity.kt open.
import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../fakes/fakeServices';
import { openLink, setLaunchUrl } from '../../support/accountSteps';
import { launchApp, pressControl, renderApp } from '../../support/renderApp';
import { seedPage } from '../../support/seedPage';

test('a draft link that starts the app leads through Canvas and the celebration to Home', async () => {
    const services = createFakeServices();
    const draft = await seedPage(services, { color: '#FF0000' });
    await renderApp(services);
    screen.unmount();
    setLaunchUrl(`linnet://canvas/${draft.id}`);

    launchApp(services);
    await pressControl('Mark finished');
    await pressControl('Done');

    expect(await screen.findByText('My Pages')).toBeOnTheScreen();
});

test('a draft link opens Canvas in the running app', async () => {
    const services = createFakeServices();
    const draft = await seedPage(services);
    await renderApp(services);

    await openLink(`linnet://canvas/${draft.id}`);

    expect(await screen.findByRole('button', { name: 'Mark finished' })).toBeOnTheScreen();
});

test('the library link opens the Library in the running app', async () => {
    await renderApp();

    await openLink('linnet://library');

    expect(await screen.findByRole('heading', { name: 'Library' })).toBeOnTheScreen();
});
