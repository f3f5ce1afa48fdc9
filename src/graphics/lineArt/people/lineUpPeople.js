// A redrawn body is smaller than the real one, and lacks what it sat or leaned on. People therefore stand side by side on
// one line.
import { getMedian } from '../../../utilities/math/series';
import { getBounds, resampleCurve } from '../../drawing/curves';
import { movePoint } from '../../drawing/shapes';
import { createFaceSpace } from '../featureKit/faceSpace';
import { listCoverPoints, placeFigure } from './figure';

// In the units of a head.
const GAP = 12;
const ROW_HEIGHT = 16;
/** How much larger the space of a person is than that of a pet beside them. */
const SCALE_BESIDE_PET = 1.3;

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

/** Returns how far the figure `right` must move to stand clear of `left`. */
function measureOverlap(left, right) {
    const [leftRows, rightRows] = [measureRows(left, 1), measureRows(right, -1)];
    const overlaps = [...leftRows].flatMap(([row, x]) =>
        [-1, 0, 1].map((step) => x - (rightRows.get(row + step) ?? Infinity)),
    );
    return GAP + Math.max(...overlaps);
}

function locateRow(figures, heads, { pets: [pet], silhouette: petRegion }) {
    const { origin } = heads[0].space;
    if (!pet) {
        // The first face stays where the photo has it.
        const scale = getMedian(heads.map(({ space }) => space.scale));
        const [{ x, y }] = figures[0].layers.find(({ axis }) => axis).axis;
        return { origin: movePoint(origin, -scale * x, -scale * y), scale };
    }
    const scale = SCALE_BESIDE_PET * pet.space.scale;
    const [row, { left, right, bottom }] = [figures.flatMap(listCoverPoints), petRegion.flat()].map(getBounds);
    const x = origin.x > pet.space.origin.x ? right + scale * (GAP - row.left) : left - scale * (GAP + row.right);
    return { origin: { x, y: bottom }, scale };
}

/** Returns the `figures` of `plans` standing on y = 0, and the `space` that puts them beside any redrawn pets. */
export function lineUpPeople(looseFigures, plans, companions) {
    const figures = [];
    looseFigures.forEach((looseFigure, index) => {
        const figure = placeFigure(looseFigure, { y: -getBounds(listCoverPoints(looseFigure)).bottom });
        const neighbor = figures[index - 1];
        const measureShift = () =>
            plans[index]?.gestures[0].isLinked
                ? neighbor.palms[1].x - figure.palms[0].x
                : measureOverlap(neighbor, figure);
        figures.push(neighbor ? placeFigure(figure, { x: measureShift() }) : figure);
    });
    const heads = plans.map(({ person }) => person.head);
    return { figures, space: createFaceSpace({ ...locateRow(figures, heads, companions), down: { x: 0, y: 1 } }) };
}
