import { createRange, findBest, getMean, getMedian, getRamp } from '../../../../utilities/math/series';
import { createEllipse, getCentroid } from '../../../drawing/shapes';
import { createLens, createSuperellipse } from '../features/glasses';
import { NOSE_ROOT, selectPoints, SIDES } from '../landmarks';

/** Starts at the temple and runs along the cheek. */
const RIM_DIRECTIONS = createEllipse({ x: 0, y: 0 }, 1, 1, 16);
const LOWER_RIM_RANGE = [2, 7];
const RIM_TAP_DISTANCE = 2;
const MAX_RIM_CONTRAST = 0.5;
/** A rim that is lighter than the skin counts this much, since it may be a highlight. */
const LIGHT_RIM_WEIGHT = 0.25;

// The search for the shape of a lens starts from TYPICAL_SHAPE and tries the SHAPE_VALUES, one parameter at a time.
const TYPICAL_SHAPE = { bottom: 13, outer: 17, top: 8, inner: 14, squareness: 3 };
const SHAPE_VALUES = {
    bottom: createRange(8, 23),
    outer: createRange(13, 22),
    top: createRange(6, 14),
    squareness: [2, 2.5, 3, 4],
};
const UNIT_RIMS = new Map(SHAPE_VALUES.squareness.map((value) => [value, createSuperellipse(RIM_DIRECTIONS, value)]));

/** Offsets from the root of the nose. */
const BRIDGE_OFFSETS = { x: [-2.2, 0, 2.2], y: createRange(-10, 11) };
const FOREHEAD_OFFSET = -13;
/** Below these the bridge is a frown line. The frame is the bridge plus the lower rims. */
const MIN_BRIDGE_CONTRAST = 0.07;
const MIN_FRAME_CONTRAST = 0.12;
/** A frame that is fainter than that must show this well in the model's boundaries. */
const MIN_RIDGE = 0.6;
const BRIDGE_CONTRASTS = { thinFrame: 0.1, thickFrame: 0.4 };

/** Offsets from the center of an eye. */
const TINT_OFFSETS = { x: [-7, -3, 0, 3, 7], y: 5.5 };
/** How much darker than the cheeks the lenses of sunglasses are. */
const MIN_TINT = 0.28;

/** Returns the contrast of the sharpest level edge across the root of the nose, where bare skin has none. */
function rateBridge({ x, y }, { getLightness }) {
    const columns = BRIDGE_OFFSETS.x.map((dx) => BRIDGE_OFFSETS.y.map((dy) => getLightness(x + dx, y + dy)));
    // This filter gives a step its height, and an even gradient 0.
    const getSharpness = (values, row) =>
        Math.abs(3 * (values[row + 1] - values[row - 1]) - (values[row + 3] - values[row - 3])) / 2;
    const rows = createRange(3, BRIDGE_OFFSETS.y.length - 4);
    return findBest(rows, (row) => Math.min(...columns.map((values) => getSharpness(values, row)))).score;
}

/** Returns the anchor of each visible lens. Lenses stand in front of the eyes, so they turn with the nose's `root`. */
function locateLenses(root, { landmarks, visibleSides }) {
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

function hasTint(anchors, { patch, skinColor }) {
    const getLensLightness = ({ x, y }) =>
        getMedian(TINT_OFFSETS.x.map((dx) => patch.getLightness(x + dx, y + TINT_OFFSETS.y)));
    return anchors.every((anchor) => skinColor[0] - getLensLightness(anchor) > MIN_TINT);
}

/** Returns for each of the RIM_DIRECTIONS how clearly a frame or the edge of a tint runs through the lens's rim. */
function rateRim(anchor, shape, isTinted, { getLightness }) {
    return createLens(anchor, shape, UNIT_RIMS.get(shape.squareness)).map(({ x, y }, index) => {
        const dx = RIM_TAP_DISTANCE * anchor.direction * RIM_DIRECTIONS[index].x;
        const dy = RIM_TAP_DISTANCE * RIM_DIRECTIONS[index].y;
        const outside = getLightness(x + dx, y + dy);
        const inside = getLightness(x - dx, y - dy);
        if (isTinted) {
            return outside - inside;
        }
        const darkness = outside + inside - 2 * getLightness(x, y);
        return Math.min(MAX_RIM_CONTRAST, darkness > 0 ? darkness : -LIGHT_RIM_WEIGHT * darkness);
    });
}

function fitShape(rateRims) {
    const rateShape = (candidate) => getMean(rateRims(candidate).map(getMean));
    let shape = TYPICAL_SHAPE;
    for (const [name, values] of Object.entries(SHAPE_VALUES)) {
        const candidates = values.map((value) => ({ ...shape, [name]: value }));
        shape = findBest(candidates, rateShape).item;
    }
    return shape;
}

/** Returns the shape of lenses whose frame or tint shows in the photo, or null. */
function fitDarkFrame(anchors, bridgeContrast, isTinted, { landmarks, patch, skinMap }) {
    if (bridgeContrast < MIN_BRIDGE_CONTRAST) {
        return null;
    }
    const rateRims = (shape) => anchors.map((anchor) => rateRim(anchor, shape, isTinted, patch));
    const shape = fitShape(rateRims);
    const rimContrast = getMedian(rateRims(shape).flatMap((contrasts) => contrasts.slice(...LOWER_RIM_RANGE)));
    // The edge of bangs can mimic a bridge.
    const hasBangs = !skinMap.isSkin(landmarks[NOSE_ROOT].x, landmarks[NOSE_ROOT].y + FOREHEAD_OFFSET);
    return rimContrast + (hasBangs ? MIN_BRIDGE_CONTRAST / 2 : bridgeContrast) < MIN_FRAME_CONTRAST ? null : shape;
}

/** Returns the shape of lenses that only the model's boundaries show, or null. */
function fitFaintFrame(anchors, { landmarks, skinMap: { getRidge } }) {
    const root = landmarks[NOSE_ROOT];
    if (BRIDGE_OFFSETS.y.every((dy) => getRidge(root.x, root.y + dy / 2) < MIN_RIDGE)) {
        return null;
    }
    const rateRims = (shape) =>
        anchors.map((anchor) =>
            createLens(anchor, shape, UNIT_RIMS.get(shape.squareness)).map(({ x, y }) => getRidge(x, y)),
        );
    const shape = fitShape(rateRims);
    const hasRims = rateRims(shape).every((ridges) => getMean(ridges.slice(...LOWER_RIM_RANGE)) > MIN_RIDGE / 2);
    // The rim of a small lens would fit the boundary of the eye itself.
    return hasRims && shape.bottom >= TYPICAL_SHAPE.bottom ? shape : null;
}

/**
 * Returns `{ anchors, shape, thickness, isTinted }`, or null for a face without glasses. `thickness` runs from 0 for a
 * wire frame to 1 for a heavy one.
 */
export function detectGlasses(face) {
    const root = face.landmarks[NOSE_ROOT];
    const bridgeContrast = rateBridge(root, face.patch);
    const anchors = locateLenses(root, face);
    const isTinted = hasTint(anchors, face);
    const shape = fitDarkFrame(anchors, bridgeContrast, isTinted, face) ?? fitFaintFrame(anchors, face);
    const thickness = getRamp(bridgeContrast, BRIDGE_CONTRASTS.thinFrame, BRIDGE_CONTRASTS.thickFrame);
    return shape && { anchors, shape, thickness, isTinted };
}
