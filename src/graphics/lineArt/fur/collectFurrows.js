import { clamp } from '../../../utilities/clamp';
import {
    getDirection,
    getDistance,
    interpolatePoints,
    interpolateSpline,
    resampleCurve,
    smoothCurve,
} from '../../drawing/curves';
import { transformPoints } from '../../drawing/drawing';
import { getMiddlePoint, reverseCurve } from '../../drawing/shapes';
import { getLineLength, getMeanSalience, getTangent, POINT_SPACING } from '../lines/line';
import { traceLines } from '../lines/traceLines';
import { sampleFibers } from '../strands/fibers';
import { isOnEar } from './ears';
import { getAlignment, sampleGrowth, traceHair } from './growth';
import { findNearestHead, isOnFace } from './petHeads';

// In working pixels. In a short coat, only a long furrow is a fold.
const MIN_LENGTH = 16;
const LONG_LENGTH = 55;
const MAX_COUNT = 130;
/** Fibers that agree less than this are bare skin, or out of focus. */
const MIN_FUR_COHERENCE = 0.1;
/** A furrow whose cosine to the fur is above this lies between two locks. */
const MIN_LOCK_ALIGNMENT = 0.85;
/** In head sizes. Even a long coat is short this near to the eyes. */
const SHORT_FUR_RADIUS = 1.3;
/** The length of a lock in head sizes, and its range in working pixels. */
const LOCK_LENGTH = { share: 0.42, range: [60, 135] };
const MIN_FLOWING_COHERENCE = 0.21;

const hasShortFur = (head, point) => getDistance(head, point) < SHORT_FUR_RADIUS * head.size || isOnFace(head, point);

/** The longer the fur, the better its locks agree on a direction. */
function getLockLength(point, head, { growthMap }) {
    return clamp(
        (LOCK_LENGTH.share + 1.3 * sampleFibers(growthMap, point).coherence) * head.size,
        ...LOCK_LENGTH.range,
    );
}

function classifyFurrow(line, head, { coat, textureMap, growthMap }) {
    const middle = getMiddlePoint(line);
    const isLong = getLineLength(line) > LONG_LENGTH;
    if (coat !== 'long' && sampleFibers(textureMap, middle).coherence < MIN_FUR_COHERENCE) {
        return 'fold';
    }
    if (hasShortFur(head, middle)) {
        return 'hatching';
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

/**
 * Returns the furrows on the pets as `{ line, kind, head, score }`, best first. Each line is in working pixels and runs
 * with the fur. placeFurrows.js lists the kinds.
 */
export function collectFurrows(results) {
    const { furrowMap, isOnPet, size } = results;
    const scale = size.width / furrowMap.width;
    return traceLines(furrowMap, POINT_SPACING / scale, (x, y) => isOnPet({ x: x * scale, y: y * scale }))
        .filter((line) => getLineLength(line) > MIN_LENGTH)
        .map((line) => ({ line, score: getMeanSalience(line) * Math.sqrt(getLineLength(line)) }))
        .sort((first, second) => second.score - first.score)
        .slice(0, MAX_COUNT)
        .map(({ line, score }) => ({ ...describeFurrow(transformPoints(line, { scale, x: 0, y: 0 }), results), score }))
        .filter((furrow) => isWorthDrawing(furrow, results));
}
