import { screen, waitFor } from '@testing-library/react-native';
import { createConverter } from '../../src/graphics/lineArt/converter';
import { parsePoints } from '../../src/graphics/lineArt/pathData';
import {
    dragEraser,
    getCleanUpLineArt,
    getCleanUpTransform,
    getViewPoint,
    openCleanUp,
    pinchPage,
} from '../support/cleanUpGestures';
import { openAdjust } from '../support/createSteps';
import { pressControl, renderApp } from '../support/renderApp';

jest.mock('../../src/graphics/lineArt/converter');

// One horizontal line. The fitted page has a scale of 0.25, so the 24 pt eraser is 96 units wide.
const LINE_ART = { width: 1400, height: 1000, strokes: [{ path: 'M0 500L1400 500', width: 8 }], fills: [] };
const PAGE_CENTER = { x: 0.5, y: 0.5 };

/** The tolerance is one unit, because eraseLines approximates the round eraser with a polygon. */
function expectGap(expectedLeft, expectedRight) {
    const coordinates = parsePoints(getCleanUpLineArt().strokes.at(-1).path).map(({ x }) => x);
    const [, left, right] = coordinates.sort((first, second) => first - second);
    expect(Math.abs(left - expectedLeft)).toBeLessThan(1);
    expect(Math.abs(right - expectedRight)).toBeLessThan(1);
}

beforeEach(async () => {
    createConverter.mockReturnValue({ convert: async () => ({ lineArt: LINE_ART, edgeRatio: 0.05 }), dispose() {} });
    await renderApp();
    await openAdjust();
    await openCleanUp();
});

test('a tap erases the line under the eraser', () => {
    dragEraser([getViewPoint(PAGE_CENTER)]);

    expectGap(700 - 48, 700 + 48);
});

test('a tap erases a quarter as much at a zoom of 4', async () => {
    await pinchPage({ start: getViewPoint({ x: 0.45, y: 0.45 }), factor: 4 });

    dragEraser([getViewPoint(PAGE_CENTER)]);

    expectGap(700 - 12, 700 + 12);
});

test('a pinch erases nothing', async () => {
    await pinchPage({ start: getViewPoint(PAGE_CENTER), factor: 4 });

    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

test('a drag that the system cancels erases nothing', () => {
    dragEraser([PAGE_CENTER, { x: 0.8, y: 0.5 }].map(getViewPoint), { isCancelled: true });

    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

test('two fingers pan the zoomed page', async () => {
    const start = getViewPoint(PAGE_CENTER);
    const end = { x: start.x + 60, y: start.y - 40 };
    await pinchPage({ start, factor: 4 });

    await pinchPage({ start, end });

    expect(getViewPoint(PAGE_CENTER)).toEqual(end);
});

test('"Show whole page" resets the zoom', async () => {
    const fitTransform = getCleanUpTransform();
    await pinchPage({ start: getViewPoint({ x: 0.2, y: 0.2 }), factor: 4 });

    await pressControl('Show whole page');

    await waitFor(() => expect(getCleanUpTransform()).toEqual(fitTransform));
});

test('Undo restores the erased line', async () => {
    const originalLineArt = getCleanUpLineArt();
    dragEraser([getViewPoint(PAGE_CENTER)]);

    await pressControl('Undo');

    expect(getCleanUpLineArt()).toEqual(originalLineArt);
});
