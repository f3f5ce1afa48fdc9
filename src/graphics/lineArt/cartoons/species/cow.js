import { transformLayer } from '../../../drawing/stackLayers';
import { drawSymmetricTemplate, drawTemplate, drawTemplatePair } from '../../layers';
import { drawEyePair } from './eye';

const TAIL = [
    { edge: 'M-108-150 C-140-150-146-120-146-96 H-137 C-137-118-132-136-112-138' },
    { edge: 'M-141-106 Q-160-96-158-68 L-151-73 Q-150-62-143-57 Q-137-63-136-73 L-129-68 Q-124-96-141-106' },
];
const FAR_LEGS = [
    {
        edge: 'M-84-70 Q-80-50-74-40 L-73-20 L-76-6 Q-58-2-41-6 L-45-20 Q-46-48-38-70',
        seams: 'M-76-21 Q-58-16-42-21 M-56-4 V-12',
    },
    { edge: 'M44-80 L52-20 L49-6 Q67-2 84-6 L80-20 Q80-56 88-96', seams: 'M49-21 Q67-16 83-21 M69-4 V-12' },
];
const BODY = {
    edge: `M30-168 C0-156-40-166-76-165 C-112-164-126-138-122-108 C-120-84-112-70-117-50 Q-115-32-114-16 L-117 0
        Q-98 4-80 0 L-85-16 Q-87-44-74-62 C-54-46-14-46 8-56 Q14-36 14-16 L11 0 Q30 4 48 0 L44-16 Q44-42 50-62
        C80-66 98-96 94-150`,
    seams: 'M-117-17 Q-98-12-82-17 M-96 2 V-7 M11-17 Q30-12 47-17 M32 2 V-7',
    notches: 'M-64-104 Q-62-78-74-62 M4-92 Q3-72 8-56',
};
const PATCHES = `M-66-168 C-72-146-56-136-46-138 C-36-120-8-124-8-142 Q4-150 0-166
    M-126-134 C-104-146-84-134-90-118 C-80-102-96-86-120-92 M-48-48 C-56-70-46-84-36-84 C-30-102-6-96-10-78 Q-2-66-10-46`;
// These are of the right half of the head, from between the eyes.
const EAR = { edge: 'M38-28 C52-48 80-46 92-34 C86-8 56-2 40-10', seams: 'M44-20 Q62-38 80-31 Q70-12 44-15' };
const HORN = { edge: 'M22-46 Q42-50 42-72 Q46-77 50-71 Q60-44 36-32', trims: 'M34-56 Q42-50 54-50' };
const HEAD = { edge: 'M0-50 C30-50 44-36 45-8 C48 12 42 28 36 44 H0' };
const MUZZLE = {
    edge: 'M0 19 C24 19 43 27 43 45 C43 65 20 72 0 72',
    seams: 'M0 59 Q14 59 23 52 M12 35 C15 29 24 35 21 41 C18 46 9 41 12 35',
};
const FORELOCK = {
    edge: 'M0-60 Q8-62 12-55 Q26-56 27-44 Q30-36 24-30 Q20-34 16-36 Q16-28 10-24 Q7-29 5-33 Q4-27 0-23',
};
const BLAZE = 'M17-36 C16-22 7-14 8 0 Q9 12 16 22';

export function drawCow({ pattern, face, hasHorns }) {
    const head = [
        ...(hasHorns ? drawTemplatePair(HORN) : []),
        ...drawTemplatePair(EAR),
        ...[{ ...HEAD, seams: face === 'blaze' ? BLAZE : '' }, MUZZLE, FORELOCK].map(drawSymmetricTemplate),
        ...drawEyePair(24),
    ];
    return [
        ...[...TAIL, ...FAR_LEGS].map(drawTemplate),
        drawTemplate({ ...BODY, seams: BODY.seams + (pattern === 'patches' ? PATCHES : '') }),
        ...head.map((layer) => transformLayer(layer, { x: 62, y: -182, angle: 6 })),
    ];
}
