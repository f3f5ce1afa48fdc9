import { getLineLength, getMeanSalience, getTangent, locateFromEnd, POINT_SPACING, resampleLine } from './line';
import { sampleSalience } from './lineMap';
import { linkLines } from './linkLines';
import { traceLines } from './traceLines';

/** In pixels of the coarse map. */
const COARSE_STEP_LENGTH = 1.6;
/** Two fragments that continue each other join over this share of the shorter one's length, up to MAX_GAP pixels. */
const GAP_SHARE = 0.6;
const MAX_GAP = 26;
/** How much of a fine line's salience depends on its being visible at the coarse scale too, as texture is not. */
const COARSE_SUPPORT_SHARE = 0.4;
/** A coarse line is less exact, so it counts for less. */
const COARSE_WEIGHT = 0.9;
/** The salience of a faint line in a photo whose best lines, up to TYPICAL_LENGTH, have a salience of 1. */
const FAINT_SALIENCE = 0.4;
const TYPICAL_LENGTH = 5000;
/** Keeps the shading of a blank wall from becoming lines. */
const MAX_GAIN = 3.6;

const isFragment = (points) => points.length > 3;

function getContinuationCost(first, second) {
    if (first.direction.x * second.direction.x + first.direction.y * second.direction.y > -0.6) {
        return Infinity;
    }
    const forward = locateFromEnd(first, second);
    const backward = locateFromEnd(second, first);
    const reach = Math.min(MAX_GAP, GAP_SHARE * Math.min(getLineLength(first.line), getLineLength(second.line)));
    const cost = (Math.max(forward.ahead, -4 * forward.ahead) + 2 * (forward.aside + backward.aside)) / reach;
    const salienceRatio = cost < 1 ? getMeanSalience(first.line) / getMeanSalience(second.line) : 1;
    return salienceRatio > 0.4 && salienceRatio < 2.5 ? cost : Infinity;
}

function traceFineFragments({ fineMap, coarseMap }) {
    const scale = coarseMap.width / fineMap.width;
    const fragments = traceLines(fineMap, POINT_SPACING).filter(isFragment);
    fragments.forEach((points) =>
        points.forEach((point, index) => {
            const { x, y, salience } = point;
            const tangent = getTangent(points, index);
            const support = sampleSalience(coarseMap, x * scale, y * scale, tangent.x, tangent.y);
            point.salience = Math.sqrt(salience * (salience + COARSE_SUPPORT_SHARE * (support - salience)));
        }),
    );
    return fragments;
}

function traceCoarseFragments({ fineMap, coarseMap }) {
    const scale = fineMap.width / coarseMap.width;
    const scalePoint = ({ x, y, salience }) => ({ x: x * scale, y: y * scale, salience: COARSE_WEIGHT * salience });
    return traceLines(coarseMap, COARSE_STEP_LENGTH)
        .filter(isFragment)
        .map((points) => resampleLine(points.map(scalePoint)));
}

/** Moves the salience of the best lines halfway to 1, so that a soft photo gains lines and a busy one loses some. */
function computeGain(tracedLines) {
    let length = 0;
    let salienceSum = 0;
    for (let index = 0; index < tracedLines.length && length < TYPICAL_LENGTH; index += 1) {
        const { line } = tracedLines[index];
        length += getLineLength(line);
        salienceSum += getLineLength(line) * getMeanSalience(line);
    }
    return Math.min(MAX_GAIN, Math.sqrt(length / salienceSum) / FAINT_SALIENCE);
}

/**
 * Traces both line maps. Returns `tracedLines`, a list of `{ line, isCoarse }` with the clearest first, and the
 * `salienceGain` by which their salience exceeds that of the maps.
 */
export function collectLines(results) {
    const rule = { size: results.size, maxGap: MAX_GAP, getCost: getContinuationCost };
    const describeLine = (line, isCoarse) => ({ line, isCoarse, clarity: getMeanSalience(line) * line.length ** 0.3 });
    const tracedLines = [
        ...linkLines(traceFineFragments(results), rule).map((line) => describeLine(line, false)),
        ...linkLines(traceCoarseFragments(results), rule).map((line) => describeLine(line, true)),
    ].sort((first, second) => second.clarity - first.clarity);
    const salienceGain = computeGain(tracedLines);
    tracedLines.forEach(({ line }) => line.forEach((point) => (point.salience *= salienceGain)));
    return { tracedLines, salienceGain };
}
