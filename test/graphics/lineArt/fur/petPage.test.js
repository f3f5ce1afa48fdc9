import * as fc from 'fast-check';
import { createEllipse } from '../../../../src/graphics/drawing/shapes';
import { FILTER_PRESETS } from '../../../../src/utilities/create/filterPresets';
import { createRange } from '../../../../src/utilities/math/series';
import { convertPicture, createWholePicture, drawPhoto, formatDisc } from '../../../support/lineArtSteps';
import { labelPaperAreas } from '../../../support/paperAreas';

const SIZE = { width: 160, height: 160 };
const FURROWS = createRange(15, 145, 13).map((x) => ({
    path: `M${x} 70v80`,
    color: '#805020',
    strokeWidth: 3,
    blur: 1,
}));
const HAIRS = createRange(0, 160, 3).map((x) => ({ path: `M${x} 0v160`, color: '#B87838', strokeWidth: 1 }));
const DOG = {
    eyes: [
        { x: 1090, y: 500 },
        { x: 1390, y: 500 },
    ],
    nose: { x: 1240, y: 700 },
    size: 280,
    angle: 0,
    isCat: false,
};

const createPicture = (pet, shapes) => ({
    ...createWholePicture(drawPhoto('#C08040', shapes, SIZE)),
    silhouette: [createEllipse({ x: 1240, y: 1240 }, 1150, 1150, 90)],
    hasBackground: false,
    pets: [pet],
});

const isOnBody = ({ x, y }) => y > 1100 && y < 2200 && Math.abs(x - 1240) < 700;
const countBodyStrokes = ({ drawing }) => drawing.fills.filter(([contour]) => isOnBody(contour[0])).length;

test('draws no fur on an even coat', async () => {
    expect(countBodyStrokes(await convertPicture(createPicture(DOG, [])))).toBe(0);
});

test('outlines a white bib in a long coat so that it holds a fill', async () => {
    const bib = { path: formatDisc(80, 112, 24), color: 'white', blur: 1 };

    const { drawing } = await convertPicture(createPicture(DOG, [...HAIRS, bib]));

    const { getLabel } = labelPaperAreas(drawing);
    expect(getLabel({ x: 1240, y: 1730 })).not.toBe(getLabel({ x: 400, y: 1240 }));
});

test('draws more of a coat’s furrows at Detailed than at Simple', async () => {
    // The model has looked, and found no boundary along the furrows.
    const picture = { ...createPicture(DOG, FURROWS), boundaries: drawPhoto('#141414') };

    const simple = await convertPicture(picture, FILTER_PRESETS.simple);
    const detailed = await convertPicture(picture, FILTER_PRESETS.detailed);

    expect(countBodyStrokes(detailed)).toBeGreaterThan(countBodyStrokes(simple));
});

test('draws finite points wherever the detector puts a face', async () => {
    const point = fc.record({ x: fc.integer({ min: 0, max: 2480 }), y: fc.integer({ min: 0, max: 2480 }) });
    const pets = fc.record({
        nose: fc.oneof(point, fc.constant(DOG.nose)),
        eyes: fc.constantFrom(DOG.eyes, DOG.eyes.slice(1)),
        size: fc.integer({ min: 20, max: 1200 }),
        angle: fc.integer({ min: -90, max: 90 }),
        isCat: fc.boolean(),
    });
    async function hasFinitePoints(pet) {
        const { strokes, fills } = (await convertPicture(createPicture(pet, FURROWS))).drawing;
        return [...strokes.flatMap(({ points }) => points), ...fills.flat(2)].every(({ x, y }) =>
            Number.isFinite(x + y),
        );
    }

    await fc.assert(fc.asyncProperty(pets, hasFinitePoints), { seed: 12, numRuns: 8, endOnFailure: true });
});
