// Positions are `{ x, y }` in fractions of the unzoomed square page, from 0 to 1. Await each function.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

const VIEW_SIZE = { width: 390, height: 480 };
const PAGE_RECT = { x: 20, y: 21.25, width: 350, height: 437.5 };

// The touches that are down, by id.
const touches = new Map();
beforeEach(() => touches.clear());

function createTouch(id, position) {
    const x = PAGE_RECT.x + position.x * PAGE_RECT.width;
    return { id, x, y: PAGE_RECT.y + position.y * PAGE_RECT.height, absoluteX: x };
}

// fireGestureHandler sends no touch events, so the callbacks are called in the order that Android calls them.
function sendEvent(name, ...args) {
    act(() => ['canvas-pinch', 'canvas-draw'].forEach((id) => getByGestureTestId(id).handlers[name]?.(...args)));
}

function sendTouchEvent(name, touch) {
    sendEvent(name, { changedTouches: [touch], allTouches: [...touches.values()] });
}

/** Lets Reanimated update the values that it derives. */
export async function waitForFrames() {
    await act(() => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))));
}

/**
 * Puts one more finger down and returns `{ move(position), lift(), interrupt() }`; `interrupt` is a system
 * cancellation.
 */
export async function touchCanvas(position) {
    if (touches.size === 0) {
        fireEvent(await screen.findByTestId('coloring-canvas'), 'layout', { nativeEvent: { layout: VIEW_SIZE } });
        await waitForFrames();
        sendEvent('onBegin', createTouch(0, position));
    }
    const id = Math.max(-1, ...touches.keys()) + 1;
    touches.set(id, createTouch(id, position));
    sendTouchEvent('onTouchesDown', touches.get(id));

    function endTouch(eventName) {
        sendTouchEvent(eventName, touches.get(id));
        touches.delete(id);
        if (touches.size === 0) {
            sendEvent('onFinalize', {}, eventName === 'onTouchesUp');
        }
    }

    return {
        move(nextPosition) {
            touches.set(id, createTouch(id, nextPosition));
            sendTouchEvent('onTouchesMove', touches.get(id));
            sendEvent('onUpdate', touches.get(id));
        },
        lift: () => endTouch('onTouchesUp'),
        interrupt: () => endTouch('onTouchesCancelled'),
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
