// Positions are `{ x, y }` in fractions of the page, from 0 to 1. Await each function.
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import DrawingArea from '../../src/components/canvas/DrawingArea';

const VIEW_SIZE = { width: 390, height: 480 };

/** Waits for Canvas to open, lays it out and returns a function that converts a position to a point in the view. */
async function layOutCanvas() {
    fireEvent(await screen.findByTestId('coloring-canvas'), 'layout', { nativeEvent: { layout: VIEW_SIZE } });
    const { painting, viewport } = screen.UNSAFE_getByType(DrawingArea).props;
    const { width, height } = painting.bounds;
    await waitFor(() => expect(viewport.pageTransform.get().scale * width).toBeGreaterThan(2));
    const page = viewport.pageTransform.get();
    return ({ x, y }) => ({ x: page.x + x * width * page.scale, y: page.y + y * height * page.scale });
}

/** Puts a finger down and returns `{ move(position), lift(), interrupt() }`; `interrupt` is a system cancellation. */
export async function touchCanvas(position) {
    const getViewPoint = await layOutCanvas();
    // fireGestureHandler sends no touch events, so the callbacks are called in the order that Android calls them.
    const sendEvent = (name, ...args) => act(() => getByGestureTestId('canvas-draw').handlers[name](...args));
    let touch = { id: 0, ...getViewPoint(position) };

    sendEvent('onBegin', { ...touch, absoluteX: touch.x });
    sendEvent('onTouchesDown', { changedTouches: [touch] });
    return {
        move(nextPosition) {
            touch = { id: 0, ...getViewPoint(nextPosition) };
            sendEvent('onTouchesMove', { changedTouches: [touch] });
            sendEvent('onUpdate', touch);
        },
        lift() {
            sendEvent('onTouchesUp', { changedTouches: [touch] });
            sendEvent('onFinalize', touch, true);
        },
        interrupt: () => sendEvent('onFinalize', touch, false),
    };
}

export async function drawOnCanvas([firstPosition, ...otherPositions]) {
    const finger = await touchCanvas(firstPosition);
    otherPositions.forEach(finger.move);
    // The eyedropper stores its color asynchronously.
    await act(async () => finger.lift());
}

export function tapCanvas(position) {
    return drawOnCanvas([position]);
}
