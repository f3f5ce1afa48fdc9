import { createRange } from '../../../../utilities/math/series';
import { interpolatePoints } from '../../../drawing/curves';
import { getCentroid, movePoint } from '../../../drawing/shapes';
import { getEye, SIDES } from '../headSpace';
import { fitJaw } from './fitJaw';
import { createLine, MARGINS } from './parts';

/** The inside of an ear is a copy of it at the first of these scales and sideways shifts that fits. */
const INNER_EARS = createRange(0.66, 0.36, -0.1).flatMap((scale) =>
    [0, -8, 8, -16, 16].map((shift) => ({ scale, shift })),
);

/** Without edges to follow, the roots of two pointed `ears` can end up at different heights, or cross. */
export function levelRoots(ears) {
    const crown = getCentroid(ears.map(({ points }) => points[1]));
    return ears.map((ear) => {
        const [, { x, y }, ...rest] = ear.points;
        const root = {
            x: crown.x + ear.side * Math.max(MARGINS.face, ear.side * (x - crown.x)),
            y: Math.min(y, crown.y),
        };
        return { ...ear, points: [crown, root, ...rest] };
    });
}

function fitInnerEar(edge, { points: [, root, , tip, , base], side, isInferred }, { isOnSubject, isInPicture }) {
    const center = interpolatePoints(interpolatePoints(base, root, 0.45), tip, 0.1);
    const isInside = (point) => isInferred || SIDES.every((offset) => isOnSubject(movePoint(point, 2.5 * offset, -1)));
    const createArch = ({ scale, shift }) =>
        edge.map((point) => interpolatePoints(movePoint(center, side * shift, -shift / 4), point, scale));
    return INNER_EARS.map(createArch).find(
        (arch) => arch.every(isInside) && arch.filter(isInPicture).length > arch.length / 5,
    );
}

/**
 * Returns one side of a head as the `line` from its mouth around a pointed `ear`, and the arch of its `innerEar`. The
 * silhouette can lack an inferred ear, which therefore also has its `missingContour`.
 */
export function outlinePointedSide(head, ear, edges) {
    const edge = createLine(ear.points.slice(1).reverse(), MARGINS.ear, 1);
    return {
        line: [...fitJaw(head, ear.side, edge[0], edges).slice(0, -1), ...edge],
        innerEar: fitInnerEar(edge, ear, edges),
        missingContour: ear.isInferred && [...edge, getEye(head, ear.side)],
    };
}
