import { getDistance, interpolatePoints, interpolateSpline } from '../../src/graphics/drawing/curves';
import { outlineRegion } from '../../src/graphics/drawing/stackLayers';
import { drawShape, mapRange, OUTLINE } from './shapes.mjs';

/** Opaque ground under a smooth line through `heights`, which are spread evenly across the page. */
export function drawGround({ width, height }, heights) {
    const points = heights.map((y, index) => ({ x: (index * width) / (heights.length - 1), y }));
    return outlineRegion([[...interpolateSpline(points, 6), { x: width, y: height }, { x: 0, y: height }]], OUTLINE);
}

/** A low strip of ground along the bottom of the page, on which the front motifs stand. */
export function drawForegroundStrip({ width, height }) {
    return drawShape(`M0 ${height - 150}Q${width / 2} ${height - 14} ${width} ${height - 150}V${height}H0Z`);
}

/** Returns clockwise points about `spacing` apart on the rectangle `inset` from the page's edges, from a corner. */
export function listBorderPoints({ width, height }, inset, spacing) {
    const corners = [
        { x: inset, y: inset },
        { x: width - inset, y: inset },
        { x: width - inset, y: height - inset },
        { x: inset, y: height - inset },
    ];
    return corners.flatMap((corner, sideIndex) => {
        const nextCorner = corners[(sideIndex + 1) % corners.length];
        // An even count keeps an alternating pattern symmetric on every side.
        const count = 2 * Math.round(getDistance(corner, nextCorner) / spacing / 2);
        return mapRange(count, (index) => ({
            ...interpolatePoints(corner, nextCorner, index / count),
            sideAngle: 90 * sideIndex,
            isCorner: index === 0,
        }));
    });
}

/** The layout for a subject that stands on a scene's ground. */
export const getGroundedLayout = ({ isPortrait }) => ({
    padding: isPortrait ? { side: 56, top: 200, bottom: 105 } : { side: 150, top: 110, bottom: 50 },
    isGrounded: true,
});
