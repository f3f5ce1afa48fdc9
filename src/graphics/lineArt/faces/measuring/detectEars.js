// The mesh has no ears, so the template of outline/ears.js is fitted to the pixels beside it.
import { createRange, findBest, getMean, getRamp } from '../../../../utilities/math/series';
import { getDirection } from '../../../drawing/curves';
import { selectPoints } from '../landmarks';
import { EAR_FOLD, EAR_RIM, positionEarShape } from '../outline/ears';
import { refineFit } from './refineFit';

const RIM_TAP_DISTANCE = 1.6;
const FREE_RIM = EAR_RIM.slice(1, -1);
/** From each point of the FREE_RIM to a pixel outside the ear, for an ear on the right. */
const RIM_NORMALS = FREE_RIM.map((_, index) => {
    const { x, y } = getDirection(EAR_RIM[index], EAR_RIM[index + 2]);
    return { x: RIM_TAP_DISTANCE * y, y: RIM_TAP_DISTANCE * x };
});

/** The expected reach grows as the ear turns toward the camera. Below `min` the cheek hides the ear. */
const EXPECTED_REACH = { frontal: 9, perYouth: 0.3, perDegree: 0.36, min: 4.5, max: 19 };
const TYPICAL_FIT = { radius: 15, shift: 1 };
const SHIFTS = createRange(-9, 9, 6);
const REFINEMENT_STEPS = { shift: 2, radius: 2.5, reach: 1.5 };
/** The penalty per squared distance from the expected reach and shift. */
const DEVIATION_WEIGHT = 0.0008;

/** Differences from the cheek. An ear is as red or redder, and often in shade. Fair hair is yellower. */
const LIGHTNESS_RAMP = [0.375, 0.2];
const HUE_RAMP = [-0.065, -0.015];
/** Where long hair or a hood would hang, from the ear's outermost point. */
const COVER_OFFSET = { x: 6, y: 24 };
/** The edge of the mask counts this much as skin, which finds the rim of an ear in deep shade. */
const MASK_WEIGHT = 0.55;
/** What an ear gains in confidence if nothing can hide it, and behind the bare cheek of a profile. */
const PRIORS = { exposed: 0.85, profile: 0.5 };
const MIN_CONFIDENCE = 0.95;

/** Returns a function that gives the likelihood (0-1) of ear skin at a position. */
function createEarSkinSampler(side, { landmarks, patch, skinMap: { getMask } }) {
    const { getLightness, getRedness, getYellowness } = patch;
    const [lightness, redness, yellowness] = patch.getMedianColor(selectPoints(landmarks, side.cheek));
    return (x, y) => {
        const darkness = lightness - getLightness(x, y);
        const rednessGain = getRedness(x, y) - redness;
        const hueGain = rednessGain - Math.max(0, getYellowness(x, y) - yellowness);
        return (
            getMask(x, y) *
            getRamp(Math.max(darkness, -2 * darkness), LIGHTNESS_RAMP[0], LIGHTNESS_RAMP[1]) *
            getRamp(hueGain, HUE_RAMP[0], HUE_RAMP[1])
        );
    };
}

/** High for a rim that has ear skin inside it, none outside, and a boundary along it. */
function rateRim(fit, getEarSkin, { getBoundary, getMask }) {
    const { direction } = fit.side;
    const ratings = positionEarShape(FREE_RIM, fit).map(({ x, y }, index) => {
        const dx = direction * RIM_NORMALS[index].x;
        const dy = RIM_NORMALS[index].y;
        const inside =
            getEarSkin(x - dx, y - dy) + MASK_WEIGHT * Math.max(0, getMask(x - dx, y - dy) - getMask(x + dx, y + dy));
        return inside && inside * ((1 - getEarSkin(x + dx, y + dy)) / 2 + getBoundary(x, y));
    });
    return getMean(ratings);
}

/** Returns 1 for an ear that has background beside and below it, so that nothing can hide it. */
function measureExposure({ side, tragus, reach }, { getMask }) {
    const x = tragus.x + side.direction * (reach + COVER_OFFSET.x);
    return 1 - Math.max(getMask(x, tragus.y), getMask(x - side.direction * COVER_OFFSET.x, tragus.y + COVER_OFFSET.y));
}

function fitEar(side, expectedReach, face) {
    const { landmarks, skinMap } = face;
    const getEarSkin = createEarSkinSampler(side, face);

    function rateFit(fit) {
        const deviation = (fit.reach - expectedReach) ** 2 + (fit.shift - TYPICAL_FIT.shift) ** 2 / 2;
        return rateRim(fit, getEarSkin, skinMap) - DEVIATION_WEIGHT * deviation;
    }

    const candidates = createRange(Math.max(6, 0.6 * expectedReach), expectedReach + 12, 3.5).flatMap((reach) =>
        SHIFTS.map((shift) => ({ ...TYPICAL_FIT, side, tragus: landmarks[side.tragus], reach, shift })),
    );
    const { item: fit, score } = refineFit(findBest(candidates, rateFit).item, REFINEMENT_STEPS, rateFit);
    const innerSkin = getMean(positionEarShape(EAR_FOLD, fit).map(({ x, y }) => getEarSkin(x, y)));
    // A narrow fit only follows the edge of the cheek.
    const evidence = (score + innerSkin / 2) * getRamp(fit.reach, 0, EXPECTED_REACH.frontal);
    const exposure = measureExposure({ ...fit, reach: expectedReach }, skinMap);
    const { x, y } = positionEarShape(EAR_RIM, fit).pop();
    const bareCheek = face.profileDirection ? skinMap.getSkin(x - side.direction * COVER_OFFSET.x, y) : 0;
    return { fit, innerSkin, confidence: evidence + PRIORS.exposed * exposure + PRIORS.profile * bareCheek };
}

/** Returns the fit of each visible ear. */
export function detectEars(face) {
    const ears = face.visibleSides.flatMap((side) => {
        const { frontal, perYouth, perDegree, min, max } = EXPECTED_REACH;
        const expectedReach = Math.min(
            max,
            (frontal - perDegree * side.direction * face.yaw) * (1 + perYouth * face.youth),
        );
        return expectedReach > min ? [fitEar(side, expectedReach, face)] : [];
    });
    // Most hairstyles show both ears or neither.
    const maxConfidence = Math.max(
        ...ears.map(({ confidence, innerSkin }) =>
            innerSkin > 1 / 4 || face.profileDirection ? confidence : -Infinity,
        ),
    );
    return ears.filter(({ confidence }) => (2 * confidence + maxConfidence) / 3 > MIN_CONFIDENCE).map(({ fit }) => fit);
}
