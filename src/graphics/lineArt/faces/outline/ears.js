import { createRange, findBest, getMean, getRamp, interpolateValues } from '../../../../utilities/math/series';
import { getDirection } from '../../../drawing/curves';
import { createShape } from '../../../drawing/shapes';
import { selectPoints } from '../landmarks';

// The mesh has no ears, so this shape is fitted to the pixels beside it. In it, x runs from the ear's outermost point
// (0) to its root (1), and y from its top (-1) to its lobe (1).
// prettier-ignore
const RIM = createShape([
    [1.05, -0.35], [0.82, -0.82], [0.47, -1], [0.13, -0.82], [0, -0.35],
    [0.1, 0.18], [0.36, 0.62], [0.64, 0.94], [0.92, 1], [1.15, 0.82],
]);
// prettier-ignore
const FOLD = createShape([[0.7, -0.48], [0.48, -0.66], [0.28, -0.4], [0.35, 0.05], [0.6, 0.45]]);
/** From each point of the rim to a pixel outside the ear, for an ear on the right. */
const RIM_NORMALS = RIM.slice(1, -1).map((_, index) => {
    const { x, y } = getDirection(RIM[index], RIM[index + 2]);
    return { x: 1.6 * y, y: 1.6 * x };
});

const MAX_WIDTH = 20;
/** A narrower ear would be filled by its own outline. */
const MIN_DRAWN_REACH = 8.5;
const TYPICAL_RADIUS = 15;
const TYPICAL_SHIFT = 3;
/** The confidence that an ear needs alone, and beside a sure one on the other side. */
const MIN_CONFIDENCE = 0.91;
const MIN_PAIRED_CONFIDENCE = 0.7;

/** `reach` is how far the ear stands out from the tragus, `shift` how far below it its middle is. */
function placeShape(shape, { direction, tragus, reach, shift, radius }) {
    const width = Math.min(MAX_WIDTH, reach + 3);
    return shape.map(({ x, y }) => ({
        x: tragus.x + direction * (reach - width * x),
        y: tragus.y + shift + radius * y,
    }));
}

/** An ear is as red as the cheek or redder, and often in shade. Fair hair is yellower. */
function createFleshSampler(cheekPoints, { patch, skinMap }) {
    const [lightness, redness, yellowness] = patch.getMedianColor(cheekPoints);
    return (x, y) => {
        const lightnessGain = patch.getLightness(x, y) - lightness;
        const rednessGain = patch.getRedness(x, y) - redness;
        const hueGain = rednessGain - 1.3 * (patch.getYellowness(x, y) - yellowness);
        const flesh = Math.min(
            1,
            2.25 + 6 * lightnessGain,
            2.2 - 10 * lightnessGain,
            1.4 + 20 * rednessGain,
            1.2 + 20 * hueGain,
        );
        return flesh > 0 ? flesh * skinMap.getMask(x, y) : 0;
    };
}

/** A fit can stop at a fold of an ear that sticks out. This widens it if flesh continues to a bulge of the silhouette. */
function extendToSilhouette(ear, getFlesh, { getMask }) {
    const { direction, tragus, shift, radius } = ear;
    const getX = (reach) => tragus.x + direction * reach;
    const y = tragus.y + shift - radius / 2;
    const reach = createRange(ear.reach, ear.reach + 14).find((distance) => getMask(getX(distance), y) < 0.5);
    const isBulge =
        reach > ear.reach + 4 && [-1.2, 1.8].every((share) => getMask(getX(reach - 4), y + share * radius) < 0.5);
    return isBulge && getFlesh(getX(reach - 3), y) > 0 ? { ...ear, reach } : ear;
}

function fitEar(side, expectedReach, face) {
    const { landmarks, patch, skinMap } = face;
    const { direction } = side;
    const tragus = landmarks[side.tragus];
    const getFlesh = createFleshSampler(selectPoints(landmarks, side.cheek), face);

    function rateEar(ear) {
        const ratings = placeShape(RIM.slice(1, -1), ear).map(({ x, y }, index) => {
            const dx = direction * RIM_NORMALS[index].x;
            const dy = RIM_NORMALS[index].y;
            const inside = getFlesh(x - dx, y - dy);
            return (
                inside &&
                inside * (0.5 - 0.5 * getFlesh(x + dx, y + dy) + 2.5 * Math.min(0.2, patch.getEdge(x, y, dx, dy)))
            );
        });
        return getMean(ratings) - 0.0008 * ((ear.reach - expectedReach) ** 2 + (ear.shift - TYPICAL_SHIFT) ** 2 / 2);
    }

    const candidates = createRange(Math.max(6, 0.85 * expectedReach - 1), expectedReach + 10, 2.7).flatMap((reach) =>
        [-12, -6, 0, 6].map((offset) => ({
            direction,
            tragus,
            reach,
            shift: TYPICAL_SHIFT + offset,
            radius: TYPICAL_RADIUS,
        })),
    );
    let best = findBest(candidates, rateEar);
    for (const name of ['shift', 'radius', 'reach']) {
        const ear = best.item;
        best = findBest(
            [0, -2, 2].map((offset) => ({ ...ear, [name]: ear[name] + offset })),
            rateEar,
        );
    }

    const { score } = best;
    const ear = extendToSilhouette(best.item, getFlesh, skinMap);
    const [rim, fold] = [RIM, FOLD].map((shape) =>
        placeShape(shape, { ...ear, reach: Math.max(MIN_DRAWN_REACH, ear.reach) }),
    );
    const flesh = getMean(placeShape(FOLD, ear).map(({ x, y }) => getFlesh(x, y)));
    // With background beside and below the ear, no long hair can hide it. A turned head shows its near ear more often.
    const outsideX = tragus.x + direction * (ear.reach + 6);
    const exposure = 1 - Math.max(skinMap.getMask(outsideX, tragus.y), skinMap.getMask(outsideX, tragus.y + 24));
    const confidence =
        score +
        0.5 * flesh +
        0.35 * exposure +
        interpolateValues(-0.15, 0, getRamp(expectedReach, 4.5, 8)) +
        0.5 * getRamp(expectedReach, 16, 24);
    return { side, rim, fold, root: [rim[0], rim[rim.length - 1]], confidence };
}

export function measureEars(face) {
    const ears = face.visibleSides.flatMap((side) => {
        const expectedReach = Math.min(25, 9 - 0.36 * side.direction * face.yaw);
        return expectedReach > 4.5 ? [fitEar(side, expectedReach, face)] : [];
    });
    const hasSureEar = ears.some(({ confidence }) => confidence > MIN_CONFIDENCE + 0.1);
    return ears.filter(({ confidence }) => confidence > (hasSureEar ? MIN_PAIRED_CONFIDENCE : MIN_CONFIDENCE));
}
