// Each template is of the right side of the head.
import { createRange } from '../../../../../utilities/math/series';
import { createEllipse } from '../../../../drawing/shapes';
import { transformLayer } from '../../../../drawing/stackLayers';
import {
    addMirrorImage,
    closeCurve,
    createLayer,
    drawSymmetricTemplate,
    drawTemplate,
    drawTemplatePair,
} from '../../../layers';
import { curlCurve } from '../../curls';

const PIGTAIL = {
    edge: 'M52-44 C66-62 92-52 92-22 C92-4 86 8 94 20 Q84 20 78 12 Q78 20 81 27 C62 18 62-6 62-28',
    folds: 'M68-44 C84-40 80-14 78 15 M67-32 Q72-16 70 2',
};
const PONYTAIL = {
    edge: 'M30-70 C44-98 88-88 90-44 C91-16 80 8 92 30 Q82 30 76 22 Q76 34 81 44 C56 30 58-10 54-44',
    folds: 'M50-76 C84-76 76-24 76 25 M56-62 C70-50 64-16 66 12',
    strands: 'M60-80 C90-66 84-30 82-6',
};
const BUN = { edge: 'M0-108 C18-108 28-96 26-84 Q25-72 14-66 H0', folds: 'M6-103 Q16-94 12-80' };
const PLAIT = { edge: 'M-3 12 C-4 2 0-8 8-11 C16-4 12 9-3 12' };
const TASSEL = { edge: 'M0 0 H5 C13 10 9 22 0 28', folds: 'M2 7 Q4 14 2 20' };
const BOW = { edge: 'M0 0 Q10-14 20-12 Q25 0 20 12 Q10 14 0 0', folds: 'M3 0 H14' };

const drawBand = (placement) => transformLayer(createLayer(createEllipse({ x: 0, y: 0 }, 12, 5.5)), placement);

export const drawBow = (placement) =>
    [...drawTemplatePair(BOW), createLayer(createEllipse({ x: 0, y: 0 }, 5, 5.5, 16))].map((layer) =>
        transformLayer(layer, placement),
    );

function drawBraid() {
    const plaits = createRange(0, 6).map((index) =>
        transformLayer(drawTemplate(PLAIT), {
            x: 41 + index,
            y: 88 - 10.5 * index,
            scale: 1.2,
            isMirrored: index % 2 === 1,
        }),
    );
    const end = { x: 41, y: 102 };
    return [transformLayer(drawSymmetricTemplate(TASSEL), end), ...plaits, drawBand({ ...end, scale: 0.75 })];
}

/** Each returns the Layers that lie behind the head, and those that lie on the shoulders. */
const TIES = {
    ponytail: () => ({ back: [drawTemplate(PONYTAIL), drawBand({ x: 42, y: -64, angle: 42, scale: 1.2 })] }),
    shortPonytail: () => ({ back: [drawTemplate(PIGTAIL), drawBand({ x: 57, y: -38, angle: 68 })] }),
    pigtails: () => ({ back: TIES.shortPonytail().back.flatMap(addMirrorImage) }),
    bun: () => ({ back: [drawSymmetricTemplate(BUN), drawBand({ y: -75, scale: 1.5 })] }),
    puffs: () => ({
        back: addMirrorImage(createLayer(curlCurve(closeCurve(createEllipse({ x: 52, y: -62 }, 23, 23))))),
    }),
    braids: () => ({ front: drawBraid().flatMap(addMirrorImage) }),
};

/** Returns the Layers of the `tie` of a hairstyle, `back` and `front` of the body. */
export const drawTiedHair = (tie) => ({ back: [], front: [], ...TIES[tie]?.() });
