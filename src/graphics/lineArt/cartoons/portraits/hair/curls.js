import { createRange } from '../../../../../utilities/math/series';
import {
    containsPoint,
    getBounds,
    getDistance,
    getLength,
    interpolatePoints,
    resampleCurve,
} from '../../../../drawing/curves';
import { findNearestIndex, movePoint } from '../../../../drawing/shapes';
import { getJitter, getStrandPoint } from './strands';

/** Returns the arc around `center` between two angles, whose radius changes evenly between the two of `radii`. */
export function traceSpiral(center, [startRadius, endRadius], [startAngle, endAngle]) {
    const count = Math.ceil(Math.abs(endAngle - startAngle) / 0.42);
    return createRange(0, count).map((step) => {
        const angle = startAngle + ((endAngle - startAngle) * step) / count;
        const radius = startRadius + ((endRadius - startRadius) * step) / count;
        return movePoint(center, radius * Math.cos(angle), radius * Math.sin(angle));
    });
}

/**
 * Returns the `edge` of uneven curls that bulge to the left of `curve`, and the lines that wind from inside them into
 * their `notches`. Each curl is about `width` wide, and an arc of twice `halfAngle` radians.
 */
export function outlineCurls(curve, width, halfAngle) {
    const points = resampleCurve(curve, 2);
    const count = Math.max(1, Math.round(getLength(curve) / width));
    const cusps = createRange(0, count).map((index) =>
        getStrandPoint(points, (index + (index % count === 0 ? 0 : 0.22 * getJitter(index))) / count),
    );
    const curls = cusps.slice(1).map((end, index) => {
        const start = cusps[index];
        const depth = 0.5 / Math.tan(halfAngle);
        const center = movePoint(
            interpolatePoints(start, end, 0.5),
            depth * (start.y - end.y),
            depth * (end.x - start.x),
        );
        const radius = getDistance(center, start);
        const startAngle = Math.atan2(start.y - center.y, start.x - center.x);
        const angles = [startAngle, startAngle + 2 * halfAngle];
        // A curl winds in from its lower end.
        const [notchAngle, direction] = end.y > start.y ? [angles[1], 1] : [angles[0], -1];
        const winding = 2.3 + 1.3 * getJitter(index, 1);
        return {
            arc: traceSpiral(center, [radius, radius], angles),
            notch: traceSpiral(
                center,
                [radius * (1 - 0.17 * winding), radius],
                [notchAngle + direction * winding, notchAngle],
            ),
        };
    });
    return { edge: curls.flatMap(({ arc }) => arc), notches: curls.map(({ notch }) => notch) };
}

/**
 * Returns uneven points that are about `spacing` apart, and keep `margin` inside a `contour` and outside a `face`, and
 * from `obstacles`.
 */
export function scatterPoints(contour, face, { spacing, margin, obstacles = [] }) {
    const { left, top, right, bottom } = getBounds(contour);
    const edge = [...contour, ...face, ...obstacles];
    const step = spacing / 2.5;
    const points = [];
    createRange(top + margin, bottom, step)
        .flatMap((y) => createRange(left + margin, right - margin, step).map((x) => ({ x, y })))
        .map((point, index) => movePoint(point, 0.3 * step * getJitter(index), 0.3 * step * getJitter(index, 1)))
        .forEach((point) => {
            const isApart = points.every((other) => getDistance(point, other) > 0.85 * spacing);
            if (
                isApart &&
                !containsPoint([face], point) &&
                containsPoint([contour], point) &&
                getDistance(point, edge[findNearestIndex(edge, point)]) > margin
            ) {
                points.push(point);
            }
        });
    return points;
}
