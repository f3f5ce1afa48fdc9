import { createRange, findBest, getMean } from '../../../../utilities/math/series';
import { createEllipse } from '../../../drawing/shapes';
import { createOutline } from '../../featureKit/rays';
import { refineFit } from './refineFit';

const FIRST_CIRCLES = createRange(-20, 20, 10).flatMap((x) =>
    createRange(-40, -16, 8).flatMap((y) => [44, 50, 56].map((radius) => ({ x, y, radius }))),
);
const REFINEMENT_STEPS = { x: 3.5, y: 3, radius: 2 };
const POINT_COUNT = 20;

const createCircle = (circle, pointCount) => createEllipse(circle, circle.radius, circle.radius, pointCount);

/**
 * A bald skull is the circle whose upper half lies best on the boundaries, which show even in front of other skin.
 * Returns the `offsets` of traceSkinEdge, moved onto it above the temples.
 */
export function fitSkull(rays, offsets, { getBoundary }) {
    const rateCircle = (circle) =>
        getMean(
            createCircle(circle, POINT_COUNT)
                .slice(POINT_COUNT / 2)
                .map(({ x, y }) => getBoundary(x, y)),
        );
    const { item: circle } = refineFit(findBest(FIRST_CIRCLES, rateCircle).item, REFINEMENT_STEPS, rateCircle);
    const { radii } = createOutline(rays, createCircle(circle, 2 * POINT_COUNT));
    return rays.map(({ meshRadius, scalpShare }, index) =>
        scalpShare > 0 ? Math.sqrt(scalpShare) * Math.max(0, radii[index] - meshRadius) : offsets[index],
    );
}
