import { fitTemplate } from './headSpace';

/** The whiskers on the right, from the nose's center. */
const WHISKERS = [
    [
        [19, 0],
        [35, -3],
        [52, -2.5],
    ],
    [
        [22, 5],
        [37, 6],
        [52, 10],
    ],
    [
        [20, 10],
        [33, 14],
        [45, 20],
    ],
];

export function drawWhiskers({ nose, turn, isProfile }, pen) {
    const sides = isProfile ? [-Math.sign(turn)] : [-1, 1];
    const whiskers = sides.flatMap((side) =>
        WHISKERS.map((template) =>
            fitTemplate(template, { center: nose.center, radiusX: side * (1 - 0.5 * side * turn), radiusY: 1 }),
        ),
    );
    return { strokes: [], fills: whiskers.map((points) => pen.drawLine(points, 0.8, [0.7, 1, 0.8, 0.3])) };
}
