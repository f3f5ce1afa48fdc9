import { createRange, findBest, getMean, getRamp, sumValues } from '../../../../utilities/math/series';
import { createEllipse, getCentroid } from '../../../drawing/shapes';
import { createLens, createSuperellipse } from '../features/glasses';
import { NOSE_ROOT, selectPoints, SIDES } from '../landmarks';

/** Starts at the temple and runs along the cheek. */
const RIM_DIRECTIONS = createEllipse({ x: 0, y: 0 }, 1, 1, 16);
const RIM_TAP_DISTANCE = 2;

// The search for the shape of a lens starts from TYPICAL_SHAPE and tries the SHAPE_VALUES, one parameter at a time.
export const TYPICAL_SHAPE = { bottom: 13, outer: 17, top: 8, inner: 14, squareness: 3 };
const SHAPE_VALUES = {
    bottom: createRange(8, 23),
    outer: createRange(13, 22),
    top: createRange(6, 14),
    squareness: [2, 2.5, 3, 4],
};
const UNIT_RIMS = new Map(SHAPE_VALUES.squareness.map((value) => [value, createSuperellipse(RIM_DIRECTIONS, value)]));

/** Heights from the root of the nose. */
const BRIDGE_OFFSETS = createRange(-8, 10);
/** A thinner bridge than `min` is the model's noise. */
const BRIDGE_THICKNESSES = { min: 0.35, wire: 1.5, heavy: 4.5 };
/** A shadow or paint on the nose passes for a bridge, but has no rims. */
const MIN_RIM_CONTRAST = 0.03;

/** Returns the thickness of what crosses the root of the nose, with skin below it and skin or hair above. */
function measureBridge({ x, y }, { getOther }) {
    const values = BRIDGE_OFFSETS.map((offset) => getOther(x, y + offset));
    const surrounding = Math.max(getOther(x, y + 2 * BRIDGE_OFFSETS[0]), Math.min(...values));
    return sumValues(values.map((value) => Math.max(0, value - surrounding)));
}

/** Returns the anchor of each visible lens. Lenses stand in front of the eyes, so they turn with the nose's `root`. */
export function locateLenses(root, { landmarks, visibleSides }) {
    const centers = SIDES.map(({ upperLid, lowerLid }) =>
        getCentroid(selectPoints(landmarks, [...upperLid, ...lowerLid])),
    );
    const middle = getCentroid(centers);
    return visibleSides.map((side) => {
        const { x, y } = centers[SIDES.indexOf(side)];
        return {
            direction: side.direction,
            x: x + root.x - middle.x,
            y,
            eyeOffset: { x: x - middle.x, y: y - middle.y },
        };
    });
}

/** Returns how clearly a frame, or the edge of a tinted lens, runs along the rim of a lens of `shape`. */
function rateRim(anchor, shape, isTinted, { getFace }) {
    const contrasts = createLens(anchor, shape, UNIT_RIMS.get(shape.squareness)).map(({ x, y }, index) => {
        const dx = RIM_TAP_DISTANCE * anchor.direction * RIM_DIRECTIONS[index].x;
        const dy = RIM_TAP_DISTANCE * RIM_DIRECTIONS[index].y;
        const outside = getFace(x + dx, y + dy);
        const inside = getFace(x - dx, y - dy);
        return isTinted ? outside - inside : outside + inside - 2 * getFace(x, y);
    });
    return getMean(contrasts);
}

function fitShape(rateShape) {
    let shape = TYPICAL_SHAPE;
    for (const [name, values] of Object.entries(SHAPE_VALUES)) {
        const candidates = values.map((value) => ({ ...shape, [name]: value }));
        shape = findBest(candidates, rateShape).item;
    }
    return shape;
}

/**
 * Returns `{ anchors, shape, thickness, isTinted }`, or null for a face without glasses. `thickness` runs from 0 for a
 * wire frame to 1 for a heavy one.
 */
export function detectGlasses(face) {
    const root = face.landmarks[NOSE_ROOT];
    const bridgeThickness = measureBridge(root, face.parts);
    if (bridgeThickness < BRIDGE_THICKNESSES.min) {
        return null;
    }
    const anchors = locateLenses(root, face);
    const isTinted = anchors.every(({ x, y }) => face.parts.getOther(x, y) > 0.5);
    const rateShape = (shape) => getMean(anchors.map((anchor) => rateRim(anchor, shape, isTinted, face.parts)));
    const shape = fitShape(rateShape);
    const thickness = getRamp(bridgeThickness, BRIDGE_THICKNESSES.wire, BRIDGE_THICKNESSES.heavy);
    return rateShape(shape) > MIN_RIM_CONTRAST ? { anchors, isTinted, shape, thickness } : null;
}
