// The fine lines that give a face its form. Fur hides them in a photo, but every drawing of a pet has them.
import { interpolatePoints } from '../../drawing/curves';
import { createShape, getCentroid, movePoint } from '../../drawing/shapes';
import { isFarSide, isFrontView, placeShape, SIDES } from './headSpace';
import { getCorner } from './lips';

/** A muzzle that is shorter than this, from the eyes to the top of the nose, is flat. */
const MIN_BRIDGE_LENGTH = 7;
// prettier-ignore
const BROW = createShape([[-1.3, -0.9], [-0.95, -1.75], [-0.25, -2.15], [0.55, -1.9]]);
// prettier-ignore
const FLAT_FACE_FOLDS = [
    [[-0.1, 1.9], [0.6, 1.85], [1.25, 1.35], [1.6, 0.6]],
    [[-2.3, -1.9], [-1.95, -3.1], [-1.1, -3.7], [-0.1, -3.55]],
].map(createShape);

/** Returns the line from an eye down the side of the muzzle. */
function createBridgeLine(eye, { nose, mouth, isCat, turn }) {
    const side = Math.sign(eye.radiusX);
    const start = movePoint(eye, -1.2 * eye.radiusX, 1.2 * eye.radiusY);
    const curveTo = (end, waist) => [start, movePoint(interpolatePoints(start, end, 0.5), -waist * side, 0), end];
    if (isCat) {
        return curveTo(movePoint(nose, 0.9 * side * nose.radiusX, -nose.radiusY - 3), 0.8);
    }
    if (isFarSide(side, turn)) {
        return curveTo(movePoint(nose, 0.4 * side * nose.radiusX, -nose.radiusY), 1.8);
    }
    const end = movePoint(nose, side * (nose.radiusX + 7), -0.2 * nose.radiusY);
    const corner = getCorner(mouth.lips[SIDES.indexOf(side)]);
    const hasJowl = corner.y - end.y > 2 * Math.abs(corner.x - end.x) + 6;
    return [...curveTo(end, 1.8), ...(hasJowl ? [movePoint(interpolatePoints(end, corner, 0.65), side, 0)] : [])];
}

/** Returns the fold of a flat face, which runs from one corner of the mouth over the nose to the other, or null. */
export function createMuzzleFold({ eyes, nose, mouth, isCat, turn }) {
    if (
        isCat ||
        mouth.lips.length < 2 ||
        !isFrontView(turn) ||
        nose.y - nose.radiusY - getCentroid(eyes).y > MIN_BRIDGE_LENGTH
    ) {
        return null;
    }
    const [left, right] = mouth.lips.map((lip, index) => {
        const corner = getCorner(lip);
        const shoulder = movePoint(nose, SIDES[index] * (nose.radiusX + 2), -0.75 * nose.radiusY);
        return [corner, { x: interpolatePoints(corner, shoulder, 0.25).x, y: (corner.y + shoulder.y) / 2 }, shoulder];
    });
    return [...left, movePoint(nose, 0, -nose.radiusY - 3.5), ...right.reverse()];
}

export const drawMuzzleFold = ({ muzzleFold }, pen) => ({
    strokes: muzzleFold ? [{ points: pen.createCurve(muzzleFold), width: 1.1 * pen.width }] : [],
    fills: [],
});

/** Returns the control points of the brows, and of the bridge of the nose or the folds of a flat face. */
export function listFormLines(head) {
    const { eyes, blaze, muzzleFold, isCat, isProfile } = head;
    const brows = isCat ? [] : eyes.map((eye) => placeShape(BROW, eye));
    if (isProfile || blaze.length > 0) {
        return brows;
    }
    const placeFolds = (eye) => FLAT_FACE_FOLDS.map((fold) => placeShape(fold, eye));
    return [...brows, ...eyes.flatMap((eye) => (muzzleFold ? placeFolds(eye) : [createBridgeLine(eye, head)]))];
}
