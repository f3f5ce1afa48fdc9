import appSteps from '../../support/appSteps.js';
import canvasInput from '../../support/canvasInput.js';
import { collapseOptions, createScribble, fillPage, openColorPicker, selectColor } from '../coloringSteps.mjs';

const { clickControl, dragFromCenter, pickPhoto, waitForLineArt } = appSteps;

async function shadeSongbird(page, canvas) {
    await clickControl(page, 'Gradient', 'radio');
    await selectColor(page, 'Ice blue');
    await canvas.tap([0.4, 0.66]);
    await clickControl(page, 'Watercolor', 'radio');
    await selectColor(page, 'Peach');
    await canvas.drawWithFinger(createScribble([0.55, 0.645], { width: 0.45, height: -0.04, passCount: 3 }));
    await clickControl(page, 'Crayon', 'radio');
    await selectColor(page, 'Pumpkin');
    await canvas.drawWithFinger(createScribble([0.49, 0.4], { width: 0.25, height: 0.09, passCount: 6 }));
    await selectColor(page, 'Raspberry');
}

async function captureColorPicker(page, capture) {
    await openColorPicker(page);
    await capture(page, 'canvas-palettes');
    await clickControl(page, 'Saved', 'radio');
    await capture(page, 'canvas-saved-palettes-empty');
    await clickControl(page, 'New palette');
    await page.getByRole('textbox', { name: 'Palette name' }).fill('Garden birds');
    await capture(page, 'canvas-palette-editor');
    await clickControl(page, 'Delete');
    await capture(page, 'canvas-palette-delete');
    await clickControl(page, 'Keep it');
    await clickControl(page, 'Remove Raspberry');
    await clickControl(page, 'Done');
    await capture(page, 'canvas-saved-palettes');
    await clickControl(page, 'Mix', 'radio');
    await capture(page, 'canvas-custom-color');
    await page.getByLabel('Hex color').fill('#12');
    await clickControl(page, 'Use color');
    await capture(page, 'canvas-hex-error');
    await page.getByLabel('Hex color').fill('#12B886');
    await clickControl(page, 'Use color');
    await collapseOptions(page);
}

async function capturePhotoPage(page, capture) {
    await clickControl(page, 'New from photo');
    await pickPhoto(page);
    await waitForLineArt(page);
    await clickControl(page, 'Save and color');
    await openColorPicker(page);
    await page.getByText('Colors from the photo').waitFor();
    await capture(page, 'canvas-photo-colors');

    const canvasUrl = page.url();
    await selectColor(page, 'Raspberry');
    await clickControl(page, 'Mark finished');
    await clickControl(page, 'Yes, on paper');
    await clickControl(page, 'Done');
    await page.goto(canvasUrl);
    await page.getByTestId('coloring-canvas').waitFor();
    await capture(page, 'canvas-finished');
}

export async function captureScenes({ openApp, capture }) {
    const page = await openApp();
    const canvas = await canvasInput.openLibraryPage(page, 'Songbird');
    await capture(page, 'canvas-blank');

    await clickControl(page, 'Mark finished');
    await capture(page, 'canvas-paper-question');
    await clickControl(page, 'Keep coloring');

    await fillPage(page, canvas, 'Songbird');
    await shadeSongbird(page, canvas);
    await capture(page, 'canvas-coloring');

    await clickControl(page, 'Fill', 'radio');
    await clickControl(page, 'Glitter', 'radio');
    await canvas.tap([0.7, 0.48]);
    await capture(page, 'canvas-fill-styles');

    await clickControl(page, 'Watercolor', 'radio');
    await clickControl(page, 'More options');
    await capture(page, 'canvas-brush-options');
    await collapseOptions(page);

    await clickControl(page, 'Crayon', 'radio');
    await dragFromCenter(page.getByLabel('Crayon size'), { x: 90, y: 0 });
    await capture(page, 'canvas-brush-size');

    await clickControl(page, 'Lasso', 'radio');
    const angles = Array.from({ length: 24 }, (_, index) => (index * Math.PI) / 12);
    await canvas.drawWithFinger(angles.map((angle) => [0.55 + 0.36 * Math.cos(angle), 0.47 + 0.26 * Math.sin(angle)]));
    await capture(page, 'canvas-selection');
    await clickControl(page, 'Clear selection');

    await clickControl(page, 'Eyedropper');
    await canvas.pinchOpen([0.55, 0.36], 4);
    await capture(page, 'canvas-zoomed');
    await clickControl(page, 'Show whole page');

    await captureColorPicker(page, capture);

    await page.evaluate(() => {
        globalThis.linnet.mediaStore.save = () => Promise.reject(new Error('Disk full'));
    });
    await canvas.tap([0.5, 0.95]);
    await page.getByRole('button', { name: 'Try again' }).waitFor();
    await capture(page, 'canvas-save-failed');
    await clickControl(page, 'Back');
    await page.getByText('Leave without saving?').waitFor();
    await capture(page, 'canvas-leave-question');
    await clickControl(page, 'Leave anyway');

    await page.evaluate(() => {
        globalThis.linnet.mediaStore.readText = () =>
            new Promise((resolve) => {
                globalThis.resolveRead = resolve;
            });
    });
    await clickControl(page, 'Home', 'tab');
    await clickControl(page, /^Songbird/);
    await capture(page, 'canvas-loading');
    await page.evaluate(() => globalThis.resolveRead('{'));
    await capture(page, 'canvas-damaged');

    await page.goto(new URL('/canvas/deleted-page', page.url()).href);
    await page.getByText('This page isn’t here').waitFor();
    await capture(page, 'canvas-missing');

    await capturePhotoPage(await openApp(), capture);
}
