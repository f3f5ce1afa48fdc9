import { measureGroup } from '../../../../../src/graphics/lineArt/cartoons/people/measuring/measureGroup';
import { createResults } from './childSteps';

/** Positions are from the middle of the face. */
function readHairstyle(isHair, options) {
    const results = createResults({ isHair: ({ x, y }) => isHair(x, y + 95), ...options });
    return measureGroup(results)[0].hairstyle;
}

const createCap = (thickness, hairlineY) => (x, y) => Math.hypot(x, y + 20) < 50 + thickness && y < hairlineY;
const hasBangs = createCap(18, -36);
const createLocks = (length) => (x, y) => hasBangs(x, y) || (Math.abs(Math.abs(x) - 55) < 16 && y > -50 && y < length);
const GIRL = { femininity: 0.9 };

test.each([
    [{ cut: 'tousled', hairline: 'tufts' }, hasBangs, {}],
    [{ cut: 'cropped' }, createCap(4, -62), {}],
    [{ cut: 'fine', hairline: 'wisps' }, createCap(4, -62), { maturity: 0.3 }],
    [{ cut: 'bald' }, () => false, { maturity: 0 }],
    [{ cut: 'loose', hairline: 'bangs', length: 54 }, createLocks(45), GIRL],
    [{ cut: 'loose', length: 98 }, createLocks(130), GIRL],
    [{ tie: 'shortPonytail' }, createCap(10, -55), GIRL],
    [{ tie: 'bun' }, createCap(10, -55), { ...GIRL, maturity: 1 }],
    [{ tie: 'pigtails' }, (x, y) => hasBangs(x, y) || Math.hypot(Math.abs(x) - 80, y + 35) < 20, GIRL],
])('reads %j', (expected, isHair, options) => {
    expect(readHairstyle(isHair, options)).toMatchObject(expected);
});

test('ties no hair on a child who may as well be a boy', () => {
    expect(readHairstyle(createCap(10, -55), { femininity: 0.7 }).tie).toBeUndefined();
});

test.each([
    [200, true],
    [30, false],
])('tells whether an adult without visible hair is bald at pixelCount=%i', (pixelCount, expected) => {
    expect(readHairstyle(() => false, { maturity: 1, pixelCount }).cut === 'bald').toBe(expected);
});

test('does not take a woolen sweater for long hair', () => {
    expect(readHairstyle((x, y) => hasBangs(x, y) || (y > 70 && Math.abs(x) < 70)).cut).toBe('tousled');
});
