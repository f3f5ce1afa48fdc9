import { Clipper64, ClipType, EndType, FillRule, inflatePaths, JoinType, union } from 'clipper2-ts';
import { indexRegion } from './clipRegion';
import { getBounds } from './curves';

// A region is a list of closed contours that combine by the even-odd rule, like one fill of a Drawing.

/** Clipper works on integers: this many per drawing unit. */
const PRECISION = 20;
/** The maximum distance between a round join or cap and its polygon, in drawing units. */
const ARC_TOLERANCE = 0.15;
const MITER_LIMIT = 2;

const toClipperPaths = (polylines) =>
    polylines.map((points) =>
        points.map(({ x, y }) => ({ x: Math.round(x * PRECISION), y: Math.round(y * PRECISION) })),
    );
const fromClipperPaths = (paths) =>
    paths.map((path) => path.map(({ x, y }) => ({ x: x / PRECISION, y: y / PRECISION })));
/** Orients outer contours and holes oppositely, as offsets and non-zero unions require. */
const toOrientedPaths = (region) => union(toClipperPaths(region), FillRule.EvenOdd);

function clipContours(clipType, contours, clipPaths) {
    const clipper = new Clipper64();
    const solution = [];
    clipper.addSubject(toClipperPaths(contours));
    clipper.addClip(clipPaths);
    clipper.execute(clipType, FillRule.EvenOdd, solution);
    return fromClipperPaths(solution);
}

function clipPolyline(clipType, points, clipPaths) {
    const clipper = new Clipper64();
    const solution = [];
    clipper.addOpenSubject(toClipperPaths([points]));
    clipper.addClip(clipPaths);
    clipper.execute(clipType, FillRule.EvenOdd, [], solution);
    return fromClipperPaths(solution);
}

function offsetPaths(paths, distance, endType) {
    const arcTolerance = ARC_TOLERANCE * PRECISION;
    return fromClipperPaths(
        inflatePaths(paths, distance * PRECISION, JoinType.Round, endType, MITER_LIMIT, arcTolerance),
    );
}

export function subtractContours(region, removedRegion) {
    return clipContours(ClipType.Difference, region, toClipperPaths(removedRegion));
}

export function intersectContours(region, otherRegion) {
    return clipContours(ClipType.Intersection, region, toClipperPaths(otherRegion));
}

export function uniteContours(regions) {
    return fromClipperPaths(union(regions.flatMap(toOrientedPaths), FillRule.NonZero));
}

/** Grows `region` by `distance` with round joins. A negative `distance` shrinks it. */
export function offsetContours(region, distance) {
    return offsetPaths(toOrientedPaths(region), distance, EndType.Polygon);
}

/** Returns the region within `distance` of a polyline. A single point gives a disk. */
export function offsetPolyline(points, distance, isClosed = false) {
    return offsetPaths(toClipperPaths([isClosed ? [...points, points[0]] : points]), distance, EndType.Round);
}

// Only ink near the boundary of `region` goes through Clipper. The rest is kept or dropped whole.
function clipInk(clipType, ink, region) {
    const regionIndex = indexRegion(region);
    const isKept = (points) => regionIndex.containsPoint(points[0]) === (clipType === ClipType.Intersection);
    const getClipPaths = (bounds) => toClipperPaths(regionIndex.simplifyOutside(bounds));

    function clipStroke(stroke) {
        const { points, isClosed } = stroke;
        const bounds = getBounds(points);
        // Clipper drops a path of zero length, which a round cap draws as a dot.
        const isDot = Math.max(bounds.right - bounds.left, bounds.bottom - bounds.top) * PRECISION < 1;
        if (isDot || !regionIndex.isNearBoundary(bounds)) {
            return isKept(points) ? [stroke] : [];
        }
        const parts = clipPolyline(clipType, isClosed ? [...points, points[0]] : points, getClipPaths(bounds));
        return parts.map((part) => ({ ...stroke, points: part, isClosed: false }));
    }

    // Both operations distribute over the even-odd rule, so each contour of a fill can be decided separately.
    function clipFill(contours) {
        const keptContours = [];
        const nearContours = [];
        for (const points of contours) {
            if (regionIndex.isNearBoundary(getBounds(points))) {
                nearContours.push(points);
            } else if (isKept(points)) {
                keptContours.push(points);
            }
        }
        if (nearContours.length === 0) {
            return keptContours;
        }
        return keptContours.concat(clipContours(clipType, nearContours, getClipPaths(getBounds(nearContours.flat()))));
    }

    return {
        ...ink,
        strokes: ink.strokes.flatMap(clipStroke),
        fills: ink.fills.map(clipFill).filter((contours) => contours.length > 0),
    };
}

/** Removes the ink inside `region`. Strokes are cut at their center line, so their round caps reach into it. */
export function subtractFromInk(ink, region) {
    return clipInk(ClipType.Difference, ink, region);
}

/** Keeps the ink inside `region`. */
export function intersectInk(ink, region) {
    return clipInk(ClipType.Intersection, ink, region);
}
