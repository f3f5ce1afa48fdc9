import { ImageFormat } from '@shopify/react-native-skia';
import { screen } from '@testing-library/react-native';
import { PNG } from 'pngjs';
import { createFakeServices } from '../fakes/fakeServices';
import { choosePageAction, waitForFile } from '../support/pageSteps';
import { createRaster, readPdf } from '../support/readPdf';
import { readPixel } from '../support/readPixel';
import { pressControl, renderApp } from '../support/renderApp';
import { seedPage } from '../support/seedPage';
import { createSolidImage } from '../support/solidImage';

const CENTER = { x: 0.5, y: 0.5 };
const BLUE_PHOTO = createSolidImage('blue').encodeToBytes(ImageFormat.JPEG, 90);

async function openShare(pageFields) {
    const services = createFakeServices();
    await seedPage(services, { title: 'Zoë/Rex', color: 'red', ...pageFields });
    await renderApp(services);
    await choosePageAction('Zoë/Rex', 'Share');
    return services;
}

async function shareAs({ sharing }, formatLabel, buttonLabel = 'Share') {
    await pressControl(formatLabel, 'radio');
    await pressControl(buttonLabel);
    return waitForFile(sharing.shareFile);
}

function getBlueShare(pngBytes) {
    return createRaster(PNG.sync.read(Buffer.from(pngBytes))).getPixelShare(([, green, blue]) => blue - green > 200);
}

/** Makes PNG encoding wait. Returns the function that lets it finish. */
function pauseEncoder({ imageEncoder }) {
    let resumeEncoder;
    const bytesPromise = new Promise((resolve) => (resumeEncoder = () => resolve(Uint8Array.of(1))));
    jest.spyOn(imageEncoder, 'encodePng').mockReturnValue(bytesPromise);
    return resumeEncoder;
}

test('shares a colored PNG', async () => {
    const { fileName, bytes } = await shareAs(await openShare(), 'Picture');

    expect(fileName).toBe('Zoë Rex.png');
    expect(readPixel(bytes, CENTER)).toEqual([255, 0, 0, 255]);
});

test('shares a PNG that is transparent between the lines', async () => {
    const { bytes } = await shareAs(await openShare(), 'Lines');

    expect(readPixel(bytes, CENTER)).toEqual([0, 0, 0, 0]);
    expect(readPixel(bytes, { x: 0.25, y: 0.5 })).toEqual([0, 0, 0, 255]);
});

test('shares a colored PDF', async () => {
    const { fileName, bytes } = await shareAs(await openShare(), 'PDF');

    const sheet = await (await readPdf(bytes)).renderSheet(0);
    expect(fileName).toBe('Zoë Rex.pdf');
    expect(sheet.getPixel(297, 421)).toEqual([254, 0, 0]);
});

test('shows the photo on the card', async () => {
    const { bytes } = await shareAs(await openShare({ photo: BLUE_PHOTO }), 'Card');

    expect(getBlueShare(bytes)).toBeGreaterThan(0.1);
});

test('leaves the photo out of the format that Share opens on', async () => {
    const { sharing } = await openShare({ photo: BLUE_PHOTO });

    await pressControl('Share');

    expect(getBlueShare((await waitForFile(sharing.shareFile)).bytes)).toBe(0);
});

test('shares a square card of a page without a photo', async () => {
    const { bytes } = await shareAs(await openShare(), 'Card');

    expect(PNG.sync.read(Buffer.from(bytes))).toMatchObject({ width: 1600, height: 1600 });
    expect(readPixel(bytes, { x: 0.68, y: 0.47 })).toEqual([255, 0, 0, 255]);
});

test('states the size and the pieces of the chosen cut file', async () => {
    await openShare();
    await pressControl('Cut file', 'radio');

    await pressControl('Silhouette', 'radio');
    await pressControl('Frame', 'switch');

    expect(await screen.findByText('117 × 117 mm · 1 piece')).toBeOnTheScreen();
});

test('saves the cut file as an SVG', async () => {
    const { fileName, bytes } = await shareAs(await openShare(), 'Cut file', 'Save SVG');

    expect(fileName).toBe('Zoë Rex lines.svg');
    expect(Buffer.from(bytes).toString()).toMatch(/^<svg /);
});

test('refuses a cut file without any piece', async () => {
    await openShare({ lineArt: { width: 800, height: 1000, strokes: [], fills: [] } });
    await pressControl('Cut file', 'radio');

    await pressControl('Frame', 'switch');

    expect(await screen.findByText('Nothing to cut')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save SVG' })).toBeDisabled();
});

test('shows progress while the file is encoded off the JavaScript thread', async () => {
    const resumeEncoder = pauseEncoder(await openShare());

    await pressControl('Share');

    expect(await screen.findByRole('progressbar', { name: 'Preparing your file…' })).toBeOnTheScreen();
    resumeEncoder();
    await screen.findByRole('button', { name: 'Share' });
});

test('shares a second format in place of the one that is being prepared', async () => {
    const services = await openShare();
    const resumeEncoder = pauseEncoder(services);
    await pressControl('Share');

    await pressControl('PDF', 'radio');
    resumeEncoder();
    await pressControl('Share');

    expect((await waitForFile(services.sharing.shareFile)).fileName).toBe('Zoë Rex.pdf');
});

test('explains a failure of the share sheet', async () => {
    const { sharing } = await openShare();
    sharing.shareFile.mockRejectedValue(new Error('ENOSPC'));

    await pressControl('PDF', 'radio');
    await pressControl('Share');

    expect(await screen.findByText('We couldn’t share this page')).toBeOnTheScreen();
});
