import { getDistance } from '../../drawing/curves';
import { findNearestIndex } from '../../drawing/shapes';
import { advanceEnd, intersectEnds } from '../lines/ends';
import { bendEnd, fillGaps, filterLine, getEnd, getTangent, isLoop, locateFromEnd, POINT_SPACING } from '../lines/line';
import { createPointGrid } from '../lines/pointGrid';

/** Two lines double each other where the cosine between them is above this. */
const PARALLEL_COSINE = 0.75;
/** An end reaches for a line straight ahead. A pixel to the side costs as much as this many ahead. */
const TURN_COST = 3;
/** An end does not reach for its own line within this many points. */
const OWN_POINT_COUNT = 12;

/**
 * The lines that are on the page so far, against which new lines are cut and joined. `area` is
 * `{ size, isInMask, isCleared }`: lines lie in the mask, and neither enter nor reach into the space around features.
 */
export function createLineLayout(area, grid = createPointGrid(area.size), lines = []) {
    const { isInMask, isCleared } = area;
    const isDrawable = (point) => isInMask(point) && !isCleared(point);

    /** `margin` is extra clearance for a bold line. */
    function addLine(line, margin = 0) {
        lines.push(line);
        for (let index = 0; index < line.length; index += 1) {
            const { x, y } = line[index];
            grid.addPoint({ x, y, direction: getTangent(line, index), line, index, margin });
        }
    }

    /** True if a point of `line` touches another line, or lies within `clearance` of a parallel one. */
    function isCrowded(line, index, clearance) {
        const tangent = getTangent(line, index);
        return grid.findPoints(line[index], clearance + POINT_SPACING).some((node) => {
            const { ahead, aside } = locateFromEnd(node, line[index]);
            const isParallel = Math.abs(node.direction.x * tangent.x + node.direction.y * tangent.y) > PARALLEL_COSINE;
            const minDistance = node.margin + (isParallel ? clearance : 1.2 * POINT_SPACING);
            return Math.abs(ahead) < POINT_SPACING && aside < minDistance;
        });
    }

    /** Returns the parts of `line` that are drawable and keep `clearance` from the lines that run beside them. */
    function cutLine(line, clearance) {
        // Testing every other point halves the work.
        const isFree = line.map(
            (point, index) => index % 2 === 0 && isDrawable(point) && !isCrowded(line, index, clearance),
        );
        return filterLine(line, (_, index) => isFree[index - (index % 2)]);
    }

    /** Returns the point on another line that an end of `line` meets within `reach`, or null. */
    function findTarget(line, side, reach, turnCost = TURN_COST) {
        if (isLoop(line)) {
            return line[0];
        }
        const end = getEnd(line, side);
        let target = null;
        let lowestCost = reach;
        grid.findPoints(advanceEnd(end, 0.3 * reach), 0.7 * reach).forEach((node) => {
            if (node.line !== line || Math.abs(node.index - side * (line.length - 1)) > OWN_POINT_COUNT) {
                const { ahead, aside } = locateFromEnd(end, node);
                const cost = Math.max(ahead, -turnCost * ahead) + turnCost * aside;
                if (cost < lowestCost && !isCleared(node)) {
                    target = node;
                    lowestCost = cost;
                }
            }
        });
        return target;
    }

    /** Returns the nearest point within `radius` on any line but `ignoredLine`, or null. */
    function findNearest(point, radius, ignoredLine = null) {
        const nodes = grid.findPoints(point, radius).filter(({ line }) => line !== ignoredLine);
        return nodes[findNearestIndex(nodes, point)] ?? null;
    }

    return {
        lines,
        findNearest,
        findPoints: grid.findPoints,
        isDrawable,
        addLine,
        cutLine,
        findTarget,
        createCopy: () => createLineLayout(area, grid.createCopy(), lines.slice()),
        hasLineNear: (point, radius) => grid.findPoints(point, radius, 1).length > 0,
    };
}

function extendEnd(line, target) {
    if (!target || isLoop(line)) {
        return line.slice();
    }
    const end = getEnd(line, 1);
    // An end that points at the target's line runs straight on to where they cross.
    const crossing = target.direction && intersectEnds(end, target);
    const junction = crossing && getDistance(crossing, target) < 2 * POINT_SPACING ? crossing : target;
    const { ahead, aside } = locateFromEnd(end, junction);
    const tip = { ...advanceEnd(end, ahead), salience: end.salience };
    return bendEnd(ahead > 1 ? line.concat(fillGaps([end, tip]).slice(1)) : line, junction, 4 + 2 * aside);
}

/**
 * Returns the stroke `{ line, source, isJoined }` that continues both ends of `line` to their `targets`, each a point
 * or null.
 */
export function joinEnds(line, targets) {
    return {
        line: extendEnd(extendEnd(line, targets[1]).reverse(), targets[0]).reverse(),
        source: line,
        isJoined: targets.map(Boolean),
    };
}
