import { createEllipse } from '../../../drawing/shapes';
import { transformLayer } from '../../../drawing/stackLayers';
import {
    closeCurve,
    createLayer,
    drawSymmetricTemplate,
    drawTemplate,
    drawTemplatePair,
    parseCurve,
    parseCurves,
} from '../../layers';
import { curlCurve, listRinglets } from '../curls';
import { drawEyePair } from './eye';

const LEG = {
    edge: 'M-14-70 Q-9-36-10-14 L-12 0 Q1 3 14 0 L11-14 Q10-40 15-70',
    seams: 'M-13-15 Q0-11 14-15 M3 2 V-6',
};
const FLEECE = 'M50-170 C100-160 96-60 40-52 Q-10-42-60-50 C-122-56-124-150-60-156 Q-10-158 50-170';
const RINGLET_ROWS = 'M-72-128 H-20 M-84-102 H-6 M-62-76 H42';
// These are of the right half of a head, from between the eyes.
const EAR = { edge: 'M32-24 C52-32 76-20 82-2 C64 8 42 2 34-8', seams: 'M38-16 Q58-20 70-6 Q52-4 38-12' };
const HEAD = {
    edge: 'M0-44 C28-44 40-28 40-4 C40 20 26 50 0 50',
    seams: 'M0 19 Q10 18 8 22 Q4 28 0 28 V33 Q7 41 14 33',
};
const CURLED_HORN = {
    edge: 'M20-44 C44-76 92-56 88-18 C86 8 60 18 48 4 Q66 2 66-18 C66-38 46-40 36-24',
    trims: 'M44-62 L46-32 M72-56 L58-32 M90-28 L64-22 M84 2 L64-10',
};
const GOAT = {
    tail: { edge: 'M-84-140 Q-104-146-108-170 Q-84-168-70-148' },
    body: {
        edge: `M24-190 Q18-156-4-150 C-30-146-40-154-62-152 C-92-150-100-124-96-102 C-94-80-88-70-94-50 Q-90-32-90-14 L-92 0
            Q-79 3-66 0 L-69-14 Q-72-34-70-48 Q-60-58-54-72 C-36-60-4-60 14-68 Q22-40 21-14 L19 0 Q32 3 45 0 L42-14
            Q41-44 48-74 C78-90 80-130 78-180`,
        seams: 'M-93-15 Q-80-11-66-15 M-77 2 V-6 M18-15 Q31-11 45-15 M34 2 V-6',
        notches: 'M-50-110 Q-46-88-54-72 M11-102 Q10-84 14-68',
    },
    patches: 'M-46-156 C-50-128-34-104-16-110 Q4-122-2-154 M-100-124 C-76-132-60-104-74-92 Q-82-84-96-86',
    horn: { edge: 'M8-42 C8-70 22-90 42-94 Q28-72 26-36', trims: 'M6-56 L30-52 M12-72 L34-66' },
    beard: { edge: 'M0 40 H13 Q16 62 0 78', folds: 'M4 54 Q5 60 3 66' },
    forelock: { edge: 'M0-50 Q16-50 16-32 L9-36 Q7-26 0-22' },
    blaze: 'M12-36 C6-16 6 4 14 16 Q20 26 24 40',
};

const drawLeg = (x, y) => transformLayer(drawTemplate(LEG), { x, y });

export function drawSheep({ hasHorns }) {
    const head = [
        ...drawTemplatePair(hasHorns ? CURLED_HORN : EAR),
        drawSymmetricTemplate(HEAD),
        createLayer(curlCurve(closeCurve(createEllipse({ x: 0, y: -42 }, 32, 15)))),
        ...drawEyePair(20, 6.5),
    ];
    return [
        drawLeg(-42, -5),
        drawLeg(52, -5),
        drawLeg(-74, 0),
        drawLeg(20, 0),
        createLayer(curlCurve(parseCurve(FLEECE), 28), { folds: parseCurves(RINGLET_ROWS).flatMap(listRinglets) }),
        ...head.map((layer) => transformLayer(layer, { x: 58, y: -160, angle: 6 })),
    ];
}

export function drawGoat({ pattern, face, hasHorns }) {
    const { tail, body, patches, horn, beard, forelock, blaze } = GOAT;
    const head = [
        ...[EAR, ...(hasHorns ? [horn] : [])].flatMap(drawTemplatePair),
        ...[beard, { ...HEAD, seams: HEAD.seams + (face === 'blaze' ? blaze : '') }, forelock].map(
            drawSymmetricTemplate,
        ),
        ...drawEyePair(21, 6.5),
    ];
    const farLegs = [-46, 58].map((x) =>
        transformLayer(drawTemplate({ ...LEG, edge: `${LEG.edge} V-110 H-14` }), { x, y: -5 }),
    );
    return [
        drawTemplate(tail),
        ...farLegs,
        drawTemplate({ ...body, seams: body.seams + (pattern === 'patches' ? patches : '') }),
        ...head.map((layer) => transformLayer(layer, { x: 54, y: -196, angle: 6 })),
    ];
}
