import appSteps from '../../support/appSteps.js';
import canvasInput from '../../support/canvasInput.js';
import { fillPage } from '../coloringSteps.mjs';

const { clickControl } = appSteps;

export async function captureScenes({ openApp, capture }) {
    const page = await openApp();
    await fillPage(page, await canvasInput.openLibraryPage(page, 'Songbird'), 'Songbird');
    await clickControl(page, 'Share');

    for (const [label, name] of [
        ['Card', 'share-card'],
        ['Cut file', 'share-cut-lines'],
        ['Silhouette', 'share-cut-silhouette'],
        ['Picture', 'share'],
    ]) {
        await clickControl(page, label, 'radio');
        await page.getByLabel('Preview of Songbird').waitFor();
        await capture(page, name);
    }

    await page.evaluate(
        'void (linnet.imageEncoder.encodePng = () => new Promise((resolve) => (window.resolvePng = resolve)))',
    );
    await clickControl(page, 'Share');
    await page.waitForFunction('window.resolvePng !== undefined');
    await capture(page, 'share-progress');

    await page.evaluate('void (linnet.mediaStore.read = () => Promise.reject(new Error("Simulated read failure")))');
    await clickControl(page, 'PDF', 'radio');
    await page.evaluate('resolvePng()');
    await capture(page, 'share-unreadable');
}
