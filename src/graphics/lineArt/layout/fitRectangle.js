import { getMean, getQuantile } from '../../../utilities/math/series';
import { getDistance } from '../../drawing/curves';
import { createEllipse, findNearestIndex, getCentroid, movePoint } from '../../drawing/shapes';
import { getCorners } from '../../photo/rects';
import { getTangent } from '../lines/line';

const { abs, atan2, cos, hypot, max, min, sin, SQRT2 } = Math;

const rotatePoint = ({ x, y }, angle) => ({ x: x * cos(angle) - y * sin(angle), y: x * sin(angle) + y * cos(angle) });

/** Times four, the headings of all sides agree. A slight tilt would look like a mistake, so it counts as none. */
function measureTilt(points) {
    const tangents = points.map((_, index) => getTangent(points, index));
    const mean = getCentroid(tangents.map(({ x, y }) => rotatePoint({ x: 1, y: 0 }, 4 * atan2(y, x))));
    const tilt = atan2(mean.y, mean.x) / 4;
    return abs(tilt) < 0.06 ? 0 : tilt;
}

/** Returns the `contour` of the rounded rectangle along a closed `curve`, and their mean distance as `error`. */
export function fitRectangle(curve) {
    const tilt = measureTilt(curve);
    const points = curve.map((point) => rotatePoint(point, -tilt));
    const getRange = (values) => [getQuantile(values, 0.08), getQuantile(values, 0.92)];
    const [left, right] = getRange(points.map(({ x }) => x));
    const [top, bottom] = getRange(points.map(({ y }) => y));
    const corners = getCorners({ x: left, y: top, width: right - left, height: bottom - top }).map((corner) => {
        const gap = getDistance(corner, points[findNearestIndex(points, corner)]);
        const radius = min(gap / (SQRT2 - 1), (right - left) / 2, (bottom - top) / 2);
        const [signX, signY] = [corner.x > left ? 1 : -1, corner.y > top ? 1 : -1];
        return { ...corner, signX, signY, radius, center: movePoint(corner, -signX * radius, -signY * radius) };
    });
    const distances = points.map((point) => {
        const { center, signX, signY, radius } = corners[findNearestIndex(corners, point)];
        const [dx, dy] = [signX * (point.x - center.x), signY * (point.y - center.y)];
        return abs((dx > 0 && dy > 0 ? hypot(dx, dy) : max(dx, dy)) - radius);
    });
    // With a negative radius, a circle starts at its top left quarter.
    const contour = corners.flatMap(({ center, radius }, index) =>
        createEllipse(center, -radius, -radius, 80).slice(20 * index, 20 * (index + 1)),
    );
    return { contour: contour.map((point) => rotatePoint(point, tilt)), error: getMean(distances) };
}
