import { createRange } from '../../../../utilities/math/series';
import { createEllipse } from '../../../drawing/shapes';
import { createLayer, drawTemplate } from '../../layers';
import { drawEye } from './eye';

const BACK_FINS = [
    {
        edge: 'M-44-90 C-66-130-100-150-136-144 C-134-116-122-94-102-80 C-122-66-132-44-132-16 C-96-12-66-34-44-70',
        folds: 'M-58-90 Q-84-122-120-132 M-62-84 Q-88-98-112-104 M-62-76 Q-88-64-110-56 M-58-70 Q-84-40-116-28',
    },
    { edge: 'M48-128 C36-164 0-176-30-166 Q-18-146-26-108', folds: 'M24-136 Q14-154-4-162 M2-132 Q-2-146-14-156' },
    { edge: 'M26-34 Q14-4-18 0 Q-20-24-10-46', folds: 'M8-30 Q2-16-10-9' },
];
const BODY = 'M-54-80 C-30-116 0-136 36-134 C72-132 98-106 104-84 Q110-78 103-72 C94-44 66-26 32-26 C-2-26-32-48-54-80';
const FACE = 'M54-132 C34-104 34-60 56-28 M103-74 Q92-66 82-72';
const SIDE_FIN = { edge: 'M40-70 C24-80 4-76-8-64 Q4-42 22-46 Q36-52 40-70', folds: 'M32-67 L6-64 M32-63 L16-53' };

export function drawFish() {
    const scales = createRange(0, 2).map(
        (column) => `M${28 - 22 * column} ${-146 - 11 * column}${'c-16 2-16 20 0 22'.repeat(7)}`,
    );
    return [
        ...[...BACK_FINS, { edge: BODY, seams: FACE, trims: scales.join('') }, SIDE_FIN].map(drawTemplate),
        createLayer(createEllipse({ x: 72, y: -94 }, 12, 13), { outlineKind: 'seam' }),
        drawEye(74, -94, 7),
    ];
}
