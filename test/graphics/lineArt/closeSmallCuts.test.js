import * as fc from 'fast-check';
import { intersectContours } from '../../../src/graphics/drawing/clipping';
import { getBounds } from '../../../src/graphics/drawing/curves';
import { createEllipse } from '../../../src/graphics/drawing/shapes';
import { closeSmallCuts } from '../../../src/graphics/lineArt/closeSmallCuts';
import { getCorners } from '../../../src/graphics/photo/rects';
import { findCutEdges } from '../../../src/graphics/subject/findCutEdges';

const SIZE = { width: 2480, height: 2480 };
const NO_CUT_EDGES = { left: false, top: false, right: false, bottom: false };

function closeTop(contour, canComplete = true) {
    const silhouette = intersectContours([contour], [getCorners({ x: 0, y: 0, ...SIZE })]);
    return closeSmallCuts({ silhouette, picture: { ...SIZE, canComplete }, pets: [], anatomy: {} });
}

const createHead = (top) => createEllipse({ x: 1240, y: top + 600 }, 600, 600, 200);

test('completes a head that the top of the photo just clips', () => {
    fc.assert(
        fc.property(fc.integer({ min: -120, max: -30 }), (top) => {
            const silhouette = closeTop(createHead(top));

            // The cap is flatter than the circle that it completes.
            expect(getBounds(silhouette.flat()).top / top).toBeGreaterThan(0.6);
            expect(getBounds(silhouette.flat()).top / top).toBeLessThan(1);
        }),
        { seed: 1, numRuns: 25 },
    );
});

test('a completed side no longer counts as cut', () => {
    expect(findCutEdges(closeTop(createHead(-60)), SIZE)).toEqual(NO_CUT_EDGES);
});

test.each([
    ['half a head', createHead(-600)],
    ['an arm', getCorners({ x: 1000, y: -500, width: 200, height: 1500 })],
])('leaves the cut through %s', (_, contour) => {
    expect(findCutEdges(closeTop(contour), SIZE)).toEqual({ ...NO_CUT_EDGES, top: true });
});

test('leaves a manual crop as it is', () => {
    expect(getBounds(closeTop(createHead(-60), false).flat()).top).toBe(0);
});
