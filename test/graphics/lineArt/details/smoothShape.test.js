import { smoothShape } from '../../../../src/graphics/lineArt/details/smoothShape';
import { traceShapes } from '../../../../src/graphics/lineArt/details/traceShapes';
import { drawInkMap, formatDisc } from '../../../support/lineArtSteps';

/** Returns, for each contour of a ring around 60, 60, the distances of its points from that center. */
function getRingRadii({ radius, strokeWidth, outset }) {
    const inkMap = drawInkMap([{ path: formatDisc(60, 60, radius), color: '#80FF00', strokeWidth }]);
    const contours = smoothShape(traceShapes(inkMap)[0], inkMap, outset);
    return contours.map((points) => points.map(({ x, y }) => Math.hypot(x - 60, y - 60)));
}

const getMaxError = (radii, expectedRadius) => Math.max(...radii.map((radius) => Math.abs(radius - expectedRadius)));

test('follows a circle more closely than the pixel grid', () => {
    const [outerRadii] = getRingRadii({ radius: 20, strokeWidth: 8, outset: 0 });

    expect(getMaxError(outerRadii, 24)).toBeLessThan(0.35);
});

test('widens a ring on both sides by the outset', () => {
    const [outerRadii, innerRadii] = getRingRadii({ radius: 20, strokeWidth: 8, outset: 1 });

    expect(getMaxError(outerRadii, 25)).toBeLessThan(0.35);
    expect(getMaxError(innerRadii, 15)).toBeLessThan(0.35);
});

test('fills a pinhole', () => {
    expect(getRingRadii({ radius: 6, strokeWidth: 9.4, outset: 0 })).toHaveLength(1);
});
