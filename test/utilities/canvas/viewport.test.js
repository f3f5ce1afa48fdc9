import * as fc from 'fast-check';
import {
    getFitViewport,
    getPagePoint,
    getPageTransform,
    applyPinch,
    measurePinch,
} from '../../../src/utilities/canvas/viewport';

const LAYOUT = { viewSize: { width: 440, height: 700 }, pageSize: { width: 1600, height: 2000 } };
const FIT_VIEWPORT = getFitViewport(LAYOUT.pageSize);
const CENTER_PINCH = { x: 220, y: 350, span: 1 };

function panBy(viewport, { x, y }) {
    return applyPinch(LAYOUT, viewport, CENTER_PINCH, { x: 220 + x, y: 350 + y, span: 1 });
}

function zoomAboutCenter(viewport, factor) {
    return applyPinch(LAYOUT, viewport, CENTER_PINCH, { ...CENTER_PINCH, span: factor });
}

test('measures the midpoint and span of two touches', () => {
    expect(
        measurePinch([
            { x: 0, y: 0 },
            { x: 30, y: 40 },
        ]),
    ).toEqual({ x: 15, y: 20, span: 50 });
});

test('centers the fitted page inside a margin', () => {
    expect(getPageTransform(LAYOUT, FIT_VIEWPORT)).toEqual({ x: 20, y: 100, scale: 0.25 });
});

test('keeps the page pixel between the fingers in place', () => {
    const focalPointArbitrary = fc.record({
        x: fc.integer({ min: 20, max: 420 }),
        y: fc.integer({ min: 100, max: 600 }),
    });

    const property = fc.property(
        focalPointArbitrary,
        fc.double({ min: 1, max: 12, noNaN: true }),
        (focalPoint, factor) => {
            const viewport = applyPinch(
                LAYOUT,
                FIT_VIEWPORT,
                { ...focalPoint, span: 1 },
                { ...focalPoint, span: factor },
            );

            const pagePoint = getPagePoint(getPageTransform(LAYOUT, viewport), focalPoint);
            expect(pagePoint.x).toBeCloseTo((focalPoint.x - 20) * 4);
            expect(pagePoint.y).toBeCloseTo((focalPoint.y - 100) * 4);
        },
    );

    fc.assert(property, { seed: 1 });
});

test.each([
    [0.2, 1],
    [30, 8],
])('limits a pinch by the factor %d to the zoom %d', (factor, expectedZoom) => {
    expect(zoomAboutCenter(FIT_VIEWPORT, factor).zoom).toBe(expectedZoom);
});

test('moves a zoomed page with the fingers', () => {
    const viewport = panBy(zoomAboutCenter(FIT_VIEWPORT, 4), { x: 30, y: -10 });

    expect(viewport).toEqual({ zoom: 4, centerX: 770, centerY: 1010 });
});

test('stops a pan with the edge of the page in view', () => {
    const viewport = panBy(zoomAboutCenter(FIT_VIEWPORT, 4), { x: 9000, y: 0 });

    expect(getPageTransform(LAYOUT, viewport).x).toBe(92);
});

test('returns to the fitted page when pinched all the way out', () => {
    const pannedViewport = panBy(zoomAboutCenter(FIT_VIEWPORT, 4), { x: 300, y: 300 });

    expect(zoomAboutCenter(pannedViewport, 0.1)).toEqual(FIT_VIEWPORT);
});
