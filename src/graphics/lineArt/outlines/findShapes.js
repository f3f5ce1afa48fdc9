// A ring is a boundary that runs all around a part. A shape is the exact ellipse or rectangle that is drawn for a
// wheel, a rim, a knob or a window.
import { createRange, getQuantile, sumValues } from '../../../utilities/math/series';
import { getDistance, getLength, getSignedArea, interpolatePoints, resampleCurve } from '../../drawing/curves';
import { createEllipse, findNearestIndex, getCentroid, reverseCurve } from '../../drawing/shapes';
import { fitEllipse } from '../layout/fitEllipse';
import { fitRectangle } from '../layout/fitRectangle';
import { getMeanSalience, listEnds, POINT_SPACING } from '../lines/line';
import { isObject } from '../subjectKind';
import { isInMask, sampleBoundary } from '../workingPixels';

const MIN_RING_SALIENCES = { subject: 0.85, scene: 1.1 };
/** In working pixels. The model blurs so small a part that it is taken to be a circle. */
const KNOB_RADII = { min: 6, max: 18 };
/** The mean distance of a ring from its shape, in working pixels. */
const MAX_ERROR = 2.1;

const getRadius = (contour) => Math.sqrt(Math.abs(getSignedArea(contour)) / Math.PI);

/** Returns 1 for a circle, and more for any other contour. */
const measureElongation = (contour) => getLength(contour, true) / (2 * Math.PI * getRadius(contour));

/** Returns the stretch of `line` that leads back to its start, or null. */
function findRing(line) {
    const halfCount = line.length >> 1;
    const ring = line.slice(0, halfCount + findNearestIndex(line.slice(halfCount), line[0]) + 1);
    return getDistance(...listEnds(ring)) < getLength(ring) / 8 && getRadius(ring) > KNOB_RADII.min ? ring : null;
}

export function findRings(ridges, { hasBackground }) {
    return ridges
        .filter((line) => getMeanSalience(line) > MIN_RING_SALIENCES[hasBackground ? 'scene' : 'subject'])
        .map((line) => findRing(line) ?? findRing(reverseCurve(line)))
        .filter(Boolean);
}

function fitRing(ring, subjectKind) {
    const radius = getRadius(ring);
    const [ellipse, rectangle] = [fitEllipse(ring), fitRectangle(ring)];
    if (radius < KNOB_RADII.max) {
        return measureElongation(ring) < 1.25 ? [createEllipse(getCentroid(ring), radius, radius)] : [];
    }
    // With its four radii, a rectangle fits almost any ellipse too.
    const isRectangle = subjectKind !== 'roundObject' && rectangle.error < ellipse.error / 1.6;
    const { contour, error } = isRectangle ? rectangle : ellipse;
    // On clothes, a large ring is a print, which means nothing as an empty shape.
    return isObject(subjectKind) && error < MAX_ERROR && measureElongation(ring) < 1.4 ? [contour] : [];
}

/** Completes an edge that follows half an ellipse exactly, unless the rest would cross a boundary. */
function completeRim({ arcs }, results) {
    const points = arcs.flatMap((arc) => arc.points);
    const { contour, error } = fitEllipse(points);
    const share = getLength(points) / getLength(contour, true);
    const isExact =
        error < Math.min(1.2 * share, getLength(points) / 200) && measureElongation(contour) < 1 + share / 4;
    const isVisible = (point) =>
        sampleBoundary(results, point) < 0.35 || points.some((other) => getDistance(point, other) < 10);
    return isExact && share > 0.45 && contour.every(isVisible) ? [contour] : [];
}

/** A tire is lost in the shadow of its fender. Returns it and a hub if the silhouette runs partly around `rim`. */
function completeWheel(rim, results) {
    const center = getCentroid(rim);
    const isOutside = (point, scale) => !isInMask(results, interpolatePoints(center, point, scale));
    const exitScales = rim.map((point) => createRange(1, 2, 0.02).find((scale) => isOutside(point, scale)) ?? 2);
    const tireScale = getQuantile(exitScales, 0.3);
    const scales = tireScale > 1.25 && tireScale < 2 ? [tireScale, 1 / 3] : [];
    return scales.map((scale) => rim.map((point) => interpolatePoints(center, point, scale)));
}

/** Returns the shapes among the photo's edges and the `rings`, as loops whose points are `isExact`. */
export function findShapes(rings, results) {
    const { edges, subjectKind } = results;
    const isBent = ({ arcs }) => Math.abs(sumValues(arcs.map((arc) => arc.curvature * arc.length))) > 2;
    const rims = isObject(subjectKind) ? edges.filter(isBent).flatMap((edge) => completeRim(edge, results)) : [];
    const wheels = subjectKind === 'angularObject' ? rims.flatMap((rim) => completeWheel(rim, results)) : [];
    return [...rims, ...wheels, ...rings.flatMap((ring) => fitRing(ring, subjectKind))]
        .map((contour) => resampleCurve(contour, POINT_SPACING, true))
        .map((points) => points.map(({ x, y }) => ({ x, y, salience: 1, isExact: true })))
        .map((points) => [...points, points[0]]);
}
