// A free paw is a stretch of the silhouette that runs from one side of an ankle around the toes to the other.
import { clamp } from '../../../../utilities/clamp';
import { getDirection, getDistance, interpolatePoints, resampleCurve } from '../../../drawing/curves';
import { createEllipse, createShape, movePoint } from '../../../drawing/shapes';
import { SIDES } from '../headSpace';
import { getCyclicPoint } from '../points';
import { createPart, CURVE_SPACING } from './parts';

/** How far a paw lies below the eyes at least. */
const MIN_DEPTH = 75;
/** The length of each side, from the tip to the ankle. */
const SIDE_LENGTH = 32;
/** A tail is narrower, and a haunch is wider. */
const ANKLE_WIDTHS = [14, 43];
/** The line between two toes, in radii from the center of a paw that points along y. */
// prettier-ignore
const TOE = createShape([[0.3, 1.5], [0.38, 0.95], [0.4, 0.55], [0.3, 0.15]]);

function listCandidates(contour) {
    const points = resampleCurve(contour, CURVE_SPACING, true);
    const getSides = (index, length) =>
        SIDES.map((side) => getCyclicPoint(points, index + (side * length) / CURVE_SPACING));
    return points.flatMap((tip, index) => {
        const ankleSides = getSides(index, SIDE_LENGTH);
        const ankleWidth = getDistance(...ankleSides);
        if (tip.y < MIN_DEPTH || ankleWidth > ANKLE_WIDTHS[1]) {
            return [];
        }
        const ankle = interpolatePoints(...ankleSides, 0.5);
        return { tip, ankle, ankleWidth, length: getDistance(ankle, tip), toeSides: getSides(index, SIDE_LENGTH / 2) };
    });
}

/** Rounds a paw, which grass or the mask can leave as a stump. */
function outlinePaw({ tip, toeSides, length }) {
    const radius = clamp(0.53 * getDistance(...toeSides), 10, 16);
    const middle = interpolatePoints(...toeSides, 0.5);
    const across = getDirection(...toeSides);
    const center = movePoint(middle, 0, Math.min(0, getDistance(middle, tip) - radius) / 2);
    const placeToe = (side) =>
        TOE.map(({ x, y }) =>
            movePoint(
                center,
                radius * (side * x * across.x + y * across.y),
                radius * (side * x * across.y - y * across.x),
            ),
        );
    const paw = createEllipse(center, radius, radius);
    return createPart([], { contour: paw, paw, toes: SIDES.map(placeToe), hasAnkle: length > 0.8 * SIDE_LENGTH });
}

/** Returns a part for each paw on the clockwise `contours` whose tip is not `isHidden(point)`. */
export function findPaws(contours, isHidden, { isOnSubject, isInPicture }) {
    const candidates = contours.flatMap(listCandidates).filter(({ ankle }) => isOnSubject(ankle));
    const isLongest = ({ tip, length }) =>
        candidates.every((other) => other.length <= length || getDistance(other.tip, tip) > 0.75 * SIDE_LENGTH);
    const isVisible = ({ paw }) => !paw.some(isHidden);
    return candidates
        .filter(
            ({ tip, ankle, ankleWidth, length, toeSides }) =>
                ankleWidth > ANKLE_WIDTHS[0] &&
                tip.y - ankle.y > (ankleWidth > SIDE_LENGTH ? 0.4 * length : 0) &&
                toeSides.every((point) => isInPicture(movePoint(point, 0, 1))) &&
                isInPicture(interpolatePoints(ankle, tip, 1.1)),
        )
        .filter(isLongest)
        .map(outlinePaw)
        .filter(isVisible);
}
