import { readFileSync } from 'node:fs';
import appSteps from '../support/appSteps.js';

const { clickControl } = appSteps;

// By page title and color name: the positions to tap, as "x,y x,y" in the drawing's view box.
const FILLS = JSON.parse(readFileSync(new URL('fills.json', import.meta.url)));
const VIEW_BOX = { width: 840, height: 1188 };

/** Opens the sheet or expands the rail, unless the picker is already on the screen. */
export async function openColorPicker(page) {
    if (!(await page.getByRole('radio', { name: 'Palettes' }).isVisible())) {
        await clickControl(page, 'More colors');
    }
}

/** Expanded options move the page, and positions on it are measured while they are collapsed. */
export async function collapseOptions(page) {
    if (await page.getByRole('button', { name: 'Fewer options' }).isVisible()) {
        await clickControl(page, 'Fewer options');
    }
}

export async function selectColor(page, colorName) {
    await openColorPicker(page);
    // The tray and the recent colors come before the palettes.
    await page.getByRole('radio', { name: colorName, exact: true }).last().click();
    await collapseOptions(page);
}

/** Colors the open library page named `title` with the Fill tool. `canvas` is the result of openLibraryPage. */
export async function fillPage(page, canvas, title) {
    await clickControl(page, 'Fill', 'radio');
    for (const [colorName, positions] of Object.entries(FILLS[title])) {
        await selectColor(page, colorName);
        for (const position of positions.split(' ')) {
            const [x, y] = position.split(',').map(Number);
            await canvas.tap([x / VIEW_BOX.width, y / VIEW_BOX.height]);
        }
    }
}

/** A back-and-forth stroke from `[x, y]` that moves down by `height`. */
export function createScribble([x, y], { width, height, passCount }) {
    return Array.from({ length: passCount * 4 + 1 }, (_, index) => [
        x + (width / 2) * Math.sin((index * Math.PI) / 4),
        y + (height * index) / (passCount * 4),
    ]);
}
