import appSteps from '../../support/appSteps.js';
import canvasInput from '../../support/canvasInput.js';

const { clickControl, dragFromCenter, pickPhoto, waitForLineArt } = appSteps;
const { createPageInput } = canvasInput;

const SAMPLE_PHOTO_ASPECT_RATIO = 1;

async function captureCleanUp(page, capture) {
    await clickControl(page, 'Clean up');
    const pageView = page.getByRole('img', { name: 'Your coloring page' });
    const input = await createPageInput(pageView, SAMPLE_PHOTO_ASPECT_RATIO);
    await input.pinchOpen([0.43, 0.2], 4);
    await capture(page, 'adjust-clean-up-zoomed');

    await input.sendTouches('touchStart', [[0.16, 0.41]]);
    await input.sendTouches('touchMove', [[0.21, 0.41]]);
    await input.sendTouches('touchMove', [[0.3, 0.33]]);
    await capture(page, 'adjust-clean-up-erasing');
    await input.sendTouches('touchEnd', []);
    await capture(page, 'adjust-clean-up-erased');

    await clickControl(page, 'Show whole page');
    await capture(page, 'adjust-clean-up');
    await clickControl(page, 'Done');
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
    await waitForLineArt(page);
    await capture(page, 'adjust-retried');
}

export async function captureScenes({ openApp, capture }) {
    const page = await openApp();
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

    const blankPhoto = await page.screenshot({ clip: { x: 0, y: 0, width: 24, height: 18 } });
    await clickControl(page, 'Choose another photo');
    await pickPhoto(page, { name: 'wall.png', mimeType: 'image/png', buffer: blankPhoto });
    await waitForLineArt(page);
    await capture(page, 'adjust-hint');

    await clickControl(page, 'Back');
    await pickPhoto(page);
    await capture(page, 'adjust-progress');
    await waitForLineArt(page);
    await capture(page, 'adjust');
    await page.getByLabel('Before').click();
    await capture(page, 'adjust-before');

    await captureCleanUp(page, capture);
    await captureFailedConversion(page, capture);

    await clickControl(page, 'Crop and rotate');
    await page.waitForTimeout(300);
    await dragFromCenter(page.getByLabel('Crop corner, bottom right'), { x: -40, y: -50 });
    await capture(page, 'adjust-crop');
    await clickControl(page, 'Rotate');
    await clickControl(page, 'Done');
    await clickControl(page, 'Invert', 'switch');
    await waitForLineArt(page);
    await capture(page, 'adjust-inverted');
    await clickControl(page, 'Back');
    await capture(page, 'adjust-leave-question');
}
