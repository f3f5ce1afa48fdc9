import { createRange, findBest } from '../../../utilities/math/series';

/** How far the seam can lie beside the nose's center, in the nose's radii. */
const SEAM_DISTANCES = createRange(1.8, 3.8, 0.05);
const MIN_SEAM_BOUNDARY = 0.25;
const ASPECT = 0.76;
/** The muzzle's center lies this many of its radii below the nose's. */
const CENTER_DEPTH = 0.2;

/** Returns the oval of the muzzle that holds the oval `nose`, or null if the boundaries show no seam. */
export function measureToyMuzzle({ getBoundary }, nose) {
    const [left, right] = [-1, 1].map((side) =>
        findBest(
            SEAM_DISTANCES.map((distance) => nose.x + side * distance * nose.radius),
            (x) => getBoundary(x, nose.y),
        ),
    );
    if (Math.min(left.score, right.score) < MIN_SEAM_BOUNDARY) {
        return null;
    }
    const radius = (right.item - left.item) / 2;
    return { x: left.item + radius, y: nose.y + CENTER_DEPTH * radius, radius, aspect: ASPECT };
}
