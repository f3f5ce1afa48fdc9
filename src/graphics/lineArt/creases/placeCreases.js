import { getMean } from '../../../utilities/math/series';
import { movePoint } from '../../drawing/shapes';
import { joinEnds } from '../layout/lineLayout';
import { getEnd, getLineLength, getTangent, locateFromEnd, POINT_SPACING } from '../lines/line';
import { measureCrispness, sampleFibers } from '../strands/fibers';

// At Standard. Lengths are in working pixels.
const MIN_SCORE = 3.3;
const MAX_COUNT = 13;
const CLEARANCE = 9;
/** A shorter fold looks like a scratch. One that starts from another line needs half of it. */
const MIN_FOLD_LENGTH = 60;
/** The amplitude plus the crispness of the texture under stripes. Wrinkled cloth has some of both. */
const MIN_RIBBINGS = { object: 0.6, cloth: 1.4 };

/** Returns for each end of `line` the point on another line that lies straight ahead within `reach`, or null. */
function findTargets(layout, line, reach) {
    return [0, 1].map((side) => {
        const target = layout.findTarget(line, side, reach, 5);
        return target && locateFromEnd(getEnd(line, side), target).aside < POINT_SPACING ? target : null;
    });
}

/** A stripe, a string or the seam between two planks runs from line to line, or is left out. */
function joinStripe(layout, line) {
    const targets = findTargets(layout, line, 2 * CLEARANCE + 0.7 * getLineLength(line));
    return targets.every(Boolean) ? joinEnds(line, targets) : null;
}

/** A fold starts from one line at most. Joining both ends would leave an area too small to color. */
function createFold(layout, line, spacingFactor) {
    const [start, end] = findTargets(layout, line, 2 * CLEARANCE);
    const minLength = (spacingFactor * MIN_FOLD_LENGTH) / (start || end ? 2 : 1);
    const isCrossing = line.slice(2, -2).some((point) => layout.hasLineNear(point, POINT_SPACING));
    return getLineLength(line) > minLength && !isCrossing ? [joinEnds(line, [start, start ? null : end])] : [];
}

/** Returns the copies of a `stripe` at every `step` to its side, up to the end of its area. */
function repeatStripe(layout, stripe, step) {
    const { x, y } = getTangent(stripe, stripe.length >> 1);
    const middleHalf = stripe.slice(stripe.length >> 2, -(stripe.length >> 2));
    const copy = middleHalf.map((point) => movePoint(point, step * y, -step * x));
    const isFree = (point) => layout.isDrawable(point) && !layout.hasLineNear(point, CLEARANCE);
    const stroke = copy.length > 4 && copy.slice(2, -2).every(isFree) && joinStripe(layout, copy);
    return stroke ? [stroke, ...repeatStripe(layout, stroke.line, step)] : [];
}

/** Fills the area around `line` with evenly spaced stripes, or returns none unless all of it is ribbed. */
function createStripes(layout, line, spacingFactor, { textureMap, subjectKind }) {
    const direction = getTangent(line, line.length >> 1);
    const measureRibbing = (point) =>
        sampleFibers(textureMap, point).amplitude + measureCrispness(textureMap, point, direction);
    const minRibbing = subjectKind === 'angularObject' ? MIN_RIBBINGS.object : MIN_RIBBINGS.cloth;
    const isRibbed = (points) => getMean(points.map(measureRibbing)) > minRibbing;
    const stroke = isRibbed(line) && joinStripe(layout, line);
    const spacing = 1.8 * CLEARANCE * spacingFactor;
    const copies = stroke ? [-spacing, spacing].flatMap((step) => repeatStripe(layout, stroke.line, step)) : [];
    return copies.length > 2 && isRibbed(copies.flatMap(({ source }) => source)) ? [stroke, ...copies] : [];
}

/** Adds the best creases to `layout` where there is room. Returns them as strokes: `{ line, isJoined }`. */
export function placeCreases(layout, results, { scoreFactor, spacingFactor }) {
    const groups = [];
    for (const { line, isStripe, score } of results.creases) {
        if (score < MIN_SCORE * scoreFactor ** 0.7 || groups.length >= MAX_COUNT / scoreFactor ** 2) {
            break;
        }
        const piece = layout.cutLine(line, CLEARANCE * spacingFactor).find((part) => part.length > line.length / 2);
        const strokes = piece ? (isStripe ? createStripes : createFold)(layout, piece, spacingFactor, results) : [];
        if (strokes.length > 0) {
            strokes.forEach((stroke) => layout.addLine(stroke.line));
            groups.push(strokes);
        }
    }
    return groups.flat();
}
