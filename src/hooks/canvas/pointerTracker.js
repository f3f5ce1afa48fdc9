import { clamp } from '../../utilities/clamp';

const FINGER_PRESSURE = 0.7;
// A finger that lands this soon after a stylus lifted is the palm of the same hand.
const PALM_TIMEOUT_MS = 700;

/**
 * Picks the one pointer that draws from the events of a pan gesture. A second finger cancels a finger's action,
 * a stylus takes over from a finger, and no touch interrupts a stylus.
 *
 * The action factory takes `(point, { isStylus })` and returns `{ move(point), finish(), cancel() }`.
 * A point is `{ x, y, pressure, tilt }`.
 */
export function createPointerTracker() {
    let createAction = null;
    let drawing = null;
    // The touches of the current gesture, in the order in which they landed.
    let touches = [];
    // A later touch that is either a stylus or the second finger of a pinch.
    let unidentifiedTouchIndex = null;
    let stylusData = null;
    let stylusLiftTime = -Infinity;
    let interruption = null;

    function createPoint({ x, y }) {
        const { pressure, altitudeAngle } = stylusData ?? {};
        return {
            x,
            y,
            pressure: Number.isFinite(pressure) ? clamp(pressure, 0, 1) : FINGER_PRESSURE,
            tilt: Number.isFinite(altitudeAngle) ? clamp(Math.PI / 2 - altitudeAngle, 0, Math.PI / 2) : 0,
        };
    }

    function beginDrawing(touchIndex, position) {
        const isStylus = Boolean(stylusData);
        const action = createAction(createPoint(position), { isStylus });
        drawing = { action, touchIndex, isStylus, startX: position.absoluteX };
    }

    function finishDrawing() {
        drawing.action.finish();
        stylusLiftTime = drawing.isStylus ? Date.now() : -Infinity;
        drawing = null;
    }

    function cancelDrawing() {
        drawing?.action.cancel();
        drawing = null;
    }

    function findDrawingTouch({ changedTouches }) {
        return drawing && changedTouches.find(({ id }) => id === touches[drawing.touchIndex]?.id);
    }

    return {
        setActionFactory(factory) {
            createAction = factory;
        },

        // iOS reports the first touch before this event; Android and the web report it after.
        handleBegin(event) {
            stylusData = event.stylusData;
            const isPalm = !stylusData && Date.now() - stylusLiftTime < PALM_TIMEOUT_MS;
            if (touches.length <= 1 && !isPalm) {
                beginDrawing(0, event);
            }
        },

        // Touch events tell the pointers apart, but only begin and update events carry stylus data.
        handleUpdate(event) {
            stylusData = event.stylusData ?? stylusData;
            if (event.stylusData && unidentifiedTouchIndex !== null) {
                beginDrawing(unidentifiedTouchIndex, touches[unidentifiedTouchIndex]);
                unidentifiedTouchIndex = null;
            }
        },

        handleTouchesDown({ changedTouches }) {
            touches.push(...changedTouches);
            if (touches.length > 1 && !drawing?.isStylus) {
                cancelDrawing();
                unidentifiedTouchIndex = touches.length - 1;
            }
        },

        handleTouchesMove(event) {
            const touch = findDrawingTouch(event);
            if (touch) {
                drawing.action.move(createPoint(touch));
            }
        },

        handleTouchesUp(event) {
            if (findDrawingTouch(event)) {
                finishDrawing();
            }
        },

        handleFinalize(isSuccessful) {
            if (drawing && isSuccessful) {
                finishDrawing();
            } else if (drawing) {
                interruption = { startX: drawing.startX, time: Date.now() };
                cancelDrawing();
            }
            touches = [];
            stylusData = null;
            unidentifiedTouchIndex = null;
        },

        /** Returns `{ startX, time }` of the last action that the system cancelled, once; otherwise null. */
        takeInterruption() {
            const lastInterruption = interruption;
            interruption = null;
            return lastInterruption;
        },
    };
}
