import { getRamp, interpolateValues } from '../../../../utilities/math/series';
import { getEnvelope, getRayPoint } from '../../featureKit/rays';
import { getBrowY, MIDLINE, orderSides, PROFILE_LINE, selectPoints, SIDES } from '../landmarks';
import { extendCheek } from '../outline/ears';

/** How far inside the rim of the mesh bangs or a scarf may end, and how far outside it a bald head may. */
export const MAX_INSET = 40;
export const MAX_OUTSET = 60;
const MAX_JAW_OUTSET = 7;
/** The outline must keep the center of the face inside it. */
const MIN_RADIUS = 10;
/** Heights, relative to the temple, over which the scalp begins. */
const SCALP_RAMP = [4, -16];

/** Returns the index lists of the curves that bound the face. On a turned head, the cheek hides the far jaw. */
function listRimCurves({ yaw, profileDirection }) {
    const [nearSide, farSide] = orderSides(yaw);
    return [nearSide.meridians[0], ...(profileDirection ? [PROFILE_LINE] : [MIDLINE, ...farSide.meridians])];
}

/**
 * Adds to each ray what the mesh knows about the edge of the skin. The ray leaves the mesh at `meshRadius`. The edge
 * lies between `minRadius` and `maxRadius`. `scalpShare` rises from 0 on the jaw to 1 above the temples. The
 * edge stays outside the eyes.
 */
export function limitRays(face, ears, lenses) {
    const { rays, landmarks, visibleSides, profileDirection, isOnOtherFace } = face;
    const selectCurves = (indexLists) => indexLists.map((indexes) => selectPoints(landmarks, indexes));
    const rim = [...selectCurves(listRimCurves(face)), ...ears.map((ear) => extendCheek(ear, landmarks))];
    const core = selectCurves(visibleSides.map(({ eyeSocket }) => eyeSocket));
    const meshRadii = getEnvelope(rays, rim);
    const coreRadii = getEnvelope(rays, [...core, ...lenses]);
    const [left, right] = SIDES.map((side) => {
        const ear = ears.find((candidate) => candidate.side === side);
        const isProfile = side.direction === profileDirection;
        const templeY = isProfile ? getBrowY(landmarks) : (ear?.top ?? landmarks[side.tragus]).y;
        return { ear, isProfile, templeY };
    });

    return rays.map(({ x, y }, index) => {
        const { ear, isProfile, templeY } = x < 0 ? left : right;
        const meshRadius = meshRadii[index];
        const edgeY = y * meshRadius;
        const scalpShare = getRamp(edgeY - templeY, SCALP_RAMP[0], SCALP_RAMP[1]);
        const isFixed = isProfile || (ear && edgeY < ear.bottom.y);
        const [inset, outset] = isFixed ? [face.step, face.step] : [MAX_INSET, MAX_JAW_OUTSET];
        const coreRadius = Math.min(meshRadius, Math.max(MIN_RADIUS, coreRadii[index]));
        const minRadius = Math.max(coreRadius, meshRadius - interpolateValues(inset, MAX_INSET, scalpShare));
        const outerRadius = meshRadius + interpolateValues(outset, MAX_OUTSET, scalpShare * scalpShare);
        const maxRadius = isOnOtherFace(getRayPoint({ x, y }, outerRadius)) ? meshRadius + outset : outerRadius;
        return { x, y, meshRadius, minRadius, maxRadius, scalpShare, isProfile };
    });
}
