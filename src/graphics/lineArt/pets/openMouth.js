// A panting dog's mouth: a dark opening, and a tongue to color.
import { clamp } from '../../../utilities/clamp';
import { findBest } from '../../../utilities/math/series';
import { subtractContours, subtractFromInk } from '../../drawing/clipping';
import { getBounds, getDistance, interpolatePoints } from '../../drawing/curves';
import { mergeInk } from '../../drawing/drawing';
import { movePoint, reverseCurve } from '../../drawing/shapes';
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
const SIDE_TONGUE_RADIUS = 9;
const LIP_SAG = 6;
const MAX_LIP_LENGTH = 44;
const LIP_DROP = 3.5;
const MIN_TONGUE_HEIGHT = 12;

function drawTongue({ tongue, opening, groove }, pen) {
    return {
        strokes: [{ points: tongue, width: 1.3 * pen.width, isClosed: true }],
        fills: [subtractContours([opening], [tongue]), pen.drawLine(groove, 1)],
    };
}

function createTongueEllipse(root, bottom, radiusX) {
    const radiusY = Math.max(bottom - root.y, MIN_TONGUE_HEIGHT) / 2;
    return { center: movePoint(root, 0, radiusY), radiusX, radiusY };
}

function drawFrontMouth({ openMouth, nose, turn }, pen) {
    const { left, top, right, bottom } = getBounds(openMouth.tongue);
    const lipStart = movePoint(nose.center, -4 * turn, Math.max(top - LIP_DROP - nose.center.y, nose.radiusY + 3));
    const ellipse = createTongueEllipse(movePoint(lipStart, 0, LIP_DROP), bottom, clamp((right - left) / 2, 7, 13));
    const lips = [-1, 1].map((side) => createLip(lipStart, side * (ellipse.radiusX + 12), LIP_DROP));

    const [leftLip, rightLip] = lips.map((lip) => pen.createCurve(lip.slice(0, -1)));
    const jawDepth = LIP_DROP + 1.7 * ellipse.radiusY;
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
function drawSideMouth({ openMouth, nose, turn, isProfile }, pen) {
    const back = -Math.sign(turn);
    const lipStart = movePoint(nose.center, 2 * back, nose.radiusY + 5);
    const rearPoint = findBest(openMouth.opening ?? openMouth.tongue, ({ x, y }) => back * x - 0.4 * y).item;
    const corner = interpolatePoints(
        lipStart,
        rearPoint,
        Math.min(1, MAX_LIP_LENGTH / getDistance(lipStart, rearPoint)),
    );
    const getLipPoint = (share) => movePoint(interpolatePoints(lipStart, corner, share), 0, LIP_SAG);
    const nearLip = [lipStart, getLipPoint(0.3), getLipPoint(0.68), corner];
    const farLip = createLip(lipStart, -9 * back, LIP_DROP);

    const tip = findBest(openMouth.tongue, ({ x, y }) => y - 0.5 * back * x).item;
    const root = movePoint(getLipPoint(isProfile ? 0.42 : 0.3), 0, 1);
    const ellipse = createTongueEllipse({ x: (root.x + tip.x) / 2 + 2 * back, y: root.y }, tip.y, SIDE_TONGUE_RADIUS);
    // The tongue hangs forward.
    const slantForward = (points) => points.map(({ x, y }) => ({ x: x - 0.25 * back * (y - ellipse.center.y), y }));
    const tongue = slantForward(pen.createCurve(fitTemplate(TONGUE, ellipse)));

    const jawEnd = movePoint(ellipse.center, 0, 0.4 * ellipse.radiusY);
    const jawMiddle = movePoint(interpolatePoints(corner, jawEnd, 0.5), 3 * back, 4);
    const opening = [...pen.createCurve(nearLip), ...pen.createCurve([corner, jawMiddle, jawEnd]), farLip[1]];
    const chin = [movePoint(corner, back, 12), movePoint(jawMiddle, 2 * back, 8), movePoint(jawEnd, 0, 9)];
    return mergeInk([
        drawLipLines({ lips: [nearLip, farLip], nose }, pen),
        drawTongue({ tongue, opening, groove: slantForward(fitTemplate(TONGUE_GROOVE, ellipse)) }, pen),
        subtractFromInk({ strokes: [], fills: [pen.drawLine(chin, 1.3)] }, [tongue]),
    ]);
}

export function drawOpenMouth(head, pen) {
    return Math.abs(head.turn) < MAX_FRONT_TURN ? drawFrontMouth(head, pen) : drawSideMouth(head, pen);
}
