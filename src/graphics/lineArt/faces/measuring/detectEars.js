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
const EXPECTED_REACH = { frontal: 9, perDegree: 0.36, min: 4.5, max: 25 };
const TYPICAL_RADIUS = 15;
const TYPICAL_SHIFT = 3;
const SHIFTS = createRange(-9, 9, 6);
const listReaches = (expectedReach) => createRange(Math.max(6, 0.85 * expectedReach - 1), expectedReach + 10, 2.7);
const REFINEMENT_STEPS = { shift: 2, radius: 2, reach: 2 };
const MAX_EDGE = 0.2;
/** The penalty per squared distance from the expected reach and shift. */
const DEVIATION_WEIGHT = 0.0008;

// An ear is as red as the cheek or redder, and often in shade. Fair hair is yellower. The likelihood of ear skin is 0
// at these differences from the cheek, and rises by these slopes toward it.
const COLOR_LIMITS = { darker: 0.375, lighter: 0.22, paler: 0.07, yellower: 0.06 };
const COLOR_SLOPES = { darker: 6, lighter: 10, chroma: 20 };
const YELLOWNESS_WEIGHT = 1.3;

/** A protruding ear bulges from the silhouette by `minDepth`, measured at `heights` ear radii from its widest point. */
const BULGE = { maxDistance: 14, minDepth: 4, heights: [-1.2, 1.8], rimWidth: 3 };

// The confidence in an ear is the score of its fit plus these terms, each 0-1. `exposure` is background beside and
// below the ear, where no long hair can hide it. The last two are ramps over the expected reach.
const CONFIDENCE_WEIGHTS = { innerSkin: 0.5, exposure: 0.35, turnedAway: -0.15, turnedToward: 0.5 };
const EXPOSURE_OFFSET = { x: 6, y: 24 };
const TURNED_AWAY_RAMP = [8, EXPECTED_REACH.min];
const TURNED_TOWARD_RAMP = [16, 24];
const MIN_CONFIDENCE = { certain: 1.01, alone: 0.91, oppositeCertain: 0.7 };

/** Returns a function that gives the likelihood (0-1) of ear skin at a position. */
function createEarSkinSampler(side, { landmarks, patch, skinMap: { getMask } }) {
    const { getLightness, getRedness, getYellowness } = patch;
    const [lightness, redness, yellowness] = patch.getMedianColor(selectPoints(landmarks, side.cheek));
    return (x, y) => {
        const mask = getMask(x, y);
        const lightnessGain = getLightness(x, y) - lightness;
        if (mask === 0 || lightnessGain < -COLOR_LIMITS.darker) {
            return 0;
        }
        const rednessGain = getRedness(x, y) - redness;
        const hueGain = rednessGain - YELLOWNESS_WEIGHT * (getYellowness(x, y) - yellowness);
        const likelihood = Math.min(
            1,
            COLOR_SLOPES.darker * (COLOR_LIMITS.darker + lightnessGain),
            COLOR_SLOPES.lighter * (COLOR_LIMITS.lighter - lightnessGain),
            COLOR_SLOPES.chroma * (COLOR_LIMITS.paler + rednessGain),
            COLOR_SLOPES.chroma * (COLOR_LIMITS.yellower + hueGain),
        );
        return likelihood > 0 ? likelihood * mask : 0;
    };
}

/** Returns 1 for a rim that has ear skin inside it, none outside, and an edge of the photo along it. */
function rateRim(fit, getEarSkin, { getEdge }) {
    const { direction } = fit.side;
    const ratings = positionEarShape(FREE_RIM, fit).map(({ x, y }, index) => {
        const dx = direction * RIM_NORMALS[index].x;
        const dy = RIM_NORMALS[index].y;
        const inside = getEarSkin(x - dx, y - dy);
        if (inside === 0) {
            return 0;
        }
        return (inside * (1 - getEarSkin(x + dx, y + dy) + Math.min(1, getEdge(x, y, dx, dy) / MAX_EDGE))) / 2;
    });
    return getMean(ratings);
}

/** A fit can stop at a fold of a protruding ear. This widens it if ear skin continues to a bulge of the silhouette. */
function extendToSilhouette(fit, getEarSkin, { isBackground }) {
    const { side, tragus, shift, radius } = fit;
    const getX = (reach) => tragus.x + side.direction * reach;
    const y = tragus.y + shift - radius / 2;
    const reach = createRange(fit.reach, fit.reach + BULGE.maxDistance).find((value) => isBackground(getX(value), y));
    const isBulge =
        reach > fit.reach + BULGE.minDepth &&
        BULGE.heights.every((height) => isBackground(getX(reach - BULGE.minDepth), y + height * radius));
    return isBulge && getEarSkin(getX(reach - BULGE.rimWidth), y) > 0 ? { ...fit, reach } : fit;
}

function measureExposure({ side, tragus, reach }, { getMask }) {
    const x = tragus.x + side.direction * (reach + EXPOSURE_OFFSET.x);
    return 1 - Math.max(getMask(x, tragus.y), getMask(x, tragus.y + EXPOSURE_OFFSET.y));
}

function fitEar(side, expectedReach, face) {
    const { landmarks, patch, skinMap } = face;
    const getEarSkin = createEarSkinSampler(side, face);

    function rateFit(fit) {
        const deviation = (fit.reach - expectedReach) ** 2 + (fit.shift - TYPICAL_SHIFT) ** 2 / 2;
        return rateRim(fit, getEarSkin, patch) - DEVIATION_WEIGHT * deviation;
    }

    const candidates = listReaches(expectedReach).flatMap((reach) =>
        SHIFTS.map((shift) => ({ side, tragus: landmarks[side.tragus], reach, shift, radius: TYPICAL_RADIUS })),
    );
    const best = refineFit(findBest(candidates, rateFit).item, REFINEMENT_STEPS, rateFit);
    const fit = extendToSilhouette(best.item, getEarSkin, skinMap);
    const confidence =
        best.score +
        CONFIDENCE_WEIGHTS.innerSkin * getMean(positionEarShape(EAR_FOLD, fit).map(({ x, y }) => getEarSkin(x, y))) +
        CONFIDENCE_WEIGHTS.exposure * measureExposure(fit, skinMap) +
        CONFIDENCE_WEIGHTS.turnedAway * getRamp(expectedReach, ...TURNED_AWAY_RAMP) +
        CONFIDENCE_WEIGHTS.turnedToward * getRamp(expectedReach, ...TURNED_TOWARD_RAMP);
    return { fit, confidence };
}

/** Returns the fit of each visible ear. */
export function detectEars(face) {
    const ears = face.visibleSides.flatMap((side) => {
        const { frontal, perDegree, min, max } = EXPECTED_REACH;
        const expectedReach = Math.min(max, frontal - perDegree * side.direction * face.yaw);
        return expectedReach > min ? [fitEar(side, expectedReach, face)] : [];
    });
    const hasCertainEar = ears.some(({ confidence }) => confidence > MIN_CONFIDENCE.certain);
    const minConfidence = hasCertainEar ? MIN_CONFIDENCE.oppositeCertain : MIN_CONFIDENCE.alone;
    return ears.filter(({ confidence }) => confidence > minConfidence).map(({ fit }) => fit);
}
