import * as fc from 'fast-check';
import { createEllipse } from '../../../../src/graphics/drawing/shapes';
import { BREEDS } from '../../../../src/graphics/subject/classes/breeds';
import { FILTER_PRESETS } from '../../../../src/utilities/create/filterPresets';
import { createRange } from '../../../../src/utilities/math/series';
import { convertPicture, createWholePicture, drawPhoto } from '../../../support/lineArtSteps';
import { DOG_BREED, PLAIN_TRAITS } from '../pets/breeds';

const SIZE = { width: 160, height: 160 };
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
    eyeEvidences: [4, 4],
    traits: PLAIN_TRAITS,
    breed: { ...DOG_BREED, coat: 'long' },
};

const createPicture = (pet, shapes) => ({
    ...createWholePicture(drawPhoto('#C08040', shapes, SIZE)),
    silhouette: [createEllipse({ x: 1240, y: 1240 }, 1150, 1150, 90)],
    hasBackground: false,
    cutEdges: {},
    pets: [pet],
});

const isOnBody = ({ x, y }) => y > 1100 && y < 2200 && Math.abs(x - 1240) < 700;
const countBodyStrokes = ({ drawing }) => drawing.fills.filter(([contour]) => isOnBody(contour[0])).length;

test('draws more locks of a long coat at Detailed than at Simple', async () => {
    const picture = createPicture(DOG, HAIRS);

    const simple = await convertPicture(picture, FILTER_PRESETS.simple);
    const detailed = await convertPicture(picture, FILTER_PRESETS.detailed);

    expect(countBodyStrokes(detailed)).toBeGreaterThan(countBodyStrokes(simple));
});

test('covers a short coat with fine fur at Detailed', async () => {
    const picture = createPicture({ ...DOG, breed: DOG_BREED }, []);

    const standard = await convertPicture(picture, FILTER_PRESETS.standard);
    const detailed = await convertPicture(picture, FILTER_PRESETS.detailed);

    expect(countBodyStrokes(detailed)).toBeGreaterThan(countBodyStrokes(standard) + 15);
});

test('draws finite points wherever the detector puts a face', async () => {
    const point = fc.record({ x: fc.integer({ min: 0, max: 2480 }), y: fc.integer({ min: 0, max: 2480 }) });
    const pets = fc.record({
        nose: fc.oneof(point, fc.constant(DOG.nose)),
        eyes: fc.constantFrom(DOG.eyes, DOG.eyes.slice(1)),
        size: fc.integer({ min: 20, max: 1200 }),
        angle: fc.integer({ min: -90, max: 90 }),
        isCat: fc.boolean(),
        traits: fc.constantFrom(PLAIN_TRAITS, { longFur: 4, tabby: 4 }),
        breed: fc.constantFrom(...Object.values(BREEDS)),
        eyeEvidences: fc.constantFrom([4], [-1]),
    });
    async function hasFinitePoints(pet, isCartoon) {
        const picture = { ...createPicture(pet, HAIRS), canComplete: true, isCartoon, looks: [] };
        const { strokes, fills } = (await convertPicture(picture)).drawing;
        return [...strokes.flatMap(({ points }) => points), ...fills.flat(2)].every(({ x, y }) =>
            Number.isFinite(x + y),
        );
    }

    await fc.assert(fc.asyncProperty(pets, fc.boolean(), hasFinitePoints), {
        seed: 12,
        numRuns: 8,
        endOnFailure: true,
    });
});
