import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../fakes/fakeServices';
import { seedBook } from '../support/bookSteps';
import { choosePageAction, printJob } from '../support/pageSteps';
import { pressControl, renderApp, TEST_UID } from '../support/renderApp';
import { loadStoredPages, seedPage } from '../support/seedPage';

async function renderWithBook() {
    const services = createFakeServices();
    const page = await seedPage(services, { title: 'Rex' });
    await seedBook(services, [page.id, 'songbird']);
    return renderApp(services);
}

test('reprints a saved book with its cover', async () => {
    const services = await renderWithBook();
    await pressControl('My Books');

    await choosePageAction('Party', 'Print');

    expect((await printJob(services)).sheetSizes).toHaveLength(3);
});

test('warns that a page is in a book before deleting it', async () => {
    await renderWithBook();

    await choosePageAction('Rex', 'Delete');

    expect(screen.getByText(/It will also leave your book “Party”\./)).toBeOnTheScreen();
});

test('prints a book without its deleted page', async () => {
    const services = await renderWithBook();
    await choosePageAction('Rex', 'Delete');
    await pressControl('Delete page');
    await pressControl('My Books');

    await choosePageAction('Party', 'Print');

    expect((await printJob(services)).sheetSizes).toHaveLength(2);
});

test('deleting a book keeps its pages', async () => {
    const services = await renderWithBook();
    await pressControl('My Books');

    await choosePageAction('Party', 'Delete');
    await pressControl('Delete book');

    expect(screen.getByText('No books yet')).toBeOnTheScreen();
    expect((await loadStoredPages(services)).pages).toHaveLength(1);
});

test('explains that the stored books are unreadable', async () => {
    const services = createFakeServices();
    await services.storage.setItem(`users/${TEST_UID}/books`, '{');
    await renderApp(services);

    await pressControl('My Books');

    expect(screen.getByText('We couldn’t load your books')).toBeOnTheScreen();
});
