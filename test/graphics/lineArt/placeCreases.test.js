import { placeCreases } from '../../../src/graphics/lineArt/creases/placeCreases';
import { createLineLayout } from '../../../src/graphics/lineArt/layout/lineLayout';
import { createLine, getEnds, SIZE } from './lineSteps';

const STRIPE = { line: createLine([100, 50], [100, 150]), isStripe: true, score: 5 };

/** Returns the strokes for `crease` inside a square from 10 to 190, whose texture has `amplitude` (0-255). */
function placeInSquare(crease, amplitude = 0) {
    const layout = createLineLayout({ size: SIZE, isInMask: () => true, isCleared: () => false });
    layout.addLine(createLine([10, 10], [190, 10], [190, 190], [10, 190], [10, 10]));
    const textureMap = { width: 50, height: 50, data: new Array(2500).fill([128, 128, amplitude, 255]).flat() };
    const results = { creases: [crease], textureMap, subjectKind: 'angularObject' };
    return placeCreases(layout, results, { scoreFactor: 1, spacingFactor: 1 });
}

test('fills a ribbed area with evenly spaced stripes', () => {
    const columns = placeInSquare(STRIPE, 220).map(({ line }) => getEnds(line)[0][0]);

    expect(columns.sort((first, second) => first - second)).toEqual([35, 51, 68, 84, 100, 116, 132, 149, 165]);
});

test('runs every stripe from line to line', () => {
    const rows = placeInSquare(STRIPE, 220).flatMap(({ line }) => getEnds(line).map(([, y]) => y));

    expect(new Set(rows)).toEqual(new Set([10, 190]));
});

test('draws no stripe in a smooth area', () => {
    expect(placeInSquare(STRIPE, 40)).toEqual([]);
});

test('drops a short fold that meets no line', () => {
    expect(placeInSquare({ line: createLine([100, 80], [100, 120]), isStripe: false, score: 5 })).toEqual([]);
});

test('joins only one end of a fold', () => {
    const [{ isJoined }] = placeInSquare({ line: createLine([100, 20], [100, 180]), isStripe: false, score: 5 });

    expect(isJoined).toEqual([true, false]);
});
