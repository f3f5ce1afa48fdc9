import { createRange, findBest } from '../../../utilities/math/series';
import { createEllipse } from '../../drawing/shapes';

const RAYS = createEllipse({ x: 0, y: 0 }, 1, 1, 12);
const OFFSETS = createRange(-1, 1, 1 / 3);
const RADIUS_SHARES = createRange(0, 1, 1 / 4);
const ASPECTS = [0.7, 0.85, 1, 1.2];
const FINE_STEPS = [-0.1, 0, 0.1];
/** One strong edge must not stand in for the rest of the rim. */
const MAX_RAY_SCORE = 0.4;
const SHIFT_COST = 0.03;
const BOUNDARY_WEIGHT = 0.5;

function rateRim({ getLightness, getBoundary }, { x, y, radius, aspect }, lightnessWeight) {
    const centerBoundary = getBoundary(x, y);
    let total = 0;
    for (const ray of RAYS) {
        const dx = ray.x * radius;
        const dy = ray.y * radius * aspect;
        const contrast = getLightness(x + 1.25 * dx, y + 1.25 * dy) - getLightness(x + 0.75 * dx, y + 0.75 * dy);
        const ridge = getBoundary(x + dx, y + dy) - centerBoundary / 2;
        total += Math.min(MAX_RAY_SCORE, lightnessWeight * contrast + BOUNDARY_WEIGHT * ridge);
    }
    return total / RAYS.length;
}

/**
 * Returns the oval within `maxShift` of `center` that the boundaries ring best and, if `isDark`, that is darkest
 * against its surroundings.
 */
export function fitOval(patch, center, { maxShift, minRadius, maxRadius, isDark = true }) {
    const rateOval = (oval) =>
        rateRim(patch, oval, isDark ? 1 : 0) -
        (SHIFT_COST * ((oval.x - center.x) ** 2 + (oval.y - center.y) ** 2)) / maxShift ** 2;
    const shiftOval = (oval, shares, distance) =>
        shares.flatMap((dx) => shares.map((dy) => ({ ...oval, x: oval.x + dx * distance, y: oval.y + dy * distance })));

    const circles = RADIUS_SHARES.flatMap((share) =>
        shiftOval({ ...center, radius: minRadius * (maxRadius / minRadius) ** share, aspect: 1 }, OFFSETS, maxShift),
    );
    const circle = findBest(circles, rateOval).item;
    const ovals = ASPECTS.flatMap((aspect) =>
        FINE_STEPS.flatMap((growth) => {
            const radius = ((1 + growth) * circle.radius) / Math.sqrt(aspect);
            return shiftOval({ ...circle, radius, aspect }, FINE_STEPS, radius);
        }),
    );
    return findBest(ovals, rateOval).item;
}
