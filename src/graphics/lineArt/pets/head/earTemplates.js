import { clamp } from '../../../../utilities/clamp';
import { getLength, interpolatePoints } from '../../../drawing/curves';
import { getCentroid, movePoint } from '../../../drawing/shapes';

/** An ear with a lower score is hardly seen. */
export const MIN_EAR_SCORE = 0.15;
/** How far behind the eyes the ears appear, per unit of turn, and at most on the near and on the far side. */
const SHIFT = { perTurn: 55, near: 24, far: 36 };
/** In profile, the line from the eye to the nose of a level head falls by this many radians. */
const LEVEL_PITCH = 0.55;
const USUAL_LENGTH = 140;

/** Returns how far to the right a turn of the head moves the ear on one `side`. */
export function getShift({ turn, isProfile }, side) {
    const maxShift = side * turn > 0 ? SHIFT.far : SHIFT.near;
    // The near ear of a profile lies as far behind its one eye as beside the middle of two.
    return isProfile && side * turn < 0 ? 0 : clamp(-SHIFT.perTurn * turn, -maxShift, maxShift);
}

/** Each template is of the ear on the right, from between the eyes. A profile's ears sink as its nose rises. */
export function placeTemplate(shape, { eyes, nose, turn, isProfile }, side, shift) {
    const bridge = getCentroid(eyes);
    const pitch = isProfile ? Math.max(0, LEVEL_PITCH - Math.atan2(nose.y - bridge.y, Math.abs(nose.x - bridge.x))) : 0;
    const [cosine, sine] = [Math.cos(pitch), -Math.sign(side * turn) * Math.sin(pitch)];
    return shape.map(({ x, y }) => movePoint(bridge, shift + side * (cosine * x - sine * y), sine * x + cosine * y));
}

/** A short chain finds support by chance, so it counts less. */
export const weighScore = ({ points, score }) => score * Math.sqrt(Math.min(1.1, getLength(points) / USUAL_LENGTH));

/** Returns the penalty for a point that lies well outside the subject. */
export function createOutsidePenalty({ eyes }, { isOnSubject }) {
    const bridge = getCentroid(eyes);
    return (point) => (isOnSubject(interpolatePoints(point, bridge, 0.1)) ? 0 : 0.3);
}
