import { clamp } from '../../../utilities/clamp';
import { interpolatePoints, resampleCurve, smoothCurve } from '../../drawing/curves';
import { bendEnd, fillGaps, getLineLength, isLoop, POINT_SPACING } from '../lines/line';
import { findSharpestTurn, intersectEnds, splitAtCorners } from './corners';
import { fitPolynomial } from './fitPolynomial';

/** How far a fitted curve may stray: this share of its length, within these limits in working pixels. */
const TOLERANCE = { share: 0.012, limits: [0.5, 1.25] };
/** Multiples of that tolerance. A hard object is drawn with a ruler, and the clothes of a close portrait in sweeps. */
const LOOSENESS = {
    soft: { curved: 1.1, straight: 0.6 },
    rigid: { curved: 1.15, straight: 1.8 },
    portrait: { curved: 2.1, straight: 0.9 },
};
/** In picture units. */
const PORTRAIT_FACE_SIZE = 480;
/** Two fitted curves are bent over this many points to meet. */
const JOINT_POINT_COUNT = 10;
/** Tracing rounds a corner over this many points on each side. */
const ROUNDING_POINT_COUNT = 2;
/** Between shorter sides, a corner is only a bump. */
const MIN_SIDE_POINT_COUNT = 8;
/** A smaller loop, such as a button, turns sharply everywhere without having corners. */
const MAX_ROUND_POINT_COUNT = 30;

function fitStretch(points, looseness) {
    const tolerance = clamp(TOLERANCE.share * getLineLength(points), ...TOLERANCE.limits);
    const fitted = fitPolynomial(points, {
        curved: looseness.curved * tolerance,
        straight: looseness.straight * tolerance,
    });
    if (fitted) {
        return fitted;
    }
    const index = clamp(findSharpestTurn(points).index, points.length >> 2, (3 * points.length) >> 2);
    const head = fitStretch(points.slice(0, index + 1), looseness);
    const tail = fitStretch(points.slice(index), looseness).reverse();
    const joint = interpolatePoints(head[head.length - 1], tail[tail.length - 1], 0.5);
    const curve = bendEnd(head, joint, JOINT_POINT_COUNT).concat(
        bendEnd(tail, joint, JOINT_POINT_COUNT).reverse().slice(1),
    );
    const startIndex = Math.max(0, index - JOINT_POINT_COUNT);
    const rounded = smoothCurve(curve.slice(startIndex, index + JOINT_POINT_COUNT), 2);
    curve.splice(startIndex, rounded.length, ...rounded);
    return curve;
}

function listSides(points) {
    const sides = [];
    splitAtCorners(points).forEach((stretch, index, stretches) => {
        const isBump = index > 0 && Math.min(stretch.length, stretches[index - 1].length) < MIN_SIDE_POINT_COUNT;
        sides.push(isBump ? sides.pop().concat(stretch.slice(1)) : stretch);
    });
    return sides;
}

/** Fits the stretches of `points` without their rounded ends, and extends them to meet in sharp corners. */
function fitOpenLine(points, looseness) {
    const stretches = listSides(points);
    let curve = [];
    let rounding = [];
    stretches.forEach((stretch, index) => {
        const trimCount = Math.min(ROUNDING_POINT_COUNT, (stretch.length - 3) >> 1);
        const start = index > 0 ? trimCount : 0;
        const end = stretch.length - (index < stretches.length - 1 ? trimCount : 0);
        const fitted = fitStretch(stretch.slice(start, end), looseness);
        const corner = index > 0 && intersectEnds(curve, fitted, stretch[0]);
        // Where they do not meet, as at the tip of a finger, the line stays round.
        const tip =
            corner || index === 0 ? [] : [curve[curve.length - 1], ...rounding, ...stretch.slice(1, start), fitted[0]];
        curve = curve.concat(corner || (tip.length > 0 ? smoothCurve(tip, 0.8).slice(1, -1) : []), fitted);
        rounding = stretch.slice(end);
    });
    return fillGaps(curve);
}

function fitLoop(points, looseness) {
    if (points.length < MAX_ROUND_POINT_COUNT || listSides(points).length === 1) {
        // Smoothing shrinks a loop, so what it removed is smoothed too and put back.
        const sigma = Math.min(points.length / 12, 4);
        const smoothed = smoothCurve(points.slice(1), sigma, true);
        return smoothCurve(smoothed, sigma, true).map((point, index) => interpolatePoints(point, smoothed[index], 2));
    }
    const { index } = findSharpestTurn(points);
    const fitted = fitOpenLine(points.slice(index).concat(points.slice(1, index + 1)), looseness);
    return bendEnd(fitted, fitted[0], JOINT_POINT_COUNT).slice(0, -1);
}

/** Redraws `line` as the simplest curves between its corners. */
export function fitLine(line, looseness = LOOSENESS.soft) {
    const points = resampleCurve(line, POINT_SPACING);
    const curve = (isLoop(line) && points.length > 3 ? fitLoop : fitOpenLine)(points, looseness);
    const fitted = curve.map(({ x, y }, index) => ({
        x,
        y,
        salience: line[((index * line.length) / curve.length) | 0].salience,
    }));
    return isLoop(line) ? fitted.concat(fitted[0]) : fitted;
}

export function getLooseness({ picture: { faces }, coat }) {
    if (faces.some(({ bounds }) => bounds.width > PORTRAIT_FACE_SIZE)) {
        return LOOSENESS.portrait;
    }
    return coat || faces.length > 0 ? LOOSENESS.soft : LOOSENESS.rigid;
}
