import { clamp } from '../../../utilities/clamp';
import { getDirection, getDistance } from '../../drawing/curves';
import { findNearestIndex, getMiddlePoint, movePoint } from '../../drawing/shapes';
import { getLineLength, getSidePoints, POINT_SPACING } from '../lines/line';
import { measureCrispness } from '../strands/fibers';
import { isInMask, isOnEdge, sampleBoundary } from '../workingPixels';
import { getAlignment, getUsualGrowth, getVariation, sampleGrowth } from './growth';
import { compareTones, SIDE_DISTANCE } from './toneMap';
import { createScallop, createTuft } from './tufts';

const MAX_CRISPNESS = 0.35;
/** An inner line on a stronger boundary is the edge of a collar or a limb. */
const MAX_FUR_BOUNDARY = 0.4;
/** A stretch whose chord is shorter than this share of it is a tip or a notch of the shape, and stays. */
const MIN_STRAIGHTNESS = 0.92;
/** The length of a lock in head sizes, and its range in working pixels. */
const LOCK_LENGTH = { share: 0.5, range: [48, 72] };
const LOCKS_PER_TUFT = 2.6;
const SCALLOP_LENGTH = 42;
/** Long fur lies flat on the head and on the back, where the silhouette is within this cosine of level. */
const MAX_LEVEL_COSINE = 0.88;
/** The number of points that are skipped after a stretch that stays smooth. */
const SKIPPED_POINT_COUNT = 4;

const getLockLength = ([head]) => clamp(LOCK_LENGTH.share * (head?.size ?? 0), ...LOCK_LENGTH.range);

/** Returns a test for the short fur of ears, paws and faces. A muzzle has a radius of `muzzleRadius` head sizes. */
function createShortFurTest({ petHeads, ears, paws, outlinedEars = [] }, muzzleRadius) {
    const spots = [
        ...petHeads.flatMap(({ x, y, nose, mouthLines, size }) => [
            { x, y, radius: 0.85 * size },
            { ...nose, radius: muzzleRadius * size },
            ...mouthLines.map((line) => ({ ...line[line.length - 1], radius: size / 3 })),
        ]),
        ...[...ears, ...outlinedEars, ...paws].map((part) => ({
            ...getMiddlePoint(part),
            radius: 0.6 * getLineLength(part),
        })),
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

/** Redraws the soft stretches of a clockwise silhouette `line` as tufts or, for a plush `coat`, as scallops. */
export function frayLine(line, results) {
    const { coat, textureMap, petHeads, size } = results;
    const hasShortFur = createShortFurTest(results, 1.05);
    const isSmooth = (point) => isOnEdge(point, size) || hasShortFur(point);
    const lockLength = getLockLength(petHeads);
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
        const sign = getAlignment(getUsualGrowth(petHeads, middle), { x, y }) > 0 ? 1 : -1;
        const outwardGrowth = getDirection({ x: -y, y: x }, { x: sign * x, y: sign * y });
        return isLeg || Math.abs(x) > MAX_LEVEL_COSINE ? null : createTuft(stretch, outwardGrowth, lockLength);
    });
}

/** Splits `line` where other lines end on it, at one of `junctions`. */
function splitAtJunctions(line, junctions) {
    const indexes = junctions
        .map((junction) => findNearestIndex(line, junction))
        .filter((index, order) => getDistance(line[index], junctions[order]) < POINT_SPACING)
        .sort((first, second) => first - second);
    return [0, ...indexes].map((start, order) => line.slice(start, indexes[order]));
}

/**
 * Redraws a `line` in a long coat as tufts along the fur: all of it if it `isSoft`, or else its soft stretches. It
 * stays in place at `junctions`, so that areas stay closed. Returns null if nothing frays.
 */
export function frayInnerLine({ line, isSoft }, junctions, results) {
    const lockLength = 0.85 * getLockLength(results.petHeads);
    const options = { length: 1.7 * lockLength, isSmooth: createShortFurTest(results, 0.7) };

    function frayStretch(stretch) {
        const middle = getMiddlePoint(stretch);
        const contrast = compareTones(results.toneMap, getSidePoints(stretch, stretch.length >> 1, SIDE_DISTANCE));
        const isHard = !isSoft && sampleBoundary(results, middle) + contrast / 2 > MAX_FUR_BOUNDARY;
        return isHard ? null : createTuft(stretch, sampleGrowth(results, middle), lockLength);
    }

    const pieces = splitAtJunctions(line, junctions);
    const frayedPieces = pieces.map((piece) => replaceStretches(piece, options, frayStretch));
    return frayedPieces.some((piece, index) => piece !== pieces[index]) ? frayedPieces.flat() : null;
}
