import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../fakes/fakeServices';
import { choosePageAction, countSheets, printJob } from '../support/pageSteps';
import { pressControl, renderApp } from '../support/renderApp';
import { loadStoredPages, seedPage } from '../support/seedPage';

async function openLibraryJob(services = createFakeServices()) {
    await renderApp(services);
    await pressControl('Library', 'tab');
    await pressControl('Food', 'radio');
    await pressControl('Select');
    await pressControl('Select all');
    await pressControl('Print 5 pages');
    await screen.findAllByRole('img', { name: /^Preview of/ });
    return services;
}

const typeCopyCount = (text) => fireEvent.changeText(screen.getByLabelText('Copies of each'), text);

test('prints 28 copies of 5 pages as one job of 140 sheets', async () => {
    const services = await openLibraryJob();

    typeCopyCount('28');

    expect(countSheets(await printJob(services))).toBe(140);
});

test('creates no drafts when printing from Library', async () => {
    const services = await openLibraryJob();

    await printJob(services);

    expect((await loadStoredPages(services)).pages).toEqual([]);
});

test('refuses more than 200 sheets', async () => {
    await openLibraryJob();

    typeCopyCount('41');

    expect(screen.getByText(/up to 200 sheets/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Print 205 sheets' })).toBeDisabled();
});

test('counts an empty copies field as one copy', async () => {
    await openLibraryJob();

    typeCopyCount('');

    expect(screen.getByRole('button', { name: 'Print 5 sheets' })).toBeEnabled();
});

test('adds a name line to each page', async () => {
    const services = await openLibraryJob();

    await pressControl('Add a name line', 'switch');

    expect((await printJob(services)).html.match(/>Name</g)).toHaveLength(5);
});

test('defaults to Letter in the United States', async () => {
    const services = createFakeServices();
    services.device.getRegionCode = () => 'US';

    await openLibraryJob(services);

    expect(await printJob(services)).toMatchObject({ width: 612, height: 792 });
});

test('remembers the paper after a restart', async () => {
    const services = await openLibraryJob();
    await pressControl('Letter', 'radio');

    screen.unmount();
    await openLibraryJob(services);

    expect(screen.getByRole('radio', { name: 'Letter' })).toBeChecked();
});

test('exports the job as a PDF file', async () => {
    const { printer } = await openLibraryJob();

    await pressControl('Save PDF');

    await waitFor(() => expect(printer.exportPdf).toHaveBeenCalledWith(expect.anything(), 'Coloring pages.pdf'));
});

test('explains a printer failure', async () => {
    const { printer } = await openLibraryJob();
    printer.print.mockRejectedValue(new Error('ERR_PDF_NOT_RENDERED'));

    await pressControl('Print 5 sheets');

    expect(await screen.findByText('We couldn’t prepare your pages')).toBeOnTheScreen();
});

test('embeds the color layer for the Colored style', async () => {
    const services = createFakeServices();
    await seedPage(services, { title: 'Square', color: 'red' });
    await renderApp(services);
    await choosePageAction('Square', 'Print');

    await pressControl('Colored', 'radio');

    expect((await printJob(services)).html).toContain('href="data:image/jpeg;base64,/9j/');
});

test('prints the pages selected in My Pages', async () => {
    const services = createFakeServices();
    await Promise.all(['First', 'Second', 'Third'].map((title) => seedPage(services, { title })));
    await renderApp(services);

    await pressControl('Select');
    await pressControl('First', 'checkbox');
    await pressControl('Third', 'checkbox');
    await pressControl('Print 2 pages');

    expect(countSheets(await printJob(services))).toBe(2);
});
