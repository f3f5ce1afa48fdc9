import { MIDDLE_INDEX } from '../../../../../src/graphics/lineArt/cartoons/portraits/hair/hairdo';
import { CROWN_ANGLES, HAIRLINE_ANGLES } from '../../../../../src/graphics/lineArt/cartoons/portraits/hair/scalp';
import { readHairdo } from '../../../../../src/graphics/lineArt/cartoons/portraits/measuring/readHairdo';
import { summarizeHair } from '../../../../../src/graphics/lineArt/cartoons/portraits/measuring/summarizeHair';

const BOY = {
    maturity: 0.45,
    femininity: -3,
    isFeminine: false,
    pixelCount: 200,
    detectedFace: { femininity: 0.2 },
    hairstyle: { cut: 'tousled' },
    hair: { earCover: 0 },
};
const GIRL = { ...BOY, femininity: 3, isFeminine: true, detectedFace: { femininity: 0.9 } };

function readHair(
    {
        thickness = 8,
        topThickness = thickness,
        getDrop = () => 0,
        length = 25,
        isHidden = false,
        angle = 0,
        ...texture
    },
    person = BOY,
) {
    const fall = { length, isHidden, thicknesses: [] };
    const trace = {
        thicknesses: CROWN_ANGLES.map((crownAngle) =>
            crownAngle < 0 ? (crownAngle < -30 ? thickness : topThickness) : null,
        ),
        drops: HAIRLINE_ANGLES.map(getDrop),
        flows: HAIRLINE_ANGLES.map(() => ({ angle, coherence: 0.6 })),
        texture: { area: 1000, coherence: 0.45, straightness: 0.6, ...texture },
        falls: [fall, fall],
        earSides: [],
    };
    return readHairdo(summarizeHair(trace), person);
}

test.each([
    ['fringe', 'short, straight hair', {}, BOY],
    ['curly', 'thick hair without a direction', { thickness: 24, coherence: 0.24 }, BOY],
    ['cropped', 'thin hair without a direction', { thickness: 0, coherence: 0.24 }, BOY],
    [
        'cropped',
        'a shaved head',
        { thickness: 0, area: 50 },
        { ...GIRL, hairstyle: { cut: 'smooth', tie: 'ponytail' } },
    ],
    [
        'curly',
        'short coils that stand high',
        { thickness: 10, topThickness: 30, coherence: 0.28, getDrop: () => -4 },
        { ...BOY, maturity: 1 },
    ],
    ['parted', 'long hair above a bare forehead', { length: 95 }, GIRL],
    ['fringe', 'long hair that covers the forehead', { length: 95, getDrop: () => 22 }, GIRL],
])('reads the front %s from %s', (expected, _, hair, person) => {
    expect(readHair(hair, person).front).toBe(expected);
});

test('parts the hair where its hairline peaks', () => {
    const { partingIndex } = readHair({ length: 95, getDrop: (angle) => Math.abs(angle + 20) / 3 - 6 }, GIRL);

    expect(partingIndex).toBe(MIDDLE_INDEX - 2);
});

test.each([-1, 1])('sweeps a fringe to side %s as in the photo', (side) => {
    expect(side * readHair({ angle: -0.5 * side }).sweep).toBeGreaterThan(0.5);
});

test('mirrors the side that the photo cuts off', () => {
    const { thicknesses } = readHair({ thickness: 22 });

    expect(thicknesses.at(-3)).toBeCloseTo(thicknesses[2]);
    expect(thicknesses[2]).toBeGreaterThan(12);
});

test('continues the hair of a girl below the edge of the photo', () => {
    const [ending, cutOff] = [false, true].map((isHidden) => readHair({ length: 55, isHidden }, GIRL).falls[0].length);

    expect(cutOff).toBeGreaterThan(ending + 30);
});

test('gives waves only to hair that does not hang straight', () => {
    expect([0.6, 0].map((straightness) => readHair({ length: 75, straightness }, GIRL).waveHeight > 0)).toEqual([
        false,
        true,
    ]);
});

test('draws no ponytail that the photo does not show', () => {
    expect(readHair({}, { ...GIRL, hairstyle: { cut: 'smooth', tie: 'ponytail' } }).tie).toBe('behind');
});
