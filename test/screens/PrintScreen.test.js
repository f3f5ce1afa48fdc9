import { fireEvent, screen } from '@testing-library/react-native';
import { DEFAULT_FILTER } from '../../src/utilities/create/filterPresets';
import { createFakeServices } from '../fakes/fakeServices';
import { choosePageAction, printJob, waitForFile } from '../support/pageSteps';
import { isInk, readPdf } from '../support/readPdf';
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

async function openPageJob(pageFields) {
    const services = createFakeServices();
    await seedPage(services, { title: 'Square', ...pageFields });
    await renderApp(services);
    await choosePageAction('Square', 'Print');
    return services;
}

async function printCenterPixel(services) {
    const sheet = await (await printJob(services)).renderSheet(0);
    return sheet.getPixel(297, 421);
}

const typeCopyCount = (text) => fireEvent.changeText(screen.getByLabelText('Copies of each'), text);

test('prints 28 copies of 5 pages as one job of 140 sheets', async () => {
    const services = await openLibraryJob();

    typeCopyCount('28');

    expect((await printJob(services)).sheetSizes).toHaveLength(140);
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

test('adds a name line above the page', async () => {
    const services = await openLibraryJob();

    await pressControl('More options');
    await pressControl('Add a name line', 'switch');

    const sheet = await (await printJob(services)).renderSheet(4);
    expect(sheet.getInkBounds()).toMatchObject({ left: 24, top: 37 });
});

test('defaults to Letter in the United States', async () => {
    const services = createFakeServices();
    services.device.getRegionCode = () => 'US';

    await openLibraryJob(services);

    expect((await printJob(services)).sheetSizes[0]).toEqual([612, 792]);
});

test('remembers the paper after a restart', async () => {
    const services = await openLibraryJob();
    await pressControl('Letter', 'radio');

    screen.unmount();
    await openLibraryJob(services);

    expect(screen.getByRole('radio', { name: 'Letter' })).toBeChecked();
});

test('exports the job as a PDF file', async () => {
    const { sharing } = await openLibraryJob();

    await pressControl('Save PDF');

    const { fileName, bytes } = await waitForFile(sharing.shareFile);
    expect(fileName).toBe('Coloring pages.pdf');
    expect((await readPdf(bytes)).sheetSizes).toHaveLength(5);
});

test('explains a printer failure', async () => {
    const { printer } = await openLibraryJob();
    printer.print.mockRejectedValue(new Error('ERR_PRINTING_JOB_FAILED'));

    await pressControl('Print 5 sheets');

    expect(await screen.findByText('We couldn’t prepare your pages')).toBeOnTheScreen();
});

test('prints the color layer in the Colored style', async () => {
    const services = await openPageJob({ color: 'red' });

    await pressControl('Colored', 'radio');

    expect(await printCenterPixel(services)).toEqual([254, 0, 0]);
});

describe('an inverted page', () => {
    const filter = { ...DEFAULT_FILTER, invert: true };

    test('prints on white by default', async () => {
        const services = await openPageJob({ filter });

        expect(await printCenterPixel(services)).toEqual([255, 255, 255]);
    });

    test('prints on black when chosen', async () => {
        const services = await openPageJob({ filter });

        await pressControl('White lines on black', 'switch');

        expect(await printCenterPixel(services)).toEqual([0, 0, 0]);
    });
});

describe('while a job is prepared', () => {
    /** Starts a job that waits for its page's file. Returns the services and the function that lets it continue. */
    async function startJob() {
        const services = await openPageJob();
        await screen.findByRole('img', { name: 'Preview of Square' });
        const { readText } = services.mediaStore;
        let resumeJob;
        const resumption = new Promise((resolve) => (resumeJob = resolve));
        services.mediaStore.readText = (path) => resumption.then(() => readText(path));
        await pressControl('Print 1 sheet');
        await screen.findByRole('progressbar', { name: 'Preparing 1 sheet…' });
        return { ...services, resumeJob };
    }

    test('Cancel sends nothing', async () => {
        const { printer, resumeJob } = await startJob();

        await pressControl('Cancel');
        resumeJob();

        await screen.findByRole('button', { name: 'Print 1 sheet' });
        expect(printer.print).not.toHaveBeenCalled();
    });

    test('Back sends nothing', async () => {
        const { printer, sharing, resumeJob } = await startJob();

        await pressControl('Back');
        resumeJob();

        // A second, identical job ends after the first would have.
        await choosePageAction('Square', 'Print');
        await pressControl('Save PDF');
        await waitForFile(sharing.shareFile);
        expect(printer.print).not.toHaveBeenCalled();
    });
});

test('ends the selection in Library after printing', async () => {
    await printJob(await openLibraryJob());

    await pressControl('Back');

    expect(await screen.findByRole('button', { name: 'Select' })).toBeOnTheScreen();
});

test('prints 5 pages on 3 sheets with two pages per sheet', async () => {
    const services = await openLibraryJob();

    await pressControl('More options');
    await pressControl('Two pages per sheet', 'switch');

    expect((await printJob(services)).sheetSizes).toHaveLength(3);
});

test.each([
    ['Set per child', false],
    ['Stack per page', true],
])('with "%s", the second sheet repeats the first: %s', async (orderLabel, isRepeatExpected) => {
    const services = await openLibraryJob();
    typeCopyCount('2');

    await pressControl('More options');
    await pressControl(orderLabel, 'radio');

    const pdf = await printJob(services);
    const [first, second] = [await pdf.renderSheet(0), await pdf.renderSheet(1)];
    expect(first.getPixelShare(isInk) === second.getPixelShare(isInk)).toBe(isRepeatExpected);
});

test('offers no Worksheet switch without a letter page', async () => {
    await openLibraryJob();

    expect(screen.queryByRole('switch', { name: 'Worksheet' })).toBeNull();
});

test('Worksheet moves a letter page to the upper right of the sheet', async () => {
    const services = await openPageJob({ source: 'library', libraryItemId: 'letter-a', color: 'red' });
    await pressControl('Colored', 'radio');

    await pressControl('Worksheet', 'switch');

    const sheet = await (await printJob(services)).renderSheet(0);
    expect(sheet.getBounds(([red, green]) => red - green > 128)).toMatchObject({ top: 60, right: 571, bottom: 476 });
});

test('prints the pages selected in My Pages', async () => {
    const services = createFakeServices();
    await Promise.all(['First', 'Second', 'Third'].map((title) => seedPage(services, { title })));
    await renderApp(services);

    await pressControl('Select');
    await pressControl('First', 'checkbox');
    await pressControl('Third', 'checkbox');
    await pressControl('Print 2 pages');

    expect((await printJob(services)).sheetSizes).toHaveLength(2);
});
