import { clamp } from '../../../../utilities/clamp';
import { interpolateValues } from '../../../../utilities/math/series';
import { interpolatePoints } from '../../../drawing/curves';
import { bendCurve, blendCurves, createShape, positionShape, reverseCurve } from '../../../drawing/shapes';
import { LIP_MIDDLE } from '../landmarks';
import { MIN_DETAIL, TAPERS, WEIGHTS } from '../lineStyle';

// Shares of a height, from the middle of the mouth to a corner.
const TEETH_SHAPE = [1, 1, 1, 0.95, 0.45, 0];
const TONGUE_SHAPE = [0.38, 0.42, 0.6, 1, 1, 1];
const MIN_TEETH_HEIGHT = 2.6;
const MIN_TONGUE_ROOM = { base: 1, penWidths: 2.2 };
/** In pen widths. */
const MIN_DRAWN_OPENING = 1.2;

// An open smile is widened by the pen width that its own lines take from it, and a baby's by `baby` more. A mouth
// without a smile gets `neutralShare` of that. The lower edge of the opening moves by the widening, and two more lines
// follow it by these shares.
const WIDENING = { baby: 1.5, neutralShare: 0.2, innerUpperShare: -0.3, outerLowerShare: 0.8 };

/** The crease at the right corner of a smile. */
// prettier-ignore
const CORNER_CREASE = createShape([[-1.1, -1.7], [0.6, -0.6], [1.6, 1.3]]);
const MIN_CREASED_SMILE = 0.5;

/** Drops `count` points from each end. */
const trimCurve = (points, count) => points.slice(count, -count);

/** The teeth are one white band. Behind them the mouth is dark, with a tongue to color where there is room. */
function drawOpening({ innerUpper, innerLower, opening, teethShare }, widening, pen) {
    const upper = bendCurve(innerUpper, WIDENING.innerUpperShare * widening);
    const lower = bendCurve(innerLower, widening);
    const createRow = (shares) =>
        pen.createCurve(
            upper.map((point, index) => interpolatePoints(point, lower[index], shares[Math.abs(index - LIP_MIDDLE)])),
        );
    const share = teethShare > 0 ? clamp((MIN_TEETH_HEIGHT + pen.width / 2) / opening, teethShare, 1) : 0;
    const hasTongue = (1 - share) * (opening + widening) > MIN_TONGUE_ROOM.base + MIN_TONGUE_ROOM.penWidths * pen.width;
    // An opening with neither teeth nor tongue stays white rather than solid black.
    const darkTop = createRow(TEETH_SHAPE.map((value) => value * (hasTongue || share > 0 ? share : 1)));
    const darkBottom = createRow(TONGUE_SHAPE.map((value) => (hasTongue ? interpolateValues(share, 1, value) : 1)));
    return [
        pen.drawLine(upper, WEIGHTS.regular, TAPERS.bluntEnds),
        pen.drawLine(lower, WEIGHTS.light, TAPERS.none),
        [[...darkTop, ...reverseCurve(darkBottom)]],
    ];
}

/** Only colored or full lips get a closed outline. On others it would look like lipstick. */
function drawLips({ outerUpper, outerLower, isFull, hasLipColor }, widening, pen) {
    const lower = bendCurve(outerLower, WIDENING.outerLowerShare * widening);
    if (
        (hasLipColor || isFull) &&
        pen.detail > (hasLipColor && widening === 0 ? MIN_DETAIL.medium : MIN_DETAIL.large)
    ) {
        const weight = hasLipColor ? WEIGHTS.light : WEIGHTS.fine;
        return [pen.drawLine(outerUpper, weight, TAPERS.bluntEnds), pen.drawLine(lower, weight, TAPERS.lowerLip)];
    }
    return widening === 0 || pen.detail > MIN_DETAIL.medium ? [pen.drawLine(trimCurve(lower, 3), WEIGHTS.light)] : [];
}

function drawCreases({ smile, corners }, pen) {
    return (smile > MIN_CREASED_SMILE ? corners : []).map(({ point, direction }) =>
        pen.drawLine(positionShape(CORNER_CREASE, point, direction), WEIGHTS.light),
    );
}

export function drawMouth(mouth, pen, hasBeard) {
    const { innerUpper, innerLower, outerLower, opening, smile, youth } = mouth;
    const isOpen = mouth.isOpen && opening > MIN_DRAWN_OPENING * pen.width;
    const widening = isOpen
        ? interpolateValues(WIDENING.neutralShare, 1, smile) * (pen.width + WIDENING.baby * youth)
        : 0;
    const innerFills = isOpen
        ? drawOpening(mouth, widening, pen)
        : [pen.drawLine(blendCurves(innerUpper, innerLower, 0.5), WEIGHTS.bold, TAPERS.bluntEnds)];
    if (hasBeard) {
        const lowerLip = pen.drawLine(bendCurve(outerLower, widening), WEIGHTS.light, TAPERS.bluntEnds);
        return pen.detail > MIN_DETAIL.large ? [...innerFills, lowerLip] : innerFills;
    }
    return [...innerFills, ...drawLips(mouth, widening, pen), ...drawCreases(mouth, pen)];
}
