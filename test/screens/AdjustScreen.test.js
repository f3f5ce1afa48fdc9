import { screen } from '@testing-library/react-native';
import { openAdjust, pickGalleryPhoto, saveAndColor, stepSlider } from '../support/createSteps';
import { pressControl, renderApp } from '../support/renderApp';
import { SAMPLE_PHOTO } from '../support/samplePhoto';
import { loadStoredPages } from '../support/seedPage';
import { captureLineArt, captureShownPage } from '../support/shownPage';
import { createSolidImage } from '../support/solidImage';

const BLUE_SQUARE = { x: 0.72, y: 0.38 };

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

test('shows no notice for a clear subject', async () => {
    await renderApp();

    await openAdjust();

    expect(screen.queryByRole('alert')).toBeNull();
});

test('Shading turns a dark area of the photo gray', async () => {
    await renderApp();
    await openAdjust();

    await pressControl('Shading', 'switch');

    const [grayLevel] = (await captureShownPage()).getColor(BLUE_SQUARE);
    expect(grayLevel).toBeGreaterThan(60);
    expect(grayLevel).toBeLessThan(240);
});

test('saves the page that the preview shows', async () => {
    const services = await renderApp();
    await openAdjust();
    stepSlider('Line thickness', 'increment');
    const shownPage = await captureShownPage();

    await saveAndColor();

    const { pages, readLineArt } = await loadStoredPages(services);
    expect(captureLineArt(await readLineArt(pages[0].id)).checksum).toBe(shownPage.checksum);
});
