// A panting dog's mouth: a dark opening, and a tongue to color.
import { subtractContours } from '../../drawing/clipping';
import { getBounds } from '../../drawing/curves';
import { mergeInk } from '../../drawing/drawing';
import { movePoint, reverseCurve } from '../faces/shapes';
import { fitTemplate } from './headSpace';
import { createLip, drawLipLines } from './lips';

/** A head that is turned less than this gets a symmetric mouth, which looks friendlier than a traced one. */
const MAX_FRONT_TURN = 0.3;
const TONGUE = [
    [-0.85, -0.6],
    [-1, 0.1],
    [-0.7, 0.76],
    [0, 1],
    [0.7, 0.76],
    [1, 0.1],
    [0.85, -0.6],
    [0, -0.72],
    [-0.85, -0.6],
];
const TONGUE_GROOVE = [
    [0, -0.7],
    [0, -0.2],
    [0, 0.4],
];
const LIP_DROP = 3.5;
const MIN_TONGUE_HEIGHT = 12;

function drawFrontMouth({ openMouth, nose }, pen) {
    const { left, top, right, bottom } = getBounds(openMouth.tongue);
    const lipStart = {
        x: (nose.center.x + left + right) / 3,
        y: Math.max(top - LIP_DROP - 1, nose.center.y + nose.radiusY + 2.5),
    };
    const radiusY = Math.max(bottom - top, MIN_TONGUE_HEIGHT) / 2;
    const ellipse = {
        center: movePoint(lipStart, 0, LIP_DROP + radiusY),
        radiusX: Math.min(13, (right - left) / 2),
        radiusY,
    };
    const lips = [-1, 1].map((side) => createLip(lipStart, side * (ellipse.radiusX + 12), LIP_DROP));

    const [leftLip, rightLip] = lips.map((lip) => pen.createCurve(lip.slice(0, -1)));
    const jawDepth = LIP_DROP + 1.7 * radiusY;
    const jawSides = [1, -1].map((side) => movePoint(lipStart, side * (ellipse.radiusX + 1), 0.72 * jawDepth));
    const jaw = pen.createCurve([lips[1][3], jawSides[0], movePoint(lipStart, 0, jawDepth), jawSides[1], lips[0][3]]);
    const { strokes, fills } = drawTongue(
        {
            tongue: pen.createCurve(fitTemplate(TONGUE, ellipse)),
            opening: [...reverseCurve(leftLip), ...rightLip, ...jaw],
        },
        pen,
    );
    return mergeInk([
        { strokes, fills: [...fills, pen.drawLine(fitTemplate(TONGUE_GROOVE, ellipse), 1)] },
        drawLipLines({ lips, nose }, pen),
    ]);
}

function drawTongue({ tongue, opening }, pen) {
    return {
        strokes: [{ points: tongue, width: 1.3 * pen.width, isClosed: true }],
        fills: opening ? [subtractContours([opening], [tongue])] : [],
    };
}

export function drawOpenMouth(head, pen) {
    return Math.abs(head.turn) < MAX_FRONT_TURN ? drawFrontMouth(head, pen) : drawTongue(head.openMouth, pen);
}
