import { createFakeServices } from '../fakes/fakeServices';
import { choosePageAction, countSheets, getGridTitles, printJob } from '../support/pageSteps';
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
    const document = await printJob(services);

    expect(document).toMatchObject({ width: 595, height: 842 });
    expect(countSheets(document)).toBe(1);
    expect(document.html).toContain('M200 300H600V700H200Z');
    expect(document.html).not.toContain('<image');
});
