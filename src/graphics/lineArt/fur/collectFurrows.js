import { clamp } from '../../../utilities/clamp';
import { createRange, getMean } from '../../../utilities/math/series';
import {
    getDirection,
    getDistance,
    interpolatePoints,
    interpolateSpline,
    resampleCurve,
    smoothCurve,
} from '../../drawing/curves';
import { transformPoints } from '../../drawing/drawing';
import { getMiddlePoint, movePoint, reverseCurve } from '../../drawing/shapes';
import { getLineLength, getMeanSalience, getSidePoints, getTangent, POINT_SPACING } from '../lines/line';
import { traceLines } from '../lines/traceLines';
import { sampleFibers } from '../strands/fibers';
import { isOnEar } from './ears';
import { getAlignment, getVariation, sampleGrowth, traceHair } from './growth';
import { findNearestHead, isOnFace } from './petHeads';
import { LIGHTNESS, sampleTone, SIDE_DISTANCE } from './toneMap';

// In working pixels. In a short coat, only a long furrow is a fold or a stripe.
const MIN_LENGTH = 16;
const LONG_LENGTH = 55;
const MAX_COUNT = 130;
/** Fibers that agree less than this are bare skin, or out of focus. */
const MIN_FUR_COHERENCE = 0.1;
/** A furrow whose cosine to the fur is above this lies between two locks. */
const MIN_LOCK_ALIGNMENT = 0.85;
/** A stripe is this much darker than the fur on both sides of it. */
const MIN_STRIPE_DEPTH = 0.05;
/** In head sizes. Even a long coat is short this near to the eyes. */
const SHORT_FUR_RADIUS = 1.3;
/** The length of a lock in head sizes, and its range in working pixels. */
const LOCK_LENGTH = { share: 0.42, range: [60, 135] };
const LOOSE_LOCK_SPACING = 64;
const MIN_FLOWING_COHERENCE = 0.21;

const hasShortFur = (head, point) => getDistance(head, point) < SHORT_FUR_RADIUS * head.size || isOnFace(head, point);

/** The longer the fur, the better its locks agree on a direction. */
function getLockLength(point, head, { growthMap }) {
    return clamp(
        (LOCK_LENGTH.share + 1.3 * sampleFibers(growthMap, point).coherence) * head.size,
        ...LOCK_LENGTH.range,
    );
}

function isStripe(line, toneMap) {
    const getLightness = (point) => sampleTone(toneMap, point, LIGHTNESS);
    const getDepth = (point, index) =>
        Math.min(...getSidePoints(line, index, SIDE_DISTANCE).map(getLightness)) - getLightness(point);
    return getMean(line.map(getDepth)) > MIN_STRIPE_DEPTH;
}

function classifyFurrow(line, head, { coat, textureMap, growthMap, toneMap }) {
    const middle = getMiddlePoint(line);
    const isLong = getLineLength(line) > LONG_LENGTH;
    if (coat !== 'long' && sampleFibers(textureMap, middle).coherence < MIN_FUR_COHERENCE) {
        return isOnFace(head, middle) ? 'wrinkle' : 'fold';
    }
    if (hasShortFur(head, middle)) {
        return 'hatching';
    }
    if (head.isCat && isLong && isStripe(line, toneMap)) {
        return 'stripe';
    }
    if (coat === 'long') {
        // A cat's short hair has as soft an edge as long hair, but does not flow.
        return head.isCat && sampleFibers(growthMap, middle).coherence < MIN_FLOWING_COHERENCE ? 'hatching' : 'lock';
    }
    return isLong ? 'fold' : 'hatching';
}

function describeFurrow(line, results) {
    const middle = getMiddlePoint(line);
    const head = findNearestHead(results.petHeads, middle);
    const kind = classifyFurrow(line, head, results);
    const alignment = getAlignment(sampleGrowth(results, middle), getDirection(line[0], line[line.length - 1]));
    const lockLength = getLockLength(middle, head, results);
    // A short or stray furrow says only where a lock is, and the fur around it gives its course.
    if (kind === 'lock' && (Math.abs(alignment) < MIN_LOCK_ALIGNMENT || getLineLength(line) < 0.8 * lockLength)) {
        return { line: traceHair(results, middle, lockLength), kind, head };
    }
    const controlPoints = resampleCurve(alignment > 0 ? line : reverseCurve(line), 4 * POINT_SPACING);
    return { line: interpolateSpline(smoothCurve(controlPoints, kind === 'fold' ? 2 : 1), POINT_SPACING), kind, head };
}

/** A hook follows a patch of light, and the muzzle and the ears have lines of their own. */
function isWorthDrawing({ line, head }, { ears }) {
    const middle = getMiddlePoint(line);
    const isOnMuzzle = getDistance(interpolatePoints(head, head.nose, 0.6), middle) < 0.42 * head.size;
    const isHook = getAlignment(getTangent(line, 0), getTangent(line, line.length - 1)) < 0.4;
    return !isHook && !isOnMuzzle && !ears.some((ear) => isOnEar(ear, middle));
}

/** Returns locks all over a flowing coat, for the parts that are too light, dark or blurred to show furrows. */
function listLooseLocks(results) {
    const { petHeads, growthMap, isOnPet, size } = results;
    const listPositions = (length) => createRange(0, length, LOOSE_LOCK_SPACING);
    const scatterPoint = (x, y) =>
        movePoint(
            { x, y },
            LOOSE_LOCK_SPACING * getVariation({ x, y }),
            LOOSE_LOCK_SPACING * getVariation({ x: y, y: x }),
        );
    const points = listPositions(size.height)
        .flatMap((y) => listPositions(size.width).map((x) => scatterPoint(x, y)))
        .filter((point) => isOnPet(point) && !hasShortFur(findNearestHead(petHeads, point), point));
    const isFlowing = getMean(points.map((point) => sampleFibers(growthMap, point).coherence)) > MIN_FLOWING_COHERENCE;
    return (isFlowing ? points : []).map((point) => {
        const head = findNearestHead(petHeads, point);
        return {
            line: traceHair(results, point, getLockLength(point, head, results)),
            kind: 'looseLock',
            head,
            score: 1,
        };
    });
}

/**
 * Returns the furrows on the pets as `{ line, kind, head, score }`, best first. Each line is in working pixels and runs
 * with the fur. placeFurrows.js lists the kinds.
 */
export function collectFurrows(results) {
    const { furrowMap, isOnPet, size } = results;
    const scale = size.width / furrowMap.width;
    const furrows = traceLines(furrowMap, POINT_SPACING / scale, (x, y) => isOnPet({ x: x * scale, y: y * scale }))
        .filter((line) => getLineLength(line) > MIN_LENGTH)
        .map((line) => ({ line, score: getMeanSalience(line) * Math.sqrt(getLineLength(line)) }))
        .sort((first, second) => second.score - first.score)
        .slice(0, MAX_COUNT)
        .map(({ line, score }) => ({ ...describeFurrow(transformPoints(line, { scale, x: 0, y: 0 }), results), score }))
        .filter((furrow) => isWorthDrawing(furrow, results));
    return results.coat === 'long' ? [...furrows, ...listLooseLocks(results)] : furrows;
}
