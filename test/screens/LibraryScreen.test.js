import { fireEvent, screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../support/renderApp';
import { loadStoredPages } from '../support/seedPage';

async function renderLibrary() {
    const services = await renderApp();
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
