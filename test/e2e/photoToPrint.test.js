import { ports } from '../../dev/ports';
import { clickControl, pickPhoto, waitForLineArt } from '../../scripts/support/appSteps';
import { launchBrowser, openApp } from '../../scripts/support/openApp';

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

/** Returns the frame that the browser's printer stand-in prints. */
async function printColoredPage(page) {
    await clickControl(page, /^Photo, /);
    await clickControl(page, 'Print');
    await clickControl(page, 'Colored', 'radio');
    await clickControl(page, 'Print 1 sheet');
    const printFrame = page.frameLocator('[title="Print job"]');
    await printFrame.locator('section').waitFor({ state: 'attached' });
    return printFrame;
}

test('a photo is converted, colored, kept across a restart and printed', async () => {
    const page = await openApp(browser);
    await createColoredPage(page);

    await page.reload();
    const printFrame = await printColoredPage(page);

    expect(await printFrame.locator('image').getAttribute('href')).toMatch(/^data:image\/jpeg/);
    expect((await printFrame.locator('g[stroke]').innerHTML()).match(/M/g).length).toBeGreaterThan(20);
});

test('creating, coloring and printing a page make no network request', async () => {
    const page = await openApp(browser);
    // A launch makes these two requests.
    await Promise.all([page.waitForResponse(/getEntitlement/), page.waitForResponse(/getQuizResult/), page.reload()]);
    const requestedUrls = [];
    page.on('request', (request) => requestedUrls.push(request.url()));

    await createColoredPage(page);
    await printColoredPage(page);

    // The preview's own port serves the assets that a phone has in its bundle.
    const isExternal = (url) => url.startsWith('http') && new URL(url).port !== String(ports.app);
    expect(requestedUrls.filter(isExternal)).toEqual([]);
});
