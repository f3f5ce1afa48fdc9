import appSteps from '../../support/appSteps.js';
import canvasInput from '../../support/canvasInput.js';
import { createScribble } from '../coloringSteps.mjs';

const { clickControl, pickPhoto, waitForLineArt } = appSteps;

const DIGIT_WORDS = ['zero', 'one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine'];
// Positions in the Rocket page's 840 by 1188 view box.
const ROCKET_FILLS = {
    Red: '627,221 246,610 509,744 378,674 455,522',
    Yellow: '410,127 108,350 705,556 332,1042 519,397 297,833',
    Orange: '254,815 166,147 235,188 211,270 214,910',
    Green: '544,363 686,678 317,613 469,670',
    Purple: '566,1086',
};

async function colorRocket(page) {
    const canvas = await canvasInput.createPageInput(page.getByTestId('coloring-canvas'), Math.SQRT1_2);
    for (const [colorName, positions] of Object.entries(ROCKET_FILLS)) {
        await clickControl(page, colorName, 'radio');
        for (const [x, y] of positions.split(' ').map((position) => position.split(','))) {
            await canvas.tap([x / 840, y / 1188]);
        }
    }
    await clickControl(page, 'Crayon', 'radio');
    await clickControl(page, 'Light blue', 'radio');
    await canvas.drawWithFinger(createScribble([0.42, 0.16], { width: 0.6, height: 0.3, passCount: 4 }));
    return canvas;
}

async function enterDigits(page, digits) {
    for (const digit of digits) {
        await clickControl(page, String(digit));
    }
}

async function captureColoring(page, capture) {
    await clickControl(page, 'Library', 'tab');
    await clickControl(page, 'Vehicles', 'radio');
    await clickControl(page, 'Rocket');
    await page.getByTestId('coloring-canvas').waitFor();
    await capture(page, 'child-entry');
    await clickControl(page, 'Hand to a child');
    await capture(page, 'child-question');
    await clickControl(page, 'Start child mode');
    await clickControl(page, 'Red', 'radio');
    await capture(page, 'child-canvas-blank');
    await colorRocket(page);
    await capture(page, 'child-canvas');

    const { width, height } = page.viewportSize();
    await page.setViewportSize({ width: height, height: width });
    await capture(page, 'child-canvas-rotated');
    await page.setViewportSize({ width, height });

    await clickControl(page, 'I’m finished');
    await page.getByLabel('Three stars').waitFor();
    await capture(page, 'child-celebration');
    await clickControl(page, 'Choose another picture');
}

async function captureChooser(page, capture) {
    const labels = { photos: 'Photos', letters: 'Letters', colored: 'My pictures', drawings: 'Drawings' };
    for (const [category, label] of Object.entries(labels)) {
        await clickControl(page, label, 'radio');
        await capture(page, `child-chooser-${category}`);
    }
}

async function captureGate(page, capture) {
    await clickControl(page, 'Leave child mode');
    const words = (await page.getByTestId('gate-code').textContent()).split(', ');
    await enterDigits(page, [DIGIT_WORDS.indexOf(words[0])]);
    await capture(page, 'child-gate');
    await enterDigits(page, [1, 1, 1]);
    await capture(page, 'child-gate-wrong');
    await clickControl(page, 'Stay in child mode');
}

async function captureFailures(page, capture) {
    await clickControl(page, 'Songbird');
    await page.getByTestId('coloring-canvas').click();
    await page.evaluate('void (linnet.mediaStore.save = () => Promise.reject(new Error("Disk full")))');
    await clickControl(page, 'Choose another picture');
    await page.getByRole('button', { name: 'Try again' }).waitFor();
    await capture(page, 'child-save-failed');

    await page.reload();
    await page.getByRole('radio', { name: 'Drawings' }).waitFor();
    await page.evaluate(
        'void (linnet.mediaStore.readText = () => new Promise((resolve) => (window.resolveRead = resolve)))',
    );
    await clickControl(page, 'Songbird');
    await capture(page, 'child-canvas-loading');
    await page.evaluate('resolveRead("{")');
    await capture(page, 'child-canvas-damaged');

    await page.evaluate('linnet.auth.signOut()');
    await capture(page, 'child-paused');
}

export async function captureScenes({ openApp, capture }) {
    const page = await openApp();
    await clickControl(page, 'New from photo');
    await pickPhoto(page);
    await waitForLineArt(page);
    await clickControl(page, 'Save and color');
    await page.getByTestId('coloring-canvas').click();
    await clickControl(page, 'Back');

    for (const captureStates of [captureColoring, captureChooser, captureGate, captureFailures]) {
        await captureStates(page, capture);
    }
}
