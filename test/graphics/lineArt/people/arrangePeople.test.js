import { containsPoint, getBounds } from '../../../../src/graphics/drawing/curves';
import { createEllipse } from '../../../../src/graphics/drawing/shapes';
import { arrangePeople } from '../../../../src/graphics/lineArt/people/arrangePeople';
import { measureGroup } from '../../../../src/graphics/lineArt/people/measuring/measureGroup';
import { ADULT, createResults, SPACE } from './childSteps';

const arrangeChild = (options) => arrangePeople(createResults(options));
const measureBounds = ({ silhouette }) => getBounds(silhouette.flat().map(SPACE.fromPicture));
const coversPoint = ({ silhouette }, x, y) => containsPoint(silhouette, SPACE.toPicture({ x, y }));

test('draws a child as one closed shape', () => {
    expect(arrangeChild().silhouette).toHaveLength(1);
});

test('leaves the face of one child where the photo has it', () => {
    const { x, y } = SPACE.fromPicture(arrangeChild().portraits[0].space.origin);

    expect([x, y]).toEqual([expect.closeTo(0), expect.closeTo(-95)]);
});

test('leaves out a pole that touches the child', () => {
    const pole = createEllipse({ x: 90, y: -70 }, 15, 90);

    expect(coversPoint(arrangeChild({ addedContours: [pole] }), 90, -100)).toBe(false);
});

test('gives a child the legs that the photo cuts off', () => {
    expect(arrangeChild({ bottom: 200 }).cutEdges.bottom).toBe(false);
});

test('ends a close portrait at the chest', () => {
    const child = arrangeChild({ bottom: 40 });

    expect(child.cutEdges.bottom).toBe(true);
    expect(measureBounds(child).bottom).toBeLessThan(50);
});

test.each([
    ['an adult', ADULT],
    ['a child in a veil', { addedContours: [createEllipse({ x: 0, y: -85 }, 70, 105)] }],
    ['a child in a loose scarf', { garments: { veil: 1 }, addedContours: [createEllipse({ x: 60, y: -70 }, 25, 55)] }],
])('leaves %s to tracing', (_, options) => {
    expect(arrangeChild({ youth: 0.3, ...options })).toBeNull();
});

test('keeps the ball that a child holds', () => {
    const hands = { isSkin: ({ x }) => x > 160 };
    const ball = createEllipse({ x: 225, y: 165 }, 40, 40);

    expect(coversPoint(arrangeChild(hands), 110, -50)).toBe(false);
    expect(coversPoint(arrangeChild({ ...hands, accessories: [ball] }), 110, -50)).toBe(true);
});

test.each(['soccerBall', 'basketball'])('puts a %s on the ground beside a child who plays with one', (name) => {
    const { silhouette } = arrangeChild({ classes: { [name]: 1 } });

    const { bottom } = getBounds(silhouette.flat());
    expect(silhouette.map((contour) => getBounds(contour).bottom)).toEqual(Array(2).fill(expect.closeTo(bottom, 0)));
});

test('hangs a swing above a child who is on one', () => {
    expect(measureBounds(arrangeChild({ classes: { swing: 1 } })).top).toBeLessThan(-210);
});

test('lays a sleeping baby in a basket', () => {
    const baby = arrangeChild({ youth: 1, eyes: [{ isOpen: false, isLaughing: false }] });

    expect(coversPoint(baby, 0, -220)).toBe(true);
});

describe('hair', () => {
    test('loses a narrow lump on top', () => {
        const isHair = ({ x, y }) => Math.hypot(x, y + 110) < 66 || (Math.abs(x) < 10 && y < -110 && y > -230);

        expect(measureBounds(arrangeChild({ isHair })).top).toBeGreaterThan(-185);
    });

    test.each([
        ['pale', true, 230],
        ['dark', false, 30],
    ])('that sticks out before a %s background becomes a pigtail: %s', (_, hasPigtail, lightness) => {
        const isHair = ({ x, y }) => Math.hypot(x, y + 110) < 60 || (x > 0 && x < 100 && Math.abs(y + 118) < 20);
        const getLightness = (point) => (isHair(point) ? 30 : lightness);

        expect(coversPoint(arrangeChild({ isHair, getLightness }), 82, -100)).toBe(hasPigtail);
    });

    test('falls over both shoulders if it is long on one side', () => {
        const isHair = ({ x, y }) => x > 30 && x < 75 && y < 30;
        const [{ hairRegion }] = arrangeChild({ isHair, hair: { isLong: true } }).portraits;

        expect([-42, 42].map((x) => containsPoint(hairRegion, SPACE.toPicture({ x, y: -5 })))).toEqual([true, true]);
    });
});

describe('two children', () => {
    const locateFaces = (otherHead) =>
        arrangeChild({ youth: 0.3, otherHeads: [otherHead] })
            .portraits.map(({ space }) => SPACE.fromPicture(space.origin))
            .sort((first, second) => first.x - second.x);

    test('who are far apart stand side by side', () => {
        const [left, right] = locateFaces({ x: 380, y: -95 });

        expect(right.x - left.x).toBeLessThan(300);
    });

    test.each([
        [10, true],
        [170, false],
    ])('who are close and differ in height by %s touch: %s', (rise, expected) => {
        const [left] = measureGroup(createResults({ youth: 0, otherHeads: [{ x: 110, y: -95 - rise }] }));

        expect(left.isTouching[1]).toBe(expected);
    });

    test('keep their order of height', () => {
        const [left, right] = locateFaces({ x: 130, y: -150 });

        expect(right.y).toBeLessThan(left.y);
    });
});
