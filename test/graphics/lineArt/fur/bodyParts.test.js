import { containsPoint, resampleCurve } from '../../../../src/graphics/drawing/curves';
import { createShape } from '../../../../src/graphics/drawing/shapes';
import { createInnerEar, findEars } from '../../../../src/graphics/lineArt/fur/ears';
import { createToes, findPaws } from '../../../../src/graphics/lineArt/fur/paws';
import { POINT_SPACING } from '../../../../src/graphics/lineArt/lines/line';

const HEAD = { x: 200, y: 160, size: 60, across: { x: 1, y: 0 }, isCat: false };
/** A dog from the front, with two pointed ears and two legs. */
// prettier-ignore
const BODY = resampleCurve(createShape([
    [120, 300], [120, 130], [140, 50], [180, 110], [220, 110], [260, 50], [280, 130], [280, 485], [258, 500], [235, 485],
    [235, 350], [165, 350], [165, 485], [142, 500], [120, 485],
]), POINT_SPACING, true);
const isOnPet = (point) => containsPoint([BODY], point);
const RESULTS = { petHeads: [HEAD], isOnPet, size: { width: 400, height: 600 } };

test('finds both pointed ears', () => {
    expect(findEars([BODY], RESULTS)).toHaveLength(2);
});

test('keeps the inside of an ear within the silhouette', () => {
    const [ear] = findEars([BODY], RESULTS);

    expect(createInnerEar(ear, () => true).every(isOnPet)).toBe(true);
});

test('finds a paw at the end of each leg', () => {
    expect(findPaws([BODY], RESULTS)).toHaveLength(2);
});

test('finds no paw on a leg that the picture cuts off', () => {
    expect(findPaws([BODY], { ...RESULTS, size: { width: 400, height: 500 } })).toEqual([]);
});

test('ends the lines between the toes inside the paw', () => {
    const toes = findPaws([BODY], RESULTS).flatMap(createToes);

    expect(toes.map((line) => isOnPet(line.at(-1)))).toEqual([true, true, true, true]);
});
