import { getBounds, getSignedArea } from '../../../../src/graphics/drawing/curves';
import { getCentroid } from '../../../../src/graphics/drawing/shapes';
import { stackLayers, transformLayer } from '../../../../src/graphics/drawing/stackLayers';
import { drawPet } from '../../../../src/graphics/lineArt/cartoons/pets/drawPet';
import { SPECIES } from '../../../../src/graphics/lineArt/cartoons/species';
import { applyStyle } from '../../../../src/graphics/lineArt/layers';
import { BREEDS } from '../../../../src/graphics/subject/classes/breeds';
import { formatRect } from '../../../support/lineArtSteps';
import { labelPaperAreas } from '../../../support/paperAreas';
import { convertPet, createPet, HANGING_HEAD, TALL_BODY } from '../pets/petSteps';

const BREED_NAMES = Object.keys(BREEDS).filter((name) => BREEDS[name].species);
const STYLE = { simplicity: 0, widths: { outline: 4, detail: 3, crease: 3 } };

const stackAnimal = (name, fields) => stackLayers(drawPet({ ...BREEDS[name], rumpSide: -1, ...fields }).layers);

const locateEyes = ({ ink }) => getCentroid(ink.fills.flat(2));

function countAreas(name, fields) {
    const { ink } = transformLayer(stackAnimal(name, fields), { x: 400, y: 700, scale: 2 });
    return labelPaperAreas({ width: 800, height: 800, ...applyStyle(ink, STYLE) }).areas.length;
}

test.each(BREED_NAMES)('draws a %s as one closed shape', (name) => {
    expect(stackAnimal(name).cover.filter((contour) => getSignedArea(contour) > 0)).toHaveLength(1);
});

test.each([-1, 1])('draws the head opposite the rump on the side %s', (rumpSide) => {
    expect(Math.sign(locateEyes(stackAnimal('turtle', { rumpSide })).x)).toBe(-rumpSide);
});

test('gives a cockatoo a crest above its eye', () => {
    const [plain, crested] = ['parrot', 'cockatoo']
        .map((name) => stackAnimal(name))
        .map((bird) => locateEyes(bird).y - getBounds(bird.cover.flat()).top);

    expect(crested).toBeGreaterThan(1.4 * plain);
});

test.each(Object.keys(SPECIES).filter((name) => SPECIES[name].canHavePatches))(
    'gives the patches of a %s fills of their own',
    (name) => {
        expect(countAreas(name, { pattern: 'patches' })).toBeGreaterThan(countAreas(name));
    },
);

describe('the photo of a brown cow', () => {
    const cow = {
        contours: [HANGING_HEAD, TALL_BODY],
        pets: [{ ...createPet(), breed: BREEDS.cow }],
        canComplete: true,
        isCartoon: true,
    };
    const coat = { path: formatRect(0, 0, 200, 200), color: '#40220F' };

    test.each([
        [false, [coat]],
        [true, [coat, { path: formatRect(0, 105, 200, 25), color: 'white' }]],
    ])('gives a look whose hasPatches is %s', async (hasPatches, shapes) => {
        expect((await convertPet({ ...cow, shapes })).looks).toEqual([{ kind: 'pet', hasPatches, hasHorns: false }]);
    });

    test('gives one cow for each head', async () => {
        const pets = [0, 60].map((x) => ({ ...createPet({ x }), breed: BREEDS.cow }));

        expect((await convertPet({ ...cow, pets })).silhouette).toHaveLength(2);
    });

    test('gives a dog if its look names one', async () => {
        expect((await convertPet({ ...cow, looks: [{ breed: 'beagle' }] })).faceBounds).toHaveLength(1);
    });
});
