import appSteps from '../../support/appSteps.js';
import browserSupport from '../../support/openApp.js';

const { clickControl, pickPhoto } = appSteps;

const DAMAGED_FILE = { name: 'damaged.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('damaged') };

/** Replaces the browser's function at the expression `target` while `runSteps` runs. */
async function runWithStub(page, { target, stub }, runSteps) {
    await page.evaluate(`void (window.originalFunction = ${target}, ${target} = ${stub})`);
    await runSteps();
    await page.evaluate(`void (${target} = originalFunction)`);
}

const HUGE_PHOTO = {
    target: 'linnet.photoPicker.pickFromGallery',
    stub: 'async () => ({ photo: { width: 20000, height: 20000 } })',
};
const FAILED_PIXEL_READ = { target: 'CanvasKit.Image.prototype.readPixels', stub: '() => null' };
const FULL_DISK = { target: 'linnet.mediaStore.save', stub: '() => Promise.reject(new Error("Disk full"))' };

export async function captureScenes({ openApp, capture }) {
    const page = await openApp({ isSignedOut: true });
    async function captureState(name, expectedText) {
        await page.getByText(expectedText).waitFor();
        await capture(page, name);
    }

    await runWithStub(page, HUGE_PHOTO, () => clickControl(page, 'Try your photo'));
    await captureState('trial-too-large', 'This photo is too large');
    await pickPhoto(page, DAMAGED_FILE, 'Choose another photo');
    await captureState('trial-unreadable', 'We can’t open this photo');
    await runWithStub(page, FAILED_PIXEL_READ, async () => {
        await pickPhoto(page, undefined, 'Choose another photo');
        await captureState('trial-unconvertible', 'We couldn’t draw this page');
    });
    await runWithStub(page, FULL_DISK, async () => {
        await clickControl(page, 'Try again');
        await capture(page, 'trial-progress');
        await captureState('trial-not-kept', 'We couldn’t keep this page');
    });
    await pickPhoto(page, undefined, 'Try another');
    await captureState('trial', 'It will be waiting for you');
    await clickControl(page, 'Before', 'switch');
    await capture(page, 'trial-before');

    await clickControl(page, 'Continue');
    await capture(page, 'tour-after-trial');
    await clickControl(page, 'Skip');
    await browserSupport.signIn(page);
    await captureState('paywall-trial', 'Yearly');
    await clickControl(page, 'Subscribe');
    await captureState('trial-offer', 'Your page is waiting');
    await runWithStub(page, FULL_DISK, async () => {
        await clickControl(page, 'Color it now');
        await captureState('trial-offer-failed', 'Ask me next time');
    });
}
