// A lens has an anchor, `{ x, y, eyeOffset }`: its center, and the offset of its eye from the middle of the face. Its
// shape is `{ inner, outer, top, bottom, squareness }`: four distances from the anchor and a superellipse's exponent.
import { createRange, interpolateValues } from '../../../../utilities/math/series';
import { interpolatePoints } from '../../../drawing/curves';
import { createArch, createEllipse, createShape, getCentroid, movePoint, positionShape } from '../../../drawing/shapes';
import { getDepth } from '../../featureKit/rays';
import { WEIGHTS } from '../lineStyle';

/** A drawn lens starts at the nose and runs over its top. */
const RIM_DIRECTIONS = createEllipse({ x: 0, y: 0 }, -1, -1, 40);
const BRIDGE_INDEX = 3;
const HINGE_INDEX = 17;
const FRONTAL_EYE_OFFSET = 18.5;
/** The share by which a lens narrows toward the cheek. */
const LENS_TAPER = 0.08;
/** The enlarged eye needs this much room inside a clear lens. */
const MIN_CLEAR_LENS = { top: 9.5, bottom: 10, outer: 16 };

const HEAVY_FRAME_WEIGHT = 1.6;
const BRIDGE_SAG = -1.5;
/** From the tragus to where an arm rests on the ear. */
const EAR_TOP_OFFSET = { x: 14, y: -10 };
const ARM_SHARES = createRange(0, 1, 0.05);
/** An arm ends this near to the edge of the skin, under the outline's ink. */
const ARM_END_DEPTH = 0.5;
/** The reflections on a tinted lens. */
// prettier-ignore
const HIGHLIGHTS = [[[-4.9, 3.4], [-2.5, 0], [-0.1, -3.4]], [[0.5, 2.2], [2, 0], [3.5, -2.2]]].map(createShape);

/** Returns the point of a tapered unit superellipse in each of `directions`, which are unit vectors. */
export function createSuperellipse(directions, squareness) {
    return directions.map(({ x, y }) => {
        const radius = (Math.abs(x) ** squareness + Math.abs(y) ** squareness) ** (-1 / squareness);
        return { x: radius * x * (1 - LENS_TAPER * y), y: radius * y };
    });
}

export function createLens(anchor, { inner, outer, top, bottom }, superellipse) {
    const stretch = anchor.eyeOffset.x / FRONTAL_EYE_OFFSET;
    const slope = anchor.eyeOffset.y / FRONTAL_EYE_OFFSET;
    return superellipse.map(({ x, y }) => {
        const across = (outer - inner + x * (outer + inner)) / 2;
        const down = (bottom - top + y * (bottom + top)) / 2;
        return { x: anchor.x + stretch * across, y: anchor.y + slope * across + down };
    });
}

function enlargeClearLens(shape) {
    return {
        ...shape,
        top: Math.max(shape.top, MIN_CLEAR_LENS.top),
        bottom: Math.max(shape.bottom, MIN_CLEAR_LENS.bottom),
        outer: Math.max(shape.outer, MIN_CLEAR_LENS.outer),
    };
}

/** Shapes the result of detectGlasses. There is one of the `lenses` and `earTops` per side. */
export function shapeGlasses({ anchors, shape, thickness, isTinted }, { landmarks, visibleSides }) {
    const drawnShape = isTinted ? shape : enlargeClearLens(shape);
    const superellipse = createSuperellipse(RIM_DIRECTIONS, shape.squareness);
    return {
        lenses: anchors.map((anchor) => createLens(anchor, drawnShape, superellipse)),
        earTops: visibleSides.map(({ tragus, direction }) =>
            movePoint(landmarks[tragus], direction * EAR_TOP_OFFSET.x, EAR_TOP_OFFSET.y),
        ),
        weight: interpolateValues(WEIGHTS.medium, HEAVY_FRAME_WEIGHT, thickness),
        isTinted,
    };
}

/** Returns the arm from `hinge` toward the ear, up to the edge of the skin. */
function createArm(hinge, earTop, skin) {
    const points = ARM_SHARES.map((share) => interpolatePoints(hinge, earTop, share));
    return [hinge, points.find((point) => getDepth(skin, point) < ARM_END_DEPTH) ?? earTop];
}

export function drawGlasses({ lenses, earTops, weight, isTinted }, skin, pen) {
    const width = weight * pen.width;
    const bridge = createArch(lenses[0][BRIDGE_INDEX], lenses[1][BRIDGE_INDEX], { sag: BRIDGE_SAG });
    const arms = lenses.map((lens, index) => createArm(lens[HINGE_INDEX], earTops[index], skin));
    const fillLens = (lens) => [
        lens,
        ...HIGHLIGHTS.flatMap((highlight) =>
            pen.drawLine(positionShape(highlight, getCentroid(lens), 1.4, 1.4), 3 / pen.width),
        ),
    ];
    return {
        strokes: [
            ...lenses.map((points) => ({ points, width, isClosed: true })),
            ...[bridge, ...arms].map((points) => ({ points, width, isClosed: false })),
        ],
        fills: isTinted ? lenses.map(fillLens) : [],
    };
}
