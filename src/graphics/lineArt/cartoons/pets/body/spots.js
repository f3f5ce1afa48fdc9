import { createRange } from '../../../../../utilities/math/series';
import { containsPoint, getBounds, getDistance, interpolatePoints, resampleCurve } from '../../../../drawing/curves';
import { createEllipse } from '../../../../drawing/shapes';
import { stackLayers } from '../../../../drawing/stackLayers';
import { closeCurve, createOverlay } from '../../../layers';

/** Spots are tried from the largest down, on a grid of this `STEP`, and keep a `GAP` from lines. */
const RADII = [8, 6, 4.4];
const STEP = 7;
const GAP = 3.5;
/** The head hides what lies higher. */
const MIN_Y = 70;

function outlineSpot({ radius, ...center }, index) {
    const oval = createEllipse(center, radius, 1.1 * radius, 20);
    return closeCurve(
        oval.map((point, order) =>
            interpolatePoints(center, point, 1 + 0.12 * Math.sin(2 * index + (order * Math.PI) / 5)),
        ),
    );
}

/** Returns the Layer of spots that are large enough to color, wherever the `layers` of a body have room. */
export function drawSpots(layers) {
    const { ink, cover } = stackLayers(layers);
    const linePoints = ink.strokes.flatMap(({ points }) => resampleCurve(points, STEP));
    const { left, right, bottom } = getBounds(cover.flat());
    const candidates = createRange(MIN_Y, bottom - 4 * STEP, STEP).flatMap((y) => {
        const nearPoints = linePoints.filter((point) => Math.abs(point.y - y) < 2 * RADII[0]);
        return createRange(left, right, STEP)
            .map((x) => ({ x: x + 2 * Math.sin(y), y: y + 3 * Math.sin(x) }))
            .filter((center) => containsPoint(cover, center))
            .map((center) => ({
                ...center,
                clearance: Math.min(...nearPoints.map((point) => getDistance(point, center))),
            }));
    });
    const spots = [];
    for (const radius of RADII) {
        for (const { clearance, ...center } of candidates) {
            if (
                clearance > radius + GAP &&
                spots.every((spot) => getDistance(spot, center) > 1.9 * (radius + spot.radius))
            ) {
                spots.push({ ...center, radius });
            }
        }
    }
    return createOverlay({ seams: spots.map(outlineSpot) });
}
