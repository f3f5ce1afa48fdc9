import { getBounds } from '../../../../src/graphics/drawing/curves';
import { positionShape } from '../../../../src/graphics/drawing/shapes';
import { convertPet, createPet, HANGING_HEAD, TALL_BODY } from './petSteps';

const DOG = { contours: [HANGING_HEAD, TALL_BODY], canComplete: true };

test.each([
    ['pointed', [36, -67]],
    ['folded', [57, -24]],
    ['long', [60, 35]],
])('gives a dog the %s ears of its breed, to color', async (ears, point) => {
    const { getArea } = await convertPet({ ...DOG, breed: { ears } });

    expect([0, getArea(180, -90), getArea(12, -28)]).not.toContain(getArea(...point));
});

test('gives a blaze a fill of its own', async () => {
    const { getArea } = await convertPet({ ...DOG, breed: { marking: 'blaze' } });

    expect([0, getArea(18, -26)]).not.toContain(getArea(0, -26));
});

test('traces a fox instead of redrawing it as a dog', async () => {
    expect(await convertPet({ ...DOG, isOtherSpecies: true })).toMatchObject({ isRedrawn: false });
});

test('seats two dogs that overlap side by side on one line', async () => {
    const contours = [0, 60].flatMap((x) => DOG.contours.map((contour) => positionShape(contour, { x, y: 0 }, 1)));

    const { silhouette } = await convertPet({ ...DOG, contours, pets: [createPet(), createPet({ x: 60 })] });

    const [left, right] = silhouette.map(getBounds);
    expect(right.left).toBeGreaterThan(left.right);
    expect(right.bottom).toBeCloseTo(left.bottom, 0);
});
