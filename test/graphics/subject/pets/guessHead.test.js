import * as fc from 'fast-check';
import { containsPoint } from '../../../../src/graphics/drawing/curves';
import { createEllipse } from '../../../../src/graphics/drawing/shapes';
import { guessHead } from '../../../../src/graphics/subject/pets/guessHead';

test('puts the face into the highest part of the silhouette', () => {
    const body = createEllipse({ x: 500, y: 700 }, 350, 150);

    fc.assert(
        fc.property(fc.integer({ min: 200, max: 800 }), (x) => {
            const head = createEllipse({ x, y: 380 }, 160, 160);

            const { eyes, nose } = guessHead([body, head], 'dog');

            expect([...eyes, nose].map((point) => containsPoint([head], point))).toEqual([true, true, true]);
        }),
        { seed: 12, numRuns: 20 },
    );
});
