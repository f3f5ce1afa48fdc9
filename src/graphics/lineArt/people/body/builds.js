// The space of a drawn body has its origin at the base of the neck, y pointing to the hips, and the units of its face.
import { interpolateSeries } from '../../../../utilities/math/series';

/** Of a baby, a child and an adult. In lines alone true proportions look too old, so each has a larger head. */
const PROPORTIONS = {
    neckLength: [-3, 2, 10],
    neckRadius: [19, 18, 23],
    shoulderX: [35, 39, 60],
    torsoLength: [96, 124, 215],
    armBoneLength: [37, 50, 90],
    legBoneLength: [46, 74, 150],
    /** In degrees. A longer arm hangs closer to the body. */
    armDrop: [-7, -2, 8],
    /** Of an upper arm. */
    radius: [13.5, 13.5, 18.5],
    legRadius: [13.5, 14.7, 22.7],
};

/** Returns the PROPORTIONS for a `maturity` of 0 for a baby, 0.5 for a child and 1 for an adult. */
export function createBuild(maturity) {
    const build = Object.fromEntries(
        Object.entries(PROPORTIONS).map(([name, values]) => [name, interpolateSeries(values, maturity)]),
    );
    return { ...build, shoulder: { x: build.shoulderX, y: 1.8 * build.radius } };
}
