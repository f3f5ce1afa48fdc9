import * as fc from 'fast-check';
import { createPrintLayout } from '../../../src/graphics/print/printLayout';

const edge = fc.integer({ min: 50, max: 6000 });
const printOptions = fc.record({
    paper: fc.constantFrom('a4', 'letter'),
    pagesPerSheet: fc.constantFrom(1, 2),
    hasNameLine: fc.boolean(),
    isPortraitOnly: fc.boolean(),
});

test('places any page so that its smallest margin is 24 pt', () => {
    const property = fc.property(fc.record({ width: edge, height: edge }), printOptions, (lineArt, options) => {
        const { width, height, layers } = createPrintLayout({ lineArt }, options);

        const { x, y, scale } = layers[0].placement;
        const [right, bottom] = [x + scale * lineArt.width, y + scale * lineArt.height];
        expect(Math.min(x, y, width - right, height - bottom)).toBeCloseTo(24);
    });
    fc.assert(property, { seed: 1 });
});

test('starts a tall page below the name line', () => {
    const { layers } = createPrintLayout({ lineArt: { width: 100, height: 400 } }, { paper: 'a4', hasNameLine: true });

    expect(layers[0].placement.y).toBe(60);
});

test('turns the paper for a landscape page', () => {
    const layout = createPrintLayout({ lineArt: { width: 400, height: 300 } }, { paper: 'a4' });

    expect(layout).toMatchObject({ width: 842, height: 595 });
});
