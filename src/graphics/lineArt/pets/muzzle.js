// The fine lines that give a face its form. Fur hides them in a photo, but every drawing of a pet has them.
import { interpolatePoints } from '../../drawing/curves';
import { createShape, getCentroid, movePoint } from '../../drawing/shapes';
import { SIDES } from '../featureKit/faceSpace';
import { isFarSide, isFlatFace, isFrontView, placeShape } from './headSpace';
import { getCorner } from './lips';

// prettier-ignore
const BROW = createShape([[-1.3, -0.9], [-0.95, -1.75], [-0.25, -2.15], [0.55, -1.9]]);
// prettier-ignore
const FLAT_FACE_FOLDS = [
    [[-0.1, 1.9], [0.6, 1.85], [1.25, 1.35], [1.6, 0.6]],
    [[-2.3, -1.9], [-1.95, -3.1], [-1.1, -3.7], [-0.1, -3.55]],
].map(createShape);
// prettier-ignore
const FOREHEAD_FURROWS = [
    [[0, -8], [0.3, -15], [0, -23]],
    [[-3.4, -18], [-4, -22], [-5.4, -26]],
    [[3.4, -18], [4, -22], [5.4, -26]],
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
export function createMuzzleFold(head) {
    const { nose, mouth, isCat, turn } = head;
    if (isCat || mouth.lips.length < 2 || !isFrontView(turn) || !isFlatFace(head)) {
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
    const { eyes, turn, markings, patchEdges, muzzleFold, isCat, isProfile } = head;
    const brows = isCat ? [] : eyes.map((eye) => placeShape(BROW, eye));
    if (isProfile || patchEdges.length > 0) {
        return brows;
    }
    const placeFolds = (eye) => FLAT_FACE_FOLDS.map((fold) => placeShape(fold, eye));
    const forehead = { ...movePoint(getCentroid(eyes), 4 * turn, 0), radiusX: 1, radiusY: 1, slant: 0.8 * turn };
    const furrow = markings.length > 0 || muzzleFold ? [] : FOREHEAD_FURROWS.map((line) => placeShape(line, forehead));
    return [
        ...brows,
        ...furrow,
        ...eyes.flatMap((eye) => (muzzleFold ? placeFolds(eye) : [createBridgeLine(eye, head)])),
    ];
}
