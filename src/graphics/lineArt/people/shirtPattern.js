// A print would be traced as scraps. A striped shirt gets even stripes instead, and any other print a star.
// Detailed adds dots.
import { createRange, getMean } from '../../../utilities/math/series';
import { resampleCurve } from '../../drawing/curves';
import { movePoint } from '../../drawing/shapes';
import { outlineSpots } from '../anatomy/outlineSpots';
import { createCoverTest, CURVE_SPACING } from '../anatomy/parts';
import { compareMaterials } from '../materials';
import { createBodyPart } from './bodyPart';

const SAMPLE_SPACING = 7;
/** The mean change of material between two samples. Folds and shadows cause less. */
const MIN_CHANGE = 0.31;
const STRIPE_SPACING = 26;

function outlineStar(center, radius) {
    const corners = createRange(0, 10).map((index) => {
        const reach = index % 2 === 0 ? radius : radius / 2;
        return movePoint(center, reach * Math.sin((index * Math.PI) / 5), -reach * Math.cos((index * Math.PI) / 5));
    });
    return createBodyPart(resampleCurve(corners, 1), {
        contour: [],
        ends: ['fixed', 'fixed'],
        isFine: true,
        isSpare: true,
    });
}

/** Returns the parts for the pattern on the `shirt` of `person`. */
export function outlinePattern(shirt, { torsoLength, radius, isCloth, getColor }) {
    const samples = createRange(0.1 * torsoLength, 0.7 * torsoLength, SAMPLE_SPACING)
        .flatMap((y) => createRange(-1.4 * radius, 1.4 * radius, 2 * SAMPLE_SPACING).map((x) => ({ x, y })))
        .filter((point) => isCloth(point) && isCloth(movePoint(point, SAMPLE_SPACING, SAMPLE_SPACING)));
    const measureChange = (dx, dy) =>
        getMean(
            samples.map((point) => Math.min(1, compareMaterials(getColor(point), getColor(movePoint(point, dx, dy))))),
        );
    const [across, down] = [measureChange(SAMPLE_SPACING, 0), measureChange(0, SAMPLE_SPACING)];
    const isOnShirt = createCoverTest([shirt.contour]);
    if (down > Math.max(MIN_CHANGE, 1.7 * across)) {
        const listStripePoints = (y) =>
            createRange(-5 * radius, 5 * radius, CURVE_SPACING).map((x) => ({ x, y: y - (x * x) / 600 }));
        return createRange(radius, torsoLength - STRIPE_SPACING / 2, STRIPE_SPACING).map((y) =>
            createBodyPart(listStripePoints(y).filter(isOnShirt), { contour: [], isFine: true }),
        );
    }
    const dots = outlineSpots([shirt.contour], isOnShirt).map((dot) => ({ ...dot, isDetail: true }));
    const hasPrint = getMean([across, down]) > MIN_CHANGE;
    return hasPrint ? [outlineStar({ x: 0, y: 0.33 * torsoLength }, 1.25 * radius), ...dots] : dots;
}
