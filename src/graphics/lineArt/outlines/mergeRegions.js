import { findBest, getMean } from '../../../utilities/math/series';
import { getSidePoints } from '../lines/line';
import { findRoot, labelRegions, uniteRegions } from './labelRegions';
import { FULL_REGION, weighBorder } from './weighBorder';

/** Returns the regions on both sides of `line`, or null if other lines crowd it. */
function findSides(line, getRegion) {
    for (const share of line.length > 2 ? [0.5, 0.4, 0.6, 0.3, 0.7] : []) {
        const regions = getSidePoints(line, Math.floor(share * line.length), 3).map(getRegion);
        if (regions[0] && regions[1]) {
            return regions;
        }
    }
    return null;
}

/** Updates the `sides` and `isBorder` of `segments`, and groups them by the pair of regions that they part. */
function listBorders(segments) {
    const borders = new Map();
    for (const segment of segments.filter(({ sides, isBorder }) => sides && isBorder)) {
        segment.sides = segment.sides.map(findRoot);
        const [smaller, larger] = [...segment.sides].sort(
            (first, second) => first.area - second.area || first.id - second.id,
        );
        segment.isBorder = smaller !== larger;
        if (segment.isBorder) {
            const key = `${smaller.id} ${larger.id}`;
            const border = borders.get(key) ?? { smaller, larger, length: 0, evidence: 0, segments: [] };
            border.length += segment.length;
            border.evidence += segment.evidence;
            border.segments.push(segment);
            borders.set(key, border);
        }
    }
    return [...borders.values()];
}

/** Returns the borders that score below `minScore` as `{ border, weight }`, in the order in which they should go. */
function listWeakBorders(segments, results, minScore) {
    return listBorders(segments)
        .map((border) => {
            const weight = weighBorder(border, results);
            const salience = border.evidence / border.length;
            const chainScore = getMean(border.segments.map((segment) => segment.chainScore));
            // A sliver opens on a long side, since opening it at its end would leave a spike.
            const lengthBias = 0.35 * Math.max(0, 1 - weight) * Math.log(border.length);
            return { border, weight, salience, rank: salience + chainScore - lengthBias };
        })
        .filter(({ weight, salience }) => weight * salience < minScore)
        .sort((first, second) => first.rank - second.rank);
}

/** A long side of a sliver `isDouble`, unless both sides belong to the merged `border` and it is the clearer one. */
function weighSegments({ segments, length }, weight) {
    const { item: clearest } = findBest(segments, ({ chainScore }) => chainScore);
    for (const segment of segments) {
        const isSpared = segment.chainScore === clearest.chainScore && length > 1.6 * segment.length;
        Object.assign(segment, {
            weight,
            isDouble: weight < 0.5 && segment.length > 4 * FULL_REGION.width && !isSpared,
        });
    }
}

/**
 * Merges the regions between `segments` and `fixedLines`, weakest border first, until each border has `minScore` of
 * evidence per length. Gives each segment the regions on its `sides`, and sets `isBorder` unless they are one region.
 * Its `weight` falls below 1 if one of them was too small, and it `isDouble` if it runs close beside another line.
 */
export function mergeRegions(segments, fixedLines, results, minScore) {
    const getRegion = labelRegions(
        segments.map(({ line }) => line),
        fixedLines,
        results.size,
    );
    for (const segment of segments) {
        const sides = findSides(segment.line, getRegion);
        Object.assign(segment, { sides, isBorder: true, isDouble: !sides && segment.length > 3 * FULL_REGION.width });
    }
    const staleRegions = new Set();
    do {
        const weakBorders = listWeakBorders(segments, results, minScore);
        // A region that has grown is weighed again in the next round, and each region leaves by its weakest border.
        staleRegions.clear();
        for (const { border, weight } of weakBorders) {
            const { smaller, larger } = border;
            if (!staleRegions.has(smaller) && !larger.parent) {
                uniteRegions(larger, smaller, Math.min(border.length, smaller.perimeter / 2));
                weighSegments(border, Math.min(1, weight));
                staleRegions.add(larger);
            }
            staleRegions.add(smaller);
        }
    } while (staleRegions.size > 0);
}
