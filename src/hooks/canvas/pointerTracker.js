import { createStrokePoint, createTrackedTouch, hasDrawnStroke, moveTouch, setTouchRole } from './trackedTouch';

// A finger that lands this soon after a stylus lifted is the palm of the same hand.
const PALM_TIMEOUT_MS = 700;
const MAX_TAP_DURATION_MS = 400;

/**
 * Gives each touch of a pan gesture a role, and drives an action with the one that draws. docs/canvas.md has the rules.
 * `setCallbacks` takes `onTouchesDown()`, `isOnPaper(position)`, `beginAction(point)`, `onTwoFingerTap()` and
 * `onReserveTouches(touchIds)`, which names the touches that must not zoom or pan the page.
 */
export function createPointerTracker() {
    let callbacks = null;
    let hasBegun = false;
    // Every touch of the current gesture, in the order in which they landed, and those that are still down.
    let gestureTouches = [];
    let touches = [];
    let drawing = null;
    let hasFinishedAction = false;
    // A later touch that an update event may yet reveal to be a stylus.
    let unidentifiedTouch = null;
    let stylusData = null;
    let stylusLiftTime = -Infinity;
    let interruption = null;

    const findTouch = (id) => touches.find((touch) => touch.id === id);
    const findTouches = (role) => touches.filter((touch) => touch.role === role);
    const isStylusNear = () => Boolean(stylusData) || Date.now() - stylusLiftTime < PALM_TIMEOUT_MS;

    function reserveTouches() {
        callbacks.onReserveTouches(touches.filter(({ role }) => role !== 'pinching').map(({ id }) => id));
    }

    function setRole(role, ...targets) {
        targets.forEach((touch) => setTouchRole(touch, role));
        reserveTouches();
    }

    function beginDrawing(touch) {
        setRole('resting', ...findTouches('resting'));
        setRole('drawing', touch);
        drawing = { touch, action: callbacks.beginAction(createStrokePoint(touch, stylusData)) };
    }

    function finishDrawing() {
        drawing.action.finish();
        hasFinishedAction ||= drawing.touch.hasTouchedPaper;
        stylusLiftTime = stylusData ? Date.now() : -Infinity;
        drawing = null;
    }

    function cancelDrawing() {
        drawing?.action.cancel();
        drawing = null;
    }

    function interruptDrawing() {
        interruption = { startX: drawing.touch.startX, time: Date.now() };
        if (hasDrawnStroke(drawing.touch)) {
            finishDrawing();
        } else {
            cancelDrawing();
        }
    }

    function beginPinch(secondTouch) {
        setRole('pinching', drawing.touch, secondTouch);
        cancelDrawing();
    }

    function assignRole(touch) {
        if (!drawing) {
            const isStylus = Boolean(stylusData) && touch === gestureTouches[0];
            if (isStylus || (!isStylusNear() && findTouches('pinching').length === 0)) {
                beginDrawing(touch);
            } else {
                setRole('pinching', touch);
            }
        } else if (stylusData || hasDrawnStroke(drawing.touch)) {
            setRole('ignored', touch);
        } else if (!drawing.touch.hasTouchedPaper) {
            setRole('resting', drawing.touch);
            cancelDrawing();
            beginDrawing(touch);
        } else if (!touch.hasTouchedPaper) {
            setRole('resting', touch);
        } else {
            beginPinch(touch);
        }
    }

    function isTwoFingerTap() {
        const isStill = gestureTouches.length === 2 && gestureTouches.every((touch) => !touch.hasMoved);
        const isBrief = isStill && Date.now() - gestureTouches[0].startTime <= MAX_TAP_DURATION_MS;
        return isBrief && touches.length === 0 && !hasFinishedAction && !isStylusNear();
    }

    function removeTouches(changedTouches, endDrawing) {
        touches = touches.filter((touch) => !changedTouches.some(({ id }) => id === touch.id));
        reserveTouches();
        if (drawing && !touches.includes(drawing.touch)) {
            endDrawing();
        }
    }

    return {
        setCallbacks(nextCallbacks) {
            callbacks = nextCallbacks;
        },

        // iOS reports the first touch before this event; Android and the web report it after.
        handleBegin(event) {
            hasBegun = true;
            stylusData = event.stylusData;
            touches.forEach(assignRole);
        },

        // Touch events tell the pointers apart, but only begin and update events carry stylus data.
        handleUpdate(event) {
            stylusData = event.stylusData ?? stylusData;
            if (event.stylusData && touches.includes(unidentifiedTouch)) {
                cancelDrawing();
                setRole('ignored', ...touches);
                beginDrawing(unidentifiedTouch);
                unidentifiedTouch = null;
            }
        },

        handleTouchesDown({ changedTouches }) {
            callbacks.onTouchesDown();
            for (const eventTouch of changedTouches) {
                const touch = createTrackedTouch(eventTouch, callbacks.isOnPaper(eventTouch));
                unidentifiedTouch = touches.length > 0 && !(drawing && stylusData) ? touch : null;
                touches.push(touch);
                gestureTouches.push(touch);
                if (hasBegun) {
                    assignRole(touch);
                }
            }
        },

        handleTouchesMove({ changedTouches }) {
            for (const eventTouch of changedTouches.filter(({ id }) => findTouch(id))) {
                const touch = findTouch(eventTouch.id);
                moveTouch(touch, eventTouch);
                touch.hasTouchedPaper ||= callbacks.isOnPaper(eventTouch);
                if (touch === drawing?.touch) {
                    drawing.action.move(createStrokePoint(touch, stylusData));
                } else if (touch.role === 'resting' && touch.hasMoved && drawing && !hasDrawnStroke(drawing.touch)) {
                    beginPinch(touch);
                }
            }
        },

        handleTouchesUp({ changedTouches }) {
            removeTouches(changedTouches, finishDrawing);
            if (isTwoFingerTap()) {
                callbacks.onTwoFingerTap();
            }
        },

        handleTouchesCancelled: ({ changedTouches }) => removeTouches(changedTouches, interruptDrawing),

        handleFinalize(isSuccessful) {
            removeTouches(touches, isSuccessful ? finishDrawing : interruptDrawing);
            hasBegun = false;
            hasFinishedAction = false;
            gestureTouches = [];
            stylusData = null;
        },

        /** Returns `{ startX, time }` of the last action that the system interrupted, once; otherwise null. */
        takeInterruption() {
            const lastInterruption = interruption;
            interruption = null;
            return lastInterruption;
        },
    };
}
