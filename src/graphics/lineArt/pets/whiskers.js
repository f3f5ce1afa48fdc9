import { clamp } from '../../../utilities/clamp';
import { getBounds, interpolatePoints } from '../../drawing/curves';
import { createEllipse, createShape } from '../../drawing/shapes';
import { listVisibleSides, placeShape } from './headSpace';

/** A cat's whiskers on the right, from the center of its nose. */
// prettier-ignore
const WHISKERS = [
    [[17, 3], [35, 0.5], [58, 3]],
    [[19, 6], [37, 7.5], [58, 14]],
    [[18, 9.5], [33, 14], [50, 24]],
].map(createShape);
/** A narrower face has shorter whiskers. */
const FULL_FACE_WIDTH = 105;
/** Each root lies at a share of the way along a lip, and at a share of the way from the nose down to that lip. */
// prettier-ignore
const ROOTS = createShape([[0.42, 0.36], [0.62, 0.3], [0.36, 0.62], [0.55, 0.6], [0.74, 0.52]]);
/** A face with less detail than this, or a lip that is narrower, has no room for the roots. */
const MIN_ROOT_DETAIL = 0.3;
const MIN_LIP_WIDTH = 11;

/** Returns the control points of a cat's whiskers. */
export function listWhiskers({ nose, eyes: [eye], turn, isProfile, skull }) {
    const { left, right } = getBounds(skull.contour.filter(({ y }) => y > nose.y - 20));
    const lengthShare = isProfile ? 1 : Math.min(1, (right - left) / FULL_FACE_WIDTH);
    const shortenWhisker = (shape) => shape.map((point) => interpolatePoints(shape[0], point, lengthShare));
    return listVisibleSides({ isProfile, turn }).flatMap((side) =>
        WHISKERS.map((shape) =>
            placeShape(shortenWhisker(shape), {
                ...nose,
                radiusX: side * (isProfile ? 0.8 : 1 - 0.5 * side * turn),
                radiusY: 1,
                tilt: isProfile ? side * clamp((eye.y - nose.y) / 25 + 0.7, 0, 0.7) : 0,
            }),
        ),
    );
}

export const drawWhiskers = ({ whiskers }, pen) => ({
    strokes: [],
    fills: whiskers.map((points) => pen.drawLine(points, 0.65, [0.5, 1, 0.8, 0.25])),
});

export function drawWhiskerRoots({ nose, mouth, hasBeard }, pen) {
    const roots = mouth.lips.flatMap((lip) => {
        const radiusX = lip[lip.length - 1].x - lip[0].x;
        const y = nose.y + 0.6 * nose.radiusY;
        const hasRoom = pen.detail > MIN_ROOT_DETAIL && Math.abs(radiusX) > MIN_LIP_WIDTH;
        const frame = { x: lip[0].x, y, radiusX: clamp(radiusX, -26, 26), radiusY: lip[2].y - y };
        return hasRoom && !hasBeard ? placeShape(ROOTS, frame) : [];
    });
    return { strokes: [], fills: roots.map((root) => [createEllipse(root, 0.55 * pen.width, 0.55 * pen.width, 10)]) };
}
