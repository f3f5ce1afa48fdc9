import { getBounds, getSignedArea } from '../../../../src/graphics/drawing/curves';
import { createEllipse, getCentroid } from '../../../../src/graphics/drawing/shapes';
import { arrangeSmallPets } from '../../../../src/graphics/lineArt/cartoons/smallPets';

const PICTURE = { canComplete: true, silhouette: [createEllipse({ x: 1200, y: 1200 }, 900, 900)], faces: [], pets: [] };

function arrangeAnimals(classes, headXs = [], picture) {
    const animals = headXs.map((x) => ({ center: { x, y: 800 } }));
    return arrangeSmallPets({ picture: { ...PICTURE, classes, animals, ...picture } });
}

const locateEyes = ({ ink }) => getCentroid(ink.fills.flat(2));

test.each(['rabbit', 'hamster', 'guineaPig', 'parrot', 'turtle'])('draws a %s as one closed shape', (species) => {
    expect(arrangeAnimals({ [species]: 1 }, [700]).silhouette.map((contour) => getSignedArea(contour) > 0)).toEqual([
        true,
    ]);
});

test.each([
    [700, -1],
    [1700, 1],
])('turns an animal whose head is at x=%s toward the sign %s', (headX, expected) => {
    expect(Math.sign(locateEyes(arrangeAnimals({ turtle: 1 }, [headX])).x - 1200)).toBe(expected);
});

test('draws one animal for each head', () => {
    expect(arrangeAnimals({ guineaPig: 1 }, [700, 1700]).silhouette).toHaveLength(2);
});

test('gives a cockatoo a crest above its eye', () => {
    const [plain, crested] = [0, 1]
        .map((cockatoo) => arrangeAnimals({ parrot: 1, cockatoo }))
        .map((bird) => locateEyes(bird).y - getBounds(bird.silhouette.flat()).top);

    expect(crested).toBeGreaterThan(1.4 * plain);
});

test.each([
    ['a doubtful species', { rabbit: 0.5 }, {}],
    ['an outline that the user chose', { rabbit: 1 }, { canComplete: false }],
])('leaves %s to tracing', (_, classes, picture) => {
    expect(arrangeAnimals(classes, [], picture)).toBeNull();
});
