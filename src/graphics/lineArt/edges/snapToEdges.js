import { findCheapestPath } from '../../../utilities/math/cheapestPath';
import { getRamp, smoothSeries } from '../../../utilities/math/series';
import { getDirection } from '../../drawing/curves';
import { fillGaps, POINT_SPACING } from '../lines/line';
import { createPointGrid } from '../lines/pointGrid';

/** How far the models misplace a line, in working pixels. */
const REACH = 9;
/** Per pixel, where the best edge gains 1: for lying beside the model's line, and for moving across it. */
const COSTS = { offset: 0.05, step: 0.4 };

/** Returns a point grid of `edges`, in which each point has the `gain` for lying on it. */
export function indexEdges(edges, size) {
    const grid = createPointGrid(size);
    for (const { arcs, precision, score } of edges) {
        const gain = Math.min(1, score / 0.27) * getRamp(precision, 0.2, 0.75);
        arcs.forEach(({ points }) => points.forEach(({ x, y }) => grid.addPoint({ x, y, gain })));
    }
    return grid;
}

/** Moves a model's `line` along its normals onto the edges that run beside it, and gives each point a `precision`. */
export function snapToEdges(line, edgeGrid) {
    const points = line.filter((_, index) => index % 2 === 0 || index === line.length - 1);
    const tangents = points.map((point, index) => getDirection(points[index - 1] ?? point, points[index + 1] ?? point));
    const offsetCosts = Array.from({ length: 2 * REACH + 1 }, (_, column) => COSTS.offset * Math.abs(column - REACH));
    const costs = points.map((point, index) => {
        const tangent = tangents[index];
        const row = offsetCosts.slice();
        edgeGrid.findPoints(point, REACH).forEach(({ x, y, gain }) => {
            if (Math.abs((x - point.x) * tangent.x + (y - point.y) * tangent.y) < 0.6 * POINT_SPACING) {
                const column = REACH + Math.round((x - point.x) * tangent.y - (y - point.y) * tangent.x);
                row[column] = offsetCosts[column] - gain;
            }
        });
        return row;
    });
    const columns = findCheapestPath(costs, () => COSTS.step);
    const smoothColumns = smoothSeries(columns, 2);
    return fillGaps(
        points.map(({ x, y }, index) => {
            const column = columns[index];
            const edgeColumn = [column, column - 1, column + 1].find((other) => costs[index][other] < 0);
            const offset = (edgeColumn ?? smoothColumns[index]) - REACH;
            const precision = (costs[index][edgeColumn] ?? 0) ** 2;
            return { x: x + offset * tangents[index].y, y: y - offset * tangents[index].x, salience: 1, precision };
        }),
    );
}
