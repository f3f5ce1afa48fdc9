import { interpolatePoints, resampleCurve } from '../../../drawing/curves';
import { getCentroid, getLastPoint } from '../../../drawing/shapes';
import { createLine, MARGINS } from '../../anatomy/parts';
import { SIDES } from '../../featureKit/faceSpace';
import { getEye } from '../headSpace';
import { fitJaw } from './fitJaw';

/** The rows across the inside of an ear: a share of the way to its tip, and a share of its width there. */
// prettier-ignore
const INNER_ROWS = [[0.06, 0.62], [0.33, 0.56], [0.58, 0.42]];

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

/** Returns the arch inside an ear. It narrows where the silhouette is narrower than the fitted ear. */
function fitInnerEar({ points: [, root, inner, tip, outer, base], isInferred }, { isOnSubject, isInPicture }) {
    const getSidePoint = (start, middle, share) =>
        share < 0.5 ? interpolatePoints(start, middle, 2 * share) : interpolatePoints(middle, tip, 2 * share - 1);
    const rows = INNER_ROWS.map(([heightShare, widthShare]) => {
        const row = resampleCurve([getSidePoint(base, outer, heightShare), getSidePoint(root, inner, heightShare)], 1);
        const span = row.filter((point) => isInferred || isOnSubject(point));
        return (
            span.length > MARGINS.face &&
            SIDES.map((side) => interpolatePoints(span[0], getLastPoint(span), (1 + side * widthShare) / 2))
        );
    });
    if (!rows.every(Boolean) || !rows[0].every(isInPicture)) {
        return null;
    }
    const peak = interpolatePoints(getCentroid(rows[2]), tip, 0.35);
    return createLine([...rows.map(([start]) => start), peak, ...rows.map(([, end]) => end).reverse()], 0, 0.8);
}

/**
 * Returns one side of a head as the `line` from its mouth around a pointed `ear`, and the arch of its `innerEar`. The
 * silhouette can lack an inferred ear, which therefore also has its `missingContour`.
 */
export function outlinePointedSide(head, ear, edges) {
    const edge = createLine(ear.points.slice(1).reverse(), MARGINS.ear, 1);
    return {
        line: [...fitJaw(head, ear.side, edge[0], edges).slice(0, -1), ...edge],
        tip: ear.points[3],
        innerEar: fitInnerEar(ear, edges),
        missingContour: ear.isInferred && [...edge, getEye(head, ear.side)],
    };
}
