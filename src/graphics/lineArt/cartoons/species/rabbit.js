import { transformLayer } from '../../../drawing/stackLayers';
import { addMirrorImage, drawSymmetricTemplate, drawTemplate } from '../../layers';
import { drawEye } from './eye';

const TAIL = { edge: 'M-78-52 Q-88-64-98-52 Q-112-50-107-36 Q-114-24-100-19 Q-92-8-78-18' };
const FAR_FORELEG = { edge: 'M30-60 L54-62 Q52-36 52-20 C70-20 72-3 58-3 H34', seams: 'M59-3 Q60-9 56-12' };
const TORSO = 'M-4-118 C-50-116-88-84-86-42 Q-84-10-50-8 H10 C40-22 70-60 56-112';
const COATS = {
    plain: { folds: 'M-30-100 l-10 7 M-20-95 l-10 7 M16-86 q3 12 10 17 l3-8 q3 8 8 10 q7-8 8-18' },
    patches: { seams: 'M-66-100 C-56-78-34-76-28-88 Q-14-92-20-120' },
};
const HIND_LEG = {
    edge: 'M-72-14 C-90-50-60-82-32-68 Q-8-54-16-22 C12-26 16 0-4 0 H-54 Q-68-2-72-14',
    seams: 'M-3 0 Q-1-8-6-12 M-14 0 Q-12-7-17-11',
};
const FORELEG = {
    edge: 'M10-56 Q12-30 16-10 Q18 0 28 0 H38 C52 0 50-18 35-18 Q35-38 38-56',
    seams: 'M39 0 Q40-6 36-9 M30 0 Q31-6 28-9',
};
const EAR = {
    edge: 'M6-30 C-4-70 6-112 24-118 C44-104 42-62 27-26',
    seams: 'M15-34 C8-66 14-94 23-101 C33-88 30-58 21-32',
};
const HEAD = {
    edge: 'M0-42 C26-42 38-24 43-6 C58 22 34 42 0 42',
    seams: 'M0 8 Q9 7 6 12 Q3 17 0 17 V21 Q7 30 14 22 M6 25.5 V33 H0',
    folds: 'M22 15 L42 11 M22 21 L40 24',
};
const BLAZE = 'M3-44 C4-10 10 8 24 9 Q36 10 50 6';

export function drawRabbit({ hasShortEars, pattern, face }) {
    const ear = transformLayer(drawTemplate(EAR), { y: hasShortEars ? -8 : 0, scale: hasShortEars ? 0.75 : 1 });
    const head = [
        ...addMirrorImage(ear),
        drawSymmetricTemplate({ ...HEAD, seams: HEAD.seams + (face === 'blaze' ? BLAZE : '') }),
        ...[-20, 20].map((x) => drawEye(x, -5, 7)),
    ];
    return [
        ...[TAIL, FAR_FORELEG, { edge: TORSO, ...COATS[pattern] }, HIND_LEG].map(drawTemplate),
        drawTemplate({ ...FORELEG, isOpen: true }),
        ...head.map((layer) => transformLayer(layer, { x: 28, y: -130, angle: 6 })),
    ];
}
