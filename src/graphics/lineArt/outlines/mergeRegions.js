import { sampleSides } from '../lines/line';
import { isObject } from '../subjectKind';
import { findRoot, labelRegions, uniteRegions } from './labelRegions';

// In working pixels. A smaller or narrower region needs a clearer border.
const FULL_AREAS = { object: 6000, other: 2500 };
const FULL_WIDTH = 11;

const compareAreas = (first, second) => first.area - second.area || first.id - second.id;

/** Returns the regions on both sides of `line`, or undefined if other lines crowd it. */
function findSides(line, getRegion) {
    const pairs = line.length > 2 ? sampleSides(line, 3).map((points) => points.map(getRegion)) : [];
    const clearPairs = pairs.filter((regions) => regions.every(Boolean));
    return clearPairs[clearPairs.length >> 1];
}

/** Updates `isBorder` of `segments`, and groups them by the pair of regions that they part. */
function listBorders(segments) {
    const borders = new Map();
    for (const segment of segments.filter(({ sides, isBorder }) => sides && isBorder)) {
        const [smaller, larger] = segment.sides.map(findRoot).sort(compareAreas);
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

/** Returns the factor for the evidence of a region's borders, which is below 1 unless it is worth coloring. */
function weighRegion({ area, perimeter }, { picture, subjectKind }) {
    const fullArea = isObject(subjectKind) && !picture.hasBackground ? FULL_AREAS.object : FULL_AREAS.other;
    return Math.sqrt(Math.min(1, area / fullArea)) * Math.min(1, (2 * area) / perimeter / FULL_WIDTH) ** 1.3;
}

/**
 * Merges the regions between `segments` and `fixedLines`, weakest border first, until each border has `minScore` of
 * evidence per length. Gives each segment the regions on its `sides`, and clears `isBorder` once they are one.
 * Its `weight` falls below 1 if one of them was too small.
 */
export function mergeRegions(segments, fixedLines, results, minScore) {
    const lines = segments.map(({ line }) => line);
    const getRegion = labelRegions(lines, fixedLines, results.size);
    segments.forEach((segment) => (segment.sides = findSides(segment.line, getRegion)));
    const getWeight = ({ smaller, larger }) => Math.min(weighRegion(smaller, results), weighRegion(larger, results));
    const staleRegions = new Set();
    do {
        // A region that has grown is weighed again in the next round, and each region leaves by its weakest border.
        staleRegions.clear();
        const weakBorders = listBorders(segments)
            .filter((border) => getWeight(border) * border.evidence < minScore * border.length)
            .sort((first, second) => first.evidence / first.length - second.evidence / second.length);
        for (const border of weakBorders) {
            const { smaller, larger } = border;
            if (!staleRegions.has(smaller) && !larger.parent) {
                border.segments.forEach((segment) => (segment.weight = getWeight(border)));
                uniteRegions(larger, smaller, Math.min(border.length, smaller.perimeter / 2));
                staleRegions.add(larger);
            }
            staleRegions.add(smaller);
        }
    } while (staleRegions.size > 0);
}
