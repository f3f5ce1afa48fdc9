import { createRange } from '../../../../utilities/math/series';
import { getLength, interpolateSpline, resampleCurve, smoothCurve } from '../../../drawing/curves';
import { createShape, movePoint } from '../../../drawing/shapes';
import { createPart, CURVE_SPACING, setMargin } from '../../anatomy/parts';
import { getTangent } from '../../lines/line';

const SPACING = 25;
const LENGTH = 34;
/** A body on whose outline more stripes would fit gets larger ones. */
const MAX_COUNT = 28;
/** The two edges of a stripe, with x along the back, and y in lengths of the stripe. */
// prettier-ignore
const EDGES = [[[-5.5, 0], [-3.4, 0.55], [4, 1]], [[4, 1], [4.4, 0.55], [5.5, 0]]].map(createShape);

/** Returns the parts for the stripes that run from a tabby's back down its flanks, where none `isHidden(point)`. */
export function outlineStripes(contours, isHidden, { isOnSubject, isInPicture }) {
    return contours.flatMap((contour) => {
        const scale = Math.max(1, getLength(contour) / MAX_COUNT / SPACING);
        const roots = resampleCurve(contour, scale * SPACING, true);
        const smoothedRoots = smoothCurve(roots, 1.5, true);
        return roots.flatMap((root, index) => {
            const along = getTangent(smoothedRoots, index);
            const length = scale * (index % 2 === 0 ? LENGTH : 0.7 * LENGTH);
            const placePoint = ({ x, y }) =>
                movePoint(root, scale * x * along.x - length * y * along.y, scale * x * along.y + length * y * along.x);
            const line = EDGES.flatMap((edge, order) =>
                interpolateSpline(edge.map(placePoint), CURVE_SPACING).slice(order),
            );
            const isOnBack = along.x > 0.15 && isInPicture(placePoint({ x: 0, y: -0.2 }));
            const hasRoom = createRange(0.3, 1.2, 0.3).every((y) =>
                [-9, 9]
                    .map((x) => placePoint({ x, y }))
                    .every((point) => isOnSubject(point) && (y > 1.1 || !isHidden(point))),
            );
            return isOnBack && hasRoom
                ? createPart(setMargin(line, 0), { ends: ['cut', 'cut'], isSoft: false, isFine: true })
                : [];
        });
    });
}
