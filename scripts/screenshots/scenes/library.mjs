import appSteps from '../../support/appSteps.js';

const { clickControl } = appSteps;

export async function captureScenes({ openApp, capture }) {
    const page = await openApp();
    await clickControl(page, 'Library', 'tab');
    await capture(page, 'library');
    await clickControl(page, 'Intricate', 'radio');
    await capture(page, 'library-intricate');

    await clickControl(page, 'Letters', 'radio');
    await clickControl(page, 'Select');
    for (const title of [/^A is/, /^B is/, /^C is/]) {
        await clickControl(page, title, 'checkbox');
    }
    await page
        .getByTestId('page-grid')
        .last()
        .evaluate((grid) => (grid.scrollTop = 0));
    await capture(page, 'library-selection');

    await clickControl(page, 'Print 3 pages');
    await page.getByLabel('Copies of each').fill('99');
    await capture(page, 'print-over-limit');
    await page.getByLabel('Copies of each').fill('28');
    await capture(page, 'print-batch');
    await clickControl(page, 'Worksheet', 'switch');
    await capture(page, 'print-worksheet');
    await clickControl(page, 'More options');
    await clickControl(page, 'Two pages per sheet', 'switch');
    await capture(page, 'print-two-per-sheet');

    await page.evaluate(
        'void (linnet.printer.print = () => new Promise((_, reject) => (window.rejectPrint = reject)))',
    );
    await clickControl(page, 'Print 42 sheets');
    await capture(page, 'print-progress');
    await page.waitForFunction('window.rejectPrint !== undefined');
    await page.evaluate('rejectPrint(new Error("Simulated printer failure"))');
    await capture(page, 'print-failed');
}
