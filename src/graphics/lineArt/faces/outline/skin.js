import {
    createRange,
    filterMedian,
    getMedian,
    interpolateValues,
    smoothSeries,
} from '../../../../utilities/math/series';
import { interpolateSpline, smoothCurve } from '../../../drawing/curves';
import { createOutline, getEnvelope, getRayPoint } from '../../featureKit/rays';
import { NOSE_ROOT, SIDES } from '../landmarks';
import { smoothHairline } from './hairline';
import { styleHairline } from './hairstyle';
import { limitRays } from './rayLimits';
import { findSkinEdge } from './skinEdge';

const JAW_SMOOTHING_PASSES = 30;
const CHEEK_SMOOTHING_PASSES = 16;
/** The distances from the skin's edge at which the silhouette is looked for. */
const SCALP_GAPS = createRange(0, 22, 2);
const MAX_BALD_GAP = 9;

/** On a bald or shaved head the skin ends just short of the silhouette. This moves its edge onto the silhouette. */
function extendOverScalp(offsets, rays, { getMask }) {
    const gaps = rays.map(({ x, y, meshRadius, scalpShare }, index) => {
        const radius = meshRadius + offsets[index];
        const isOutside = (gap) => getMask(x * (radius + gap), y * (radius + gap)) < 0.5;
        return (scalpShare === 1 ? SCALP_GAPS.find(isOutside) : null) ?? Infinity;
    });
    const isBald = getMedian(gaps.filter((_, index) => rays[index].y < -0.8)) < MAX_BALD_GAP;
    return offsets.map((offset, index) => offset + (isBald && gaps[index] < Infinity ? gaps[index] : 0));
}

/** Returns the points of a clockwise curve that lie on its convex hull. */
function removeDents(points) {
    const hull = [];
    for (const point of points) {
        while (hull.length > 1) {
            const [first, second] = [hull[hull.length - 2], hull[hull.length - 1]];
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
        ({ meshRadius, isProfile, scalpShare }, index) =>
            meshRadius + interpolateValues(jawOffsets[index], offsets[index], isProfile ? 0.3 : scalpShare),
    );
}

/** Shadows and stray hair dent the cheeks and temples, which are round on every face. */
function roundCheeks(rays, edgeRadii, { landmarks, step }) {
    const browY = landmarks[NOSE_ROOT].y - 14;
    const lowerPoints = rays
        .map((ray, index) => getRayPoint(ray, edgeRadii[index]))
        .filter(({ y }, index) => y > browY && !rays[index].isProfile);
    const cheeks = SIDES.map(({ direction }) => removeDents(lowerPoints.filter(({ x }) => direction * x > 15)));
    const radii = getEnvelope(rays, cheeks).map((radius, index) => Math.max(radius, edgeRadii[index]));
    const smoothedRadii = smoothSeries(radii, CHEEK_SMOOTHING_PASSES / step ** 2, true);
    return rays.map(({ isProfile, scalpShare }, index) =>
        interpolateValues(smoothedRadii[index], radii[index], isProfile ? 1 : scalpShare),
    );
}

/** Returns the first and last ray index of the hairline. It includes the temples, which leaves no kink above them. */
function findHairlineRange(rays, step) {
    const isHairline = rays.map(({ y, scalpShare }) => y < -0.8 || (y < 0.5 && scalpShare > 0));
    const getOverlap = (index) => (rays[index].isProfile ? 1 : Math.round(6 / step));
    const [first, last] = [isHairline.indexOf(true), isHairline.lastIndexOf(true)];
    return [first - getOverlap(first), last + getOverlap(last)];
}

/** Returns the outline of the visible skin, and the `strands` of hair that leave it. */
export function measureSkin(face, ears, lenses) {
    const { step, skinMap } = face;
    const rays = limitRays(face, ears, lenses);
    const offsets = filterMedian(extendOverScalp(findSkinEdge(rays, face), rays, skinMap), Math.round(5 / step));
    const radii = roundCheeks(rays, getEdgeRadii(rays, offsets, step), face);
    const points = rays.map((ray, index) => getRayPoint(ray, radii[index]));

    const [startIndex, endIndex] = findHairlineRange(rays, step);
    const hairline = styleHairline(smoothHairline(points.slice(startIndex, endIndex + 1)), face);
    const [leftJaw, rightJaw] = [points.slice(0, startIndex + 1), points.slice(endIndex)].map((jaw) =>
        interpolateSpline(smoothCurve(jaw, 0.6), 1.6 * step),
    );
    const contour = [...leftJaw.slice(0, -1), ...hairline.points, ...rightJaw.slice(1)];
    return { ...createOutline(rays, contour), strands: hairline.strands };
}
