import { getRamp, interpolateValues } from '../../../../utilities/math/series';
import { reverseCurve } from '../../../drawing/shapes';
import { getEnvelope } from '../../featureKit/rays';
import { getBrowY, LIPS, MIDLINE, NOSE_RIDGE, orderSides, PROFILE_LINE, selectPoints, SIDES } from '../landmarks';
import { extendCheek } from '../outline/ears';

/** How far inside the rim of the mesh bangs may end, and how far outside it a bald head may. */
export const MAX_INSET = 30;
export const MAX_OUTSET = 60;
/** The same, in both directions, for the lower half of the face. */
const MAX_JAW_OFFSET = 7;
const FEATURE_MARGIN = 3;

// Heights, relative to the temple, over which a share rises from 0 to 1. Hair that hides the ear may hang over the
// cheek too.
const SCALP_RAMP = [0, -24];
const SHORT_HAIR_RAMP = [2, -8];
const LONG_HAIR_RAMP = [40, 0];

const BROW_LINE = [...reverseCurve(SIDES[0].browTop), ...SIDES[1].browTop];

/** Returns the index lists of the curves that bound the face. On a turned head, the cheek hides the far jaw. */
function listRimCurves({ yaw, profileDirection }) {
    const [nearSide, farSide] = orderSides(yaw);
    return [nearSide.meridians[0], ...(profileDirection ? [PROFILE_LINE] : [MIDLINE, ...farSide.meridians])];
}

/**
 * Adds to each ray what the mesh knows about the edge of the skin. The ray leaves the mesh at `meshRadius`. The edge
 * lies between `minRadius` and `maxRadius`, and dark pixels up to `featureRadius` are brows or glasses. `hairShare`
 * rises from 0 on the jaw to 1 where hair may bound the skin, and `scalpShare` does so above the temples.
 */
export function limitRays(face, ears, lenses) {
    const { rays, landmarks, visibleSides, profileDirection } = face;
    const selectCurves = (indexLists) => indexLists.map((indexes) => selectPoints(landmarks, indexes));
    const rim = [...selectCurves(listRimCurves(face)), ...ears.map((ear) => extendCheek(ear, landmarks))];
    const core = selectCurves([
        ...(profileDirection ? [] : [NOSE_RIDGE, LIPS.outerLower]),
        ...visibleSides.map(({ eyeSocket }) => eyeSocket),
    ]);
    const meshRadii = getEnvelope(rays, rim);
    const coreRadii = getEnvelope(rays, [...core, ...lenses]);
    const browRadii = getEnvelope(rays, selectCurves([BROW_LINE]));
    const [left, right] = SIDES.map((side) => {
        const ear = ears.find((candidate) => candidate.side === side);
        const isProfile = side.direction === profileDirection;
        const templeY = isProfile ? getBrowY(landmarks) : (ear?.top ?? landmarks[side.tragus]).y;
        return { ear, isProfile, templeY, hairRamp: ear || isProfile ? SHORT_HAIR_RAMP : LONG_HAIR_RAMP };
    });

    return rays.map(({ x, y }, index) => {
        const { ear, isProfile, templeY, hairRamp } = x < 0 ? left : right;
        const meshRadius = meshRadii[index];
        const edgeY = y * meshRadius;
        const scalpShare = getRamp(edgeY - templeY, SCALP_RAMP[0], SCALP_RAMP[1]);
        const hairShare = getRamp(edgeY - templeY, hairRamp[0], hairRamp[1]);
        const jawOffset = isProfile || (ear && edgeY < ear.bottom.y) ? face.step : MAX_JAW_OFFSET;

        const coreRadius = Math.min(meshRadius, coreRadii[index]);
        const minRadius = Math.max(coreRadius, meshRadius - interpolateValues(jawOffset, MAX_INSET, hairShare));
        const maxRadius = meshRadius + interpolateValues(jawOffset, MAX_OUTSET, scalpShare * scalpShare);
        const featureRadius = Math.min(meshRadius - 1, Math.max(coreRadius, browRadii[index]) + FEATURE_MARGIN);
        return { x, y, meshRadius, minRadius, maxRadius, featureRadius, hairShare, scalpShare, isProfile };
    });
}
