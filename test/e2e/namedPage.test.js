import { readFileSync } from 'node:fs';
import { clickControl, pickPhoto, waitForLineArt } from '../../scripts/support/appSteps';
import { createPageInput } from '../../scripts/support/canvasInput';
import { launchBrowser, openApp } from '../../scripts/support/openApp';
import { isInk, readPdf } from '../support/readPdf';

const PAGE_ASPECT_RATIO = Math.SQRT1_2;
const LOOP_CENTER = [0.5, 0.75];

const isColored = ([red, green]) => Math.abs(red - green) > 50;

let browser;
beforeEach(async () => {
    browser = await launchBrowser();
});
afterEach(() => browser.close());

/** `radius` is a fraction of the page's width. The path ends just short of its start. */
function createOpenLoop(radius) {
    return Array.from({ length: 24 }, (_, index) => {
        const angle = (index / 23) * 1.94 * Math.PI;
        return [
            LOOP_CENTER[0] + radius * Math.cos(angle),
            LOOP_CENTER[1] + radius * PAGE_ASPECT_RATIO * Math.sin(angle),
        ];
    });
}

async function createNamedPage(page) {
    await clickControl(page, 'New from photo');
    await pickPhoto(page);
    await clickControl(page, 'Scene', 'tab');
    // None is the default only when the models have found the subject.
    await page.getByRole('radio', { name: 'None', checked: true }).waitFor();
    await clickControl(page, 'Portrait', 'radio');
    await clickControl(page, 'Space', 'radio');
    await clickControl(page, 'Name', 'tab');
    await page.getByLabel('Name or greeting').fill('Zoë');
    await waitForLineArt(page);
}

/** Clears an area and draws a loop in it, so only the pen's line can hold a fill there. */
async function drawLoopOnClearedArea(page) {
    await clickControl(page, 'Edit lines');
    const input = await createPageInput(page.getByRole('img', { name: 'Your coloring page' }), PAGE_ASPECT_RATIO);
    await clickControl(page, 'Eraser', 'radio');
    await input.drawWithFinger([0.025, 0.075, 0.125].flatMap(createOpenLoop));
    await waitForLineArt(page);
    await clickControl(page, 'Pen', 'radio');
    await input.drawWithFinger(createOpenLoop(0.1));
    await clickControl(page, 'Done');
}

test('a photo becomes a named page in a scene, whose pen line holds a fill in print', async () => {
    const page = await openApp(browser);
    await createNamedPage(page);
    await drawLoopOnClearedArea(page);
    await clickControl(page, 'Save and color');
    await clickControl(page, 'Fill', 'radio');
    await (await createPageInput(page.getByTestId('coloring-canvas'), PAGE_ASPECT_RATIO)).tap(LOOP_CENTER);
    await page.getByRole('button', { name: 'Undo', disabled: false }).waitFor();

    await clickControl(page, 'Print');
    await clickControl(page, 'Colored', 'radio');
    const [download] = await Promise.all([page.waitForEvent('download'), clickControl(page, 'Save PDF')]);

    const sheet = await (await readPdf(readFileSync(await download.path()))).renderSheet(0);
    expect(download.suggestedFilename()).toBe('Zoë.pdf');
    // The loop encloses 2% of the sheet.
    expect(sheet.getPixelShare(isColored)).toBeCloseTo(0.02, 2);
    expect(sheet.getPixelShare(isInk)).toBeGreaterThan(0.03);
});
