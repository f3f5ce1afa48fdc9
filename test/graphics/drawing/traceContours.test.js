import { getBounds, getSignedArea } from '../../../src/graphics/drawing/curves';
import { traceContours } from '../../../src/graphics/drawing/traceContours';

const createMap = (...rows) => ({
    width: rows[0].length,
    height: rows.length,
    data: Array.from(rows.join(''), Number),
});

test('runs the other way around a hole', () => {
    const contours = traceContours(createMap('888', '808', '888'), 4);

    expect(contours.map((contour) => Math.sign(getSignedArea(contour)))).toEqual([1, -1]);
});

test('places the contour between pixels by their values', () => {
    const [contour] = traceContours(createMap('000', '080', '000'), 2);

    expect(getBounds(contour)).toEqual({ left: 0.75, top: 0.75, right: 2.25, bottom: 2.25 });
});
