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

const isFragment = (points) => points.length > 3;

function getContinuationCost(first, second) {
    const forward = locateFromEnd(first, second);
    const backward = locateFromEnd(second, first);
    if (first.direction.x * second.direction.x + first.direction.y * second.direction.y > -0.6) {
        return Infinity;
    }
    const reach = Math.min(MAX_GAP, GAP_SHARE * Math.min(getLineLength(first.line), getLineLength(second.line)));
    const cost = (Math.max(forward.ahead, -4 * forward.ahead) + 2 * (forward.aside + backward.aside)) / reach;
    const salienceRatio = cost < 1 ? getMeanSalience(first.line) / getMeanSalience(second.line) : 1;
    return salienceRatio > 0.4 && salienceRatio < 2.5 ? cost : Infinity;
}

/**
 * Traces both line maps and returns `[{ line, isCoarse }]`, the clearest first. Salience is scaled to
 * the photo, so that a soft photo gains lines and a busy one loses some.
 */
export function collectLines({ fineMap, coarseMap }) {
    const scale = fineMap.width / coarseMap.width;
    const fineFragments = traceLines(fineMap, POINT_SPACING)
        .filter(isFragment)
        .map((points) =>
            points.map(({ x, y, salience }, index) => {
                const tangent = getTangent(points, index);
                const support = sampleSalience(coarseMap, x / scale, y / scale, tangent.x, tangent.y);
                return {
                    x,
                    y,
                    salience: Math.sqrt(salience * (salience + COARSE_SUPPORT_SHARE * (support - salience))),
                };
            }),
        );
    const coarseFragments = traceLines(coarseMap, COARSE_STEP_LENGTH)
        .filter(isFragment)
        .map((points) =>
            resampleLine(
                points.map(({ x, y, salience }) => ({
                    x: x * scale,
                    y: y * scale,
                    salience: COARSE_WEIGHT * salience,
                })),
            ),
        );

    const rule = { size: fineMap, maxGap: MAX_GAP, getCost: getContinuationCost };
    const describeLine = (line, isCoarse) => ({ line, isCoarse, priority: getMeanSalience(line) * line.length ** 0.3 });
    const tracedLines = [
        ...linkLines(fineFragments, rule).map((line) => describeLine(line, false)),
        ...linkLines(coarseFragments, rule).map((line) => describeLine(line, true)),
    ].sort((first, second) => second.priority - first.priority);

    let remainingLength = TYPICAL_LENGTH;
    const bestPoints = tracedLines.flatMap(({ line }, index) =>
        (remainingLength -= getLineLength(line)) > 0 || index === 0 ? line : [],
    );
    const gain = 1 / (FAINT_SALIENCE * Math.sqrt(getMeanSalience(bestPoints)));
    tracedLines.forEach(({ line }) => line.forEach((point) => (point.salience *= gain)));
    return tracedLines.map((l) => ({ ...l, gain }));
}
