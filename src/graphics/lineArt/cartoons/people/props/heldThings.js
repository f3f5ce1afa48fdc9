// Each thing is drawn upright, from the palm that holds it.
import { createRange } from '../../../../../utilities/math/series';
import { createEllipse, createShape } from '../../../../drawing/shapes';
import { transformLayer } from '../../../../drawing/stackLayers';
import { drawBouquet } from '../../../flowers/bouquets';
import {
    closeCurve,
    createLayer,
    createOverlay,
    drawSymmetricTemplate,
    drawTemplate,
    drawTemplatePair,
    parseLines,
} from '../../../layers';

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
const BAT = {
    edge: 'M0-150 Q12-150 12-136 C12-90 4.5-60 4.5-20 V20 Q10 21 9 26 Q6 29 0 29',
    seams: 'M0-34 H8 M0-118 H13',
};
const WRAPPER = { edge: 'M0-70 H40 L9 0 L17 34 Q8 39 0 39', folds: 'M14-52 L4-16' };
const LEAF = { edge: 'M22-50 Q40-72 64-58 Q48-34 22-50', seams: 'M22-50 Q42-52 54-56' };
// prettier-ignore
const BLOSSOM_CENTERS = createShape([[-20, -122], [20, -122], [-42, -90], [42, -90], [-20, -62], [0, -92], [20, -62]]);
const BALLOON = {
    edge: 'M-3 30 C-44 14-30-34 0-34 C30-34 44 14 3 30 L7 38 H-7 Z',
    folds: 'M-18-6 Q-17-20-6-24',
};
// prettier-ignore
const BALLOON_CENTERS = createShape([[34, -206], [2, -160], [62, -146]]);

const drawStick = (length) => drawSymmetricTemplate({ edge: `M0 ${-length} H3.5 V20 Q2 24 0 24` });

function drawBubble({ radius, ...center }) {
    const glint = createEllipse(center, 0.68 * radius, 0.68 * radius).slice(12, 19);
    return createLayer(createEllipse(center, radius, radius, 36), { folds: [glint] });
}

function drawBubbleWand() {
    const [outer, inner] = [14, 8.5].map((radius) => createEllipse({ x: 0, y: -42 }, radius, radius, 28));
    return [drawStick(30), createLayer(outer, { seams: [closeCurve(inner)] }), ...BUBBLES.map(drawBubble)];
}

function drawRacket() {
    const [outer, inner] = [0, 5].map((inset) => createEllipse({ x: 0, y: -84 }, 31 - inset, 40 - inset, 40));
    const strings = createRange(-27, 27, 10.8).map((offset) => `M${offset}-130 V-40 M-40 ${offset - 84} H40`);
    return [
        drawStick(50),
        createLayer(outer),
        createLayer(inner, { outlineKind: 'seam', ...parseLines({ trims: strings.join('') }) }),
    ];
}

const drawFlowers = () => [
    ...drawTemplatePair(LEAF),
    drawSymmetricTemplate(WRAPPER),
    ...drawBouquet(BLOSSOM_CENTERS, 32),
];

function drawBalloons() {
    const strings = BALLOON_CENTERS.map(({ x, y }) => `M0 10 Q${x / 4} ${y / 2} ${x} ${y + 36}`);
    const balloons = BALLOON_CENTERS.map((center) => transformLayer(drawTemplate(BALLOON), center));
    return [createOverlay(parseLines({ seams: strings.join('') })), ...balloons];
}

const tiltLayers = (layers, angle) => layers.map((layer) => transformLayer(layer, { angle }));

export const HELD_THINGS = {
    balloons: drawBalloons,
    bat: () => tiltLayers([drawSymmetricTemplate(BAT)], 16),
    bouquet: () => tiltLayers(drawFlowers(), 16),
    racket: () => tiltLayers(drawRacket(), 16),
    bubbles: drawBubbleWand,
    lolly: () => [drawStick(22), drawSymmetricTemplate(LOLLY)],
    umbrella: () =>
        [drawStick(244), drawSymmetricTemplate(CANOPY)].map((layer) =>
            transformLayer(layer, { angle: -8, scale: 1.08 }),
        ),
};
