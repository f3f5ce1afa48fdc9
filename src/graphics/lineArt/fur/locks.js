import { clamp } from '../../../utilities/clamp';
import { createRange } from '../../../utilities/math/series';
import { getBounds, getDistance, resampleCurve } from '../../drawing/curves';
import { movePoint } from '../../drawing/shapes';
import { getCorners } from '../../photo/rects';
import { getTangent } from '../lines/line';
import { createPointGrid } from '../lines/pointGrid';
import { isOnEdge, toWorkingPixels } from '../workingPixels';
import { createHatching, createLock } from './furStrokes';
import { getAlignment, getUsualGrowth, getVariation, traceHair } from './growth';
import { findNearestHead } from './petHeads';

// `weight` is in widths of a crease. The rest are in working pixels, at Standard.
const LONG_FUR = { clearance: 15, spacing: 40, weight: 1.35, createLines: createLock };
const SHORT_FUR = { clearance: 13, spacing: 105, weight: 1, createLines: createHatching };
const FINE_FUR = { clearance: 11, spacing: 52, weight: 1, createLines: createHatching };
/** The lengths of a lock and of a short hair in head sizes, and their ranges in working pixels. */
const LOCK_LENGTH = { share: 0.75, range: [75, 130] };
const HAIR_LENGTH = { share: 0.24, range: [26, 42] };
const SEED_SPACING = 26;

const isOnFace = (petHeads, point) =>
    petHeads.some((head) => head.isOnFace(point) || getDistance(head.nose, point) < 1.3 * head.size);

/** Returns fur wherever a seed `isAllowed`. Most seeds find no room, so each is traced only when it first does. */
function listCover({ anatomy, petHeads, size }, { share, range }, isAllowed) {
    const corners = getCorners({ x: 0, y: 0, ...size });
    const { left, top, right, bottom } = getBounds([
        ...corners,
        ...toWorkingPixels(anatomy.silhouette?.flat() ?? [], size),
    ]);
    return createRange(top, bottom, SEED_SPACING)
        .flatMap((y) =>
            createRange(left + SEED_SPACING * getVariation({ x: 0, y }), right, SEED_SPACING).map((x) => ({ x, y })),
        )
        .filter(isAllowed)
        .sort((first, second) => getVariation(second) - getVariation(first))
        .map((seed) => {
            const head = findNearestHead(petHeads, seed);
            const length = clamp(share * head.size, ...range);
            let line;
            return {
                seed,
                getLine: () => (line ??= traceHair(petHeads, seed, (0.7 + 0.5 * getVariation(seed)) * length)),
            };
        });
}

/** Short fur shows only just inside the silhouette, where it shades the curve of the body. */
function listShortHairs({ anatomy, petHeads, isOnPet, size }) {
    const length = clamp(HAIR_LENGTH.share * petHeads[0].size, ...HAIR_LENGTH.range);
    return (anatomy.silhouette ?? []).flatMap((contour) =>
        resampleCurve(toWorkingPixels(contour, size), SEED_SPACING, true).flatMap((point, index, points) => {
            const { x, y } = getTangent(points, index);
            const step = length * Math.sign(getAlignment(getUsualGrowth(petHeads, point), { x, y }) + y);
            const seed = movePoint(point, -SEED_SPACING * y, SEED_SPACING * x);
            const getLine = () =>
                createRange(-0.5, 0.5, 0.1).map((share) => movePoint(seed, share * step * x, share * step * y));
            const isOnUnderside = x < -0.6;
            return isOnPet(seed) && !isOnUnderside && !isOnEdge(point, size) && !isOnFace(petHeads, seed)
                ? { seed, getLine }
                : [];
        }),
    );
}

/** Returns where fur can be drawn, best first, as `{ seed, getLine }`. The line runs from root to tip. */
export function listLocks(results) {
    const isOnBody = (seed) => results.isOnPet(seed) && !isOnFace(results.petHeads, seed);
    return results.coat === 'long' ? listCover(results, LOCK_LENGTH, isOnBody) : listShortHairs(results);
}

export const listFineLocks = (results) => listCover(results, HAIR_LENGTH, results.isOnPet);

function placeFur(layout, locks, fur, { size, spacingFactor }) {
    const { clearance, spacing, weight, createLines } = fur;
    const minDistance = spacing * spacingFactor ** 1.4;
    const placedPoints = createPointGrid(size);
    const isFree = (point) =>
        placedPoints.findPoints(point, minDistance, 1).length === 0 &&
        !layout.hasLineNear(point, clearance) &&
        layout.isDrawable(point);
    const listProbes = (line) => resampleCurve(line, 1.5 * clearance);
    const listVariants = (line) =>
        fur === LONG_FUR ? [line, line.slice(0.2 * line.length, 0.8 * line.length)] : [line];
    return locks.flatMap(({ seed, getLine }) => {
        const line = isFree(seed) && listVariants(getLine()).find((variant) => listProbes(variant).every(isFree));
        if (!line) {
            return [];
        }
        listProbes(line).forEach(placedPoints.addPoint);
        return createLines(line).map((strand) => ({ line: strand, weight }));
    });
}

/** Returns evenly spaced fur where `layout` has room, as strokes of `{ line, weight }`. */
export function placeLocks(layout, results, { isDetailed, spacingFactor }) {
    const { locks, fineLocks, coat, size } = results;
    const strokes = placeFur(layout, locks, coat === 'long' ? LONG_FUR : SHORT_FUR, { size, spacingFactor });
    // Only Detailed covers the whole pet, its face too, with fine fur.
    if (!isDetailed) {
        return strokes;
    }
    strokes.forEach(({ line }) => layout.addLine(line));
    return [...strokes, ...placeFur(layout, fineLocks, FINE_FUR, { size, spacingFactor })];
}
