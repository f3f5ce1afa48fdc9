import { transformLayer } from '../../../drawing/stackLayers';
import { drawTemplate } from '../../layers';
import { drawEye } from './eye';

const LEG = {
    edge: `M-10-50 C-24-40-22-26-10-16 L-18-8 Q-20 0-12-1 L-3-7 L0 2 Q6 6 9 0 L9-7 L20-3 Q27-5 23-11 L8-20 Q0-30 12-40`,
    isOpen: true,
};
const BODY = {
    edge: `M44-100 C50-134 92-136 114-116 C140-104 136-82 112-76 Q94-72 84-62 C66-26 0-22-44-32 C-100-34-134-62-128-104
        C-124-134-96-148-74-138 Q-68-132-76-130 C-100-130-112-112-106-94 C-98-70-66-74-44-80 C-10-92 30-76 44-100`,
    seams: 'M128-93 Q104-84 84-94 M90-70 C60-62 50-42 10-42 Q-20-42-34-26',
    trims: 'M-66-78 Q-74-56-68-34 M-88-80 Q-100-66-100-44 M-102-92 Q-116-86-124-72 M-104-110 Q-118-112-130-106',
    folds: 'M118-106 l3 2 M-30-66 q6 8 12 0 M-8-70 q6 8 12 0 M14-68 q6 8 12 0 M-18-56 q6 8 12 0 M4-57 q6 8 12 0 M40-76 q6 8 12 0',
};
const CREST = {
    edge: 'M52-116 L36-116 L40-104 L26-104 L26-94 L14-100 L10-88 L-2-98 L-8-86 L-20-96 L-26-84 L-40-92 L-44-70 H52',
};

export function drawLizard({ hasCrest }) {
    const drawLeg = (x, y, scale) => transformLayer(drawTemplate(LEG), { x, y, scale });
    return [
        drawLeg(-8, -5, 0.8),
        drawLeg(70, -20, 0.9),
        ...[...(hasCrest ? [CREST] : []), BODY].map(drawTemplate),
        drawLeg(-52, 0, 0.95),
        drawLeg(32, 0, 0.95),
        drawEye(92, -110, 7),
    ];
}
