import { createRange, findBest } from '../../../../utilities/math/series';
import { getDirection, interpolatePoints } from '../../../drawing/curves';
import { getCentroid, getMiddlePoint, movePoint } from '../../../drawing/shapes';
import { createLine, createPart, MARGINS, setMargin } from '../../anatomy/parts';
import { isFarSide, isFrontView } from '../headSpace';
import { fitJaw, getTemple } from './fitJaw';

/** A hanging ear starts on the silhouette, if that lies close above it. */
function findRoot({ points, side }, { isOnSubject }) {
    const root = interpolatePoints(points[0], points[6], 0.5);
    const { x, y } = getDirection(movePoint(points[1], -2 * side, 0), root);
    const path = createRange(0, 3 * MARGINS.ear, 2).map((length) => movePoint(root, length * x, length * y));
    return path.find((point) => !isOnSubject(point)) ?? root;
}

/** Returns the control points of the front edge. It stays clear of the eye, or lies behind the face on the far side. */
function listFrontPoints(head, { points: [, upper, lower], side }, root) {
    if (isFarSide(side, head.turn)) {
        return [movePoint(upper, -side * MARGINS.ear, 0), lower];
    }
    const temple = getTemple(head, side);
    const isOnEye = upper.y > temple.y && side * (interpolatePoints(root, upper, 0.6).x - temple.x) < -2;
    return [root, movePoint(isOnEye ? temple : upper, 2 * side, 0), lower];
}

/** Returns two control points in place of an ear's tip, which make it round. */
function listTipPoints([, , front, tip, back]) {
    const side = Math.sign(back.x - front.x);
    return [movePoint(tip, -2 * side, 0), movePoint(interpolatePoints(tip, back, 0.2), 6 * side, 0)];
}

/**
 * Returns one side of a head as the `line` from its mouth to the root of a hanging `ear`. The ear itself is a
 * `frontPart` or a `backPart`, as seen against the skull.
 */
export function outlineHangingSide(head, ear, edges) {
    const { points, score, side } = ear;
    const root = findRoot(ear, edges);
    // The top of the ear rises with its root, or its two edges would run side by side.
    const top = movePoint(points[5], 0, root.y - (points[0].y + points[6].y) / 2);
    const edge = createLine(
        [...listFrontPoints(head, ear, root), ...listTipPoints(points), points[4], top, root],
        0,
        3.2,
    );
    const tipIndex = edge.indexOf(findBest(edge, ({ y }) => y).item);
    const front = setMargin(edge.slice(0, tipIndex), MARGINS.face / 2);
    // The top of an ear is nearly always a part of the silhouette.
    const back = edge
        .slice(tipIndex)
        .map((point, index, { length }) => ({ ...point, margin: MARGINS.ear * (1 + index / length) }));
    const part = createPart([...front, ...back], { ends: ['cut', 'cut'] });
    // An ear without support is hidden behind a turned head.
    const isHidden = score < 0 && !isFrontView(head.turn);
    if (isHidden || isFarSide(side, head.turn)) {
        const line = fitJaw(head, side, root, edges);
        return isHidden ? { line: setMargin(line, MARGINS.ear) } : { line, backPart: part };
    }

    const center = getCentroid(edge);
    const fold = [
        interpolatePoints(root, center, 0.4),
        movePoint(center, 2 * side, 0),
        interpolatePoints(center, points[3], 0.55),
    ];
    // The jaw passes behind the ear, and the skull stays hidden there up to the root.
    const cheekY = head.mouth.lips[0][0].y - (head.isProfile ? 0 : 26);
    const cheek = front.findLast(({ y }, index) => y < cheekY && index < 0.7 * tipIndex) ?? getMiddlePoint(front);
    const jaw = fitJaw(head, side, movePoint(cheek, 2 * side, 0), edges);
    return { line: [...jaw, ...setMargin([center, root], MARGINS.ear)], frontPart: { ...part, folds: [fold] } };
}
