// Each thing is drawn upright, from the palm that holds it.
import { createEllipse } from '../../../drawing/shapes';
import { transformLayer } from '../../../drawing/stackLayers';
import { closeCurve, createLayer, drawSymmetricTemplate } from '../../anatomy/layers';

const BUBBLES = [
    { x: 24, y: -82, radius: 17 },
    { x: -10, y: -120, radius: 12 },
    { x: 34, y: -138, radius: 23 },
    { x: 44, y: -36, radius: 11 },
    { x: 30, y: 78, radius: 18 },
];
const LOLLY = { edge: 'M0-82 C22-82 18-50 18-26 Q18-21 12-21 H0', folds: 'M6-68 V-32' };
const CANOPY = {
    edge: 'M0-232 C60-232 104-200 112-160 Q92-174 70-158 Q48-172 24-156 Q12-165 0-165',
    seams: 'M0-232 Q22-204 24-156 M0-232 Q62-210 70-158',
};

const drawStick = (length) => drawSymmetricTemplate({ edge: `M0 ${-length} H3.5 V20 Q2 24 0 24` });

function drawBubble({ radius, ...center }) {
    const glint = createEllipse(center, 0.68 * radius, 0.68 * radius).slice(12, 19);
    return createLayer(createEllipse(center, radius, radius, 36), { folds: [glint] });
}

function drawBubbleWand() {
    const [outer, inner] = [14, 8.5].map((radius) => createEllipse({ x: 0, y: -42 }, radius, radius, 28));
    return [drawStick(30), createLayer(outer, { seams: [closeCurve(inner)] }), ...BUBBLES.map(drawBubble)];
}

export const HELD_THINGS = {
    bubbles: drawBubbleWand,
    lolly: () => [drawStick(22), drawSymmetricTemplate(LOLLY)],
    umbrella: () =>
        [drawStick(244), drawSymmetricTemplate(CANOPY)].map((layer) =>
            transformLayer(layer, { angle: -8, scale: 1.08 }),
        ),
};
