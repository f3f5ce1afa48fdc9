import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices } from '../fakes/fakeServices';
import { seedAppLock } from '../support/habitSteps';
import { choosePageAction, getGridTitles } from '../support/pageSteps';
import { pressControl, renderApp, TEST_UID } from '../support/renderApp';
import { loadStoredPages, seedPage } from '../support/seedPage';

async function renderHomeWithPage(fields) {
    const services = createFakeServices();
    await seedPage(services, { title: 'Square', ...fields });
    return renderApp(services);
}

async function renameSquare(title) {
    await choosePageAction('Square', 'Rename');
    fireEvent.changeText(screen.getByLabelText('Page name'), title);
    await pressControl('Save name');
}

test('lists the newest page first', async () => {
    const services = createFakeServices();
    for (const date of ['2027-01-02', '2027-01-03', '2027-01-01']) {
        jest.useFakeTimers({ now: new Date(date) });
        await seedPage(services, { title: date });
    }
    jest.useRealTimers();

    await renderApp(services);

    expect(getGridTitles()).toEqual(['2027-01-03', '2027-01-02', '2027-01-01']);
});

test('shows a badge on a finished page', async () => {
    await renderHomeWithPage({ isFinished: true });

    expect(screen.getByText('Finished')).toBeOnTheScreen();
});

test('resolves only the first rows of thumbnails', async () => {
    const services = createFakeServices();
    await Promise.all(Array.from({ length: 60 }, () => seedPage(services)));
    const getUri = jest.spyOn(services.mediaStore, 'getUri');

    await renderApp(services);

    expect(getUri.mock.calls.length).toBeLessThanOrEqual(12);
});

test('stores a new title without its surrounding spaces', async () => {
    const services = await renderHomeWithPage();

    await renameSquare('  Zoë & <Rex> ');

    await screen.findByRole('button', { name: 'Zoë & <Rex>' });
    expect((await loadStoredPages(services)).pages[0].title).toBe('Zoë & <Rex>');
});

test.each([
    ['a blank title', '  ', 'Give your page a name.'],
    ['a title of 61 characters', 'a'.repeat(61), 'Use up to 60 characters.'],
])('refuses %s', async (_, title, expectedError) => {
    await renderHomeWithPage();

    await renameSquare(title);

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
});

test('keeps the typed title when it cannot be stored', async () => {
    const services = await renderHomeWithPage();
    services.storage.setItem = () => Promise.reject(new Error('ENOSPC'));

    await renameSquare('Rex');

    await screen.findByText(/couldn’t save the name/);
    expect(screen.getByLabelText('Page name')).toHaveDisplayValue('Rex');
});

test('removes a page and its files after confirmation', async () => {
    const services = await renderHomeWithPage({ color: 'red' });

    await choosePageAction('Square', 'Delete');
    await pressControl('Delete page');

    await screen.findByText('Make your first page');
    expect(services.mediaStore.files.size).toBe(0);
});

test('keeps a page when the deletion is cancelled', async () => {
    const services = await renderHomeWithPage();

    await choosePageAction('Square', 'Delete');
    await pressControl('Cancel');

    expect((await loadStoredPages(services)).pages).toHaveLength(1);
});

test('reports a damaged page record', async () => {
    const services = createFakeServices();
    await services.storage.setItem(`users/${TEST_UID}/pages/damaged`, '{');

    await renderApp(services);

    expect(screen.getByText(/couldn’t open 1 page/)).toBeOnTheScreen();
});

test('loads the pages on retry after a failed read', async () => {
    const services = createFakeServices();
    await seedPage(services, { title: 'Square' });
    const multiGet = jest.spyOn(services.storage, 'multiGet').mockRejectedValue(new Error('EIO'));
    await renderApp(services);
    multiGet.mockRestore();

    await pressControl('Try again');

    expect(await screen.findByRole('button', { name: 'Square' })).toBeOnTheScreen();
});

test('says how to unlock the apps while they are locked', async () => {
    const services = createFakeServices();
    await seedAppLock(services, ['com.example.clips']);

    await renderApp(services);

    expect(await screen.findByText('Finish a page to unlock your apps.')).toBeOnTheScreen();
});
