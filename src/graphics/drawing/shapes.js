import { getMean } from '../../utilities/math/series';
import { interpolatePoints } from './curves';

/** Closer together at the ends, where an arch bends most. */
const ARCH_SHARES = [0, 0.05, 0.16, 0.32, 0.5, 0.68, 0.84, 0.95, 1];

export const createShape = (pairs) => pairs.map(([x, y]) => ({ x, y }));

export const movePoint = ({ x, y }, dx, dy) => ({ x: x + dx, y: y + dy });

/** Returns `shape`, scaled about its origin and then moved to `origin`. A negative scale mirrors it. */
export const positionShape = (shape, origin, scaleX, scaleY = 1) =>
    shape.map(({ x, y }) => ({ x: origin.x + scaleX * x, y: origin.y + scaleY * y }));

export const getCentroid = (points) => ({ x: getMean(points.map(({ x }) => x)), y: getMean(points.map(({ y }) => y)) });

export const getMiddlePoint = (points) => points[points.length >> 1];

export const getLastPoint = (points) => points[points.length - 1];

export const mapRegion = (region, mapPoint) => region.map((contour) => contour.map(mapPoint));

export const reverseCurve = (points) => [...points].reverse();

/** Completes the right `half` of a symmetric shape. Points on the axis, where x is 0, are not repeated. */
export function mirrorShape(half) {
    const offAxisPoints = half.filter(({ x }) => x !== 0);
    return [...half, ...reverseCurve(offAxisPoints).map(({ x, y }) => ({ x: -x, y }))];
}

/** Returns the curve at `share` of the way from `first` to `second`, which have the same number of points. */
export const blendCurves = (first, second, share) =>
    first.map((point, index) => interpolatePoints(point, second[index], share));

/** Moves the middle of a curve down by `distance`, and keeps its ends. */
export const bendCurve = (points, distance) =>
    points.map((point, index) => movePoint(point, 0, distance * Math.sin((Math.PI * index) / (points.length - 1))));

export function createEllipse(center, radiusX, radiusY, pointCount = 24) {
    const points = [];
    for (let index = 0; index < pointCount; index += 1) {
        const angle = (2 * Math.PI * index) / pointCount;
        points.push(movePoint(center, radiusX * Math.cos(angle), radiusY * Math.sin(angle)));
    }
    return points;
}

/** Returns the y of a roughly horizontal curve at `x`, or that of its nearer end. */
export function getCurveY(points, x) {
    for (let index = 1; index < points.length; index += 1) {
        const start = points[index - 1];
        const end = points[index];
        if (start.x > x !== end.x > x) {
            return start.y + ((end.y - start.y) * (x - start.x)) / (end.x - start.x);
        }
    }
    const last = points[points.length - 1];
    return Math.abs(x - points[0].x) < Math.abs(x - last.x) ? points[0].y : last.y;
}

/** Returns how far the middle of a curve hangs below the line between its ends. */
export const getSag = (points) => getMiddlePoint(points).y - (points[0].y + points[points.length - 1].y) / 2;

export function findNearestIndex(points, { x, y }) {
    let nearestIndex = 0;
    let minSquare = Infinity;
    for (let index = 0; index < points.length; index += 1) {
        const dx = points[index].x - x;
        const dy = points[index].y - y;
        if (dx * dx + dy * dy < minSquare) {
            minSquare = dx * dx + dy * dy;
            nearestIndex = index;
        }
    }
    return nearestIndex;
}

/**
 * Returns an arch from `start` to `end` whose middle hangs `sag` below the line between them. A positive `skew` (up to
 * 1) moves its peak toward `end`, and an `exponent` below 1 makes its ends steeper than a parabola's.
 */
export function createArch(start, end, { sag, skew = 0, exponent = 1 }) {
    return ARCH_SHARES.map((share) => {
        const bulge = (4 * share * (1 - share)) ** exponent * (1 + skew * (2 * share - 1));
        return movePoint(interpolatePoints(start, end, share), 0, sag * bulge);
    });
}
