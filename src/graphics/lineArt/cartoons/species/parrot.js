import { createEllipse } from '../../../drawing/shapes';
import { transformLayer } from '../../../drawing/stackLayers';
import { createLayer, drawSymmetricTemplate, drawTemplate } from '../../layers';
import { drawEye } from './eye';

const BRANCH = { edge: 'M-84-4 Q0-10 70-4 Q76 3 70 11 Q0 6-84 12 Q-90 4-84-4', folds: 'M44 2 H62 M-76 4 H-60' };
const BODY = {
    edge: 'M52-160 C44-194-14-196-24-154 Q-28-132-38-112 C-58-76-52-30-36-2 C10-6 52-44 48-96 Q46-116 44-124',
    seams: 'M-30-132 Q-22-116-12-122 Q-6-108 6-114 Q14-102 24-110 Q36-100 48-114',
    folds: 'M20-88 q7 10 14 0 M24-68 q6 9 12-1 M12-48 q6 9 12-1',
};
const WING = {
    edge: 'M-34-110 C-6-120 16-96 6-62 Q-8-26-34-8 L-36-16 Q-44-4-54 0 L-54-12 Q-60-6-67-5 C-68-50-58-96-34-110',
    seams: `M-52-90 Q-46-74-34-84 Q-26-70-14-80 Q-4-68 9-80 M-62-62 Q-56-46-44-56 Q-38-42-24-52 Q-14-42 3-54
        M-44-56 Q-46-30-54-12 M-24-52 Q-28-30-36-16`,
};
const BEAK = [
    { edge: 'M40-142 Q38-120 52-119 Q60-122 62-136' },
    { edge: 'M50-167 C78-168 82-132 64-116 Q64-136 39-140 Q40-158 50-167' },
];
const FACE_PATCH = { edge: 'M50-166 C30-180 4-172 6-152 Q10-134 41-132' };

/** Returns feathers of `length` that fan out from `root` at `angles`, in degrees clockwise from straight down. */
const drawFeathers = (root, length, angles) =>
    angles.map((angle, index) => {
        const y = length * (1 - 0.14 * (angles.length - 1 - index));
        const feather = drawSymmetricTemplate({ edge: `M0 0 H6 C14 ${0.5 * y} 12 ${0.9 * y} 0 ${y}` });
        return transformLayer(feather, { ...root, angle });
    });

export function drawParrot({ hasCrest, hasBareFace, hasShortTail }) {
    const toes = [-12, -5, 12, 19].map((x) => createLayer(createEllipse({ x, y: -5 }, 4, 10, 16)));
    return [
        ...drawFeathers({ x: -32, y: -24 }, hasShortTail ? 84 : 132, [28, -2, 13]),
        ...(hasCrest ? drawFeathers({ x: 16, y: -172 }, 62, [105, 130, 155]) : []),
        ...[BRANCH, { edge: 'M-14-30 H21 V-8 H11 V-22 H-3 V-8 H-14' }, BODY, WING].map(drawTemplate),
        ...[...(hasBareFace ? [FACE_PATCH] : []), ...BEAK].map(drawTemplate),
        ...toes,
        createLayer(createEllipse({ x: 24, y: -156 }, 10.5, 11.5), { outlineKind: 'seam' }),
        drawEye(25, -156, 6),
    ];
}
