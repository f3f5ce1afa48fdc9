import { getDirection, interpolateSpline } from '../../drawing/curves';
import { selectPoints } from './landmarks';
import { getDepth } from './rays';
import { createRange, findBest, getMean } from './series';
import { findNearestIndex, reverseCurve } from './shapes';

// The shape of an ear as [depth, height]: depth runs from its outermost point (0) to its root (1), and height from its
// top (-1) to its lobe (1).
const RIM = [
    [1.1, -0.45],
    [0.8, -0.85],
    [0.45, -1],
    [0.13, -0.82],
    [0, -0.38],
    [0.12, 0.15],
    [0.4, 0.6],
    [0.68, 0.94],
    [0.95, 1],
    [1.3, 0.85],
];
const FOLD = [
    [0.72, -0.5],
    [0.48, -0.68],
    [0.3, -0.42],
    [0.38, 0.03],
    [0.62, 0.42],
];
const MAX_WIDTH = 21;

function placeShape(shape, { direction, tragus, reach, shift, radius }) {
    const width = Math.min(MAX_WIDTH, reach + 4);
    return shape.map((point) => ({
        x: tragus.x + direction * (reach - width * point[0]),
        y: tragus.y + shift + radius * point[1],
    }));
}

function measureEar(side, { landmarks, patch, skinMap, yaw }) {
    const { direction } = side;
    const tragus = landmarks[side.tragus];
    const [lightness, redness, yellowness] = patch.getMedianColor(selectPoints(landmarks, side.cheek));
    // An ear is as red as the cheek or redder, and often in shade. Fair hair is yellower.
    function getFlesh(x, y) {
        const rednessGain = patch.getRedness(x, y) - redness;
        const lightnessGain = patch.getLightness(x, y) - lightness;
        const hueGain = rednessGain - 1.3 * (patch.getYellowness(x, y) - yellowness);
        const flesh = Math.min(
            1,
            (lightnessGain + 0.36) / 0.16,
            (0.22 - lightnessGain) / 0.1,
            (rednessGain + 0.07) / 0.05,
            (hueGain + 0.06) / 0.05,
        );
        return flesh > 0 ? flesh * skinMap.getMask(x, y) : 0;
    }
    function rateEar(ear) {
        const rim = placeShape(RIM, ear);
        let score = 0;
        for (let index = 1; index < rim.length - 1; index += 1) {
            const { x, y } = rim[index];
            const tangent = getDirection(rim[index - 1], rim[index + 1]);
            const dx = 1.6 * direction * tangent.y;
            const dy = -1.6 * direction * tangent.x;
            const inside = Math.min(getFlesh(x - dx, y - dy), 1);
            score += inside * (0.5 * (1 - getFlesh(x + dx, y + dy)) + 2.5 * Math.min(0.2, patch.getEdge(x, y, dx, dy)));
        }
        return score / (rim.length - 2) - 0.0008 * (ear.reach - expectedReach) ** 2 - 0.0006 * (ear.shift - 3) ** 2;
    }
    const expectedReach = Math.min(26, 9 - 0.36 * direction * yaw);
    if (expectedReach < 3) {
        return null;
    }
    const candidates = createRange(Math.max(5, expectedReach - 6), expectedReach + 12, 2.5).flatMap((reach) =>
        createRange(-6, 12, 4.5).map((shift) => ({ direction, tragus, reach, shift, radius: 15 })),
    );
    const coarse = findBest(candidates, rateEar).item;
    const { item: ear, score } = findBest(
        [-2, 0, 2].flatMap((dy) => [13, 15, 17.5].map((radius) => ({ ...coarse, radius, shift: coarse.shift + dy }))),
        rateEar,
    );
    const fold = placeShape(FOLD, ear);
    const flesh = getMean(fold.map(({ x, y }) => getFlesh(x, y)));
    const exposure =
        1 -
        Math.max(
            skinMap.getMask(tragus.x + direction * (ear.reach + 6), tragus.y - 3),
            skinMap.getMask(tragus.x + direction * (ear.reach + 2), tragus.y + 24),
        );
    const confidence = score + 0.5 * flesh + 0.4 * exposure + 0.008 * (expectedReach - 10);
    return confidence > 0.9 ? { direction, side, rim: placeShape(RIM, ear), fold, reach: ear.reach } : null;
}

export const measureEars = (face) => face.visibleSides.map((side) => measureEar(side, face)).filter(Boolean);

/** Returns the `contour` around the skin and the ears, and the `cheekLines` that pass in front of the ears. */
export function attachEars(skin, ears) {
    const contour = [...skin.contour];
    const cheekLines = [];
    const folds = [];
    for (const { direction, rim, fold, reach } of ears) {
        const points = interpolateSpline(direction < 0 ? reverseCurve(rim) : rim, 1.5).filter(
            (point) => getDepth(skin, point) < -0.5,
        );
        if (points.length > 8) {
            const [startIndex, endIndex] = [points[0], points[points.length - 1]].map((point) =>
                findNearestIndex(contour, point),
            );
            const root = contour.slice(startIndex, endIndex + 1);
            contour.splice(startIndex + 1, endIndex - startIndex - 1, ...points);
            cheekLines.push(...(reach < 19 ? [root] : []));
            folds.push(fold.filter((point) => getDepth(skin, point) < -1));
        }
    }
    return { contour, cheekLines, folds: folds.filter((fold) => fold.length > 2) };
}
