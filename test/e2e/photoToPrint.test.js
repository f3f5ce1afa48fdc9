import { readFileSync } from 'node:fs';
import { ports } from '../../dev/ports';
import { clickControl, pickPhoto, waitForLineArt } from '../../scripts/support/appSteps';
import { launchBrowser, openApp } from '../../scripts/support/openApp';
import { isInk, readPdf } from '../support/readPdf';

// Home refreshes the quiz rank and the support marker. These are their whole bodies.
const HOME_REFRESH_CALLS = ['getQuizResult {"attemptId":null}', 'listSupportMessages {}'];

// The preview's own port serves the assets that a phone has in its bundle.
const isExternal = (request) => request.url().startsWith('http') && new URL(request.url()).port !== String(ports.app);

let browser;
beforeEach(async () => {
    browser = await launchBrowser();
});
afterEach(() => browser.close());

async function createColoredPage(page) {
    await clickControl(page, 'New from photo');
    await pickPhoto(page);
    await waitForLineArt(page);
    await clickControl(page, 'Save and color');
    await clickControl(page, 'Fill', 'radio');
    await page.getByTestId('coloring-canvas').click();
    await page.getByRole('button', { name: 'Undo', disabled: false }).waitFor();
    await clickControl(page, 'Back');
    await page.getByRole('heading', { name: 'My Pages' }).waitFor();
}

async function openPrintPreview(page) {
    await clickControl(page, /^Photo, /);
    await clickControl(page, 'Print');
    await clickControl(page, 'Colored', 'radio');
}

test('a photo is converted, colored, kept across a restart and saved as a PDF', async () => {
    const page = await openApp(browser);
    await createColoredPage(page);

    await page.reload();
    await openPrintPreview(page);
    const [download] = await Promise.all([page.waitForEvent('download'), clickControl(page, 'Save PDF')]);

    const pdf = await readPdf(readFileSync(await download.path()));
    const sheet = await pdf.renderSheet(0);
    expect(sheet.getPixelShare(([red, green]) => Math.abs(red - green) > 50)).toBeGreaterThan(0);
    expect(sheet.getPixelShare(isInk)).toBeGreaterThan(0.015);
});

test('creating, coloring and printing a page send nothing about it', async () => {
    const page = await openApp(browser);
    await Promise.all([page.waitForResponse(/getEntitlement/), page.reload()]);
    const requests = [];
    page.on('request', (request) => requests.push(request));

    await createColoredPage(page);
    await openPrintPreview(page);
    await clickControl(page, 'Print 1 sheet');
    await page.getByTitle('Print job').waitFor({ state: 'attached' });

    const serverCalls = requests
        .filter(isExternal)
        .map((request) => `${request.url().split('/').pop()} ${request.postData()}`);
    expect(serverCalls.filter((call) => !HOME_REFRESH_CALLS.includes(call))).toEqual([]);
});
