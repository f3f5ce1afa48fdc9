// The `edge` of a pet's template is path data in which every second subpath is furry. The coat shapes those.
import { getLength, getSignedArea, interpolatePoints, resampleCurve } from '../../../drawing/curves';
import { getLastPoint, movePoint, reverseCurve } from '../../../drawing/shapes';
import { addFlippedCurve, createLayer, mirrorCurve, parseCurve, parseCurves, parseLines } from '../../layers';
import { curlCurve } from '../curls';

/** Locks cycle through these. Each runs from one notch at x = 0 to the next at x = 20, and y points away from the body. */
const LOCKS = ['M0 0 Q13 6 25 5.5 Q23 2 20 0', 'M0 0 Q12 5 24 4.5 Q22.5 1.5 20 0'];
const LOCK_SPAN = 20;

/** Returns `curve`, whose left side is outside, as locks that hang from its higher end. */
function addLocks(curve, lockLength) {
    const side = curve[0].y < getLastPoint(curve).y ? 1 : -1;
    const orderPoints = (points) => (side > 0 ? points : reverseCurve(points));
    const notches = resampleCurve(orderPoints(curve), Math.min(lockLength, getLength(curve) / 2));
    const locks = notches.slice(1).flatMap((end, index) => {
        const start = notches[index];
        const [dx, dy] = [end.x - start.x, end.y - start.y].map((length) => (side * length) / LOCK_SPAN);
        return parseCurve(LOCKS[index % LOCKS.length]).map(({ x, y }) =>
            movePoint(interpolatePoints(start, end, x / LOCK_SPAN), y * dy, -y * dx),
        );
    });
    return orderPoints(locks);
}

const COATS = {
    short: (curve) => curve,
    long: (curve) => addLocks(curve, 31),
    shaggy: (curve) => addLocks(curve, 24),
    curly: (curve) => curlCurve(curve, 17),
};

/** Returns the contour of `edge` in a `coat`. */
export function outlineFur(edge, coat) {
    const curves = parseCurves(edge);
    const orderPoints = getSignedArea(curves.flat()) > 0 ? (points) => points : reverseCurve;
    return curves.flatMap((curve, index) => (index % 2 === 1 ? orderPoints(COATS[coat](orderPoints(curve))) : curve));
}

/** As drawTemplate, with `moreLines` of createLayer. */
export function drawFurTemplate({ edge, isOpen, ...paths }, coat, moreLines) {
    const contour = outlineFur(edge, coat);
    return createLayer(contour, { ...parseLines(paths), ...moreLines, ...(isOpen && { outlines: [contour] }) });
}

export const drawSymmetricFur = ({ edge, ...paths }, coat) =>
    createLayer(mirrorCurve(outlineFur(edge, coat)), parseLines(paths, addFlippedCurve));
