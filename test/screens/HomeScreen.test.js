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

    expect(new Set(getUri.mock.calls.flat()).size).toBeLessThanOrEqual(12);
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

test('Continue offers the draft that was colored last', async () => {
    const services = createFakeServices();
    const { id } = await seedPage(services, { title: 'Older' });
    await seedPage(services, { title: 'Newer' });
    jest.useFakeTimers({ now: Date.now() + 60_000 });
    await (await loadStoredPages(services)).saveColorLayer(id, {});
    await seedPage(services, { title: 'Done', isFinished: true });
    jest.useRealTimers();

    await renderApp(services);

    expect(screen.getByRole('button', { name: 'Continue, Older' })).toBeOnTheScreen();
});

test('Continue opens the draft in Canvas', async () => {
    await renderHomeWithPage();

    await pressControl('Continue, Square');

    expect(await screen.findByTestId('coloring-canvas')).toBeOnTheScreen();
});

test('invites a new subscriber to start a streak', async () => {
    await renderApp();

    expect(screen.getByText(/streak/)).toHaveTextContent('Start a streak');
});

test('Color again opens a blank copy and keeps the original', async () => {
    const services = await renderHomeWithPage({ color: 'red', isFinished: true });

    await choosePageAction('Square', 'Color again');

    await screen.findByTestId('coloring-canvas');
    expect((await loadStoredPages(services)).pages).toMatchObject([
        { title: 'Square', status: 'draft', colorLayerPath: null },
        { title: 'Square', status: 'finished', colorLayerPath: expect.any(String) },
    ]);
});

test('Color again explains a page that cannot be read', async () => {
    const services = await renderHomeWithPage();
    services.mediaStore.readText = () => Promise.reject(new Error('EIO'));

    await choosePageAction('Square', 'Color again');

    expect(await screen.findByText('We couldn’t make a copy')).toBeOnTheScreen();
});

describe('deleting several pages', () => {
    async function askToDeleteTwoOfThree() {
        const services = createFakeServices();
        for (const title of ['Cat', 'Dog', 'Owl']) {
            await seedPage(services, { title });
        }
        await renderApp(services);
        await pressControl('Select');
        await pressControl('Cat', 'checkbox');
        await pressControl('Owl', 'checkbox');
        await pressControl('Delete selected pages');
        return services;
    }

    test('removes only the selected pages', async () => {
        const services = await askToDeleteTwoOfThree();

        await pressControl('Delete 2 pages');

        await screen.findByRole('button', { name: 'Select' });
        expect((await loadStoredPages(services)).pages).toMatchObject([{ title: 'Dog' }]);
    });

    test('keeps a page that could not be removed selected', async () => {
        const services = await askToDeleteTwoOfThree();
        jest.spyOn(services.storage, 'removeItem').mockRejectedValueOnce(new Error('EIO'));

        await pressControl('Delete 2 pages');
        await pressControl('OK');

        expect(await screen.findByRole('button', { name: 'Print 1 page' })).toBeOnTheScreen();
    });
});
