import { containsPoint, resampleCurve } from '../../../src/graphics/drawing/curves';
import { taperStroke } from '../../../src/graphics/drawing/taperStroke';

const LINE = resampleCurve(
    [
        { x: 0, y: 0 },
        { x: 100, y: 0 },
    ],
    5,
);

/** Tells whether the stroke has nearly its full width of 10 at its start, middle and end. */
const findFullWidths = (contour) => [1, 50, 99].map((x) => containsPoint([contour], { x, y: 4.5 }));

test('narrows toward both ends', () => {
    expect(findFullWidths(taperStroke(LINE, 10))).toEqual([false, true, false]);
});

test('keeps an end without a taper blunt', () => {
    expect(findFullWidths(taperStroke(LINE, 10, { startTaper: 0 }))).toEqual([true, true, false]);
});
