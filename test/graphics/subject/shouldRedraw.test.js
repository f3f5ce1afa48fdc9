import { createEllipse, createShape } from '../../../src/graphics/drawing/shapes';
import { shouldRedraw } from '../../../src/graphics/subject/shouldRedraw';

// prettier-ignore
const KEYPOINTS = createShape([[130, 80], [170, 80], [150, 100], [150, 120], [105, 95], [195, 95]]);
const ADULT = {
    bounds: { x: 100, y: 50, width: 100, height: 100 },
    maturity: 1,
    pixelCount: 300,
    keypoints: KEYPOINTS,
};
const PORTRAIT = {
    accessories: [],
    pets: [],
    animals: [],
    classes: {},
};
const BOUQUET = { accessories: [createEllipse({ x: 150, y: 280 }, 70, 70)] };

test.each([
    ['a child', { maturity: 0.4 }, {}],
    ['a child with a parrot', { maturity: 0.4 }, { animals: [{ kind: 'bird' }], classes: { parrot: 1 } }],
    ['an adult', {}, {}],
    ['a child with a bouquet', { maturity: 0.4 }, BOUQUET],
    ['a blurred adult with a bouquet', { pixelCount: 40 }, BOUQUET],
    ['an adult with a dog', {}, { pets: [{ kind: 'dog' }] }],
    ['an adult with a guitar', {}, { prop: 'guitar' }],
])('redraws %s', (_, face, analysis) => {
    expect(shouldRedraw([{ ...ADULT, ...face }], { ...PORTRAIT, ...analysis })).toBe(true);
});

test.each([
    ['an adult with a bouquet', {}, BOUQUET],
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
