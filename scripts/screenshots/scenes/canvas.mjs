import appSteps from '../../support/appSteps.js';
import canvasInput from '../../support/canvasInput.js';

const FILLS_BY_COLOR = {
    Raspberry: [
        [0.7, 0.5],
        [0.62, 0.24],
    ],
    Yellow: [
        [0.79, 0.305],
        [0.8, 0.345],
    ],
    Green: [[0.47, 0.44]],
};

/** A back-and-forth stroke from `[x, y]` that moves down by `height`. */
function createScribble([x, y], width, height, passCount) {
    return Array.from({ length: passCount * 4 + 1 }, (_, index) => [
        x + (width / 2) * Math.sin((index * Math.PI) / 4),
        y + (height * index) / (passCount * 4),
    ]);
}

export async function captureScenes({ openApp, capture }) {
    const page = await openApp();
    // In landscape, a recent color is listed twice.
    const pressControl = (name, role = 'button') => page.getByRole(role, { name, exact: true }).last().click();
    const canvas = await canvasInput.openLibraryPage(page, 'Songbird');
    await capture(page, 'canvas-blank');

    await pressControl('Mark finished');
    await capture(page, 'canvas-paper-question');
    await pressControl('Keep coloring');

    await pressControl('Fill', 'radio');
    for (const [colorName, positions] of Object.entries(FILLS_BY_COLOR)) {
        await pressControl(colorName, 'radio');
        for (const position of positions) {
            await canvas.tap(position);
        }
    }
    await pressControl('Watercolor', 'radio');
    await pressControl('Sky blue', 'radio');
    await canvas.drawWithFinger(createScribble([0.3, 0.035], 1, 0.5, 22));
    await pressControl('Crayon', 'radio');
    await pressControl('Orange', 'radio');
    await canvas.drawWithFinger(createScribble([0.56, 0.28], 0.5, 0.15, 10));
    await canvas.drawWithFinger(createScribble([0.55, 0.645], 0.45, -0.22, 14));
    await capture(page, 'canvas-coloring');

    await appSteps.dragFromCenter(page.getByLabel('Crayon size'), { x: 90, y: 0 });
    await capture(page, 'canvas-brush-size');

    await pressControl('Lasso', 'radio');
    const angles = Array.from({ length: 24 }, (_, index) => (index * Math.PI) / 12);
    await canvas.drawWithFinger(angles.map((angle) => [0.55 + 0.36 * Math.cos(angle), 0.47 + 0.26 * Math.sin(angle)]));
    await capture(page, 'canvas-selection');
    await pressControl('Clear selection');

    await pressControl('Eyedropper');
    await canvas.pinchOpen([0.55, 0.36], 4);
    await capture(page, 'canvas-zoomed');
    await pressControl('Show whole page');

    if (await page.getByRole('button', { name: 'More colors' }).isVisible()) {
        await pressControl('More colors');
        await capture(page, 'canvas-palettes');
    }
    await pressControl('Mix your own', 'radio');
    await capture(page, 'canvas-custom-color');
    await pressControl('Use this color');

    await page.evaluate(() => {
        globalThis.linnet.mediaStore.save = () => Promise.reject(new Error('Disk full'));
    });
    await canvas.tap([0.5, 0.95]);
    await page.getByRole('button', { name: 'Try again' }).waitFor();
    await capture(page, 'canvas-save-failed');
    await pressControl('Back');
    await page.getByText('Leave without saving?').waitFor();
    await capture(page, 'canvas-leave-question');
    await pressControl('Leave anyway');

    await page.evaluate(() => {
        globalThis.linnet.mediaStore.readText = () =>
            new Promise((resolve) => {
                globalThis.resolveRead = resolve;
            });
    });
    await pressControl('Home', 'tab');
    await pressControl(/^Songbird/);
    await capture(page, 'canvas-loading');
    await page.evaluate(() => globalThis.resolveRead('{'));
    await capture(page, 'canvas-damaged');

    await page.goto(new URL('/canvas/deleted-page', page.url()).href);
    await page.getByText("This page isn't here").waitFor();
    await capture(page, 'canvas-missing');
}
