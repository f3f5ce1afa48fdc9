import { getDistance, getLength } from '../../drawing/curves';
import { reverseCurve } from '../../drawing/shapes';
import { advanceEnd, getCosine, intersectEnds } from '../lines/ends';
import { fillGaps, getEnd, getLineLength, getMeanSalience, isLoop, locateFromEnd, POINT_SPACING } from '../lines/line';
import { pairEnds } from '../lines/linkLines';

/** In working pixels. A longer line reaches farther, and a horizon out of focus fades long before it ends. */
const REACH = { min: 24, subject: 70, background: 250 };

/**
 * Returns the way from an end of `line` to the line ahead: `{ end, target, targetLine, cost }`, without one if none is.
 */
function findExtension(layout, line, side, { isOnSubject }) {
    const end = getEnd(line, side);
    const reach = Math.min(REACH.min + 0.6 * getLineLength(line), isOnSubject(end) ? REACH.subject : REACH.background);
    const node = layout.findTarget(line, side, reach, 4) ?? layout.findTarget(line, side, 0.7 * REACH.min, 1.3);
    if (!node) {
        return { end, cost: REACH.min };
    }
    const { ahead, aside } = locateFromEnd(end, node);
    const target = node.line[node.index];
    return { end, target, targetLine: node.line, cost: Math.abs(ahead) + (ahead * ahead) / 60 + 3 * aside };
}

/** Returns the `points` and the `cost` of the way between two ends: a corner, a U-turn or a shift to the side. */
function bridgeEnds(first, second) {
    const cosine = getCosine(first, second);
    const corner = intersectEnds(first, second);
    if (Math.abs(cosine) < 0.8 && [first, second].every((end) => locateFromEnd(end, corner).ahead > -POINT_SPACING)) {
        return { points: [first, corner, second], cost: getLength([first, corner, second]) };
    }
    const points = [first, ...[first, second].map((end) => advanceEnd(end, getDistance(first, second) / 3)), second];
    const [miss, otherMiss] = [locateFromEnd(first, second), locateFromEnd(second, first)];
    const detour =
        cosine > 0
            ? Math.abs(miss.ahead)
            : miss.aside + otherMiss.aside + 2 * Math.max(0, -miss.ahead - otherMiss.ahead);
    return { points, cost: getLength(points) + detour };
}

/** Below 1 for two ends that meet each other more cheaply than at `extensionCost`, with no other line between them. */
function rateBridge(layout, first, second, extensionCost) {
    if (getDistance(first, second) > extensionCost) {
        return 1;
    }
    const { points, cost } = bridgeEnds(first, second);
    const mismatch = Math.abs(Math.log(getMeanSalience(first.line) / getMeanSalience(second.line)));
    const rating = cost / extensionCost + 0.9 * mismatch;
    const isFree = (point) =>
        layout.findPoints(point, 4).every(({ line }) => line === first.line || line === second.line);
    return rating < 1 && fillGaps(points).every(isFree) ? rating : 1;
}

function splitAtJunctions(line, junctions) {
    const segments = [];
    for (let start = 0, index = 1; index < line.length; index += 1) {
        if (index === line.length - 1 || junctions.has(line[index])) {
            segments.push(line.slice(start, index + 1));
            start = index;
        }
    }
    return segments;
}

/**
 * Continues each of `lines`, which are in `layout`, to another line or to another end. Returns each as its stretches
 * between junctions, which share the point where they meet. An added point `isGap`, and it `isFixed` if it lies on a
 * line of `layout` that is not one of `lines`.
 */
export function closeGaps(layout, lines, results) {
    const openLines = lines.filter((line) => !isLoop(line));
    const extendEnd = (id) => ({ id, ...findExtension(layout, openLines[id >> 1], id & 1, results) });
    const extensions = Array.from({ length: 2 * openLines.length }, (_, id) => extendEnd(id));
    const getExtensionCost = (ends) => 2 * Math.min(...ends.map(({ id }) => extensions[id].cost)) + POINT_SPACING;
    const getCost = (first, second) => rateBridge(layout, first, second, getExtensionCost([first, second]));
    const partners = pairEnds(openLines, { size: results.size, maxGap: 2 * REACH.min, getCost });

    const junctions = new Set();
    const tails = extensions.map(() => []);
    function addTail({ id, end }, points, junction) {
        const gapPoints = fillGaps(points).slice(1, -1);
        tails[id] = [...gapPoints.map(({ x, y }) => ({ x, y, salience: end.salience, isGap: true })), junction];
        layout.addLine(tails[id]);
        junctions.add(junction);
    }
    partners.forEach((partner, id) => {
        if (partner > id) {
            const { points } = bridgeEnds(extensions[id].end, extensions[partner].end);
            const line = openLines[partner >> 1];
            addTail(extensions[id], points, line[partner & 1 ? line.length - 1 : 0]);
        }
    });
    extensions
        .filter(({ id, target }) => target && partners[id] < 0)
        .sort((first, second) => first.cost - second.cost)
        .forEach((extension) => {
            // A long extension may now meet a shorter one on its way.
            const { end, target, targetLine } = extension.cost > REACH.min / 2 ? extendEnd(extension.id) : extension;
            const isFixed = !lines.includes(targetLine) && !tails.includes(targetLine);
            addTail(extension, [end, target], isFixed ? { ...target, salience: end.salience, isFixed } : target);
        });
    return openLines
        .map((line, index) => reverseCurve(tails[2 * index]).concat(line, tails[2 * index + 1]))
        .concat(lines.filter(isLoop))
        .map((line) => splitAtJunctions(line, junctions));
}
