import { getDistance } from '../../drawing/curves';
import { intersectEnds } from '../lines/ends';
import { bendEnd, fillGaps, findRuns, getEnd, getTangent, isLoop, locateFromEnd, POINT_SPACING } from '../lines/line';
import { createPointGrid } from '../lines/pointGrid';

/** Two lines double each other where the cosine between them is above this. */
const PARALLEL_COSINE = 0.75;
/** What is left of a line that doubles another must get this many clearances away from it. */
const DIVERGENCE_FACTOR = 1.6;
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

    /** Returns the distance from a point of `line` to the nearest line that it doubles or touches, up to `radius`. */
    function measureSeparation(line, index, radius) {
        const point = line[index];
        const nodes = grid.findPoints(point, radius + 1);
        const tangent = nodes.length > 0 ? getTangent(line, index) : null;
        let separation = radius;
        for (let nodeIndex = 0; nodeIndex < nodes.length; nodeIndex += 1) {
            const { x, y, direction, margin } = nodes[nodeIndex];
            const along = (point.x - x) * direction.x + (point.y - y) * direction.y;
            if (along < POINT_SPACING && along > -POINT_SPACING) {
                const distance = Math.abs((point.x - x) * direction.y - (point.y - y) * direction.x) - margin;
                const isParallel = Math.abs(direction.x * tangent.x + direction.y * tangent.y) > PARALLEL_COSINE;
                separation =
                    distance < separation && (isParallel || distance < 1.2 * POINT_SPACING) ? distance : separation;
            }
        }
        return separation;
    }

    /** Returns the parts of `line` that are drawable and keep `clearance` from the lines that run beside them. */
    function cutLine(line, clearance, isAllowed = isDrawable) {
        const radius = DIVERGENCE_FACTOR * clearance;
        const getSeparation = (index) => (isAllowed(line[index]) ? measureSeparation(line, index, radius) : 0);
        // Separation changes slowly, so it is measured at every other point.
        const separations = [];
        for (let index = 0; index < line.length; index += 1) {
            separations.push(index % 2 === 0 ? getSeparation(index) : separations[index - 1]);
        }
        const isMostOfLine = ({ start, end }) => end - start > 0.7 * line.length;
        const doesDiverge = ({ start, end }) =>
            separations.slice(start, end).filter((separation) => separation >= radius).length > (end - start) / 4;
        return findRuns(line, (_, index) => separations[index] >= clearance)
            .filter((run) => isMostOfLine(run) || doesDiverge(run))
            .map(({ start, end }) => line.slice(start, end));
    }

    /** Returns the point on another line that an end of `line` meets within `reach`, or null. */
    function findTarget(line, side, reach, turnCost = TURN_COST) {
        if (isLoop(line)) {
            return line[0];
        }
        const end = getEnd(line, side);
        let target = null;
        let lowestCost = reach;
        const searchCenter = { x: end.x + 0.3 * reach * end.direction.x, y: end.y + 0.3 * reach * end.direction.y };
        grid.findPoints(searchCenter, 0.7 * reach).forEach((node) => {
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
        const pickNearer = (nearest, node) =>
            node.line !== ignoredLine && (!nearest || getDistance(node, point) < getDistance(nearest, point))
                ? node
                : nearest;
        return grid.findPoints(point, radius).reduce(pickNearer, null);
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
    // An end that points at the target's line runs straight on, or is cut back, to where they cross.
    const crossing = target.direction && intersectEnds(end, target);
    if (crossing && getDistance(crossing, target) < POINT_SPACING) {
        const keptCount = Math.max(
            1,
            line.length + Math.min(0, Math.floor(locateFromEnd(end, crossing).ahead / POINT_SPACING)),
        );
        return line
            .slice(0, keptCount)
            .concat(fillGaps([line[keptCount - 1], { ...crossing, salience: end.salience }]).slice(1));
    }
    const { ahead, aside } = locateFromEnd(end, target);
    const tip = { x: end.x + ahead * end.direction.x, y: end.y + ahead * end.direction.y, salience: end.salience };
    return bendEnd(ahead > 1 ? line.concat(fillGaps([end, tip]).slice(1)) : line, target, 4 + 2 * aside);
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
