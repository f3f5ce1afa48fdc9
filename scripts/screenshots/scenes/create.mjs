import appSteps from '../../support/appSteps.js';

const { clickControl, dragFromCenter, pickPhoto, waitForLineArt } = appSteps;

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

    await clickControl(page, 'Clean up');
    await dragFromCenter(page.getByRole('img', { name: 'Your coloring page' }), { x: 90, y: -70 });
    await capture(page, 'adjust-clean-up');
    await clickControl(page, 'Done');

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
