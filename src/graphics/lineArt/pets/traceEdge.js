import { findCheapestPath } from '../../../utilities/math/cheapestPath';
import { createRange } from '../../../utilities/math/series';
import { interpolateSpline, resampleCurve } from '../../drawing/curves';
import { getTangent } from '../lines/line';

/** The shares of the reach that are tried to each side. They narrow over the first points, so that the start stays. */
const OFFSETS = createRange(-1, 1, 1 / 12);
const ANCHOR_POINT_COUNT = 6;
const POINT_SPACING = 4;
/** The support that a point loses at the full reach, and the path per offset that it moves. */
const DEVIATION_COST = 0.36;
const STEP_COST = 0.14;

/**
 * Returns the path of `{ x, y, support }` with the most `getSupport(x, y)`, within `reach` of the spline through
 * `controlPoints`.
 */
export function traceEdge(controlPoints, reach, getSupport) {
    const expected = resampleCurve(interpolateSpline(controlPoints, POINT_SPACING), POINT_SPACING);
    const candidates = expected.map((point, index) => {
        const tangent = getTangent(expected, index);
        const scale = reach * Math.min(1, (index / ANCHOR_POINT_COUNT) ** 2);
        return OFFSETS.map((offset) => {
            const x = point.x - scale * offset * tangent.y;
            const y = point.y + scale * offset * tangent.x;
            return { x, y, support: getSupport(x, y) };
        });
    });
    const costs = candidates.map((row) =>
        row.map(({ support }, column) => DEVIATION_COST * OFFSETS[column] ** 2 - support),
    );
    return findCheapestPath(costs, () => STEP_COST).map((column, index) => candidates[index][column]);
}
