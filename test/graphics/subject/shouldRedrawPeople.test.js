import { createEllipse } from '../../../src/graphics/drawing/shapes';
import { getCorners } from '../../../src/graphics/photo/rects';
import { shouldRedrawPeople } from '../../../src/graphics/subject/shouldRedrawPeople';

const ADULT = { bounds: { x: 100, y: 50, width: 100, height: 100 }, maturity: 1, pixelCount: 300, garments: {} };
const createBody = (height) => [getCorners({ x: 0, y: 0, width: 300, height })];
const PORTRAIT = {
    silhouette: createBody(350),
    cutLine: null,
    hands: [],
    accessories: [],
    pets: [],
    animals: [],
    classes: {},
};
const HANDS = [{ joints: [{ x: 20, y: 300 }] }];

test.each([
    ['a child', { maturity: 0.4 }, {}],
    ['a child with a parrot', { maturity: 0.4 }, { animals: [{ kind: 'bird' }], classes: { parrot: 1 } }],
    ['a blurred adult', { pixelCount: 40 }, {}],
    ['an adult in a veil', { garments: { veil: 1 } }, {}],
    ['a whole adult', {}, { silhouette: createBody(800) }],
    ['an adult who shows a hand', {}, { hands: HANDS }],
    ['an adult with a guitar', {}, { classes: { guitar: 1 } }],
])('redraws %s', (_, face, analysis) => {
    expect(shouldRedrawPeople([{ ...ADULT, ...face }], { ...PORTRAIT, ...analysis })).toBe(true);
});

test.each([
    ['the sharp portrait of an adult', {}, {}],
    ['an adult with a hand at the chin', {}, { hands: [{ joints: [{ x: 150, y: 155 }] }] }],
    ['an adult with a bouquet', {}, { hands: HANDS, accessories: [createEllipse({ x: 150, y: 280 }, 70, 70)] }],
    ['a child with a horse', { maturity: 0.4 }, { animals: [{ kind: 'hoofed' }] }],
])('traces %s', (_, face, analysis) => {
    expect(shouldRedrawPeople([{ ...ADULT, ...face }], { ...PORTRAIT, ...analysis })).toBe(false);
});

test('redraws two adults', () => {
    expect(shouldRedrawPeople([ADULT, ADULT], PORTRAIT)).toBe(true);
});

test('traces a crowd, whose faces are not classified', () => {
    expect(shouldRedrawPeople(new Array(12).fill({ bounds: ADULT.bounds }), PORTRAIT)).toBe(false);
});
