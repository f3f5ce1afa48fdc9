// Android Back on Adjust, Edit lines, Canvas and in child mode is tested with those screens.
import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeAuth } from '../fakes/fakeAuth';
import { createFakeServices } from '../fakes/fakeServices';
import { mockAndroidBack, pressAndroidBack } from '../support/androidBack';
import { openSeededBook, seedBook } from '../support/bookSteps';
import { choosePageAction } from '../support/pageSteps';
import { launchApp, pressControl, renderApp } from '../support/renderApp';
import { seedPage } from '../support/seedPage';

const PENDING_DECODER = { downsamplePhoto: () => new Promise(() => {}) };

beforeEach(mockAndroidBack);

async function renderHomeWithPage() {
    const services = createFakeServices();
    await seedPage(services, { title: 'Rex' });
    await renderApp(services);
}

test('deselects a page of a book and stays in the book', async () => {
    const services = createFakeServices();
    await seedBook(services, ['songbird']);
    await openSeededBook(services);
    await pressControl('Page 1, Songbird', 'radio');

    await pressAndroidBack();

    expect(screen.getByRole('radio', { name: 'Page 1, Songbird' })).not.toBeChecked();
});

test('asks before leaving a book whose photos wait', async () => {
    await renderApp(createFakeServices({ photoDecoder: PENDING_DECODER }));
    await pressControl('Make a book');
    await pressControl(/^Photos/);

    await pressAndroidBack();

    expect(screen.getByText('Stop making pages?')).toBeOnTheScreen();
});

test('ends the selection in My Pages', async () => {
    await renderHomeWithPage();
    await pressControl('Select');
    await pressControl('Rex', 'checkbox');

    await pressAndroidBack();

    expect(screen.queryByRole('checkbox', { name: 'Rex' })).toBeNull();
});

test('closes Rename and keeps the old name', async () => {
    await renderHomeWithPage();
    await choosePageAction('Rex', 'Rename');
    fireEvent.changeText(screen.getByLabelText('Page name'), 'Max');

    // Android sends Back to the modal's own window.
    fireEvent(screen.getByText('Rename page'), 'requestClose');

    expect(screen.queryByText('Rename page')).toBeNull();
    expect(screen.getByRole('button', { name: 'Actions for Rex' })).toBeOnTheScreen();
});

test('returns from a trial conversion to the Tour', async () => {
    launchApp(createFakeServices({ auth: createFakeAuth(null), photoDecoder: PENDING_DECODER }));
    await pressControl('Try your photo');
    await screen.findByText('Finding your subject…');

    await pressAndroidBack();

    expect(await screen.findByRole('button', { name: 'Try your photo' })).toBeOnTheScreen();
});
