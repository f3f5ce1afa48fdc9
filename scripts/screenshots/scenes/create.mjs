import appSteps from '../../support/appSteps.js';
import canvasInput from '../../support/canvasInput.js';
import cdpSession from '../../support/cdpSession.js';

const { clickControl, dragFromCenter, pickPhoto, waitForLineArt } = appSteps;
const { createPageInput } = canvasInput;

const SAMPLE_PHOTO_ASPECT_RATIO = 1;
const PAGE_ASPECT_RATIO = Math.SQRT1_2;
const PHONE_LANDSCAPE = { viewport: { width: 844, height: 390 }, insets: { left: 47, right: 47, bottom: 21 } };

async function captureSourceStates(page, capture) {
    await clickControl(page, 'New from photo');
    await capture(page, 'source');

    await page.evaluate('linnet.photoPicker.takePhoto = async () => ({ status: "denied" })');
    await clickControl(page, 'Camera');
    await capture(page, 'source-denied');

    await clickControl(page, 'Back');
    await clickControl(page, 'New from photo');
    await pickPhoto(page, { name: 'damaged.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('damaged') });
    await page.getByText('We can’t open this photo').waitFor();
    await capture(page, 'adjust-unreadable');
    await clickControl(page, 'Choose another photo');
}

async function captureNotices(page, capture) {
    const blankPhoto = await page.screenshot({ clip: { x: 0, y: 0, width: 24, height: 18 } });
    await pickPhoto(page, { name: 'wall.png', mimeType: 'image/png', buffer: blankPhoto });
    await waitForLineArt(page);
    await capture(page, 'adjust-hint');
    await clickControl(page, 'Back');

    await page.evaluate('void (window.originalRunModel = linnet.inference.runModel)');
    await page.evaluate('void (linnet.inference.runModel = () => Promise.reject(new Error("No model")))');
    await pickPhoto(page);
    await waitForLineArt(page);
    await clickControl(page, 'Scene', 'tab');
    await capture(page, 'adjust-no-inference');
    await page.evaluate('void (linnet.inference.runModel = originalRunModel)');
    await clickControl(page, 'Back');
}

async function capturePanels(page, capture) {
    await pickPhoto(page);
    await capture(page, 'adjust-progress');
    await waitForLineArt(page);
    await capture(page, 'adjust');
    await clickControl(page, 'Before', 'switch');
    await capture(page, 'adjust-before');

    for (const switchLabel of ['Shading', 'Invert']) {
        await clickControl(page, switchLabel, 'switch');
        await waitForLineArt(page);
        await capture(page, `adjust-${switchLabel.toLowerCase()}`);
        await clickControl(page, switchLabel, 'switch');
    }

    await clickControl(page, 'Scene', 'tab');
    await clickControl(page, 'Portrait', 'radio');
    await clickControl(page, 'Garden', 'radio');
    await waitForLineArt(page);
    await capture(page, 'adjust-scene');

    await clickControl(page, 'Name', 'tab');
    for (const [name, text] of Object.entries({ 'adjust-name-unsupported': 'Zoë ★', 'adjust-name': 'Zoë' })) {
        await page.getByLabel('Name or greeting').fill(text);
        await waitForLineArt(page);
        await capture(page, name);
    }
    await clickControl(page, 'Style', 'tab');
}

async function captureEditLines(page, capture) {
    await clickControl(page, 'Edit lines');
    await capture(page, 'edit-lines');
    const view = page.getByRole('img', { name: /^Your/ });
    const pageInput = await createPageInput(view, PAGE_ASPECT_RATIO);
    await pageInput.pinchOpen([0.5, 0.5], 2.5);
    await pageInput.drawWithFinger([
        [0.2, 0.8],
        [0.4, 0.86],
        [0.6, 0.86],
        [0.8, 0.8],
    ]);
    await clickControl(page, 'Eraser', 'radio');
    await pageInput.sendTouches('touchStart', [[0.3, 0.7]]);
    await pageInput.sendTouches('touchMove', [[0.5, 0.9]]);
    await capture(page, 'edit-lines-erasing');
    await pageInput.sendTouches('touchEnd', []);
    await capture(page, 'edit-lines-erased');

    await clickControl(page, 'Keep', 'radio');
    const photoInput = await createPageInput(view, SAMPLE_PHOTO_ASPECT_RATIO);
    await photoInput.drawWithFinger([
        [0.6, 0.6],
        [0.8, 0.5],
        [0.8, 0.2],
    ]);
    await page.getByRole('progressbar').waitFor({ state: 'detached' });
    await capture(page, 'edit-lines-keep');
    await clickControl(page, 'Undo');
    await clickControl(page, 'Done');
    await waitForLineArt(page);
}

/** Makes pixel reads fail for one conversion, as they do on iOS in the background. */
async function captureFailedConversion(page, capture) {
    await page.evaluate('void (window.originalReadPixels = CanvasKit.Image.prototype.readPixels)');
    await page.evaluate('void (CanvasKit.Image.prototype.readPixels = () => null)');
    await clickControl(page, 'Detailed', 'radio');
    await page.getByText('We couldn’t draw this page').waitFor();
    await capture(page, 'adjust-unconvertible');

    await page.evaluate('void (CanvasKit.Image.prototype.readPixels = originalReadPixels)');
    await clickControl(page, 'Try again');
    await capture(page, 'adjust-updating');
    await waitForLineArt(page);
}

async function captureCrop(page, capture) {
    await clickControl(page, 'Crop');
    await capture(page, 'adjust-crop');
    const corner = page.getByLabel('Crop corner, bottom right');
    const { x: left } = await page.getByLabel('Crop corner, top left').boundingBox();
    const distance = 0.6 * ((await corner.boundingBox()).x - left);
    await dragFromCenter(corner, { x: -distance, y: -distance });
    await capture(page, 'adjust-crop-zoomed');
    await clickControl(page, 'Cancel');
}

async function captureSavedPage(page, capture) {
    await clickControl(page, 'Fill', 'radio');
    await page.getByTestId('coloring-canvas').click();
    await clickControl(page, 'Back');
    await clickControl(page, 'Actions for Zoë');
    await capture(page, 'photo-page-actions');
    await clickControl(page, 'Edit lines');
    await waitForLineArt(page);
    await capture(page, 'edit-lines-saved');
    await clickControl(page, 'Back');
    await clickControl(page, 'Actions for Zoë');
    await clickControl(page, 'Adjust a copy');
    await waitForLineArt(page);
    await capture(page, 'adjust-copy');
}

async function capturePhoneLandscape(page, capture) {
    const session = await cdpSession.getCdpSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: PHONE_LANDSCAPE.insets });
    await page.setViewportSize(PHONE_LANDSCAPE.viewport);
    await capture(page, 'adjust-landscape');
    await clickControl(page, 'Scene', 'tab');
    await capture(page, 'adjust-landscape-scene');
    await clickControl(page, 'Crop');
    await capture(page, 'adjust-landscape-crop');
    await clickControl(page, 'Cancel');
    await clickControl(page, 'Edit lines');
    await capture(page, 'edit-lines-landscape');
}

export async function captureScenes({ openApp, capture }) {
    const page = await openApp();
    await captureSourceStates(page, capture);
    await captureNotices(page, capture);
    await capturePanels(page, capture);
    await captureEditLines(page, capture);
    await captureFailedConversion(page, capture);
    await captureCrop(page, capture);

    await clickControl(page, 'Back');
    await capture(page, 'adjust-leave-question');
    await clickControl(page, 'Keep editing');
    await clickControl(page, 'Standard', 'radio');
    await clickControl(page, 'Save and color');
    await capture(page, 'adjust-saving');

    await captureSavedPage(page, capture);
    await capturePhoneLandscape(page, capture);
}
