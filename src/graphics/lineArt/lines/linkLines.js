import { getCosine } from './ends';
import { fillGaps, getEnd, isLoop, locateFromEnd } from './line';
import { createPointGrid } from './pointGrid';

const NO_PARTNER = -1;
const MAX_COLLINEAR_GAP = 22;

/** Returns the partner of each end. End 2i is the start of line i, and 2i + 1 is its finish. */
export function pairEnds(lines, { size, maxGap, getCost }) {
    const grid = createPointGrid(size);
    const pairs = [];
    for (let id = 0; id < 2 * lines.length; id += 1) {
        const end = getEnd(lines[id >> 1], id & 1);
        end.id = id;
        grid.findPoints(end, maxGap).forEach((other) => {
            const cost = getCost(end, other);
            if (cost < 1) {
                pairs.push({ firstId: end.id, secondId: other.id, cost });
            }
        });
        grid.addPoint(end);
    }

    const partners = new Int32Array(2 * lines.length).fill(NO_PARTNER);
    for (const { firstId, secondId } of pairs.sort((first, second) => first.cost - second.cost)) {
        if (partners[firstId] === NO_PARTNER && partners[secondId] === NO_PARTNER) {
            partners[firstId] = secondId;
            partners[secondId] = firstId;
        }
    }
    return partners;
}

/**
 * Joins `lines` end to end, cheapest pair first. `rule` is `{ size, maxGap, getCost }`: two ends within `maxGap` can
 * join if `getCost(first, second)` is below 1. A line that joins itself ends with its first point.
 */
export function linkLines(lines, rule) {
    const partners = pairEnds(lines, rule);
    const isUsed = new Uint8Array(lines.length);
    const linkedLines = [];

    function followFrom(startId) {
        let points = [];
        for (let id = startId; id !== NO_PARTNER && !isUsed[id >> 1]; id = partners[id ^ 1]) {
            isUsed[id >> 1] = 1;
            const line = id & 1 ? lines[id >> 1].slice().reverse() : lines[id >> 1];
            points = points.concat(line[0] === points[points.length - 1] ? line.slice(1) : line);
        }
        if (points.length > 0) {
            linkedLines.push(
                fillGaps(partners[startId] === NO_PARTNER || isLoop(points) ? points : points.concat(points[0])),
            );
        }
    }
    // Open lines start from their free ends. Whatever remains is a loop.
    partners.forEach((partner, id) => partner === NO_PARTNER && followFrom(id));
    lines.forEach((_, index) => followFrom(2 * index));
    return linkedLines;
}

/** Joins the fragments of lines that noise or a crossing has broken. `maxMiss` limits how far two ends lie out of line. */
export function linkCollinearLines(lines, size, maxMiss = 50) {
    const getMiss = ({ ahead, aside }) => (ahead > 0 ? ahead : -6 * ahead) + 8 * aside;
    function getCost(first, second) {
        const turn = 1 + getCosine(first, second);
        const miss =
            turn < 1 ? getMiss(locateFromEnd(first, second)) + getMiss(locateFromEnd(second, first)) : Infinity;
        return 0.8 * turn + miss / maxMiss;
    }
    return linkLines(lines, { size, maxGap: MAX_COLLINEAR_GAP, getCost });
}
