import { transformLayer } from '../../../drawing/stackLayers';
import { drawTemplate } from '../../layers';
import { drawEye } from './eye';

const WING = {
    edge: `M34-12 C30-36-6-38-26-28 Q-44-22-62-24 Q-60-10-48-6 L-54-2 Q-46 10-32 10 L-36 16 C-10 30 38 22 34-12`,
    seams: 'M-48-6 Q-30-2-13-6 M-32 10 Q-18 12-5.5 8',
    trims: 'M8-36 Q-14-28-6-16 Q-20-8-6 0 Q-10 12 6 12 Q6 20 18 26',
    ornaments: 'M20-28 Q6-22 14-12 Q4-4 16 2 Q16 10 28 10',
};
const CHICKEN = {
    leg: { edge: 'M-5-50 V-14 L-17-8 Q-19-2-12-2 L0-6 L10 2 Q17 2 15-4 L26-3 Q31-8 25-10 L5-15 V-50' },
    tail: {
        edge: `M-50-80 C-90-80-112-104-110-122 Q-102-126-94-122 C-108-138-108-156-102-164 Q-90-162-82-152 C-86-168-82-180-74-184
            C-56-172-48-150-36-130`,
        seams: 'M-94-122 Q-82-110-66-106 M-82-152 Q-74-134-58-122',
    },
    sickles: {
        edge: `M-56-84 Q-92-104-104-66 Q-120-92-102-116 Q-122-112-132-92 Q-140-130-108-148 Q-128-152-144-138
            C-138-178-100-182-84-170 Q-96-190-116-192 C-76-216-40-176-36-130`,
        seams: 'M-102-116 Q-84-122-66-108 M-108-148 Q-78-150-58-120 M-84-170 Q-60-156-48-126',
    },
    body: {
        edge: 'M20-150 C0-126-30-134-48-136 C-92-130-72-44-10-38 C50-32 86-74 76-140',
    },
    comb: { edge: 'M-20 10 C-36-2-24-18-14-10 C-18-30 4-32 5-14 C14-30 32-16 20-4 Q28 4 16 12' },
    neck: {
        edge: `M22-178 C22-212 72-214 74-180 C74-160 84-140 82-116 Q74-116 69-124 Q68-110 58-104 Q50-110 48-120 Q40-110 28-110
            Q26-118 28-126 Q16-122 4-126 Q22-146 22-178`,
    },
    wattle: { edge: 'M70-172 C60-150 74-142 80-148 Q88-156 78-174' },
    beak: { edge: 'M70-188 Q84-187 90-177 Q83-169 70-169 Q66-178 70-188', seams: 'M68-178 L90-177' },
};
const DUCK = {
    leg: { edge: 'M-5-40 V-14 Q-10-6-8 0 Q2-2 8 3 Q16-2 24 0 Q26-6 32-8 L5-16 V-40' },
    body: {
        edge: `M22-160 C16-204 82-210 84-166 C84-146 70-138 70-124 C98-96 88-30 10-28 C-50-26-84-54-94-112 Q-84-112-76-106
            L-76-120 C-50-98-10-118 22-112 C38-116 26-138 22-160`,
    },
    bill: {
        edge: 'M78-172 Q92-162 112-164 C122-162 116-152 108-150 Q96-140 72-148 Q68-160 78-172',
        seams: 'M76-155 Q94-149 112-153',
    },
};
const PERCH = [
    { edge: 'M-70-3 Q0-9 80-3 Q86 3 80 10 Q0 5-70 11 Q-76 4-70-3' },
    { edge: 'M58-4 Q60-32 92-34 Q90-6 58-4', folds: 'M62-8 L82-25' },
];
const SONGBIRD = [
    // The tail, the beak and the body
    { edge: 'M-36-66 L-112-44 Q-112-34-102-32 Q-102-22-92-20 L-26-40', seams: 'M-102-32 L-44-52' },
    { edge: 'M64-140 Q80-136 88-127 Q78-120 64-118', seams: 'M66-128 L86-127' },
    {
        edge: 'M-6-126 C-2-172 68-172 68-124 C82-70 56-20 4-20 Q-34-22-54-56 C-34-76-10-94-6-126',
        seams: 'M74-112 C40-100 24-108 16-70 M64-148 Q30-156-8-128',
    },
];

const drawLegs = (leg) =>
    [{ x: 32, y: 0 }, { x: -20 }].map((placement) => transformLayer(drawTemplate(leg), placement));

const drawWing = (placement) => transformLayer(drawTemplate(WING), placement);

export function drawChicken({ isRooster }) {
    const { leg, tail, sickles, body, comb, neck, wattle, beak } = CHICKEN;
    return [
        ...drawLegs(leg),
        ...[isRooster ? sickles : tail, body].map(drawTemplate),
        drawWing({ x: 0, y: -84 }),
        transformLayer(drawTemplate(comb), { x: 50, y: -206, scale: isRooster ? 1.15 : 0.75 }),
        ...[neck, wattle, beak].map(drawTemplate),
        drawEye(54, -182, 5.5),
    ];
}

export const drawDuck = () => [
    ...drawLegs(DUCK.leg),
    ...[DUCK.body, DUCK.bill].map(drawTemplate),
    drawWing({ x: 6, y: -68 }),
    drawEye(60, -172, 6),
];

export const drawSongbird = () => [
    ...PERCH.map(drawTemplate),
    ...drawLegs(CHICKEN.leg).map((leg) => transformLayer(leg, { scale: 0.7 })),
    ...SONGBIRD.map(drawTemplate),
    drawWing({ x: -4, y: -66, angle: -26, scale: 0.95 }),
    drawEye(44, -132, 6.5),
];
