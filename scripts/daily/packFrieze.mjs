import { FRIEZE_CELL_WIDTH } from '../../src/graphics/daily/partSizes';
import { intersectInk } from '../../src/graphics/drawing/clipping';
import { interpolatePoints } from '../../src/graphics/drawing/curves';
import { createClearanceField } from './clearance.mjs';
import { measureInk, packInk, roundToTenth } from './packInk.mjs';
import { drawShape, joinShapes, mapRange, moveShape } from './shapes.mjs';

const HALF_WIDTH = FRIEZE_CELL_WIDTH / 2;
const TOLERANCE = 0.06;
/** A longer segment would show as a straight line after the cell is bent. */
const MAX_SEGMENT_WIDTH = 6;
const MIN_SLOT_RADIUS = 10;
/** Relative to a cell, lines are thin in a large ring and thick in a small one, where they can split a region. */
const RELATIVE_LINE_WIDTHS = [1.5, 4, 8];

const drawBounds = (halfWidth, height) => drawShape(`M${-halfWidth} 0V${-height}H${halfWidth}V0Z`, 0);

const subdivideCurve = (points) =>
    points.flatMap((end, index) => {
        const start = points[index - 1] ?? end;
        const count = Math.max(1, Math.ceil(Math.abs(end.x - start.x) / MAX_SEGMENT_WIDTH));
        return mapRange(count, (step) => interpolatePoints(start, end, (step + 1) / count));
    });

/** Returns the `[y, radius]` of the regions of `cellCount` boxed cells that no other is both lower and smaller than. */
function measureGaps(cell, height, cellCount) {
    const cells = mapRange(cellCount, (index) => moveShape(cell, (2 * index + 1 - cellCount) * HALF_WIDTH, 0));
    const { ink } = moveShape(joinShapes(cells, drawBounds(cellCount * HALF_WIDTH, height)), 0, height / 2);
    const size = { width: cellCount * FRIEZE_CELL_WIDTH + 20, height: height + 20 };
    const gaps = RELATIVE_LINE_WIDTHS.flatMap((width) =>
        measureInk({ ...ink, strokes: ink.strokes.map((stroke) => ({ ...stroke, width })) }, size)
            .filter((region) => region.listPoints().some(({ x }) => Math.abs(x) < HALF_WIDTH))
            .map(({ y, radius }) => [Math.round(y - height / 2), roundToTenth(radius + width / 2)]),
    ).sort((first, second) => first[1] - second[1]);
    return gaps.filter(([y], index) => gaps.slice(0, index).every(([smallerY]) => smallerY < y));
}

/** Returns the largest empty circle whose center has the given `x`. */
function findSlot(getClearance, height, x) {
    const circles = mapRange(height, (index) => ({ x, y: -index, radius: getClearance({ x, y: -index }) }));
    const radius = Math.max(...circles.map((circle) => circle.radius));
    const largestCircles = circles.filter((circle) => circle.radius > radius - 0.1);
    return { ...largestCircles[Math.floor(largestCircles.length / 2)], radius: roundToTenth(radius) };
}

/** `gaps` limit how small a closed ring of the frieze can be, and `walledGaps` a row that ends at the frame. */
export function packFrieze({ kind, height, layer }) {
    const visibleInk = { ...layer.ink, strokes: layer.ink.strokes.filter(({ width }) => width > 0) };
    // The offset keeps a line between two cells in exactly one of them.
    const ink = intersectInk(visibleInk, moveShape(drawBounds(HALF_WIDTH, height + 1), 0.1, 0).cover);
    const centerLines = [...visibleInk.strokes, ...drawBounds(3 * HALF_WIDTH, height).ink.strokes].map((stroke) => ({
        ...stroke,
        width: 0,
    }));
    return {
        kind,
        height,
        ink: packInk(ink, TOLERANCE, subdivideCurve),
        gaps: measureGaps({ ink, cover: [] }, height, 3),
        walledGaps: measureGaps({ ink, cover: [] }, height, 1),
        slots: [0, HALF_WIDTH]
            .map((x) => findSlot(createClearanceField(centerLines), height, x))
            .filter(({ radius }) => radius >= MIN_SLOT_RADIUS),
    };
}
