import { createEllipse, createShape } from '../../../src/graphics/drawing/shapes';
import { getCorners } from '../../../src/graphics/photo/rects';
import { shouldRedraw } from '../../../src/graphics/subject/shouldRedraw';

// prettier-ignore
const KEYPOINTS = createShape([[130, 80], [170, 80], [150, 100], [150, 120], [105, 95], [195, 95]]);
const ADULT = {
    bounds: { x: 100, y: 50, width: 100, height: 100 },
    maturity: 1,
    pixelCount: 300,
    garments: {},
    keypoints: KEYPOINTS,
};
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
    ['an adult with a dog', {}, { pets: [{ kind: 'dog' }] }],
    ['an adult with a guitar', {}, { prop: 'guitar' }],
])('redraws %s', (_, face, analysis) => {
    expect(shouldRedraw([{ ...ADULT, ...face }], { ...PORTRAIT, ...analysis })).toBe(true);
});

test.each([
    ['the sharp portrait of an adult', {}, {}],
    ['an adult with a hand at the chin', {}, { hands: [{ joints: [{ x: 150, y: 155 }] }] }],
    ['an adult with a bouquet', {}, { hands: HANDS, accessories: [createEllipse({ x: 150, y: 280 }, 70, 70)] }],
    ['a child with a horse', { maturity: 0.4 }, { animals: [{ kind: 'hoofed' }] }],
])('traces %s', (_, face, analysis) => {
    expect(shouldRedraw([{ ...ADULT, ...face }], { ...PORTRAIT, ...analysis })).toBe(false);
});

test.each([
    ['a dog', { pets: [{ kind: 'dog' }] }, true],
    ['the portrait of a dog', { pets: [{ kind: 'dog' }], isPetPortrait: true }, false],
    ['a fox', { pets: [{ kind: 'dog', isOtherSpecies: true }] }, false],
])('tells whether to redraw %s', (_, analysis, expected) => {
    expect(shouldRedraw([], { ...PORTRAIT, ...analysis })).toBe(expected);
});

test('redraws two adults', () => {
    expect(shouldRedraw([ADULT, ADULT], PORTRAIT)).toBe(true);
});

test('traces a crowd, whose faces are not classified', () => {
    expect(shouldRedraw(new Array(12).fill({ bounds: ADULT.bounds }), PORTRAIT)).toBe(false);
});
