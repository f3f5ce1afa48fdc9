import { getBounds, getLength } from '../../../src/graphics/drawing/curves';
import { parseLineArt } from '../../../src/graphics/drawing/parseLineArt';
import { applyLineEdits } from '../../../src/graphics/editing/applyLineEdits';
import repeatedPointCase from './repeatedPointCase.json';

const createDrawing = (path) => parseLineArt({ width: 1000, height: 1000, strokes: [{ path, width: 20 }], fills: [] });
const createEdit = (tool, radius, ...xValues) => ({ tool, radius, points: xValues.map((x) => ({ x, y: 500 })) });

const BLANK_PAGE = createDrawing('');
const HORIZONTAL_LINE = createDrawing('M100 500H900');

/** Returns the horizontal extent of each stroke's ink, round caps included, from left to right. */
function listInkSpans({ strokes }) {
    return strokes
        .map(({ points, width }) => {
            const { left, right } = getBounds(points);
            return [Math.round(left - width / 2), Math.round(right + width / 2)];
        })
        .sort((first, second) => first[0] - second[0]);
}

test('an eraser narrower than the line leaves a gap of its own width', () => {
    const drawing = applyLineEdits(HORIZONTAL_LINE, [createEdit('eraser', 6, 500)]);

    expect(listInkSpans(drawing)).toEqual([
        [90, 494],
        [506, 910],
    ]);
});

test('the eraser removes an earlier pen stroke', () => {
    const drawing = applyLineEdits(BLANK_PAGE, [createEdit('pen', 5, 200, 800), createEdit('eraser', 50, 800)]);

    expect(listInkSpans(drawing)).toEqual([[195, 750]]);
});

test('the pen draws over an earlier erasure', () => {
    const drawing = applyLineEdits(BLANK_PAGE, [createEdit('eraser', 50, 800), createEdit('pen', 5, 200, 800)]);

    expect(listInkSpans(drawing)).toEqual([[195, 805]]);
});

test('the eraser does not cut the frame', () => {
    const frame = { left: 60, top: 60, right: 940, bottom: 940 };
    const framedPage = createDrawing('M60 200V800');

    const { strokes } = applyLineEdits(framedPage, [createEdit('eraser', 50, 60)], frame);

    expect(strokes.map(({ points }) => getLength(points))).toEqual([600]);
});

test('the pen ends at the frame', () => {
    const frame = { left: 60, top: 60, right: 940, bottom: 940 };

    const drawing = applyLineEdits(BLANK_PAGE, [createEdit('pen', 5, 500, 1200)], frame);

    expect(listInkSpans(drawing)).toEqual([[495, 941]]);
});

describe('a traced line that repeats a point', () => {
    const drawing = parseLineArt(repeatedPointCase.lineArt);

    test('stays whole when the eraser passes beside it', () => {
        const { strokes } = applyLineEdits(drawing, [{ tool: 'eraser', ...repeatedPointCase.erasures[0] }]);

        expect(strokes.map(({ points }) => Math.round(getLength(points)))).toEqual([698]);
    });

    test('is cut in two by a tap', () => {
        const { points } = drawing.strokes[0];
        const tap = { tool: 'eraser', radius: 30, points: [points[Math.floor(points.length / 2)]] };

        expect(applyLineEdits(drawing, [tap]).strokes).toHaveLength(2);
    });
});
