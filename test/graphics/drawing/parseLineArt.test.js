import { formatLineArt } from '../../../src/graphics/drawing/formatLineArt';
import { parseLineArt, parsePath } from '../../../src/graphics/drawing/parseLineArt';

test('parses relative, horizontal and vertical commands', () => {
    expect(parsePath('M10 20h30V50zm5 5l1 2', 0.1)).toEqual([
        {
            points: [
                { x: 10, y: 20 },
                { x: 40, y: 20 },
                { x: 40, y: 50 },
            ],
            isClosed: true,
        },
        {
            points: [
                { x: 15, y: 25 },
                { x: 16, y: 27 },
            ],
            isClosed: false,
        },
    ]);
});

test('flattens a circular arc within the tolerance', () => {
    const [{ points }] = parsePath('M100 0A100 100 0 0 1 -100 0', 0.2);

    const chordRadii = points
        .slice(1)
        .map(({ x, y }, index) => Math.hypot(x + points[index].x, y + points[index].y) / 2);

    expect(Math.min(...chordRadii)).toBeGreaterThan(99.8);
});

test('flattens a quadratic curve through its apex', () => {
    const [{ points }] = parsePath('M0 0Q50 100 100 0', 0.01);

    expect(Math.max(...points.map(({ y }) => y))).toBeCloseTo(50, 1);
});

test('is the inverse of formatLineArt', () => {
    const lineArt = {
        width: 100,
        height: 80,
        strokes: [{ path: 'M0 0L10.5 10M20 20L30 20L30 30Z', width: 4 }],
        fills: ['M1 1L9 1L9 9Z'],
        shading: { jpeg: 'AAAA', rect: { x: 0, y: 0, width: 100, height: 80 }, clipPath: 'M0 0L50 0L50 50Z' },
    };

    expect(formatLineArt(parseLineArt(lineArt))).toEqual(lineArt);
});
