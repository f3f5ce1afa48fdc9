import { traceShapes } from '../../../../src/graphics/lineArt/details/traceShapes';
import { drawInkMap, formatDisc, formatRect } from '../../../support/lineArtSteps';

const INK = '#808000';
const INK_BESIDE_OUTLINE = '#8080FF';

test('measures the area of each separate shape', () => {
    const inkMap = drawInkMap([{ path: formatRect(10, 9, 20, 9) + formatRect(50, 9, 10, 30), color: INK }]);

    expect(traceShapes(inkMap).map((shape) => shape.area)).toEqual([180, 300]);
});

test('gives a ring its hole, and a pupil inside it a shape of its own', () => {
    const inkMap = drawInkMap([
        { path: formatDisc(60, 60, 20), color: INK, strokeWidth: 4 },
        { path: formatDisc(60, 60, 6), color: INK },
    ]);

    expect(traceShapes(inkMap).map((shape) => shape.contours.length)).toEqual([2, 1]);
});

test('closes the contour of ink that covers the whole map', () => {
    const [shape] = traceShapes(drawInkMap([{ path: formatRect(0, 0, 240, 180), color: INK }]));

    expect(shape.contours[0]).toHaveLength(2 * (238 + 178));
});

test('leaves ink beside an outline out of the clear area', () => {
    const inkMap = drawInkMap([
        { path: formatRect(10, 9, 20, 9), color: INK },
        { path: formatRect(30, 9, 10, 9), color: INK_BESIDE_OUTLINE },
    ]);

    expect(traceShapes(inkMap)).toMatchObject([{ area: 270, clearArea: 180 }]);
});
