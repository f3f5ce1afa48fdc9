import { interpolateValues } from '../../../../utilities/math/series';
import { interpolatePoints, smoothCurve } from '../../../drawing/curves';
import { createArch, createShape, getCentroid, movePoint, positionShape, reverseCurve } from '../../../drawing/shapes';
import { NOSE_BASE, NOSE_RIDGE, NOSE_TIP, orderSides, selectPoints } from '../landmarks';
import { MIN_DETAIL, TAPERS, WEIGHTS } from '../lineStyle';

/** Degrees of yaw from which the nose hides its far wing. */
const MIN_TURNED_YAW = 25;

// The right wing from its outermost point, and the outer half of the right nostril from its center.
// prettier-ignore
const WING = createShape([[-1.6, -3.4], [-0.2, -1.1], [-0.3, 1.2], [-2, 2.8]]);
// prettier-ignore
const NOSTRIL = createShape([[1.6, 0.3], [0, -0.2]]);
/** How far the inner end of a nostril lies above the base. */
const NOSTRIL_END_HEIGHT = 0.6;
/** The share of the way to the nostril by which a wing moves inward. */
const WING_INSETS = { adult: 0.1, baby: 0.2 };
/** The base stays this far below the nostrils even on a raised head, where they would be seen from below. */
const MIN_BASE_DROP = 1.9;

/** A nose without wings is one arch. A baby's needs `babyDetail` more detail to get them. */
const SIMPLE_NOSE = { height: 2.8, arch: { sag: 3, exponent: 0.75 }, babyDetail: 0.6 };

const RIDGE = { outset: 1.2, sigma: 0.7, maxYouth: 0.2 };
const [TIP_ROW, BASE_ROW] = [NOSE_TIP, NOSE_BASE].map((index) => NOSE_RIDGE.indexOf(index));

/** Returns the far edge of the nose, with one point for each row of NOSE_RIDGE. */
function findRidge(landmarks, { direction, noseRidge }) {
    const points = NOSE_RIDGE.map((index, row) => {
        const middle = landmarks[index];
        const flank = landmarks[noseRidge[row]];
        return movePoint(direction * (flank.x - middle.x) > 0 ? flank : middle, RIDGE.outset * direction, 0);
    });
    return smoothCurve(points, RIDGE.sigma);
}

export function shapeNose({ landmarks, yaw, youth }) {
    const sides = orderSides(yaw);
    const nostrils = sides.map(({ nostril }) => getCentroid(selectPoints(landmarks, nostril)));
    const base = {
        x: landmarks[NOSE_BASE].x,
        y: Math.max(landmarks[NOSE_BASE].y, getCentroid(nostrils).y + MIN_BASE_DROP),
    };
    const wingInset = interpolateValues(WING_INSETS.adult, WING_INSETS.baby, youth);
    const [near, far] = sides.map(({ direction, noseWing }, index) => {
        const center = nostrils[index];
        const edge = interpolatePoints(getCentroid(selectPoints(landmarks, noseWing)), center, wingInset);
        const nostrilEnd = { x: (center.x + base.x) / 2, y: base.y - NOSTRIL_END_HEIGHT };
        return {
            wing: positionShape(WING, edge, direction),
            nostril: [...positionShape(NOSTRIL, center, direction), nostrilEnd],
        };
    });
    const ridge = findRidge(landmarks, sides[1]);
    return { near, far, base, ridge, youth, turn: Math.abs(yaw) };
}

function drawTurnedNose({ near, base, ridge, youth }, pen) {
    return [
        pen.drawLine(near.wing, WEIGHTS.medium),
        pen.drawLine(near.nostril, WEIGHTS.bold),
        pen.drawLine(
            [...ridge.slice(youth > RIDGE.maxYouth ? 3 : 1, BASE_ROW), base],
            WEIGHTS.medium,
            TAPERS.noseRidge,
        ),
    ];
}

export function drawNose(nose, pen) {
    const { near, far, base, ridge, youth, turn } = nose;
    if (turn > MIN_TURNED_YAW) {
        return drawTurnedNose(nose, pen);
    }
    if (pen.detail < MIN_DETAIL.medium + SIMPLE_NOSE.babyDetail * youth) {
        const [start, end] = [near, far].map(({ nostril }) => ({ x: nostril[0].x, y: base.y - SIMPLE_NOSE.height }));
        return [pen.drawLine(createArch(start, end, SIMPLE_NOSE.arch), WEIGHTS.medium)];
    }
    const hasRidge = pen.detail + turn / MIN_TURNED_YAW > MIN_DETAIL.closeUp && youth < RIDGE.maxYouth;
    return [
        pen.drawLine([...near.nostril, base, ...reverseCurve(far.nostril)], WEIGHTS.medium, TAPERS.nostrils),
        pen.drawLine(near.wing, WEIGHTS.medium),
        pen.drawLine(far.wing, WEIGHTS.medium),
        ...(hasRidge ? [pen.drawLine(ridge.slice(1, TIP_ROW), WEIGHTS.fine)] : []),
    ];
}
