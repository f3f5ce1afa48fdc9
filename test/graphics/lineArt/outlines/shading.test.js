import { getShadingShare } from '../../../../src/graphics/lineArt/outlines/shading';

const SKIN = { redness: 40, yellowness: 40 };
const PALE_SKIN = { redness: 25, yellowness: 25 };
const GRASS = { redness: -30, yellowness: 40 };
const GRAY = { redness: 1, yellowness: 0 };

function createBoundary(firstColor, secondColor, { area, visibility }) {
    return {
        first: { ...firstColor, area, frameLength: 0 },
        second: { ...secondColor, area: 50000, frameLength: 0 },
        length: 100,
        visibleLength: 100 * visibility,
    };
}

test.each([
    ['a small highlight on skin', PALE_SKIN, SKIN, { area: 1000, visibility: 0.9 }],
    ['a soft edge between two large areas of skin', PALE_SKIN, SKIN, { area: 40000, visibility: 0.6 }],
])('counts %s as shading', (_, firstColor, secondColor, shape) => {
    expect(getShadingShare(createBoundary(firstColor, secondColor, shape))).toBeGreaterThan(0.5);
});

test.each([
    ['a small patch of another hue', GRASS, { redness: 40, yellowness: 20 }, { area: 1000, visibility: 0.9 }],
    ['a small gray patch on gray', GRAY, GRAY, { area: 1000, visibility: 0.9 }],
    ['a crisp edge between two faces', PALE_SKIN, SKIN, { area: 40000, visibility: 0.9 }],
    ['a soft edge between two large greens', GRASS, GRASS, { area: 40000, visibility: 0.6 }],
])('does not count %s as shading', (_, firstColor, secondColor, shape) => {
    expect(getShadingShare(createBoundary(firstColor, secondColor, shape))).toBeLessThan(0.1);
});
