import { clamp } from '../../../../../utilities/clamp';
import { createEllipse } from '../../../../drawing/shapes';
import { stackLayers } from '../../../../drawing/stackLayers';
import { addMirrorImage, createLayer, drawSymmetricTemplate, mirrorCurve, parseCurve } from '../../../layers';
import { mapLayers } from '../../figure';
import { drawFurTemplate, drawSymmetricFur } from '../coats';
import { drawCoatMarks } from './coatMarks';
import { POSTURES } from './postures';
import { drawTail } from './tails';

/** The body's size beside the head, and the share of their length that its shins keep. */
const BUILDS = {
    small: { scaleX: 0.88, scaleY: 0.84, shinShare: 0.75 },
    medium: { scaleX: 0.98, scaleY: 0.98, shinShare: 1 },
    large: { scaleX: 1.08, scaleY: 1.06, shinShare: 1.1 },
    stocky: { scaleX: 1.08, scaleY: 0.9, shinShare: 0.7 },
    broad: { scaleX: 1.12, scaleY: 0.98, shinShare: 0.9 },
    low: { scaleX: 1.05, scaleY: 0.95, shinShare: 0.4 },
};
const NECK_Y = 45;
const FLANK = [55, 130];
// These are of the right half.
const RUFF = {
    edge: `M0 20 H40 Q58 46 61 76 Q55 74 51 69 Q58 92 54 112 Q47 107 43 100 Q40 116 27 126 Q23 118 22 112 Q14 128 0 136`,
    folds: 'M30 70 Q34 84 30 98 M10 86 Q12 100 8 112',
};
const BIB = 'M0 20 H26 C34 56 30 84 19 104 Q16 100 15 95 Q11 112 0 122';
const COLLAR = { edge: 'M0 30 H38 Q45 40 45 52 Q28 72 0 72' };
const TAG = { x: 0, y: 79 };

function drawChest({ coat, hasRuff, hasCollar, isHairless, pattern, posture }) {
    if (coat === 'long' || hasRuff) {
        return [drawSymmetricTemplate(RUFF)];
    }
    const hasBib =
        coat === 'short' && !isHairless && pattern !== 'spots' && !(hasCollar && POSTURES[posture].hasForwardPaws);
    return hasBib ? [createLayer(mirrorCurve(parseCurve(BIB)), { outlineKind: 'seam' })] : [];
}

const drawCollar = () => [createLayer(createEllipse(TAG, 8.5, 8.5, 24)), drawSymmetricTemplate(COLLAR)];

/** Returns the Layers of the body of a pet, from back to front. */
export function drawBody(pet) {
    const { coat, pattern, hasSocks } = pet;
    const {
        back,
        torso,
        front,
        tail,
        shins,
        isSymmetric,
        hidesChest,
        chestScale = 1,
        flankShare = 1,
        ...lines
    } = POSTURES[pet.posture];

    const listTufts = (tufts) =>
        tufts && pattern === 'plain' && !pet.isHairless && { [coat === 'short' ? 'strands' : 'folds']: tufts };

    function drawLeg({ sock = '', stripes, patches, tufts, ...template }) {
        const seams = (hasSocks ? sock : '') + ({ stripes, patches }[pattern] ?? '');
        const layer = drawFurTemplate({ ...template, ...listTufts(tufts), seams }, coat);
        return isSymmetric ? addMirrorImage(layer) : [layer];
    }

    const marks = lines[pattern] ?? '';
    const layers = [
        ...(pet.hidesTail ? [] : [drawTail(pet, tail)]),
        ...back.flatMap(drawLeg),
        (isSymmetric ? drawSymmetricFur : drawFurTemplate)(
            { ...torso, ...listTufts(lines.tufts), seams: (torso.seams ?? '') + marks },
            isSymmetric && coat === 'long' ? 'short' : coat,
        ),
        ...front.flatMap(drawLeg),
        ...mapLayers(hidesChest ? [] : drawChest(pet), ({ x, y }) => ({ x, y: NECK_Y + chestScale * (y - NECK_Y) })),
    ];
    const { scaleX, scaleY, shinShare } = BUILDS[pet.build];
    const shapePoint = ({ x, y }) => ({
        x: scaleX * (x + (flankShare - 1) * (clamp(x, ...FLANK) - FLANK[0])),
        y: NECK_Y + scaleY * (y - NECK_Y + (shinShare - 1) * (clamp(y, ...shins) - shins[0])),
    });
    // A tongue or a long muzzle would crowd it.
    const collarDrop = (pet.isPanting ? 6 : 0) + ({ short: -5, slender: 4 }[pet.muzzle] ?? 0);
    const body = stackLayers([
        ...mapLayers(layers, shapePoint),
        ...mapLayers(pet.hasCollar && !hidesChest ? drawCollar() : [], ({ x, y }) => ({
            x: scaleX * x,
            y: y + collarDrop,
        })),
    ]);
    return [body, drawCoatMarks(body, pet)];
}
