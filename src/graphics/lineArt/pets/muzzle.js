import { getCentroid, movePoint } from '../../drawing/shapes';
import { fitTemplate } from './headSpace';

/** A muzzle that is shorter than this is flat. */
const MIN_BRIDGE_LENGTH = 19;
/** Beyond this turn, the far side of the muzzle is the silhouette. */
const MAX_FAR_SIDE_TURN = 0.35;
/** The lip of a profile that faces right, from the nose's center. */
const PROFILE_LIP = [
    [3, 13],
    [-7, 18],
    [-19, 19.5],
    [-29, 18],
    [-34, 14],
];

const FLAT_MUZZLE_SIDE = [
    [11, 1],
    [16, 4.5],
    [19.5, 10],
];

function createBridgeLine({ center, radiusX, radiusY }, nose) {
    const side = Math.sign(radiusX);
    const start = movePoint(center, -1.25 * radiusX, 1.2 * radiusY);
    const cheek = movePoint(nose.center, side * (nose.radiusX + 7), 0);
    const waist = { x: (start.x + cheek.x) / 2 - 1.6 * side, y: (start.y + cheek.y) / 2 };
    return [start, waist, cheek];
}

function listMuzzleLines({ eyeEllipses, nose, turn, isProfile, openMouth }) {
    if (isProfile) {
        const slope = (nose.center.y - eyeEllipses[0].center.y) / Math.abs(nose.center.x - eyeEllipses[0].center.x);
        const template = PROFILE_LIP.map(([x, y]) => [x, y + 0.5 * x * (slope - 0.3)]);
        return openMouth ? [] : [fitTemplate(template, { center: nose.center, radiusX: Math.sign(turn), radiusY: 1 })];
    }
    if (nose.center.y - getCentroid(eyeEllipses.map(({ center }) => center)).y < MIN_BRIDGE_LENGTH) {
        return [-1, 1].map((side) => fitTemplate(FLAT_MUZZLE_SIDE, { center: nose.center, radiusX: side, radiusY: 1 }));
    }
    return eyeEllipses
        .filter(({ radiusX }) => Math.sign(radiusX) * turn < MAX_FAR_SIDE_TURN)
        .map((eye) => createBridgeLine(eye, nose, nose.center.y + nose.radiusY + 4));
}

/** Draws the lines that set a dog's muzzle off from its face. */
export function drawMuzzle(head, pen) {
    return { strokes: [], fills: listMuzzleLines(head).map((points) => pen.drawLine(points, 1.05)) };
}
