import { createRange } from '../../../../src/utilities/math/series';
import { convertPet, countLinesInRow, formatPath, HANGING_HEAD, LYING_BODY, POINTED_HEAD, TALL_BODY } from './petSteps';

describe('a sitting cat with an even coat', () => {
    let page;

    beforeAll(async () => {
        page = await convertPet({ isCat: true, contours: [POINTED_HEAD, TALL_BODY] });
    });

    test('has a head that holds a fill', () => {
        expect(page.getArea(30, 10)).not.toBe(page.getArea(0, 120));
    });

    test.each([-1, 1])('has an inner ear to color on side %i', (side) => {
        expect([0, page.getArea(30, 10)]).not.toContain(page.getArea(42 * side, -46));
    });
});

test('separates a dog’s hanging ear from its face', async () => {
    const { getArea } = await convertPet({ contours: [HANGING_HEAD, TALL_BODY] });

    expect([0, getArea(10, -25)]).not.toContain(getArea(58, 4));
});

test('draws a collar as a band that holds a fill', async () => {
    // prettier-ignore
    const path = formatPath([[-45, 70], [-20, 79], [0, 81], [20, 79], [45, 70]]);
    const collar = { path, color: 'blue', strokeWidth: 6 };

    const { getArea } = await convertPet({ contours: [HANGING_HEAD, TALL_BODY], shapes: [collar] });

    expect(new Set([66, 80, 115].map((y) => getArea(12, y))).size).toBe(3);
});

test('does not outline a shadow on the body', async () => {
    // prettier-ignore
    const shadow = { path: formatPath([[-15, 115], [15, 115], [15, 140], [-15, 140]]), color: '#402810' };

    const { getArea } = await convertPet({ contours: [HANGING_HEAD, TALL_BODY], shapes: [shadow] });

    expect(getArea(0, 128)).toBe(getArea(0, 108));
});

test('outlines a white band around the body as an area to color', async () => {
    // prettier-ignore
    const band = { path: formatPath([[110, -40], [150, -40], [150, 120], [110, 120]]), color: 'white' };

    const { getArea } = await convertPet({ contours: [HANGING_HEAD, LYING_BODY], shapes: [band] });

    expect([0, getArea(85, 10)]).not.toContain(getArea(128, 15));
});

test('gives a white chest a bib to color', async () => {
    // prettier-ignore
    const bib = { path: formatPath([[-18, 70], [18, 70], [18, 120], [-18, 120]]), color: 'white' };

    const { getArea } = await convertPet({ contours: [HANGING_HEAD, TALL_BODY], shapes: [bib] });

    expect([0, getArea(0, 130)]).not.toContain(getArea(0, 80));
});

test('gives a spotted cat spots to color', async () => {
    const cat = { isCat: true, contours: [POINTED_HEAD, LYING_BODY], traits: { tabby: 4 } };
    const shapes = createRange(70, 160, 18).flatMap((x) =>
        createRange(15, 75, 20).map((y) => ({
            path: formatPath([y - 4, y + 4].map((end) => [x, end])),
            color: 'black',
            strokeWidth: 4,
        })),
    );

    const [striped, spotted] = [await convertPet(cat), await convertPet({ ...cat, shapes })];

    expect(spotted.areaCount).toBeGreaterThan(striped.areaCount + 5);
});

test('draws the locks of a beard below the chin', async () => {
    const page = await convertPet({ contours: [HANGING_HEAD, TALL_BODY], breed: { coat: 'shaggy' } });

    expect(countLinesInRow(page, 54, [-25, 25])).toBeGreaterThanOrEqual(4);
});

test('adds the ear that a cat’s silhouette lacks', async () => {
    const oneEaredHead = POINTED_HEAD.filter(({ x, y }) => x < 50 || y > -50);

    const { getArea } = await convertPet({ isCat: true, contours: [oneEaredHead, TALL_BODY] });

    expect(getArea(44, -55)).not.toBe(getArea(150, -55));
});
