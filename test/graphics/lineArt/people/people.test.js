import * as fc from 'fast-check';
import { createEllipse, createShape } from '../../../../src/graphics/drawing/shapes';
import { ARMS, arrangeChild, LEGS } from './childSteps';

const BALL = createEllipse({ x: 240, y: 150 }, 55, 55);

describe('a child in plain clothes', () => {
    const child = arrangeChild();

    test.each([
        ['a neckline', 0, -18],
        ['a hem', 0, 211],
        ['a wrist', 191, 172],
        ['the top of a shoe', 48, 484],
    ])('gets %s', (_, x, y) => {
        expect(child.hasLine(x, y)).toBe(true);
    });

    test('gets a hand that the silhouette lacks', () => {
        expect(child.isInSilhouette(217, 208)).toBe(true);
    });

    test('keeps a plain chest', () => {
        expect([38, 51, 85].some((y) => child.hasLine(0, y))).toBe(false);
    });
});

test('ends a sleeve where the skin starts', () => {
    expect(arrangeChild({ isSkin: ({ x }) => Math.abs(x) > 108 }).hasLine(108, 60)).toBe(true);
});

test('draws an arm in front of a shirt of the same color', () => {
    const arms = [ARMS[0], [ARMS[1][0], { x: 85, y: 110 }, { x: -10, y: 110 }]];

    const child = arrangeChild({ arms, isSkin: ({ x, y }) => Math.hypot(x + 30, y - 110) < 22 });

    expect(child.hasLine(25, 88)).toBe(true);
});

test('lowers a hand that the pose only guesses', () => {
    const arms = [ARMS[0], [ARMS[1][0], { x: 85, y: 110 }, { x: -10, y: 110 }]];

    expect(arrangeChild({ arms }).hasLine(25, 88)).toBe(false);
});

test('lowers a raised knee when the other foot is below the picture', () => {
    const legs = [
        [LEGS[0][0], { x: -150, y: 200 }, { x: -150, y: 330 }],
        [LEGS[1][0], LEGS[1][1], { x: 48, y: 700 }],
    ];

    expect(arrangeChild({ legs }).isInSilhouette(-150, 300)).toBe(false);
});

test('leaves out a pole that touches the child', () => {
    const pole = createEllipse({ x: 90, y: -70 }, 15, 90);

    expect(arrangeChild({ addedContours: [pole] }).isInSilhouette(90, -100)).toBe(false);
});

test('leaves out a thing that touches no bare skin', () => {
    expect(arrangeChild({ held: [BALL] }).isInSilhouette(270, 120)).toBe(false);
});

test('draws a wide skirt', () => {
    // prettier-ignore
    const skirt = createShape([[-60, 150], [60, 150], [220, 400], [-220, 400]]);

    expect(arrangeChild({ addedContours: [skirt] }).isInSilhouette(150, 360)).toBe(true);
});

test('draws stripes across a striped shirt', () => {
    const child = arrangeChild({ getLightness: ({ y }) => (Math.sin(y / 3) > 0 ? 230 : 30) });

    expect([-35, 0, 35].map((x) => child.hasLine(x, 128))).toEqual([true, true, true]);
});

test('draws a star in place of a print', () => {
    const child = arrangeChild({ getLightness: ({ x, y }) => (Math.sin(x / 3) * Math.sin(y / 3) > 0 ? 230 : 30) });

    expect([38, 128].map((y) => child.hasLine(0, y))).toEqual([true, false]);
});

test.each([
    ['an adult', { noseLength: 40, legs: LEGS.map(([hip, ...joints]) => [{ ...hip, y: 270 }, ...joints]) }],
    ['a short adult in a loose scarf', { noseLength: 40, addedContours: [createEllipse({ x: 60, y: -70 }, 25, 55)] }],
    ['a child who holds something', { held: [BALL], isSkin: ({ x }) => x > 160 }],
    ['a child in a veil', { addedContours: [createEllipse({ x: 0, y: -85 }, 70, 105)] }],
    ['a silhouette that is mostly something else', { addedContours: [createEllipse({ x: -200, y: -20 }, 190, 175)] }],
])('leaves %s to tracing', (_, options) => {
    expect(arrangeChild(options)).toBeNull();
});

test('keeps the torso in the silhouette, wherever the pose puts an arm', () => {
    const joint = fc.record({ x: fc.integer({ min: -200, max: 200 }), y: fc.integer({ min: -200, max: 200 }) });
    const joints = fc.oneof(joint, fc.constant(ARMS[1][0]));

    function keepsTorso(elbow, wrist) {
        const child = arrangeChild({ arms: [ARMS[0], [ARMS[1][0], elbow, wrist]], isSkin: () => true });
        return child.isInSilhouette(0, 100);
    }

    fc.assert(fc.property(joints, joints, keepsTorso), { seed: 12, numRuns: 15 });
});
