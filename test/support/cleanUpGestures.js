// Points are `{ x, y }` in the view of Clean up. fireGestureHandler sends no touch events, so the callbacks of the
// gestures are called in the order that Android calls them.
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import CleanUpEditor from '../../src/components/create/CleanUpEditor';
import { waitForPreview } from './createSteps';
import { pressControl } from './renderApp';

const VIEW_SIZE = { width: 390, height: 480 };
const PINCH_RADIUS = 20;

const getEditorProps = () => screen.UNSAFE_getByType(CleanUpEditor).props;

export const getCleanUpLineArt = () => getEditorProps().lineArt;
export const getCleanUpTransform = () => getEditorProps().viewport.pageTransform.get();

/** Converts a position in fractions of the page to a point in the view. */
export function getViewPoint(position) {
    const { width, height } = getCleanUpLineArt();
    const { x, y, scale } = getCleanUpTransform();
    return { x: x + position.x * width * scale, y: y + position.y * height * scale };
}

function sendEvent(name, ...args) {
    const gestures = getEditorProps().eraser.gesture.toGestureArray();
    act(() => gestures.forEach(({ handlers }) => handlers[name]?.(...args)));
}

function waitForTransformChange(previousTransform) {
    return waitFor(() => expect(getCleanUpTransform()).not.toEqual(previousTransform));
}

export async function openCleanUp() {
    await pressControl('Clean up');
    const initialTransform = getCleanUpTransform();
    fireEvent(await waitForPreview(), 'layout', { nativeEvent: { layout: VIEW_SIZE } });
    await waitForTransformChange(initialTransform);
}

/** `isCancelled` ends the drag as the system does when it takes over the touch. */
export function dragEraser(points, { isCancelled = false } = {}) {
    const touches = points.map((point) => ({ id: 0, ...point }));
    sendEvent('onBegin', touches[0]);
    sendEvent('onTouchesDown', { changedTouches: [touches[0]] });
    touches.slice(1).forEach((touch) => sendEvent('onTouchesMove', { changedTouches: [touch], allTouches: [touch] }));
    if (!isCancelled) {
        sendEvent('onTouchesUp', { changedTouches: [touches.at(-1)] });
    }
    sendEvent('onFinalize', touches.at(-1), !isCancelled);
}

/** Spreads two fingers by `factor` while their midpoint moves from `start` to `end`. */
export async function pinchPage({ start, end = start, factor = 1 }) {
    const getTouches = ({ x, y }, radius) => [-1, 1].map((side, id) => ({ id, x: x + side * radius, y }));
    const startTouches = getTouches(start, PINCH_RADIUS);
    const endTouches = getTouches(end, PINCH_RADIUS * factor);
    const initialTransform = getCleanUpTransform();

    sendEvent('onBegin', startTouches[0]);
    startTouches.forEach((touch) => sendEvent('onTouchesDown', { changedTouches: [touch] }));
    sendEvent('onTouchesMove', { changedTouches: startTouches, allTouches: startTouches });
    sendEvent('onTouchesMove', { changedTouches: endTouches, allTouches: endTouches });
    sendEvent('onTouchesUp', { changedTouches: endTouches });
    sendEvent('onFinalize', endTouches[0], true);
    await waitForTransformChange(initialTransform);
}
