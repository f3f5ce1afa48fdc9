// Each measure here is the difference between a zone of the mesh and the cheeks.
import { getMean, getMedian } from '../../../../utilities/math/series';
import { selectPoints } from '../landmarks';
import { measureMouthColors } from './measureMouthColors';

const MAX_YOUTH = 0.5;

/** Shadow alone also darkens a chin, so facial hair needs grain too, both on the chin and in the moustache. */
const MIN_DARKNESS = 0.08;
const MIN_GRAIN = 0.014;
/** A density is a darkness plus this multiple of the grain. */
const GRAIN_WEIGHT = 8;
/** The front of the chin is lit like the cheeks. Stubble gives it a density of up to 0.2, and a beard one from 0.3. */
const MIN_BEARD_DENSITY = 0.26;
/** A gray beard lacks redness. A pale scarf does too, but hides the lips as well. */
const GRAYNESS = { minBeard: 0.12, minMoustache: 0.04, maxLip: 0.06 };

const GRAIN_OFFSETS = [-1.5, -0.7, 0, 0.7, 1.5];
const GRAIN_TAP_DISTANCE = 1.2;

/** Returns functions that each take the name of a zone in SIDES. */
function createZoneMeasures({ landmarks, patch: { getLightness, getRedness }, visibleSides }) {
    function createMeasure(samplePoint) {
        const sampleZone = (zone) =>
            getMean(visibleSides.map((side) => getMedian(selectPoints(landmarks, side[zone]).flatMap(samplePoint))));
        return (zone) => sampleZone(zone) - sampleZone('cheek');
    }

    const getContrast = (x, y) =>
        Math.abs(
            2 * getLightness(x, y) - getLightness(x - GRAIN_TAP_DISTANCE, y) - getLightness(x + GRAIN_TAP_DISTANCE, y),
        );
    const getDarkness = createMeasure(({ x, y }) => -getLightness(x, y));
    const getGrain = createMeasure(({ x, y }) =>
        GRAIN_OFFSETS.map((offset) => getContrast(x + offset, y + offset / 2)),
    );
    return {
        getDarkness,
        getGrain,
        getGrayness: createMeasure(({ x, y }) => -getRedness(x, y)),
    };
}

function hasGrayBeard({ getGrayness }) {
    return (
        getGrayness('chin') > GRAYNESS.minBeard &&
        getGrayness('jaw') > GRAYNESS.minBeard &&
        getGrayness('moustache') > GRAYNESS.minMoustache &&
        getGrayness('lowerLip') < GRAYNESS.maxLip
    );
}

function hasDarkFacialHair({ getDarkness, getGrain }) {
    return ['moustache', 'chin'].every((zone) => getDarkness(zone) > MIN_DARKNESS && getGrain(zone) > MIN_GRAIN);
}

/** Returns `{ isStubble, coversJaw }`, or null for a face without facial hair. */
export function detectBeard(face) {
    if (face.youth >= MAX_YOUTH || measureMouthColors(face).hasRedLips) {
        return null;
    }
    const measures = createZoneMeasures(face);
    if (hasGrayBeard(measures)) {
        return { isStubble: false, coversJaw: true };
    }
    if (!hasDarkFacialHair(measures)) {
        return null;
    }
    const { getDarkness, getGrain } = measures;
    return {
        isStubble: getDarkness('chinFront') + GRAIN_WEIGHT * getGrain('chinFront') < MIN_BEARD_DENSITY,
        coversJaw: getDarkness('jaw') > getDarkness('chin') / 2,
    };
}
