import { filterMedian, interpolateValues, smoothSeries } from '../../../../utilities/math/series';
import { interpolateSpline } from '../../../drawing/curves';
import { createOutline, getEnvelope, getRayPoint, isUpward } from '../../featureKit/rays';
import { getBrowY, SIDES } from '../landmarks';
import { smoothHairline } from './hairline';

// These hold at a `step` of 1. The first two count rays.
const MEDIAN_RADIUS = 5;
const TEMPLE_OVERLAP = 6;
const JAW_SMOOTHING_PASSES = 30;
const CHEEK_SMOOTHING_PASSES = 16;
const JAW_POINT_SPACING = 1.6;

const CHIN_HALF_WIDTH = 15;
/** A ray within the angle of this cosine of straight down meets the jaw, however far the head is raised. */
const MIN_JAW_COSINE = 0.5;

/** Returns the points of a clockwise curve that lie on its convex hull. */
function getConvexHull(points) {
    const hull = [];
    for (const point of points) {
        while (hull.length > 1) {
            const first = hull[hull.length - 2];
            const second = hull[hull.length - 1];
            if ((second.x - first.x) * (point.y - second.y) > (second.y - first.y) * (point.x - second.x)) {
                break;
            }
            hull.pop();
        }
        hull.push(point);
    }
    return hull;
}

/** The jaw keeps the mesh's shape and takes only its broad position from `offsets`. The hairline follows them. */
function getEdgeRadii(rays, offsets, step) {
    const jawOffsets = smoothSeries(offsets, JAW_SMOOTHING_PASSES / step ** 2, true);
    return rays.map(
        ({ meshRadius, scalpShare }, index) =>
            meshRadius + interpolateValues(jawOffsets[index], offsets[index], scalpShare),
    );
}

/** Shadows and stray hair make the cheeks and temples concave. They are convex on every face. */
function roundCheeks(rays, edgeRadii, { landmarks, step }) {
    const browY = getBrowY(landmarks);
    const lowerPoints = rays
        .map((ray, index) => getRayPoint(ray, edgeRadii[index]))
        .filter(({ y }, index) => y > browY && !rays[index].isProfile);
    const cheeks = SIDES.map(({ direction }) =>
        getConvexHull(lowerPoints.filter(({ x }) => direction * x > CHIN_HALF_WIDTH)),
    );
    const radii = getEnvelope(rays, cheeks).map((radius, index) => Math.max(radius, edgeRadii[index]));
    const smoothedRadii = smoothSeries(radii, CHEEK_SMOOTHING_PASSES / step ** 2, true);
    return rays.map(({ isProfile, scalpShare }, index) =>
        interpolateValues(smoothedRadii[index], radii[index], isProfile ? 1 : scalpShare),
    );
}

/** Returns the first and last ray index of the hairline. It includes the temples, which leaves no corner above them. */
function findHairlineRange(rays, step) {
    const isHairline = rays.map((ray) => isUpward(ray) || (ray.y < MIN_JAW_COSINE && ray.scalpShare > 0));
    const getOverlap = (index) => (rays[index].isProfile ? 1 : Math.round(TEMPLE_OVERLAP / step));
    const [first, last] = [isHairline.indexOf(true), isHairline.lastIndexOf(true)];
    return [first - getOverlap(first), last + getOverlap(last)];
}

/** Turns the result of traceSkinEdge into `{ leftJaw, hairline, rightJaw }`, clockwise curves that share their ends. */
export function smoothSkinEdge({ rays, offsets }, face) {
    const { step } = face;
    const edgeRadii = getEdgeRadii(rays, filterMedian(offsets, Math.round(MEDIAN_RADIUS / step)), step);
    const points = roundCheeks(rays, edgeRadii, face).map((radius, index) => getRayPoint(rays[index], radius));
    const [startIndex, endIndex] = findHairlineRange(rays, step);
    return {
        leftJaw: interpolateSpline(points.slice(0, startIndex + 1), JAW_POINT_SPACING * step),
        hairline: smoothHairline(points.slice(startIndex, endIndex + 1)),
        rightJaw: interpolateSpline(points.slice(endIndex), JAW_POINT_SPACING * step),
    };
}

/** Returns the outline of the visible skin, and the `strands` of hair that leave it. */
export function closeSkin({ leftJaw, rightJaw }, { points, strands }, { rays }) {
    return { ...createOutline(rays, [...leftJaw, ...points, ...rightJaw.slice(1)]), strands };
}
