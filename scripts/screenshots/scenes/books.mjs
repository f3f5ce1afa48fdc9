import { readFileSync } from 'node:fs';
import appSteps from '../../support/appSteps.js';
import { restartWithRecord } from '../storageSteps.mjs';

const { clickControl } = appSteps;

const PHOTO_FILES = [
    { name: 'IMG_0041.jpg', mimeType: 'image/jpeg', buffer: readFileSync('dev/samples/photo.jpg') },
    { name: 'IMG_0042.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('Not a photo') },
];
const COVER_DURATION_MS = 1000;

async function captureEditor(page, capture) {
    await clickControl(page, 'Make a book');
    await page.getByLabel('Cover', { exact: true }).locator('img').waitFor();
    await capture(page, 'book-empty');

    await page.getByLabel('Title').fill('Mia’s Birthday Book');
    const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), clickControl(page, /^Photos/)]);
    await fileChooser.setFiles(PHOTO_FILES);
    await capture(page, 'book-converting');
    await page.getByText('IMG_0042.jpg').waitFor();
    await capture(page, 'book-bad-photo');
    await clickControl(page, 'Dismiss');

    await clickControl(page, 'Add pages');
    await clickControl(page, 'My Pages');
    await page.getByText('No other pages yet').waitFor();
    await capture(page, 'book-add-empty');
    await clickControl(page, 'Library', 'radio');
    for (const title of ['Night Owl', 'Butterfly Garden', 'Songbird']) {
        await clickControl(page, title, 'checkbox');
    }
    await capture(page, 'book-add');
    await clickControl(page, 'Add 3 pages');
    await capture(page, 'book');
    await clickControl(page, 'Page 2, Night Owl', 'radio');
    await capture(page, 'book-page-actions');
    await clickControl(page, 'Done');

    await clickControl(page, 'Print book');
    await page.getByLabel('Preview of Mia').waitFor();
    await capture(page, 'book-print');
    await clickControl(page, 'Back');
    await clickControl(page, 'Back');
}

async function captureList(page, capture) {
    await clickControl(page, 'My Books');
    await page.waitForTimeout(COVER_DURATION_MS);
    await capture(page, 'books');

    await clickControl(page, 'Actions for Mia’s Birthday Book');
    await clickControl(page, 'Delete');
    await clickControl(page, 'Delete book');
    await capture(page, 'books-empty');

    await restartWithRecord(page, 'books', {});
    await clickControl(page, 'My Books');
    await capture(page, 'books-unreadable');
}

export async function captureScenes({ openApp, capture }) {
    const page = await openApp();
    await captureEditor(page, capture);
    await captureList(page, capture);
}
