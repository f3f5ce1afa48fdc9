import { screen } from '@testing-library/react-native';
import { getLibraryItem } from '../../src/utilities/pages/library';
import { createFakeServices } from '../fakes/fakeServices';
import { mockAndroidBack, pressAndroidBack } from '../support/androidBack';
import { dragTool } from '../support/editGestures';
import { choosePageAction } from '../support/pageSteps';
import { readPixel } from '../support/readPixel';
import { createReleasedServices } from '../support/releasedDevice';
import { pressControl, renderApp } from '../support/renderApp';
import { loadStoredPages, seedPage } from '../support/seedPage';
import { captureLineArt } from '../support/shownPage';

const SQUARE_TOP_EDGE = { x: 0.5, y: 0.3 };
const CENTER = { x: 0.5, y: 0.5 };

let services;
let pageId;
beforeEach(() => {
    mockAndroidBack();
    services = createFakeServices();
});

async function openEditLines(pageFields) {
    pageId = (await seedPage(services, pageFields)).id;
    await renderApp(services);
    await choosePageAction('Square', 'Edit lines');
}

async function saveEdits() {
    await pressControl('Save');
    await screen.findByText('My Pages');
}

async function readSavedLineArt() {
    return (await loadStoredPages(services)).readLineArt(pageId);
}

async function readThumbnailPixel(position) {
    const { pages } = await loadStoredPages(services);
    return readPixel(await services.mediaStore.read(pages[0].thumbPath), position);
}

test('saves an erasure on a photo page of version 1.0.0, which has no stored photo', async () => {
    services = createReleasedServices();
    pageId = (await loadStoredPages(services)).pages.find(({ source }) => source === 'photo').id;
    await renderApp(services);
    await choosePageAction('Zoë’s square', 'Edit lines');
    await dragTool('Eraser', [SQUARE_TOP_EDGE]);

    await saveEdits();

    const { hasInk } = captureLineArt(await readSavedLineArt());
    expect([hasInk(SQUARE_TOP_EDGE), hasInk({ x: 0.3, y: 0.3 })]).toEqual([false, true]);
});

test('saves a pen mark on a library page', async () => {
    await openEditLines({ source: 'library', lineArt: getLibraryItem('letter-a').loadLineArt() });
    await dragTool('Eraser', [CENTER]);
    await dragTool('Pen', [CENTER]);

    await saveEdits();

    expect(await readThumbnailPixel(CENTER)).toEqual([0, 0, 0, 255]);
});

test('keeps the color and the status of the page', async () => {
    await openEditLines({ color: '#0000FF', isFinished: true });
    await dragTool('Eraser', [SQUARE_TOP_EDGE]);

    await saveEdits();

    expect(await readThumbnailPixel(SQUARE_TOP_EDGE)).toEqual([0, 0, 255, 255]);
    expect((await loadStoredPages(services)).pages).toMatchObject([{ status: 'finished' }]);
});

test('keeps the edits for a retry when saving fails', async () => {
    await openEditLines();
    await dragTool('Eraser', [SQUARE_TOP_EDGE]);
    jest.spyOn(services.mediaStore, 'save').mockRejectedValueOnce(new Error('ENOSPC'));
    await pressControl('Save');
    await pressControl('OK');

    await saveEdits();

    expect(captureLineArt(await readSavedLineArt()).hasInk(SQUARE_TOP_EDGE)).toBe(false);
});

test('Android Back asks, and leaving keeps the saved lines', async () => {
    await openEditLines();
    await dragTool('Eraser', [SQUARE_TOP_EDGE]);

    await pressAndroidBack();
    await pressControl('Leave');

    await screen.findByText('My Pages');
    expect(captureLineArt(await readSavedLineArt()).hasInk(SQUARE_TOP_EDGE)).toBe(true);
});

test('explains a page whose lines cannot be read', async () => {
    await services.mediaStore.remove((await seedPage(services)).lineArtPath);
    await renderApp(services);

    await choosePageAction('Square', 'Edit lines');

    expect(await screen.findByText('This page won’t open')).toBeOnTheScreen();
});
