import { transformLayer } from '../../../drawing/stackLayers';
import { drawSymmetricTemplate, drawTemplate, drawTemplatePair } from '../../layers';
import { drawEyePair } from './eye';

const BACK = [
    // The tail and the far legs
    {
        edge: 'M-98-92 C-126-88-140-108-130-122 C-120-134-102-124-108-112 Q-112-108-116-112 C-114-120-124-120-123-112 Q-118-100-96-104',
    },
    { edge: 'M-60-50 L-54-5 Q-42-2-29-5 L-24-50', seams: 'M-58-17 Q-42-13-26-17 M-40-3 V-10' },
    { edge: 'M38-50 L44-5 Q56-2 69-5 L76-70', seams: 'M40-17 Q56-13 72-17 M58-3 V-10' },
];
const BODY = {
    edge: `M40-140 C-10-154-104-152-106-84 Q-106-58-94-38 L-90 0 Q-77 3-63 0 L-58-34 Q-26-24 4-32 L9 0 Q22 3 36 0 L41-38
        Q84-52 84-100`,
    seams: 'M-94-13 Q-77-9-60-13 M-75 2 V-6 M5-13 Q22-9 39-13 M24 2 V-6',
    notches: 'M-52-66 Q-50-48-58-34 M0-60 Q0-44 4-32',
};
const PATCHES = 'M-58-146 C-62-116-44-98-26-104 Q-8-116-14-150 M-110-98 C-84-110-66-86-78-70 Q-88-58-104-60';
// These are of the right half of the head, from between the eyes.
const EAR = { edge: 'M16-44 Q34-70 64-66 Q70-40 50-18', seams: 'M28-40 Q40-58 56-57 Q58-42 46-26' };
const HEAD = { edge: 'M0-47 C34-47 52-26 55 2 C60 36 32 54 0 54', seams: 'M0 43 Q14 43 23 35' };
const SNOUT = { edge: 'M0 5 C14 5 22 12 22 21 C22 31 10 34 0 34', seams: 'M8 14 C13 14 13 26 8 26 C3 26 3 14 8 14' };

export function drawPig({ pattern }) {
    const head = [...drawTemplatePair(EAR), ...[HEAD, SNOUT].map(drawSymmetricTemplate), ...drawEyePair(27, 6.5)];
    return [
        ...BACK.map(drawTemplate),
        drawTemplate({ ...BODY, seams: BODY.seams + (pattern === 'patches' ? PATCHES : '') }),
        ...head.map((layer) => transformLayer(layer, { x: 56, y: -118, angle: 6 })),
    ];
}
