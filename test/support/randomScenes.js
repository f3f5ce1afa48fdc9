import * as fc from 'fast-check';
import { drawPhoto, formatDisc, runStagesUntil } from './lineArtSteps';

const discArbitrary = fc.record({
    x: fc.integer({ min: 0, max: 120 }),
    y: fc.integer({ min: 0, max: 90 }),
    radius: fc.integer({ min: 15, max: 40 }),
    color: fc.constantFrom('navy', 'crimson', 'gold', 'teal', 'black'),
});

/** Calls `checkResults` with the stages' results, up to the merges, for a few seeded photos of overlapping discs. */
export function checkRandomScenes(checkResults) {
    const property = fc.property(fc.array(discArbitrary, { minLength: 3, maxLength: 6 }), (discs) => {
        const shapes = discs.map(({ x, y, radius, color }) => ({ path: formatDisc(x, y, radius), color }));
        checkResults(runStagesUntil('merges', drawPhoto('white', shapes)));
    });
    fc.assert(property, { seed: 7, numRuns: 4, endOnFailure: true });
}
