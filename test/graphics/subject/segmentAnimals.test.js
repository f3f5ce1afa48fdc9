import { createEllipse } from '../../../src/graphics/drawing/shapes';
import { findPetKind, weighAgainstProps } from '../../../src/graphics/subject/segmentAnimals';

const CENTER = { x: 0, y: 0 };
const MASKS = [{ weight: 0.6 }, { weight: 0.4, isAnimal: true }];

/** The silhouette has a radius of 100. */
function weighMasks(furRadius, faces = []) {
    return weighAgainstProps({ createMask: (map) => map }, MASKS, {
        faces,
        pets: [{ center: CENTER, size: 10 }],
        silhouette: [createEllipse(CENTER, 100, 100)],
        furRegion: [createEllipse(CENTER, furRadius, furRadius)],
    });
}

test.each([
    ['cat', [20000, 100]],
    ['dog', [100, 20000]],
    [null, [9000, 14000]],
    [null, [900, 0]],
])('finds the kind %s for areas of cats and dogs of %j', (expectedKind, petAreas) => {
    expect(findPetKind([{ petAreas }, { petAreas }])).toBe(expectedKind);
});

test('lets the animal mask outvote the others beside a prop', () => {
    const [subjectMask, animalMask] = weighMasks(60);

    expect(animalMask.weight).toBeGreaterThan(subjectMask.weight);
});

test('keeps the votes for a pet that fills its silhouette', () => {
    expect(weighMasks(90)).toBe(MASKS);
});

test('does not take a person for a prop', () => {
    expect(weighMasks(60, [{}])).toBe(MASKS);
});
