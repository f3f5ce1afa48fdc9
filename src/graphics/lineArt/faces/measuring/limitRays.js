import { getRamp, interpolateValues } from '../../../../utilities/math/series';
import { reverseCurve } from '../../../drawing/shapes';
import { getEnvelope } from '../../featureKit/rays';
import { FOREHEAD_TOP, LIPS, MIDLINE, NOSE_RIDGE, orderSides, selectPoints, SIDES } from '../landmarks';
import { extendCheek } from '../outline/ears';

/** How far inside the rim of the mesh bangs may end, and how far outside it a bald head may. */
export const MAX_INSET = 30;
export const MAX_OUTSET = 54;
/** The same for the lower half of the face. */
const JAW_INSET = 8;
const OUTSETS = { jaw: 6, besideEar: 1.5 };
/** Around the eyes, nose, mouth and lenses, which are always inside the skin, and around the brows. */
const MARGINS = { core: 1, brows: 3 };

/** Degrees of yaw over which the far edge of the face turns from a cheek into a profile. */
const PROFILE_YAWS = { start: 25, end: 45 };
/** The height of the temple where no ear marks it: on a cheek, and on a profile. */
const TEMPLE_OFFSETS = { fromTragus: -6, fromForeheadTop: 12 };
// Heights over which a share rises from 0 to 1. The first two are relative to the temple. The third is relative to the
// tragus: hair that hides the ear may hang over the cheek too.
const SCALP_RAMP = { start: 0, end: -24 };
const SHORT_HAIR_RAMP = { start: 2, end: -8 };
const LONG_HAIR_RAMP = { start: 38, end: -5 };

const BROW_LINE = [...reverseCurve(SIDES[0].browTop), ...SIDES[1].browTop];

const getShare = (value, { start, end }) => getRamp(value, start, end);

function describeSide(side, ears, { landmarks, yaw }) {
    const ear = ears.find((candidate) => candidate.side === side);
    const profileShare = getShare(side.direction * yaw, PROFILE_YAWS);
    const tragusY = landmarks[side.tragus].y;
    const meshTempleY = interpolateValues(
        tragusY + TEMPLE_OFFSETS.fromTragus,
        landmarks[FOREHEAD_TOP].y + TEMPLE_OFFSETS.fromForeheadTop,
        profileShare,
    );
    return { ear, isProfile: profileShare > 0.5, tragusY, templeY: ear ? ear.top.y : meshTempleY };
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
    const [nearSide, farSide] = orderSides(yaw);
    const rim = selectCurves([MIDLINE, nearSide.meridians[0], ...farSide.meridians]);
    const core = selectCurves([NOSE_RIDGE, LIPS.outerLower, ...visibleSides.map(({ eyeSocket }) => eyeSocket)]);
    const meshRadii = getEnvelope(rays, [...rim, ...ears.map((ear) => extendCheek(ear, landmarks))]);
    const coreRadii = getEnvelope(rays, [...core, ...lenses]);
    const browRadii = getEnvelope(rays, selectCurves([BROW_LINE]));
    const [left, right] = SIDES.map((side) => describeSide(side, ears, face));

    return rays.map(({ x, y }, index) => {
        const { ear, isProfile, tragusY, templeY } = x < 0 ? left : right;
        const meshRadius = meshRadii[index];
        const edgeY = y * meshRadius;
        const scalpShare = getShare(edgeY - templeY, SCALP_RAMP);
        const hairShare =
            ear || isProfile ? getShare(edgeY - templeY, SHORT_HAIR_RAMP) : getShare(edgeY - tragusY, LONG_HAIR_RAMP);
        const lowerOutset = ear && edgeY < ear.bottom.y ? OUTSETS.besideEar : OUTSETS.jaw;

        const maxCoreRadius = meshRadius - MARGINS.core;
        const coreRadius = Math.min(maxCoreRadius, coreRadii[index] + MARGINS.core);
        const minRadius = Math.max(coreRadius, meshRadius - interpolateValues(JAW_INSET, MAX_INSET, hairShare));
        const maxRadius = meshRadius + interpolateValues(lowerOutset, MAX_OUTSET, scalpShare * scalpShare);
        const featureRadius = Math.min(maxCoreRadius, Math.max(coreRadii[index], browRadii[index]) + MARGINS.brows);
        return { x, y, meshRadius, minRadius, maxRadius, featureRadius, hairShare, scalpShare, isProfile };
    });
}
