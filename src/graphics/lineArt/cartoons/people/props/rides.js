// What a person rides toward the right, in the space of builds.js.
import { createRange } from '../../../../../utilities/math/series';
import { interpolatePoints } from '../../../../drawing/curves';
import { createEllipse, createShape, movePoint, positionShape } from '../../../../drawing/shapes';
import { transformLayer } from '../../../../drawing/stackLayers';
import { outlineStroke } from '../../../../drawing/taperStroke';
import { closeCurve, createCurve, createLayer, drawSymmetricTemplate, drawTemplate, parseCurve } from '../../../layers';
import { createPlacer } from '../../figure';
import { drawHorse } from '../../species/horse';

/** In lengths of a leg's bone from the seat: the rear hub, the crank, the saddle and the front hub. */
// prettier-ignore
const BICYCLE_JOINTS = createShape([[-1.05, 1.42], [0.62, 1.42], [-0.12, 0.02], [2.75, 1.42]]);
const WHEEL_RADIUS = 0.88;
const SADDLE = { edge: 'M-28-8 Q0-4 32-4 Q36 4 24 7 Q-10 14-26 8 Q-36 0-28-8' };
const DECK = { edge: 'M0 0 H78 Q92 0 102-10 Q110-10 108-2 Q98 13 78 13 H0' };
// These are from the seat, for a leg whose bones are 60 long.
const SLED = {
    runner: 'M-66 44 H118 C168 44 176-14 146-14',
    parts: [
        { edge: 'M-40 10 H-26 V44 H-40' },
        { edge: 'M74 10 H88 V44 H74' },
        { edge: 'M-58-2 H108 Q116 6 108 14 H-58 Q-66 6-58-2', folds: 'M-44 6 H0 M50 6 H96' },
    ],
};
const SLIDE = [
    // The ladder, the chute and its foot
    { edge: 'M-122-60 H-111 V160 H-122' },
    { edge: 'M-75-40 H-64 V160 H-75' },
    ...createRange(-6, 130, 42).map((y) => ({ edge: `M-111 ${y} H-75 v11 H-111` })),
    { edge: 'M146 126 H157 V160 H146' },
    {
        edge: `M-128-68 H-100 C-70-68-56-58-30-40 L124 76 Q150 96 180 96 Q190 112 180 128 Q136 130 106 108 L-50-10
            Q-84-36-128-36 Q-138-52-128-68`,
        seams: 'M-136-48 H-108 C-76-48-60-36-38-19 L114 96 Q142 118 188 116',
    },
];
const SKI = 'M-84 0 H84 Q108 0 118-16';
// These are in the space of species/horse.js.
const HORSE = {
    seat: { x: -42, y: -190 },
    blanket: {
        edge: 'M-88-199 Q-40-188-4-198 Q2-160-6-140 Q-46-128-84-140 Q-92-160-88-199',
        trims: 'M-90-154 Q-46-140 2-154',
    },
    bit: { x: 132, y: -204 },
};

const outlineCircle = (center, radius) => createEllipse(center, radius, radius, 48);

const drawTube = (points, width = 9) =>
    createLayer(
        outlineStroke(
            points,
            points.map(() => width),
        ),
    );

const drawHandlebar = (grip, farGrip) => drawTube([grip, interpolatePoints(grip, farGrip, 1.35)], 11);

function drawWheel(center, radius) {
    const rim = outlineCircle(center, 0.8 * radius);
    return createLayer(outlineCircle(center, radius), {
        seams: [closeCurve(rim)],
        trims: createRange(3, 21, 6).map((index) => [rim[index], rim[index + 24]]),
    });
}

const drawSmallWheel = (center, radius) =>
    createLayer(outlineCircle(center, radius), { seams: [closeCurve(outlineCircle(center, 0.4 * radius))] });

const placeAtSeat = (layers, seat, { legBoneLength }) =>
    layers.map((layer) => transformLayer(layer, { ...seat, scale: (legBoneLength / 60) ** 0.8 }));

// Each of these takes the points of a rider: their `seat`, their `grip` and `farGrip`, and the `sole` of their far foot.

export function drawBicycle({ seat, grip, farGrip }, { legBoneLength }) {
    const [rear, crank, saddle, front] = positionShape(BICYCLE_JOINTS, seat, legBoneLength, legBoneLength);
    const stem = interpolatePoints(grip, farGrip, 0.6);
    const [seatLug, headLug] = [interpolatePoints(saddle, crank, 0.28), interpolatePoints(stem, front, 0.42)];
    const tubes = [
        [rear, crank],
        [rear, seatLug],
        [crank, headLug],
        [saddle, crank],
        [stem, front],
    ];
    return [
        ...[rear, front].map((hub) => drawWheel(hub, WHEEL_RADIUS * legBoneLength)),
        ...tubes.map((tube) => drawTube(tube)),
        drawHandlebar(grip, farGrip),
        ...[rear, front, crank].map((hub) => createLayer(outlineCircle(hub, hub === crank ? 17 : 9))),
        transformLayer(drawTemplate(SADDLE), saddle),
    ];
}

export function drawScooter({ grip, farGrip, sole }) {
    const stem = interpolatePoints(grip, farGrip, 0.6);
    const [rear, front] = [sole.x - 62, stem.x + 24].map((x) => ({ x, y: sole.y + 10 }));
    const deck = [movePoint(rear, 0, -4), movePoint(front, -38, -4), interpolatePoints(front, stem, 0.2)];
    return [
        drawTube(deck, 12),
        drawTube([stem, front], 11),
        drawHandlebar(grip, farGrip),
        ...[rear, front].map((hub) => drawSmallWheel(hub, 20)),
    ];
}

export const drawSled = ({ seat }, build) =>
    placeAtSeat([...SLED.parts.map(drawTemplate), drawTube(parseCurve(SLED.runner), 12)], seat, build);

export const drawSlide = ({ seat }, build) => placeAtSeat(SLIDE.map(drawTemplate), seat, build);

export function drawSkis({ sole }) {
    return [
        { x: 4, y: -4 },
        { x: -22, y: 5 },
    ].map(({ x, y }) => drawTube(positionShape(parseCurve(SKI), movePoint(sole, x, y), 1), 9));
}

export function drawSkiPole({ sole, grip }) {
    const tip = { x: grip.x - 110, y: sole.y - 34 };
    return [
        drawTube([interpolatePoints(grip, tip, -0.12), tip], 7),
        createLayer(createEllipse(interpolatePoints(grip, tip, 0.88), 12, 6)),
    ];
}

/** `horse` is a pet of pets/measuring/describePets.js. */
export function drawMount({ seat, grip }, { legBoneLength }, horse = {}) {
    const scale = 0.85 + legBoneLength / 250;
    const placement = { ...movePoint(seat, -scale * HORSE.seat.x, -scale * HORSE.seat.y), scale };
    const bit = createPlacer(placement)(HORSE.bit);
    const rein = createCurve([grip, movePoint(interpolatePoints(grip, bit, 0.5), 0, 22), bit]);
    const layers = [...drawHorse(horse), drawTemplate(HORSE.blanket)];
    return [...layers.map((layer) => transformLayer(layer, placement)), drawTube(rein, 7)];
}

/** Returns the Layers of a skateboard under straddling legs. */
export function drawSkateboard({ torsoLength, legBoneLength, legRadius }) {
    const wheels = [-58, 58].map((x) => drawSmallWheel({ x, y: 24 }, 14));
    const placement = { y: torsoLength + 1.87 * legBoneLength + 1.75 * legRadius, scale: (legBoneLength / 60) ** 0.6 };
    return [...wheels, drawSymmetricTemplate(DECK)].map((layer) => transformLayer(layer, placement));
}
