import { act, screen, waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../fakes/fakeServices';
import { openLink } from '../support/accountSteps';
import { mockAndroidBack, pressAndroidBack } from '../support/androidBack';
import { touchCanvas } from '../support/canvasGestures';
import {
    fillRegion,
    INSIDE_SQUARE,
    leaveCanvas,
    RASPBERRY_PIXEL,
    readSavedPixels,
    renderCanvas,
    saveInBackground,
    waitForCanvasToClose,
} from '../support/canvasSteps';
import { pressControl, renderApp } from '../support/renderApp';
import { loadStoredPages, seedPage } from '../support/seedPage';

const readStoredPage = async (services) => (await loadStoredPages(services)).pages[0];

beforeEach(mockAndroidBack);

/** Opens a blue page and fills its square while every file write fails. */
async function renderWithFullDisk() {
    const services = await renderCanvas({ color: '#0000FF' });
    jest.spyOn(services.mediaStore, 'save').mockRejectedValue(new Error('Disk full'));
    await fillRegion(INSIDE_SQUARE);
    return services;
}

describe('saving', () => {
    test('saves as soon as the app goes to the background', async () => {
        const services = await renderCanvas();
        await fillRegion(INSIDE_SQUARE);

        await act(async () => services.lifecycle.setIsForeground(false));

        expect(await readSavedPixels(services, INSIDE_SQUARE)).toEqual([RASPBERRY_PIXEL]);
    });

    test('saves before Print opens', async () => {
        const services = await renderCanvas();
        await fillRegion(INSIDE_SQUARE);

        await pressControl('Print');

        await screen.findByRole('radio', { name: 'A4' });
        expect(await readSavedPixels(services, INSIDE_SQUARE)).toEqual([RASPBERRY_PIXEL]);
    });

    test('a finished page that is only viewed stays finished', async () => {
        const services = await renderCanvas({ isFinished: true });

        await leaveCanvas();

        expect((await readStoredPage(services)).status).toBe('finished');
    });

    test('Print from a colored page opens on Colored', async () => {
        await renderCanvas({ color: '#0000FF' });

        await pressControl('Print');

        expect(await screen.findByRole('radio', { name: 'Colored' })).toBeChecked();
    });

    test.each([
        ['before', async () => {}],
        ['after', saveInBackground],
    ])('a tap on a finished page that is undone %s a save keeps its status and date', async (_, saveTap) => {
        const services = await renderCanvas({ isFinished: true });
        const { finishedAt } = await readStoredPage(services);
        await fillRegion(INSIDE_SQUARE);
        await saveTap(services);

        await pressControl('Undo');

        expect(screen.queryByText('Mark finished')).toBeNull();
        await leaveCanvas();
        expect(await readStoredPage(services)).toMatchObject({ status: 'finished', finishedAt });
    });

    test('a lasting change makes a finished page a draft', async () => {
        const services = await renderCanvas({ isFinished: true });
        await fillRegion(INSIDE_SQUARE);

        await leaveCanvas();

        expect((await readStoredPage(services)).status).toBe('draft');
    });

    test('Try again saves the coloring after a failed save', async () => {
        const services = await renderWithFullDisk();
        await act(async () => services.lifecycle.setIsForeground(false));
        services.mediaStore.save.mockRestore();

        await pressControl('Try again');

        await waitFor(() => expect(screen.queryAllByText(/Saving|isn’t saved/).length).toBe(0));
        expect(await readSavedPixels(services, INSIDE_SQUARE)).toEqual([RASPBERRY_PIXEL]);
    });
});

describe('leaving', () => {
    test('Android Back asks first after a failed save, and Stay here keeps the page open', async () => {
        await renderWithFullDisk();

        await pressAndroidBack();
        await pressControl('Stay here');

        expect(await screen.findByRole('button', { name: 'Undo' })).toBeEnabled();
    });

    test('Leave anyway keeps the previous save', async () => {
        const services = await renderWithFullDisk();
        await pressControl('Back');

        await pressControl('Leave anyway');

        await waitForCanvasToClose();
        expect(await readSavedPixels(services, INSIDE_SQUARE)).toEqual([[0, 0, 255, 255]]);
    });

    test.each([
        ['ignores', 0.01, 1],
        ['obeys', 0.5, 0],
    ])('%s Back after the system cancels a stroke that began at x = %d', async (_, x, expectedCanvasCount) => {
        await renderCanvas();
        const finger = await touchCanvas({ x, y: 0.5 });
        finger.interrupt();

        await pressAndroidBack();

        expect(screen.queryAllByTestId('coloring-canvas').length).toBe(expectedCanvasCount);
    });
});

describe('Mark finished', () => {
    test('finishes a colored page with its latest coloring', async () => {
        const services = await renderCanvas();
        await fillRegion(INSIDE_SQUARE);

        await pressControl('Mark finished');

        await waitForCanvasToClose();
        expect((await readStoredPage(services)).status).toBe('finished');
        expect(await readSavedPixels(services, INSIDE_SQUARE)).toEqual([RASPBERRY_PIXEL]);
    });

    test.each([
        ['Yes, on paper', 'finished'],
        ['Keep coloring', 'draft'],
    ])('on a page with no color, the answer "%s" leaves the status %s', async (answer, expectedStatus) => {
        const services = await renderCanvas();
        await pressControl('Mark finished');

        await pressControl(answer);

        await waitFor(() => expect(screen.queryAllByText(/Saving|on paper/).length).toBe(0));
        expect((await readStoredPage(services)).status).toBe(expectedStatus);
    });

    test('does not finish a page that cannot be saved', async () => {
        const services = await renderWithFullDisk();

        await pressControl('Mark finished');

        await screen.findByText('We couldn’t save this page');
        expect((await readStoredPage(services)).status).toBe('draft');
    });
});

describe('opening', () => {
    async function openDamagedPage() {
        const services = createFakeServices();
        await seedPage(services, { color: 'red' });
        const { colorLayerPath } = await readStoredPage(services);
        const intactBytes = services.mediaStore.files.get(colorLayerPath);
        services.mediaStore.files.set(colorLayerPath, Uint8Array.of(1, 2, 3));
        await renderApp(services);
        await pressControl(/^Square/);
        await screen.findByText('This page won’t open');
        return { files: services.mediaStore.files, colorLayerPath, intactBytes };
    }

    test('leaves a damaged color layer as it is', async () => {
        const { files, colorLayerPath } = await openDamagedPage();

        await pressControl('Back');

        expect([...files.get(colorLayerPath)]).toEqual([1, 2, 3]);
    });

    test('Try again opens a page that has become readable', async () => {
        const { files, colorLayerPath, intactBytes } = await openDamagedPage();
        files.set(colorLayerPath, intactBytes);

        await pressControl('Try again');

        expect(await screen.findByTestId('coloring-canvas')).toBeOnTheScreen();
    });

    test('a link to a deleted page says that it is missing', async () => {
        await renderApp();

        await openLink('linnet://canvas/deleted-page');

        expect(await screen.findByText('This page isn’t here')).toBeOnTheScreen();
    });
});
