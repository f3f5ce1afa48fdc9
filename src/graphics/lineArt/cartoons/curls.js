import { createRange } from '../../../utilities/math/series';
import { interpolatePoints, resampleCurve } from '../../drawing/curves';
import { movePoint } from '../../drawing/shapes';

const CURL_WIDTH = 20;
const ARC_SHARES = [0.04, 0.14, 0.3, 0.5, 0.7, 0.86, 0.96, 1];
/** In widths of a curl. Curls cycle through these, since equal ones look artificial. */
const HEIGHTS = [0.3, 0.22, 0.34, 0.25];

/** Returns `curve` as a row of curls that bulge to its left. */
export function curlCurve(curve, curlWidth = CURL_WIDTH) {
    const cusps = resampleCurve(curve, curlWidth);
    const arcs = cusps.slice(1).flatMap((end, index) => {
        const start = cusps[index];
        return ARC_SHARES.map((share) => {
            const height = HEIGHTS[index % HEIGHTS.length] * (4 * share * (1 - share)) ** 0.75;
            return movePoint(
                interpolatePoints(start, end, share),
                height * (end.y - start.y),
                height * (start.x - end.x),
            );
        });
    });
    return [cusps[0], ...arcs];
}

/** Returns spirals that lie along `curve`. */
export function listRinglets(curve) {
    return resampleCurve(curve, 1.25 * CURL_WIDTH).map((center, index) =>
        createRange(0, 4.4, 0.4).map((turn) => {
            const [angle, radius] = [2.4 * index + turn, 6.5 - 0.6 * turn];
            return movePoint(center, radius * Math.cos(angle), radius * Math.sin(angle));
        }),
    );
}
