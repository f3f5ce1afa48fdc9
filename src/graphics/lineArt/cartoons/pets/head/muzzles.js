// The templates are of the right half, from the middle of the nose.
import { transformLayer } from '../../../../drawing/stackLayers';
import { addFlippedCurve, createLayer, drawSymmetricTemplate, mirrorCurve, parseCurve } from '../../../layers';

/** The `lip` runs from the bridge of the nose around to its underside. The nose has a `radius`, and lies at `y` on the head. */
const MUZZLES = {
    slender: {
        y: 32,
        radius: 11,
        lip: 'M10-19 C13-8 24-1 25 11 C25 23 9 26 0 17 V8',
        chin: 'M0 10 H16 V19 C15 29 7 33 0 33',
        mouthY: 17,
    },
    long: {
        y: 25,
        radius: 11.5,
        lip: 'M12-11 C17-4 27 0 28 12 C28 25 10 28 0 18 V8',
        chin: 'M0 10 H18 V20 C17 31 8 35 0 35',
        mouthY: 18,
    },
    short: {
        y: 19,
        radius: 9.5,
        lip: 'M14-5 C19-2 23 3 23 10 C22 21 8 22 0 14 V6',
        chin: 'M0 8 H13 V16 C12 25 6 27 0 27',
        mouthY: 14,
    },
    flat: {
        y: 14,
        radius: 10,
        lip: 'M0-11.5 C8-11.5 12-7 16-2 C24 2 31 9 31 19 C30 33 12 29 0 16 V7',
        chin: 'M0 10 H20 V24 C16 33 8 34 0 34',
        mouthY: 18,
    },
    cat: { y: 17, radius: 5.6, lip: 'M16 8 C14 16 4 16 0 9.5 V4', mouthY: 10 },
};
const MOUSTACHE = {
    edge: 'M0-12 C14-14 30-2 35 14 Q38 24 36 33 Q31 29 29 24 Q29 33 24 39 Q19 33 17 27 Q15 30 11 31 Q3 25 0 15',
    seams: 'M0 15 V6',
    folds: 'M15 0 Q24 8 27 19 M9 11 Q14 16 16 23',
};
const BEARD = { edge: 'M0 10 H23 Q24 36 15 47 Q11 44 9 40 Q6 47 0 50' };
// These are from where the lips part.
const JAW = { edge: 'M0-8 H22 C23 14 14 27 0 27' };
const THROAT = 'M0-8 H17.5 C17 10 10 20 0 20';
const TONGUE = { edge: 'M0 7 Q7 3 10 9 C13 22 9 32 0 32', folds: 'M0 8 V24' };

export const getMuzzle = ({ isCat, muzzle }) => MUZZLES[isCat ? 'cat' : muzzle];

function drawOpenMouth({ mouthY, radius }) {
    const throat = { ink: { strokes: [], fills: [[mirrorCurve(parseCurve(THROAT))]] }, cover: [] };
    return [drawSymmetricTemplate(JAW), throat, drawSymmetricTemplate(TONGUE)].map((layer) =>
        transformLayer(layer, { y: mouthY, scale: radius / MUZZLES.long.radius }),
    );
}

/** Returns the Layers of the chin, the tongue and the lips of a pet. */
export function drawMuzzle(pet) {
    const muzzle = getMuzzle(pet);
    const hasBeard = pet.coat === 'shaggy';
    const lip = parseCurve(muzzle.lip);
    const lips = createLayer(mirrorCurve(lip), { outlines: addFlippedCurve(lip), outlineKind: 'seam' });
    const chin = pet.isPanting || !muzzle.chin ? [] : [{ edge: muzzle.chin }];
    return [
        ...(hasBeard ? [BEARD] : chin).map(drawSymmetricTemplate),
        ...(pet.isPanting ? drawOpenMouth(muzzle).slice(hasBeard ? 1 : 0) : []),
        hasBeard ? drawSymmetricTemplate(MOUSTACHE) : lips,
    ].map((layer) => transformLayer(layer, { y: muzzle.y }));
}
