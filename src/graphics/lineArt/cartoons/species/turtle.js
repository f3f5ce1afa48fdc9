import { transformLayer } from '../../../drawing/stackLayers';
import { drawTemplate } from '../../layers';
import { drawEye } from './eye';

const LEG = { edge: 'M-14-40 Q-20-16-17-4 Q0 3 20-2 Q22-12 14-40', trims: 'M-8-1 q4-12 8 1 q4-13 9-1 q4-12 9-1' };
const TAIL = { edge: 'M-86-40 Q-100-30-114-32 Q-102-18-80-26' };
const HEAD = {
    edge: 'M56-54 Q76-58 80-80 C84-112 132-110 136-82 Q138-62 110-58 Q100-30 60-26',
    seams: 'M135-76 Q124-68 112-75',
};
const SHELL = [
    {
        edge: 'M-86-40 C-82-132 62-132 70-40',
        seams: `M-26-92 H10 L22-70 L10-50 H-26 L-38-70 Z M-26-92 L-36-108 M10-92 L20-108 M22-70 L58-78 M-38-70 L-74-78
            M10-50 L18-34 M-26-50 L-34-34`,
    },
    {
        edge: 'M-88-48 Q-8-32 72-48 Q84-40 74-32 Q-8-16-90-32 Q-100-40-88-48',
        trims: 'M-60-46 l-3 22 M-34-42 l-1 20 M-8-42 v20 M18-42 l1 20 M44-46 l3 22',
    },
];

export function drawTurtle() {
    const drawLeg = (x, y) => transformLayer(drawTemplate(LEG), { x, y });
    return [
        drawLeg(-26, -5),
        drawLeg(62, -5),
        ...[TAIL, HEAD].map(drawTemplate),
        drawLeg(-58, 0),
        drawLeg(32, 0),
        ...SHELL.map(drawTemplate),
        drawEye(112, -88, 5.5),
    ];
}
