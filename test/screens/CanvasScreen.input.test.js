import { screen } from '@testing-library/react-native';
import { mockAndroidBack, pressAndroidBack } from '../support/androidBack';
import { drawOnCanvas, touchCanvas, waitForFrames } from '../support/canvasGestures';
import {
    BLANK_PIXEL,
    fillRegion,
    INSIDE_SQUARE,
    leaveCanvas,
    MARKER_PIXEL,
    OUTSIDE_SQUARE,
    RASPBERRY_PIXEL,
    readSavedPixels,
    renderCanvas,
} from '../support/canvasSteps';
import { pressControl } from '../support/renderApp';

const BESIDE_PAPER = { x: -0.03, y: 0.9 };
const SCRIBBLE = [0.7, 0.3, 0.7, 0.5].map((x) => ({ x, y: 0.5 }));

async function isZoomed() {
    await waitForFrames();
    return screen.queryByLabelText('Show whole page') !== null;
}

beforeEach(mockAndroidBack);

test('a second finger neither removes a scribble nor zooms', async () => {
    const services = await renderCanvas();
    const finger = await touchCanvas(INSIDE_SQUARE);
    SCRIBBLE.forEach(finger.move);

    await drawOnCanvas([0.6, 0.7, 0.9].map((y) => ({ x: 0.5, y })));
    finger.lift();

    expect(await isZoomed()).toBe(false);
    await leaveCanvas();
    expect(await readSavedPixels(services, INSIDE_SQUARE)).toEqual([MARKER_PIXEL]);
});

test('a system cancellation keeps a scribble', async () => {
    const services = await renderCanvas();
    const finger = await touchCanvas(INSIDE_SQUARE);
    SCRIBBLE.forEach(finger.move);

    finger.interrupt();

    await leaveCanvas();
    expect(await readSavedPixels(services, INSIDE_SQUARE)).toEqual([MARKER_PIXEL]);
});

test('a finger colors while a thumb rests beside the paper', async () => {
    const services = await renderCanvas();
    const thumb = await touchCanvas(BESIDE_PAPER);

    await drawOnCanvas([0.3, 0.4, 0.7].map((x) => ({ x, y: 0.5 })));
    thumb.lift();

    expect(await isZoomed()).toBe(false);
    await leaveCanvas();
    expect(await readSavedPixels(services, INSIDE_SQUARE)).toEqual([MARKER_PIXEL]);
});

test('two fingers zoom while a thumb rests beside the paper', async () => {
    await renderCanvas();
    await touchCanvas(BESIDE_PAPER);
    await touchCanvas(INSIDE_SQUARE);

    await drawOnCanvas([0.6, 0.7, 0.9].map((x) => ({ x, y: 0.5 })));

    expect(await isZoomed()).toBe(true);
    expect(screen.getByLabelText('Undo')).toBeDisabled();
});

test('a two-finger tap undoes, and its jitter does not zoom', async () => {
    await renderCanvas();
    await fillRegion(INSIDE_SQUARE);
    const frozenClock = jest.spyOn(Date, 'now').mockReturnValue(Date.now());

    const fingers = [await touchCanvas({ x: 0.4, y: 0.5 }), await touchCanvas({ x: 0.6, y: 0.5 })];
    [0.603, 0.61].forEach((x) => fingers[1].move({ x, y: 0.5 }));
    fingers.forEach((finger) => finger.lift());
    frozenClock.mockRestore();

    expect(screen.getByLabelText('Redo')).toBeEnabled();
    expect(await isZoomed()).toBe(false);
});

test('a Fill tap that jitters across a line fills one shape', async () => {
    const services = await renderCanvas();
    await pressControl('Fill', 'radio');

    await drawOnCanvas([0.31, 0.29].map((y) => ({ x: 0.5, y })));

    await leaveCanvas();
    expect(await readSavedPixels(services, INSIDE_SQUARE, OUTSIDE_SQUARE)).toEqual([RASPBERRY_PIXEL, BLANK_PIXEL]);
});

test('Android Back clears a selection and keeps the page open', async () => {
    await renderCanvas();
    await pressControl('Lasso', 'radio');
    await drawOnCanvas([OUTSIDE_SQUARE, ...SCRIBBLE.slice(0, 2)]);
    await screen.findByText('Clear selection');

    await pressAndroidBack();

    expect(screen.queryByText('Clear selection')).toBeNull();
    expect(screen.getByTestId('coloring-canvas')).toBeOnTheScreen();
});

test('Android Back closes the eyedropper', async () => {
    await renderCanvas();
    await pressControl('Eyedropper');

    await pressAndroidBack();

    expect(screen.getByRole('radio', { name: 'Marker' })).toBeChecked();
});
