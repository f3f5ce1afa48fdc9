import { getRamp, interpolateValues } from '../../../../utilities/math/series';
import { interpolateSpline } from '../../../drawing/curves';
import { reverseCurve } from '../../../drawing/shapes';
import { getEnvelope, moveOutward } from '../../featureKit/rays';
import { FOREHEAD_TOP, LIPS, MIDLINE, NOSE_RIDGE, selectPoints, SIDES } from '../landmarks';

/** How far inside the rim of the mesh bangs may end, and how far outside it a bald head may. */
export const MAX_INSET = 30;
export const MAX_OUTSET = 54;
/** The same for the lower half of the face. */
const INSETS = { jaw: 8, profile: 3 };
const OUTSETS = { jaw: 6, besideEar: 1.5 };

/** The mesh ends in front of the ear, so the cheek is extended to the ear's root. */
function createCheek({ side, root }, landmarks) {
    const gap = Math.max(0, side.direction * (root[1].x - landmarks[side.tragus].x));
    const jaw = selectPoints(landmarks, side.lowerJaw).map((point, index) =>
        moveOutward(point, gap * (0.8 - 0.35 * index)),
    );
    return [landmarks[side.temple], ...interpolateSpline([...root, ...jaw], 4)];
}

/** Tells which part of the head's edge lies at height `y` on `side`. */
function classifyEdge(y, side, ear, { landmarks, yaw }) {
    const profileShare = getRamp(side.direction * yaw, 25, 45);
    const isProfile = profileShare > 0.5;
    const tragusY = landmarks[side.tragus].y;
    const templeY = ear?.root[0].y ?? interpolateValues(tragusY - 6, landmarks[FOREHEAD_TOP].y + 12, profileShare);
    const scalpShare = getRamp(y, templeY, templeY - 24);
    // Hair that hides the ear may hang over the cheek too.
    const hairShare = ear || isProfile ? getRamp(y, templeY + 2, templeY - 8) : getRamp(y, tragusY + 38, tragusY - 5);
    const lowerInset = interpolateValues(INSETS.jaw, INSETS.profile, profileShare);
    const lowerOutset = ear && y < ear.root[1].y ? OUTSETS.besideEar : OUTSETS.jaw;
    return {
        isProfile,
        scalpShare,
        hairShare,
        inset: interpolateValues(lowerInset, MAX_INSET, hairShare),
        outset: interpolateValues(lowerOutset, MAX_OUTSET, scalpShare ** 2),
    };
}

/**
 * Adds to each ray what the mesh knows about the edge of the skin. The ray leaves the mesh at `meshRadius`, which on a
 * turned head is the cheek or the profile, not the hidden jaw. The edge lies between `minRadius` and `maxRadius`, and
 * dark pixels up to `featureRadius` are brows or glasses. `hairShare` rises from 0 on the jaw to 1 where hair may bound
 * the skin, and `scalpShare` does so above the temples.
 */
export function limitRays(face, ears, lenses) {
    const { rays, landmarks, visibleSides, yaw } = face;
    const selectCurves = (indexLists) => indexLists.map((indexes) => selectPoints(landmarks, indexes));
    const [nearSide, farSide] = yaw > 0 ? SIDES : reverseCurve(SIDES);
    const rim = selectCurves([MIDLINE, nearSide.meridians[0], ...farSide.meridians]);
    const core = selectCurves([NOSE_RIDGE, LIPS.outerLower, ...visibleSides.map(({ eyeSocket }) => eyeSocket)]);
    const meshRadii = getEnvelope(rays, [...rim, ...ears.map((ear) => createCheek(ear, landmarks))]);
    const coreRadii = getEnvelope(rays, [...core, ...lenses]);
    const browRadii = getEnvelope(rays, selectCurves([[...reverseCurve(SIDES[0].browTop), ...SIDES[1].browTop]]));

    return rays.map(({ x, y }, index) => {
        const side = SIDES[x < 0 ? 0 : 1];
        const ear = ears.find((candidate) => candidate.side === side);
        const meshRadius = meshRadii[index];
        const { isProfile, scalpShare, hairShare, inset, outset } = classifyEdge(y * meshRadius, side, ear, face);
        const minRadius = Math.max(Math.min(coreRadii[index] + 1, meshRadius - 1), meshRadius - inset);
        const maxRadius = meshRadius + outset;
        const featureRadius = Math.min(meshRadius - 1, Math.max(coreRadii[index], browRadii[index]) + 3);
        return { x, y, meshRadius, minRadius, maxRadius, featureRadius, hairShare, scalpShare, isProfile };
    });
}
