import { PNG } from 'pngjs';
import { clickControl } from '../../scripts/support/appSteps';
import { openLibraryPage } from '../../scripts/support/canvasInput';
import { launchBrowser, openApp } from '../../scripts/support/openApp';

// Blank positions on the songbird page.
const SKY = [0.15, 0.55];
const SKY_LINE = [0.07, 0.1, 0.13, 0.16, 0.19, 0.22].map((x) => [x, 0.55]);
const BELLY = [0.56, 0.56];
const POLL_TIMEOUT_MS = 30_000;

let browser;
let page;
let canvas;

beforeAll(async () => {
    browser = await launchBrowser();
});
afterAll(() => browser.close());

beforeEach(async () => {
    page = await openApp(browser);
    canvas = await openLibraryPage(page, 'Songbird');
});
afterEach(() => page.close());

/** Counts the reddish pixels on the screen in a column 40 px tall, centered on `position`. */
async function countColoredPixels(position) {
    const { x, y } = canvas.getScreenPoint(position);
    const png = await page.screenshot({ clip: { x: Math.round(x), y: Math.round(y) - 20, width: 1, height: 40 } });
    const { data } = PNG.sync.read(png);
    return data.filter((red, index) => index % 4 === 0 && red - data[index + 1] > 80).length;
}

/** The screen follows the input by some frames. Returns the first count that passes, or the last one at the timeout. */
async function waitForColoredPixels(position, isExpectedCount = (count) => count > 0) {
    const deadline = Date.now() + POLL_TIMEOUT_MS;
    let count = await countColoredPixels(position);
    while (!isExpectedCount(count) && Date.now() < deadline) {
        count = await countColoredPixels(position);
    }
    return count;
}

const isUndoEnabled = () => page.getByRole('button', { name: 'Undo' }).isEnabled();

test('a stroke shows while the finger is still down', async () => {
    await canvas.sendTouches('touchStart', [SKY_LINE[0]]);

    for (const position of SKY_LINE.slice(1)) {
        await canvas.sendTouches('touchMove', [position]);
    }

    expect(await waitForColoredPixels(SKY)).toBeGreaterThan(0);
});

test('a pinch leaves no history step', async () => {
    await canvas.pinchOpen(BELLY, 3);

    await page.getByRole('button', { name: 'Show whole page' }).waitFor();
    expect(await isUndoEnabled()).toBe(false);
});

test('after a pinch, a tap between the fingers fills the shape that was there', async () => {
    await clickControl(page, 'Fill', 'radio');
    await canvas.pinchOpen(BELLY, 3);

    await canvas.tap(BELLY);

    await clickControl(page, 'Show whole page');
    await page.getByRole('button', { name: 'Show whole page' }).waitFor({ state: 'hidden' });
    expect(await waitForColoredPixels(SKY, (count) => count === 0)).toBe(0);
    expect(await waitForColoredPixels(BELLY)).toBeGreaterThan(20);
});

test('a pen draws wider with more pressure', async () => {
    await canvas.drawWithPen(SKY_LINE, { force: 0.1 });
    const lightWidth = await waitForColoredPixels(SKY);

    await canvas.drawWithPen(SKY_LINE, { force: 1 });

    expect(lightWidth).toBeGreaterThan(0);
    expect(await waitForColoredPixels(SKY, (count) => count > 2 * lightWidth)).toBeGreaterThan(2 * lightWidth);
});

test('a palm resting beside a pen leaves no mark', async () => {
    await canvas.sendTouches('touchStart', [BELLY]);

    await canvas.drawWithPen(SKY_LINE, { force: 1 });
    await canvas.sendTouches('touchEnd', []);

    expect(await waitForColoredPixels(SKY)).toBeGreaterThan(0);
    expect(await countColoredPixels(BELLY)).toBe(0);
});

describe('a scribble', () => {
    const SCRIBBLE = Array.from({ length: 6 }, (_, index) => SKY_LINE.at(-(index % 2)));

    beforeEach(async () => {
        await canvas.sendTouches('touchStart', [SKY]);
        for (const position of SCRIBBLE) {
            await canvas.sendTouches('touchMove', [position]);
        }
    });

    test('survives a second finger', async () => {
        await canvas.sendTouches('touchStart', [SCRIBBLE.at(-1), BELLY]);
        await canvas.sendTouches('touchEnd', []);

        await page.getByRole('button', { name: 'Undo', disabled: false }).waitFor();
        expect(await waitForColoredPixels(SKY)).toBeGreaterThan(0);
    });

    test('survives a system cancellation', async () => {
        await canvas.sendTouches('touchCancel', []);

        await page.getByRole('button', { name: 'Undo', disabled: false }).waitFor();
        expect(await waitForColoredPixels(SKY)).toBeGreaterThan(0);
    });
});

test('a finger colors while a thumb rests beside the paper', async () => {
    const thumb = [-0.04, 0.9];
    await canvas.sendTouches('touchStart', [thumb]);

    await canvas.sendTouches('touchStart', [thumb, SKY_LINE[0]]);
    for (const position of SKY_LINE.slice(1)) {
        await canvas.sendTouches('touchMove', [thumb, position]);
    }
    await canvas.sendTouches('touchEnd', []);

    expect(await waitForColoredPixels(SKY)).toBeGreaterThan(0);
    expect(await page.getByRole('button', { name: 'Show whole page' }).count()).toBe(0);
});
