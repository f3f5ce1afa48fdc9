import { interpolatePoints, smoothCurve } from '../../../drawing/curves';
import { createArch, getCentroid, movePoint, reverseCurve } from '../../../drawing/shapes';
import { getDepth } from '../../featureKit/rays';
import { NOSE_BASE, NOSE_RIDGE, selectPoints, SIDES } from '../landmarks';

/** Degrees of yaw from which the nose hides its far wing. */
const MIN_TURNED_YAW = 25;
/** The curve of a wing as [inset, dy] from its outermost point. */
const WING_SHAPE = [
    [1.6, -3.4],
    [0.2, -1.1],
    [0.3, 1.2],
    [2, 2.8],
];
const MIN_DETAIL = { wings: -1.1, ridge: 0.3 };

/** Returns the far edge of the nose from its root to its base. */
function findRidge(landmarks, { direction, noseRidge }) {
    const points = NOSE_RIDGE.map((index, row) => {
        const [middle, flank] = [landmarks[index], landmarks[noseRidge[row]]];
        return movePoint(direction * (flank.x - middle.x) > 0 ? flank : middle, 1.2 * direction, 0);
    });
    return smoothCurve(points, 0.7);
}

export function measureNose({ landmarks, yaw, youth }, skin) {
    const sides = yaw > 0 ? SIDES : reverseCurve(SIDES);
    const nostrils = sides.map(({ nostril }) => getCentroid(selectPoints(landmarks, nostril)));
    // The base stays below the nostrils even on a raised head, where the true view would be a snout.
    const base = { x: landmarks[NOSE_BASE].x, y: Math.max(landmarks[NOSE_BASE].y, getCentroid(nostrils).y + 1.9) };
    const [near, far] = sides.map(({ direction, noseWing }, index) => {
        const center = nostrils[index];
        const edge = interpolatePoints(getCentroid(selectPoints(landmarks, noseWing)), center, 0.1 + 0.1 * youth);
        return {
            wing: WING_SHAPE.map(([inset, dy]) => movePoint(edge, -direction * inset, (1 - 0.25 * youth) * dy)),
            nostril: [
                movePoint(center, 1.6 * direction, 0.3),
                movePoint(center, 0, -0.2),
                { x: (center.x + base.x) / 2, y: base.y - 0.6 },
            ],
        };
    });
    const ridge = findRidge(landmarks, sides[1]);
    return { near, far, base, ridge, youth, turn: Math.abs(yaw), isRidgeOnOutline: getDepth(skin, ridge[3]) < 2.5 };
}

export function drawNose({ near, far, base, ridge, youth, turn, isRidgeOnOutline }, pen) {
    if (turn > MIN_TURNED_YAW) {
        const ridgeFills = isRidgeOnOutline
            ? []
            : [pen.drawLine([...ridge.slice(1, -2), base], 0.9, [0.2, 0.6, 0.9, 1, 1, 0.4])];
        return [pen.drawLine(near.wing, 0.85), pen.drawLine(near.nostril, 1.1), ...ridgeFills];
    }
    if (pen.detail - 0.6 * youth < MIN_DETAIL.wings) {
        const [start, end] = [near, far].map(({ nostril }) => ({ x: nostril[0].x, y: base.y - 2.8 }));
        return [pen.drawLine(createArch(start, end, { sag: 3, exponent: 0.75 }), 0.9)];
    }
    const hasRidge = pen.detail + turn / MIN_TURNED_YAW > MIN_DETAIL.ridge && youth < 0.2;
    return [
        pen.drawLine([...near.nostril, base, ...reverseCurve(far.nostril)], 0.9, [0.5, 1.45, 0.7, 0.7, 0.7, 1.45, 0.5]),
        pen.drawLine(near.wing, 0.8),
        pen.drawLine(far.wing, 0.8),
        ...(hasRidge ? [pen.drawLine(ridge.slice(1, 5), 0.55)] : []),
    ];
}
