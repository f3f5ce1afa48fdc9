import { clamp } from '../../../utilities/clamp';
import { interpolatePoints, resampleCurve, smoothCurve } from '../../drawing/curves';
import { bendEnd, getMeanSalience, isLoop, POINT_SPACING } from '../lines/line';

const { sqrt } = Math;

/** A corner turns by more than about 55 degrees between the chords over this many points on each side. */
const CORNER_COSINE = 0.57;
const CORNER_REACH = 4;
/** Degree 1 is a straight line, 2 an arc and 3 an S. */
const MAX_DEGREE = 7;
/** How far a fitted curve may stray from a salient line and from a faint one, in working pixels. */
const MIN_TOLERANCE = 0.9;
const MAX_TOLERANCE = 2.2;
/** Two fitted curves are bent over this many points to meet. */
const JOINT_POINT_COUNT = 10;
/** A smaller loop, such as a button, turns sharply everywhere without having corners. */
const MAX_ROUND_POINT_COUNT = 30;

/** Returns the sharpest corner of `points` as `{ index, cosine }`. */
function findSharpestTurn(points, reach) {
    let sharpestIndex = points.length >> 1;
    let lowestCosine = 1;
    for (let index = reach, end = points.length - reach; index < end; index += 1) {
        const { x, y } = points[index];
        const before = points[index - reach];
        const after = points[index + reach];
        const inX = x - before.x;
        const inY = y - before.y;
        const outX = after.x - x;
        const outY = after.y - y;
        const cosine = (inX * outX + inY * outY) / sqrt((inX * inX + inY * inY) * (outX * outX + outY * outY));
        if (cosine < lowestCosine) {
            sharpestIndex = index;
            lowestCosine = cosine;
        }
    }
    return { index: sharpestIndex, cosine: lowestCosine };
}

/** Returns the least-squares polynomial curve of the lowest degree that is within `tolerance` of `points`, or null. */
function fitPolynomial(points, tolerance) {
    const count = points.length;
    const fitted = points.map(() => ({ x: 0, y: 0 }));
    // Gram polynomials are orthogonal over evenly spaced points, so each degree adds one independent term.
    let basis = new Array(count).fill(1);
    let previousBasis = new Array(count).fill(0);
    let norm = count;
    let normRatio = 0;
    for (let degree = 0; degree <= MAX_DEGREE; degree += 1) {
        let x = 0;
        let y = 0;
        for (let index = 0; index < count; index += 1) {
            x += basis[index] * points[index].x;
            y += basis[index] * points[index].y;
        }
        let errorSum = 0;
        let nextNorm = 0;
        for (let index = 0; index < count; index += 1) {
            const value = basis[index];
            const point = points[index];
            const fittedPoint = fitted[index];
            fittedPoint.x += (value * x) / norm;
            fittedPoint.y += (value * y) / norm;
            const dx = fittedPoint.x - point.x;
            const dy = fittedPoint.y - point.y;
            // The fourth power lets a long stretch hide a small bump, but not a real bend.
            errorSum += (dx * dx + dy * dy) * (dx * dx + dy * dy);
            const nextValue = (index - (count - 1) / 2) * value - normRatio * previousBasis[index];
            previousBasis[index] = nextValue;
            nextNorm += nextValue * nextValue;
        }
        // A slight arc looks more natural than a straight line, so a straight line must fit better.
        const maxError = degree === 1 ? 0.6 * tolerance : tolerance;
        if (degree === count - 1 || (degree > 0 && errorSum / count < maxError ** 4)) {
            return fitted;
        }
        [basis, previousBasis] = [previousBasis, basis];
        normRatio = nextNorm / norm;
        norm = nextNorm;
    }
    return null;
}

function fitPieces(points, tolerance) {
    const corner = findSharpestTurn(points, Math.round(CORNER_REACH * Math.max(1, tolerance / 1.2)));
    const isCorner = corner.cosine < CORNER_COSINE;
    const fitted = isCorner ? null : fitPolynomial(points, tolerance);
    if (fitted) {
        return fitted;
    }
    const head = fitPieces(points.slice(0, corner.index + 1), tolerance);
    const tail = fitPieces(points.slice(corner.index), tolerance).reverse();
    const joint = interpolatePoints(head[head.length - 1], tail[tail.length - 1], 0.5);
    const curve = bendEnd(head, joint, JOINT_POINT_COUNT).concat(
        bendEnd(tail, joint, JOINT_POINT_COUNT).reverse().slice(1),
    );
    if (!isCorner) {
        const startIndex = Math.max(0, corner.index - JOINT_POINT_COUNT);
        const rounded = smoothCurve(curve.slice(startIndex, corner.index + JOINT_POINT_COUNT), 2.5);
        curve.splice(startIndex, rounded.length, ...rounded);
    }
    return curve;
}

/** Returns the stretches of `line` between its corners. */
export function splitAtCorners(line) {
    const { index, cosine } = findSharpestTurn(line, CORNER_REACH);
    return cosine < CORNER_COSINE + 0.1 && !isLoop(line)
        ? [line.slice(0, index), line.slice(index + 1)].flatMap(splitAtCorners)
        : [line];
}

/**
 * Redraws `line` as the simplest curves between its corners. A salient line is followed closely and a faint one
 * loosely. A loop stays closed.
 */
export function fitLine(line, looseness = 1) {
    const points = resampleCurve(line, POINT_SPACING);
    const tolerance = Math.min(
        looseness * clamp(MIN_TOLERANCE / getMeanSalience(line), MIN_TOLERANCE, MAX_TOLERANCE),
        0.2 + (looseness * points.length) / 25,
    );
    const isRound = isLoop(line) && points.length < MAX_ROUND_POINT_COUNT;
    const fitted = ((isRound && fitPolynomial(points, tolerance / 2)) || fitPieces(points, tolerance)).map(
        ({ x, y }, index) => ({
            x,
            y,
            salience: line[Math.floor((index * line.length) / points.length)].salience,
        }),
    );
    return isLoop(line) ? bendEnd(fitted, fitted[0], JOINT_POINT_COUNT).slice(0, -1).concat(fitted[0]) : fitted;
}
