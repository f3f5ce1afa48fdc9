import { clickControl } from '../../scripts/support/appSteps';
import { openLibraryPage } from '../../scripts/support/canvasInput';
import { launchBrowser, openApp } from '../../scripts/support/openApp';
import { DOUBLE_TAP_INTERVAL_MS } from '../../src/components/doubleTapStore';

let browser;
let page;
beforeEach(async () => {
    browser = await launchBrowser();
    page = await openApp(browser);
});
afterEach(() => browser.close());

const getButton = (name, options) => page.getByRole('button', { name, exact: true, ...options });

/** Stops the timer of the double-tap interval, so that every later tap is "quick" on a machine of any speed. */
function suspendInterval() {
    return page.evaluate(`{
        const startTimer = setTimeout;
        setTimeout = (callback, delayMs) => (delayMs === ${DOUBLE_TAP_INTERVAL_MS} ? 0 : startTimer(callback, delayMs));
        undefined;
    }`);
}

/** Taps `button`, and taps its position again once `waitForChange()` has resolved. */
async function doubleTap(button, waitForChange) {
    await button.tap({ trial: true });
    const { x, y, width, height } = await button.boundingBox();
    await suspendInterval();
    await page.touchscreen.tap(x + width / 2, y + height / 2);
    await waitForChange();
    await page.touchscreen.tap(x + width / 2, y + height / 2);
}

test('a double tap on a library page does not paint on it', async () => {
    await clickControl(page, 'Library', 'tab');

    await doubleTap(getButton('Songbird'), () => page.getByTestId('coloring-canvas').waitFor());

    await clickControl(page, 'Marker', 'radio');
    expect(await getButton('Undo').isDisabled()).toBe(true);
});

test('a double tap on a dialog’s button does not reach what lay beneath it', async () => {
    await openLibraryPage(page, 'Songbird');
    await clickControl(page, 'Mark finished');
    const cancelButton = page.getByRole('dialog').getByRole('button').last();

    await doubleTap(cancelButton, () => cancelButton.waitFor({ state: 'detached' }));

    await clickControl(page, 'Marker', 'radio');
    expect(await getButton('Undo').isDisabled()).toBe(true);
});

test('a double tap on Undo undoes two steps', async () => {
    const input = await openLibraryPage(page, 'Songbird');
    await clickControl(page, 'Marker', 'radio');
    await input.tap([0.3, 0.3]);
    await input.tap([0.7, 0.7]);

    await doubleTap(getButton('Undo'), () => getButton('Redo', { disabled: false }).waitFor());

    await clickControl(page, 'Fill', 'radio');
    expect(await getButton('Undo').isDisabled()).toBe(true);
});
