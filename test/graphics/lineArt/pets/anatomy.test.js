// Positions are in head units from the point between the eyes, which are 40 apart.
import { uniteContours } from '../../../../src/graphics/drawing/clipping';
import { createEllipse, createShape, mirrorShape } from '../../../../src/graphics/drawing/shapes';
import { convertPicture, createWholePicture, drawPhoto } from '../../../support/lineArtSteps';
import { labelPaperAreas } from '../../../support/paperAreas';
import { PLAIN_TRAITS } from './traits';

const PHOTO_SIZE = { width: 200, height: 200 };
const UNIT = 6.2;

const toPicture = ({ x, y }) => ({ x: 1240 + UNIT * x, y: 620 + UNIT * y });
const formatPath = (pairs) => `M${pairs.map(([x, y]) => `${100 + x / 2} ${50 + y / 2}`).join('L')}`;
const createSymmetricShape = (rightHalf) => mirrorShape(createShape(rightHalf));

// prettier-ignore
const POINTED_HEAD = createSymmetricShape([[0, -50], [20, -47], [52, -80], [55, -20], [42, 30], [0, 50]]);
// prettier-ignore
const HANGING_HEAD = createSymmetricShape([[0, -42], [30, -35], [52, -22], [66, 4], [52, 30], [36, 32], [0, 50]]);
// prettier-ignore
const TALL_BODY = createSymmetricShape([[0, 0], [36, 0], [36, 100], [42, 140], [38, 260], [0, 260]]);
const LYING_BODY = createEllipse({ x: 75, y: 45 }, 115, 60, 60);

/** Resolves to `{ getArea }`. `getArea(x, y)` gives the label of the area that Fill would color, or 0 on ink. */
async function convertPet({ isCat = false, contours, shapes = [], traits }) {
    const pet = {
        eyes: [-20, 20].map((x) => toPicture({ x, y: 0 })),
        nose: toPicture({ x: 0, y: 26 }),
        size: 36 * UNIT,
        angle: 0,
        eyeEvidences: [4, 4],
        isCat,
        traits: { ...PLAIN_TRAITS, ...traits },
    };
    const { drawing } = await convertPicture({
        ...createWholePicture(drawPhoto('#C08040', shapes, PHOTO_SIZE)),
        boundaries: drawPhoto('#A0A0A0'),
        silhouette: uniteContours(contours.map((contour) => [contour.map(toPicture)])),
        hasBackground: false,
        pets: [pet],
    });
    const { getLabel } = labelPaperAreas(drawing);
    return { getArea: (x, y) => getLabel(toPicture({ x, y })) };
}

function countLinesInRow({ getArea }, y, [left, right]) {
    const row = Array.from({ length: 5 * (right - left) }, (_, index) => (getArea(left + index / 5, y) ? '.' : '#'));
    return row.join('').match(/#+/g)?.length ?? 0;
}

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

    test('has its forelegs told apart', () => {
        expect(countLinesInRow(page, 225, [-20, 20])).toBeGreaterThan(0);
    });

    test('has toes', () => {
        expect(countLinesInRow(page, 257, [-34, 34])).toBeGreaterThanOrEqual(5);
    });
});

test('separates a dog’s hanging ear from its face', async () => {
    const { getArea } = await convertPet({ contours: [HANGING_HEAD, TALL_BODY] });

    expect([0, getArea(10, -25)]).not.toContain(getArea(58, 4));
});

test('gives a lying cat a hind leg', async () => {
    const page = await convertPet({ isCat: true, contours: [POINTED_HEAD, LYING_BODY] });

    expect(countLinesInRow(page, 60, [90, 140])).toBe(1);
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

test('draws the locks of a beard below the chin', async () => {
    const page = await convertPet({ contours: [HANGING_HEAD, TALL_BODY], traits: { beard: 4 } });

    expect(countLinesInRow(page, 54, [-25, 25])).toBeGreaterThanOrEqual(4);
});

test('adds the ear that a cat’s silhouette lacks', async () => {
    const oneEaredHead = POINTED_HEAD.filter(({ x, y }) => x < 50 || y > -50);

    const { getArea } = await convertPet({ isCat: true, contours: [oneEaredHead, TALL_BODY] });

    expect(getArea(44, -55)).not.toBe(getArea(150, -55));
});
