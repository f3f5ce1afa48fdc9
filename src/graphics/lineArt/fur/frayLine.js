import { clamp } from '../../../utilities/clamp';
import { getDirection, getDistance } from '../../drawing/curves';
import { getMiddlePoint, movePoint } from '../../drawing/shapes';
import { getLineLength, listEnds, POINT_SPACING } from '../lines/line';
import { measureCrispness } from '../strands/fibers';
import { isInMask, isOnEdge } from '../workingPixels';
import { getAlignment, getUsualGrowth, getVariation } from './growth';
import { createScallop, createTuft } from './tufts';

const MAX_CRISPNESS = 0.35;
/** A stretch whose chord is shorter than this share of it is a tip or a notch of the shape, and stays. */
const MIN_STRAIGHTNESS = 0.92;
/** The length of a lock in head sizes, and its range in working pixels. */
const LOCK_LENGTH = { share: 0.5, range: [46, 68] };
const LOCKS_PER_TUFT = 2.6;
const SCALLOP_LENGTH = 42;
/** Long fur lies flat on the head and on the back, where the silhouette is within this cosine of level. */
const MAX_LEVEL_COSINE = 0.88;
/** The number of points that are skipped after a stretch that stays smooth. */
const SKIPPED_POINT_COUNT = 4;

const getLockLength = ({ petHeads: [head] }) => clamp(LOCK_LENGTH.share * (head?.size ?? 0), ...LOCK_LENGTH.range);

/** Returns a test for the smooth fur of ears, stripes, legs and faces. */
function createShortFurTest({ petHeads, anatomy }) {
    const spots = [
        ...petHeads.flatMap(({ x, y, nose, size }) => [
            { x, y, radius: 0.85 * size },
            { ...nose, radius: 1.1 * size },
        ]),
        ...petHeads
            .flatMap(({ innerEars }) => innerEars)
            .map((part) => ({
                ...getMiddlePoint(part),
                radius: 0.6 * getLineLength(part),
            })),
        ...anatomy.lines.filter(({ isFine }) => isFine).map(({ line }) => ({ ...line[0], radius: petHeads[0].size })),
    ];
    return (point) => spots.some((spot) => getDistance(spot, point) < spot.radius);
}

/**
 * Replaces the straight stretches of `line`, each of about `length`, with `frayStretch(stretch, direction)`. A
 * stretch stays if that is null, or if `isSmooth(point)` holds at its middle or an end.
 */
function replaceStretches(line, { length, isSmooth }, frayStretch) {
    const frayed = [];
    let copiedCount = 0;
    let start = 2;
    while (start < line.length - SKIPPED_POINT_COUNT) {
        const pointCount = Math.round(((0.7 + 0.6 * getVariation(line[start])) * length) / POINT_SPACING);
        const stretch = line.slice(start, Math.min(start + pointCount, line.length - 2));
        const [first, middle, last] = [stretch[0], getMiddlePoint(stretch), stretch[stretch.length - 1]];
        const direction = getDirection(first, last);
        const points =
            stretch.length > pointCount / 2 &&
            getDistance(first, last) > MIN_STRAIGHTNESS * getLineLength(stretch) &&
            ![first, middle, last].some(isSmooth) &&
            frayStretch(stretch, direction);
        if (points) {
            frayed.push(...line.slice(copiedCount, start), ...points);
            copiedCount = start + stretch.length;
        }
        start = Math.max(copiedCount, start + SKIPPED_POINT_COUNT);
    }
    return copiedCount > 0 ? frayed.concat(line.slice(copiedCount)) : line;
}

/** Returns the locks that replace `stretch`: along the fur, and to its left if `furSide` is 1. */
function growTuft(petHeads, stretch, furSide) {
    const growth = getUsualGrowth(petHeads, getMiddlePoint(stretch));
    return createTuft(stretch, furSide, getAlignment(growth, getDirection(...listEnds(stretch))) > 0);
}

/** Redraws the soft stretches of a clockwise silhouette `line` as tufts or, for a plush `coat`, as scallops. */
export function frayLine(line, results) {
    const { coat, textureMap, petHeads, size } = results;
    const hasShortFur = createShortFurTest(results);
    const isSmooth = (point) => isOnEdge(point, size) || hasShortFur(point);
    const lockLength = getLockLength(results);
    const length = coat === 'plush' ? SCALLOP_LENGTH : LOCKS_PER_TUFT * lockLength;
    return replaceStretches(line, { length, isSmooth }, (stretch, { x, y }) => {
        const middle = getMiddlePoint(stretch);
        if (measureCrispness(textureMap, middle, { x, y }) > MAX_CRISPNESS) {
            return null;
        }
        if (coat === 'plush') {
            return createScallop(stretch);
        }
        const isThin = [0.7, 1.4].some(
            (depth) => !isInMask(results, movePoint(middle, -depth * lockLength * y, depth * lockLength * x)),
        );
        const isLeg = isThin && Math.abs(y) > Math.abs(x);
        return isLeg || Math.abs(x) > MAX_LEVEL_COSINE ? null : growTuft(petHeads, stretch, 1);
    });
}

/**
 * Returns `stroke` with tufts if it is a soft line in a long coat or the edge of a patch. It stays in place where other
 * `strokes` end on it, so that areas stay closed.
 */
export function frayStroke(stroke, strokes, results) {
    const { line, furSide, isPatch } = stroke;
    const { petHeads, coat } = results;
    if (!furSide || !(coat === 'long' || isPatch)) {
        return stroke;
    }
    const junctions = strokes.flatMap((other) => listEnds(other.line));
    const length = 1.6 * getLockLength(results);
    const hasShortFur = createShortFurTest(results);
    const isNearJunction = (point) => junctions.some((junction) => getDistance(junction, point) < length / 3);
    const options = { length, isSmooth: (point) => hasShortFur(point) || isNearJunction(point) };
    const isCrown = (direction) => furSide * direction.x > MAX_LEVEL_COSINE;
    const frayStretch = (stretch, direction) => (isCrown(direction) ? null : growTuft(petHeads, stretch, furSide));
    const points = replaceStretches(line, options, frayStretch);
    return { ...stroke, line: points.map((point) => ({ ...point, salience: line[0].salience })) };
}
