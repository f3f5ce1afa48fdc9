import { clamp } from '../../../../utilities/clamp';
import { filterMedian, interpolateValues, smoothSeries } from '../../../../utilities/math/series';
import { interpolateSpline } from '../../../drawing/curves';
import { createOutline, getEnvelope, getRayPoint, isUpward } from '../../featureKit/rays';
import { getBrowY, NOSE_ROOT, PROFILE_LINE, selectPoints, SIDES } from '../landmarks';
import { smoothHairline, smoothScalp } from './hairline';
import { spliceCurve } from './spliceCurve';

// These hold at a `step` of 1. The first two count rays.
const MEDIAN_RADIUS = 6;
const TEMPLE_OVERLAP = 6;
const JAW_SMOOTHING_PASSES = 30;
const CHEEK_SMOOTHING_PASSES = 16;
const OCCLUSION_SMOOTHING_PASSES = 7;
const JAW_POINT_SPACING = 1.6;

/** An edge that lies deeper inside the mesh is that of something in front of the face, such as hair or a scarf. */
const MAX_JAW_INSET = 4;
/** Without shading a forehead looks higher than it is. */
const HAIRLINE_INSET = 2.5;
const CHIN_HALF_WIDTH = 15;
/** The mesh gives a baby an adult's tapered jaw, so its cheeks are drawn this much fuller. */
const BABY_CHEEK_OUTSET = 2;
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
function getEdgeRadii(rays, offsets, hairlineInset, step) {
    const jawOffsets = smoothSeries(offsets, JAW_SMOOTHING_PASSES / step ** 2, true);
    return rays.map(({ meshRadius, scalpShare, isProfile }, index) => {
        const inset = isProfile ? 0 : clamp(offsets[index], 0, hairlineInset);
        return meshRadius + interpolateValues(jawOffsets[index], offsets[index] - inset, scalpShare);
    });
}

/** Shadows and stray hair make the cheeks and temples concave. They are convex on every face. */
function roundCheeks(rays, edgeRadii, { landmarks, step, youth }) {
    const browY = getBrowY(landmarks);
    const lowerPoints = rays
        .map((ray, index) => getRayPoint(ray, edgeRadii[index]))
        .filter(({ y }, index) => y > browY && !rays[index].isProfile);
    const cheeks = SIDES.map(({ direction }) =>
        getConvexHull(lowerPoints.filter(({ x }) => direction * x > CHIN_HALF_WIDTH)),
    );
    const radii = getEnvelope(rays, cheeks).map((radius, index) => Math.max(radius, edgeRadii[index]));
    const smoothedRadii = smoothSeries(radii, CHEEK_SMOOTHING_PASSES / step ** 2, true);
    return rays.map(({ x, y, isProfile, scalpShare }, index) => {
        const outset = youth * BABY_CHEEK_OUTSET * 3.5 * x ** 4 * Math.max(0, y);
        return interpolateValues(smoothedRadii[index] + outset, radii[index], isProfile ? 1 : scalpShare);
    });
}

/** Returns the first and last ray index of the hairline. It includes the temples, which leaves no corner above them. */
function findHairlineRange(rays, step) {
    const isHairline = rays.map((ray) => isUpward(ray) || (ray.y < MIN_JAW_COSINE && ray.scalpShare > 0));
    const getOverlap = (index) => (rays[index].isProfile ? 1 : Math.round(TEMPLE_OVERLAP / step));
    const [first, last] = [isHairline.indexOf(true), isHairline.lastIndexOf(true)];
    return [first - getOverlap(first), last + getOverlap(last)];
}

/**
 * Turns the `offsets` of traceSkinEdge into `{ leftJaw, hairline, rightJaw }`, clockwise curves that share their ends.
 * It `isOccluded` if something hides a cheek or the chin.
 */
export function smoothSkinEdge(rays, offsets, isBald, face) {
    const { step } = face;
    const steadyOffsets = filterMedian(offsets, Math.round(MEDIAN_RADIUS / step));
    // A thin thing in front of the face, such as a straw, is not cut out of it.
    const occlusions = filterMedian(offsets, Math.round((2 * MEDIAN_RADIUS) / step)).map(
        (offset, index) => (1 - rays[index].scalpShare) * Math.max(0, -offset - MAX_JAW_INSET),
    );
    const edgeRadii = getEdgeRadii(
        rays,
        steadyOffsets.map((offset, index) =>
            interpolateValues(Math.max(offset, -MAX_JAW_INSET), offset, rays[index].scalpShare),
        ),
        isBald ? 0 : HAIRLINE_INSET,
        step,
    );
    const depths = smoothSeries(occlusions, OCCLUSION_SMOOTHING_PASSES, true);
    const isOccluded = depths.some((depth) => depth > MAX_JAW_INSET);
    const points = roundCheeks(rays, edgeRadii, face).map((radius, index) =>
        getRayPoint(rays[index], radius - (isOccluded ? depths[index] : 0)),
    );
    const [startIndex, endIndex] = findHairlineRange(rays, step);
    return {
        isOccluded,
        leftJaw: interpolateSpline(points.slice(0, startIndex + 1), JAW_POINT_SPACING * step),
        hairline: (isBald ? smoothScalp : smoothHairline)(points.slice(startIndex, endIndex + 1)),
        rightJaw: interpolateSpline(points.slice(endIndex), JAW_POINT_SPACING * step),
    };
}

/** Returns the outline of the visible skin. The rays are too sparse for the nose and lips of a profile. */
export function closeSkin({ leftJaw, rightJaw }, hairline, face) {
    const contour = [...leftJaw, ...hairline, ...rightJaw.slice(1)];
    if (face.profileDirection) {
        const front = selectPoints(face.landmarks, PROFILE_LINE.slice(PROFILE_LINE.indexOf(NOSE_ROOT)));
        spliceCurve(contour, interpolateSpline(front, JAW_POINT_SPACING), face.profileDirection);
    }
    return createOutline(face.rays, contour);
}
