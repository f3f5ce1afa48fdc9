import appSteps from '../../support/appSteps.js';
import canvasInput from '../../support/canvasInput.js';
import { selectColor } from '../coloringSteps.mjs';

const { clickControl } = appSteps;
// The page changes every day, so these taps color whatever lies at each position.
const RING_COLORS = ['Yellow', 'Raspberry', 'Sky blue', 'Orange'];
const listRingPositions = (radius) =>
    Array.from({ length: 4 }, (_, index) => [
        0.5 + radius * Math.sin((index * Math.PI) / 2),
        0.5 + 0.707 * radius * Math.cos((index * Math.PI) / 2),
    ]);

async function colorOpenPage(page) {
    const canvas = await canvasInput.createPageInput(page.getByTestId('coloring-canvas'), 840 / 1188);
    await clickControl(page, 'Fill', 'radio');
    for (const [index, colorName] of RING_COLORS.entries()) {
        await selectColor(page, colorName);
        for (const position of listRingPositions(0.12 + 0.08 * index)) {
            await canvas.tap(position);
        }
    }
}

export async function captureScenes({ openApp, capture }) {
    const page = await openApp();
    const scrollGrid = (top) =>
        page
            .getByTestId('page-grid')
            .last()
            .evaluate((grid, scrollTop) => (grid.scrollTop = scrollTop), top);
    async function captureWhenDrawn(name) {
        await page.getByRole('heading', { name: 'Past 30 days' }).waitFor();
        await page.locator('[role=progressbar]').first().waitFor({ state: 'detached' });
        await capture(page, name);
    }

    await clickControl(page, /^Today’s page/);
    await captureWhenDrawn('daily');
    await clickControl(page, 'Intricate', 'radio');
    await captureWhenDrawn('daily-intricate');
    await scrollGrid(0.66 * page.viewportSize().height);
    await captureWhenDrawn('daily-past-days');

    await clickControl(page, 'Start coloring');
    await colorOpenPage(page);
    await clickControl(page, 'Back');
    await scrollGrid(0);
    await captureWhenDrawn('daily-started');

    await clickControl(page, 'Continue coloring');
    await clickControl(page, 'Mark finished');
    await clickControl(page, 'Done');
    await capture(page, 'home-daily-finished');
    await clickControl(page, /^Today’s page/);
    await captureWhenDrawn('daily-finished');
}
