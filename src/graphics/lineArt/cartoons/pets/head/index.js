// In the head space of a cartoon pet, the eyes lie at x = ±22 and y = 0.
import { transformLayer } from '../../../../drawing/stackLayers';
import { addFlippedCurve, createLayer, drawTemplatePair, mirrorCurve, parseLines } from '../../../layers';
import { drawSymmetricFur, outlineFur } from '../coats';
import { drawEars } from './ears';
import { drawFeatures, TURN_SHIFTS } from './features';
import { drawMuzzle } from './muzzles';

const HEAD_AXIS = [0, 1].map((y) => ({ x: 0, y }));
// The templates are of the right half.
const SKULLS = {
    slender: 'M0-49 C22-49 40-41 44-14 M44-14 C47 4 45 20 37 33 M37 33 Q26 52 0 56',
    long: 'M0-50 C22-50 41-42 45-14 M45-14 C50 6 48 22 39 35 M39 35 Q26 51 0 52',
    short: 'M0-52 C26-52 45-40 49-14 M49-14 C54 6 51 22 40 34 M40 34 Q24 50 0 51',
    flat: 'M0-48 C28-48 47-38 51-12 M51-12 C57 6 57 24 47 37 M47 37 Q32 56 0 56',
    fluffy: 'M0-52 C28-52 46-42 53-24 M53-24 C66 2 62 32 38 48 M38 48 Q22 58 0 58',
    cat: 'M0-46 C26-46 45-34 50-10 M50-10 C57 6 54 22 42 32 M42 32 Q24 46 0 46',
};
/** Each ends under the muzzle or beyond the skull. */
const MARKINGS = {
    dog: {
        blaze: 'M12-56 C5-36 5-14 8 2 Q9 10 15 18 V26',
        cheeks: 'M15 18 C2 4 4-29 22-29 C38-29 40-4 66 8',
        jowls: 'M15 18 Q32 8 66 16',
        browSpots: 'M12-18 C12-25 23-26 24-20 C24-14 13-12 12-18',
    },
    cat: {
        blaze: 'M0-24 C3-6 7 13 22 15 Q44 14 64 8',
        mask: 'M0-14 C8-10 6 8 14 13 C28 21 20 39 0 39',
        stripes:
            'M0-18 Q4-32 4.5-50 M11-48 Q13-34 13-23 Q20-32 21-46 M58-14 Q46-9 39-6 Q48-3 60-4 M62 2 Q48 5 39 8 Q50 11 62 10',
    },
};
const WRINKLES = 'M0-27 Q8-31 15-28 M0-35 Q7-39 12-36';
const FOREHEAD = 'M3-14 Q3-24 5-32';
const BUSHY_BROW = { edge: 'M7-10 Q10-25 25-25 Q37-23 41-11 Q36-13 32-16 L31-11 Q26-13 23-17 L20-12 Q14-15 7-10' };
const TOPKNOT = { edge: 'M0-68 L1-68 M1-68 C26-68 42-52 36-38 Q22-28 1-30 M1-30 H0' };

/** Hanging ears would leave slivers beside tufted cheeks. */
function chooseCheekCoat({ coat, ears, hasRuff }) {
    if (ears === 'hanging' || ears === 'long') {
        return 'short';
    }
    return hasRuff ? 'long' : coat;
}

function drawSkull(pet) {
    const { isCat, muzzle, coat, isHairless, face, turn } = pet;
    const edge = outlineFur(
        SKULLS[pet.hasRuff && coat === 'long' ? 'fluffy' : isCat ? 'cat' : muzzle],
        chooseCheekCoat(pet),
    );
    const hasWrinkles = isHairless || (muzzle === 'flat' && coat === 'short');
    const turnCurve = (curve) => curve.map(({ x, y }) => ({ x: x + turn * TURN_SHIFTS.eyes, y }));
    const listCurves = (curve) => addFlippedCurve(curve).map(turnCurve);
    const seams = MARKINGS[isCat ? 'cat' : 'dog'][face];
    const paths = seams ? { seams } : { folds: hasWrinkles ? WRINKLES : '', strands: hasWrinkles ? '' : FOREHEAD };
    return createLayer(mirrorCurve(edge), parseLines(paths, listCurves));
}

/** Returns the Layers of the head of a pet, from back to front. */
export function drawHead(pet) {
    const { coat, turn } = pet;
    const ears = drawEars(pet);
    const turnLayers = (layers, shift) => layers.map((layer) => transformLayer(layer, { x: turn * shift }));
    return [
        ...ears.behind,
        { ...drawSkull(pet), axis: HEAD_AXIS, drawFeatures: (pen) => drawFeatures(pet, pen) },
        ...turnLayers(coat === 'shaggy' ? drawTemplatePair(BUSHY_BROW) : [], TURN_SHIFTS.eyes),
        ...ears.front,
        ...(coat === 'curly' ? [drawSymmetricFur(TOPKNOT, coat)] : []),
        ...turnLayers(drawMuzzle(pet), TURN_SHIFTS.nose),
    ];
}
