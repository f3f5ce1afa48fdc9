import { createRange, findBest, getMedian, getRamp, interpolateValues } from '../../../../utilities/math/series';
import { createArch, createEllipse, getCentroid, movePoint } from '../../../drawing/shapes';
import { getDepth } from '../../featureKit/rays';
import { NOSE_ROOT, selectPoints, SIDES } from '../landmarks';

const ORIGIN = { x: 0, y: 0 };
const SEARCH_CIRCLE = createEllipse(ORIGIN, 1, 1, 16);
/** A drawn lens starts at the nose and runs over its top. */
const DRAWN_CIRCLE = createEllipse(ORIGIN, -1, -1, 40);
const BRIDGE_INDEX = 3;
const HINGE_INDEX = 17;
/** From the middle of a frontal face to the center of an eye. */
const EYE_OFFSET = 18.5;

// A lens is a superellipse. `inner`, `outer`, `top` and `bottom` are distances from the eye, and `taper` narrows it
// toward the cheek.
const TYPICAL_SHAPE = { bottom: 13, outer: 17, top: 8, inner: 14, squareness: 3, taper: 0.08 };
const SHAPE_VALUES = {
    bottom: createRange(8, 23),
    outer: createRange(13, 22),
    top: createRange(6, 14),
    squareness: [2, 2.5, 3, 4],
    taper: [0, 0.08, 0.16],
};
/** Below these the bridge is a frown line. The frame is the bridge plus the lower rims; bangs can mimic a bridge. */
const MIN_BRIDGE_CONTRAST = 0.07;
const MIN_FRAME_CONTRAST = 0.12;
/** How much darker than the cheeks the lenses of sunglasses are. */
const MIN_TINT = 0.28;

function createLens(eye, { inner, outer, top, bottom, squareness, taper }, circle) {
    return circle.map(({ x, y }) => {
        const radius = (Math.abs(x) ** squareness + Math.abs(y) ** squareness) ** (-1 / squareness);
        const across = (outer - inner + radius * x * (1 - taper * y) * (outer + inner)) / 2;
        const down = (bottom - top + radius * y * (bottom + top)) / 2;
        return { x: eye.x + eye.stretch * across, y: eye.y + eye.slope * across + down };
    });
}

/** Returns for each point of a lens how clearly a frame or the edge of a tint runs through it. */
function rateRim(lens, { getLightness }, direction, isTinted) {
    return lens.map(({ x, y }, index) => {
        const dx = 2 * direction * SEARCH_CIRCLE[index].x;
        const dy = 2 * SEARCH_CIRCLE[index].y;
        const outside = getLightness(x + dx, y + dy);
        const inside = getLightness(x - dx, y - dy);
        const darkness = outside + inside - 2 * getLightness(x, y);
        return isTinted ? outside - inside : Math.min(0.5, Math.max(darkness, -darkness / 4));
    });
}

/** Returns the contrast of the sharpest level edge across the root of the nose, where bare skin has none. */
function rateBridge({ x, y }, { getLightness }) {
    const columns = [-2.2, 0, 2.2].map((dx) => createRange(y - 10, y + 11).map((row) => getLightness(x + dx, row)));
    const getSharpness = (values, row) =>
        Math.abs(1.5 * (values[row + 1] - values[row - 1]) - 0.5 * (values[row + 3] - values[row - 3]));
    return findBest(createRange(3, 18), (row) => Math.min(...columns.map((values) => getSharpness(values, row)))).score;
}

/** Returns `{ lenses, weight, isTinted }`, with one lens per visible side, or null for a face without glasses. */
export function measureGlasses({ landmarks, visibleSides, patch, skinMap, skinColor }) {
    const root = landmarks[NOSE_ROOT];
    const bridgeContrast = rateBridge(root, patch);
    if (bridgeContrast < MIN_BRIDGE_CONTRAST) {
        return null;
    }
    const centers = SIDES.map(({ upperLid, lowerLid }) =>
        getCentroid(selectPoints(landmarks, [...upperLid, ...lowerLid])),
    );
    const middle = getCentroid(centers);
    // Lenses stand in front of the eyes, so they turn with the root of the nose.
    const eyes = visibleSides.map((side) => {
        const { x, y } = centers[SIDES.indexOf(side)];
        return {
            direction: side.direction,
            x: x + 0.9 * (root.x - middle.x),
            y,
            stretch: (x - middle.x) / EYE_OFFSET,
            slope: (y - middle.y) / EYE_OFFSET,
        };
    });
    const lensLightness = Math.max(
        ...eyes.map(({ x, y }) => getMedian([-7, -3, 0, 3, 7].map((dx) => patch.getLightness(x + dx, y + 5.5)))),
    );
    const isTinted = skinColor[0] - lensLightness > MIN_TINT;
    const rateRims = (shape) =>
        eyes.map((eye) => rateRim(createLens(eye, shape, SEARCH_CIRCLE), patch, eye.direction, isTinted));
    let shape = TYPICAL_SHAPE;
    for (const [name, values] of Object.entries(SHAPE_VALUES)) {
        const candidates = values.map((value) => ({ ...shape, [name]: value }));
        shape = findBest(candidates, (candidate) =>
            rateRims(candidate)
                .flat()
                .reduce((sum, value) => sum + value),
        ).item;
    }
    const rimContrast = getMedian(rateRims(shape).flatMap((contrasts) => contrasts.slice(2, 7)));
    const isForeheadCovered = skinMap.getSkin(root.x, root.y - 13) < 0.4;
    if (rimContrast + (isForeheadCovered ? MIN_BRIDGE_CONTRAST / 2 : bridgeContrast) < MIN_FRAME_CONTRAST) {
        return null;
    }
    // The enlarged eye needs room inside the frame.
    const drawnShape = isTinted
        ? shape
        : {
              ...shape,
              top: Math.max(shape.top, 9.5),
              bottom: Math.max(shape.bottom, 10),
              outer: Math.max(shape.outer, 16),
          };
    return {
        lenses: eyes.map((eye) => createLens(eye, drawnShape, DRAWN_CIRCLE)),
        earTops: visibleSides.map(({ tragus, direction }) => movePoint(landmarks[tragus], 14 * direction, -10)),
        root,
        weight: interpolateValues(0.85, 1.6, getRamp(bridgeContrast, 0.1, 0.4)),
        isTinted,
    };
}

/** Returns the arm from `hinge` toward the ear, up to the edge of the skin. */
function createArm(hinge, earTop, skin) {
    const points = createRange(0, 1, 0.05).map((share) => ({
        x: interpolateValues(hinge.x, earTop.x, share),
        y: interpolateValues(hinge.y, earTop.y, share),
    }));
    return [hinge, points.find((point) => getDepth(skin, point) < 0.5) ?? earTop];
}

export function drawGlasses({ lenses, earTops, root, weight, isTinted }, skin, pen) {
    const width = weight * pen.width;
    const bridge = createArch(lenses[0][BRIDGE_INDEX], lenses[1]?.[BRIDGE_INDEX] ?? root, { sag: -1.5 });
    const arms = lenses.map((lens, index) => createArm(lens[HINGE_INDEX], earTops[index], skin));
    const glints = (isTinted ? lenses.map(getCentroid) : []).flatMap((center) =>
        [
            [-2.5, 3.4],
            [2, 2.2],
        ].map(([dx, size]) => [-size, 0, size].map((offset) => movePoint(center, dx + 0.7 * offset, -offset))),
    );
    return {
        strokes: [
            ...lenses.map((points) => ({ points, width, isClosed: true })),
            ...[bridge, ...arms].map((points) => ({ points, width, isClosed: false })),
        ],
        fills: glints.map((glint) => pen.drawLine(glint, 0.7)),
    };
}
