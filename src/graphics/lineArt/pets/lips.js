// The closed mouth: a line down from the nose, from whose end a lip curves away to each side.
import { createRange, findBest, getMean } from '../../../utilities/math/series';
import { interpolateSpline } from '../../drawing/curves';
import { movePoint } from '../../drawing/shapes';
import { fitTemplate } from './headSpace';

// Each range is `[least, most, step]`. Its middle is the usual value.
const DOG_LIPS = { length: [3, 13, 2], width: [14, 24, 2.5], drop: [2, 9, 1.75], chinDepth: 9 };
const CAT_LIPS = { length: [2, 7, 1.25], width: [10, 16, 2], drop: [2.5, 5.5, 1.5], chinDepth: 8 };
const LIP = [
    [0, 0],
    [0.22, 0.68],
    [0.52, 1],
    [0.8, 0.72],
];
const CHIN = [
    [-1.15, 0.4],
    [-0.65, 0.85],
    [0, 1],
    [0.65, 0.85],
    [1.15, 0.4],
];
/** How far a corner of the mouth rises from the lip's lowest point, as a share of the lip's width. */
const SMILE_SHARE = 0.24;
const DEVIATION_COST = 0.012;
const CREASE_WIDTH = 3;

const getDeviation = (value, [least, most]) => ((2 * value - least - most) / (most - least)) ** 2;

export function createLip(start, width, drop) {
    const corner = movePoint(start, width, drop - SMILE_SHARE * Math.abs(width) - 0.25 * drop);
    return [...fitTemplate(LIP, { center: start, radiusX: width, radiusY: drop }), corner];
}

function measureCrease({ getLightness }, lip) {
    const depths = interpolateSpline(lip.slice(0, -1), 3).map(
        ({ x, y }) => (getLightness(x, y - CREASE_WIDTH) + getLightness(x, y + CREASE_WIDTH)) / 2 - getLightness(x, y),
    );
    return getMean(depths);
}

/** Returns the control points of the left and the right lip that follow the darkest crease below the nose. */
export function measureLips(patch, { nose, isCat, turn }) {
    const design = isCat ? CAT_LIPS : DOG_LIPS;
    const candidates = createRange(...design.length).flatMap((length) =>
        createRange(...design.width).flatMap((width) =>
            createRange(...design.drop).map((drop) => {
                const start = movePoint(nose.center, -0.3 * turn * length, nose.radiusY + length);
                return {
                    lips: [-1, 1].map((side) => createLip(start, side * width * Math.max(0.3, 1 - side * turn), drop)),
                    deviation:
                        getDeviation(length, design.length) +
                        getDeviation(width, design.width) +
                        getDeviation(drop, design.drop),
                };
            }),
        ),
    );
    const getScore = ({ lips, deviation }) =>
        getMean(lips.map((lip) => measureCrease(patch, lip))) - DEVIATION_COST * deviation;
    return findBest(candidates, getScore).item.lips;
}

export function drawLipLines({ lips, nose }, pen) {
    return {
        strokes: [{ points: [movePoint(nose.center, 0, nose.radiusY), lips[0][0]], width: 1.3 * pen.width }],
        fills: lips.map((lip) => pen.drawLine(lip, 1.4, [0.9, 1, 1, 0.85, 0.35])),
    };
}

export function drawChin({ lips, isCat }, pen) {
    const [left, right] = lips.map((lip) => lip[2]);
    const center = { x: (left.x + right.x) / 2, y: left.y };
    const chin = fitTemplate(CHIN, {
        center,
        radiusX: right.x - center.x,
        radiusY: (isCat ? CAT_LIPS : DOG_LIPS).chinDepth,
    });
    return { strokes: [], fills: [pen.drawLine(chin, 1.1)] };
}
