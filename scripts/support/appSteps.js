// User steps in the browser preview. CommonJS, because both Node scripts and Jest load this file.
const path = require('node:path');

const SAMPLE_PHOTO_PATH = path.join(__dirname, '../../dev/samples/photo.jpg');

function clickControl(page, name, role = 'button') {
    return page.getByRole(role, { name, exact: true }).click();
}

/** `file` is a path or a Playwright file payload. The default `buttonName` is that on the Source screen. */
async function pickPhoto(page, file = SAMPLE_PHOTO_PATH, buttonName = 'Gallery') {
    const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), clickControl(page, buttonName)]);
    await fileChooser.setFiles(file);
}

/** Waits until the page on screen is that of the current settings. */
async function waitForLineArt(page) {
    await page.getByRole('img', { name: 'Your coloring page' }).waitFor();
    await page.getByRole('progressbar').waitFor({ state: 'detached' });
}

/** Drags the mouse by `offset`, from the center of `locator`. */
async function dragFromCenter(locator, offset) {
    const { x, y, width, height } = await locator.boundingBox();
    const { mouse } = locator.page();
    await mouse.move(x + width / 2, y + height / 2);
    await mouse.down();
    await mouse.move(x + width / 2 + offset.x, y + height / 2 + offset.y, { steps: 8 });
    await mouse.up();
}

module.exports = { clickControl, dragFromCenter, pickPhoto, waitForLineArt };
