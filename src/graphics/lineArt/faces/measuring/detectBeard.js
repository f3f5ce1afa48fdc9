// Each measure here is the difference between a zone of the mesh and the cheeks.
import { getMean, getMedian } from '../../../../utilities/math/series';
import { selectPoints } from '../landmarks';
import { measureMouthColors } from './measureMouthColors';

const MAX_YOUTH = 0.5;

/** A density is the darkness and the grayness of a zone, plus this multiple of its grain. A shadow has none. */
const GRAIN_WEIGHT = 8;
/**
 * Shadow alone also darkens a chin, so `stubble` must show in the moustache too. Only a `beard` darkens the front of
 * the chin, which is lit like the cheeks. The moustache `besideBeard` can be faint.
 */
const MIN_DENSITIES = { stubble: 0.25, beard: 0.26, besideBeard: 0.05, loneMoustache: 0.6 };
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
    const getGrayness = createMeasure(({ x, y }) => -getRedness(x, y));
    return {
        getGrayness,
        getDensity: (zone) =>
            getGrain(zone) > 0 ? getDarkness(zone) + getGrayness(zone) + GRAIN_WEIGHT * getGrain(zone) : 0,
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

/** Returns `{ isStubble, coversChin, coversJaw }` for the face of a man, or null if it has no facial hair. */
export function measureBeard(face) {
    const measures = createZoneMeasures(face);
    if (hasGrayBeard(measures)) {
        return { isStubble: false, coversChin: true, coversJaw: true };
    }
    const [moustache, chin, chinFront, jaw] = ['moustache', 'chin', 'chinFront', 'jaw'].map(measures.getDensity);
    const isStubble = chinFront < MIN_DENSITIES.beard;
    if (chin > MIN_DENSITIES.stubble && moustache > (isStubble ? MIN_DENSITIES.stubble : MIN_DENSITIES.besideBeard)) {
        return { isStubble, coversChin: true, coversJaw: jaw > chin / 2 };
    }
    return moustache > MIN_DENSITIES.loneMoustache ? { isStubble: false, coversChin: false, coversJaw: false } : null;
}

/** As measureBeard, for a face of unknown age and gender. Stubble on a child is far worse than none on a man. */
export function detectBeard(face) {
    const beard = face.youth < MAX_YOUTH && !measureMouthColors(face).hasRedLips ? measureBeard(face) : null;
    return beard?.isStubble && face.youth > 0 ? null : beard;
}
