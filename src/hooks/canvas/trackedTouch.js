// Distances are in points on the screen.
import { getDistance } from '../../graphics/drawing/curves';
import { clamp } from '../../utilities/clamp';

const FINGER_PRESSURE = 0.7;
/** A touch that stays this near to where it landed has not moved. */
export const TOUCH_SLOP = 10;
// The first finger of a pinch can rest for any time or slide briefly before the second one lands.
const RESTING_LEAD_DISTANCE = 24;
const SLIDING_LEAD = { distance: 100, durationMs: 250 };

/** `role` becomes 'drawing', 'pinching', 'resting' (still, beside the paper) or 'ignored'. */
export function createTrackedTouch({ id, x, y, absoluteX }, isOnPaper) {
    return {
        id,
        role: null,
        position: { x, y },
        origin: { x, y },
        startX: absoluteX,
        startTime: Date.now(),
        pathLength: 0,
        hasMoved: false,
        hasTouchedPaper: isOnPaper,
    };
}

export function moveTouch(touch, { x, y }) {
    touch.pathLength += getDistance(touch.position, { x, y });
    touch.position = { x, y };
    touch.hasMoved ||= getDistance(touch.origin, touch.position) > TOUCH_SLOP;
}

/** The movement of a resting touch counts from its position at this call. */
export function setTouchRole(touch, role) {
    Object.assign(touch, { role }, role === 'resting' && { origin: touch.position, hasMoved: false });
}

/** Whether `touch` has drawn too much to be the first finger of a pinch. */
export function hasDrawnStroke({ hasTouchedPaper, pathLength, startTime }) {
    const isRecent = Date.now() - startTime < SLIDING_LEAD.durationMs;
    return hasTouchedPaper && pathLength > (isRecent ? SLIDING_LEAD.distance : RESTING_LEAD_DISTANCE);
}

/** Returns `{ x, y, pressure, tilt }`. A finger has no `stylusData`. */
export function createStrokePoint({ position }, stylusData) {
    const { pressure, altitudeAngle } = stylusData ?? {};
    return {
        ...position,
        pressure: Number.isFinite(pressure) ? clamp(pressure, 0, 1) : FINGER_PRESSURE,
        tilt: Number.isFinite(altitudeAngle) ? clamp(Math.PI / 2 - altitudeAngle, 0, Math.PI / 2) : 0,
    };
}
