import { getSignedArea, resampleCurve, simplifyCurve, smoothCurve } from '../drawing/curves';
import { traceContours } from '../drawing/traceContours';
import { getRasterSize } from '../page/pageSize';

export function traceMask(runner, mask, longEdge = 512) {
    const { rect } = mask;
    const size = getRasterSize(rect, longEdge);
    const contours = traceContours(runner.readLayer(mask, { rect, size }), 115);
    const largest = Math.max(0, ...contours.map(getSignedArea));
    return contours
        .filter((c) => getSignedArea(c) > 0.05 * largest || getSignedArea(c) < -0.004 * largest)
        .map((c) => {
            const points = resampleCurve(c, 1.5, true);
            const smoothed = smoothCurve(points, 1.5, true).map((p, i) => ({
                x: points[i].x < 0.01 || points[i].x > size.width - 0.01 ? points[i].x : p.x,
                y: points[i].y < 0.01 || points[i].y > size.height - 0.01 ? points[i].y : p.y,
            }));
            return simplifyCurve(smoothed, 0.05).map(({ x, y }) => ({
                x: rect.x + (x * rect.width) / size.width,
                y: rect.y + (y * rect.height) / size.height,
            }));
        });
}
