import { resampleCurve, smoothCurve } from '../../drawing/curves';
import { getSidePoints, POINT_SPACING } from '../lines/line';
import { linkLines } from '../lines/linkLines';
import { measureShadowShare } from '../lines/measureLine';
import { measureContrast } from '../workingPixels';
import { NOISE_LEVEL } from './mergeRegions';
import { removeDetours } from './removeDetours';

/** The merge level above which a boundary is drawn at Standard. */
const BASE_LEVEL = 0.42;
/**
 * The contrast that a stretch of an outline needs where no traced line confirms it. In a background it needs none,
 * since only outlines hold the fills there.
 */
const MIN_CONTRAST = 0.55;
/** The outline length of a typical page, in boundary steps. The level moves toward it by LENGTH_WEIGHT. */
const TYPICAL_LENGTH = 1400;
const LENGTH_WEIGHT = 0.15;
/** The summed lack of contrast that a stretch may have, so that short gaps always close. */
const GAP_ALLOWANCE = 2.5;

function selectArcs(merges, level) {
    let remainingLength = TYPICAL_LENGTH;
    const typicalLevel = merges.find(({ length }) => (remainingLength -= length) < 0)?.level ?? NOISE_LEVEL;
    const cutLevel = level * (typicalLevel / level) ** LENGTH_WEIGHT;
    return merges.filter((merge) => merge.level > cutLevel).flatMap(({ arcs }) => arcs);
}

/** Returns a flag for each corner of the corner map that is on or next to one of `arcs`. */
function markCorners(arcs, { width, height }) {
    const isMarked = new Uint8Array(width * height);
    arcs.forEach(({ corners }) =>
        corners.forEach((center) => {
            for (let corner = center - width; corner <= center + width; corner += width) {
                isMarked[corner - 1] = isMarked[corner] = isMarked[corner + 1] = 1;
            }
        }),
    );
    return isMarked;
}

/** At a junction, the two arcs that turn least continue each other. */
const getTurnCost = (first, second) =>
    first.direction.x * second.direction.x + first.direction.y * second.direction.y - 1;

/**
 * Cuts the merge hierarchy. Returns the outlines between the remaining regions as `lines`, with two tests of any line:
 * `getOverlap` is its share that lies on an outline, and `isVisible` tells whether it separates two materials.
 */
export function selectOutlines(results, { scoreFactor }) {
    const { picture, coat, hair, isOnSubject, merges, cornerMap, planeMap, size } = results;
    const arcs = selectArcs(merges, BASE_LEVEL * Math.sqrt(scoreFactor));
    const isMarked = markCorners(arcs, cornerMap);
    const stride = cornerMap.width;
    const [scaleX, scaleY] = [size.width / planeMap.width, size.height / planeMap.height];

    const pieces = arcs.map(({ corners }) =>
        corners
            .filter((_, index) => index % 2 === 0 || index === corners.length - 1)
            .map((corner) => ({ x: (corner % stride) * scaleX, y: Math.floor(corner / stride) * scaleY, salience: 1 })),
    );
    const lines = linkLines(pieces, { size, maxGap: 1, getCost: getTurnCost })
        .sort((first, second) => second.length - first.length)
        .map((line) => smoothCurve(resampleCurve(removeDetours(line), POINT_SPACING), 1.5))
        .map((points) => points.map(({ x, y }) => ({ x, y, salience: 1 })));

    function getOverlap(line) {
        let markedCount = 0;
        for (let index = 0; index < line.length; index += 1) {
            const { x, y } = line[index];
            markedCount += isMarked[((y / scaleY + 0.5) | 0) * stride + ((x / scaleX + 0.5) | 0)] ?? 0;
        }
        return markedCount / line.length;
    }

    function isVisible(line) {
        const middle = line[line.length >> 1];
        if (picture.hasBackground && (picture.silhouette ? !isOnSubject(middle) : !coat)) {
            return true;
        }
        const contrastSum = line.reduce((sum, _, index) => {
            const hairSideCount = getSidePoints(line, index, 9).filter(hair.containsPoint).length;
            return sum + [measureContrast(results, line, index), 1, -1][hairSideCount];
        }, 0);
        return contrastSum * (1 - measureShadowShare(results, line)) + GAP_ALLOWANCE > MIN_CONTRAST * line.length;
    }

    return { lines, getOverlap, isVisible };
}
