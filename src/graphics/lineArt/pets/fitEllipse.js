import { createRange, findBest } from '../../../utilities/math/series';
import { createEllipse, movePoint } from '../../drawing/shapes';

const RAYS = createEllipse({ x: 0, y: 0 }, 1, 1, 14);
const CENTER_OFFSETS = [-1, -0.5, 0, 0.5, 1];
/** One strong edge must not stand in for the rest of the outline. */
const MAX_RAY_CONTRAST = 0.16;
const EDGE_WIDTH = 1.6;
const DEVIATION_COST = 0.015;

function measureOutline({ getLightness, getYellowness }, { center, radiusX, radiusY }) {
    let total = 0;
    for (const ray of RAYS) {
        const innerX = center.x + ray.x * (radiusX - EDGE_WIDTH);
        const innerY = center.y + ray.y * (radiusY - EDGE_WIDTH);
        const outerX = innerX + 2 * EDGE_WIDTH * ray.x;
        const outerY = innerY + 2 * EDGE_WIDTH * ray.y;
        const colorStep = Math.abs(getYellowness(outerX, outerY) - getYellowness(innerX, innerY));
        total += Math.min(MAX_RAY_CONTRAST, getLightness(outerX, outerY) - getLightness(innerX, innerY) + colorStep);
    }
    return total / RAYS.length;
}

/**
 * Returns the ellipse near `expected` whose rim is darkest against its surroundings. Its center moves by at most
 * `maxShift`, and its radii by the share `maxGrowth`. A photo that shows no rim gives `expected`.
 */
export function fitEllipse(patch, expected, { maxShift, maxGrowth }) {
    const candidates = createRange(-1, 1, 0.5).flatMap((growth) =>
        CENTER_OFFSETS.flatMap((dx) =>
            CENTER_OFFSETS.map((dy) => ({
                center: movePoint(expected.center, dx * maxShift, dy * maxShift),
                radiusX: expected.radiusX * (1 + growth * maxGrowth),
                radiusY: expected.radiusY * (1 + growth * maxGrowth),
                cost: DEVIATION_COST * (growth * growth + dx * dx + dy * dy),
            })),
        ),
    );
    return findBest(candidates, (ellipse) => measureOutline(patch, ellipse) - ellipse.cost).item;
}
