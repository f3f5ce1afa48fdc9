import { eraseLines } from '../../../src/graphics/lineArt/eraseLines';
import { renderInkRows } from '../../support/lineArtSteps';

const LINE_ART = {
    width: 480,
    height: 360,
    strokes: [{ path: 'M0 100L480 100M0 300Q240 340 480 300', width: 4 }],
    fills: ['M100 180L300 180L300 220L100 220Z'],
};

const eraseAt = (radius, ...points) => eraseLines(LINE_ART, [{ radius, points }]);
const getInkRuns = (lineArt, y) =>
    [...renderInkRows(lineArt)[y].matchAll(/#+/g)].map((match) => [match.index, match.index + match[0].length]);

test('cuts a line where a rub crosses it', () => {
    const lineArt = eraseAt(20, { x: 200, y: 60 }, { x: 200, y: 140 });

    expect(getInkRuns(lineArt, 100)).toEqual([
        [0, 182],
        [218, 480],
    ]);
});

test('cuts a hole into a filled shape under a tap', () => {
    expect(getInkRuns(eraseAt(10, { x: 200, y: 200 }), 200)).toEqual([
        [100, 190],
        [210, 300],
    ]);
});

test('removes a shape that is rubbed out whole', () => {
    expect(eraseAt(40, { x: 100, y: 200 }, { x: 300, y: 200 }).fills).toEqual([]);
});

test('keeps the curves of a line that the rub does not come near', () => {
    expect(eraseAt(20, { x: 200, y: 100 }).strokes[0].path).toContain('M0 300Q240 340 480 300');
});
