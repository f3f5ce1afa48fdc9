// Positions are `{ x, y }` in fractions of the fitted page or photo.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getFitViewport, getPageTransform } from '../../src/utilities/canvas/viewport';
import { pressControl } from './renderApp';
import { captureView } from './shownPage';

const VIEW_SIZE = { width: 390, height: 480 };
const PINCH_RADIUS = 20;
// A thumb of 26 points travels 100 points.
const SLIDER_SIZE = { width: 126, height: 44 };

// fireGestureHandler sends no touch events, so the callbacks are called in the order that Android calls them.
function sendEvent(testId, name, ...args) {
    act(() => {
        getByGestureTestId(testId).handlers[name]?.(...args);
    });
}

function sendDrawEvent(...args) {
    ['canvas-draw', 'canvas-pinch'].forEach((testId) => sendEvent(testId, ...args));
}

/** Derived values and gesture callbacks are updated in the next animation frames. */
async function waitForAnimationFrames() {
    for (let frame = 0; frame < 3; frame += 1) {
        await act(() => new Promise(requestAnimationFrame));
    }
}

/** Lays out Edit lines and returns a function that converts a position to a point in the view. */
async function layOutEditor() {
    const view = await screen.findByRole('img', { name: /^Your/ });
    const pageSize = captureView(view);
    fireEvent(view, 'layout', { nativeEvent: { layout: VIEW_SIZE } });
    await waitForAnimationFrames();
    const { x, y, scale } = getPageTransform({ viewSize: VIEW_SIZE, pageSize }, getFitViewport(pageSize));
    return (position) => ({ x: x + position.x * pageSize.width * scale, y: y + position.y * pageSize.height * scale });
}

/** `isCancelled` ends the drag as the system does when it takes over the touch. */
export async function dragTool(toolLabel, positions, { isCancelled = false } = {}) {
    await pressControl(toolLabel, 'radio');
    const getViewPoint = await layOutEditor();
    const touches = positions.map((position) => ({ id: 0, ...getViewPoint(position) }));
    sendDrawEvent('onBegin', touches[0]);
    sendDrawEvent('onTouchesDown', { changedTouches: [touches[0]], allTouches: [touches[0]] });
    touches
        .slice(1)
        .forEach((touch) => sendDrawEvent('onTouchesMove', { changedTouches: [touch], allTouches: [touch] }));
    if (!isCancelled) {
        sendDrawEvent('onTouchesUp', { changedTouches: [touches.at(-1)], allTouches: [] });
    }
    sendDrawEvent('onFinalize', touches.at(-1), !isCancelled);
}

/** Spreads two fingers by `factor` about the center of Edit lines. */
export async function pinchOpen(factor) {
    const { x, y } = (await layOutEditor())({ x: 0.5, y: 0.5 });
    const getTouches = (radius) => [-1, 1].map((side, id) => ({ id, x: x + side * radius, y }));
    const [startTouches, endTouches] = [getTouches(PINCH_RADIUS), getTouches(PINCH_RADIUS * factor)];

    sendDrawEvent('onBegin', startTouches[0]);
    startTouches.forEach((touch) =>
        sendDrawEvent('onTouchesDown', { changedTouches: [touch], allTouches: startTouches }),
    );
    sendDrawEvent('onTouchesMove', { changedTouches: startTouches, allTouches: startTouches });
    sendDrawEvent('onTouchesMove', { changedTouches: endTouches, allTouches: endTouches });
    sendDrawEvent('onTouchesUp', { changedTouches: endTouches, allTouches: [] });
    sendDrawEvent('onFinalize', endTouches[0], true);
    await waitForAnimationFrames();
}

/** In Crop, drags `handle` (move, or a corner such as top-left) by `offset` points on a photo shown at 400 × 300. */
export async function dragCrop(handle, offset) {
    const layout = { width: 400, height: 300 };
    fireEvent(screen.getByLabelText('Crop corner, top left'), 'layout', { nativeEvent: { layout } });
    await waitForAnimationFrames();
    sendEvent(`crop-${handle}`, 'onStart');
    sendEvent(`crop-${handle}`, 'onChange', { changeX: offset.x, changeY: offset.y });
    sendEvent(`crop-${handle}`, 'onFinalize');
}

/** Drags a slider's thumb from the middle of its track to `percent` of it. */
export async function dragSlider(label, percent) {
    fireEvent(screen.getByRole('adjustable', { name: label }), 'layout', { nativeEvent: { layout: SLIDER_SIZE } });
    await waitForAnimationFrames();
    sendEvent(label, 'onStart', { x: 13 + 50 });
    sendEvent(label, 'onUpdate', { x: 13 + percent });
    sendEvent(label, 'onFinalize');
    await waitForAnimationFrames();
}
