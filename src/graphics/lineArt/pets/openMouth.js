// A panting dog's mouth: a dark opening, and a tongue to color.
import { clamp } from '../../../utilities/clamp';
import { offsetContours, subtractContours, subtractFromInk } from '../../drawing/clipping';
import { getBounds, getDistance, interpolatePoints } from '../../drawing/curves';
import { mergeInk } from '../../drawing/drawing';
import { findBest } from '../faces/series';
import { getCentroid, movePoint, reverseCurve } from '../faces/shapes';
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
const SIDE_GROOVE = [
    [-0.45, -0.65],
    [0, -0.25],
    [0.25, 0.35],
];
const TONGUE_TIP_RADIUS = 5;
const MAX_LIP_LENGTH = 44;
const LIP_DROP = 3.5;
const MIN_TONGUE_HEIGHT = 12;

function drawTongue({ tongue, opening, groove }, pen) {
    return {
        strokes: [{ points: tongue, width: 1.3 * pen.width, isClosed: true }],
        fills: [subtractContours([opening], [tongue]), pen.drawLine(groove, 1)],
    };
}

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
    const tongue = pen.createCurve(fitTemplate(TONGUE, ellipse));
    const opening = [...reverseCurve(leftLip), ...rightLip, ...jaw];
    return mergeInk([
        drawLipLines({ lips, nose }, pen),
        drawTongue({ tongue, opening, groove: fitTemplate(TONGUE_GROOVE, ellipse) }, pen),
    ]);
}

/** Seen from the side, the opening is a crescent from below the nose back to the corner of the mouth. */
function drawSideMouth({ openMouth, nose, turn }, pen) {
    const back = -Math.sign(turn);
    const [tongue = openMouth.tongue] = offsetContours(
        offsetContours([openMouth.tongue], -TONGUE_TIP_RADIUS),
        TONGUE_TIP_RADIUS + 1.5,
    );
    const { left, top, right, bottom } = getBounds(tongue);
    const ellipse = { center: getCentroid(tongue), radiusX: (back * (left - right)) / 2, radiusY: (bottom - top) / 2 };

    const lipStart = movePoint(nose.center, 2 * back, nose.radiusY + 5);
    const rearPoint = findBest(openMouth.opening ?? openMouth.tongue, ({ x, y }) => back * x - 0.4 * y).item;
    const corner = interpolatePoints(
        lipStart,
        rearPoint,
        Math.min(1, MAX_LIP_LENGTH / getDistance(lipStart, rearPoint)),
    );
    const getLipPoint = (share, sag) => movePoint(interpolatePoints(lipStart, corner, share), 0, sag);
    const sag = clamp(top - getLipPoint(0.4, 0).y, 4, 9);
    const nearLip = [lipStart, getLipPoint(0.3, 0.9 * sag), getLipPoint(0.68, 0.9 * sag), corner];
    const farLip = createLip(lipStart, -9 * back, LIP_DROP);
    const jawEnd = movePoint(ellipse.center, 0, 0.45 * ellipse.radiusY);
    const jawMiddle = movePoint(interpolatePoints(corner, jawEnd, 0.5), 4 * back, 5);
    const opening = [...pen.createCurve(nearLip), ...pen.createCurve([corner, jawMiddle, jawEnd]), farLip[1]];
    const chin = [
        movePoint(corner, back, 14),
        movePoint(jawMiddle, 2 * back, 9),
        { x: jawEnd.x + 8 * back, y: bottom + 4 },
    ];
    return mergeInk([
        subtractFromInk({ strokes: [], fills: [pen.drawLine(chin, 1.3)] }, [tongue]),
        drawLipLines({ lips: [nearLip, farLip], nose }, pen),
        drawTongue({ tongue, opening, groove: fitTemplate(SIDE_GROOVE, ellipse) }, pen),
    ]);
}

export function drawOpenMouth(head, pen) {
    return Math.abs(head.turn) < MAX_FRONT_TURN ? drawFrontMouth(head, pen) : drawSideMouth(head, pen);
}
