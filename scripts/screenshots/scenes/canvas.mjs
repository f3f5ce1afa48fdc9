import canvasInput from '../../support/canvasInput.js';

const FILLS_BY_COLOR = {
    Raspberry: [
        [0.7, 0.5],
        [0.62, 0.27],
    ],
    Yellow: [
        [0.225, 0.16],
        [0.8, 0.345],
    ],
    Brown: [[0.4, 0.47]],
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
    const press = (name, role = 'button') => page.getByRole(role, { name, exact: true }).last().click();
    const canvas = await canvasInput.openLibraryPage(page, 'Songbird');
    await capture(page, 'canvas-blank');

    await press('Mark finished');
    await capture(page, 'canvas-paper-question');
    await press('Keep coloring');

    await press('Fill', 'radio');
    for (const [colorName, positions] of Object.entries(FILLS_BY_COLOR)) {
        await press(colorName, 'radio');
        for (const position of positions) {
            await canvas.tap(position);
        }
    }
    await press('Watercolor', 'radio');
    await press('Sky blue', 'radio');
    await canvas.drawWithFinger(createScribble([0.5, 0.05], 1, 0.3, 12));
    await press('Crayon', 'radio');
    await press('Orange', 'radio');
    await canvas.drawWithFinger(createScribble([0.56, 0.32], 0.5, 0.34, 16));
    await capture(page, 'canvas-coloring');

    await press('Lasso', 'radio');
    const angles = Array.from({ length: 24 }, (_, index) => (index * Math.PI) / 12);
    await canvas.drawWithFinger(angles.map((angle) => [0.55 + 0.36 * Math.cos(angle), 0.47 + 0.26 * Math.sin(angle)]));
    await capture(page, 'canvas-selection');
    await press('Clear selection');

    await press('Eyedropper');
    await canvas.pinchOpen([0.55, 0.36], 4);
    await capture(page, 'canvas-zoomed');
    await press('Show whole page');

    if (await page.getByRole('button', { name: 'More colors' }).isVisible()) {
        await press('More colors');
        await capture(page, 'canvas-palettes');
    }
    await press('Mix your own', 'radio');
    await capture(page, 'canvas-custom-color');
    await press('Use this color');

    await page.evaluate(() => {
        globalThis.linnet.mediaStore.save = () => Promise.reject(new Error('Disk full'));
    });
    await canvas.tap([0.5, 0.95]);
    await page.getByRole('button', { name: 'Try again' }).waitFor();
    await capture(page, 'canvas-save-failed');
    await press('Back');
    await page.getByText('Leave without saving?').waitFor();
    await capture(page, 'canvas-leave-question');
    await press('Leave anyway');

    await page.evaluate(() => {
        globalThis.linnet.mediaStore.readText = () =>
            new Promise((resolve) => {
                globalThis.resolveRead = resolve;
            });
    });
    await press('Home', 'tab');
    await page.getByRole('button', { name: 'Songbird' }).first().click();
    await capture(page, 'canvas-loading');
    await page.evaluate(() => globalThis.resolveRead('{'));
    await capture(page, 'canvas-damaged');
}
