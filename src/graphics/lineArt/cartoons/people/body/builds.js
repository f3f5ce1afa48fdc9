// The space of a drawn body has its origin at the base of the neck, y pointing to the hips, and the units of its head.
import { getRamp, interpolateSeries } from '../../../../../utilities/math/series';

/** Of a baby, a child and a man. In lines alone true proportions look too old, so each has a larger head. */
const PROPORTIONS = {
    neckLength: [-5, 1, 10],
    neckRadius: [15, 14.5, 20],
    shoulderX: [29, 33, 54],
    torsoLength: [82, 108, 186],
    armBoneLength: [26, 44, 74],
    legBoneLength: [38, 62, 124],
    /** In degrees. A longer arm hangs closer to the body. */
    armDrop: [-8, -2, 5],
    /** Of an upper arm. */
    radius: [11.5, 11.8, 15.8],
    legRadius: [11.6, 12.6, 20],
};
/** A woman has these shares of a man's. */
const FEMININE_SHARES = {
    neckRadius: 0.78,
    shoulderX: 0.84,
    torsoLength: 0.92,
    armBoneLength: 0.92,
    radius: 0.85,
    legRadius: 0.88,
};

/** Returns the PROPORTIONS for a `maturity` of 0 for a baby, 0.5 for a child and 1 for an adult. */
export function createBuild(maturity, isFeminine = false) {
    const femininity = isFeminine ? getRamp(maturity, 0.55, 0.85) : 0;
    const build = Object.fromEntries(
        Object.entries(PROPORTIONS).map(([name, values]) => [
            name,
            interpolateSeries(values, maturity) * (FEMININE_SHARES[name] ?? 1) ** femininity,
        ]),
    );
    return {
        ...build,
        shoulder: { x: build.shoulderX, y: 1.8 * build.radius },
        hipX: 1.32 * build.legRadius,
        waistX: (0.97 - 0.15 * femininity) * build.shoulderX,
    };
}
