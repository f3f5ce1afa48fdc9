// The edge of a leg, a haunch or a tail starts at a notch of the silhouette and fades into the body.
import { findBest } from '../../../../utilities/math/series';
import { offsetPolyline } from '../../../drawing/clipping';
import { getDirection, getDistance } from '../../../drawing/curves';
import { movePoint } from '../../../drawing/shapes';
import { createLine, createPart, CURVE_SPACING } from './parts';

const STEP_LENGTH = 10;
const MAX_STEP_COUNT = 14;
/** A step with less support weakens an edge. */
const MIN_SUPPORT = 0.2;
const MIN_SCORE = 0.62;
/** A notch this near to the eyes belongs to the head or the neck. */
const HEAD_RADIUS = 95;

/** `heading` is in radians. */
const advancePoint = (point, heading, distance) =>
    movePoint(point, distance * Math.cos(heading), distance * Math.sin(heading));

/** Returns the `points` from `start` along the best supported gentle curve, up to where their `gain` is greatest. */
function followEdge(start, firstHeading, { rateSegment, isOnSubject }) {
    const points = [start];
    let heading = firstHeading;
    let gain = 0;
    let best = { gain, pointCount: 1 };

    function rateTurn(turn) {
        const end = advancePoint(points[points.length - 1], heading + turn, STEP_LENGTH);
        const isInside = [-1.3, 1.3].every((angle) =>
            isOnSubject(advancePoint(end, heading + angle, 0.75 * STEP_LENGTH)),
        );
        return isInside ? rateSegment(points[points.length - 1], end) - 0.4 * Math.abs(turn) : -1;
    }

    while (points.length <= MAX_STEP_COUNT && gain > best.gain - 2 * MIN_SUPPORT) {
        const { item: turn, score } = findBest([0, -0.16, 0.16], rateTurn);
        heading += turn;
        gain += score - MIN_SUPPORT;
        points.push(advancePoint(points[points.length - 1], heading, STEP_LENGTH));
        best = gain > best.gain ? { gain, pointCount: points.length } : best;
    }
    return { points: points.slice(0, best.pointCount), gain: best.gain };
}

/** A level edge is more likely the ground or a shadow than a limb. */
function findEdge(notch, edges) {
    const candidates = notch.headings.flatMap((heading) =>
        [-0.25, 0, 0.25].map((offset) => followEdge(notch, heading + offset, edges)),
    );
    return findBest(candidates, ({ points, gain }) => {
        const steepness = Math.abs(getDirection(notch, points[points.length - 1]).y);
        return (gain + 0.7 * notch.angle) * (0.3 + 0.7 * steepness ** 2);
    });
}

/** Returns the edges of limbs as parts. They end before a point that `isHidden`, or is near the other `parts`. */
export function traceLimbs(notches, { parts, isHidden }, edges) {
    const takenPoints = parts.flatMap(({ line }) => line);
    const isTaken = (point) =>
        isHidden(movePoint(point, 0, -STEP_LENGTH)) ||
        takenPoints.some((other) => getDistance(point, other) < 1.4 * STEP_LENGTH);
    return notches
        .filter(({ x, y }) => Math.hypot(x, y) > HEAD_RADIUS)
        .map((notch) => findEdge(notch, edges))
        .filter(({ score }) => score > MIN_SCORE)
        .sort((first, second) => second.score - first.score)
        .flatMap(({ item: { points } }) => {
            const endIndex = points.findIndex(isTaken);
            const freePoints = endIndex < 0 ? points : points.slice(0, endIndex);
            if (freePoints.length < 3) {
                return [];
            }
            const line = createLine(freePoints, 0, 6);
            takenPoints.push(...freePoints);
            return createPart(line, { contour: offsetPolyline(freePoints, CURVE_SPACING)[0], ends: ['cut', 'free'] });
        });
}
