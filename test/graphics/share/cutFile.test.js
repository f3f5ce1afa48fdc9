import { Resvg } from '@resvg/resvg-js';
import * as fc from 'fast-check';
import { getBounds, getSignedArea } from '../../../src/graphics/drawing/curves';
import { formatPolyline } from '../../../src/graphics/drawing/formatLineArt';
import { countPieces, createCutShape, UNITS_PER_MM, weldLines } from '../../../src/graphics/share/cutShape';
import { formatCutSvg } from '../../../src/graphics/share/cutSvg';
import { createRaster, isInk } from '../../support/readPdf';

const SQUARE = 'M500 800H1300V1600H500Z';
const LINES = { style: 'lines', hasFrame: false };
const SILHOUETTE = { style: 'silhouette', hasFrame: false };

function cutStrokes(path, options) {
    return createCutShape(
        weldLines({ width: 1754, height: 2480, strokes: [{ path, width: 10 }], fills: [] }, options.layout),
        options,
    );
}

/** Tells whether the shape's SVG is filled at a position given in fractions of its size. */
function isFilledAt(shape, x, y) {
    const renderOptions = { background: 'white', font: { loadSystemFonts: false } };
    const { pixels, width, height } = new Resvg(formatCutSvg(shape, 'Shape'), renderOptions).render();
    return isInk(createRaster({ data: pixels, width, height }).getPixel(Math.floor(x * width), Math.floor(y * height)));
}

const points = fc.record({ x: fc.integer({ min: -50, max: 1800 }), y: fc.integer({ min: -50, max: 2530 }) });
const randomShapes = fc
    .tuple(
        fc.array(fc.array(points, { minLength: 2, maxLength: 5 }), { minLength: 1 }),
        fc.constantFrom('lines', 'silhouette'),
    )
    .map(([lines, style]) => cutStrokes(lines.map((line) => formatPolyline(line)).join(''), { style, hasFrame: true }));

test('writes closed, filled paths and no strokes', () => {
    const svg = formatCutSvg(cutStrokes('M500 800L1300 1600', LINES), 'Line');

    expect(svg.match(/<path [^>]*>/g)).toEqual([
        expect.stringMatching(/^<path fill="#000000" fill-rule="evenodd" d="(M[^MZ]+Z)+"\/>$/),
    ]);
});

test('gives the SVG its real size', () => {
    expect(formatCutSvg({ width: 1240, height: 2480, contours: [] }, 'Page')).toContain(
        'width="140.00mm" height="280.00mm"',
    );
});

test('keeps a title with markup as text', () => {
    expect(formatCutSvg({ width: 1, height: 1, contours: [] }, 'Zoë & </title>')).toContain(
        '<title>Zoë &amp; &lt;/title&gt;</title>',
    );
});

test('turns a stroke into a filled band', () => {
    const shape = cutStrokes(SQUARE, LINES);

    expect([isFilledAt(shape, 0.018, 0.5), isFilledAt(shape, 0.5, 0.5)]).toEqual([true, false]);
});

test('welds crossing strokes into one contour', () => {
    expect(cutStrokes('M500 800L1300 1600M1300 800L500 1600', LINES).contours).toHaveLength(1);
});

test('welds a line that leaves the page to the frame', () => {
    expect(countPieces(cutStrokes('M0 1200H900', { ...LINES, hasFrame: true }))).toBe(1);
});

test.each([
    [
        'the rounded frame',
        'M138 63H1616A75 75 0 0 1 1691 138V2342A75 75 0 0 1 1616 2417H138A75 75 0 0 1 63 2342V138A75 75 0 0 1 138 63Z',
    ],
    ['a frame along the edge', 'M0 0H1754V2480H0Z'],
    ['a speck', 'M900 900h2'],
])('leaves nothing of %s', (_, path) => {
    expect(cutStrokes(path, LINES)).toBeNull();
});

test('fills a closed outline in a silhouette', () => {
    expect(isFilledAt(cutStrokes(SQUARE, SILHOUETTE), 0.5, 0.5)).toBe(true);
});

test('leaves a whisker off a silhouette', () => {
    expect(cutStrokes(`${SQUARE}M1300 1200H1600`, SILHOUETTE).width).toBeLessThan(840);
});

describe('a photo page', () => {
    const layout = {
        frame: { left: 63, top: 600, right: 1691, bottom: 1800 },
        subjectRegion: [
            [
                { x: 0, y: 1900 },
                { x: 0, y: 1500 },
                { x: 877, y: 700 },
                { x: 1754, y: 1500 },
                { x: 1754, y: 1900 },
            ],
        ],
    };

    test('has the silhouette of its subject, also where the frame cuts it', () => {
        const shape = cutStrokes(SQUARE, { ...SILHOUETTE, layout });

        expect([isFilledAt(shape, 0.05, 0.9), isFilledAt(shape, 0.1, 0.1)]).toEqual([true, false]);
    });

    test('loses a frame that is smaller than the page', () => {
        expect(cutStrokes('M63 600H1691V1800H63Z', { ...LINES, layout })).toBeNull();
    });
});

test('keeps any shape inside its view box', () => {
    const property = fc.property(randomShapes, ({ width, height, contours }) => {
        const { left, top, right, bottom } = getBounds(contours.flat());

        expect(Math.min(left, top, width - right, height - bottom)).toBeGreaterThan(0);
    });
    fc.assert(property, { seed: 1, numRuns: 20 });
});

test('leaves no piece or hole under 3 mm²', () => {
    const property = fc.property(randomShapes, ({ contours }) => {
        const areas = contours.map((contour) => Math.abs(getSignedArea(contour)) / UNITS_PER_MM ** 2);

        expect(Math.min(...areas)).toBeGreaterThanOrEqual(3);
    });
    fc.assert(property, { seed: 1, numRuns: 20 });
});
