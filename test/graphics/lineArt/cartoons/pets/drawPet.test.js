import * as fc from 'fast-check';
import { getBounds, getSignedArea } from '../../../../../src/graphics/drawing/curves';
import { stackLayers, transformLayer } from '../../../../../src/graphics/drawing/stackLayers';
import { POSTURES } from '../../../../../src/graphics/lineArt/cartoons/pets/body/postures';
import { drawPet } from '../../../../../src/graphics/lineArt/cartoons/pets/drawPet';
import { applyStyle } from '../../../../../src/graphics/lineArt/layers';
import { BREEDS } from '../../../../../src/graphics/subject/classes/breeds';
import { LOOK_LABELS } from '../../../../../src/utilities/create/looks';
import { labelPaperAreas } from '../../../../support/paperAreas';

const DOG = { ...BREEDS.labrador, build: 'medium', posture: 'sitting', turn: 0, headTilt: 0, rumpSide: 1 };
const STYLE = { simplicity: 0, widths: { outline: 4, detail: 3, crease: 3 } };
const PLACEMENT = { x: 250, y: 250, scale: 2 };

const stackPet = (fields) => stackLayers(drawPet({ ...DOG, ...fields }).layers);

/** Returns the label of the area that Fill would color at each of `points`, or 0 on ink. */
function labelPoints(fields, points) {
    const { ink } = transformLayer(stackPet(fields), PLACEMENT);
    const { getLabel } = labelPaperAreas({ width: 750, height: 750, ...applyStyle(ink, STYLE) });
    return points.map(([x, y]) =>
        getLabel({ x: PLACEMENT.x + PLACEMENT.scale * x, y: PLACEMENT.y + PLACEMENT.scale * y }),
    );
}

test('draws any pet as one shape', () => {
    const fields = fc.record({
        posture: fc.constantFrom(...Object.keys(POSTURES)),
        pattern: fc.constantFrom(...Object.keys(LOOK_LABELS.pattern)),
        headTilt: fc.integer({ min: -12, max: 12 }),
        rumpSide: fc.constantFrom(-1, 1),
        hasCollar: fc.boolean(),
        isPanting: fc.boolean(),
    });

    fc.assert(
        fc.property(fc.constantFrom(...Object.values(BREEDS)), fields, (breed, pet) => {
            expect(stackPet({ ...breed, ...pet }).cover.filter((contour) => getSignedArea(contour) > 0)).toHaveLength(
                1,
            );
        }),
        { seed: 12, numRuns: 60 },
    );
});

test.each(Object.keys(POSTURES))('keeps a ball apart from a pet that is %s', (posture) => {
    expect(stackPet({ posture, hasBall: true }).cover.filter((contour) => getSignedArea(contour) > 0)).toHaveLength(2);
});

test('knows each breed that Look offers', () => {
    expect(Object.keys(BREEDS)).toEqual(expect.arrayContaining(Object.keys(LOOK_LABELS.breed)));
});

test.each([
    ['the head', {}, [22, -34], [60, 120]],
    ['an ear', {}, [66, 0], [22, -34]],
    ['a blaze', { face: 'blaze' }, [0, -34], [22, -34]],
    ['a bib', {}, [0, 85], [60, 120]],
    ['a collar', { hasCollar: true }, [20, 62], [16, 85]],
    ['a sock', { hasSocks: true }, [12, 195], [12, 150]],
    ['a patch', { pattern: 'patches' }, [56, 98], [40, 110]],
    ['a tongue', { isPanting: true }, [5, 62], [16, 85]],
])('gives %s a fill of its own', (_, fields, point, neighborPoint) => {
    const [label, ...otherLabels] = labelPoints(fields, [point, neighborPoint, [-110, -110]]);

    expect([0, ...otherLabels]).not.toContain(label);
});

test('draws far more fur at Detailed than at Standard', () => {
    const [standard, detailed] = [0, -1].map(
        (simplicity) => applyStyle(transformLayer(stackPet(), PLACEMENT).ink, { ...STYLE, simplicity }).fills.length,
    );

    expect(detailed).toBeGreaterThan(3 * standard);
});

test('draws a dachshund lower than a labrador', () => {
    const [low, tall] = [BREEDS.dachshund, BREEDS.labrador].map(
        (breed) => getBounds(stackPet({ ...breed, posture: 'standing' }).cover.flat()).bottom,
    );

    expect(low).toBeLessThan(0.85 * tall);
});

test.each([-1, 1])('draws the rump on the side %s', (rumpSide) => {
    const { left, right } = getBounds(stackPet({ rumpSide }).cover.flat());

    expect(Math.sign(left + right)).toBe(rumpSide);
});
