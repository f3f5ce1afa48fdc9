import { createFakeServices } from '../fakes/fakeServices';
import { choosePageAction, getGridTitles, printJob } from '../support/pageSteps';
import { pressControl, renderApp } from '../support/renderApp';
import { seedPage } from '../support/seedPage';

test('check 6: Library has 61 pages, and the Letters filter leaves 26', async () => {
    await renderApp();
    await pressControl('Library', 'tab');
    expect(getGridTitles()).toHaveLength(61);

    await pressControl('Letters', 'radio');

    expect(getGridTitles()).toHaveLength(26);
});

test('check 7: printing a finished page as A4 line art opens the system dialog with one full page', async () => {
    const services = createFakeServices();
    await seedPage(services, { title: 'Square', color: 'red', isFinished: true });
    await renderApp(services);
    await choosePageAction('Square', 'Print');

    await pressControl('A4', 'radio');
    await pressControl('Line art only', 'radio');
    const pdf = await printJob(services);

    const sheet = await pdf.renderSheet(0);
    expect(pdf.sheetSizes).toEqual([[595, 842]]);
    // The page spans the 24 pt margins, and its frame starts 11 pt inside it.
    expect(sheet.getInkBounds()).toMatchObject({ left: 35, right: 560 });
    expect(sheet.getPixel(297, 421)).toEqual([255, 255, 255]);
});
