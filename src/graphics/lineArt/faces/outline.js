import { interpolateSpline, smoothCurve } from '../../drawing/curves';
import { findCheapestPath } from './cheapestPath';
import { shapeHairline } from './hairline';
import { FOREHEAD_TOP, LIPS, MIDLINE, NOSE_RIDGE, selectPoints, SIDES } from './landmarks';
import { createOutline, getEnvelope, getRayPoint } from './rays';
import { createRange, getRamp, interpolateValues, smoothSeries } from './series';

const JAW = { skinWeight: 0.06, edgeWeight: 6, meshWeight: 0.014, stepCost: 0.5 };
const HAIRLINE = { skinWeight: 0.35, edgeWeight: 6, meshWeight: 0.0008, stepCost: 0.3 };
const FORBIDDEN = 1e3;

function rateRay(ray, offsets, { patch, skinMap, step }) {
    const { meshRadius, minRadius, maxRadius, featureRadius, freedom } = ray;
    const skinWeight = interpolateValues(JAW.skinWeight, HAIRLINE.skinWeight, freedom);
    const edgeWeight = interpolateValues(JAW.edgeWeight, HAIRLINE.edgeWeight, freedom);
    const meshWeight = interpolateValues(JAW.meshWeight, HAIRLINE.meshWeight, freedom);
    const smoothLimit = 1.7 * skinMap.skinRoughness + 0.025;
    const costs = new Float32Array(offsets.length).fill(FORBIDDEN);
    let insideCost = 0;
    let barrier = 0;
    for (let column = 0; column < offsets.length && meshRadius + offsets[column] <= maxRadius; column += 1) {
        const offset = offsets[column];
        const radius = meshRadius + offset;
        if (radius < minRadius) {
            continue;
        }
        const x = ray.x * radius;
        const y = ray.y * radius;
        let edge = 0;
        if (radius > featureRadius) {
            const mask = skinMap.getMask(x, y);
            const roughness =
                freedom *
                getRamp(
                    Math.min(skinMap.getRoughness(x, y), skinMap.getRoughness(x - 3 * ray.x, y - 3 * ray.y)),
                    smoothLimit,
                    2.2 * smoothLimit,
                );
            const hair = 0.65 - 2 * skinMap.getSkin(x, y) * mask + 1.1 * roughness + 1 - mask;
            insideCost += step * skinWeight * (hair + barrier);
            barrier = Math.min(1.6, barrier + step * (offset > 0 ? 0.2 : 0.1) * Math.max(roughness, hair - 0.15));
            edge = Math.min(0.16, patch.getEdge(x, y, ray.x, ray.y));
        } else {
            insideCost += step * skinWeight * (0.1 - skinMap.getSkin(x, y));
        }
        costs[column] = insideCost - edgeWeight * edge + meshWeight * offset * offset;
    }
    return costs;
}

export function measureOutline(face, ears, lenses) {
    const { landmarks, visibleSides, yaw, step } = face;
    const getRadii = (curves, others = []) =>
        getEnvelope(face.rays, [...curves.map((indexes) => selectPoints(landmarks, indexes)), ...others]);
    const earRoots = ears.map(({ rim }) => [rim[0], rim[rim.length - 1]]);
    const cheeks = ears.map(({ side }, index) => [
        landmarks[side.meridians[0][5]],
        ...interpolateSpline([...earRoots[index], landmarks[side.jawAngle], landmarks[side.meridians[0][14]]], 4),
    ]);
    const meshRadii = getRadii([MIDLINE, ...SIDES.flatMap(({ meridians }) => meridians)], cheeks);
    const coreRadii = getRadii(
        [NOSE_RIDGE, LIPS.outerUpper, LIPS.outerLower, ...visibleSides.map(({ eyeSocket }) => eyeSocket)],
        lenses,
    );
    const browRadii = getRadii(SIDES.map(({ browTop }) => browTop));
    const rays = face.rays.map(({ x, y }, index) => {
        const side = SIDES[x < 0 ? 0 : 1];
        const ear = ears.find((candidate) => candidate.side === side);
        const meshRadius = meshRadii[index];
        const meshY = y * meshRadius;
        const profileShare = getRamp(side.direction * yaw, 25, 45);
        const tragusY = landmarks[side.tragus].y;
        const templeY = ear
            ? ear.rim[0].y
            : interpolateValues(tragusY - 6, landmarks[FOREHEAD_TOP].y + 12, profileShare);
        const scalpShare = getRamp(meshY, templeY, templeY - 24);
        const freedom =
            ear || profileShare > 0.5
                ? getRamp(meshY, templeY + 2, templeY - 8)
                : getRamp(meshY, tragusY + 38, tragusY - 5);
        return {
            x,
            y,
            meshRadius,
            freedom,
            isHairline: scalpShare > 0,
            minRadius: Math.max(
                Math.min(coreRadii[index], meshRadius - 2),
                meshRadius - interpolateValues(10 - 7 * profileShare, 30, freedom),
            ),
            maxRadius:
                meshRadius + interpolateValues(ear && Math.abs(meshY - ear.rim[5].y) < 16 ? 2 : 6, 54, scalpShare ** 2),
            featureRadius: Math.min(meshRadius - 1, Math.max(coreRadii[index], browRadii[index]) + 3),
        };
    });
    const offsets = createRange(-30, 54, step);
    const costs = rays.map((ray) => rateRay(ray, offsets, face));
    const path = findCheapestPath(
        costs,
        (index) => interpolateValues(JAW.stepCost, HAIRLINE.stepCost, rays[index].freedom) / step,
    ).map((column) => offsets[column]);
    const startIndex = rays.findIndex((ray) => ray.isHairline);
    const endIndex = rays.map((ray) => ray.isHairline).lastIndexOf(true) + 1;
    const jawIndexes = createRange(endIndex, rays.length + startIndex - 1).map((index) => index % rays.length);
    const jawOffsets = smoothSeries(
        jawIndexes.map((index) => path[index]),
        30 / step ** 2,
    );
    const getPoint = (index, offset) => getRayPoint(rays[index], rays[index].meshRadius + offset);
    const jaw = smoothCurve(
        jawIndexes.map((rayIndex, index) => getPoint(rayIndex, jawOffsets[index])),
        (visibleSides.length > 1 ? 1.8 : 0.6) / step,
    );
    const hairline = createRange(startIndex, endIndex - 1).map((index) => getPoint(index, path[index]));
    const { points, strands } = shapeHairline([jaw[jaw.length - 3], ...hairline, jaw[2]], face);
    return {
        ...createOutline(face.rays, [...jaw.slice(jaw.length >> 1, -3), ...points, ...jaw.slice(3, jaw.length >> 1)]),
        strands,
    };
}
