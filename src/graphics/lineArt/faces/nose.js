import { interpolatePoints, smoothCurve } from '../../drawing/curves';
import { NOSE_RIDGE, selectPoints, SIDES } from './landmarks';
import { getDepth } from './rays';
import { getCentroid, movePoint, reverseCurve } from './shapes';

export function measureNose({ landmarks, yaw }, outline) {
    const sides = yaw > 0 ? SIDES : reverseCurve(SIDES);
    const farSide = sides[1];
    const ridge = NOSE_RIDGE.map((index, row) => {
        const [middle, side] = [landmarks[index], landmarks[farSide.noseRidge[row]]];
        return farSide.direction * (side.x - middle.x) > 0 ? side : middle;
    }).map((point) => movePoint(point, 1.2 * farSide.direction, 0));
    const nostrils = sides.map(({ nostril }) => getCentroid(selectPoints(landmarks, nostril)));
    const base = { x: landmarks[94].x, y: Math.max(landmarks[19].y, getCentroid(nostrils).y + 1.9) };
    const [near, far] = sides.map(({ direction, noseWing }, index) => {
        const nostril = nostrils[index];
        const edge = interpolatePoints(getCentroid(selectPoints(landmarks, noseWing)), nostril, 0.1);
        const wing = [
            [1.7, -3.6],
            [0.2, -1.2],
            [0.2, 1.2],
            [1.7, 2.8],
        ].map(([inset, dy]) => movePoint(edge, -direction * inset, dy));
        return {
            wing,
            nostril: [
                movePoint(nostril, 1.6 * direction, 0.3),
                movePoint(nostril, 0, -0.2),
                { x: (nostril.x + base.x) / 2, y: base.y - 0.6 },
            ],
        };
    });
    return {
        turn: Math.abs(yaw),
        isOnOutline: getDepth(outline, ridge[3]) < 2.5,
        ridge: smoothCurve(ridge, 0.7),
        near,
        far,
        base,
    };
}

export function drawNose({ turn, isOnOutline, ridge, near, far, base }, pen) {
    if (turn > 25) {
        return [
            pen.drawLine(near.wing, 0.85),
            pen.drawLine(near.nostril, 1.1),
            ...(isOnOutline ? [] : [pen.drawLine([...ridge.slice(1, -2), base], 0.9, [0.2, 0.6, 0.9, 1, 1, 0.4])]),
        ];
    }
    if (pen.detail < -1.1) {
        return [
            pen.drawLine(
                [
                    movePoint(near.nostril[0], 0, -1.8),
                    near.nostril[2],
                    base,
                    far.nostril[2],
                    movePoint(far.nostril[0], 0, -1.8),
                ].filter((_, index) => index % 2 === 0),
                0.9,
            ),
        ];
    }
    return [
        pen.drawLine([...near.nostril, base, ...reverseCurve(far.nostril)], 0.9, [0.5, 1.3, 0.7, 0.7, 0.7, 1.3, 0.5]),
        pen.drawLine(near.wing, 0.75),
        pen.drawLine(far.wing, 0.75),
        ...(turn > 13 && pen.detail > -0.4 ? [pen.drawLine(ridge.slice(0, 5), 0.55)] : []),
    ];
}
