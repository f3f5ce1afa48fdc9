import { clamp } from '../../../../utilities/clamp';
import { createRange, getMean, getRamp, interpolateValues } from '../../../../utilities/math/series';
import { getDistance, interpolatePoints, smoothCurve } from '../../../drawing/curves';
import { bendCurve, blendCurves, getSag, movePoint, reverseCurve } from '../../../drawing/shapes';
import { getDepth, moveOutward } from '../../featureKit/rays';
import { LIPS, selectPoints, SIDES } from '../landmarks';

/** Indexes into each curve of the lips. */
const MIDDLE = 5;
const getCornerIndex = (direction) => MIDDLE + MIDDLE * direction;

/** Lips that are this much redder than the skin are outlined in full. On others that would look like lipstick. */
const MIN_LIP_COLOR = 0.15;
/** The thickness of both lips together from which the upper one is part of the likeness. */
const MIN_FULLNESS = 10.5;
const MIN_OPENING = 2.4;
const MIN_LAUGHING_OPENING = 7.5;
const MAX_TEETH_HEIGHT = 8.5;
/** Teeth are at most this much darker or redder than the skin, and the gap below them is that much darker again. */
const MAX_TEETH_SHADE = 0.3;
const MIN_DETAIL = { lowerLip: -1.3, upperLip: -0.9, closedLips: -0.2, thinUpperLip: 0.3, smileLines: 0.9 };

// Shares of a height, from the middle of the mouth to a corner.
const TEETH_SHAPE = [1, 1, 1, 0.95, 0.45, 0];
const TONGUE_SHAPE = [0.38, 0.42, 0.6, 1, 1, 1];

/** Returns the share of the opening's height that the upper teeth fill. */
function measureTeethShare(upper, lower, { patch, skinColor }) {
    const whiteness = createRange(0.1, 0.9, 0.1).map((share) => {
        const points = [MIDDLE - 1, MIDDLE, MIDDLE + 1].map((index) =>
            interpolatePoints(upper[index], lower[index], share),
        );
        return getMean(
            points.map(
                ({ x, y }) => patch.getLightness(x, y) - skinColor[0] - 1.5 * (patch.getRedness(x, y) - skinColor[1]),
            ),
        );
    });
    const peak = Math.max(...whiteness.slice(0, 6));
    if (peak < -MAX_TEETH_SHADE) {
        return 0;
    }
    const gapRow = whiteness.findIndex((value, row) => row > whiteness.indexOf(peak) && value < peak - MAX_TEETH_SHADE);
    return Math.min(
        gapRow < 0 ? 1 : 0.1 * (gapRow + 0.5),
        MAX_TEETH_HEIGHT / getDistance(upper[MIDDLE], lower[MIDDLE]),
    );
}

function createSmileLine({ smileLine, direction }, landmarks) {
    return selectPoints(landmarks, smileLine).map((point, index) => movePoint(point, index > 0 ? direction : 0, -1.5));
}

function classifyExpression(opening) {
    if (opening < MIN_OPENING) {
        return 'resting';
    }
    return opening > MIN_LAUGHING_OPENING ? 'laughing' : 'open';
}

export function measureMouth(face, skin) {
    const { landmarks, patch, skinColor, visibleSides, yaw, youth } = face;
    const [outerUpper, innerUpper, innerLower, outerLower] = Object.values(LIPS).map((indexes) =>
        selectPoints(landmarks, indexes),
    );
    const getGap = (first, second) => getDistance(first[MIDDLE], second[MIDDLE]);
    const corners = SIDES.map(({ direction }) => innerUpper[getCornerIndex(direction)]);
    const eyeCorners = SIDES.map(({ eyeCorner }) => landmarks[eyeCorner]);

    // A smile shows in the mouth's width even when a raised head hides its curve. Without the cheeks' shading, lines
    // need more of that curve to show the same mood.
    const sag = getSag(blendCurves(innerUpper, innerLower, 0.5));
    const width = getDistance(...corners) / getDistance(...eyeCorners);
    const smile = Math.max(getRamp(width - 0.002 * Math.abs(yaw), 0.46, 0.59), getRamp(sag, 0.5, 3));
    const lift = clamp(1.3 + Math.max(2 * youth, (2.3 + youth) * smile) - 0.6 * sag, 0, 4.5);
    const lifts = innerUpper.map((point, index) => {
        const halfWidth = Math.max(11, getDistance(corners[index < MIDDLE ? 0 : 1], innerUpper[MIDDLE]));
        return lift * ((getDistance(point, innerUpper[MIDDLE]) / halfWidth) ** 2 - 0.3);
    });
    const shapeLip = (points) =>
        smoothCurve(points, 0.5)
            .map((point, index) => movePoint(point, 0, -lifts[index]))
            .map((point) => (visibleSides.length > 1 ? point : moveOutward(point, Math.min(0, getDepth(skin, point)))));

    const isChild = youth > 0.4;
    const isBroadSmile = sag > 3;
    const opening = getGap(innerUpper, innerLower);
    const lipColor = patch.getMedianColor(blendCurves(innerLower, outerLower, 0.5).slice(MIDDLE - 2, MIDDLE + 3));
    return {
        outerUpper: shapeLip(blendCurves(outerUpper, innerUpper, 0.1)),
        innerUpper: shapeLip(smoothCurve(innerUpper, Math.max(smile, youth))),
        innerLower: shapeLip(innerLower),
        outerLower: shapeLip(blendCurves(outerLower, innerLower, 0.1)),
        opening,
        youth,
        smile,
        expression: classifyExpression(opening),
        teethShare: measureTeethShare(innerUpper, innerLower, face),
        isFull: getGap(outerUpper, innerUpper) + getGap(outerLower, innerLower) > MIN_FULLNESS,
        hasLipColor: !isChild && lipColor[1] - skinColor[1] > MIN_LIP_COLOR,
        directions: visibleSides.map(({ direction }) => direction),
        smileLines: isBroadSmile && !isChild ? visibleSides.map((side) => createSmileLine(side, landmarks)) : [],
    };
}

/** The teeth are one white band. Behind them the mouth is dark, with a tongue to color where there is room. */
function drawOpening({ innerUpper, innerLower, opening, teethShare }, widening, pen) {
    const upper = bendCurve(innerUpper, -0.3 * widening);
    const lower = bendCurve(innerLower, widening);
    const createRow = (shares) =>
        pen.createCurve(
            upper.map((point, index) => interpolatePoints(point, lower[index], shares[Math.abs(index - MIDDLE)])),
        );
    const share = teethShare > 0 ? clamp((2.6 + pen.width / 2) / opening, teethShare, 1) : 0;
    const hasTongue = (1 - share) * (opening + widening) > 2.2 * pen.width + 1;
    // A mouth that is all dark would be a blot.
    const darkTop = createRow(TEETH_SHAPE.map((value) => value * (hasTongue || share > 0 ? share : 1)));
    const darkBottom = createRow(TONGUE_SHAPE.map((value) => (hasTongue ? interpolateValues(share, 1, value) : 1)));
    return [
        pen.drawLine(upper, 1, [0.8, 1, 1, 0.8]),
        pen.drawLine(lower, 0.65, [1, 1]),
        [[...darkTop, ...reverseCurve(darkBottom)]],
    ];
}

function drawLips({ outerUpper, outerLower, isFull, hasLipColor, youth }, widening, pen) {
    const lower = bendCurve(outerLower, 0.8 * widening);
    if (hasLipColor ? pen.detail > MIN_DETAIL.upperLip : isFull && pen.detail > MIN_DETAIL.closedLips) {
        const weight = hasLipColor ? 0.65 : 0.5;
        return [pen.drawLine(outerUpper, weight, [0.7, 1, 1, 0.7]), pen.drawLine(lower, weight, [0.7, 1, 1.4, 1, 0.7])];
    }
    if (pen.detail > (isFull ? MIN_DETAIL.upperLip : MIN_DETAIL.thinUpperLip + youth)) {
        return [pen.drawLine(outerUpper.slice(2, -2), 0.45), pen.drawLine(lower.slice(2, -2), 0.75)];
    }
    return widening === 0 || pen.detail > MIN_DETAIL.lowerLip ? [pen.drawLine(lower.slice(3, -3), 0.7)] : [];
}

function drawDimple(corner, direction, pen) {
    return pen.drawLine(
        [
            movePoint(corner, -1.1 * direction, -1.7),
            movePoint(corner, 0.6 * direction, -0.6),
            movePoint(corner, 1.6 * direction, 1.3),
        ],
        0.65,
    );
}

export function drawMouth(mouth, pen, { hasBeard }) {
    const { innerUpper, innerLower, opening, smile, youth, directions, smileLines } = mouth;
    const isOpen = opening > Math.max(MIN_OPENING, 1.2 * pen.width);
    // Gives an open smile back the height that its own lines take from it.
    const widening = isOpen ? interpolateValues(0.2, 1, smile) * (pen.width + 1.5 * youth) : 0;
    const innerFills = isOpen
        ? drawOpening(mouth, widening, pen)
        : [pen.drawLine(blendCurves(innerUpper, innerLower, 0.5), 1.15, [0.7, 0.9, 1.1, 0.9, 0.7])];
    if (hasBeard) {
        return [...innerFills, pen.drawLine(bendCurve(mouth.outerLower, widening), 0.7, [0.6, 1, 1, 0.6])];
    }
    return [
        ...innerFills,
        ...drawLips(mouth, widening, pen),
        ...(smile > 0.5
            ? directions.map((direction) => drawDimple(innerUpper[getCornerIndex(direction)], direction, pen))
            : []),
        ...(pen.detail > MIN_DETAIL.smileLines ? smileLines.map((line) => pen.drawLine(line, 0.5)) : []),
    ];
}
