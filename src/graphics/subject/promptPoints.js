import { findBest, sumValues } from '../../utilities/math/series';
import { indexRegion } from '../drawing/clipRegion';
import { containsPoint, getDistance, getSignedArea } from '../drawing/curves';
import { findNearestIndex, movePoint } from '../drawing/shapes';
import { getBoundingRect, getCenter } from '../photo/rects';

const CORE_POINT_COUNT = 8;
/** In face sizes. */
const CHEST_DEPTH = 1.6;
/** Distance from the other core points counts this much as distance from the region's edge. */
const SPREAD_WEIGHT = 0.35;

export const repeatPoints = (points, count) =>
    Array.from({ length: count }, (_, index) => points[index % points.length]);

/** Returns about `count` points, and at least one, that are evenly spread over `region`. */
export function spreadPoints(region, count) {
    const { x: left, y: top, width, height } = getBoundingRect(region.flat());
    const spacing = Math.sqrt(sumValues(region.map(getSignedArea)) / count);
    const gridPoints = [];
    for (let y = spacing / 2, rowIndex = 0; y < height; y += spacing, rowIndex += 1) {
        for (let x = (spacing * (1 + 2 * (rowIndex % 2))) / 4; x < width; x += spacing) {
            gridPoints.push({ x: left + x, y: top + y });
        }
    }
    const points = gridPoints.filter(indexRegion(region).containsPoint);
    return points.length > 0 ? points : [region[0][0]];
}

/** Returns the points that most surely lie on the subject: its heads, then those of `points` deep inside `region`. */
export function selectCorePoints(points, region, { faces, pets }) {
    const corePoints = [...faces.map(({ bounds }) => getCenter(bounds)), ...pets.map(({ center }) => center)]
        .filter((point) => containsPoint(region, point))
        .slice(0, CORE_POINT_COUNT / 2);
    // The middle of a group is often the gap between two people.
    if (faces.length > 1 && corePoints.length > 0) {
        const chests = faces.map(({ bounds }) => movePoint(getCenter(bounds), 0, CHEST_DEPTH * bounds.height));
        return repeatPoints(
            [...corePoints, ...chests.filter((point) => containsPoint(region, point))],
            CORE_POINT_COUNT,
        );
    }
    const edgePoints = region.flat();
    const candidates = points.map((point) => ({
        point,
        depth: getDistance(point, edgePoints[findNearestIndex(edgePoints, point)]),
    }));
    const rateCandidate = ({ point, depth }) =>
        Math.min(depth, ...corePoints.map((other) => SPREAD_WEIGHT * getDistance(point, other)));
    while (corePoints.length < CORE_POINT_COUNT) {
        corePoints.push(findBest(candidates, rateCandidate).item.point);
    }
    return corePoints;
}
