import { fireEvent, screen } from '@testing-library/react-native';
import { listLibraryItems } from '../../src/utilities/pages/library';
import { createFakeServices } from '../fakes/fakeServices';
import { listBookPageTitles, openSeededBook, seedBook } from '../support/bookSteps';
import { answerActionSheets, printJob } from '../support/pageSteps';
import { pressControl, renderApp } from '../support/renderApp';
import { seedPage } from '../support/seedPage';

async function openLibraryBook(itemIds = ['songbird', 'peacock', 'cupcake']) {
    const services = createFakeServices();
    await seedBook(services, itemIds);
    await openSeededBook(services);
    return services;
}

test('adds pages from My Pages and Library in the order of selection', async () => {
    const services = createFakeServices();
    await seedPage(services, { title: 'Rex' });
    await renderApp(services);
    await pressControl('Make a book');

    await pressControl(/^Library/);
    await pressControl('Peacock', 'checkbox');
    await pressControl('My Pages', 'radio');
    await pressControl('Rex', 'checkbox');
    await pressControl('Add 2 pages');

    expect(listBookPageTitles()).toEqual(['Peacock', 'Rex']);
});

test('moves a page by one position per tap', async () => {
    await openLibraryBook();
    await pressControl('Page 1, Songbird', 'radio');

    await pressControl('Later');
    await pressControl('Later');

    expect(listBookPageTitles()).toEqual(['Peacock', 'Cupcake', 'Songbird']);
});

test('keeps a removed page out after a restart', async () => {
    const services = await openLibraryBook();
    await pressControl('Page 2, Peacock', 'radio');
    await pressControl('Remove');

    screen.unmount();
    await openSeededBook(services);

    expect(listBookPageTitles()).toEqual(['Songbird', 'Cupcake']);
});

test('refuses a 41st page', async () => {
    await openLibraryBook(
        listLibraryItems('all')
            .slice(-39)
            .map(({ id }) => id),
    );
    answerActionSheets(['Library']);
    await pressControl('Add pages');

    await pressControl('Songbird', 'checkbox');
    await pressControl('Peacock', 'checkbox');

    expect(screen.getByText('This book has room for 1 more page.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add 2 pages' })).toBeDisabled();
});

test('names the characters of a title that the cover cannot draw', async () => {
    await openLibraryBook();

    fireEvent.changeText(screen.getByLabelText('Title'), 'Mia 猫');

    expect(screen.getByText('We can’t draw 猫, so the cover leaves it out.')).toBeOnTheScreen();
});

test('prints only the pages when the cover is off', async () => {
    const services = await openLibraryBook();

    await pressControl('No cover', 'radio');
    await pressControl('Print book');

    expect((await printJob(services)).sheetSizes).toHaveLength(3);
});

test('prints a landscape page upright', async () => {
    const services = createFakeServices();
    const page = await seedPage(services, {
        lineArt: { width: 547, height: 200, strokes: [], fills: ['M0 0H547V200H0Z'] },
    });
    await seedBook(services, [page.id]);
    await openSeededBook(services);

    await pressControl('Print book');

    const sheet = await (await printJob(services)).renderSheet(1);
    expect(sheet.getInkBounds()).toEqual({ left: 24, top: 321, right: 571, bottom: 521 });
});

test('saves a change on a retry after the first write failed', async () => {
    const services = await openLibraryBook();
    jest.spyOn(services.storage, 'setItem').mockRejectedValueOnce(new Error('ENOSPC'));
    await pressControl('Garden', 'radio');

    await pressControl('Try again');

    screen.unmount();
    await openSeededBook(services);
    expect(screen.getByRole('radio', { name: 'Garden' })).toBeChecked();
});
