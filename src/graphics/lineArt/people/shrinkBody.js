import { clamp } from '../../../utilities/clamp';
import { interpolateValues } from '../../../utilities/math/series';
import { getDirection, getDistance, interpolatePoints } from '../../drawing/curves';
import { mapRegion, movePoint } from '../../drawing/shapes';
import { createFaceSpace } from '../featureKit/faceSpace';

/** A child's body is drawn within this range of its size, with its shoulders this far apart if possible. */
const CHILD_BODY = { scaleRange: [0.68, 0.86], shoulderSpan: 112 };

/** Shrinks the body of a child toward its neck, since in lines alone its true proportions look adult. */
export function shrinkBody(person) {
    const { space, region, radius, arms, head, childRating } = person;
    const childScale = clamp(CHILD_BODY.shoulderSpan / getDistance(arms[0][0], arms[1][0]), ...CHILD_BODY.scaleRange);
    const scale = interpolateValues(1, childScale, childRating);
    const neck = space.toPicture({ x: 0, y: -1.2 * radius });
    const down = getDirection(neck, space.origin);
    // A raised camera hides the neck behind the chin, so the body moves down to show it.
    const drop = space.scale * clamp(head.chinY + radius, 0, 22);
    const shrinkPoint = (point) => movePoint(interpolatePoints(neck, point, scale), drop * down.x, drop * down.y);
    return {
        ...person,
        space: createFaceSpace({ origin: shrinkPoint(space.origin), down, scale: scale * space.scale }),
        region: mapRegion(region, shrinkPoint),
    };
}
