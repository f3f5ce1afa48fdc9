// A redrawn body is smaller than the real one, and lacks what it sat or leaned on. People and pets therefore stand side
// by side on one line.
import { getBounds, resampleCurve } from '../../drawing/curves';
import { listCoverPoints, placeFigure } from './figure';

// In the units of a head.
const GAP = 12;
const ROW_HEIGHT = 16;

/** Returns the rightmost x in each row of a figure if `side` is 1, and the leftmost if it is -1. */
function measureRows({ layers }, side) {
    const rows = new Map();
    for (const { x, y } of layers.flatMap(({ cover }) =>
        cover.flatMap((contour) => resampleCurve(contour, GAP, true)),
    )) {
        const row = Math.round(y / ROW_HEIGHT);
        rows.set(row, side * Math.max(side * x, side * (rows.get(row) ?? x)));
    }
    return rows;
}

/** Returns how far the figure `right` must move to only touch `left`. */
export function measureOverlap(left, right) {
    const [leftRows, rightRows] = [measureRows(left, 1), measureRows(right, -1)];
    const overlaps = [...leftRows].flatMap(([row, x]) =>
        [-1, 0, 1].map((step) => x - (rightRows.get(row + step) ?? Infinity)),
    );
    return Math.max(...overlaps);
}

/** Returns `looseFigures` standing on y = 0. One that `isLinked` holds the hand of the one before it. */
export function lineUpFigures(looseFigures) {
    const figures = [];
    looseFigures.forEach((looseFigure, index) => {
        const figure = placeFigure(looseFigure, { y: -getBounds(listCoverPoints(looseFigure)).bottom });
        const neighbor = figures[index - 1];
        const measureShift = () =>
            looseFigure.isLinked ? neighbor.palms[1].x - figure.palms[0].x : GAP + measureOverlap(neighbor, figure);
        figures.push(neighbor ? placeFigure(figure, { x: measureShift() }) : figure);
    });
    return figures;
}
