// A mark is one stroke of a Drawing with a `color`: `{ points, width, color }`. Later marks cover earlier ones.
import { splitIntoRuns } from '../../../utilities/math/series';
import { transformInk } from '../../drawing/drawing';
import { formatLineArt } from '../../drawing/formatLineArt';

// Dark enough to survive a photocopier.
export const MARK_COLORS = { ink: '#000000', tracing: '#444444', guide: '#999999', paper: '#FFFFFF' };

// LineArt keeps one decimal, which is too coarse in points.
const UNITS_PER_POINT = 10;

export function createMark(points, width, color = MARK_COLORS.ink) {
    return { points, width, color };
}

export function createRule({ left, right, y }, width, color) {
    return createMark(
        [
            { x: left, y },
            { x: right, y },
        ],
        width,
        color,
    );
}

export function createDot({ x, y }, diameter, color) {
    // Some printers drop a stroke of zero length.
    return createRule({ left: x, right: x + diameter / 50, y }, diameter, color);
}

export function transformMarks(marks, placement) {
    return transformInk({ strokes: marks, fills: [] }, placement).strokes;
}

/** Converts `marks` in points to the layers of a PrintLayout of `pageSize`: one layer per run of one color. */
export function createMarkLayers(marks, { width, height }) {
    const scaledMarks = transformMarks(marks, { scale: UNITS_PER_POINT, x: 0, y: 0 });
    const runs = splitIntoRuns(scaledMarks, ({ color }) => color);
    const size = { width: width * UNITS_PER_POINT, height: height * UNITS_PER_POINT };
    return runs.map((strokes) => ({
        lineArt: formatLineArt({ ...size, strokes, fills: [] }),
        placement: { scale: 1 / UNITS_PER_POINT, x: 0, y: 0 },
        inkColor: strokes[0].color,
    }));
}
