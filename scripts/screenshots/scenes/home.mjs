import appSteps from '../../support/appSteps.js';
import canvasInput from '../../support/canvasInput.js';
import { fillPage } from '../coloringSteps.mjs';
import { restartWithRecord, restartWithStreak } from '../storageSteps.mjs';

const { clickControl } = appSteps;
const CONFETTI_DURATION_MS = 900;

async function colorLibraryPage(page, category, title) {
    await clickControl(page, 'Library', 'tab');
    await clickControl(page, category, 'radio');
    await fillPage(page, await canvasInput.openLibraryPage(page, title), title);
}

async function captureFullHome(page, capture) {
    await restartWithStreak(page);
    await colorLibraryPage(page, 'Food', 'Cupcake');
    await clickControl(page, 'Back');
    await colorLibraryPage(page, 'Animals', 'Songbird');
    await clickControl(page, 'Back');
    await colorLibraryPage(page, 'Vehicles', 'Rocket');
    await clickControl(page, 'Mark finished');
    await page.getByText('Page finished!').waitFor();
    await page.waitForTimeout(CONFETTI_DURATION_MS);
    await capture(page, 'celebration');
    await clickControl(page, 'Done');
    await colorLibraryPage(page, 'Animals', 'Woodland Fox');
    await clickControl(page, 'Back');
    await page.getByRole('button', { name: 'Songbird', exact: true }).scrollIntoViewIfNeeded();
    await capture(page, 'library-progress');
    await clickControl(page, 'Home', 'tab');
    await capture(page, 'home');
}

async function capturePageActions(page, capture) {
    async function choosePageAction(label) {
        await clickControl(page, 'Actions for Woodland Fox');
        await capture(page, 'home-page-actions');
        await clickControl(page, label);
        await page.getByRole('button', { name: 'Rename' }).waitFor({ state: 'hidden' });
    }

    for (const label of ['Rename', 'Delete']) {
        await choosePageAction(label);
        await capture(page, `home-${label.toLowerCase()}`);
        await clickControl(page, 'Cancel');
    }
    await choosePageAction('Print');
    await clickControl(page, 'Colored', 'radio');
    await page.getByLabel('Preview of').locator('img').waitFor();
    await capture(page, 'print');
    await clickControl(page, 'Back');
}

async function captureSelection(page, capture) {
    await clickControl(page, 'Select');
    await clickControl(page, 'Rocket', 'checkbox');
    await clickControl(page, 'Songbird', 'checkbox');
    await capture(page, 'home-selection');
    await clickControl(page, 'Delete selected pages');
    await capture(page, 'home-delete-several');
    await page.getByRole('button', { name: 'Cancel' }).last().click();

    await page.evaluate(() => {
        globalThis.linnet.mediaStore.readText = () => Promise.reject(new Error('Simulated readText failure'));
    });
    await clickControl(page, 'Print 2 pages');
    await capture(page, 'print-damaged');
}

async function captureStorageFailures(page, capture) {
    await restartWithRecord(page, 'pages/damaged', {});
    await page.getByText('Your other pages are safe').scrollIntoViewIfNeeded();
    await capture(page, 'home-damaged');

    // The preview's storage lists its keys through this method.
    await page.addInitScript(() => {
        globalThis.Storage.prototype.key = () => {
            throw new Error('Simulated storage failure');
        };
    });
    await page.reload();
    await page.getByRole('button', { name: 'Try again' }).scrollIntoViewIfNeeded();
    await capture(page, 'home-error');
}

export async function captureScenes({ openApp, capture }) {
    const page = await openApp();
    await page
        .getByRole('button', { name: /^Today’s page/ })
        .locator('img')
        .waitFor();
    await capture(page, 'home-empty');
    await captureFullHome(page, capture);
    await capturePageActions(page, capture);
    await captureSelection(page, capture);
    await captureStorageFailures(page, capture);
}
