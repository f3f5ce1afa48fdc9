import { containsPoint, getBounds, getSignedArea } from '../../../../src/graphics/drawing/curves';
import { createEllipse } from '../../../../src/graphics/drawing/shapes';
import { arrangePeople } from '../../../../src/graphics/lineArt/people/arrangePeople';
import { createResults, SPACE } from './childSteps';

const arrangeChild = (options) => arrangePeople(createResults(options));
const measureBounds = ({ silhouette }) => getBounds(silhouette.flat().map(SPACE.fromPicture));
const coversPoint = ({ silhouette }, x, y) => containsPoint(silhouette, SPACE.toPicture({ x, y }));
const countShapes = ({ silhouette }) => silhouette.filter((contour) => getSignedArea(contour) > 0).length;
const locateFaces = ({ faces }) =>
    faces.map(({ space }) => SPACE.fromPicture(space.origin)).sort((first, second) => first.x - second.x);

test('draws a child as one closed shape', () => {
    expect(arrangeChild().silhouette).toHaveLength(1);
});

test('leaves the face of one child where the photo has it', () => {
    expect(locateFaces(arrangeChild())).toEqual([{ x: expect.closeTo(0), y: expect.closeTo(-95) }]);
});

test('leaves out a pole that touches the child', () => {
    const pole = createEllipse({ x: 90, y: -70 }, 15, 90);

    expect(coversPoint(arrangeChild({ addedContours: [pole] }), 90, -100)).toBe(false);
});

test.each([
    ['a child', 0.45, false],
    ['an adult', 1, true],
])('cuts off %s of maturity %s where the photo does: %s', (_, maturity, expected) => {
    expect(arrangeChild({ bottom: 200, maturity }).isCut).toBe(expected);
});

describe('props', () => {
    test('keeps the ball that a child holds', () => {
        const hands = { isSkin: ({ x }) => x > 160 };
        const ball = createEllipse({ x: 225, y: 165 }, 40, 40);

        expect(coversPoint(arrangeChild(hands), 98, -55)).toBe(false);
        expect(coversPoint(arrangeChild({ ...hands, accessories: [ball] }), 98, -55)).toBe(true);
    });

    test.each(['soccerBall', 'basketball'])('puts a %s beside a child who plays with one', (name) => {
        expect(countShapes(arrangeChild({ classes: { [name]: 1 } }))).toBe(2);
    });

    test.each(['swing', 'umbrella'])('draws the top of a %s above the child', (name) => {
        expect(measureBounds(arrangeChild({ classes: { [name]: 1 } })).top).toBeLessThan(-210);
    });

    test('surrounds a bubble wand with bubbles', () => {
        expect(countShapes(arrangeChild({ classes: { bubbles: 1 } }))).toBeGreaterThan(2);
    });
});

test('draws a small pet beside its child', () => {
    expect(countShapes(arrangeChild({ classes: { rabbit: 1 } }))).toBe(2);
});

describe('two people', () => {
    test('who are far apart stand side by side without touching', () => {
        const pair = arrangeChild({ otherHeads: [{ x: 380, y: -95 }] });
        const [left, right] = locateFaces(pair);

        expect(right.x - left.x).toBeLessThan(300);
        expect(countShapes(pair)).toBe(2);
    });

    test('who are close hold hands', () => {
        const { palms } = arrangeChild({ otherHeads: [{ x: 130, y: -150 }] });

        expect(palms[1].x).toBeCloseTo(palms[2].x);
        expect(Math.abs(palms[1].y - palms[2].y) / SPACE.scale).toBeLessThan(5);
    });

    test('keep their order of height', () => {
        const [left, right] = locateFaces(arrangeChild({ otherHeads: [{ x: 130, y: -150 }] }));

        expect(right.y).toBeLessThan(left.y);
    });

    test('count as one if the other is upside down, as a reflection is', () => {
        expect(arrangeChild({ otherHeads: [{ x: 200, y: 300, isUpsideDown: true }] }).faces).toHaveLength(1);
    });
});

describe('an adult with a baby', () => {
    function locateBaby(head) {
        const { faces } = arrangeChild({ maturity: 1, otherHeads: [{ ...head, maturity: 0 }] });
        return SPACE.fromPicture(faces[1].space.origin);
    }

    test('cradles it on the chest if their faces are close', () => {
        const { x, y } = locateBaby({ x: 90, y: 0 });

        expect(Math.abs(x)).toBeLessThan(40);
        expect(y).toBeGreaterThan(0);
    });

    test('lifts it if its face is higher', () => {
        expect(locateBaby({ x: 300, y: -190 }).y).toBeLessThan(-95);
    });
});

describe('a look', () => {
    test('describes what was read from the photo', () => {
        expect(arrangeChild().looks).toEqual([{ age: 'child', legwear: 'trousers', hasHat: false, hasGlasses: false }]);
    });

    test.each([{ hair: 'braids' }, { age: 'baby' }, { legwear: 'skirt' }, { hasHat: true }, { hasGlasses: true }])(
        'of %j replaces it',
        (look) => {
            expect(arrangeChild({ looks: [look] }).looks).toMatchObject([look]);
        },
    );

    test('draws the chosen hair', () => {
        const coversChest = ({ findHairRegion }) => containsPoint(findHairRegion(), SPACE.toPicture({ x: 42, y: -25 }));

        expect([{}, { hair: 'long' }].map((look) => coversChest(arrangeChild({ looks: [look] })))).toEqual([
            false,
            true,
        ]);
    });

    test('changes only the person at its index from the left', () => {
        const { looks } = arrangeChild({ otherHeads: [{ x: -300, y: -95 }], looks: [{}, { hasHat: true }] });

        expect(looks.map(({ hasHat }) => hasHat)).toEqual([false, true]);
    });
});
