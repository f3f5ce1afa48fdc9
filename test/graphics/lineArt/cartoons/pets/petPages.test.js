import { getBounds } from '../../../../../src/graphics/drawing/curves';
import { positionShape } from '../../../../../src/graphics/drawing/shapes';
import { formatRect } from '../../../../support/lineArtSteps';
import { convertPet, createPet, HANGING_HEAD, LYING_BODY, TALL_BODY } from '../../pets/petSteps';

const DOG = { contours: [HANGING_HEAD, TALL_BODY], canComplete: true, isCartoon: true };
const TWO_DOGS = {
    ...DOG,
    contours: [0, 60].flatMap((x) => DOG.contours.map((contour) => positionShape(contour, { x, y: 0 }, 1))),
    pets: [createPet(), createPet({ x: 60 })],
};

test('describes the look that it read from the photo', async () => {
    expect((await convertPet(DOG)).looks).toEqual([
        { kind: 'pet', posture: 'sitting', pattern: 'plain', hasCollar: false, hasBall: false, isPanting: false },
    ]);
});

test.each([
    ['hasCollar', { path: formatRect(70, 88, 60, 6), color: '#E01050' }],
    ['isPanting', { path: formatRect(94, 71, 12, 12), color: '#F06090' }],
])('reads %s from the colors of the photo', async (name, shape) => {
    expect((await convertPet({ ...DOG, shapes: [shape] })).looks[0][name]).toBe(true);
});

test('gives a tabby stripes', async () => {
    expect((await convertPet({ ...DOG, isCat: true, traits: { tabby: 4 } })).looks[0].pattern).toBe('stripes');
});

test('draws the posture of a look', async () => {
    const { silhouette } = await convertPet({ ...DOG, looks: [{ posture: 'lying' }] });

    const { left, top, right, bottom } = getBounds(silhouette.flat());
    expect(right - left).toBeGreaterThan(1.2 * (bottom - top));
});

test('offers no tongue once a look turns a dog into a cat', async () => {
    expect((await convertPet({ ...DOG, looks: [{ breed: 'persian' }] })).looks[0]).not.toHaveProperty('isPanting');
});

test('seats two dogs that overlap side by side on one line', async () => {
    const { silhouette } = await convertPet(TWO_DOGS);

    const [left, right] = silhouette.map(getBounds).sort((first, second) => first.left - second.left);
    expect(right.left).toBeGreaterThan(left.right);
    expect(right.bottom).toBeCloseTo(left.bottom, 0);
});

test('describes lying dogs as sitting once their group seats them', async () => {
    const { looks } = await convertPet({ ...TWO_DOGS, contours: [HANGING_HEAD, LYING_BODY] });

    expect(looks.map(({ posture }) => posture)).toEqual(['sitting', 'sitting']);
});

test('leaves out a dog whose look hides it', async () => {
    expect((await convertPet({ ...TWO_DOGS, looks: [{ isShown: false }] })).silhouette).toHaveLength(1);
});
