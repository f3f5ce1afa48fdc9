// A panting dog's mouth: a dark opening, and a tongue to color.
import { subtractFromInk } from '../../drawing/clipping';
import { getDirection, getLength, interpolatePoints, interpolateSpline } from '../../drawing/curves';
import { mergeInk } from '../../drawing/drawing';
import { createShape, movePoint, reverseCurve } from '../../drawing/shapes';
import { isFrontView, placeShape } from './headSpace';
import { drawLips, getCorner } from './lips';
import { TONGUE } from './measureTongue';

// prettier-ignore
const TONGUE_GROOVE = createShape([[0, -0.72], [0.03, -0.25], [0, 0.45]]);
/** The index in TONGUE of its top right corner. */
const ROOT_INDEX = 2;
/** A shorter lip is turned away. */
const MIN_FOLDED_LIP_LENGTH = 16;

/** Returns the control points of the tongue's `outline` and `groove`. Seen from the side, both reach into the mouth. */
function shapeTongue({ mouth: { lips, tongue }, turn }) {
    const [outline, groove] = [TONGUE, TONGUE_GROOVE].map((shape) => placeShape(shape, tongue));
    const back = -Math.sign(turn);
    const rootIndex = back > 0 ? ROOT_INDEX : outline.length - ROOT_INDEX;
    const root = movePoint(lips[back > 0 ? 1 : 0][4], 0, 3);
    if (!isFrontView(turn) && back * root.x > back * outline[rootIndex].x) {
        outline[rootIndex] = root;
        outline[rootIndex + back] = interpolatePoints(outline[rootIndex + back], root, 0.25);
        groove[0] = interpolatePoints(groove[0], root, 0.25);
    }
    return { outline, groove };
}

/** The fold of the cheek that crosses the corner of a smile. */
function createCheekFold(lip) {
    const { x, y } = getDirection(lip[lip.length - 2], getCorner(lip));
    const getPoint = (ahead, aside) => movePoint(getCorner(lip), ahead * x + aside * y, ahead * y - aside * x);
    return [getPoint(-1.2, -4), getPoint(0.6, 0), getPoint(-1.2, 4)];
}

export function drawOpenMouth(head, pen) {
    const { lips, jaw } = head.mouth;
    const opening = [reverseCurve(lips[0]), lips[1], reverseCurve(jaw)].flatMap(pen.createCurve);
    const folds = head.muzzleFold
        ? []
        : lips.filter((lip) => getLength(lip) > MIN_FOLDED_LIP_LENGTH).map(createCheekFold);
    const mouthInk = { strokes: [], fills: [[opening], ...folds.map((fold) => pen.drawLine(fold, 1.2))] };
    const { outline, groove } = shapeTongue(head);
    const tongue = interpolateSpline(outline, 1, true);
    return mergeInk([
        subtractFromInk(mergeInk([drawLips(head, pen), mouthInk]), [tongue]),
        { strokes: [{ points: tongue, width: 1.3 * pen.width, isClosed: true }], fills: [pen.drawLine(groove, 1)] },
    ]);
}
