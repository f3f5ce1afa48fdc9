import { screen, waitFor } from '@testing-library/react-native';
import { dragEraser, getViewPoint, openCleanUp } from '../support/cleanUpGestures';
import {
    getPreviewLineArt,
    openAdjust,
    pickGalleryPhoto,
    saveAndColor,
    stepSlider,
    waitForPreview,
} from '../support/createSteps';
import { readPixel } from '../support/readPixel';
import { pressControl, renderApp } from '../support/renderApp';
import { SAMPLE_PHOTO } from '../support/samplePhoto';
import { loadStoredPages } from '../support/seedPage';
import { createSolidImage } from '../support/solidImage';

const ERASER_ROW_COUNT = 30;

/** Drags the eraser from side to side, down the whole page. */
async function eraseAllLines() {
    await openCleanUp();
    const positions = Array.from({ length: ERASER_ROW_COUNT + 1 }, (_, row) => ({
        x: row % 2,
        y: row / ERASER_ROW_COUNT,
    }));
    dragEraser(positions.map(getViewPoint));
}

test('refuses a photo above 250 megapixels without decoding it', async () => {
    const services = await renderApp();
    const photo = { ...SAMPLE_PHOTO, width: 20_000, height: 12_501 };
    services.photoPicker.pickFromGallery.mockResolvedValue({ status: 'picked', photo });

    await pickGalleryPhoto();

    await screen.findByText('This photo is too large');
    expect(services.photoDecoder.downsamplePhoto).not.toHaveBeenCalled();
});

test.each([
    ['the platform decoder rejects it', () => Promise.reject(new Error('Failed to load an image'))],
    ['its bytes are no image', async () => Uint8Array.of(1, 2, 3)],
])('reports an unreadable photo when %s', async (_, downsamplePhoto) => {
    const services = await renderApp();
    services.photoDecoder.downsamplePhoto.mockImplementation(downsamplePhoto);

    await pickGalleryPhoto();

    expect(await screen.findByText('We can’t open this photo')).toBeOnTheScreen();
});

test('shows the clear-subject hint for a blank wall', async () => {
    const services = await renderApp();
    const wall = createSolidImage('beige', { width: 80, height: 60 });
    services.photoDecoder.downsamplePhoto.mockResolvedValue(wall.encodeToBytes());

    await openAdjust();

    expect(screen.getByText(/one clear subject/)).toBeOnTheScreen();
});

test('shows no hint for a clear subject', async () => {
    await renderApp();

    await openAdjust();

    expect(screen.queryByText(/one clear subject/)).toBeNull();
});

test('saves the line art that the preview shows', async () => {
    const services = await renderApp();
    await openAdjust();
    const standardLineArt = getPreviewLineArt();
    stepSlider('Line thickness', 'increment');
    await waitFor(() => expect(getPreviewLineArt()).not.toEqual(standardLineArt));
    const previewLineArt = getPreviewLineArt();

    await saveAndColor();

    const { pages, readLineArt } = await loadStoredPages(services);
    expect(await readLineArt(pages[0].id)).toEqual(previewLineArt);
});

test('saves an inverted page with a black thumbnail', async () => {
    const services = await renderApp();
    await openAdjust();

    await pressControl('Invert', 'switch');
    await saveAndColor();

    const { pages } = await loadStoredPages(services);
    expect(readPixel(await services.mediaStore.read(pages[0].thumbPath), { x: 0.28, y: 0.38 })).toEqual([0, 0, 0, 255]);
});

test('returns from the new page to Home', async () => {
    await renderApp();
    await openAdjust();
    await saveAndColor();

    await pressControl('Back');

    expect(await screen.findByText('My Pages')).toBeOnTheScreen();
});

test('creates one page when a failed save is repeated', async () => {
    const services = await renderApp();
    await openAdjust();
    jest.spyOn(services.mediaStore, 'save').mockRejectedValueOnce(new Error('ENOSPC'));
    await pressControl('Save and color');
    await pressControl('OK');

    await saveAndColor();

    expect((await loadStoredPages(services)).pages).toHaveLength(1);
});

test('makes a portrait page from a rotated landscape photo', async () => {
    await renderApp();
    await openAdjust();

    await pressControl('Crop and rotate');
    await pressControl('Rotate');
    await pressControl('Done');

    await waitForPreview();
    expect(getPreviewLineArt().height).toBeGreaterThan(getPreviewLineArt().width);
});

test('saves the page without the lines removed by Clean up', async () => {
    const services = await renderApp();
    await openAdjust();
    const originalLength = JSON.stringify(getPreviewLineArt()).length;

    await eraseAllLines();
    await pressControl('Done');
    await saveAndColor();

    const { pages, readLineArt } = await loadStoredPages(services);
    expect(JSON.stringify(await readLineArt(pages[0].id)).length).toBeLessThan(originalLength / 2);
});

test('asks before discarding a clean-up', async () => {
    await renderApp();
    await openAdjust();
    await eraseAllLines();
    await pressControl('Done');

    await pressControl('Back');

    expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});

test('a screen reader can move a corner of the crop', async () => {
    await renderApp();
    await openAdjust();
    await pressControl('Crop and rotate');

    stepSlider('Crop corner, top left', 'decrement', 10);

    expect(screen.getByLabelText('Crop corner, top left')).toHaveAccessibilityValue({ text: '25% of the photo' });
});
