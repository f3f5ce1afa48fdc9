import { createEllipse, createShape } from '../../../src/graphics/drawing/shapes';
import { BREEDS } from '../../../src/graphics/subject/classes/breeds';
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
};
const DOG = { kind: 'dog', breed: BREEDS.labrador };
const BOUQUET = { accessories: [createEllipse({ x: 150, y: 280 }, 70, 70)] };

test.each([
    ['a child', { maturity: 0.4 }, {}],
    ['a child with a parrot', { maturity: 0.4 }, { animals: [{ kind: 'bird', breed: BREEDS.parrot }] }],
    ['an adult', {}, {}],
    ['a child with a bouquet', { maturity: 0.4 }, BOUQUET],
    ['a blurred adult with a bouquet', { pixelCount: 40 }, BOUQUET],
    ['an adult with a dog', {}, { pets: [DOG] }],
    ['an adult with a guitar', {}, { prop: 'guitar' }],
])('redraws %s', (_, face, analysis) => {
    expect(shouldRedraw([{ ...ADULT, ...face }], { ...PORTRAIT, ...analysis })).toBe(true);
});

test.each([
    ['an adult with a bouquet', {}, BOUQUET],
    ['a child with a deer', { maturity: 0.4 }, { animals: [{ kind: 'hoofed' }] }],
])('traces %s', (_, face, analysis) => {
    expect(shouldRedraw([{ ...ADULT, ...face }], { ...PORTRAIT, ...analysis })).toBe(false);
});

test.each([
    ['a dog', { pets: [DOG] }, true],
    ['the portrait of a dog', { pets: [DOG], isPetPortrait: true }, false],
    ['a fox', { pets: [{ ...DOG, isWild: true }] }, false],
    ['a cow', { animals: [{ kind: 'hoofed', breed: BREEDS.cow }] }, true],
])('tells whether to redraw %s', (_, analysis, expected) => {
    expect(shouldRedraw([], { ...PORTRAIT, ...analysis })).toBe(expected);
});

test('redraws two adults', () => {
    expect(shouldRedraw([ADULT, ADULT], PORTRAIT)).toBe(true);
});

test('traces a crowd, whose faces are not classified', () => {
    expect(shouldRedraw(new Array(12).fill({ bounds: ADULT.bounds }), PORTRAIT)).toBe(false);
});
