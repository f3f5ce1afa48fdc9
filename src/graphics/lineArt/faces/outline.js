import { interpolateSpline, smoothCurve } from '../../drawing/curves';
import { smoothHairline } from './hairline';
import { styleHairline } from './hairstyle';
import { FOREHEAD_TOP, LIPS, MIDLINE, NOSE_RIDGE, NOSE_ROOT, selectPoints, SIDES } from './landmarks';
import { createOutline, getEnvelope, getRayPoint, moveOutward } from './rays';
import { createRange, filterMedian, getMedian, getRamp, interpolateValues, smoothSeries } from './series';
import { reverseCurve } from './shapes';
import { findSkinEdge, MAX_INSET, MAX_OUTSET } from './skinEdge';

const SCALP_GAPS = createRange(0, 22, 2);
const MAX_BALD_GAP = 9;

/** The mesh ends in front of the ear, so the cheek is extended to the ear's root. */
function createCheek({ side, root }, landmarks) {
    const gap = Math.max(0, side.direction * (root[1].x - landmarks[side.tragus].x));
    const jaw = selectPoints(landmarks, side.lowerJaw).map((point, index) =>
        moveOutward(point, gap * (0.8 - 0.35 * index)),
    );
    return [landmarks[side.temple], ...interpolateSpline([...root, ...jaw], 4)];
}

/** Adds to each ray what the mesh knows about the edge of the skin on it: see findSkinEdge. */
function constrainRays({ rays, landmarks, visibleSides, yaw }, ears, lenses) {
    const getRadii = (indexLists, curves = []) =>
        getEnvelope(rays, [...indexLists.map((indexes) => selectPoints(landmarks, indexes)), ...curves]);
    const [nearSide, farSide] = yaw > 0 ? SIDES : reverseCurve(SIDES);
    const meshRadii = getRadii(
        [MIDLINE, nearSide.meridians[0], ...farSide.meridians],
        ears.map((ear) => createCheek(ear, landmarks)),
    );
    const coreRadii = getRadii(
        [NOSE_RIDGE, LIPS.outerLower, ...visibleSides.map(({ eyeSocket }) => eyeSocket)],
        lenses,
    );
    const browRadii = getRadii([[...reverseCurve(SIDES[0].browTop), ...SIDES[1].browTop]]);

    return rays.map(({ x, y }, index) => {
        const side = SIDES[x < 0 ? 0 : 1];
        const ear = ears.find((candidate) => candidate.side === side);
        const meshRadius = meshRadii[index];
        const meshY = y * meshRadius;
        const tragusY = landmarks[side.tragus].y;
        const profileShare = getRamp(side.direction * yaw, 25, 45);
        const templeY = ear
            ? ear.root[0].y
            : interpolateValues(tragusY - 6, landmarks[FOREHEAD_TOP].y + 12, profileShare);
        const scalpShare = getRamp(meshY, templeY, templeY - 24);
        // Hair that hides the ear may hang over the cheek too.
        const hairShare =
            ear || profileShare > 0.5
                ? getRamp(meshY, templeY + 2, templeY - 8)
                : getRamp(meshY, tragusY + 38, tragusY - 5);
        const inset = interpolateValues(8 - 5 * profileShare, MAX_INSET, hairShare);
        return {
            x,
            y,
            meshRadius,
            hairShare,
            scalpShare,
            isProfile: profileShare > 0.5,
            minRadius: Math.max(Math.min(coreRadii[index] + 1, meshRadius - 1), meshRadius - inset),
            maxRadius:
                meshRadius + interpolateValues(ear && meshY < ear.root[1].y ? 1.5 : 6, MAX_OUTSET, scalpShare ** 2),
            featureRadius: Math.min(meshRadius - 1, Math.max(coreRadii[index], browRadii[index]) + 3),
        };
    });
}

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

/** Returns the outline of the visible skin, and the `strands` of its bangs. */
export function measureSkin(face, ears, lenses) {
    const { step, landmarks } = face;
    const rays = constrainRays(face, ears, lenses);
    const offsets = filterMedian(extendOverScalp(findSkinEdge(rays, face), rays, face.skinMap), Math.round(5 / step));
    const jawOffsets = smoothSeries(offsets, 30 / step ** 2, true);
    const edgeRadii = rays.map(
        (ray, index) =>
            ray.meshRadius + interpolateValues(jawOffsets[index], offsets[index], ray.isProfile ? 0.3 : ray.scalpShare),
    );

    // Shadows and stray hair dent the cheeks and temples, which are round on every face.
    const browY = landmarks[NOSE_ROOT].y - 14;
    const cheeks = SIDES.map(({ direction }) =>
        removeDents(
            rays
                .map((ray, index) => getRayPoint(ray, edgeRadii[index]))
                .filter((point, index) => !rays[index].isProfile && direction * point.x > 15 && point.y > browY),
        ),
    );
    const cheekRadii = getEnvelope(rays, cheeks);
    const radii = edgeRadii.map((radius, index) => Math.max(radius, cheekRadii[index]));
    const roundRadii = smoothSeries(radii, 16 / step ** 2, true);
    const points = rays.map((ray, index) =>
        getRayPoint(
            ray,
            ray.isProfile ? radii[index] : interpolateValues(roundRadii[index], radii[index], ray.scalpShare),
        ),
    );

    const isScalp = rays.map((ray) => ray.scalpShare > 0);
    // The hairline is smoothed together with the temples, which leaves no kink where it meets them.
    const getOverlap = (index) => (rays[index].isProfile ? 1 : Math.round(6 / step));
    const [first, last] = [isScalp.indexOf(true), isScalp.lastIndexOf(true)];
    const [startIndex, endIndex] = [first - getOverlap(first), last + getOverlap(last)];
    const hairline = styleHairline(smoothHairline(points.slice(startIndex, endIndex + 1)), face);
    const smoothJaw = (part) => interpolateSpline(smoothCurve(part, 0.6), 1.6 * step);
    const contour = [
        ...smoothJaw(points.slice(0, startIndex + 1)).slice(0, -1),
        ...hairline.points,
        ...smoothJaw(points.slice(endIndex)).slice(1),
    ];
    return { ...createOutline(rays, contour), strands: hairline.strands };
}
