import { smoothSeries } from '../../../utilities/math/series';
import { getMeanSalience, locateFromEnd, POINT_SPACING } from '../lines/line';
import { linkLines } from '../lines/linkLines';
import { traceLines } from '../lines/traceLines';
import { isInMask } from '../workingPixels';

/** Two ends this close can be a corner or one broken line. */
const MAX_GAP = 20;

/** Low for two ends that point at each other and are equally salient. */
function getLinkCost(first, second) {
    const getMiss = ({ ahead, aside }) => Math.max(ahead, -4 * ahead) + 2 * aside;
    const miss = (getMiss(locateFromEnd(first, second)) + getMiss(locateFromEnd(second, first))) / (3 * MAX_GAP);
    const turn = 1 + first.direction.x * second.direction.x + first.direction.y * second.direction.y;
    const mismatch = miss < 1 ? Math.abs(Math.log(getMeanSalience(first.line) / getMeanSalience(second.line))) : 0;
    return miss + 0.4 * turn + 0.7 * mismatch;
}

/** Returns the lines of the outline map in working pixels, joined across gaps and around corners. */
export function collectOutlines(results) {
    const { outlineMap, size } = results;
    const scale = size.width / outlineMap.width;
    const fragments = traceLines(outlineMap, POINT_SPACING / scale, (x, y) =>
        isInMask(results, { x: x * scale, y: y * scale }),
    )
        .filter((points) => points.length > 2)
        .map((points) => points.map(({ x, y, salience }) => ({ x: x * scale, y: y * scale, salience })));
    const lines = linkLines(fragments, { size, maxGap: MAX_GAP, getCost: getLinkCost });
    for (const line of lines) {
        smoothSeries(
            line.map(({ salience }) => salience),
            12,
        ).forEach((salience, index) => (line[index].salience = salience));
    }
    return lines;
}
