import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices } from '../fakes/fakeServices';
import { getGridTitles } from '../support/pageSteps';
import { pressControl, renderApp } from '../support/renderApp';
import { loadStoredPages, seedPage } from '../support/seedPage';

async function renderLibrary(services = createFakeServices()) {
    await renderApp(services);
    await pressControl('Library', 'tab');
    return services;
}

test('opens a copy of the tapped page in Canvas', async () => {
    const services = await renderLibrary();

    await pressControl('Songbird');

    await screen.findByTestId('coloring-canvas');
    const { pages } = await loadStoredPages(services);
    expect(pages).toMatchObject([{ title: 'Songbird', source: 'library', libraryItemId: 'songbird' }]);
});

test('creates one page on a double tap', async () => {
    const services = await renderLibrary();
    const tile = screen.getByRole('button', { name: 'Songbird' });

    fireEvent.press(tile);
    fireEvent.press(tile);

    await screen.findByTestId('coloring-canvas');
    expect((await loadStoredPages(services)).pages).toHaveLength(1);
});

test('explains a copy that cannot be saved', async () => {
    const services = await renderLibrary();
    services.mediaStore.save = () => Promise.reject(new Error('ENOSPC'));

    await pressControl('Songbird');

    expect(await screen.findByText('We couldn’t save this page')).toBeOnTheScreen();
});

test('keeps the selection across categories', async () => {
    await renderLibrary();
    await pressControl('Select');
    await pressControl('Songbird', 'checkbox');

    await pressControl('Letters', 'radio');
    await pressControl('Select all');

    expect(screen.getByRole('button', { name: 'Print 27 pages' })).toBeEnabled();
});

test('Deselect all clears only the visible category', async () => {
    await renderLibrary();
    await pressControl('Select');
    await pressControl('Select all');

    await pressControl('Letters', 'radio');
    await pressControl('Deselect all');

    expect(screen.getByRole('button', { name: 'Print 35 pages' })).toBeEnabled();
});

test('keeps the selection after returning from Print', async () => {
    await renderLibrary();
    await pressControl('Select');
    await pressControl('Songbird', 'checkbox');
    await pressControl('Print 1 page');

    await pressControl('Back');

    expect(screen.getByRole('checkbox', { name: 'Songbird' })).toBeChecked();
});

test('the Intricate filter lists 13 pages', async () => {
    await renderLibrary();

    await pressControl('Intricate', 'radio');

    expect(getGridTitles()).toHaveLength(13);
});

async function renderLibraryWithCopy(fields) {
    const services = createFakeServices();
    await seedPage(services, { title: 'My bird', source: 'library', libraryItemId: 'songbird', ...fields });
    return renderLibrary(services);
}

test.each([
    ['Continue Songbird', ['My bird']],
    ['Songbird', ['Songbird', 'My bird']],
])('with a started copy, pressing "%s" leaves the pages %j', async (label, expectedTitles) => {
    const services = await renderLibraryWithCopy({ color: 'red' });

    await pressControl(label);

    await screen.findByTestId('coloring-canvas');
    expect((await loadStoredPages(services)).pages.map(({ title }) => title)).toEqual(expectedTitles);
});

test.each([
    ['blank', {}],
    ['finished', { color: 'red', isFinished: true }],
])('offers no Continue for a %s copy', async (_, fields) => {
    await renderLibraryWithCopy(fields);

    expect(screen.queryByRole('button', { name: 'Continue Songbird' })).toBeNull();
});
