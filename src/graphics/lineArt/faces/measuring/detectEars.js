// The mesh has no ears, so the template of outline/ears.js is fitted to the skin beside it.
import { createRange, findBest, getMean, getRamp } from '../../../../utilities/math/series';
import { getDirection } from '../../../drawing/curves';
import { EAR_RIM, positionEarShape } from '../outline/ears';
import { refineFit } from './refineFit';

const RIM_TAP_DISTANCE = 2.2;
const FREE_RIM = EAR_RIM.slice(1, -1);
/** From each point of the FREE_RIM to a pixel outside the ear, for an ear on the right. */
const RIM_NORMALS = FREE_RIM.map((_, index) => {
    const { x, y } = getDirection(EAR_RIM[index], EAR_RIM[index + 2]);
    return { x: RIM_TAP_DISTANCE * y, y: RIM_TAP_DISTANCE * x };
});
const FIRST_FITS = createRange(2, 34, 4).flatMap((reach) =>
    createRange(-12, 12, 6).map((shift) => ({ reach, shift, radius: 16 })),
);
const REFINEMENT_STEPS = { shift: 2.5, reach: 1.5, radius: 1.5 };
/** A narrower fit only follows the edge of the cheek. */
const MIN_REACH = 5;
const REACH_BONUS = 0.22;
const MIN_SCORE = 0.5;
/** Most hairstyles show both ears or neither, so the second one needs less evidence. */
const SECOND_EAR_FACTOR = 0.35;
/** Degrees of yaw from which the cheek hides the far ear. */
const MAX_FAR_YAW = 18;

const listNearSides = ({ visibleSides, yaw }) => visibleSides.filter(({ direction }) => direction * yaw < MAX_FAR_YAW);

/** High for a rim that has skin inside it and none outside. */
function rateRim(fit, { getFace }) {
    const contrasts = positionEarShape(FREE_RIM, fit).map(({ x, y }, index) => {
        const dx = fit.side.direction * RIM_NORMALS[index].x;
        const dy = RIM_NORMALS[index].y;
        return getFace(x - dx, y - dy) - getFace(x + dx, y + dy);
    });
    return getMean(contrasts);
}

function fitEar(side, { landmarks, parts }) {
    const rateFit = (fit) => rateRim(fit, parts) + REACH_BONUS * getRamp(fit.reach, MIN_REACH, 2 * MIN_REACH);
    const fits = FIRST_FITS.map((fit) => ({ ...fit, side, tragus: landmarks[side.tragus] }));
    return refineFit(findBest(fits, rateFit).item, REFINEMENT_STEPS, rateFit);
}

/** Returns the fit of each visible ear. */
export function detectEars(face) {
    const ears = listNearSides(face).map((side) => fitEar(side, face));
    const isVisible = ({ item, score }, factor) =>
        score > factor * MIN_SCORE && (item.reach > factor * MIN_REACH || face.profileDirection);
    const factor = ears.some((ear) => isVisible(ear, 1)) ? SECOND_EAR_FACTOR : 1;
    return ears.filter((ear) => isVisible(ear, factor)).map(({ item }) => item);
}
