import { containsPoint, getBounds } from '../../../../src/graphics/drawing/curves';
import { createEllipse, movePoint } from '../../../../src/graphics/drawing/shapes';
import { arrangeFamily } from '../../../../src/graphics/lineArt/cartoons/arrangeFamily';
import { createFaceSpace } from '../../../../src/graphics/lineArt/featureKit/faceSpace';
import { BREEDS } from '../../../../src/graphics/subject/classes/breeds';
import { BLANK_RENDERER, countShapes, createResults, SPACE } from './people/childSteps';

const HANGING_ARMS = [-1, 1].map((side) => [0, 100, 200].map((y) => ({ x: side * (65 + y / 5), y })));

const arrangeChild = (options) => arrangeFamily(createResults(options));
/** As the SPACE of the photo, with the first face where the cartoon has it. */
const getSpace = ({ faces: [{ space }] }) =>
    createFaceSpace({ origin: movePoint(space.origin, 0, 95 * space.scale), down: SPACE.down, scale: space.scale });
const measureBounds = (cartoon) => getBounds(cartoon.silhouette.flat().map(getSpace(cartoon).fromPicture));
const coversPoint = (cartoon, x, y) => containsPoint(cartoon.silhouette, getSpace(cartoon).toPicture({ x, y }));
const locateFaces = (cartoon) => cartoon.faces.map(({ space }) => getSpace(cartoon).fromPicture(space.origin));

test('draws a child as one closed shape', () => {
    expect(arrangeChild().silhouette).toHaveLength(1);
});

test('leaves out a pole that touches the child', () => {
    const pole = createEllipse({ x: 90, y: -70 }, 15, 90);

    expect(coversPoint(arrangeChild({ addedContours: [pole] }), 90, -100)).toBe(false);
});

test.each([
    ['a child', 0.45, false],
    ['an adult', 1, true],
])('cuts off %s of maturity %s where the photo does: %s', (_, maturity, expected) => {
    expect(arrangeChild({ bottom: 200, maturity, arms: HANGING_ARMS }).isCut).toBe(expected);
});

describe('props', () => {
    test('keeps the ball that a child holds', () => {
        const hands = { isSkin: ({ x }) => x > 160 };
        const ball = createEllipse({ x: 225, y: 165 }, 40, 40);

        expect(coversPoint(arrangeChild(hands), 98, -55)).toBe(false);
        expect(coversPoint(arrangeChild({ ...hands, accessories: [ball] }), 98, -55)).toBe(true);
    });

    test.each(['soccerBall', 'basketball', 'teddy', 'cake'])('puts a %s beside a child who plays with one', (name) => {
        expect(countShapes(arrangeChild({ prop: name }))).toBe(2);
    });

    test.each(['swing', 'umbrella'])('draws the top of a %s above the child', (name) => {
        expect(measureBounds(arrangeChild({ prop: name })).top).toBeLessThan(-210);
    });

    test.each(['bicycle', 'skateboard'])('draws a %s below the feet', (name) => {
        expect(measureBounds(arrangeChild({ prop: name })).bottom).toBeGreaterThan(
            measureBounds(arrangeChild()).bottom + 15,
        );
    });

    test.each(['bat', 'racket', 'bouquet'])('holds a %s beside the head', (name) => {
        expect(coversPoint(arrangeChild({ prop: name }), 130, -115)).toBe(true);
    });

    test('leaves out a prop that the look removes', () => {
        expect(countShapes(arrangeChild({ prop: 'teddy', looks: [{ hasProp: false }] }))).toBe(1);
    });

    test('surrounds a bubble wand with bubbles', () => {
        expect(countShapes(arrangeChild({ prop: 'bubbles' }))).toBeGreaterThan(2);
    });
});

test('draws a small pet beside its child', () => {
    const rabbit = { breed: BREEDS.rabbit, center: { x: 1800, y: 1800 }, size: 100 };

    expect(countShapes(arrangeFamily(createResults({ animals: [rabbit] }), BLANK_RENDERER))).toBe(2);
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
        const [baby, adult] = faces.sort((first, second) => first.space.scale - second.space.scale);
        return getSpace({ faces: [adult] }).fromPicture(baby.space.origin);
    }

    test('cradles it on the chest if their faces are close', () => {
        const { x, y } = locateBaby({ x: 90, y: 0 });

        expect(Math.abs(x)).toBeLessThan(40);
        expect(y).toBeGreaterThan(0);
    });

    test('carries it on one arm if their faces are level', () => {
        const { x, y } = locateBaby({ x: 130, y: -90 });

        expect(x).toBeGreaterThan(60);
        expect(y).toBeGreaterThan(-60);
    });

    test('lifts it above their own face if the photo shows it there', () => {
        const { x, y } = locateBaby({ x: 300, y: -190 });

        expect(x).toBeGreaterThan(100);
        expect(y).toBeLessThan(-95);
    });
});

describe('a look', () => {
    test('describes what was read from the photo', () => {
        expect(arrangeChild().looks).toEqual([
            { kind: 'person', age: 'child', legwear: 'trousers', hasHat: false, hasGlasses: false },
        ]);
    });

    test.each([{ hair: 'braids' }, { age: 'baby' }, { legwear: 'skirt' }, { hasHat: true }, { hasGlasses: true }])(
        'of %j replaces it',
        (look) => {
            expect(arrangeChild({ looks: [look] }).looks).toMatchObject([look]);
        },
    );

    test('draws the chosen hair', () => {
        const coversChest = (cartoon) =>
            containsPoint(cartoon.findHairRegion(), getSpace(cartoon).toPicture({ x: 42, y: -25 }));

        expect([{}, { hair: 'long' }].map((look) => coversChest(arrangeChild({ looks: [look] })))).toEqual([
            false,
            true,
        ]);
    });

    test('hides one of two people', () => {
        expect(arrangeChild({ otherHeads: [{ x: -300, y: -95 }], looks: [{ isShown: false }] }).faces).toHaveLength(1);
    });

    test('does not offer to hide the last person on the page', () => {
        const { looks } = arrangeChild({ otherHeads: [{ x: -300, y: -95 }], looks: [{ isShown: false }] });

        expect(looks.map(({ isShown }) => isShown)).toEqual([false, undefined]);
    });

    test('changes only the person at its index from the left', () => {
        const { looks } = arrangeChild({ otherHeads: [{ x: -300, y: -95 }], looks: [{}, { hasHat: true }] });

        expect(looks.map(({ hasHat }) => hasHat)).toEqual([false, true]);
    });
});
